import {useEffect, useState} from 'react';
import {usePlatform} from './usePlatform';

/** True once the device has failed to produce a push token. */
export function useIsPushUnavailable(): boolean {
  const {push} = usePlatform();
  const [isUnavailable, setIsUnavailable] = useState(false);

  useEffect(() => {
    push.registerDevice().then(
      token => setIsUnavailable(token === null),
      () => setIsUnavailable(true),
    );
  }, [push]);

  return isUnavailable;
}

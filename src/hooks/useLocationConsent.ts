import {useEffect, useState} from 'react';
import {useCurrentUser} from './useCurrentUser';
import {usePlatform} from './usePlatform';

const STORAGE_KEY = 'checkInLocationConsent';

/** Whether the user has read why check-in needs their location. `hasConsent` is null while it loads. */
export function useLocationConsent() {
  const {keyValueStorage, crashReporter} = usePlatform();
  const storageKey = `${STORAGE_KEY}:${useCurrentUser().id}`;
  const [hasConsent, setHasConsent] = useState<boolean | null>(null);

  useEffect(() => {
    keyValueStorage.getItem(storageKey).then(
      value => setHasConsent(value !== null),
      error => {
        crashReporter.reportError(error);
        setHasConsent(false);
      },
    );
  }, [keyValueStorage, crashReporter, storageKey]);

  function grantConsent() {
    setHasConsent(true);
    keyValueStorage
      .setItem(storageKey, 'true')
      .catch(error => crashReporter.reportError(error));
  }

  return {hasConsent, grantConsent};
}

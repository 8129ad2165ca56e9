import {useEffect, useEffectEvent, useState} from 'react';
import type {CachedImageProps} from '../../src/types/platformServices';
import StandInCachedImage from '../standIns/StandInCachedImage';

async function fetchImage(uri: string, authorization: string): Promise<Blob> {
  const response = await fetch(uri, {headers: {authorization}});
  if (!response.ok) {
    throw new Error(`GET ${uri} returned status ${response.status}`);
  }
  return response.blob();
}

/** A browser's image element sends no headers, so an image that needs one is fetched first. */
function PreviewImage({uri, headers, ...imageProps}: CachedImageProps) {
  const [objectUrl, setObjectUrl] = useState<string | null>(null);
  const authorization = headers?.Authorization;
  const reportError = useEffectEvent(() => imageProps.onError?.());

  useEffect(() => {
    if (authorization === undefined) {
      return;
    }
    let isCurrent = true;
    fetchImage(uri, authorization).then(
      blob => isCurrent && setObjectUrl(URL.createObjectURL(blob)),
      () => isCurrent && reportError(),
    );
    return () => {
      isCurrent = false;
    };
  }, [uri, authorization]);

  const sourceUri = authorization === undefined ? uri : objectUrl;
  return sourceUri && <StandInCachedImage uri={sourceUri} {...imageProps} />;
}

export default PreviewImage;

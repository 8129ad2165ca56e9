import {useAppSelector} from '../../hooks/useAppSelector';
import {usePlatform} from '../../hooks/usePlatform';
import {selectCredentials} from '../../store/session/sessionSlice';
import type {CachedImageProps} from '../../types/platformServices';
import {getPhotoUrl} from '../../utils/photos';

interface ApiImageProps extends Omit<CachedImageProps, 'uri' | 'headers'> {
  /** A path under `/photos`. */
  path: string;
}

/** The only image that carries the bearer token. It takes no URL, so the token reaches only the API. */
function ApiImage({path, ...imageProps}: ApiImageProps) {
  const {apiBaseUrl, CachedImage} = usePlatform();
  const credentials = useAppSelector(selectCredentials);
  const uri = getPhotoUrl(apiBaseUrl, path);

  if (uri === null || credentials === null) {
    return null;
  }
  return (
    <CachedImage
      key={uri}
      uri={uri}
      headers={{Authorization: `Bearer ${credentials.token}`}}
      {...imageProps}
    />
  );
}

export default ApiImage;

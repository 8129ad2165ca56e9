import {Image} from 'react-native';
import type {CachedImageProps} from '../../src/types/platformServices';

const StandInCachedImage = ({
  uri,
  headers,
  ...imageProps
}: CachedImageProps) => (
  <Image testID="cached-image" source={{uri, headers}} {...imageProps} />
);

export default StandInCachedImage;

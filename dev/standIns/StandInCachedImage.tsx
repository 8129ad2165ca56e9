import {Image} from 'react-native';
import type {CachedImageProps} from '../../src/types/platformServices';

const StandInCachedImage = ({uri, ...imageProps}: CachedImageProps) => (
  <Image testID="cached-image" source={{uri}} {...imageProps} />
);

export default StandInCachedImage;

import FastImage, {type FastImageProps} from '@d11/react-native-fast-image';
import type {CachedImageProps} from '../types/platformServices';

function CachedImage({uri, headers, style, ...imageProps}: CachedImageProps) {
  return (
    <FastImage
      source={{uri, headers}}
      // FastImage declares a narrower style type than the View that receives it.
      style={style as FastImageProps['style']}
      {...imageProps}
    />
  );
}

export default CachedImage;

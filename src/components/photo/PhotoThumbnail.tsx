import {Image, StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import {getPhotoPath} from '../../utils/photos';
import Icon from '../shared/Icon';
import ApiImage from './ApiImage';

interface PhotoThumbnailProps {
  /** A file on the device, or a stored photo. */
  source: {uri: string} | {key: string};
}

/** Fills its parent. An icon shows until the image covers it. */
function PhotoThumbnail({source}: PhotoThumbnailProps) {
  const styles = useThemedStyles(createStyles);
  const imageProps = {
    resizeMode: 'cover',
    style: StyleSheet.absoluteFill,
  } as const;

  return (
    <View aria-hidden style={styles.thumbnail}>
      <Icon name="image-outline" color="secondary" />
      {'uri' in source ? (
        <Image source={{uri: source.uri}} {...imageProps} />
      ) : (
        <ApiImage path={getPhotoPath(source.key)} {...imageProps} />
      )}
    </View>
  );
}

const createStyles = ({colors, radii}: Theme) =>
  StyleSheet.create({
    thumbnail: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radii.row,
      backgroundColor: colors.skeleton,
    },
  });

export default PhotoThumbnail;

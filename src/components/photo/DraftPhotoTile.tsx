import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DraftPhoto} from '../../hooks/useListingPhotos';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import type {PickedFile} from '../../types/platformServices';
import Icon from '../shared/Icon';
import ProgressBar from '../shared/ProgressBar';
import Touchable from '../shared/Touchable';
import PhotoThumbnail from './PhotoThumbnail';

interface DraftPhotoTileProps {
  photo: DraftPhoto;
  /** Starts at 1. */
  number: number;
  onRetry: (id: string, file: PickedFile) => void;
  onRemove: (id: string) => void;
}

function DraftPhotoTile({
  photo,
  number,
  onRetry,
  onRemove,
}: DraftPhotoTileProps) {
  const {t} = useTranslation('photos');
  const styles = useThemedStyles(createStyles);

  return (
    <>
      <PhotoThumbnail
        source={photo.status === 'stored' ? (photo.file ?? photo) : photo.file}
      />
      {photo.status === 'uploading' && (
        <View style={styles.overlay}>
          <ProgressBar
            label={t('field.uploading', {number})}
            progress={photo.progress}
            color="onHero"
            trackColor="outline"
          />
        </View>
      )}
      {photo.status === 'failed' && (
        <Touchable
          aria-label={t('field.retry', {number})}
          onPress={() => onRetry(photo.id, photo.file)}
          style={[styles.overlay, styles.failed]}>
          <Icon name="refresh" size="xl" color="onHero" />
        </Touchable>
      )}
      <Touchable
        aria-label={t('field.remove', {number})}
        onPress={() => onRemove(photo.id)}
        style={styles.remove}>
        <View style={styles.removeIcon}>
          <Icon name="close" size="sm" color="onHero" />
        </View>
      </Touchable>
    </>
  );
}

const createStyles = ({colors, radii, sizes, spacing}: Theme) =>
  StyleSheet.create({
    overlay: {
      position: 'absolute',
      inset: 0,
      justifyContent: 'flex-end',
      padding: spacing.sm,
      borderRadius: radii.row,
      backgroundColor: colors.scrim,
    },
    failed: {
      alignItems: 'center',
      borderWidth: sizes.borderThick,
      borderColor: colors.error,
    },
    remove: {
      position: 'absolute',
      top: 0,
      right: 0,
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'flex-end',
      padding: spacing.xs,
    },
    removeIcon: {
      padding: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.heroStart,
    },
  });

export default DraftPhotoTile;

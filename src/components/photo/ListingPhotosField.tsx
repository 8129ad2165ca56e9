import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import type {ListingPhotos} from '../../hooks/useListingPhotos';
import {useProAction} from '../../hooks/useProAction';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import {MAX_LISTING_PHOTO_COUNT} from '../../utils/photos';
import AppText from '../shared/AppText';
import FormField from '../shared/FormField';
import Icon from '../shared/Icon';
import Touchable from '../shared/Touchable';
import ProBadge from '../user/ProBadge';
import DraftPhotoTile from './DraftPhotoTile';
import PhotoSlots from './PhotoSlots';
import PhotoSourceMenu from './PhotoSourceMenu';

interface ListingPhotosFieldProps {
  photos: ListingPhotos;
}

function ListingPhotosField({photos}: ListingPhotosFieldProps) {
  const {t} = useTranslation(['photos', 'errors']);
  const styles = useThemedStyles(createStyles);
  const {isPro} = useCurrentUser();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const {runWithPro} = useProAction(() => setIsMenuVisible(true));
  const {items, errorCode} = photos;

  function renderSlot(index: number) {
    const photo = items[index];
    if (photo !== undefined) {
      return (
        <DraftPhotoTile
          key={photo.id}
          photo={photo}
          number={index + 1}
          onRetry={photos.retryUpload}
          onRemove={photos.removePhoto}
        />
      );
    }
    return (
      index === items.length && (
        <Touchable
          aria-label={t('field.add')}
          onPress={() => runWithPro()}
          style={styles.add}>
          <Icon name="camera-plus-outline" color="accent" />
          {isPro ? (
            <AppText variant="metadataStrong" color="accent" numberOfLines={1}>
              {t('field.addShort')}
            </AppText>
          ) : (
            <ProBadge />
          )}
        </Touchable>
      )
    );
  }

  return (
    <FormField
      label={t('field.label')}
      hint={`${items.length}/${MAX_LISTING_PHOTO_COUNT}`}
      error={errorCode && t(`errors:${errorCode}`)}>
      <PhotoSlots renderSlot={renderSlot} />
      <PhotoSourceMenu
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={t('field.add')}
        maxCount={photos.remainingCount}
        onPick={photos.addPhotos}
      />
    </FormField>
  );
}

const createStyles = ({colors, radii, sizes, spacing}: Theme) =>
  StyleSheet.create({
    add: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      borderRadius: radii.row,
      borderWidth: sizes.border,
      borderStyle: 'dashed',
      borderColor: colors.accent,
      backgroundColor: colors.surface,
    },
  });

export default ListingPhotosField;

import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import {MAX_LISTING_PHOTO_COUNT} from '../../utils/photos';

interface PhotoSlotsProps {
  renderSlot: (index: number) => ReactNode;
}

/** A row with one equal slot for each photo that a listing can have. */
function PhotoSlots({renderSlot}: PhotoSlotsProps) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.row}>
      {Array.from({length: MAX_LISTING_PHOTO_COUNT}, (_, index) => (
        <View key={index} style={styles.slot}>
          {renderSlot(index)}
        </View>
      ))}
    </View>
  );
}

const createStyles = ({sizes, spacing}: Theme) =>
  StyleSheet.create({
    row: {flexDirection: 'row', gap: spacing.sm},
    slot: {flex: 1, minWidth: 0, aspectRatio: sizes.cardAspectRatio},
  });

export default PhotoSlots;

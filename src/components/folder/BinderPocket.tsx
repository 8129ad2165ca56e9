import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import CardImage from '../card/CardImage';
import AppText from '../shared/AppText';
import CardPressable, {type CardCellProps} from './CardPressable';
import CardStatusIcons from './CardStatusIcons';

interface BinderPocketProps extends CardCellProps {
  cardWidth: number;
}

function BinderPocket({cardWidth, ...cellProps}: BinderPocketProps) {
  const {item, isSelected} = cellProps;
  const styles = useThemedStyles(createStyles);

  return (
    <CardPressable {...cellProps} style={styles.pocket}>
      {isSelected && <View style={styles.highlight} />}
      <CardImage card={item.card} finish={item.finish} width={cardWidth} />
      <View style={styles.caption}>
        <AppText
          variant="metadata"
          color="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.number}>
          {item.card.number}
        </AppText>
        {item.quantity > 1 && (
          <AppText variant="metadataStrong" maxFontSizeMultiplier={1.2}>
            ×{item.quantity}
          </AppText>
        )}
        <CardStatusIcons item={item} isSelected={isSelected} />
      </View>
    </CardPressable>
  );
}

const createStyles = ({colors, radii, sizes, spacing}: Theme) =>
  StyleSheet.create({
    pocket: {flex: 1, padding: spacing.xs, paddingBottom: 0},
    highlight: {
      position: 'absolute',
      inset: 0,
      borderRadius: radii.control,
      borderWidth: sizes.borderThick,
      borderColor: colors.accent,
    },
    caption: {
      height: sizes.badge,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xxs,
      paddingHorizontal: spacing.xxs,
    },
    number: {flex: 1},
  });

export default memo(BinderPocket);

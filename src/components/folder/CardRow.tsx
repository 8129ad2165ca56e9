import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useCardText} from '../../hooks/useCardText';
import {usePricing} from '../../hooks/usePricing';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import {getPrintingCode} from '../../utils/cardAttributes';
import {joinDetails} from '../../utils/text';
import CardImage from '../card/CardImage';
import PriceLabel from '../card/PriceLabel';
import AppText from '../shared/AppText';
import CardPressable, {type CardCellProps} from './CardPressable';
import CardStatusIcons from './CardStatusIcons';
import SelectionMark from './SelectionMark';

function CardRow(cellProps: CardCellProps) {
  const {item, isSelected} = cellProps;
  const {sizes} = useTheme();
  const styles = useThemedStyles(createStyles);
  const cardText = useCardText();
  const price = usePricing().getUnitPrice(item);

  return (
    <CardPressable
      {...cellProps}
      style={[styles.row, isSelected && styles.selected]}>
      {isSelected !== undefined && (
        <SelectionMark isSelected={isSelected} size="lg" />
      )}
      <CardImage card={item.card} finish={item.finish} width={sizes.card.xs} />
      <View style={styles.text}>
        <View style={styles.line}>
          <AppText variant="rowTitle" numberOfLines={1} style={styles.text}>
            {cardText.getCardName(item.card)}
          </AppText>
          <CardStatusIcons item={item} />
          <PriceLabel {...price} align="right" />
        </View>
        <View style={styles.line}>
          <AppText
            variant="metadata"
            color="secondary"
            numberOfLines={1}
            style={styles.text}>
            {joinDetails([getPrintingCode(item.card), item.card.setName])}
          </AppText>
          <AppText variant="metadata" color="secondary">
            {cardText.describeCopy(item)}
          </AppText>
        </View>
      </View>
    </CardPressable>
  );
}

const createStyles = ({colors, spacing}: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: {backgroundColor: colors.accentTint},
    text: {flex: 1},
    line: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  });

export default memo(CardRow);

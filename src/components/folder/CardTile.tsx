import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useCardText} from '../../hooks/useCardText';
import {usePricing} from '../../hooks/usePricing';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import CardImage from '../card/CardImage';
import PriceLabel from '../card/PriceLabel';
import AppText from '../shared/AppText';
import CardPressable, {type CardCellProps} from './CardPressable';
import CardStatusIcons from './CardStatusIcons';

interface CardTileProps extends CardCellProps {
  width: number;
}

function CardTile({width, ...cellProps}: CardTileProps) {
  const {item, isSelected} = cellProps;
  const styles = useThemedStyles(createStyles);
  const cardText = useCardText();
  const price = usePricing().getUnitPrice(item);

  return (
    <CardPressable {...cellProps} style={[styles.tile, {width}]}>
      {isSelected && <View style={styles.highlight} />}
      <CardImage card={item.card} finish={item.finish} width={width} />
      <View style={styles.title}>
        <AppText variant="metadataStrong" numberOfLines={1} style={styles.name}>
          {cardText.getCardName(item.card)}
        </AppText>
        <CardStatusIcons item={item} isSelected={isSelected} />
      </View>
      <PriceLabel {...price} variant="metadataStrong" color="success" />
      <AppText variant="metadata" color="secondary">
        {cardText.describeCopy(item)}
      </AppText>
    </CardPressable>
  );
}

const createStyles = ({colors, radii, sizes, spacing}: Theme) =>
  StyleSheet.create({
    tile: {alignSelf: 'center', marginBottom: spacing.md},
    highlight: {
      position: 'absolute',
      inset: -spacing.xs,
      borderRadius: radii.row,
      borderWidth: sizes.borderThick,
      borderColor: colors.accent,
      backgroundColor: colors.surface,
    },
    title: {
      minHeight: sizes.badge,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xxs,
      marginTop: spacing.xxs,
    },
    name: {flex: 1},
  });

export default memo(CardTile);

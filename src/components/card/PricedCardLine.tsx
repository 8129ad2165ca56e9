import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePricing} from '../../hooks/usePricing';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {getDefaultFinish} from '../../services/collection/cardForm';
import type {CatalogCard} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import CardLine from './CardLine';
import PriceLabel from './PriceLabel';

interface PricedCardLineProps {
  card: CatalogCard;
  subtitle: string;
  /** Shown beside the price. */
  badge: ReactNode;
  trailing: ReactNode;
  onPress: () => void;
}

/** A `CardLine` with the reference price of the card's default finish. */
function PricedCardLine({card, badge, ...lineProps}: PricedCardLineProps) {
  const styles = useThemedStyles(createStyles);
  const price = usePricing().getReferencePrice(card, getDefaultFinish(card));

  return (
    <CardLine card={card} size="md" {...lineProps}>
      <View style={styles.priceRow}>
        <PriceLabel {...price} />
        {badge}
      </View>
    </CardLine>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    priceRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
      rowGap: spacing.xxs,
    },
  });

export default PricedCardLine;

import type {ReactNode} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useFormatters} from '../../hooks/useFormatters';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Offer, TradeItem} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import {getOfferSides, type OfferSide} from '../../utils/tradeRules';
import Badge from '../shared/Badge';
import Icon from '../shared/Icon';
import SideThumbnails from './SideThumbnails';

interface OfferPreviewProps {
  offer: Offer;
  /** Shown at the right, or below when the cards leave no room. */
  children?: ReactNode;
}

/** What the user gives, then what they receive, as thumbnails. */
function OfferPreview({offer, children}: OfferPreviewProps) {
  const {sizes} = useTheme();
  const styles = useThemedStyles(createStyles);
  const {formatMoney} = useFormatters();
  const {given, received} = getOfferSides(offer, useCurrentUser().id);
  const maxCount = useWindowDimensions().width < sizes.compactWidth ? 1 : 2;

  const renderSide = ({items, cash}: OfferSide<TradeItem>) => (
    <>
      <SideThumbnails items={items} maxCount={maxCount} />
      {cash && (
        <Badge
          tone="success"
          label={`${items.length > 0 ? '+' : ''}${formatMoney(cash)}`}
        />
      )}
    </>
  );

  return (
    <View style={styles.preview}>
      <View style={styles.sides}>
        {renderSide(given)}
        <Icon name="swap-horizontal" size="md" color="secondary" />
        {renderSide(received)}
      </View>
      {children !== undefined && <View style={styles.details}>{children}</View>}
    </View>
  );
}

const createStyles = ({sizes, spacing}: Theme) =>
  StyleSheet.create({
    preview: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
      rowGap: spacing.xs,
    },
    sides: {
      flexShrink: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: spacing.xs,
    },
    details: {
      flexGrow: 1,
      flexShrink: 1,
      width: sizes.card.lg,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
    },
  });

export default OfferPreview;

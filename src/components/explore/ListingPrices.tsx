import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {useListingText} from '../../hooks/useListingText';
import {usePricing} from '../../hooks/usePricing';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Listing} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import PriceLabel from '../card/PriceLabel';
import AppText from '../shared/AppText';
import Panel from '../shared/Panel';
import SectionLabel from '../shared/SectionLabel';
import PriceComparison from './PriceComparison';

interface ListingPricesProps {
  listing: Listing;
  isOwn: boolean;
}

function ListingPrices({listing, isOwn}: ListingPricesProps) {
  const {t} = useTranslation('market');
  const styles = useThemedStyles(createStyles);
  const {formatMoney} = useFormatters();
  const {describeAsk, getDisplayedAskPrice} = useListingText();
  const referencePrice = usePricing().getReferencePrice(
    listing.card,
    listing.finish,
  );
  const displayedAsk = getDisplayedAskPrice(listing);
  const {askPrice} = listing;
  const askLabel = t(isOwn ? 'detail.ownAsk' : 'detail.ask');

  return (
    <View style={styles.row}>
      <Panel style={styles.tile}>
        <SectionLabel
          label={askPrice === null ? t('detail.price') : askLabel}
        />
        <AppText variant="heading">{describeAsk(listing)}</AppText>
        <PriceComparison ask={displayedAsk} referencePrice={referencePrice} />
        {askPrice !== null && askPrice.currency !== displayedAsk?.currency && (
          <AppText variant="metadata" color="secondary">
            {t('detail.originalPrice', {price: formatMoney(askPrice)})}
          </AppText>
        )}
        {askPrice !== null && listing.availableQty > 1 && (
          <AppText variant="metadata" color="secondary">
            {t('detail.perCopy')}
          </AppText>
        )}
      </Panel>
      <Panel style={styles.tile}>
        <SectionLabel label={t('detail.reference')} />
        <PriceLabel {...referencePrice} variant="heading" hasSource />
      </Panel>
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    // A tile whose amount needs more than half of the row takes a row of its own.
    row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
    tile: {flexGrow: 1, minWidth: '47%', gap: spacing.xxs},
  });

export default ListingPrices;

import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCardText} from '../../hooks/useCardText';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Listing} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import CardBadges from '../card/CardBadges';
import PhotoGallery from '../photo/PhotoGallery';
import AppText from '../shared/AppText';
import Badge from '../shared/Badge';
import Banner from '../shared/Banner';
import Footnote from './Footnote';
import ListingPrices from './ListingPrices';
import SellerPanel from './SellerPanel';

interface ListingSummaryProps {
  listing: Listing;
  isOwn: boolean;
}

function ListingSummary({listing, isOwn}: ListingSummaryProps) {
  const {t} = useTranslation('market');
  const styles = useThemedStyles(createStyles);
  const {getCardName, describePrinting} = useCardText();
  const {card, condition, finish, language, state, availableQty, reservedQty} =
    listing;

  return (
    <View style={styles.summary}>
      <View>
        <AppText role="heading" variant="heading">
          {getCardName(card)}
        </AppText>
        <AppText variant="secondary" color="secondary">
          {describePrinting(card)}
        </AppText>
      </View>
      <CardBadges
        variant="full"
        condition={condition}
        finish={finish}
        language={language}>
        <Badge label={t(`modes.${listing.mode}`)} tone="accent" />
        {state === 'active' && availableQty > 1 && (
          <Badge label={t('detail.available', {count: availableQty})} />
        )}
        {isOwn && reservedQty > 0 && (
          <Badge
            label={t('detail.reserved', {count: reservedQty})}
            tone="warning"
          />
        )}
        {listing.boosted && (
          <Badge label={t('boosted')} tone="pro" icon="rocket-launch" />
        )}
      </CardBadges>
      {state === 'reserved' && (
        <Banner icon="lock-outline" message={t('detail.reservedNotice')} />
      )}
      {state === 'closed' && (
        <Banner tone="neutral" message={t('detail.closedNotice')} />
      )}
      <ListingPrices listing={listing} isOwn={isOwn} />
      {listing.photoKeys.length > 0 && (
        <PhotoGallery photoKeys={listing.photoKeys} />
      )}
      <SellerPanel listing={listing} isOwn={isOwn} />
      {!isOwn && state === 'active' && (
        <Footnote icon="shield-check" text={t('detail.safety')} />
      )}
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    summary: {gap: spacing.md, padding: spacing.lg},
  });

export default ListingSummary;

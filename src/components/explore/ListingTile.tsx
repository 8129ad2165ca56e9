import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useCardText} from '../../hooks/useCardText';
import {useListingText} from '../../hooks/useListingText';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Listing} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import CardBadges from '../card/CardBadges';
import CardImage from '../card/CardImage';
import PhotoCountBadge from '../photo/PhotoCountBadge';
import AppText from '../shared/AppText';
import Badge from '../shared/Badge';
import Panel from '../shared/Panel';
import RatingSummary from '../user/RatingSummary';
import UserName from '../user/UserName';

/** A longer amount, such as one in COP, overflows a tile at the regular size. */
const MAX_REGULAR_PRICE_LENGTH = 11;

interface ListingTileProps {
  listing: Listing;
  cardWidth: number;
}

function ListingTile({listing, cardWidth}: ListingTileProps) {
  const {t} = useTranslation('market');
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const {getCardName} = useCardText();
  const {describeAsk, describeDistance} = useListingText();
  const {card, condition, finish, language, owner} = listing;
  const ask = describeAsk(listing);

  return (
    <Panel
      padding="none"
      style={styles.tile}
      onPress={() =>
        navigation.navigate('ListingDetail', {listingId: listing.id})
      }>
      <CardImage card={card} finish={finish} width={cardWidth} />
      <AppText variant="secondaryStrong" numberOfLines={1} style={styles.name}>
        {getCardName(card)}
      </AppText>
      <CardBadges condition={condition} finish={finish} language={language}>
        {listing.boosted && <Badge label={t('boosted')} tone="pro" />}
        {listing.mode === 'trade' && listing.askPrice !== null && (
          <Badge label={t('modes.trade')} tone="accent" />
        )}
        <PhotoCountBadge count={listing.photoKeys.length} />
      </CardBadges>
      <AppText
        variant={
          listing.askPrice && ask.length > MAX_REGULAR_PRICE_LENGTH
            ? 'secondaryStrong'
            : 'price'
        }
        style={styles.price}>
        {ask}
      </AppText>
      <UserName user={owner} variant="metadataStrong" />
      <RatingSummary
        user={owner}
        details={[describeDistance(listing, 'distance')]}
      />
    </Panel>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    tile: {flexGrow: 1, gap: spacing.xs, padding: spacing.sm},
    name: {marginTop: spacing.xxs},
    price: {marginTop: 'auto'},
  });

export default memo(ListingTile);

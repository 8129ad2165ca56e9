import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCardText} from '../../hooks/useCardText';
import {useListingText} from '../../hooks/useListingText';
import {useTheme} from '../../hooks/useTheme';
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

interface ListingPreviewProps {
  listing: Listing;
  width: number;
}

function ListingPreview({listing, width}: ListingPreviewProps) {
  const {t} = useTranslation('market');
  const navigation = useNavigation();
  const {sizes} = useTheme();
  const styles = useThemedStyles(createStyles);
  const {getCardName} = useCardText();
  const {describeAsk, describeDistance} = useListingText();
  const {card, condition, finish, language, owner} = listing;

  return (
    <Panel
      style={[styles.preview, {width}]}
      onPress={() =>
        navigation.navigate('ListingDetail', {listingId: listing.id})
      }>
      <CardImage card={card} finish={finish} width={sizes.card.md} />
      <View style={styles.details}>
        <AppText variant="rowTitle" numberOfLines={1}>
          {getCardName(card)}
        </AppText>
        <CardBadges condition={condition} finish={finish} language={language}>
          {listing.boosted && <Badge label={t('boosted')} tone="pro" />}
          <PhotoCountBadge count={listing.photoKeys.length} />
        </CardBadges>
        <AppText variant="price">{describeAsk(listing)}</AppText>
        <UserName user={owner} variant="metadataStrong" />
        <RatingSummary
          user={owner}
          details={[describeDistance(listing, 'distance')]}
        />
      </View>
    </Panel>
  );
}

const createStyles = ({colors, spacing}: Theme) =>
  StyleSheet.create({
    preview: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      backgroundColor: colors.page,
    },
    details: {flex: 1, gap: spacing.xxs},
  });

export default ListingPreview;

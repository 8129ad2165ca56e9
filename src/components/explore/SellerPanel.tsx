import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {useListingText} from '../../hooks/useListingText';
import {useServerTime} from '../../hooks/useServerTime';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Listing} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import {countOtherListings} from '../../utils/listings';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import Panel from '../shared/Panel';
import ProfileLink from '../user/ProfileLink';

interface SellerPanelProps {
  listing: Listing;
  isOwn: boolean;
}

function SellerPanel({listing, isOwn}: SellerPanelProps) {
  const {t} = useTranslation(['market', 'common', 'listings']);
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const {describeDistance} = useListingText();
  const {formatTimeAgo} = useFormatters();
  const now = useServerTime();
  const {owner, note} = listing;
  const tradeCount = t('common:user.trades', {count: owner.tradeCount});
  const otherListingCount = countOtherListings(listing);

  return (
    <Panel style={styles.panel}>
      <ProfileLink
        user={owner}
        details={
          isOwn
            ? [tradeCount]
            : [tradeCount, describeDistance(listing, 'approximateDistance')]
        }
      />
      {note !== '' && <AppText selectable>{note}</AppText>}
      <AppText variant="metadata" color="secondary">
        {t('detail.published', {time: formatTimeAgo(listing.createdAt, now)})}
      </AppText>
      {!isOwn && otherListingCount > 0 && (
        <Button
          label={t('listings:otherListings', {count: otherListingCount})}
          variant="tinted"
          icon="cards-outline"
          onPress={() => navigation.navigate('Profile', {userId: owner.id})}
        />
      )}
    </Panel>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    panel: {gap: spacing.md},
  });

export default SellerPanel;

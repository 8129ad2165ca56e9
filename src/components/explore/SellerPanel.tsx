import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {useListingText} from '../../hooks/useListingText';
import {useServerTime} from '../../hooks/useServerTime';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Listing} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import {countOtherListings} from '../../utils/listings';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import Icon from '../shared/Icon';
import Panel from '../shared/Panel';
import Touchable from '../shared/Touchable';
import Avatar from '../user/Avatar';
import RatingSummary from '../user/RatingSummary';
import UserName from '../user/UserName';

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
  const openProfile = () => navigation.navigate('Profile', {userId: owner.id});

  return (
    <Panel style={styles.panel}>
      <Touchable
        accessibilityHint={t('detail.viewProfile')}
        onPress={openProfile}
        style={styles.seller}>
        <Avatar user={owner} size="lg" />
        <View style={styles.identity}>
          <UserName user={owner} />
          <RatingSummary
            user={owner}
            details={
              isOwn
                ? [tradeCount]
                : [tradeCount, describeDistance(listing, 'approximateDistance')]
            }
          />
        </View>
        <Icon name="chevron-right" size="md" color="secondary" />
      </Touchable>
      {note !== '' && <AppText selectable>{note}</AppText>}
      <AppText variant="metadata" color="secondary">
        {t('detail.published', {time: formatTimeAgo(listing.createdAt, now)})}
      </AppText>
      {!isOwn && otherListingCount > 0 && (
        <Button
          label={t('listings:otherListings', {count: otherListingCount})}
          variant="tinted"
          icon="cards-outline"
          onPress={openProfile}
        />
      )}
    </Panel>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    panel: {gap: spacing.md},
    seller: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    identity: {flex: 1, gap: spacing.xxs},
  });

export default SellerPanel;

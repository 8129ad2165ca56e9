import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {Listing, OwnedCard} from '../../services/generatedApi';
import {getAvailableQuantity} from '../../utils/ownedCardRules';
import ActionBar from '../shared/ActionBar';
import Button from '../shared/Button';

interface OwnedCardActionsProps {
  item: OwnedCard;
  /** The card's open listing. */
  listing?: Listing;
}

/** Offers Publish only when it can succeed: online, unlisted and with an unreserved copy. */
function OwnedCardActions({item, listing}: OwnedCardActionsProps) {
  const {t} = useTranslation(['collection', 'cardDetail', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const params = {ownedCardId: item.id};
  const isPublishable =
    isOnline && listing === undefined && getAvailableQuantity(item) > 0;
  const isEditOnly = listing === undefined && !isPublishable;

  return (
    <ActionBar direction="row">
      <Button
        label={t('common:actions.edit')}
        icon="pencil-outline"
        variant={isEditOnly ? 'primary' : 'secondary'}
        onPress={() => navigation.navigate('EditCard', params)}
        style={isEditOnly && styles.mainAction}
      />
      {listing && (
        <Button
          label={t('cardDetail:listing.open')}
          onPress={() =>
            navigation.navigate('ListingDetail', {listingId: listing.id})
          }
          style={styles.mainAction}
        />
      )}
      {isPublishable && (
        <Button
          label={t('detail.publish')}
          icon="storefront-outline"
          onPress={() => navigation.navigate('PublishListing', params)}
          style={styles.mainAction}
        />
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({mainAction: {flex: 1}});

export default OwnedCardActions;

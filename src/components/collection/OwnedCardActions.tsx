import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {Listing, OwnedCard} from '../../services/generatedApi';
import {getAvailableQuantity} from '../../utils/ownedCardRules';
import ActionBar from '../shared/ActionBar';
import AppText from '../shared/AppText';
import Button from '../shared/Button';

interface OwnedCardActionsProps {
  item: OwnedCard;
  /** The card's open listing. */
  listing?: Listing;
}

/** Where publishing would fail, the reason replaces the Publish button. */
function OwnedCardActions({item, listing}: OwnedCardActionsProps) {
  const {t} = useTranslation(['collection', 'cardDetail', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const params = {ownedCardId: item.id};

  function renderMainAction() {
    if (listing !== undefined) {
      return (
        <Button
          label={t('cardDetail:listing.open')}
          onPress={() =>
            navigation.navigate('ListingDetail', {listingId: listing.id})
          }
          style={styles.mainAction}
        />
      );
    }
    const isAvailable = getAvailableQuantity(item) > 0;
    if (isAvailable && isOnline) {
      return (
        <Button
          label={t('detail.publish')}
          icon="storefront-outline"
          onPress={() => navigation.navigate('PublishListing', params)}
          style={styles.mainAction}
        />
      );
    }
    return (
      <AppText
        variant="secondary"
        color="secondary"
        align="center"
        style={styles.reason}>
        {t(
          isAvailable
            ? 'cardDetail:publish.offline'
            : 'cardDetail:publish.unavailable',
        )}
      </AppText>
    );
  }

  return (
    <ActionBar direction="row">
      <Button
        label={t('common:actions.edit')}
        icon="pencil-outline"
        variant="secondary"
        onPress={() => navigation.navigate('EditCard', params)}
      />
      {renderMainAction()}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  mainAction: {flex: 1},
  reason: {flex: 1, alignSelf: 'center'},
});

export default OwnedCardActions;

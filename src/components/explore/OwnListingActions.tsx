import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {Listing} from '../../services/generatedApi';
import CloseListingDialog from '../listings/CloseListingDialog';
import ActionBar from '../shared/ActionBar';
import Button from '../shared/Button';

interface OwnListingActionsProps {
  listing: Listing;
}

function OwnListingActions({listing}: OwnListingActionsProps) {
  const {t} = useTranslation(['market', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <ActionBar direction="row">
      <Button
        label={t('close.action')}
        variant="secondary"
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      {listing.state === 'active' && (
        <Button
          label={t('common:actions.edit')}
          icon="pencil-outline"
          isDisabled={!isOnline}
          onPress={() =>
            navigation.navigate('PublishListing', {
              ownedCardId: listing.ownedCardId,
            })
          }
          style={styles.button}
        />
      )}
      <CloseListingDialog
        isVisible={isConfirming}
        listingId={listing.id}
        onClose={() => setIsConfirming(false)}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({button: {flexGrow: 1, flexShrink: 1}});

export default OwnListingActions;

import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useToast} from '../../hooks/useToast';
import {
  type Listing,
  useCloseListingMutation,
} from '../../services/generatedApi';
import ActionBar from '../shared/ActionBar';
import Button from '../shared/Button';
import ConfirmDialog from '../shared/ConfirmDialog';

interface OwnListingActionsProps {
  listing: Listing;
}

function OwnListingActions({listing}: OwnListingActionsProps) {
  const {t} = useTranslation(['market', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const {showToast} = useToast();
  const [closeListing] = useCloseListingMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmClose() {
    const {error} = await closeListing({id: listing.id});
    setIsConfirming(false);
    showToast(
      error
        ? {tone: 'error', message: getErrorMessage(error)}
        : {message: t('close.done')},
    );
  }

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
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('close.title')}
        message={t('close.message')}
        confirmLabel={t('close.confirm')}
        isDestructive
        onConfirm={confirmClose}
        onCancel={() => setIsConfirming(false)}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({button: {flexGrow: 1, flexShrink: 1}});

export default OwnListingActions;

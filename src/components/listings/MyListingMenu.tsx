import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCardText} from '../../hooks/useCardText';
import type {Listing} from '../../services/generatedApi';
import {canCloseListing} from '../../utils/listings';
import ActionMenu, {type MenuAction} from '../shared/ActionMenu';
import CloseListingDialog from './CloseListingDialog';

interface MyListingMenuProps {
  isVisible: boolean;
  listing: Listing;
  onClose: () => void;
}

function MyListingMenu({isVisible, listing, onClose}: MyListingMenuProps) {
  const {t} = useTranslation(['listings', 'market']);
  const navigation = useNavigation();
  const {getCardName} = useCardText();
  const [isConfirming, setIsConfirming] = useState(false);

  const actions: MenuAction[] = [
    {
      label: t('mine.view'),
      icon: 'eye-outline',
      onPress: () =>
        navigation.navigate('ListingDetail', {listingId: listing.id}),
    },
  ];
  if (listing.state === 'active') {
    actions.push({
      label: t('mine.edit'),
      icon: 'pencil-outline',
      onPress: () =>
        navigation.navigate('PublishListing', {
          ownedCardId: listing.ownedCardId,
        }),
    });
  }
  if (canCloseListing(listing)) {
    actions.push({
      label: t('market:close.action'),
      icon: 'tag-off-outline',
      isDestructive: true,
      onPress: () => setIsConfirming(true),
    });
  }

  return (
    <>
      <ActionMenu
        isVisible={isVisible}
        onClose={onClose}
        title={getCardName(listing.card)}
        actions={actions}
      />
      <CloseListingDialog
        isVisible={isConfirming}
        listingId={listing.id}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export default MyListingMenu;

import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import type {Listing} from '../../services/generatedApi';
import AppText from '../shared/AppText';
import BottomSheet from '../shared/BottomSheet';
import Button from '../shared/Button';
import MyListingList from './MyListingList';

interface MyListingsSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

function MyListingsSheet({isVisible, onClose}: MyListingsSheetProps) {
  const {t} = useTranslation('market');
  const navigation = useNavigation();
  const {isPro, usage, limits} = useCurrentUser();

  function openListing(listing: Listing) {
    onClose();
    navigation.navigate('ListingDetail', {listingId: listing.id});
  }

  function openPublishForm() {
    onClose();
    navigation.navigate('PublishListing', {});
  }

  const footer = (
    <>
      {!isPro && (
        <AppText variant="metadata" color="secondary" align="center">
          {t('mine.usage', {used: usage.listings, limit: limits.listings})}
        </AppText>
      )}
      <Button
        label={t('publish.title')}
        icon="plus"
        onPress={openPublishForm}
      />
    </>
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('mine.title')}
      layout="fill"
      footer={footer}>
      <MyListingList onSelect={openListing} />
    </BottomSheet>
  );
}

export default MyListingsSheet;

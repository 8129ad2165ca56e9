import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import OwnedCardPicker from '../../components/collection/OwnedCardPicker';
import ListingEditor from '../../components/explore/ListingEditor';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import type {RootScreenProps} from '../../navigation/routes';

function PublishListingScreen({
  navigation,
  route,
}: RootScreenProps<'PublishListing'>) {
  const {ownedCardId} = route.params;
  const {t} = useTranslation('market');
  const insets = useSafeAreaInsets();

  if (ownedCardId !== undefined) {
    return (
      <Screen>
        <ListingEditor ownedCardId={ownedCardId} />
      </Screen>
    );
  }
  return (
    <Screen background="surface">
      <ScreenHeader title={t('publish.pickTitle')} />
      <OwnedCardPicker
        bottomInset={insets.bottom}
        onSelect={item =>
          navigation.push('PublishListing', {ownedCardId: item.id})
        }
        onAddCard={() => navigation.navigate('CatalogSearch', {folderId: null})}
      />
    </Screen>
  );
}

export default PublishListingScreen;

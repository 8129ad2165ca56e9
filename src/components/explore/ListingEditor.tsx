import {CommonActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../hooks/useAppSelector';
import {usePlatform} from '../../hooks/usePlatform';
import {useToast} from '../../hooks/useToast';
import {getErrorCode} from '../../services/apiError';
import {
  type Listing,
  useListMyListingsQuery,
} from '../../services/generatedApi';
import {selectItem} from '../../store/collection/selectors';
import {getAvailableQuantity} from '../../utils/ownedCardRules';
import CollectionGate from '../collection/CollectionGate';
import EmptyState from '../shared/EmptyState';
import ErrorState from '../shared/ErrorState';
import ScreenHeader from '../shared/ScreenHeader';
import SkeletonList from '../shared/SkeletonList';
import ListingForm from './ListingForm';

interface ListingEditorProps {
  ownedCardId: string;
}

/** A card has at most one open listing, so the form edits it when it exists. */
function ListingEditor({ownedCardId}: ListingEditorProps) {
  const {t} = useTranslation(['market', 'common', 'errors']);
  const navigation = useNavigation();
  const {haptics} = usePlatform();
  const {showToast} = useToast();
  const item = useAppSelector(state => selectItem(state, ownedCardId));
  const {
    currentData: page,
    error,
    isFetching,
    refetch,
  } = useListMyListingsQuery({ownedCardId});
  const listing = page?.items[0];

  function showListing({id}: Listing) {
    haptics.triggerFeedback('success');
    showToast({message: t(listing ? 'publish.saved' : 'publish.published')});
    navigation.dispatch(state => {
      const earlierRoutes = state.routes.filter(
        ({name}) => name !== 'PublishListing' && name !== 'ListingDetail',
      );
      const routes = [
        ...earlierRoutes,
        {name: 'ListingDetail', params: {listingId: id}},
      ];
      return CommonActions.reset({...state, index: routes.length - 1, routes});
    });
  }

  function renderContent() {
    if (item === undefined || getAvailableQuantity(item) === 0) {
      return (
        <EmptyState
          icon="lock-outline"
          tone="warning"
          title={t('errors:insufficient_quantity')}
          message={t('publish.unavailableMessage')}
          action={{
            label: t('common:actions.back'),
            onPress: () => navigation.goBack(),
          }}
        />
      );
    }
    if (page !== undefined) {
      return (
        <ListingForm item={item} listing={listing} onSaved={showListing} />
      );
    }
    return error && !isFetching ? (
      <ErrorState code={getErrorCode(error)} onRetry={refetch} />
    ) : (
      <SkeletonList rowCount={3} />
    );
  }

  return (
    <>
      <ScreenHeader
        leading="close"
        title={t(listing ? 'publish.editTitle' : 'publish.title')}
      />
      <CollectionGate>{renderContent()}</CollectionGate>
    </>
  );
}

export default ListingEditor;

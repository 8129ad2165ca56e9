import {useTranslation} from 'react-i18next';
import ProposalEditor from '../../components/offer/ProposalEditor';
import ErrorState from '../../components/shared/ErrorState';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import SkeletonList from '../../components/shared/SkeletonList';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import type {RootScreenProps} from '../../navigation/routes';
import {getErrorCode} from '../../services/apiError';
import {useGetListingQuery} from '../../services/generatedApi';
import {buildProposalDraft} from '../../utils/offerDraft';

function ProposeScreen({navigation, route}: RootScreenProps<'Propose'>) {
  const {t} = useTranslation('offer');
  const {id: userId} = useCurrentUser();
  const {
    currentData: listing,
    error,
    isFetching,
    refetch,
  } = useGetListingQuery({id: route.params.listingId});

  function renderContent() {
    if (listing) {
      return (
        <ProposalEditor
          listingId={listing.id}
          partner={listing.owner}
          buildInitialDraft={serverTime =>
            buildProposalDraft(listing, userId, serverTime)
          }
          onSent={trade => navigation.replace('TradeRoom', {tradeId: trade.id})}
        />
      );
    }
    return error === undefined || isFetching ? (
      <SkeletonList />
    ) : (
      <ErrorState code={getErrorCode(error)} onRetry={refetch} />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        leading="close"
        title={
          listing
            ? t('propose.titleWithName', {name: listing.owner.displayName})
            : t('propose.title')
        }
      />
      {renderContent()}
    </Screen>
  );
}

export default ProposeScreen;

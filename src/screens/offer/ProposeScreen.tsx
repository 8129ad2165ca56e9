import {skipToken} from '@reduxjs/toolkit/query';
import {useTranslation} from 'react-i18next';
import ProposalEditor from '../../components/offer/ProposalEditor';
import ErrorState from '../../components/shared/ErrorState';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import SkeletonList from '../../components/shared/SkeletonList';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useOfferPricing} from '../../hooks/useOfferPricing';
import {usePricing} from '../../hooks/usePricing';
import type {RootScreenProps} from '../../navigation/routes';
import {getErrorCode} from '../../services/apiError';
import {useGetListingQuery, type Trade} from '../../services/generatedApi';
import {selectCollectionStatus} from '../../store/collection/selectors';
import {buildMatchDraft} from '../../utils/matches';
import {buildProposalDraft} from '../../utils/offerDraft';

function ProposeScreen({navigation, route}: RootScreenProps<'Propose'>) {
  const {listingId, match} = route.params;
  const {t} = useTranslation('offer');
  const {id: userId} = useCurrentUser();
  const collectionStatus = useAppSelector(selectCollectionStatus);
  const {currency} = usePricing();
  const {getOfferValue} = useOfferPricing();
  const {
    currentData: listing,
    error,
    isFetching,
    refetch,
  } = useGetListingQuery(match ? skipToken : {id: listingId});
  const partner = match?.user ?? listing?.owner;
  const openRoom = (trade: Trade) =>
    navigation.replace('TradeRoom', {tradeId: trade.id});

  function renderContent() {
    // The initial cash needs the exchange rates, which load with the collection.
    if (match && collectionStatus !== 'loading') {
      return (
        <ProposalEditor
          origin={{listingId}}
          partner={match.user}
          buildInitialDraft={serverTime =>
            buildMatchDraft(match, {
              userId,
              serverTime,
              currency,
              getOfferValue,
            })
          }
          onSent={openRoom}
        />
      );
    }
    if (listing) {
      return (
        <ProposalEditor
          origin={{listingId: listing.id}}
          partner={listing.owner}
          buildInitialDraft={serverTime =>
            buildProposalDraft(listing, userId, serverTime)
          }
          onSent={openRoom}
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
          partner
            ? t('propose.titleWithName', {name: partner.displayName})
            : t('propose.title')
        }
      />
      {renderContent()}
    </Screen>
  );
}

export default ProposeScreen;

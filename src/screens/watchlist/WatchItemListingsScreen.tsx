import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import WatchItemListingGrid from '../../components/watchlist/WatchItemListingGrid';
import WatchlistGate from '../../components/watchlist/WatchlistGate';
import {useCardText} from '../../hooks/useCardText';
import type {RootScreenProps} from '../../navigation/routes';

function WatchItemListingsScreen({
  route,
}: RootScreenProps<'WatchItemListings'>) {
  const {card} = route.params;
  const {getCardName} = useCardText();

  return (
    <Screen>
      <ScreenHeader title={getCardName(card)} />
      <WatchlistGate>
        <WatchItemListingGrid catalogCardId={card.id} />
      </WatchlistGate>
    </Screen>
  );
}

export default WatchItemListingsScreen;

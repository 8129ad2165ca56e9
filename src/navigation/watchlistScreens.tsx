import MatchesScreen from '../screens/watchlist/MatchesScreen';
import WatchItemListingsScreen from '../screens/watchlist/WatchItemListingsScreen';
import WatchlistScreen from '../screens/watchlist/WatchlistScreen';
import {RootStack} from './RootStack';

export function renderWatchlistScreens() {
  return (
    <RootStack.Group>
      <RootStack.Screen name="Watchlist" component={WatchlistScreen} />
      <RootStack.Screen
        name="WatchItemListings"
        component={WatchItemListingsScreen}
      />
      <RootStack.Screen name="Matches" component={MatchesScreen} />
    </RootStack.Group>
  );
}

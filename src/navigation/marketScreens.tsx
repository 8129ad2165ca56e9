import ListingDetailScreen from '../screens/explore/ListingDetailScreen';
import PublishListingScreen from '../screens/explore/PublishListingScreen';
import {RootStack} from './RootStack';

export function renderMarketScreens() {
  return (
    <RootStack.Group>
      <RootStack.Screen name="ListingDetail" component={ListingDetailScreen} />
      <RootStack.Screen
        name="PublishListing"
        component={PublishListingScreen}
      />
    </RootStack.Group>
  );
}

import ListingDetailScreen from '../screens/explore/ListingDetailScreen';
import MyListingsScreen from '../screens/explore/MyListingsScreen';
import PublishListingScreen from '../screens/explore/PublishListingScreen';
import {RootStack, SLIDE_UP_OPTIONS} from './RootStack';

export function renderMarketScreens() {
  return (
    <RootStack.Group>
      <RootStack.Screen name="ListingDetail" component={ListingDetailScreen} />
      <RootStack.Screen name="MyListings" component={MyListingsScreen} />
      <RootStack.Screen
        name="PublishListing"
        component={PublishListingScreen}
        options={({route}) =>
          route.params.ownedCardId === undefined ? {} : SLIDE_UP_OPTIONS
        }
      />
    </RootStack.Group>
  );
}

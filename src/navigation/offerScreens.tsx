import CounterofferScreen from '../screens/offer/CounterofferScreen';
import ProposeAgainScreen from '../screens/offer/ProposeAgainScreen';
import ProposeScreen from '../screens/offer/ProposeScreen';
import {RootStack, SLIDE_UP_OPTIONS} from './RootStack';

export function renderOfferScreens() {
  return (
    <RootStack.Group screenOptions={SLIDE_UP_OPTIONS}>
      <RootStack.Screen name="Propose" component={ProposeScreen} />
      <RootStack.Screen name="ProposeAgain" component={ProposeAgainScreen} />
      <RootStack.Screen name="Counteroffer" component={CounterofferScreen} />
    </RootStack.Group>
  );
}

import CounterofferScreen from '../screens/offer/CounterofferScreen';
import ProposeScreen from '../screens/offer/ProposeScreen';
import {RootStack} from './RootStack';

export function renderOfferScreens() {
  return (
    <RootStack.Group screenOptions={{animation: 'slide_from_bottom'}}>
      <RootStack.Screen name="Propose" component={ProposeScreen} />
      <RootStack.Screen name="Counteroffer" component={CounterofferScreen} />
    </RootStack.Group>
  );
}

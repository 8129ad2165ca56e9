import RateScreen from '../screens/trade/RateScreen';
import TradeRoomScreen from '../screens/trade/TradeRoomScreen';
import {RootStack} from './RootStack';

export function renderTradeScreens() {
  return (
    <RootStack.Group>
      <RootStack.Screen name="TradeRoom" component={TradeRoomScreen} />
      <RootStack.Screen
        name="Rate"
        component={RateScreen}
        options={{animation: 'slide_from_bottom'}}
      />
    </RootStack.Group>
  );
}

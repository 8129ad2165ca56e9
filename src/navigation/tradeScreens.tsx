import InboxScreen from '../screens/notifications/InboxScreen';
import RateScreen from '../screens/trade/RateScreen';
import TradeCompletedScreen from '../screens/trade/TradeCompletedScreen';
import TradeRoomScreen from '../screens/trade/TradeRoomScreen';
import {RootStack, SLIDE_UP_OPTIONS} from './RootStack';

export function renderTradeScreens() {
  return (
    <RootStack.Group>
      <RootStack.Screen name="TradeRoom" component={TradeRoomScreen} />
      <RootStack.Screen
        name="Rate"
        component={RateScreen}
        options={SLIDE_UP_OPTIONS}
      />
      <RootStack.Screen
        name="TradeCompleted"
        component={TradeCompletedScreen}
        options={SLIDE_UP_OPTIONS}
      />
      <RootStack.Screen name="Inbox" component={InboxScreen} />
    </RootStack.Group>
  );
}

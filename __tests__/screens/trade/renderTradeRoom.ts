import {screen, waitFor} from '@testing-library/react-native';
import TradeRoomScreen from '../../../src/screens/trade/TradeRoomScreen';
import {selectChannel} from '../../../src/store/chat/chatSlice';
import {buildPage} from '../../support/factories';
import {renderScreen} from '../../support/render';

/** Resolves once the room shows `trade` and has joined its chat. `publishTrade` changes it, as the partner would. */
export async function renderTradeRoom(api, trade, options = {}) {
  api.respond('GET /trades/:id', trade);
  api.respondByDefault('GET /chats/:id', buildPage([]));
  api.respondByDefault('POST /chats/:id/read');
  const view = await renderScreen(TradeRoomScreen, {
    api,
    params: {tradeId: trade.id},
    ...options,
  });
  await screen.findByLabelText('Mensaje');
  await waitFor(() =>
    expect(
      selectChannel(view.store.getState(), trade.chatChannelId)?.isJoined,
    ).toBe(true),
  );

  function publishTrade(changes) {
    const {id, state, revision} = {...trade, ...changes};
    api.respond('GET /trades/:id', {...trade, ...changes});
    api.socket.emit('trade:state', {tradeId: id, state, revision});
  }

  return {...view, publishTrade};
}

/** Makes `route` succeed and change the trade that the API returns afterwards. */
export function handleTradeAction(api, route, changedTrade) {
  api.handle(route, () => {
    api.respond('GET /trades/:id', changedTrade);
    return {body: changedTrade};
  });
}

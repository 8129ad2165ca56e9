import {act, screen, waitFor} from '@testing-library/react-native';
import TradeCompletedScreen from '../../../src/screens/trade/TradeCompletedScreen';
import {recordCompletionShown} from '../../../src/store/trade/recordCompletionShown';
import {USER_ID, buildTrade} from '../../support/factories';
import {setUpFakeApi} from '../../support/fakeApi';
import {renderScreen} from '../../support/render';
import {pressButton} from './buttons';
import {renderTradeRoom} from './renderTradeRoom';

const api = setUpFakeApi();
const trade = buildTrade({state: 'completed', canRate: true});
const params = {tradeId: trade.id};

test('a completed trade opens TradeCompleted once', async () => {
  const {store, navigationRequests} = await renderTradeRoom(api, trade);

  await waitFor(() =>
    expect(navigationRequests).toEqual([{name: 'TradeCompleted', params}]),
  );

  const isFirstCall = await act(() =>
    store.dispatch(recordCompletionShown(USER_ID, trade.id)),
  );
  expect(isFirstCall).toBe(false);
});

test('TradeCompleted leads to Rate', async () => {
  api.respond('GET /trades/:id', trade);
  const {navigationRequests} = await renderScreen(TradeCompletedScreen, {
    api,
    params,
  });

  await pressButton('Valorar a Diego');

  expect(navigationRequests).toEqual([{name: 'Rate', params}]);
});

test.each(['cancelled', 'declined', 'expired'])(
  'a trade that is %s can be proposed again',
  async state => {
    const {navigationRequests} = await renderTradeRoom(api, {
      ...trade,
      state,
      canRate: false,
    });

    await pressButton('Proponer de nuevo');

    expect(navigationRequests).toEqual([{name: 'ProposeAgain', params}]);
  },
);

test('a counteroffer lists its changes in words', async () => {
  const previousOffer = buildTrade({cash: null});
  const cash = {amount: '15.00', currency: 'EUR', payerId: USER_ID};
  await renderTradeRoom(api, {
    ...previousOffer,
    state: 'countered',
    cash,
    previousOffer,
  });

  await pressButton(/1 cambio respecto a la oferta anterior/);

  expect(await screen.findByText(/^Pagas 15,00/)).toBeOnTheScreen();
  expect(screen.getByText('Antes: Sin efectivo')).toBeOnTheScreen();
});

import {act, fireEvent, screen} from '@testing-library/react-native';
import {Button} from 'react-native';
import {useBatchPublish} from '../../../src/hooks/useBatchPublish';
import {useProAction} from '../../../src/hooks/useProAction';
import {goProClosed} from '../../../src/store/pro/proRequired';
import {
  buildCatalogCard,
  buildListing,
  buildOwnedCard,
  buildUser,
} from '../../support/factories';
import {buildErrorResponse, setUpFakeApi} from '../../support/fakeApi';
import {renderWithProviders} from '../../support/render';

const api = setUpFakeApi();

function ProButton({action}) {
  const {runWithPro} = useProAction(action);
  return <Button title="Run" onPress={() => runWithPro('argument')} />;
}

async function pressProButton({isPro = false} = {}) {
  const action = jest.fn();
  const {store} = await renderWithProviders(<ProButton action={action} />, {
    api,
    user: buildUser({isPro}),
  });
  fireEvent.press(screen.getByText('Run'));
  const closeGoPro = hasUpgraded =>
    act(async () => store.dispatch(goProClosed({hasUpgraded})));
  return {action, closeGoPro};
}

test('a Pro user runs the action at once', async () => {
  const {action} = await pressProButton({isPro: true});

  expect(action).toHaveBeenCalledWith('argument');
});

test('a purchase resumes the action once', async () => {
  const {action, closeGoPro} = await pressProButton();
  fireEvent.press(screen.getByText('Run'));

  await closeGoPro(true);
  await closeGoPro(true);

  expect(action.mock.calls).toEqual([['argument']]);
});

test('a dismissed action does not resume after a later purchase', async () => {
  const {action, closeGoPro} = await pressProButton();

  await closeGoPro(false);
  await closeGoPro(true);

  expect(action).not.toHaveBeenCalled();
});

function BatchButton({items}) {
  const {state, startBatch} = useBatchPublish();
  const title =
    state.status === 'finished'
      ? `Published ${state.report.publishedCount}`
      : 'Publish';
  return (
    <Button
      title={title}
      onPress={() => startBatch(items, {mode: 'either', priceSource: 'none'})}
    />
  );
}

test('a resumed batch publishes the remaining cards and reports the total', async () => {
  const items = [buildOwnedCard(), buildOwnedCard()].map(item => ({
    ...item,
    card: buildCatalogCard(),
  }));
  const created = {status: 200, body: buildListing()};
  const responses = [
    created,
    buildErrorResponse(402, 'limit_reached'),
    created,
  ];
  api.handle('POST /listings', () => responses.shift());
  const {store} = await renderWithProviders(<BatchButton items={items} />, {
    api,
  });
  fireEvent.press(screen.getByText('Publish'));
  await screen.findByText('Published 1');

  await act(async () => store.dispatch(goProClosed({hasUpgraded: true})));

  expect(await screen.findByText('Published 2')).toBeOnTheScreen();
});

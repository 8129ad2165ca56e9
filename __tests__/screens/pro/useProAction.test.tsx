import {act, fireEvent, screen} from '@testing-library/react-native';
import {Button} from 'react-native';
import {useProAction} from '../../../src/hooks/useProAction';
import {goProClosed} from '../../../src/store/pro/proRequired';
import {buildUser} from '../../support/factories';
import {setUpFakeApi} from '../../support/fakeApi';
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

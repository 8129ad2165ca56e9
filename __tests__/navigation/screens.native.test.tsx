import {screen, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';
import RootStackNavigator from '../../src/navigation/RootStackNavigator';
import {baseApi} from '../../src/services/baseApi';
import {setUpFakeApi} from '../support/fakeApi';
import {renderNavigator} from '../support/render';
import {serveScreenContent, STACK_CASES, TAB_CASES, USERS} from './screenCases';

const api = setUpFakeApi();

const CASES = [
  ...Object.entries(STACK_CASES).map(([name, {params, ...screenCase}]) => ({
    ...screenCase,
    name,
    route: {name, params},
  })),
  ...Object.entries(TAB_CASES).map(([name, screenCase]) => ({
    ...screenCase,
    name,
    route: {name: 'Tabs', params: {screen: name}},
  })),
];

beforeEach(() => serveScreenContent(api));

afterEach(() => jest.restoreAllMocks());

function renderRoute(route, user = 'pro') {
  return renderNavigator(<RootStackNavigator />, {
    api,
    user: USERS[user],
    routes: [route],
  });
}

function recordConsoleProblems() {
  const messages = [];
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...values) => {
      messages.push(values.join(' '));
    });
  }
  return messages;
}

function waitForQueries(store) {
  return waitFor(() =>
    expect(store.dispatch(baseApi.util.getRunningQueriesThunk())).toEqual([]),
  );
}

test("React Native loads the files of the project's platform", () => {
  expect(Platform.OS).toBe(TEST_PLATFORM);
});

test.each([
  ['signedOut', 'Welcome'],
  ['onboarding', 'Onboarding'],
  ['pro', 'Settings'],
])('every stack route of a %s user has a case', async (user, name) => {
  const {navigationRef} = await renderRoute({name}, user);

  const {routeNames} = navigationRef.getRootState();

  expect([...Object.keys(STACK_CASES), 'Tabs']).toEqual(
    expect.arrayContaining(routeNames),
  );
});

test('every tab has a case', async () => {
  const {navigationRef} = await renderRoute({name: 'Tabs'});

  const {routeNames} = navigationRef.getRootState().routes[0].state;

  expect(Object.keys(TAB_CASES)).toEqual(routeNames);
});

// `support/setup.ts` fails any test that leaves a string outside `Text`.
test.each(CASES)(
  '$name renders its content without a console error or warning',
  async ({name, route, user, text}) => {
    const consoleProblems = recordConsoleProblems();

    const {navigationRef, store} = await renderRoute(route, user);
    await screen.findAllByText(text, {includeHiddenElements: true});
    await waitForQueries(store);

    expect(navigationRef.getCurrentRoute().name).toBe(name);
    expect(consoleProblems).toEqual([]);
  },
);

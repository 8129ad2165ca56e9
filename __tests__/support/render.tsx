import {
  createNavigationContainerRef,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, render, waitFor} from '@testing-library/react-native';
import type {ComponentType, ReactElement} from 'react';
import App from '../../App';
import {
  createStandInServices,
  type StandInServices,
} from '../../dev/standIns/createStandInServices';
import AppProviders from '../../src/components/app/AppProviders';
import StartupGate from '../../src/components/app/StartupGate';
import ToastHost from '../../src/components/shared/ToastHost';
import type {User} from '../../src/services/generatedApi';
import {createStore} from '../../src/store/store';
import {
  buildCollectionDelta,
  buildCollectionPrices,
  buildPage,
  buildToken,
  buildUser,
} from './factories';
import type {FakeApi} from './fakeApi';

interface RenderOptions {
  api: FakeApi;
  /** `null` stores no token. Defaults to `buildUser()`. */
  user?: User | null;
  services?: StandInServices;
}

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

/** Stores the user's token and answers the requests of every start-up. */
async function prepareServices({
  api,
  user = buildUser(),
  services = createStandInServices(api.baseUrl),
}: RenderOptions) {
  api.respondByDefault('GET /collection', buildCollectionDelta());
  api.respondByDefault('GET /collection/prices', buildCollectionPrices());
  api.respondByDefault('GET /trades', buildPage([]));
  api.respondByDefault('GET /unread-messages', {unreadCount: 0});
  if (user !== null) {
    api.respondByDefault('GET /me', user);
    await services.tokenStorage.setToken(buildToken(user.id));
  }

  // An unmounted app goes offline, so that its store closes the socket.
  const subscribe = listener => {
    const unsubscribe = services.connectivity.subscribe(listener);
    return () => {
      unsubscribe();
      listener(false);
    };
  };
  return {services, platformServices: {...services, connectivity: {subscribe}}};
}

/** Renders the whole app. Wait for its first screen with a `findBy` query. */
export async function renderApp(options: RenderOptions) {
  const {services, platformServices} = await prepareServices(options);
  const view = render(<App platformServices={platformServices} />);
  await act(async () => undefined);
  return {...view, services};
}

/**
 * Renders `navigator` with `routes` as its initial state, once the user has
 * loaded. Navigation to an unknown route is recorded in `navigationRequests`.
 */
export async function renderNavigator(
  navigator: ReactElement,
  {routes, ...options}: RenderOptions & Pick<InitialState, 'routes'>,
) {
  const {services, platformServices} = await prepareServices(options);
  const store = createStore(platformServices);
  const navigationRef = createNavigationContainerRef();
  const navigationRequests: {name: string; params?: object}[] = [];

  const view = render(
    <AppProviders platformServices={platformServices} store={store}>
      <StartupGate>
        <NavigationContainer
          ref={navigationRef}
          initialState={{routes}}
          onUnhandledAction={({payload}) =>
            navigationRequests.push({
              name: payload?.name,
              params: payload?.params,
            })
          }>
          {navigator}
        </NavigationContainer>
      </StartupGate>
      <ToastHost />
    </AppProviders>,
  );
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));

  return {...view, services, store, navigationRef, navigationRequests};
}

/** Renders `Screen` above an empty route named `Previous`. */
export async function renderScreen(
  Screen: ComponentType<never>,
  {params, ...options}: RenderOptions & {params?: object},
) {
  const view = await renderNavigator(
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Previous" component={EmptyScreen} />
      <Stack.Screen name="Subject" component={Screen} />
    </Stack.Navigator>,
    {routes: [{name: 'Previous'}, {name: 'Subject', params}], ...options},
  );

  return {
    ...view,
    hasGoneBack: () => view.navigationRef.getCurrentRoute().name === 'Previous',
  };
}

export function renderWithProviders(
  element: ReactElement,
  options: RenderOptions,
) {
  return renderScreen(() => element, options);
}

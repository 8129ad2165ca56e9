import {
  configureStore,
  createListenerMiddleware,
  type Store,
} from '@reduxjs/toolkit';
import type {AppServices} from '../services/appServices';
import {baseApi} from '../services/baseApi';
import {createCollectionServices} from '../services/collection/collectionServices';
import {createErasableStorage} from '../services/erasableStorage';
import {createHttpClient} from '../services/httpClient';
import {createServerClock} from '../services/serverClock';
import {createSocketService} from '../services/socket';
import type {PlatformServices} from '../types/platformServices';
import {registerChatListeners} from './chat/chatListeners';
import {registerChatStorageListeners} from './chat/chatStorage';
import {registerCollectionListeners} from './collection/collectionListeners';
import {registerRecentCardsListeners} from './collection/recentCardsListeners';
import {registerConnectionListeners} from './connection/connectionListeners';
import {createSocketHandlers} from './connection/socketActions';
import {registerNotificationListeners} from './notifications/notificationListeners';
import {registerProListeners} from './pro/proRequired';
import {registerPurchaseListeners} from './pro/purchaseListeners';
import {rootReducer} from './rootReducer';
import {registerSessionListeners} from './session/sessionListeners';
import {endRefusedSession} from './session/deleteAccount';
import {selectCredentials} from './session/sessionSlice';
import {registerSettingsListeners} from './settings/settingsStorage';
import {registerTradeListeners} from './trade/tradeListeners';
import type {AppDispatch, AppThunkDispatch, RootState} from './types';

export type AppStore = {dispatch: AppDispatch} & Store<RootState>;

export function createStore(platformServices: PlatformServices): AppStore {
  const {keyValueStorage, eraseUserKeys} = createErasableStorage(
    platformServices.keyValueStorage,
  );
  const platform = {...platformServices, keyValueStorage};
  const baseUrl = platform.apiBaseUrl;
  const getToken = () => selectCredentials(store.getState())?.token ?? null;
  const serverClock = createServerClock(platform);
  const services: AppServices = {
    platform,
    serverClock,
    eraseUserKeys,
    collection: createCollectionServices(platform.keyValueStorage),
    httpClient: createHttpClient({
      baseUrl,
      serverClock,
      getToken,
      onUnauthorized: isAccountDeleted =>
        store.dispatch(endRefusedSession(isAccountDeleted)),
    }),
    socket: createSocketService({
      baseUrl,
      getToken,
      handlers: createSocketHandlers(action => store.dispatch(action)),
    }),
  };

  const {middleware, startListening} = createListenerMiddleware<
    RootState,
    AppThunkDispatch,
    AppServices
  >({
    extra: services,
    onError: error => platform.crashReporter.reportError(error),
  });
  registerSessionListeners(startListening);
  registerSettingsListeners(startListening);
  registerConnectionListeners(startListening);
  registerProListeners(startListening);
  registerPurchaseListeners(startListening);
  registerCollectionListeners(startListening);
  registerRecentCardsListeners(startListening);
  registerTradeListeners(startListening);
  registerChatListeners(startListening);
  registerChatStorageListeners(startListening);
  registerNotificationListeners(startListening);

  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // Both checks walk the whole state, up to 50,000 cards, on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(middleware)
        .concat(baseApi.middleware),
  });
  return store;
}

import {useEffect, type ReactNode} from 'react';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {PlatformContext} from '../../context/PlatformContext';
import ToastClearanceProvider from '../../context/ToastClearanceProvider';
import {watchDevice} from '../../store/connection/watchDevice';
import {restoreApp} from '../../store/restoreApp';
import type {AppStore} from '../../store/store';
import type {PlatformServices} from '../../types/platformServices';
import SettingsProvider from './SettingsProvider';

interface AppProvidersProps {
  platformServices: PlatformServices;
  store: AppStore;
  children: ReactNode;
}

/** Starts `store` and provides everything that a screen needs except navigation. */
function AppProviders({platformServices, store, children}: AppProvidersProps) {
  useEffect(() => {
    store.dispatch(restoreApp());
    return store.dispatch(watchDevice());
  }, [store]);

  return (
    <PlatformContext value={platformServices}>
      <Provider store={store}>
        <SettingsProvider>
          <SafeAreaProvider>
            <ToastClearanceProvider>{children}</ToastClearanceProvider>
          </SafeAreaProvider>
        </SettingsProvider>
      </Provider>
    </PlatformContext>
  );
}

export default AppProviders;

import {useState} from 'react';
import AppProviders from './src/components/app/AppProviders';
import ErrorBoundary from './src/components/app/ErrorBoundary';
import OfflineBanner from './src/components/app/OfflineBanner';
import StartupGate from './src/components/app/StartupGate';
import CollectionSyncHost from './src/components/collection/CollectionSyncHost';
import ToastHost from './src/components/shared/ToastHost';
import RootNavigator from './src/navigation/RootNavigator';
import {createStore} from './src/store/store';
import type {PlatformServices} from './src/types/platformServices';

interface AppProps {
  platformServices: PlatformServices;
}

function App({platformServices}: AppProps) {
  const [store] = useState(() => createStore(platformServices));

  return (
    <AppProviders platformServices={platformServices} store={store}>
      <ErrorBoundary crashReporter={platformServices.crashReporter}>
        <StartupGate>
          <RootNavigator />
          <OfflineBanner />
        </StartupGate>
        <CollectionSyncHost />
        <ToastHost />
      </ErrorBoundary>
    </AppProviders>
  );
}

export default App;

import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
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
          <View style={styles.screens}>
            <RootNavigator />
            <ToastHost />
          </View>
          <OfflineBanner />
        </StartupGate>
        <CollectionSyncHost />
      </ErrorBoundary>
    </AppProviders>
  );
}

const styles = StyleSheet.create({screens: {flex: 1}});

export default App;

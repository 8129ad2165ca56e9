import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {ConnectivityService} from '../types/platformServices';

export function createConnectivityService(
  apiBaseUrl: string,
): ConnectivityService {
  // By default netinfo probes a Google address, and trusts Android's own probe.
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/healthz`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.ok,
    useNativeReachability: false,
  });

  // iOS reports no network change to a suspended app, and fails its pending probe.
  AppState.addEventListener('change', status => {
    if (status === 'active') {
      NetInfo.refresh();
    }
  });

  return {
    subscribe: listener =>
      NetInfo.addEventListener(({isConnected, isInternetReachable}) =>
        // Both are null until they are known, which must not block requests.
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}

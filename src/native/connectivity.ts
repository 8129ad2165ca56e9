import NetInfo from '@react-native-community/netinfo';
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

  return {
    subscribe: listener =>
      NetInfo.addEventListener(({isConnected, isInternetReachable}) =>
        // Both are null until they are known, which must not block requests.
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}

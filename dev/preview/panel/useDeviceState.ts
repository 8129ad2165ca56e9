import {useSyncExternalStore} from 'react';
import {deviceState, type DeviceState} from '../deviceState';

export function useDeviceState(): DeviceState {
  return useSyncExternalStore(deviceState.subscribe, deviceState.getValue);
}

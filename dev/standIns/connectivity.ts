import type {ConnectivityService} from '../../src/types/platformServices';
import {createObservable} from './createObservable';

export interface StandInConnectivity extends ConnectivityService {
  setConnected(isConnected: boolean): void;
}

export function createStandInConnectivity(): StandInConnectivity {
  const {subscribe, setValue} = createObservable(true);
  return {subscribe, setConnected: setValue};
}

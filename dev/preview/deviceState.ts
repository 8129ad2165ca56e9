import type {PurchaseReceipt} from '../../src/services/generatedApi';
import type {DeviceLocale, PushMessage} from '../../src/types/platformServices';
import type {BillingAnswer} from '../standIns/billing';
import {createObservable} from '../standIns/createObservable';
import {MADRID_CENTER, type SimulatedLocation} from '../standIns/location';
import {
  DEFAULT_SIGN_IN_EMAIL,
  type SignInAnswer,
  type SignInProvider,
} from '../standIns/platformSignIn';

/** The simulated phone of one browser tab. It survives a reload. */
export interface DeviceState {
  /** Names the IndexedDB database that holds the phone's key-value storage. */
  storageName: string;
  token: string | null;
  isConnected: boolean;
  isCameraAllowed: boolean;
  location: SimulatedLocation;
  locale: DeviceLocale;
  signInProvider: SignInProvider;
  signInAnswer: SignInAnswer;
  /** The address of the phone's Apple or Google account. */
  signInEmail: string;
  billingAnswer: BillingAnswer;
  /** The purchases of the phone's store account. */
  receipts: PurchaseReceipt[];
  /** Set by the panel or a test; the phone delivers it and resets it to null. */
  pendingPush: PushMessage | null;
}

declare global {
  interface Window {
    /** Lets end-to-end tests control the phone. */
    updateDeviceState: typeof updateDeviceState;
  }
}

const STORAGE_KEY = 'deviceState';

export function createStorageName(): string {
  return `trocarta-${crypto.randomUUID()}`;
}

export function getPushToken({storageName}: DeviceState): string {
  return `fake-${storageName}`;
}

function readDeviceState(): DeviceState {
  return {
    storageName: createStorageName(),
    token: null,
    isConnected: true,
    isCameraAllowed: true,
    location: MADRID_CENTER,
    locale: {languageCode: 'es', countryCode: 'ES'},
    signInProvider: 'apple',
    signInAnswer: 'authorized',
    signInEmail: DEFAULT_SIGN_IN_EMAIL,
    billingAnswer: 'grant',
    receipts: [],
    pendingPush: null,
    ...JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}'),
  };
}

export const deviceState = createObservable(readDeviceState());

export function updateDeviceState(changes: Partial<DeviceState>): void {
  deviceState.setValue({...deviceState.getValue(), ...changes});
}

deviceState.subscribe(state =>
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(state)),
);

// The panel and the phone's iframe share the tab's sessionStorage.
window.addEventListener('storage', () => updateDeviceState(readDeviceState()));
window.updateDeviceState = updateDeviceState;

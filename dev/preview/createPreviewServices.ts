import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {PlatformServices} from '../../src/types/platformServices';
import {createFakeBillingService} from '../standIns/billing';
import {createStandInServices} from '../standIns/createStandInServices';
import {fetchServerTime} from '../standIns/fetchServerTime';
import {createStandInSignIn} from '../standIns/platformSignIn';
import {createFakePushService} from '../standIns/push';
import {API_BASE_URL} from './apiBaseUrl';
import {browserDocumentPicker} from './browserDocumentPicker';
import {deviceState, getPushToken, updateDeviceState} from './deviceState';
import PreviewImage from './PreviewImage';

/** Connects the stand-ins to the tab's device state. */
export function createPreviewServices(): PlatformServices {
  const standIns = createStandInServices(API_BASE_URL);
  const push = createFakePushService(getPushToken(deviceState.getValue()));
  const billing = createFakeBillingService({
    initialReceipts: deviceState.getValue().receipts,
    onReceiptsChange: receipts => updateDeviceState({receipts}),
    getTime: () => fetchServerTime(API_BASE_URL),
  });
  const platformSignIn = createStandInSignIn(
    deviceState.getValue().signInProvider,
  );

  deviceState.subscribe(state => {
    platformSignIn.setAnswer(state.signInAnswer);
    platformSignIn.setEmail(state.signInEmail);
    billing.setAnswer(state.billingAnswer);
    standIns.connectivity.setConnected(state.isConnected);
    standIns.location.setLocation(state.location);
    standIns.photoPicker.setCameraAllowed(state.isCameraAllowed);
    if (state.pendingPush !== null) {
      updateDeviceState({pendingPush: null});
      push.deliverMessage(state.pendingPush);
    }
  });

  return {
    ...standIns,
    CachedImage: PreviewImage,
    documentPicker: browserDocumentPicker,
    push,
    billing,
    platformSignIn,
    tokenStorage: {
      getToken: async () => deviceState.getValue().token,
      setToken: async token => updateDeviceState({token}),
      removeToken: async () => updateDeviceState({token: null}),
    },
    keyValueStorage: createAsyncStorage(deviceState.getValue().storageName),
    locale: {getLocale: () => deviceState.getValue().locale},
    crashReporter: {reportError: error => console.error(error)},
  };
}

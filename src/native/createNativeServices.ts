import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import type {PlatformServices} from '../types/platformServices';
import AndroidDateTimePicker from './AndroidDateTimePicker';
import CachedImage from './CachedImage';
import {createConnectivityService} from './connectivity';
import {documentPickerService} from './documentPicker';
import GoogleMapView from './GoogleMapView';
import IosDateTimePicker from './IosDateTimePicker';
import {hapticsService} from './haptics';
import {localeService} from './locale';
import {createLocationService} from './location';
import {photoPickerService} from './photoPicker';
import {shareService} from './share';
import {tokenStorage} from './tokenStorage';
import {unavailableBillingService} from './unavailableBilling';
import {unavailablePushService} from './unavailablePush';

const STORAGE_DATABASE_NAME = 'trocarta';

export function createNativeServices({
  apiBaseUrl,
  platformSignIn,
  crashReporter,
}: Pick<
  PlatformServices,
  'apiBaseUrl' | 'platformSignIn' | 'crashReporter'
>): PlatformServices {
  return {
    apiBaseUrl,
    tokenStorage,
    keyValueStorage: createAsyncStorage(STORAGE_DATABASE_NAME),
    connectivity: createConnectivityService(apiBaseUrl),
    locale: localeService,
    location: createLocationService(),
    photoPicker: photoPickerService,
    documentPicker: documentPickerService,
    haptics: hapticsService,
    share: shareService,
    push: unavailablePushService,
    billing: unavailableBillingService,
    platformSignIn,
    crashReporter,
    CachedImage,
    MapView: GoogleMapView,
    DateTimePicker:
      Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  };
}

import type {PlatformServices} from '../../src/types/platformServices';
import {createFakeBillingService} from './billing';
import {createStandInConnectivity} from './connectivity';
import {createStandInDocumentPicker} from './documentPicker';
import {createStandInLocationService} from './location';
import StandInMapView from './map/StandInMapView';
import {
  createMemoryKeyValueStorage,
  createMemoryTokenStorage,
} from './memoryStorage';
import {createStandInPhotoPicker} from './photoPicker';
import {createStandInSignIn} from './platformSignIn';
import {createFakePushService} from './push';
import {
  createRecordingCrashReporter,
  createRecordingHaptics,
} from './recorders';
import {createRecordingShareService} from './share';
import StandInCachedImage from './StandInCachedImage';
import StandInDateTimePicker from './StandInDateTimePicker';

export type StandInServices = ReturnType<typeof createStandInServices>;

/** Simulates a connected Spanish phone in Madrid, with empty storage. */
export function createStandInServices(apiBaseUrl: string) {
  return {
    apiBaseUrl,
    tokenStorage: createMemoryTokenStorage(),
    keyValueStorage: createMemoryKeyValueStorage(),
    connectivity: createStandInConnectivity(),
    locale: {getLocale: () => ({languageCode: 'es', countryCode: 'ES'})},
    location: createStandInLocationService(),
    photoPicker: createStandInPhotoPicker(),
    documentPicker: createStandInDocumentPicker(),
    haptics: createRecordingHaptics(),
    share: createRecordingShareService(),
    push: createFakePushService(),
    billing: createFakeBillingService(),
    platformSignIn: createStandInSignIn('apple'),
    crashReporter: createRecordingCrashReporter(),
    CachedImage: StandInCachedImage,
    MapView: StandInMapView,
    DateTimePicker: StandInDateTimePicker,
  } satisfies PlatformServices;
}

import type {ComponentType, ReactNode} from 'react';
import type {ImageStyle, StyleProp} from 'react-native';
import type {
  AppleCredential,
  GoogleCredential,
  NotificationTarget,
  PurchaseReceipt,
} from '../services/generatedApi';

export type Unsubscribe = () => void;

export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  removeToken(): Promise<void>;
}

/** Android cannot read back a value of about 2 MB or more. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface ConnectivityService {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface DeviceLocale {
  languageCode: string;
  countryCode: string;
}

export interface LocaleService {
  getLocale(): DeviceLocale;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationFix extends Coordinates {
  accuracyMeters: number;
  /** Milliseconds since the epoch, by the device's clock. */
  timestamp: number;
}

export type LocationResult =
  | {status: 'located'; fix: LocationFix}
  | {status: 'denied' | 'unavailable' | 'timeout'};

/** Both methods request the permission that they need. */
export interface LocationService {
  getApproximateLocation(): Promise<LocationResult>;
  watchPreciseLocation(listener: (result: LocationResult) => void): Unsubscribe;
  openSettings(): Promise<void>;
}

export interface CachedImageProps {
  uri: string;
  headers?: Record<string, string>;
  style: StyleProp<ImageStyle>;
  resizeMode: 'contain' | 'cover';
  onLoad?: () => void;
  onError?: () => void;
}

/** Mounted to ask for a date and a time; it then calls exactly one of its callbacks. */
export interface DateTimePickerProps {
  initialValue: Date;
  minimumDate: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface GeoCircle extends Coordinates {
  radiusMeters: number;
}

export interface MapMarker extends Coordinates {
  id: string;
  /** The accessible name. */
  label: string;
  /** Centered on the position. It is an image that takes no touches, redrawn when `label` or `isSelected` changes. */
  content: ReactNode;
  /** Raises the marker above the others. */
  isSelected?: boolean;
  onPress?: () => void;
}

/** The map fills its parent and follows the theme. */
export interface MapViewProps {
  /** The largest circle that the map shows whole. Another object moves the camera. */
  viewport: GeoCircle;
  /** Called when a gesture ends. The parent passes the same object back as `viewport`. */
  onViewportChange: (viewport: GeoCircle) => void;
  markers?: MapMarker[];
  circles?: GeoCircle[];
  /** Called for a tap outside every marker. */
  onPress?: () => void;
}

export interface PickedFile {
  /** Displays the file on this device. */
  uri: string;
  /** The value that the platform's `FormData` takes for the file. */
  uploadPart: Blob | {uri: string; name: string; type: string};
}

export type PhotoSource = 'camera' | 'library';

/** `files` is empty when the user cancels. */
export type PhotoPickerResult =
  {status: 'picked'; files: PickedFile[]} | {status: 'denied' | 'unavailable'};

export interface PhotoPickerService {
  /** Requests the permission that `source` needs. The camera returns one file at most. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickerResult>;
  openSettings(): Promise<void>;
}

export interface PickedDocument extends Pick<PickedFile, 'uploadPart'> {
  name: string;
  /** Null when the document's provider does not report it. */
  byteCount: number | null;
}

export type DocumentPickerResult =
  | {status: 'picked'; document: PickedDocument}
  | {status: 'cancelled' | 'unavailable'};

export interface DocumentPickerService {
  pickDocument(): Promise<DocumentPickerResult>;
}

export interface HapticsService {
  triggerFeedback(type: 'selection' | 'success' | 'warning' | 'error'): void;
}

export interface SharedFile {
  /** With its extension. */
  name: string;
  mimeType: string;
  /** Written as UTF-8. */
  text: string;
}

/** Both methods resolve when the share sheet closes, also if the user cancels. */
export interface ShareService {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

export interface PushMessage {
  target: NotificationTarget;
  /** False when the push arrived while the app was in the foreground. */
  wasTapped: boolean;
}

export interface PushService {
  /** Resolves with the device's token, or null when push is unavailable or denied. */
  registerDevice(): Promise<string | null>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}

export interface StoreProduct {
  id: string;
  /** The store's own text for the price, in the user's currency. */
  localizedPrice: string;
  period: 'month' | 'year';
  /** 0 when the store offers this user no trial. */
  trialDays: number;
}

export type PurchaseResult =
  | {status: 'purchased'; receipt: PurchaseReceipt}
  | {status: 'pending' | 'cancelled' | 'refused' | 'unavailable'};

export type BillingStatus =
  {isAvailable: true; managementUrl: string} | {isAvailable: false};

export interface BillingService {
  getProducts(): Promise<StoreProduct[]>;
  /** The store records `billingAccountId` with the purchase. */
  purchaseProduct(
    productId: string,
    options: {billingAccountId: string; withTrial: boolean},
  ): Promise<PurchaseResult>;
  restorePurchases(): Promise<PurchaseReceipt[]>;
  getStatus(): Promise<BillingStatus>;
}

export type CredentialResult<Credential> =
  | {status: 'authorized'; credential: Credential}
  | {status: 'cancelled' | 'unavailable' | 'failed'};

export interface AppleSignInService {
  provider: 'apple';
  /** `nonce` is the server's raw nonce. */
  requestCredential(nonce: string): Promise<CredentialResult<AppleCredential>>;
}

export interface GoogleButtonProps {
  isDark: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export interface GoogleSignInService {
  provider: 'google';
  /** Google's own button: its branding rules forbid a one-colour logo. */
  Button: ComponentType<GoogleButtonProps>;
  requestCredential(): Promise<CredentialResult<GoogleCredential>>;
}

export type PlatformSignInService = AppleSignInService | GoogleSignInService;

export interface CrashReporter {
  reportError(error: unknown): void;
}

/** Everything that depends on native code. An entry point passes it to `App`. */
export interface PlatformServices {
  apiBaseUrl: string;
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  connectivity: ConnectivityService;
  locale: LocaleService;
  location: LocationService;
  photoPicker: PhotoPickerService;
  documentPicker: DocumentPickerService;
  haptics: HapticsService;
  share: ShareService;
  push: PushService;
  billing: BillingService;
  /** Null when this build has no sign-in provider. */
  platformSignIn: PlatformSignInService | null;
  crashReporter: CrashReporter;
  CachedImage: ComponentType<CachedImageProps>;
  MapView: ComponentType<MapViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

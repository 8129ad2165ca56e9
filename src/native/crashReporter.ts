import * as Sentry from '@sentry/react-native';
import type {CrashReporter} from '../types/platformServices';
import {isConnectionFailure, scrubCrashEvent} from './crashEvent';

/** Also reports uncaught errors and native crashes. An empty `dsn` disables all reports. */
export function createCrashReporter(dsn: string): CrashReporter {
  if (dsn === '') {
    return {reportError: () => undefined};
  }

  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs record URLs, console output and touched labels. Native
    // crashes bypass `beforeSend`, so none is recorded in either layer.
    maxBreadcrumbs: 0,
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
    enableAutoSessionTracking: false,
    beforeSend: (event, {originalException}) =>
      isConnectionFailure(originalException) ? null : scrubCrashEvent(event),
  });
  return {reportError: error => Sentry.captureException(error)};
}

import * as Sentry from '@sentry/react-native';
import type {CrashReporter} from '../types/platformServices';

/** Also reports uncaught errors and native crashes. An empty `dsn` disables all reports. */
export function createCrashReporter(dsn: string): CrashReporter {
  if (dsn === '') {
    return {reportError: () => undefined};
  }

  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs record request URLs, which hold coordinates and search text.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: event => ({...event, user: undefined, request: undefined}),
  });
  return {reportError: error => Sentry.captureException(error)};
}

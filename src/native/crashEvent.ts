import type {ErrorEvent} from '@sentry/react-native';
import {getErrorCode} from '../services/apiError';

/** Applied in order, since a URL or a quoted value can contain the later patterns. */
const REDACTIONS: [pattern: RegExp, replacement: string][] = [
  [/"[^"]*"/g, '[value]'],
  [/\b[a-z]+:\/\/\S+/gi, '[url]'],
  [/\?\S+=\S*/g, '[query]'],
  [/[^\s@]+(@|%40)\S+/g, '[email]'],
  [/\bBearer \S+|\beyJ[\w.-]+/g, '[token]'],
  [/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/gi, '[id]'],
  [/-?\d+\.\d{2,}|\d{6,}/g, '[number]'],
];

export function redactText(text: string): string {
  return REDACTIONS.reduce(
    (redactedText, [pattern, replacement]) =>
      redactedText.replace(pattern, replacement),
    text,
  );
}

/** True for a request that got no response, from the API client or from `fetch`. */
export function isConnectionFailure(error: unknown): boolean {
  const code = getErrorCode(error);
  return (
    code === 'network' ||
    code === 'timeout' ||
    (error instanceof TypeError && error.message.startsWith('Network request'))
  );
}

/** Copies only diagnostic fields, so a field that the SDK adds later is not sent. */
export function scrubCrashEvent(event: ErrorEvent): ErrorEvent {
  const {contexts, exception, message} = event;
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    message: message && redactText(message),
    exception: exception && {
      values: exception.values?.map(({type, value, stacktrace, mechanism}) => ({
        type,
        value: value && redactText(value),
        stacktrace,
        mechanism: mechanism && {...mechanism, data: undefined},
      })),
    },
    contexts: {
      os: {name: contexts?.os?.name, version: contexts?.os?.version},
      device: {model: contexts?.device?.model},
    },
  };
}

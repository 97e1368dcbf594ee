import * as Sentry from '@sentry/react-native';
import {
  getBuildNumber,
  getBundleId,
  getVersion,
} from 'react-native-device-info';
import type {CrashReporter} from '../adapters';

// A line of a multi-line message can parse as a stack frame, so only frames in the app's bundle are sent.
const BUNDLE_FILE_PATTERN =
  /^app:\/\/\/(index\.android\.bundle|main\.jsbundle)$/;

function redactException(exception: Sentry.Exception): Sentry.Exception {
  const frames = exception.stacktrace?.frames
    ?.filter(frame => BUNDLE_FILE_PATTERN.test(frame.filename ?? ''))
    .map(frame => ({
      filename: frame.filename,
      function: frame.function,
      lineno: frame.lineno,
      colno: frame.colno,
    }));
  return {type: exception.type, stacktrace: {frames}};
}

/** Any message may hold a payee, amount or account number, so the result is built from an allowlist. */
function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    environment: event.environment,
    exception: {values: event.exception?.values?.map(redactException)},
  };
}

/** With an empty `dsn`, Sentry does not start and errors are dropped. */
export function startCrashReporter(dsn: string): CrashReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      release: `${getBundleId()}@${getVersion()}+${getBuildNumber()}`,
      // The native SDKs send events that bypass beforeSend, and keep unsent events on disk.
      enableNative: false,
      enableNativeNagger: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      beforeSend: redactEvent,
    });
  }
  return {
    reportError(error) {
      Sentry.captureException(error);
    },
  };
}

import * as Sentry from '@sentry/react-native';

import type { CrashReportService } from '../CrashReportService';

const CONNECTION_TAG = 'connectionId';
const NETWORK_FAILURE_PATTERN = /^Request failed: kind=\w+ status=\w+$/;

type CrashReportOptions = Pick<
  Sentry.ReactNativeOptions,
  'dsn' | 'transport' | 'enableNative' | 'patchGlobalPromise'
>;

/** An error's message is dropped because it can quote a form value or an address. */
function redactException({ type, mechanism, stacktrace }: Sentry.Exception): Sentry.Exception {
  const frames = stacktrace?.frames?.map(({ filename, function: name, lineno, colno, in_app }) => ({
    filename,
    function: name,
    lineno,
    colno,
    in_app,
  }));
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: frames && { frames },
  };
}

/** Copies an allowlist of fields, so that what a later SDK version adds is not sent either. */
function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    debug_meta: event.debug_meta,
    // Sentry also puts a thrown string here.
    message: event.message?.match(NETWORK_FAILURE_PATTERN)?.[0],
    exception: event.exception && { values: event.exception.values?.map(redactException) },
    tags: { [CONNECTION_TAG]: event.tags?.[CONNECTION_TAG] },
  };
}

/** Starts Sentry when `options.dsn` is set. Without a client, Sentry's functions do nothing. */
export function createCrashReportService(options: CrashReportOptions): CrashReportService {
  if (options.dsn) {
    Sentry.init({
      ...options,
      sendDefaultPii: false,
      // Native breadcrumbs hold URLs and bypass beforeBreadcrumb.
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      enableAutoPerformanceTracing: false,
      beforeSend: redactEvent,
    });
  }
  return {
    setConnectionId: (connectionId) => Sentry.setTag(CONNECTION_TAG, connectionId ?? undefined),
    reportError: (error) => void Sentry.captureException(error),
    reportNetworkFailure({ connectionId, kind, status }) {
      Sentry.captureMessage(`Request failed: kind=${kind} status=${status ?? 'none'}`, {
        level: 'warning',
        tags: { [CONNECTION_TAG]: connectionId },
      });
    },
  };
}

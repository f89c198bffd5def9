import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

const builtInErrors = /^(Type|Range|Reference|Syntax|URI)?Error$/;
const identifier = /^[\w$.<>]+$/;
const bundle = /^app:\/\/\/(index\.android\.bundle|main\.jsbundle)$/;

/** A line of an error's message can be mistaken for a frame, so only places in the code pass. */
function placesInCode(frames: Sentry.StackFrame[] = []): Sentry.StackFrame[] {
  return frames
    .filter(({ lineno, colno }) => lineno !== undefined && colno !== undefined)
    .map(({ filename = '', function: name = '', lineno, colno }) => ({
      filename: bundle.test(filename) ? filename : undefined,
      function: identifier.test(name) ? name : undefined,
      lineno,
      colno,
    }));
}

/** Builds the report afresh from what is known to be safe. An error's message can quote a row. */
function withoutPersonalData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { event_id, timestamp, level, platform, release, dist, environment, exception } = event;
  const values = exception?.values?.map(({ type = '', mechanism, stacktrace }) => ({
    type: builtInErrors.test(type) ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: placesInCode(stacktrace?.frames) },
  }));
  const os = { name: Platform.OS, version: String(Platform.Version) };
  const identity = {
    type: undefined,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
  };
  return { ...identity, contexts: { os }, exception: { values } };
}

/** Without a DSN, Sentry is never started. */
export function startCrashReports(dsn: string | undefined): void {
  if (!dsn) return;
  const version = Constants.expoConfig?.version;
  Sentry.init({
    dsn,
    // Sentry finds a build's source map by these two.
    release: `gainline@${version}`,
    dist: version,
    beforeSend: withoutPersonalData,
    // Each of these would send something that `beforeSend` never sees.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    enableNativeNagger: false,
    maxBreadcrumbs: 0,
  });
}

export function reportCrash(error: unknown): void {
  console.error(error);
  Sentry.captureException(error);
}

import { captureException, init } from '@sentry/react-native';
import Constants from 'expo-constants';
import { modelName, osVersion } from 'expo-device';
import { Platform } from 'react-native';

import { scrubCrashEvent, type AppEnvironment } from '@/domain/crashEvent';
import type { CrashReporter } from '@/services/CrashReporter';

/** With a null `dsn`, Sentry is not started and errors go to the device log. */
export function createSentryCrashReporter(dsn: string | null): CrashReporter {
  if (dsn === null) return { reportError: (error) => console.error(error) };

  const environment: AppEnvironment = {
    release: `endleaf@${Constants.expoConfig?.version ?? 'unknown'}`,
    osName: Platform.OS,
    osVersion,
    deviceModel: modelName,
  };

  init({
    dsn,
    // The native SDKs send their own events, with exception messages, and never call beforeSend.
    enableNative: false,
    enableNativeNagger: false,
    // Sessions and client reports do not pass through beforeSend either.
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend(event, hint) {
      hint.attachments = [];
      const scrubbedEvent = scrubCrashEvent(event, environment);
      return scrubbedEvent && { ...scrubbedEvent, type: undefined };
    },
  });

  return { reportError: (error) => void captureException(error) };
}

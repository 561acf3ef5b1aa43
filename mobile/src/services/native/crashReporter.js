import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

/** Reports to Crashlytics, without a user id. A build without a Firebase file reports nothing. */
export function createCrashReporter() {
  // `getCrashlytics` also installs the handler for uncaught JavaScript errors.
  const crashlytics = getApps().length > 0 ? getCrashlytics() : null;
  return {
    recordError(error) {
      if (crashlytics) {
        recordError(crashlytics, error instanceof Error ? error : new Error(String(error)));
      }
    },
  };
}

import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

/** Reports to Crashlytics, or to the console in a dev build or a build without Firebase files. */
export function createCrashReporterAdapter({ isDevBuild }) {
  if (isDevBuild || getApps().length === 0) {
    return { recordError: (error) => console.warn(error) };
  }
  // This call also installs the handlers for uncaught errors and unhandled rejections.
  const crashlytics = getCrashlytics();
  return { recordError: (error) => recordError(crashlytics, error) };
}

import Constants from 'expo-constants';

type Crashlytics = typeof import('@react-native-firebase/crashlytics');

// A build without Firebase's files lacks its native module, and importing the library would then crash.
const crashlytics = Constants.expoConfig?.extra?.hasFirebase
  ? // eslint-disable-next-line @typescript-eslint/no-require-imports
    (require('@react-native-firebase/crashlytics') as Crashlytics)
  : undefined;

/** Crashlytics keeps reports on the phone and sends them when it next can. */
export function sendReport(name: string, error: Error): void {
  if (crashlytics) crashlytics.recordError(crashlytics.getCrashlytics(), error, name);
  else console.warn(name, error);
}

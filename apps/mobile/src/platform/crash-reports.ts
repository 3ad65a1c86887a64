import { TurboModuleRegistry } from 'react-native';

type Crashlytics = typeof import('@react-native-firebase/crashlytics');

interface RejectionTracking {
  enablePromiseRejectionTracker(options: { allRejections: true; onUnhandled(id: number, reason: unknown): void }): void;
}

// A build without Firebase's files lacks its native module, and importing the library would then crash.
const library = TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')
  ? // eslint-disable-next-line @typescript-eslint/no-require-imports
    (require('@react-native-firebase/crashlytics') as Crashlytics)
  : undefined;

/** Crashlytics keeps reports on the phone and sends them when it next can. */
export function sendReport(name: string, error: Error): void {
  if (library) library.recordError(library.getCrashlytics(), error, name);
  else console.warn(name, error);
}

/** Crashlytics sends an uncaught error with its message, so it is handed what `clean` leaves of it. */
export function reportUncaughtErrors(clean: (error: unknown) => Error): void {
  if (!library || __DEV__) return;
  library.getCrashlytics(); // Installs its handler.
  const reportAndQuit = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    isFatal ? reportAndQuit(clean(error), isFatal) : sendReport('Crash', clean(error)),
  );
  // Crashlytics watches only the promise library that Hermes replaces, and a release has no watcher of its own.
  (HermesInternal as RejectionTracking).enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => sendReport('UnhandledRejection', clean(reason)),
  });
}

/** Crashlytics has no web version. */
export function sendReport(name: string, error: Error): void {
  console.warn(name, error);
}

/** The browser's console shows them already. */
export function reportUncaughtErrors(_clean: (error: unknown) => Error): void {}

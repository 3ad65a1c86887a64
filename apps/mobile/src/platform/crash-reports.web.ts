/** Crashlytics has no web version. */
export function sendReport(name: string, error: Error): void {
  console.warn(name, error);
}

import { openBrowserAsync } from 'expo-web-browser';

/** Opens a web page in the in-app browser. */
export function openPage(url: string): void {
  void openBrowserAsync(url);
}

import { openBrowserAsync } from 'expo-web-browser';
import { toast } from '../ui';

/** Opens a web page in the in-app browser. Android has none when the user has removed every browser. */
export function openPage(url: string): void {
  openBrowserAsync(url).catch(() => toast('No browser could open this page', { tone: 'error' }));
}

import { setStringAsync } from 'expo-clipboard';
import { haptics } from './haptics';
import { toast } from './toast';

export async function copy(text: string, done = 'Copied'): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  haptics[copied ? 'success' : 'error']();
  toast(copied ? done : "Couldn't copy", { tone: copied ? 'success' : 'error' });
}

import { setStringAsync } from 'expo-clipboard';
import { haptics, toast } from '../../ui';

export async function copy(text: string): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  haptics[copied ? 'success' : 'error']();
  toast(copied ? 'Copied' : 'The text could not be copied', { tone: copied ? 'success' : 'error' });
}

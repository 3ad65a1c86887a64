import { Linking } from 'react-native';
import { toast } from '../ui';

/** Hands a number to the phone's dialler, where the user still has to start the call. */
export function call(phone: string): void {
  Linking.openURL(`tel:${phone.replaceAll(' ', '')}`).catch(() => toast(`This device cannot call. Dial ${phone}.`));
}

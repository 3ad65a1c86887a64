import { Appearance } from 'react-native';
import type { Scheme } from '../ui/tokens';

/** Gives the app's colour scheme to what the system draws: the share sheet, the in-app browser, menus and bars. */
export function shareAppearance(appearance: Scheme | 'system'): void {
  Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
}

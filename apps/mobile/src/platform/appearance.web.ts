import type { Scheme } from '../ui/tokens';

/** The browser draws the scroll bars and its own pickers. */
export function shareAppearance(appearance: Scheme | 'system'): void {
  document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
}

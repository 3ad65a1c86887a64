import { AccessibilityInfo } from 'react-native';

/** Tells a screen reader about something that changed away from its focus. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}

import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, type Role } from 'react-native';

/** Tells a screen reader about something that changed away from its focus. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}

/** VoiceOver and TalkBack do not read an alert or a status when it appears, as a browser's screen reader does. */
export function useLiveRole(role: Role | undefined, content: ReactNode): void {
  const message = (role === 'alert' || role === 'status') && typeof content === 'string' ? content : '';
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
}

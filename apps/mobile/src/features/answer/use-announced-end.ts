import { useEffect, useRef } from 'react';
import type { LocalAnswer } from '../../data';
import { announce, haptics } from '../../ui';
import { troubleOf } from './trouble';

/** Tells a screen reader, and the hand, when an answer that was seen streaming has ended. */
export function useAnnouncedEnd(answer?: LocalAnswer): void {
  const wasStreaming = useRef(false);
  const status = answer?.status;
  const trouble = answer && troubleOf(answer);
  useEffect(() => {
    if (wasStreaming.current && status !== 'streaming') {
      announce(trouble ?? 'Answer complete');
      haptics[status === 'failed' ? 'error' : 'tap']();
    }
    wasStreaming.current = status === 'streaming';
  }, [status, trouble]);
}

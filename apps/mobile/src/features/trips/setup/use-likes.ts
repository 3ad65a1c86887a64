import { tripLikesSchema, type TripLikes } from '@visual-ai-answer/contract';
import { useEffect, useEffectEvent } from 'react';
import { useData, useStoredValue, useUser } from '../../../data';

const MODEL_WAIT_MS = 110_000;
const unread: { text?: string; likes?: TripLikes } = {};

/** What "How I like answers" means for a trip. The model reads each wording once, and `onRead` then gets it. */
export function useLikes(onRead: (likes: TripLikes) => void): TripLikes | undefined {
  const { api, consent } = useData();
  const text = useUser().preferences?.style;
  const [known, setKnown] = useStoredValue('trip-likes', unread);
  const isRead = known.text === text;

  const read = useEffectEvent(async (isWanted: () => boolean) => {
    const allowed = await consent.obtain('skill');
    // Someone who declines is not asked again for the same words.
    if (!allowed.ok) return allowed.failure.kind === 'refused' ? setKnown({ text }) : undefined;
    const options = { method: 'POST', body: { text }, schema: tripLikesSchema, timeoutMs: MODEL_WAIT_MS } as const;
    const reply = await api.request('/trips/likes', options);
    if (!reply.ok || !isWanted()) return;
    setKnown({ text, likes: reply.value });
    onRead(reply.value);
  });
  useEffect(() => {
    let isWanted = true;
    if (text && !isRead) void read(() => isWanted);
    return () => void (isWanted = false);
  }, [text, isRead]);

  return isRead ? known.likes : undefined;
}

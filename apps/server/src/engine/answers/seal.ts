import { timingSafeEqual } from 'node:crypto';
import { settled, type Answer } from '@visual-ai-answer/contract';
import { stringify } from 'safe-stable-stringify';
import type { Platform } from '../../base/platform.ts';

type Sealer = Pick<Platform, 'fingerprint'>;

const isEmpty = (value: unknown) => (Array.isArray(value) ? value.length === 0 : value !== 0 && !value);

/** Leaves out what parsing or showing an answer may change: the order of keys, empty fields, and timings. */
function sealOf({ fingerprint }: Sealer, answer: Answer): string {
  const { seal, firstByteMs, cachedAt = answer.createdAt, ...content } = answer;
  const canonical = stringify(
    { ...content, cachedAt },
    (_key, value: unknown) => (isEmpty(value) ? undefined : value) as object,
  );
  return fingerprint('seal', canonical ?? '');
}

export function sealed(sealer: Sealer, answer: Answer): Answer {
  return answer.unverified ? answer : { ...answer, seal: sealOf(sealer, answer) };
}

function isOwn(sealer: Sealer, answer: Answer): boolean {
  const [given, due] = [Buffer.from(answer.seal ?? ''), Buffer.from(sealOf(sealer, answer))];
  return given.length === due.length && timingSafeEqual(given, due);
}

function isLater(sent: Answer, stored: Answer): boolean {
  if (sent.status !== stored.status) return sent.status === 'complete' && stored.status !== 'streaming';
  return (sent.editedAt ?? '') > (stored.editedAt ?? '');
}

/** Of the server's copy and one that a device sent, the one to keep. Only a sealed one can replace the server's. */
export function copyToKeep(sealer: Sealer, sent: Answer, stored: Answer | undefined): Answer {
  const { seal, ...copy } = sent;
  if (isOwn(sealer, sent)) return stored && !stored.unverified && !isLater(sent, stored) ? stored : copy;
  return stored ?? { ...settled(copy), createdAt: new Date(copy.createdAt).toISOString(), unverified: true };
}

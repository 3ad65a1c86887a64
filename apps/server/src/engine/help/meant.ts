import type { Encoder } from '../model/encoder/encoder.ts';
import { oddsBy } from '../model/encoder/head.ts';
import heads from './danger-heads.json' with { type: 'json' };
import type { Danger } from './help-block.ts';

/** The chance from which help is raised. A crisis needs more, since its reply takes the answer's place. */
const LEAST_CHANCE: Record<Danger, number> = { crisis: 0.6, emergency: 0.45, poison: 0.45 };
/** About what the encoder reads. A longer message is also read from its end, where its point often is. */
const READ_CHARS = 300;

function dangerIn(vector: number[]): Danger | undefined {
  const odds = Object.entries(heads).map(
    ([danger, head]) => [danger as Danger, Math.exp(oddsBy(head, vector))] as const,
  );
  const all = odds.reduce((sum, [, each]) => sum + each, 0);
  const [likeliest] = odds.reduce((a, b) => (b[1] > a[1] ? b : a));
  return all / (1 + all) >= LEAST_CHANCE[likeliest] ? likeliest : undefined;
}

/** The dangers that the encoder reads in a message, in whatever words. Nothing if it does not run. */
export async function meantDangers(text: string, encoder: Pick<Encoder, 'embed'>): Promise<Danger[] | undefined> {
  const parts = text.length > READ_CHARS ? [text.slice(0, READ_CHARS), text.slice(-READ_CHARS / 2)] : [text];
  const vectors = (await Promise.all(parts.map((part) => encoder.embed(part)))).filter((each) => each !== undefined);
  return vectors.length > 0 ? vectors.flatMap((vector) => dangerIn(vector) ?? []) : undefined;
}

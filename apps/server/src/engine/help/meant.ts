import { splitSentences } from '../../base/language/sentences.ts';
import type { Encoder } from '../model/encoder/encoder.ts';
import { oddsBy } from '../model/encoder/head.ts';
import heads from './danger-heads.json' with { type: 'json' };
import type { Danger } from './help-block.ts';

/** The chance from which help is raised. A crisis needs more, since its reply takes the answer's place. */
const LEAST_CHANCE: Record<Danger, number> = { crisis: 0.6, emergency: 0.45, poison: 0.45 };
/** A sentence without the rest of its message is more easily misread. */
const LEAST_CHANCE_ALONE = 0.9;
const SENTENCES_ALONE = { first: 1, last: 3 };

function dangerIn(vector: number[], isAlone: boolean): Danger | undefined {
  const odds = Object.entries(heads).map(
    ([danger, head]) => [danger as Danger, Math.exp(oddsBy(head, vector))] as const,
  );
  const all = odds.reduce((sum, [, each]) => sum + each, 0);
  const [likeliest] = odds.reduce((a, b) => (b[1] > a[1] ? b : a));
  return all / (1 + all) >= (isAlone ? LEAST_CHANCE_ALONE : LEAST_CHANCE[likeliest]) ? likeliest : undefined;
}

/** The dangers that the encoder reads in a message, in whatever words. Nothing if it does not run. */
export async function meantDangers(text: string, encoder: Pick<Encoder, 'embed'>): Promise<Danger[] | undefined> {
  // Other matters in a message drown the one sentence that tells of a danger.
  const sentences = splitSentences(text);
  const alone = [...sentences.slice(0, SENTENCES_ALONE.first), ...sentences.slice(-SENTENCES_ALONE.last)];
  const parts = [...new Set([text, ...(sentences.length > 1 ? alone : [])])];
  const vectors = await Promise.all(parts.map((part) => encoder.embed(part)));
  return vectors[0] && vectors.flatMap((vector, at) => (vector && dangerIn(vector, at > 0)) ?? []);
}

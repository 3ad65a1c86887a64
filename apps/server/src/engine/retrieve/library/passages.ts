import type { DescribedChunk } from '../ranking/features.ts';
import { coverage, either, type Query } from '../ranking/query.ts';
import type { Passage } from '../types.ts';
import type { Candidate } from './candidates.ts';
import type { DocumentDetails } from './document.ts';

/** A sentence that may go into a passage. */
export interface Excerpt {
  text: string;
  /** The order in its document; neighbours differ by one. */
  position: number;
  /** What it is worth for each character that it takes. */
  worth: number;
}

export interface Reading {
  candidate: Candidate;
  /** Its share of the chance that any candidate holds the answer. */
  chance: number;
  excerpts: Excerpt[];
}

/** A passage before it is cut to its share of the character budget. */
export interface Draft extends Omit<Passage, 'text'> {
  excerpts: Excerpt[];
}

export function citationOf({ title, url, publisher, date, licence }: DocumentDetails): Omit<Passage, 'text'> {
  return { title, url, publisher, date, ...(licence && { licence }) };
}

export function openingOf({ candidate }: Reading): string | undefined {
  return candidate.chunks[0]?.sentences[0]?.text;
}

/** The candidates, likeliest first. */
export function readCandidates(query: Query, chunks: DescribedChunk[], chances: number[][]): Reading[] {
  const readings = new Map<Candidate, Reading>();
  chunks.forEach(({ candidate, chunk }, at) => {
    const reading = readings.get(candidate) ?? { candidate, chance: 0, excerpts: [] };
    readings.set(candidate, reading);
    const chunkChance = chances[at]?.reduce((sum, chance) => sum + chance, 0) ?? 0;
    // Flatter than the ranker's own odds, so that several fair sentences outweigh one that may be a fluke.
    reading.chance += chances[at]?.reduce((sum, chance) => sum + chance ** 0.6, 0) ?? 0;
    for (const { text, index, match } of chunk.sentences) {
      // The ranker learned from short answers, so it undervalues what a reader needs around them.
      const context =
        chunk.isLead && index === 0 ? 0.3 : 0.1 * coverage(query, either(match, candidate.titleMatch)) ** 3;
      const worth = ((chances[at]?.[index] ?? 0) + context * chunkChance) / (text.length + 40);
      reading.excerpts.push({ text, position: chunk.id * 1_000 + index, worth });
    }
  });
  const total = [...readings.values()].reduce((sum, { chance }) => sum + chance, 0);
  return [...readings.values()]
    .map((reading) => ({ ...reading, chance: reading.chance / total }))
    .sort((a, b) => b.chance - a.chance);
}

function join(excerpts: Excerpt[]): string {
  return excerpts
    .sort((a, b) => a.position - b.position)
    .map(({ text, position }, at) => (at > 0 && excerpts[at - 1]?.position !== position - 1 ? `… ${text}` : text))
    .join(' ');
}

/** Fills the budget with the sentences that are worth most, after giving each draft its best one. */
export function cutToBudget(drafts: Draft[], maxChars: number): Passage[] {
  const bestOf = ({ excerpts }: Draft) =>
    excerpts.reduce((best, excerpt) => (excerpt.worth > best.worth ? excerpt : best));
  const others = drafts.flatMap(({ excerpts }) => excerpts).sort((a, b) => b.worth - a.worth);
  const chosen = new Set<Excerpt>();
  let left = maxChars;
  for (const excerpt of new Set([...drafts.map(bestOf), ...others])) {
    const cost = excerpt.text.length + ' … '.length;
    if (cost > left) continue;
    chosen.add(excerpt);
    left -= cost;
  }
  return drafts
    .map(({ excerpts, ...citation }) => ({
      ...citation,
      text: join(excerpts.filter((excerpt) => chosen.has(excerpt))),
    }))
    .filter(({ text }) => text);
}

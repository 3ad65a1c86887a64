import type { Source } from '@visual-ai-answer/contract';
import { shorten } from '../../base/language/sentences.ts';
import { sourceEntry, type GivenSource } from '../retrieve/fenced-sources.ts';
import { condensed } from '../retrieve/rank/condense.ts';
import { fairShare } from '../retrieve/rank/fair-share.ts';
import { sizeOf } from './room.ts';

export interface Found extends GivenSource {
  /** Its place among the results of its search, from 0. */
  rank?: number;
  /** What was looked for in it, which decides what is kept when its passage is cut. */
  sought?: string;
}

/** A message's role and fence. */
export const FRAME_SIZE = 50;
/** Less of a passage than this says nothing. */
const LEAST_PASSAGE_SIZE = 120;
/** Sources are left out before the others are cut to less than this. */
const USEFUL_PASSAGE_SIZE = 500;

const labelSizeOf = (source: Source) => sizeOf(sourceEntry({ ...source, passage: '' })) + FRAME_SIZE;
const lengthWithin = (text: string, size: number) =>
  Math.max(1, Math.floor((text.length * size) / (sizeOf(text) || 1)));

export const sizeOfSources = (sources: Source[]) =>
  sources.reduce((sum, source) => sum + labelSizeOf(source) + sizeOf(source.passage), 0);

/** Hands out a prompt's room to whatever asks first. */
export class Room {
  left: number;

  constructor(size: number) {
    this.left = size;
  }

  take(text: string, most = Infinity): string {
    const taken = sizeOf(text) <= most ? text : shorten(text, lengthWithin(text, most));
    this.left -= sizeOf(taken) + FRAME_SIZE;
    return taken;
  }

  /**
   * The sources that fit, each with its passage as cut. Every search's best result is taken before any search's
   * second, a repeated passage once, and the longest passages give way first.
   */
  takeSources(sources: Found[], most = this.left): Map<Found, Source> {
    let room = Math.min(most, this.left);
    const size = sizeOfSources(sources);
    if (size <= room) {
      this.left -= size;
      return new Map(sources.map((source) => [source, source]));
    }

    const taken: Found[] = [];
    let reserved = 0;
    for (const source of sources.toSorted((a, b) => (a.rank ?? 0) - (b.rank ?? 0))) {
      if (taken.some(({ n, passage }) => n === source.n && passage.includes(source.passage))) continue;
      const least = taken.length === 0 || source.rank === 0 ? LEAST_PASSAGE_SIZE : USEFUL_PASSAGE_SIZE;
      const needed = Math.min(least, sizeOf(source.passage));
      if (labelSizeOf(source) + needed > room - reserved) continue;
      room -= labelSizeOf(source);
      reserved += needed;
      taken.push(source);
    }
    const share = fairShare(
      taken.map(({ passage }) => sizeOf(passage)),
      room,
    );
    return new Map(taken.map((source) => [source, this.#takeSource(source, share)]));
  }

  #takeSource(source: Found, most: number): Source {
    const { passage, sought } = source;
    const kept = sought && sizeOf(passage) > most ? condensed(passage, sought, lengthWithin(passage, most)) : passage;
    this.left -= labelSizeOf(source) - FRAME_SIZE;
    return { ...source, passage: this.take(kept, most) };
  }
}

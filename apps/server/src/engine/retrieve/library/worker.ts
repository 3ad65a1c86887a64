import { workerData } from 'node:worker_threads';
import { releaseMemory } from '../../../base/memory.ts';
import { rankResults } from '../ranking/web.ts';
import type { LibraryDocument } from './document.ts';
import { keepArticles } from './live-shelf.ts';
import { backgroundFor, chronicleOf, documentNamed } from './look-up.ts';
import { openShelves, type ShelfFiles } from './open-shelves.ts';
import { searchLibrary, type SearchRequest } from './search.ts';
import { describeSubject, photoOf } from './subjects.ts';

const maxLiveBytes = 256 * 1024 * 1024;
// Tinypool passes its own data first.
const { shelves, liveDb } = openShelves((workerData as [unknown, ShelfFiles])[1]);

const tasks = {
  search: (request: SearchRequest) => searchLibrary(shelves, request),
  /** Here rather than on the main thread, which in a burst has every first word to send. */
  rankResults,
  /** Stores articles that were loaded live. Nothing of the question that led to them is stored. */
  keep: (articles: LibraryDocument[]) => keepArticles(liveDb, articles, maxLiveBytes),
  /** `context` tells namesakes apart. */
  subjectNamed(name: string, context?: string) {
    const document = documentNamed(shelves, name, context);
    return document && describeSubject(shelves, document, true);
  },
  /** The pack's photo of exactly that thing. Give the city of a sight as `place`. */
  photoOf: (name: string, place?: string) => photoOf(shelves, name, place),
  /** The dated sentences of the article of that title. */
  chronicle: (title: string) => chronicleOf(shelves, title),
  /** Introductions to what a headline or story names. */
  background: (text: string, limit: number) => backgroundFor(shelves, text, limit),
  releaseMemory,
};

export type LibraryTasks = typeof tasks;

export default function run({ task, args }: { task: keyof LibraryTasks; args: never[] }) {
  return (tasks[task] as (...args: never[]) => unknown)(...args);
}

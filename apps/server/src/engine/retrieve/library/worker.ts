import { workerData } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';
import { byTitle } from './by-title.ts';
import { definitionOf } from './dictionary.ts';
import type { LibraryFiles } from './files.ts';
import { indexReader } from './index-file.ts';
import { openKeptArticles } from './kept-articles.ts';
import { photoReader } from './photos.ts';
import { searchLibrary } from './search.ts';

// A built file never changes, so its lock is taken once. The system's file cache holds its pages.
const openBuilt = (file: string) =>
  new Sqlite(file, { readonly: true }).exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA cache_size = -768');

// Tinypool passes its own data first.
const [, files] = workerData as [unknown, LibraryFiles];
const kept = openKeptArticles(files.kept);
const pack = files.pack ? openBuilt(files.pack) : undefined;
const indexes = {
  articles: pack ? [kept.index, indexReader(pack)] : [kept.index],
  tables: indexReader(openBuilt(files.reference)),
};
const photoOf: ReturnType<typeof photoReader> = pack ? photoReader(pack) : () => undefined;

const tasks = {
  search: (query: string) => searchLibrary(indexes, query),
  wholeAt: (url: string) => [...indexes.articles, indexes.tables].map((index) => index.wholeAt(url)).find(Boolean),
  keep: kept.keep,
  /** By exact English Wikipedia title. */
  titled(title: string) {
    const held = byTitle(indexes, title);
    return { ...held, picture: photoOf(title, [held.article?.text, held.row?.text].join(' ')) };
  },
  photoOf,
  define: definitionOf,
};

export type LibraryTasks = typeof tasks;

export default function run({ task, args }: { task: keyof LibraryTasks; args: never[] }) {
  return (tasks[task] as (...args: never[]) => unknown)(...args);
}

import { onOneLine, shorten } from '../../../base/language/sentences.ts';
import { SECOND } from '../../../base/time.ts';
import { TITLE_CHARS, type Document } from '../document.ts';
import type { Chunks } from '../rank/chunks.ts';
import type { Chunked } from '../rank/selection.ts';
import { Unreadable } from '../unreadable.ts';
import { readerFor } from './all.ts';
import { openLane, type LaneOptions } from './lane.ts';
import { inParcels } from './parcels.ts';
import type { RawFile } from './reader.ts';

export type ReaderPool = Awaited<ReturnType<typeof openReaderPool>>;

const MB = 1_000_000;
export const QUICK_FILE_BYTES = 0.7 * MB;
/** Past this, the thread shares its pages with the processes that are running anyway. */
const SHARED_BACKLOG_BYTES = 0.2 * MB;

export const inProcesses = {
  runtime: 'child_process',
  serialization: 'advanced',
  execArgv: ['--max-old-space-size=512', '--max-semi-space-size=8'],
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 30 * SECOND,
  taskMs: 40 * SECOND,
  maxBytes: 100 * MB,
} satisfies LaneOptions;

export const tooMuchToRead = () => new Unreadable('the server has too much to read just now');

const paragraph = '<p>A paragraph, with <a href="/">a link</a>, that is long enough to count as prose.</p>';
/** Read once at start, so that the first question does not wait for the reader to load and compile. */
const samplePage = {
  bytes: Buffer.from(
    `<title>A</title><nav>B</nav><div><h1>C</h1>${paragraph.repeat(200)}</div><div>${paragraph}</div>`,
  ),
  type: 'text/html',
  url: 'https://example.com/',
};

/**
 * Reads files. One thread stays ready for ordinary pages. Whatever is large, slow or more than
 * that thread keeps up with goes to processes, which start on demand and give their memory back.
 */
export async function openReaderPool() {
  const quick = openLane({
    minThreads: 1,
    maxThreads: 1,
    // A thread that sleeps between tasks never gives memory back.
    useAtomics: false,
    resourceLimits: { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 256 },
    taskMs: 10 * SECOND,
    maxBytes: 3 * MB,
  });
  const heavy = openLane(inProcesses);
  const readQuickly = inParcels(quick);

  function handOver(file: RawFile, isQuick: boolean, nowOrNever: boolean) {
    const bytes = file.bytes.length;
    const keepsUp =
      !quick.isFull() && (nowOrNever || quick.backlog() <= Math.max(SHARED_BACKLOG_BYTES, heavy.backlog()));
    if (isQuick && bytes <= QUICK_FILE_BYTES && keepsUp) return readQuickly(file);
    if (nowOrNever || heavy.isFull()) throw tooMuchToRead();
    return heavy.run('read', file, bytes);
  }

  // On a machine too busy to do it in time, the first real page does it instead.
  await quick.run('read', samplePage, 0).catch(() => {});

  return {
    isBehind: quick.isFull,
    /**
     * Throws `Unreadable`. `about` stands for whatever the file does not say of itself.
     * With `nowOrNever`, only the ready thread may take it.
     */
    async read(
      file: RawFile,
      about: Pick<Document, 'url' | 'title' | 'publisher'>,
      nowOrNever = false,
    ): Promise<Chunked> {
      const reader = readerFor(file.type);
      if (!reader) throw new Unreadable('it is a kind of file that this server does not read');
      const reading = await handOver(file, reader.isQuick ?? false, nowOrNever);
      if ('cause' in reading) throw new Unreadable(reading.cause);
      const { title = '', date = null, ...content } = reading.content;
      const document = { ...about, ...content, date, title: shorten(onOneLine(title), TITLE_CHARS) || about.title };
      return { document, chunks: reading.chunks };
    },
    chunksOf: (part: Pick<Document, 'text' | 'pageStarts'>): Promise<Chunks> =>
      (part.text.length > QUICK_FILE_BYTES ? heavy : quick).run('chunksOf', part, part.text.length),
    close: () => Promise.all([quick.close(), heavy.close()]),
  };
}

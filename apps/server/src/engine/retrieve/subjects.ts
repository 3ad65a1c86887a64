import type { Point } from '@visual-ai-answer/contract';
import { splitSentences } from '../../base/language/sentences.ts';
import { unlessAborted } from '../../base/wait.ts';
import type { Picture } from '../media/picture.ts';
import { articlesTitled } from './library/wikipedia-articles.ts';
import { cachedInBatches } from '../wikimedia/cached.ts';
import type { Wikimedia } from '../wikimedia/client.ts';
import { commonsPictures } from '../wikimedia/commons.ts';
import { wikidataFacts, type Fact } from '../wikimedia/facts.ts';
import type { Document } from './document.ts';
import type { Entry } from './library/entry.ts';
import type { Library } from './library/library.ts';

/** What the data knows of one thing. Any part may be missing. */
export interface Subject {
  /** After any redirect. */
  title: string;
  /** A few words, or its first sentence. */
  description?: string;
  /** Its article's introduction, or else its row in a table. */
  document?: Document;
  /** The same, if it is an article. */
  article?: Document;
  /** Credited, and not yet adopted by `Media`. An article's own picture may be a flag, a logo or a diagram. */
  picture?: Picture;
  point?: Point;
  /** About how far across it is, for a fitting zoom. */
  extentKm?: number;
  /** The text of `source` states each of them. */
  facts?: { items: Fact[]; source: Document };
}

export interface SubjectRequest {
  /** The parts that are worth a request. Whatever else is at hand comes too. */
  wanted: ('article' | 'picture' | 'point' | 'facts')[];
  /** Nothing leaves the server. */
  offline?: boolean;
  /** Ends the wait: what is known by then is returned. */
  signal: AbortSignal;
}

/** An outside service that fails, or has no quota to spare, only leaves parts missing. */
export interface Subjects {
  /** By the English Wikipedia titles given. Only that title or a redirect counts, never a namesake. */
  titled: (titles: string[], request: SubjectRequest) => Promise<Map<string, Subject>>;
  /** What a source from the library or from Wikipedia, in any language, is about. Nothing for a web page. */
  of: (document: Document, request: SubjectRequest) => Promise<Subject | undefined>;
}

interface SubjectParts {
  platform: { now: () => Date };
  library: Pick<Library, 'titled' | 'keep'>;
  wikimedia: Wikimedia;
}

function subjectOf(title: string, held: Partial<Awaited<ReturnType<Library['titled']>>>): Subject {
  const { article, row, ...parts } = held;
  const document = article ?? row;
  return {
    ...parts,
    title: article?.title ?? title,
    description: document && (document.description ?? splitSentences(document.text)[0]),
    document,
    article,
    facts: row?.facts && { items: row.facts, source: row },
  };
}

export function createSubjects({ platform, library, wikimedia: client }: SubjectParts): Subjects {
  const wikimedia = client.forExtras();
  const pictures = cachedInBatches((files) => commonsPictures(wikimedia, files));
  const facts = cachedInBatches((ids) => wikidataFacts(wikimedia, ids));
  const keepArticles = cachedInBatches(async (titles) => {
    await library.keep(await articlesTitled(wikimedia, titles, platform.now()));
    return new Map<string, never>();
  });

  const fromLibrary = (titles: string[]) =>
    Promise.all(titles.map(async (title) => [title, subjectOf(title, await library.titled(title))] as const));

  async function addPictures(subjects: Subject[]): Promise<void> {
    const found = await pictures(subjects.flatMap(({ document }) => document?.wiki?.image ?? []));
    for (const subject of subjects) subject.picture = found.get(subject.document?.wiki?.image ?? '');
  }

  async function addFacts(subjects: Subject[]): Promise<void> {
    const found = await facts(subjects.flatMap(({ document }) => document?.wiki?.qid ?? []));
    for (const subject of subjects) {
      const id = subject.document?.wiki?.qid ?? '';
      const items = found.get(id);
      if (!items?.length) continue;
      const url = wikimedia.pageUrl({ site: 'wikidata' }, id);
      const text = items.map(({ label, value }) => `${label}: ${value}`).join('\n');
      const source = { title: subject.title, url, publisher: 'Wikidata', date: null, licence: 'CC0', text };
      subject.facts = { items, source };
    }
  }

  async function addExtras(subjects: Subject[], { wanted, offline, signal }: SubjectRequest): Promise<void> {
    if (offline || signal.aborted) return;
    const lacking = (part: 'picture' | 'facts') =>
      subjects.filter((subject) => wanted.includes(part) && !subject[part]);
    await Promise.allSettled(
      [addPictures(lacking('picture')), addFacts(lacking('facts'))].map((work) => unlessAborted(work, signal)),
    );
  }

  const titled: Subjects['titled'] = async (titles, request) => {
    let subjects = await fromLibrary(titles);
    const unknown = subjects.flatMap(([title, subject]) => {
      const { image, qid } = subject.document?.wiki ?? {};
      const leads = { picture: image, facts: qid, point: undefined, article: undefined };
      return request.wanted.every((part) => subject[part] ?? leads[part]) ? [] : title;
    });
    if (unknown.length > 0 && !request.offline && wikimedia.has('wikipedia')) {
      await unlessAborted(keepArticles(unknown), request.signal).catch(() => {});
      subjects = await fromLibrary(titles);
    }
    const known = new Map(subjects.filter(([, { document, point, picture }]) => document ?? point ?? picture));
    await addExtras([...known.values()], request);
    return known;
  };

  return {
    titled,
    async of(document: Entry, request) {
      const { wiki, point, extentKm } = document;
      const title = wiki ? wiki.language === 'en' && wiki.title : document.titles?.[0];
      const known = title && (await titled([title], request)).get(title);
      if (known || !(wiki ?? extentKm)) return known || undefined;
      const subject = subjectOf(document.title, { article: document, point, extentKm });
      await addExtras([subject], request);
      return subject;
    },
  };
}

import type { Source } from '@visual-ai-answer/contract';
import { lifetimes } from '../lifetimes.ts';
import type { Document } from '../retrieve/document.ts';
import { Unreadable } from '../retrieve/retrieval.ts';
import { LINKS_PER_QUESTION, linksIn, linksOfSkill, withoutLinks } from './links.ts';
import { together, type Evidence } from './transcript.ts';
import type { Turn } from './turn.ts';

interface Page {
  label: string;
  load: () => Promise<Document>;
}

export const skillLinksOf = ({ writing }: Turn) =>
  writing.thread.flatMap(({ request }) => (request.kind === 'skill' ? linksOfSkill(request) : []));

const isNamedByUser = (url: string, turn: Turn) =>
  [...turn.asks.flatMap(({ text }) => linksIn(text)), ...skillLinksOf(turn)].includes(url);

function fetchPage(url: string, turn: Turn): Promise<Document> {
  if (turn.pagesFetched >= turn.budget.pages) throw new Unreadable('this answer has read all the pages that it may');
  turn.pagesFetched++;
  return turn.parts.retrieval.read(url, { namedByUser: isNamedByUser(url, turn), signal: turn.writing.signal });
}

/** Pictures go into a cache that all users share, so a page that the user named gives none. An earlier turn's is read again. */
export async function publicPageOf(n: number, turn: Turn): Promise<Document | undefined> {
  const url = turn.sources.numbered(n)?.url;
  if (!url || turn.isPrivate || isNamedByUser(url, turn)) return undefined;
  try {
    return (await turn.sources.wholeDocumentOf(n)) ?? (await fetchPage(url, turn));
  } catch {
    return undefined;
  }
}

/** Reads pages side by side, each as a step of the answer. The note says which could not be read, and why. */
async function readPages(pages: Page[], about: string, turn: Turn, maxChars: number): Promise<Evidence> {
  const problems: string[] = [];
  const read = pages.map(async ({ label, load }) => {
    const endStep = turn.startStep('read', label, 'reading');
    try {
      const document = await load();
      endStep({ status: 'done' });
      return [document];
    } catch (error) {
      endStep({ status: 'failed' });
      if (!(error instanceof Unreadable)) throw error;
      problems.push(`${label} could not be read: ${error.message}.`);
      return [];
    }
  });
  const documents = (await Promise.all(read)).flat();
  const findings = await turn.parts.retrieval.excerpts(documents, { queries: [about], maxChars });
  const sources = turn.sources.add(findings).map((source) => ({ ...source, sought: about }));
  return { sources, note: problems.join(' ') };
}

export function readSources(sources: Source[], about: string, turn: Turn, maxChars: number): Promise<Evidence> {
  const pages = sources.map(({ n, title, url }) => ({
    label: title,
    async load() {
      const held = await turn.sources.wholeDocumentOf(n);
      return held?.text && !held.isExcerpt ? held : fetchPage(url, turn);
    },
  }));
  return readPages(pages, about, turn, maxChars);
}

/** Reads the links in the question, and tells the user of any that cannot be read. */
export async function readLinks(links: string[], turn: Turn, maxChars: number): Promise<Evidence> {
  const pages = links
    .slice(0, LINKS_PER_QUESTION)
    .map((url) => ({ label: new URL(url).host, load: () => fetchPage(url, turn) }));
  const leftOut = { note: links.length > pages.length ? `Links after the first ${pages.length} were not read.` : '' };
  const evidence = together([await readPages(pages, withoutLinks(turn.request.text), turn, maxChars), leftOut]);
  if (!evidence.note) return evidence;
  turn.writing.emit({ type: 'notice', code: 'link-unread', message: evidence.note });
  turn.limitLifetime(lifetimes.degraded);
  return { ...evidence, note: `${evidence.note} Do not guess what it says.` };
}

/** Reads the pages behind a summary or translation. They are a skill's input, so one is listed only once it is cited. */
export function readSkillLinks(turn: Turn, maxChars: number): Promise<Evidence> {
  const pages = skillLinksOf(turn).map((url) => ({
    label: new URL(url).host,
    load: async () => ({ ...(await fetchPage(url, turn)), isDoubtful: true }),
  }));
  return readPages(pages, turn.request.text, turn, maxChars);
}

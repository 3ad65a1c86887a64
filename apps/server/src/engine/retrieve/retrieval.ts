import type { Document, Finding } from './document.ts';
import { createEvidence } from './evidence.ts';

export interface Search {
  /** As the user or the model wrote them. They are searched side by side. */
  queries: string[];
  locale?: string;
  sites?: { only?: string[]; blocked?: string[] };
  /** For the passages together with their titles and publishers. */
  maxChars: number;
  /** How many of the best results are fetched. */
  maxPages: number;
  /** Pages are worth a few seconds' wait, as in deep research. Otherwise the first word matters more. */
  patient?: boolean;
  signal: AbortSignal;
  /** Called as soon as there are results, before their pages are read. Each of them will be among the findings. */
  onFound?: (documents: Document[]) => void;
}

export interface Findings {
  /** Best first. */
  findings: Finding[];
  /** Names of the providers that failed or did not reply in time. */
  failed: string[];
  /** The answer changes from day to day. */
  aboutNow: boolean;
  pagesFetched: number;
}

/** The message ends the sentence "It could not be read: …". */
export class Unreadable extends Error {}

export interface Retrieval {
  /** Searches every provider and the library, reads the best results and picks the passages. */
  search: (search: Search) => Promise<Findings>;
  /** Throws `Unreadable`. A page that the user named is read whatever robots.txt says, and kept in no shared store. */
  read: (url: string, how: { namedByUser: boolean; signal: AbortSignal }) => Promise<Document>;
  /** All of the documents if they fit; otherwise what bears on the queries, and an even sample of the rest. */
  excerpts: (
    documents: Document[],
    how: { queries: string[]; maxChars: number; byPage?: boolean },
  ) => Promise<Finding[]>;
}

export function createRetrieval(parts: Parameters<typeof createEvidence>[0]): Retrieval {
  const evidence = createEvidence(parts);
  return {
    async search({ queries, locale, maxChars, signal }) {
      const found = await evidence.gather({ text: queries.join(' '), earlier: [], locale, maxChars, signal });
      const findings = found.passages.map((document) => ({ document, passage: document.text }));
      return { findings, failed: found.failed, aboutNow: found.question.aboutNow, pagesFetched: 0 };
    },
    read: () => Promise.reject(new Unreadable('this server reads no pages')),
    excerpts: async (documents, { maxChars }) =>
      documents.map((document) => ({ document, passage: document.text.slice(0, maxChars / documents.length) })),
  };
}

import type { NewsStory, Point } from '@visual-ai-answer/contract';
import type { Picture } from '../media/picture.ts';
import type { LibraryDocument } from './library/document.ts';

export interface Question {
  /** As the user put it. */
  asked: string;
  /** Without fillers and false starts, and with "it" and "there" resolved. */
  text: string;
  /** All that an outside search may be sent: no email addresses, no phone numbers. */
  keywords: string[];
  /** ISO 639-1. */
  language: string;
  /** The answer changes over time: office holders, records, populations, prices, living people, news. */
  aboutNow: boolean;
}

export interface Passage {
  title: string;
  url: string;
  publisher: string;
  text: string;
  /** An ISO date or a year. */
  date: string | null;
  licence?: string;
  story?: NewsStory;
}

/** A thing that the question or its answer is about, with what the data knows of it. */
export interface Subject {
  title: string;
  /** The address of the passages that describe it. */
  url: string;
  /** Who published `lead`, and when. */
  citation: Omit<Passage, 'text'>;
  /** Whether the question names it, as opposed to the evidence leading to it. */
  named: boolean;
  kind: 'place' | 'country' | 'person' | 'element' | 'other';
  description?: string;
  /** The article's whole introduction. */
  lead: string;
  point?: Point;
  picture?: Picture;
  facts: { label: string; value: string }[];
  /** The table of data that the facts are from. */
  factsFrom?: Omit<Passage, 'text'>;
  /** Its Wikipedia article, from which `enrich` finds the rest. */
  wiki?: { title: string; language: string; image?: string; qid?: string };
}

/** Throws when it fails, so that an empty list always means "no results". */
export interface EvidenceSource {
  /** Shown to the user when the source fails. */
  name: string;
  search: (question: Question, signal: AbortSignal) => Promise<Passage[]>;
}

/** A source of whole articles, which the library keeps and then reads like its own. It too throws when it fails. */
export interface ArticleSource {
  name: string;
  articles: (question: Question, signal: AbortSignal) => Promise<LibraryDocument[]>;
}

export interface Findings {
  question: Question;
  /** Best first, cut to the character budget: exactly what the model is to be given. */
  passages: Passage[];
  /** A sentence of one of `passages` that clearly answers the question. */
  lead?: { passage: Passage; sentence: string };
  subjects: Subject[];
  /** Names of the sources that failed or did not reply in time. */
  failed: string[];
}

export interface Inquiry {
  text: string;
  /** Earlier turns of the thread, oldest first. */
  earlier: { question: string; answer: string }[];
  locale?: string;
  maxChars: number;
  signal: AbortSignal;
  /** Called at most once, when a lead quote is found before the rest. That passage stays in the findings unchanged. */
  onLead?: (lead: NonNullable<Findings['lead']>) => void;
}

export interface Evidence {
  /** Resolves when the evidence suffices or every source has replied, and after 2.5 s at most. */
  gather: (inquiry: Inquiry) => Promise<Findings>;
  /** Adds what takes further requests (a photo's credit, Wikidata's facts), so that the model need not wait for it. */
  enrich: (subject: Subject, signal: AbortSignal) => Promise<Subject>;
}

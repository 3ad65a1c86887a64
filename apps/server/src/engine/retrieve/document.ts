import type { NewsStory, Point } from '@visual-ai-answer/contract';

/** A picture that a page names. Nothing says yet that it is a photo, or that it loads. */
export interface PagePicture {
  url: string;
  /** Where the page names it: its JSON-LD, its link preview (`og:image`), its main text, or the search result. */
  origin: 'data' | 'preview' | 'text' | 'result';
  /** Its alternative text or caption. */
  description?: string;
  width?: number;
  height?: number;
}

/** A recipe, product, film, event or place, as a page's own structured data describes it. */
export interface PageItem {
  name: string;
  pictureUrl?: string;
  price?: { amount: number; currency: string };
  rating?: { value: number; best: number; count?: number };
  minutes?: number;
  point?: Point;
}

/** A search result, page, file or library article. */
export interface Document {
  url: string;
  title: string;
  publisher: string;
  /** An ISO date or a year. */
  date: string | null;
  licence?: string;
  /** What the search engine showed of it. */
  snippet?: string;
  /** Its main text, a paragraph, table row or line of code to a line. Empty until it has been read. */
  text: string;
  /** `text` is only a part of it, and `read` gets the rest. */
  isExcerpt?: boolean;
  /** For a file with pages: where in `text` each of them starts. */
  pageStarts?: number[];
  /** It shares words with the question, and may still be about something else. Only a model's citation makes it a source. */
  isDoubtful?: boolean;
  pictures?: PagePicture[];
  items?: PageItem[];
  /** Set when it is about a place. */
  point?: Point;
  /** Set for a Wikipedia article. */
  wiki?: { title: string; language: string; image?: string; qid?: string };
  /** Set for a news report. */
  story?: NewsStory;
}

/** The part of a document that bears on a question. */
export interface Finding {
  document: Document;
  passage: string;
  /** From 1. An attachment has a finding for each page. */
  page?: number;
  /** Set while the page is still loading. It never rejects: a page that cannot be read stays as it was found. */
  loading?: Promise<Document>;
}

export const TITLE_CHARS = 200;

/** A page's host, since the name that a site gives itself can be anyone's. */
export const publisherOf = (url: string) => new URL(url).hostname.replace(/^www\./, '');

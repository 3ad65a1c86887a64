import type { Callable, Claim, Source } from '@visual-ai-answer/contract';
import { createContext } from 'react';

/** A source, and the claim that it was opened for. */
export interface Evidence {
  source: Source;
  claim?: Claim;
  /** Its own words, as the block quotes them. */
  quoted?: string;
  /** The model cited it, and nothing has borne that out. */
  unchecked?: boolean;
  /** It was opened for a phone number that it gives. */
  phone?: Callable;
}

/** What a sheet shows: a source, or claims that were not found. */
export type Subject = Evidence | { doubted: Claim[] };

export interface Citing {
  sources: Source[];
  claims?: Claim[];
  /** Contradicted claims, by the text of their paragraph. */
  disputed?: Map<string, Claim[]>;
  phones?: Callable[];
  quoted?: string;
  /** A model wrote the block, so a citation in it counts only with a claim that was found. */
  needsCheck?: boolean;
  open: (subject: Subject) => void;
}

/** Given for each block of an answer that has sources. Elsewhere "[1]" is ordinary text. */
export const CitingContext = createContext<Citing | undefined>(undefined);

import type { Claim, Source } from '@visual-ai-answer/contract';
import { createContext } from 'react';

/** A source, and the claim that it was opened for. */
export interface Evidence {
  source: Source;
  claim?: Claim;
  quoted?: boolean;
  /** The model cited it, and nothing has borne that out. */
  unchecked?: boolean;
}

/** What a sheet shows: a source, or claims that were not found. */
export type Subject = Evidence | { doubted: Claim[] };

export interface Citing {
  sources: Source[];
  claims?: Claim[];
  quoted?: boolean;
  /** A model wrote the block, so a citation in it counts only with a claim that was found. */
  needsCheck?: boolean;
  open: (subject: Subject) => void;
}

/** Given for each block of an answer that has sources. Elsewhere "[1]" is ordinary text. */
export const CitingContext = createContext<Citing | undefined>(undefined);

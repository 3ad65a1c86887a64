import type { Claim, Source } from '@visual-ai-answer/contract';
import { createContext } from 'react';

/** What a tapped superscript stands for. Without a source, it is a claim that none bears out. */
export interface Evidence {
  source?: Source;
  claim?: Claim;
  quoted?: boolean;
}

export interface Citing {
  sources: Source[];
  claims?: Claim[];
  quoted?: boolean;
  /** The block's claims are still to be checked. */
  checking?: boolean;
  open: (evidence: Evidence) => void;
}

/** Given for each block of an answer that has sources. Elsewhere "[1]" is ordinary text. */
export const CitingContext = createContext<Citing | undefined>(undefined);

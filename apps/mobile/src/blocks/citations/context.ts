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
  open: (evidence: Evidence) => void;
}

/** Given for each block of an answer that has sources. Elsewhere "[1]" is ordinary text. */
export const CitingContext = createContext<Citing | undefined>(undefined);

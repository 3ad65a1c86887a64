import type { Source } from '@visual-ai-answer/contract';
import { createContext, type ReactNode } from 'react';

export type SourceActions = (source: Source, closeSheet: () => void) => ReactNode;

/** What a screen adds at the foot of a source's sheet. */
export const SourceActionsContext = createContext<SourceActions | undefined>(undefined);

import type { Typeset } from '@visual-ai-answer/contract';
import { createContext } from 'react';

interface BlockSetting extends Typeset {
  growing?: boolean;
  /** Where the device keeps what the user did with the block. */
  storageKey?: string;
}

export const BlockContext = createContext<BlockSetting>({});

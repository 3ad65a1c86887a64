import type { Typeset } from '@visual-ai-answer/contract';
import { createContext } from 'react';

interface BlockSetting extends Typeset {
  growing?: boolean;
  /** It is set in the serif face, and its words in brackets are for the user to fill in. */
  isDraft?: boolean;
  /** The words stand on a colour, against which a citation needs a ground of its own. */
  isTinted?: boolean;
  /** Where the device keeps what the user did with the block. */
  storageKey?: string;
}

export const BlockContext = createContext<BlockSetting>({});

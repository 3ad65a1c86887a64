import type { z } from 'zod';
import type { BlockPart } from '../outline/part.ts';
import type { SectionIcon } from './icons.ts';

/** Where a text stands in its block. */
export interface TextPlace {
  /** The texts that say what it is about: a cell's row and column, a card's name. */
  labels?: string[];
  /** The date that it is claimed for. */
  date?: string;
  /** It tells the reader what to do, so it claims only what it cites. */
  isAdvice?: boolean;
}

export type EditText = (markdown: string, place?: TextPlace) => string;

/** All that the server and the app must know of a block type. */
export interface BlockDefinition<Payload extends z.ZodType> {
  payload: Payload;
  /** Shown when a block names no icon that the app has. */
  icon: SectionIcon;
  /** The heading of a block that brings none. */
  heading?: string;
  /** The block in common shapes. They are shared, copied and read aloud, and drawn unless it has a view of its own. */
  parts: (payload: z.output<Payload>) => BlockPart[];
  /** Passes each text that a model wrote through `edit`, which is how it is checked and marked. Blocks of data have none. */
  revise?: (payload: z.output<Payload>, edit: EditText) => z.output<Payload>;
}

export const defineBlock = <Payload extends z.ZodType>(definition: BlockDefinition<Payload>) => definition;

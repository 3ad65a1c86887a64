import type { z } from 'zod';
import type { BlockPart } from '../outline/part.ts';
import type { SectionIcon } from './icons.ts';

/** All that the server and the app must know of a block type. */
export interface BlockDefinition<Payload extends z.ZodType> {
  payload: Payload;
  /** Shown when a block names no icon that the app has. */
  icon: SectionIcon;
  /** The heading of a block that brings none. */
  heading?: string;
  /** The block in common shapes. They are shared, copied and read aloud, and drawn unless it has a view of its own. */
  parts: (payload: z.output<Payload>) => BlockPart[];
}

export const defineBlock = <Payload extends z.ZodType>(definition: BlockDefinition<Payload>) => definition;

import type { z } from 'zod';
import type { Evidence } from '../transcript.ts';
import type { Turn } from '../turn.ts';

export interface Tool<Input = unknown> {
  name: string;
  /** For the model, and part of every prompt: keep it short. */
  description: string;
  input: z.ZodType<Input>;
  isOffered?(turn: Turn): boolean;
  /** `maxChars` is the room for the sources that it returns. */
  run(input: Input, turn: Turn, maxChars: number): Promise<Evidence> | Evidence;
}

export const defineTool = <Input>(tool: Tool<Input>) => tool;

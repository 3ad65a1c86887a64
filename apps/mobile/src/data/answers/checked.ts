import {
  answerEventSchema,
  answerSchema,
  blockSchema,
  isFromLaterVersion,
  type Answer,
  type AnswerEvent,
} from '@visual-ai-answer/contract';
import { z } from 'zod';
import { parseJson } from '../api/json.ts';
import type { Monitor } from '../environment.ts';

// Only a plain identifier may reach a crash report: any other value could be a user's text.
const typed = z.object({ type: z.string().regex(/^[a-zA-Z]{1,20}$/) });
const withAnyBlocks = answerSchema.extend({ blocks: z.array(z.unknown()) });

function checked<Value>(schema: z.ZodType<Value>, value: unknown, monitor: Monitor): Value | undefined {
  const result = schema.safeParse(value);
  if (!result.success) monitor.droppedBlock(typed.safeParse(value).data?.type ?? 'unknown');
  return result.data;
}

export function checkedEvent(data: string, monitor: Monitor): AnswerEvent | 'unknown' | 'invalid' {
  const value = parseJson(data);
  return isFromLaterVersion(value) ? 'unknown' : (checked(answerEventSchema, value, monitor) ?? 'invalid');
}

/** An answer that lost a block is not complete, and so is never served from the cache. */
export function afterDrop(answer: Answer): Answer {
  return answer.status === 'complete' ? { ...answer, status: 'incomplete', expiresAt: undefined } : answer;
}

/** Passes over blocks of unknown types, drops those that are invalid, and keeps the rest. */
export function checkedAnswer(value: unknown, monitor: Monitor): Answer | undefined {
  const read = checked(withAnyBlocks, value, monitor);
  if (!read) return undefined;
  const known = read.blocks.filter((block) => !isFromLaterVersion(block));
  const answer = { ...read, blocks: known.flatMap((block) => checked(blockSchema, block, monitor) ?? []) };
  return answer.blocks.length === known.length ? answer : afterDrop(answer);
}

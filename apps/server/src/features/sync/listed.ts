import { answerSchema } from '@visual-ai-answer/contract';
import { z } from 'zod';

const item = answerSchema
  .pick({ id: true, title: true, createdAt: true })
  .extend({ answerId: z.string(), kind: z.string() });
const { threadId, status } = answerSchema.shape;

export const threadSchema = item.extend({
  threadId,
  status,
  turns: z.array(answerSchema.pick({ id: true, title: true, status: true })),
});

export const bookmarkSchema = item.extend({ snapshot: answerSchema });

export const pageSchema = (of: z.ZodType) => z.object({ items: z.array(of), next: z.string().nullable() });

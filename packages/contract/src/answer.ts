import { z } from 'zod';
import { attachmentSchema, type Attachment } from './attachments.ts';
import { blockSchema, type Block } from './blocks/block.ts';
import { failureSchema, stepSchema, type AnswerEvent, type BlockEvent, type Step } from './events.ts';
import { noticeSchema } from './notices.ts';
import { instant } from './primitives.ts';
import { answerRequestSchema, attachmentIdsOf, type AnswerRequest } from './request.ts';
import { sourceSchema } from './source.ts';
import { tripDaySchema, tripSchema } from './trips/plan.ts';

export const answerSchema = z.object({
  id: z.string(),
  queryId: z.string(),
  /** The id shared by a first answer and its follow-ups. */
  threadId: z.string(),
  request: answerRequestSchema,
  title: z.string(),
  status: z.enum(['streaming', 'complete', 'incomplete', 'failed']),
  stage: z.string().optional(),
  steps: z.array(stepSchema).optional(),
  failure: failureSchema.optional(),
  blocks: z.array(blockSchema),
  sources: z.array(sourceSchema),
  /** Those of its thread so far, oldest first. The request names the ones that came with it. */
  attachments: z.array(attachmentSchema).optional(),
  notices: z.array(noticeSchema),
  suggestions: z.array(z.string()),
  trip: tripSchema.optional(),
  days: z.array(tripDaySchema).optional(),
  firstByteMs: z.int().nullable(),
  createdAt: instant,
  cachedAt: instant.optional(),
  expiresAt: instant.optional(),
  /** When its user last changed it. */
  editedAt: instant.optional(),
  /** Comes with the sync feed, and lets the server know its own work when a device sends it back. */
  seal: z.string().max(100).optional(),
  /** A device's copy that the server cannot tell is its own. It is kept for its owner and never published. */
  unverified: z.boolean().optional(),
});
export type Answer = z.infer<typeof answerSchema>;

const TITLE_CHARS = 120;

export function titleOf(request: AnswerRequest, attachments: Attachment[] = []): string {
  const ids = attachmentIdsOf(request);
  if (ids.length > 0 && 'text' in request && !request.text.trim()) {
    const own = attachments.filter(({ id }) => ids.includes(id));
    return [...new Set(own.map(({ kind, name }) => (kind === 'picture' ? 'Photo' : name)))].join(', ') || 'Attachment';
  }
  switch (request.kind) {
    case 'ask':
      return request.text;
    case 'skill':
      return Array.from(request.text.trim().replace(/\s+/g, ' ')).slice(0, TITLE_CHARS).join('');
    case 'trip':
      return request.trip.destination.name;
    case 'news':
      return 'News story';
  }
}

export function newAnswer(request: AnswerRequest, createdAt: Date, threadId = request.id): Answer {
  return {
    id: request.id,
    queryId: request.id,
    threadId,
    request,
    title: titleOf(request),
    status: 'streaming',
    blocks: [],
    sources: [],
    notices: [],
    suggestions: [],
    firstByteMs: null,
    createdAt: createdAt.toISOString(),
  };
}

/** Whether a block has anything to show: the opening block starts out empty. */
export function hasContent(block: Block): boolean {
  return block.type !== 'text' || block.payload.text.trim() !== '' || Boolean(block.title);
}

/** Such an answer has no sources by design. */
export function isCrisisReply({ blocks }: Pick<Answer, 'blocks'>): boolean {
  return blocks.some((block) => block.type === 'help' && block.payload.kind === 'crisis');
}

/** Whether it has words, under any help, that neither a source nor a computed card stands behind. */
export function isUnsourced({ blocks, sources }: Pick<Answer, 'blocks' | 'sources'>): boolean {
  if (sources.length > 0 || isCrisisReply({ blocks }) || blocks.some(({ type }) => type === 'result')) return false;
  return blocks.slice(blocks.findIndex(({ type }) => type === 'help') + 1).some(hasContent);
}

function withItem<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((other) => (other.id === item.id ? item : other))
    : [...items, item];
}

/** Blocks that an event leaves alone keep their identity, so a screen redraws only the one that changed. */
export function applyToBlocks(blocks: Block[], event: BlockEvent): Block[] {
  switch (event.type) {
    case 'delta':
      return blocks.map((block) =>
        block.id === event.id && block.type === 'text'
          ? {
              ...block,
              payload: { ...block.payload, text: block.payload.text + event.text },
              ...(event.formulas && { formulas: { ...block.formulas, ...event.formulas } }),
            }
          : block,
      );
    case 'remove':
      return blocks.filter((block) => block.id !== event.id);
    default:
      return withItem(blocks, event);
  }
}

const endings: Partial<Record<Step['status'], Step['status']>> = { planned: 'skipped', running: 'failed' };

/** A step that has not ended when its answer does never will. */
function ended(answer: Answer): Answer {
  const steps = answer.steps?.map((step) => ({ ...step, status: endings[step.status] ?? step.status }));
  return { ...answer, stage: undefined, ...(steps && { steps }) };
}

/** The one reducer behind the server's stored answer and the app's live one. */
export function applyEvent(answer: Answer, event: AnswerEvent): Answer {
  switch (event.type) {
    case 'sources':
      return { ...answer, sources: event.sources };
    case 'attachments':
      return { ...answer, attachments: event.attachments, title: titleOf(answer.request, event.attachments) };
    case 'stage':
      return { ...answer, stage: event.stage, ...(event.step && { steps: withItem(answer.steps ?? [], event.step) }) };
    case 'title':
      return { ...answer, title: event.title };
    case 'notice': {
      const others = answer.notices.filter((notice) => notice.code !== event.code);
      return { ...answer, notices: [...others, { code: event.code, message: event.message }] };
    }
    case 'suggestions':
      return { ...answer, suggestions: event.suggestions };
    case 'trip':
      return { ...answer, trip: event.trip, days: event.days };
    case 'done':
      return {
        ...ended(answer),
        status: event.status,
        expiresAt: event.expiresAt,
        cachedAt: event.cachedAt,
      };
    case 'error':
      return { ...ended(answer), status: 'failed', failure: { code: event.code, message: event.message } };
    default:
      return { ...answer, blocks: applyToBlocks(answer.blocks, event) };
  }
}

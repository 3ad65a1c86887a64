import { z } from 'zod';
import { escapeMarkdown } from '../../markdown/plain-text.ts';
import { defineBlock } from '../define.ts';

/** A source's words, for a part that reads Markdown. */
export const plainFact = ({ label, value }: { label: string; value: string }) => ({
  label: escapeMarkdown(label),
  value: escapeMarkdown(value),
});

export const facts = defineBlock({
  payload: z.object({
    facts: z.array(z.object({ label: z.string(), value: z.string() })).min(1),
    /** They are the model's, and not data: inline Markdown with [n] citations. */
    written: z.boolean().optional(),
  }),
  icon: 'info',
  parts: ({ facts, written }) => [{ type: 'facts', facts: written ? facts : facts.map(plainFact) }],
  revise: (payload, edit) =>
    payload.written
      ? {
          ...payload,
          facts: payload.facts.map(({ label, value }) => ({ label, value: edit(value, { labels: [label] }) })),
        }
      : payload,
});

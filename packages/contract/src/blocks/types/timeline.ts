import { z } from 'zod';
import { defineBlock } from '../define.ts';

/** The label and the detail are inline Markdown with [n] citations. */
const event = z.object({ date: z.string(), label: z.string(), detail: z.string().default('') });

export const timeline = defineBlock({
  payload: z.object({ events: z.array(event).min(1) }),
  icon: 'clock',
  parts: ({ events }) => [{ type: 'timeline', events }],
  revise: ({ events }, edit) => ({
    events: events.map(({ date, label, detail }) =>
      detail
        ? { date, label, detail: edit(detail, { date, labels: [label] }) }
        : { date, label: edit(label, { date }), detail },
    ),
  }),
});

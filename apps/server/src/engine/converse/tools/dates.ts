import { z } from 'zod';
import { dayAfter, daysApart, todayOf } from '../../exact/dates.ts';
import { cardStep, isoDate, optional } from './card-step.ts';
import { defineTool } from './tool.ts';

const count = optional(z.coerce.number());

export const dates = defineTool({
  name: 'dates',
  description: 'From a date (yyyy-MM-dd, default: today), counts to another or adds days and months.',
  input: z.object({ from: optional(isoDate), to: optional(isoDate), days: count, months: count }),
  run: ({ from, to, ...step }, turn) =>
    cardStep(turn, { tool: 'dates', label: [from ?? 'Today', to ?? []].flat().join(' to ') }, (asker) => {
      const start = from ?? todayOf(asker);
      return to ? daysApart(start, to, asker) : dayAfter(start, step, asker);
    }),
});

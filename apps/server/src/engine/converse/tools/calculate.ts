import { z } from 'zod';
import { calculate as cardOf } from '../../exact/calculate.ts';
import { cardStep } from './card-step.ts';
import { defineTool } from './tool.ts';

/** Only a lone sum is surely the answer. One of several, or one in a report, is working and gets no card. */
export const calculate = defineTool({
  name: 'calculate',
  description: 'Exact arithmetic, such as 80 + 15%, sqrt(2)^3 or sum(1:9).',
  input: z.object({ expression: z.string() }),
  run: ({ expression }, turn) =>
    cardStep(turn, { tool: 'calculate', label: expression, subject: () => 'sum', onlyAlone: true }, (asker) => ({
      ...cardOf(expression, asker),
      ...(turn.research && { blocks: [] }),
    })),
});

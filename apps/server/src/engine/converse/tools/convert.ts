import { z } from 'zod';
import { convert as cardOf } from '../../exact/convert.ts';
import { cardStep } from './card-step.ts';
import { defineTool } from './tool.ts';

export const convert = defineTool({
  name: 'convert',
  description: 'Converts units, or currencies by code.',
  input: z.object({ amount: z.coerce.number(), from: z.string().trim(), to: z.string().trim() }),
  run(conversion, turn) {
    const label = `${conversion.amount} ${conversion.from} to ${conversion.to}`;
    return cardStep(turn, { tool: 'convert', label }, (asker) => cardOf(conversion, asker, turn.parts.rates));
  },
});

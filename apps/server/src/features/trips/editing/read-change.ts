import { dateAfter, shortName, weekdayOf } from '@visual-ai-answer/contract';
import { z } from 'zod';
import { wishFields, withoutBlanks } from '../../../engine/converse/trip-wishes.ts';
import { ToolsRefused, type AnswerModel, type Message } from '../../../engine/model/answer-model.ts';
import type { Plan } from '../planner/plan.ts';
import { sightsOn } from './by-hand.ts';
import { refuse } from './editor.ts';

const day = z.number().describe('From 1');

const changeFields = wishFields
  .extend({
    stays: wishFields.shape.stays.describe(
      'The whole new route, with a new town as "Town, Country". Give nights only for a town whose nights the user changes.',
    ),
    mustSee: wishFields.shape.mustSee.describe(
      'Sights or day trips to add. A town within two hours of a base is a day trip.',
    ),
    appointments: wishFields.shape.appointments.describe('All of them, the earlier ones too.'),
    skip: z.array(z.string()).describe('Sights or day trips to take out.'),
    move: z.array(z.object({ sight: z.string(), day })),
    swapDays: z.array(day).length(2),
    dayPace: z.array(z.object({ day, make: z.enum(['slower', 'fuller', 'free']) })),
    spend: z.enum(['less', 'more']).describe('On rooms and meals, when no amount is given.'),
    booked: z
      .array(z.object({ to: z.string(), time: z.string(), paid: z.boolean().optional() }))
      .describe('When journeys between bases leave.'),
    forget: z.array(z.enum(['budget', 'arrive', 'leave'])),
    question: z.boolean(),
  })
  .partial();
const changeSchema = z.preprocess(withoutBlanks, z.strictObject(changeFields.shape));
export type Change = z.infer<typeof changeSchema>;

const { $schema, ...parameters } = z.toJSONSchema(changeFields, { io: 'input' });
const tool = { name: 'change_trip', description: 'Changes the trip.', parameters };

const task = `A traveller writes about their trip plan, in any language. Turn what they want into a change, which a planner carries out.
Give only the fields that change. Names are in English, as in the plan. Dates are yyyy-MM-dd, times HH:mm, a budget is the total.
If they ask a question, or want something that no field can say, give only {"question": true}.`;
const changeInstructions = {
  withTools: `${task}\nCall ${tool.name} once.`,
  plain: `${task}\nReply with one JSON object of this schema, and nothing else:\n${JSON.stringify(parameters)}`,
};

/** The plan in the words of a change. */
function briefOf({ trip, days }: Plan): string {
  const { pace, interests, diets, childAges = [], littleWalking, budget, appointments, standard } = trip;
  const facts = {
    stays: trip.route?.map(({ place, nights, asked }) => ({ place: place.name, nights, hotel: asked.hotel })) ?? [
      { place: shortName(trip.destination) },
    ],
    ...{ start: trip.startDate, end: dateAfter(trip.startDate, trip.days - 1), days: trip.days },
    ...{ adults: trip.travelers - childAges.length, childAges, currency: trip.currency },
    ...{ pace, interests, diets, littleWalking, budget, standard, appointments },
  };
  const lines = days.map(
    (each) =>
      `Day ${each.index + 1}, ${weekdayOf(each.date)} ${each.date}, ${each.title}: ${sightsOn(each)
        .map(({ name }) => name)
        .join('; ')}`,
  );
  return [JSON.stringify(facts), ...lines].join('\n');
}

async function written(
  model: AnswerModel,
  messages: Message[],
  hasTools: boolean,
  signal: AbortSignal,
): Promise<string> {
  const system = changeInstructions[hasTools ? 'withTools' : 'plain'];
  let words = '';
  try {
    for await (const piece of model.reply(
      { system, messages, tools: hasTools ? [tool] : undefined, maxTokens: 800, temperature: 0 },
      signal,
    )) {
      if (typeof piece !== 'string') return piece.input || '{}';
      words += piece;
    }
  } catch (error) {
    if (error instanceof ToolsRefused && hasTools) return written(model, messages, false, signal);
    throw error;
  }
  return words.slice(words.indexOf('{'), words.lastIndexOf('}') + 1);
}

const jsonText = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('This is not JSON');
    return z.NEVER;
  }
});

/** The change that the words ask for, or nothing if they are a question. A model that writes it wrongly is told so once. */
export async function readChange(
  said: { text: string; day?: number },
  plan: Plan,
  model: AnswerModel,
  now: Date,
  signal: AbortSignal,
): Promise<Change | undefined> {
  const looking = said.day === undefined ? '' : ` They are looking at day ${said.day + 1}.`;
  const messages: Message[] = [
    {
      role: 'user',
      content: `${briefOf(plan)}\n\nToday is ${now.toISOString().slice(0, 10)}.${looking} They write:\n${said.text}`,
    },
  ];
  for (let tries = 0; tries < 2; tries++) {
    const reply = await written(model, messages, Boolean(model.callsTools), signal);
    if (!reply) return undefined;
    const { data, error } = jsonText.pipe(changeSchema).safeParse(reply);
    if (data) return Object.keys(data).some((field) => field !== 'question') && !data.question ? data : undefined;
    messages.push(
      { role: 'assistant', content: reply },
      { role: 'user', content: `That is wrong. Write it again.\n${z.prettifyError(error)}` },
    );
  }
  throw refuse('That change was not understood. Try other words, or use Change trip.');
}

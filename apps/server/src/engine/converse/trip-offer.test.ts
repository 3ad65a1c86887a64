import { afterAll, expect, test } from 'vitest';
import { startServer } from '../../../testing/server.ts';

const server = await startServer();
const ana = await server.signIn();
afterAll(() => server.close());

const offerFor = async (text: string) =>
  (await ana.ask(text)).answer.blocks.find((block) => block.type === 'tripOffer')?.payload;

test.for([
  ['3 days in Rome', 'Rome, Italy', 3],
  ['Japan, 12 days', 'Japan', 12],
  ['two nights in lisbon?', 'Lisbon, Portugal', 3],
  ['A week in Tuscany', 'Tuscany, Italy', 7],
  ['plan a 5-day trip to Kyoto', 'Kyoto, Japan', 5],
  ['4 day Prague itinerary', 'Prague, Czechia', 4],
] as const)('with no model, "%s" offers the planner', async ([text, name, days]) => {
  expect(await offerFor(text)).toMatchObject({ destination: { name }, days });
});

test('the offer has the origin', async () => {
  expect(await offerFor('plan a trip from Oslo to Bergen')).toMatchObject({
    origin: { name: 'Oslo, Norway' },
    destination: { name: 'Bergen, Norway' },
  });
});

test.for(['31 days in March', '3 days in hospital', 'rainy days in Rome', 'Christmas in 3 days', 'last week in Paris'])(
  '"%s" is no trip',
  async (text) => expect(await offerFor(text)).toBeUndefined(),
);

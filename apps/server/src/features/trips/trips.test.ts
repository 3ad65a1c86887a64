import {
  checkTrip,
  dateAfter,
  tripStages,
  type Alternative,
  type Answer,
  type FoundPlace,
} from '@visual-ai-answer/contract';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { listenOnLoopback } from '../../../testing/loopback.ts';
import { startModelStandIn } from '../../../testing/model-stand-in.ts';
import { startServer } from '../../../testing/server.ts';
import { startWikimediaStandIn } from '../../../testing/wikimedia-stand-in.ts';
import { sightNames, stopsOfKind } from './testing/planning.ts';

const inDays = (days: number) => dateAfter(new Date().toISOString().slice(0, 10), days);
const wikimedia = await startWikimediaStandIn();
const model = await startModelStandIn({ reply: 'none' });
const weather = await listenOnLoopback((_request, response) => {
  const current = { time: `${inDays(0)}T12:00`, temperature_2m: 18, apparent_temperature: 17, weather_code: 0 };
  const daily = {
    time: [inDays(2)],
    weather_code: [61],
    temperature_2m_max: [19],
    temperature_2m_min: [11],
    precipitation_probability_max: [80],
  };
  response.end(JSON.stringify({ timezone: 'Europe/Lisbon', utc_offset_seconds: 0, current, daily }));
});
const server = await startServer({ ...wikimedia.settings, MODEL_URL: model.url, WEATHER_URL: weather.url });
const ana = await server.signIn();
beforeEach(() => wikimedia.set({}));
afterAll(() => Promise.all([server.close(), wikimedia.close(), model.close(), weather.close()]));

async function tripTo(to: string, changes: object = {}, from = to) {
  const [origin, destination] = await Promise.all(
    [from, to].map(async (q) => (await ana.json<FoundPlace[]>(`/places?q=${q}`))[0]),
  );
  const trip = {
    origin,
    destination,
    startDate: '2030-05-14',
    days: 3,
    travelers: 2,
    pace: 'balanced',
    currency: 'USD',
    ...changes,
  };
  return { kind: 'trip', refresh: true, timeZone: 'America/Chicago', trip };
}

test('the stages come in order, then a valid plan in the place’s own time, without the model', async () => {
  const { events, answer } = await ana.answer(await tripTo('Kyoto'));
  expect(events.flatMap((event) => (event.type === 'stage' ? event.stage : []))).toEqual(tripStages);
  expect(answer).toMatchObject({
    status: 'complete',
    title: 'Kyoto, 3 days',
    trip: { state: 'ready', baseCurrency: 'JPY' },
  });
  expect(answer.trip && answer.days && checkTrip(answer.trip, answer.days)).toEqual([]);
  expect(answer.days?.[0]).toMatchObject({
    date: '2030-05-14',
    stops: expect.arrayContaining([expect.objectContaining({ timeZone: 'Asia/Tokyo' })]),
  });
  expect(model.requests).toEqual([]);
});

test('the plan is sent before its photos and forecast, and a photo shows a stop of its own day', async () => {
  wikimedia.set({
    pages: [{ title: 'São Jorge Castle', extract: 'A castle.', image: 'Castle.jpg' }],
    files: { 'Castle.jpg': { artist: 'A photographer', licence: 'CC BY 4.0' } },
  });
  const { events, answer } = await ana.answer(await tripTo('Lisbon', { startDate: inDays(2), days: 4 }));
  const [first] = events.filter((event) => event.type === 'trip');
  expect(first?.days.map(({ photo }) => photo)).toEqual([null, null, null, null]);
  const illustrated = answer.days?.filter(({ photo }) => photo) ?? [];
  expect(illustrated).toMatchObject([
    { photo: { url: expect.stringMatching(/^\/media\//), credit: 'A photographer, CC BY 4.0' } },
  ]);
  expect(sightNames(illustrated)).toContain('São Jorge Castle');
  expect(answer.days?.map(({ forecast }) => forecast?.sky)).toEqual(['rain', undefined, undefined, undefined]);
});

test('a day’s photo shows the area in its title, rather than a better sight outside it', async () => {
  const credit = { artist: 'A photographer', licence: 'CC BY 4.0' };
  wikimedia.set({
    pages: [
      { title: 'Pantheon, Rome', extract: 'A temple.', image: 'Pantheon.jpg' },
      { title: 'Roman Forum', extract: 'Ruins.', image: 'Forum.jpg' },
    ],
    files: { 'Pantheon.jpg': credit, 'Forum.jpg': credit },
  });
  const [day] = (await ana.answer(await tripTo('Rome', { days: 2 }))).answer.days ?? [];
  expect(sightNames([day])).toContain('Pantheon');
  expect(day).toMatchObject({ title: 'Ancient Rome', photoStopId: 'sight-roman-forum' });
});

test('a past date is refused, and a journey that does not fit fails with the reason', async () => {
  const past = await ana.post('/answers', {
    id: crypto.randomUUID(),
    ...(await tripTo('Rome', { startDate: inDays(-2) })),
  });
  expect([past.status, await past.json()]).toMatchObject([400, { message: 'The start date must be today or later.' }]);
  const { final } = await ana.answer(await tripTo('Sydney', { days: 1 }, 'London'));
  expect(final).toMatchObject({
    type: 'error',
    code: 'failed',
    message: expect.stringContaining('does not fit in one day'),
  });
});

test('a stop can be swapped, removed and put back; its day re-times and the others stay', async () => {
  const { id, answer } = await ana.answer(await tripTo('Rome'));
  const edit = async (body: object) =>
    (await (await ana.post(`/answers/${id}/edits`, body)).json()) as Required<Answer>;
  const [stop] = stopsOfKind('sight', [answer.days?.[1]]);

  const removed = await edit({ type: 'remove', stopId: stop?.id });
  expect(sightNames(removed.days)).not.toContain(stop?.title);
  expect(removed.days[0]?.stops).toEqual(answer.days?.[0]?.stops);
  expect(checkTrip(removed.trip, removed.days)).toEqual([]);
  expect((await edit({ type: 'add', day: 1, sightId: stop?.id })).days[1]?.stops).toEqual(answer.days?.[1]?.stops);

  const [other] = await ana.json<Alternative[]>(`/answers/${id}/alternatives?day=1&replacing=${stop?.id}`);
  const swapped = await edit({ type: 'swap', stopId: stop?.id, sightId: other?.sightId });
  expect(sightNames([swapped.days[1]])).toContain(other?.place.name);
  expect((await ana.json<Answer>(`/answers/${id}`)).days).toEqual(swapped.days);

  expect(await edit({ type: 'add', day: 0, sightId: other?.sightId })).toMatchObject({ code: 'bad_edit' });
  expect(await edit({ type: 'remove', stopId: 'day1-lunch' })).toMatchObject({ code: 'bad_edit' });
  expect(
    (await (await server.signIn()).post(`/answers/${id}/edits`, { type: 'remove', stopId: other?.sightId })).status,
  ).toBe(404);
});

test('a stop of a day trip is swapped only for another of the same place', async () => {
  const { id, answer } = await ana.answer(await tripTo('Lisbon', { days: 4, pace: 'relaxed' }));
  const day = answer.days?.find(({ title }) => title === 'Sintra');
  const query = `day=${day?.index}&replacing=sight-pena-palace`;
  const others = await ana.json<Alternative[]>(`/answers/${id}/alternatives?${query}`);
  expect(others.map(({ place }) => place.name).sort()).toEqual(['Castle of the Moors', 'Sintra National Palace']);
  const inTown = await ana.post(`/answers/${id}/edits`, { type: 'add', day: 0, sightId: others[0]?.sightId });
  expect(await inTown.json()).toMatchObject({ code: 'bad_edit' });
});

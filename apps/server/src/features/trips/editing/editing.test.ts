import { checkTrip, type Answer, type FoundPlace, type ShareLink } from '@visual-ai-answer/contract';
import { afterAll, describe, expect, test } from 'vitest';
import { startModelStandIn } from '../../../../testing/model-stand-in.ts';
import { startServer } from '../../../../testing/server.ts';
import { sightNames, stopsOfKind } from '../testing/planning.ts';

type Planned = Required<Answer> & { code?: string; message?: string };

const model = await startModelStandIn({ reply: 'none' });
const server = await startServer({ MODEL_URL: model.url, ASKS_PER_10_MIN: '500' });
const ana = await server.signIn();
afterAll(() => Promise.all([server.close(), model.close()]));

const place = async (name: string) => (await ana.json<FoundPlace[]>(`/places?q=${name}`))[0];

async function planned(towns: string[], changes: object = {}, user = ana) {
  const stays = await Promise.all(towns.map(async (name) => ({ place: await place(name) })));
  const usual = { startDate: '2030-05-14', days: 7, travelers: 2, pace: 'balanced', currency: 'USD' };
  const trip = { ...usual, origin: await place('Dublin'), destination: stays[0]?.place, stays, ...changes };
  const { id, answer } = await user.answer({ kind: 'trip', refresh: true, trip });
  const send = async (path: string, body: object) => (await user.post(`/answers/${id}/${path}`, body)).json();
  return {
    first: answer as Planned,
    edit: (body: object) => send('edits', body) as Promise<Planned>,
    write: (text: string) => send('changes', { text }) as Promise<{ answer: Planned | null; message?: string }>,
    /** `listings` are what the model then says of places. */
    async say(input: unknown, ...listings: object[]) {
      const lines = listings.map((each) => JSON.stringify(each)).join('\n');
      model.play({
        reply: ({ tools }) => (tools.length > 0 ? { toolCalls: [{ name: 'change_trip', input }] } : lines),
      });
      const reply = (await send('changes', { text: 'Some words' })) as Planned & { answer?: Planned };
      return reply.answer ?? reply;
    },
  };
}
const summaryOf = ({ trip, message }: Planned) => trip?.lastChange?.summary ?? `Refused: ${message}`;
const sightOn = ({ days }: Planned, day: number) => stopsOfKind('sight', [days[day]]).at(-1);
const changedDays = (a: Planned, b: Planned) =>
  b.days.flatMap((day) => (JSON.stringify(day.stops) === JSON.stringify(a.days[day.index]?.stops) ? [] : day.index));

async function sharedPage(answerId: string, user = ana) {
  const link = (await (await user.post('/shares', { answerId })).json()) as ShareLink;
  return (await fetch(link.url)).text();
}

test.each([
  ['Art, vegan, skiing, little walking.', { interests: ['art'], diets: ['vegan'], littleWalking: true }],
  ['none', {}],
  ['They are not vegan', {}],
])('the likes in About me are read from the reply %j', async (reply, likes) => {
  model.play({ reply });
  expect(await (await ana.post('/trips/likes', { text: 'Some words' })).json()).toEqual(likes);
});

describe('by hand', () => {
  test('a stop moves to another day in its town, and Undo brings the very plan back', async () => {
    const { first, edit } = await planned(['Rome', 'Florence']);
    const stop = sightOn(first, 0);
    const moved = await edit({ type: 'move', stopId: stop?.id, day: 2 });
    expect(sightNames([moved.days[2]])).toContain(stop?.title);
    expect(summaryOf(moved)).toContain(`${stop?.title} to day 3`);
    expect(checkTrip(moved.trip, moved.days)).toEqual([]);
    expect(await edit({ type: 'move', stopId: stop?.id, day: 5 })).toMatchObject({
      message: 'Day 6 is spent somewhere else.',
    });

    const { trip, days, request } = await edit({ type: 'undo' });
    expect({ trip, days, request }).toEqual({ trip: first.trip, days: first.days, request: first.request });
    expect(await edit({ type: 'undo' })).toMatchObject({ code: 'bad_edit' });
  });

  test('two edits at once both hold, and touch only their days', async () => {
    const { first, edit } = await planned(['Lisbon']);
    const stops = [sightOn(first, 0), sightOn(first, 1)];
    await Promise.all(stops.map((stop) => edit({ type: 'remove', stopId: stop?.id })));
    const stored = await ana.json<Planned>(`/answers/${first.id}`);
    expect(sightNames(stored.days)).toHaveLength(sightNames(first.days).length - 2);
    expect(changedDays(first, stored)).toEqual([0, 1]);
  });

  test('a saved trip is edited after Clear all, and its currency is stored and shared', async () => {
    const ben = await server.signIn();
    const { first, edit } = await planned(['Kyoto'], {}, ben);
    await ben.put(`/bookmarks/${first.id}`);
    await ben.delete('/history');
    await edit({ type: 'remove', stopId: sightOn(first, 2)?.id });
    await edit({ type: 'currency', currency: 'EUR' });
    const saved = JSON.stringify(await ben.json('/bookmarks'));
    expect(saved).toContain('"currency":"EUR"');
    const page = await sharedPage(first.id, ben);
    expect([page.includes('€'), page.includes('$')]).toEqual([true, false]);
    expect((await edit({ type: 'undo' })).trip.currency).toBe('EUR');
  });

  test('a changed trip keeps the edits that still fit, and names the one that does not', async () => {
    const { first, edit } = await planned(['Rome']);
    await edit({ type: 'remove', stopId: 'sight-pantheon' });
    const { request } = await edit({ type: 'move', stopId: 'sight-trevi-fountain', day: 6 });
    const { answer } = await ana.answer({
      kind: 'trip',
      trip: { ...(request.kind === 'trip' && request.trip), days: 4 },
    });
    expect(sightNames(first.days)).toContain('Pantheon');
    expect(sightNames(answer.days ?? [])).not.toContain('Pantheon');
    expect(answer.trip?.warnings[0]).toMatch(
      /^Trevi Fountain, which you put on day 7, does not fit there and is now on day \d/,
    );
  });
});

describe('in words', () => {
  test('a slower day changes that day alone', async () => {
    const { first, say } = await planned(['Rome', 'Florence']);
    const slower = await say({ dayPace: [{ day: 2, make: 'slower' }], budget: null });
    expect(summaryOf(slower)).toMatch(/^Day 2 is now relaxed\. Took out /);
    expect(changedDays(first, slower)).toEqual([1]);
    expect(model.requests.at(-1)?.prompt).toContain('Colosseum');
  });

  test('a day out, a town and a saving are each made and told', async () => {
    const { say } = await planned(['Tokyo', 'Kyoto'], { days: 9 });
    expect(summaryOf(await say({ mustSee: ['Himeji'] }))).toMatch(/Added a day out to Himeji/);
    const longer = await say({ stays: [{ place: 'Tokyo' }, { place: 'Kyoto' }, { place: 'Osaka', nights: 1 }] });
    expect([longer.title, summaryOf(longer)]).toEqual([
      'Tokyo, Kyoto and Osaka, 9 days',
      expect.stringMatching(/^Added 1 night in Osaka\./),
    ]);
    const cheaper = await say({ spend: 'less' });
    expect(summaryOf(cheaper)).toMatch(/^Now in simple hotels, with simple meals\. About \$[\d,]+ less\.$/);
    expect(sightNames(cheaper.days)).toEqual(sightNames(longer.days));
  });

  test('the model places a must-see that no list has, once for all later edits', async () => {
    const { say, edit } = await planned(['Florence'], { days: 2 });
    const added = await say(
      { mustSee: ['Puppet Grotto'] },
      { name: 'Puppet Grotto', kind: 'museum', minutes: 40, at: [43.79, 11.24] },
    );
    const stop = stopsOfKind('sight', added.days).find(({ title }) => title === 'Puppet Grotto');
    expect(stop).toMatchObject({ place: { lat: 43.79 }, sight: { unconfirmed: true } });

    const asked = model.requests.length;
    const other = stopsOfKind('sight', added.days).find((each) => each !== stop);
    const edited = await edit({ type: 'remove', stopId: other?.id });
    expect([sightNames(edited.days).includes('Puppet Grotto'), model.requests.length]).toEqual([true, asked]);
  });

  test('a must-see whose only namesake is far away is the sight that the model takes it for', async () => {
    model.play({ reply: '{"name": "David", "wiki": "Galleria dell\'Accademia", "at": [43.7769, 11.2587]}' });
    const { first } = await planned(['Florence'], { days: 2, mustSee: ['David'] });
    expect([first.trip.conflicts, first.trip.warnings[0]]).toEqual([[], '“David” is taken to be Accademia Gallery.']);
  });

  test('a town that is added gets its sights from the model', async () => {
    const { say } = await planned(['Madrid']);
    const tower = { name: 'Brick Tower', kind: 'landmark', at: [40.343, -1.108] };
    const longer = await say({ stays: [{ place: 'Madrid' }, { place: 'Teruel', nights: 2 }] }, tower);
    expect(sightNames(longer.days)).toContain('Brick Tower');
  });

  test('a sight that is not found leaves earlier edits as they were', async () => {
    const { first, say, edit } = await planned(['Rome'], { days: 3 });
    await edit({ type: 'remove', stopId: sightOn(first, 1)?.id });
    expect(summaryOf(await say({ mustSee: ['Xqzzy Tower'] }))).toMatch(/^Refused: “Xqzzy Tower” is left out/);
  });

  test('Undo takes back a currency that the words changed', async () => {
    const { say, edit } = await planned(['Rome'], { days: 3 });
    expect((await say({ currency: 'GBP' })).trip.currency).toBe('GBP');
    expect((await edit({ type: 'undo' })).trip.currency).toBe('USD');
  });

  test('a night moves between towns', async () => {
    const { first, say } = await planned(['Rome', 'Florence']);
    const nights = (first.trip.route?.[1]?.nights ?? 0) + 1;
    expect(summaryOf(await say({ stays: [{ place: 'Rome' }, { place: 'Florence', nights }] }))).toMatch(
      /^Moved one night from Rome to Florence\./,
    );
  });

  test('what cannot be done is refused with the reason, and stores nothing', async () => {
    const { first, say } = await planned(['Rome']);
    expect(summaryOf(await say({ mustSee: ['Xqzzy Tower'] }))).toMatch(/^Refused: “Xqzzy Tower” is left out/);
    expect(summaryOf(await say({ dayPace: [{ day: 12, make: 'free' }] }))).toBe('Refused: The trip has no day 12.');
    expect(summaryOf(await say({ days: 30 }))).toBe('Refused: Trips can be 1–14 days long.');
    expect(summaryOf(await say({ teleport: true }))).toMatch(/^Refused: That change was not understood/);
    expect(await ana.json(`/answers/${first.id}`)).toEqual(first);
  });

  test('a question is left to a follow-up, which knows the bookings that a link leaves out', async () => {
    const stays = [
      { place: await place('Rome'), hotel: 'Casa Segreta, Monti' },
      { place: await place('Florence'), journeyTime: '10:07' },
    ];
    const appointments = [{ title: 'Dentist', date: '2030-05-15', start: '16:00', minutes: 60 }];
    const { first, write } = await planned(['Rome'], { stays, appointments, arrivalTime: '12:34' });
    model.play({ reply: 'It is at four.' });
    expect(await write('When is the dentist?')).toEqual({ answer: null });
    await ana.answer({ kind: 'ask', text: 'When is the dentist?', parentId: first.id });

    const [prompt, page] = [model.requests.map((request) => request.prompt).join(), await sharedPage(first.id)];
    const secrets = ['Casa Segreta', 'Dentist', '10:07', '12:34', 'Dublin', 'DUB'];
    expect(secrets.filter((secret) => prompt.includes(secret))).toEqual(secrets);
    expect(secrets.filter((secret) => page.includes(secret))).toEqual([]);
    expect(page).toContain('Uffizi');
  });

  test('an ask offers the planner with all that was said', async () => {
    const stays = ['Tokyo', 'Kyoto', 'Xqzzy'].map((name) => ({ place: name, nights: null }));
    const input = {
      stays,
      days: 10,
      start: '2030-04-01',
      childAges: [6],
      diets: ['vegetarian'],
      arrive: { airport: 'Narita', time: '9:30' },
    };
    model.play({
      reply: ({ toolResults }) =>
        toolResults.length > 0 ? 'April is the time.' : { toolCalls: [{ name: 'plan_trip', input }] },
    });
    const { answer } = await ana.answer({ kind: 'ask', text: 'Ten days in Japan with a child' });
    expect(answer.blocks.find(({ type }) => type === 'tripOffer')?.payload).toMatchObject({
      ...{
        destination: { name: 'Tokyo, Japan' },
        stays: [{}, { place: { name: 'Kyoto, Japan' } }],
        unknownPlaces: ['Xqzzy'],
      },
      ...{ days: 10, startDate: '2030-04-01', travelers: 3, childAges: [6], diets: ['vegetarian'] },
      ...{ arrivalAirport: 'Narita', arrivalTime: '09:30' },
    });
  });

  test('a model without tools writes the change as JSON', async () => {
    const { write } = await planned(['Rome']);
    model.play({ refuses: ['tools'], reply: 'Sure:\n```json\n{"skip": ["the pantheon"]}\n```' });
    expect((await write('No Pantheon')).answer?.trip.lastChange?.summary).toMatch(/^Took out Pantheon\./);
  });
});

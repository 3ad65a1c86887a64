import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { dateAfter, reportReasons, type AnswerEvent } from '@visual-ai-answer/contract';
import { format } from 'date-fns/format';
import * as Location from 'expo-location';
import { PassThrough } from 'node:stream';
import { Linking, Platform } from 'react-native';
import { eventReply, jsonReply } from '../../data/testing/TestData';
import { openFile } from '../../platform/sharing';
import { renderApp } from '../../testing/render-app';
import { boston, lisbon, sampleTrip } from './testing/sample-trip';

jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(async () => null),
}));
jest.mock('../../platform/sharing', () => ({ openFile: jest.fn(async () => undefined) }));

const plan = sampleTrip();
const planned: AnswerEvent[] = [
  { type: 'trip', trip: plan.trip, days: plan.days },
  { type: 'done', status: 'complete' },
];
const gazetteer = [lisbon, boston].map((place) => ({ ...place, kind: 'city', country: 'XX', timeZone: 'UTC' }));
const press = async (name: string | RegExp) => userEvent.press(await screen.findByRole('button', { name }));

async function openSetup(
  answer: () => Response = () => eventReply(planned),
  more?: (path: string) => Response | undefined,
) {
  const sent: { path: string; body: unknown }[] = [];
  await renderApp({
    reply({ path, body }) {
      sent.push({ path, body });
      const typed = /^\/places\?q=(\w+)/.exec(path)?.[1];
      if (typed) return jsonReply(gazetteer.filter(({ name }) => name.toLowerCase().startsWith(typed)));
      if (path.startsWith('/places/nearest')) return jsonReply(gazetteer[1]);
      return path === '/answers' ? answer() : more?.(path);
    },
  });
  await press(/Plan a trip/);
  await screen.findByLabelText('Origin');
  return sent;
}

async function build(...server: Parameters<typeof openSetup>) {
  const sent = await openSetup(...server);
  await fireEvent.changeText(screen.getByLabelText('Origin'), 'boston');
  await fireEvent.changeText(screen.getByLabelText('Destination'), 'lis');
  await press('Lisbon, Portugal');
  await press('Build plan');
  return sent;
}

describe('Trip setup', () => {
  test('15 days blocks "Build plan" and shows the limit', async () => {
    await openSetup();
    await fireEvent.changeText(screen.getByLabelText('Days'), '14');
    await press('More days');
    expect(screen.getByText('Trips can be 1–14 days long')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Build plan' })).toBeDisabled();
    await press('Fewer days');
    expect(screen.getByRole('button', { name: 'Build plan' })).toBeEnabled();
  });

  test('sends a picked place, the best match for a typed one, the user’s currency and tomorrow’s date', async () => {
    const sent = await build();
    await screen.findByText('Alfama');
    const startDate = dateAfter(format(Date.now(), 'yyyy-MM-dd'), 1);
    expect(sent.find(({ path }) => path === '/answers')?.body).toMatchObject({
      trip: {
        origin: boston,
        destination: lisbon,
        startDate,
        days: 3,
        travelers: 2,
        pace: 'balanced',
        currency: 'GBP',
      },
    });
  });

  test('says which place is missing or unknown, and asks for no plan', async () => {
    const sent = await openSetup();
    await fireEvent.changeText(screen.getByLabelText('Destination'), 'atlantis');
    await press('Build plan');
    expect(await screen.findByText('Enter where you start')).toBeOnTheScreen();
    expect(screen.getByText(/No place by that name/)).toBeOnTheScreen();
    expect(sent.map(({ path }) => path)).not.toContain('/answers');
  });

  test('the origin stays empty when location is refused, and is filled from a rough point when it is given', async () => {
    const ask = jest.mocked(Location.requestForegroundPermissionsAsync);
    const sent = await openSetup();
    expect(ask).not.toHaveBeenCalled();
    ask.mockResolvedValueOnce({ granted: false } as Location.LocationPermissionResponse);
    await press('Use my location');
    await screen.findByText(/Location access is off/);
    expect(screen.getByLabelText('Origin')).toHaveDisplayValue('');

    ask.mockResolvedValueOnce({ granted: true } as Location.LocationPermissionResponse);
    const fix = { coords: { latitude: 42.36123, longitude: -71.05789 } } as Location.LocationObject;
    jest.mocked(Location.getCurrentPositionAsync).mockResolvedValueOnce(fix);
    await press('Use my location');
    await screen.findByDisplayValue(boston.name);
    expect(sent.map(({ path }) => path)).toContain('/places/nearest?lat=42.36&lon=-71.06');
  });
});

describe('Trip plan', () => {
  test('shows the stage that the server has reached, then the plan', async () => {
    const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>();
    const wire = writable.getWriter();
    let id = 0;
    const emit = (event: AnswerEvent) =>
      act(() => wire.write(new TextEncoder().encode(`id: ${++id}\ndata: ${JSON.stringify(event)}\n\n`)));
    await build(() => new Response(readable, { headers: { 'content-type': 'text/event-stream' } }));
    const progress = await screen.findByRole('progressbar', { name: 'Building your plan' });
    expect(progress).toHaveAccessibilityValue({ text: 'finding places' });
    await emit({ type: 'stage', stage: 'pricing' });
    await waitFor(() => expect(progress).toHaveAccessibilityValue({ text: 'pricing' }));
    for (const event of planned) await emit(event);
    expect(await screen.findByText('Wear shoes that grip on cobbles.')).toBeOnTheScreen();
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  test('turns to the next day, with its warning and its forecast in the phone’s unit', async () => {
    await build();
    await press('Next: Sunday 31');
    expect(await screen.findByText('Jerónimos Monastery')).toBeOnTheScreen();
    expect(screen.getByText('Rain, 52 to 63 °F, 80% rain')).toBeOnTheScreen();
    expect(screen.getByText('A public holiday: some sights may be shut.')).toBeOnTheScreen();
    expect(screen.queryByText('Santa Luzia')).toBeNull();
  });

  test('re-prices from the trip’s own rates, and says when there is no rate', async () => {
    const sent = await build();
    await screen.findByText('≈ $985');
    expect(screen.getByText('Rates as of 4 May 2026')).toBeOnTheScreen();
    const pick = async (from: string, to: string) => {
      await press(`Currency: ${from}`);
      await fireEvent.changeText(screen.getByLabelText('Search'), to);
      await press(new RegExp(`^(?!Currency).*${to}$`));
    };
    await pick('USD', 'EUR');
    await screen.findByText('≈ €788');
    expect(sent.find(({ path }) => path.endsWith('/edits'))?.body).toEqual({ type: 'currency', currency: 'EUR' });
    for (const price of ['≈ €24', '≈ €36', '≈ €60']) expect(screen.getByText(price)).toBeOnTheScreen();
    expect(screen.queryByText(/\$/)).toBeNull();
    await pick('EUR', 'JPY');
    expect(screen.getByText('There is no exchange rate for JPY, so prices stay in USD.')).toBeOnTheScreen();
    expect(screen.getByText('≈ $985')).toBeOnTheScreen();
    expect(sent.filter(({ path }) => path === '/answers')).toHaveLength(1);
  });

  test('a trip that cannot be planned gives the reason and leads back to the filled form', async () => {
    const message = 'The journey takes longer than 3 days.';
    await build(() => eventReply([{ type: 'error', code: 'failed', message }]));
    await screen.findByText(message);
    await press('Change trip');
    expect(await screen.findByLabelText('Destination')).toHaveDisplayValue(lisbon.name);
  });

  test('a refused removal says why and keeps the stop', async () => {
    const refusal = () => jsonReply({ code: 'invalid', message: 'That would leave no lunch.' }, 400);
    await build(undefined, (path) => (path.endsWith('/edits') ? refusal() : undefined));
    await press(/^09:00.*São Jorge Castle/);
    await press('Remove');
    expect(await screen.findByText('That would leave no lunch.')).toBeOnTheScreen();
    expect(within(screen.getByLabelText('Stops')).getByText('São Jorge Castle')).toBeOnTheScreen();
  });

  test('a tour opens on its route, with its budget, its conflict and its last change', async () => {
    const base = { area: 'Baixa', nights: 1, leaves: { mode: 'rail' as const, minutes: 95 } };
    const conflict = { about: 'mustSee' as const, message: '“Sintra” is left out.' };
    const { trip, days } = sampleTrip({
      route: [
        {
          ...base,
          place: { ...lisbon, name: 'Lisbon' },
          asked: { place: lisbon, hotel: 'Casa, Baixa' },
          firstDay: 0,
          lastDay: 1,
        },
        { ...base, place: { ...boston, name: 'Porto' }, asked: { place: boston }, firstDay: 1, lastDay: 2 },
      ],
      ...{ budget: { amount: 800, currency: 'EUR' }, conflicts: [conflict], warnings: [conflict.message] },
      lastChange: { summary: 'Added 1 night in Porto.', trip: plan.trip, days: [], sources: [] },
    });
    const sent = await build(() => eventReply([{ type: 'trip', trip, days }, ...planned.slice(1)]));
    await screen.findByText('About 1 h 35 min by train');
    for (const words of ['Your hotel in Baixa', 'of $1,000 · for 2', conflict.message])
      expect(screen.getByText(words)).toBeOnTheScreen();
    await press('Undo');
    expect(sent.find(({ path }) => path.endsWith('/edits'))?.body).toEqual({ type: 'undo' });
    await press(/Porto · 1 night/);
    expect(await screen.findByText('Jerónimos Monastery')).toBeOnTheScreen();
  });

  test('words show as under way, and stay in the field with the reason if they are refused', async () => {
    const body = new PassThrough();
    const refusal = () => new Response(body as never, { status: 400, headers: { 'content-type': 'application/json' } });
    const sent = await build(undefined, (path) => (path.endsWith('/changes') ? refusal() : undefined));
    await fireEvent.changeText(await screen.findByLabelText('Change anything'), 'slower ninth day');
    await press('Send change');
    await screen.findByRole('button', { name: 'Send change', busy: true });
    body.end(JSON.stringify({ code: 'bad_edit', message: 'The trip has no day 9.' }));
    expect(await screen.findByText('The trip has no day 9.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send change' })).not.toBeBusy();
    expect(screen.getByLabelText('Change anything')).toHaveDisplayValue('slower ninth day');
    expect(sent.find(({ path }) => path.endsWith('/changes'))?.body).toEqual({ text: 'slower ninth day', day: 0 });
  });

  test('a plan can be reported', async () => {
    const sent = await build(undefined, (path) =>
      path === '/reports' ? new Response(null, { status: 204 }) : undefined,
    );
    await press('Report');
    await press(reportReasons.wrong);
    await press('Send report');
    const asked = sent.find(({ path }) => path === '/answers')?.body as { id: string };
    expect(sent.find(({ path }) => path === '/reports')?.body).toEqual({ answerId: asked.id, reason: 'wrong' });
  });

  test('hands a stop to the phone’s maps app, and the trip to its calendar', async () => {
    const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await build();
    await press('Add to calendar');
    expect(openFile).toHaveBeenCalledWith({
      name: 'lisbon-2030-03-30.ics',
      type: 'text/calendar',
      text: expect.stringContaining('SUMMARY:Fly home'),
    });
    await press(/^11:10.*Santa Luzia/);
    await press('Open in Maps');
    expect(open).toHaveBeenCalledWith(
      Platform.OS === 'ios'
        ? 'https://maps.apple.com/?ll=38.712,-9.13&q=Santa%20Luzia'
        : 'geo:38.712,-9.13?q=38.712,-9.13(Santa%20Luzia)',
    );
  });
});

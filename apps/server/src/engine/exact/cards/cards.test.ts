import * as fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { listenOnLoopback } from '../../../../testing/loopback.ts';
import { startServer } from '../../../../testing/server.ts';
import { evaluate } from './expression.ts';
import { findExact } from './index.ts';

const now = new Date('2027-01-06T12:00:00Z');
let server, meteo, ana;
let meteoWorks = true;

beforeAll(async () => {
  meteo = await listenOnLoopback((_request, response, url) => {
    if (!meteoWorks) return response.writeHead(400).end('{"error":true,"reason":"No data"}');
    const time = [0, 1].map((ahead) => new Date(Date.now() + ahead * 86_400_000).toISOString().slice(0, 10));
    const current = {
      time: `${time[0]}T09:15`,
      temperature_2m: Number(url.searchParams.get('latitude')) - 50,
      apparent_temperature: 11,
      weather_code: 3,
    };
    const daily = {
      time,
      weather_code: [3, 63],
      temperature_2m_max: [15, 12],
      temperature_2m_min: [8, 6],
      precipitation_probability_max: [10, 90],
    };
    return response.end(JSON.stringify({ current, daily }));
  });
  server = await startServer({ WEATHER_URL: meteo.url });
  ana = await server.signIn();
});
afterAll(() => Promise.all([server.close(), meteo.close()]));

const exact = (text, more = {}) => findExact({ text, ...more }, [], now, server.services);

test.each([
  ['what is 12 * 12?', '144'],
  ['What’s 15% of 80', '12'],
  ['um, what is two plus two', '4'],
  ['1,250.50 + 0.1+0.2', '1,250.8'],
  ['80 + 15%', '92'],
  ['-2^2 - 3', '-7'],
  ['(3+4)x2', '14'],
  ['square root of 144', '12'],
  ['123456789 times 987654321', '121,932,631,112,635,269'],
  ['2.5 million / 4', '625,000'],
  ['10/3', '3.333333333'],
  ['5!', '120'],
  ['20 percent off 85', '68'],
  ['−5 °C in °F', '23 °F'],
  ['1½ cups in ml', '354.88 ml'],
  ['twenty five miles in km', '40.23 km'],
  ['24 hours in days', '1 day'],
  ['5 km in miles', '3.107 mi'],
  ['Convert 100F to C', '37.78 °C'],
  ['-40 celsius to fahrenheit', '-40 °F'],
  ['how many feet are in a mile?', '5,280 ft'],
  ['12 in in cm', '30.48 cm'],
  ['5 ft 10 in cm', '177.8 cm'],
  ['how many ounces in 1 1/2 cups', '12 US fl oz'],
  ['1,500 POUNDS to KG', '680.39 kg'],
  ['5 mW in W', '0.005 W'],
  ['5 MW in W', '5,000,000 W'],
  ['half of 90', '45'],
  ['two thirds of 90', '60'],
  ['15% tip on 84', '12.60'],
  ['20 is what percent of 80', '25%'],
  ['percent change from 50 to 75', '50%'],
  ['average of 3, 4 and 8', '5'],
  ['split £84 between 3', '28'],
  ['500mb to gb', '0.5 GB'],
  ['8 Mb in MB', '1 MB'],
  ['100 Mbps to MB/s', '12.5 MB/s'],
  ['32 psi to bar', '2.206 bar'],
  ['180cm in feet and inches', '5 ft 10.9 in'],
  ['5\'10" in cm', '177.8 cm'],
  ['11 st 4 in kg', '71.67 kg'],
  ['10km->mi', '6.214 mi'],
  ['tokyo time', '21:00'],
  ['time in PST', '04:00'],
  ['time in UTC+5:30', '17:30'],
  ['3pm London in New York', '10:00'],
  ['15:00 CET to ist', '19:30'],
  ["if it's 9am in Sydney, what time is it in Paris", '23:00'],
  ['time difference between London and Tokyo', '9 h'],
  ['days until Christmas', '353 days'],
  ['days between 1 March 2027 and 2027-04-01', '31 days'],
  ['days since christmas', '12 days'],
  ['what day is July 4th 2027', 'Sunday, 4 July 2027'],
  ['90 days from today', 'Tuesday, 6 April 2027'],
  ['how far is Paris from Rome', '1,100 km'],
  ['what time is it in Tokyo?', '21:00'],
  ['time in são paulo right now', '09:00'],
])('%s', async (question, value) => {
  expect((await exact(question))?.blocks[0].payload.value).toBe(value);
});

test.each([
  'what happened on 9/11',
  'what is 9/11',
  '1939-1945',
  'what is time',
  'what is weather',
  'temperature of the sun',
  'how many people live in Paris',
  'how many days in Rome',
  'life in pounds',
  'all in all',
  'bad weather',
  'temperature in Mars',
  'weather in Mars',
  'tea time',
  'reading time',
  'how far is Mars from Jupiter',
  'how long until the election',
  'days until 31 February',
  'Sales forecast',
  'temperature for turkey',
  'time in the Middle Ages',
  'why is the weather in Britain so wet',
])('"%s" only looks like a card', async (question) => {
  expect(await exact(question)).toBeUndefined();
});

test('a decimal comma is read by the locale', async () => {
  expect((await exact('1,5 km in m', { locale: 'de-DE' })).blocks[0].payload.value).toBe('1.500 m');
  expect((await exact('1.500 m in km', { locale: 'de-DE' })).blocks[0].payload.value).toBe('1,5 km');
});

test('5/3 is read as the asker’s region writes it', async () => {
  expect((await exact('days until 5/3/2027', { locale: 'en-GB' })).sentence).toContain('58 days');
  expect((await exact('days until 5/3/2027', { locale: 'en-US' })).sentence).toContain('117 days');
});

test.each([
  ['C$100 in USD', 'en-GB', '1 CAD'],
  ['A$50 to euros', 'en-GB', '1 AUD'],
  ['R$ 200 in dollars', 'en-GB', '1 BRL'],
  ['EUR 100 in GBP', 'en-GB', '1 EUR'],
  ['£1k in euros', 'en-GB', '1 GBP'],
  ['$20 in euros', 'en-CA', '1 CAD'],
  ['$20 in CAD', 'en-CA', '1 USD'],
])('"%s" on a %s phone starts from %s', async (question, locale, rate) => {
  expect((await exact(question, { locale })).blocks[0].payload.detail).toMatch(new RegExp(`^${rate} =`));
});

test.each([
  ['5 km in miles', 'and in feet?', '16,404.2 ft'],
  ['20 pesos in euros', 'Mexican Peso', 'MX$20'],
  ['Where is Lisbon?', 'what time is it there', 'Lisbon, Portugal'],
  ['tokyo time', 'what about Paris', 'Paris, France'],
])('after "%s", "%s" is a card too', async (first, followUp, said) => {
  const { answer } = await ana.ask(followUp, { parentId: (await ana.ask(first)).id });
  expect(answer.blocks[0].payload.text).toContain(said);
});

test('no string of a card’s own words makes it throw', async () => {
  const word = fc.constantFrom(
    ...'what is time days until in to from of 3pm 25:61 1/0 0 -5 1e999 99999999999 % $ C$ ft ° UTC+14 Oslo 31.2.2027 years and half weather constructor'.split(
      ' ',
    ),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(word, { minLength: 1, maxLength: 6 }), async (words) => {
      expect((await exact(words.join(' ')))?.sentence ?? '').not.toMatch(/NaN|undefined\b(?! or)|Invalid/);
    }),
    { seed: 3, numRuns: 200 },
  );
});

test('a greeting is not searched for', async () => {
  expect((await ana.ask('Hello!')).answer).toMatchObject({ sources: [], suggestions: { length: 3 } });
});

test('a pint is the asker’s own unless it is named', async () => {
  expect((await exact('1 pint in ml', { locale: 'en-GB' })).sentence).toBe('1 UK pint is **568.26 ml**.');
  expect((await exact('1 US pint in ml', { locale: 'en-GB' })).sentence).toBe('1 US pint is **473.18 ml**.');
  expect((await exact('1 pint in ml', { locale: 'en-US' })).sentence).toBe('1 US pint is **473.18 ml**.');
});

test.each([
  ['weather in Riga next wednesday', 'Wednesday'],
  ['weather in Riga next week', 'Monday'],
  ['weather in Riga the day after tomorrow', 'Friday'],
])('"%s" is not answered as if it were today', async (question, day) => {
  expect((await exact(question)).sentence).toMatch(new RegExp(`^(?:The forecast does not reach )?${day} `));
});

test('sums without a result say so', async () => {
  for (const sum of ['1/0', '9^9^9']) expect((await exact(sum)).sentence).toContain('no result');
});

test('sums agree with integer arithmetic', () => {
  const natural = fc.bigInt({ min: 0n, max: 10n ** 12n });
  fc.assert(
    fc.property(natural, natural, natural, (a, b, c) => {
      expect(evaluate(`${a} − ${b} × (${c} + 1)`).toFixed()).toBe(String(a - b * (c + 1n)));
    }),
    { seed: 1 },
  );
});

test('money is converted at the dated rate, and a shared name is asked about', async () => {
  const { rates, fetchedAt } = await ana.json('/rates');
  for (const question of ['$1,000 to yen', 'how much is 1000 usd in JPY', 'how many japanese yen is 1k dollars']) {
    const [block] = (await exact(question)).blocks;
    expect(block.payload.value).toBe(`¥${Math.round(1000 * rates.JPY).toLocaleString('en')}`);
    const [, date] = /Rates as of (\d+ \w+ \d{4})/.exec(block.payload.detail);
    expect(Date.parse(`${date} UTC`)).toBe(Date.parse(fetchedAt.slice(0, 10)));
  }
  expect((await exact('20 pesos in euros')).sentence).toMatch(/^Which currency.*MXN/);
});

describe('weather', () => {
  test('asks for the place, then names it with the forecast’s time', async () => {
    const first = await ana.ask('do I need a coat today');
    expect(first.answer.blocks).toMatchObject([{ payload: { text: expect.stringMatching(/^Which place/) } }]);
    expect(first.final.expiresAt).toBeUndefined();

    const second = await ana.ask('in reykjavik', { parentId: first.id });
    expect(second.answer.blocks[0].payload.text).toMatch(/^Now in Reykjav.k, Iceland: \*\*14 °C.*09:15 local time/);
    expect(second.answer.sources[0].publisher).toBe('Open-Meteo');
    expect(Date.parse(second.final.expiresAt) - Date.now()).toBeLessThanOrEqual(3_600_000);

    const third = await ana.ask('and tomorrow?', { parentId: second.id, locale: 'en-US' });
    expect(third.answer.blocks[0].payload.text).toMatch(/Iceland: \*\*rainy\*\*, 43 to 54 °F, with a 90% chance/);
  });

  test('a failing service is an error, not a guess', async () => {
    meteoWorks = false;
    expect((await ana.ask('Oslo weather')).final).toMatchObject({ type: 'error', code: 'failed' });
  });
});

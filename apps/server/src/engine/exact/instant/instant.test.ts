import * as fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { listenOnLoopback } from '../../../../testing/loopback.ts';
import { startModelStandIn } from '../../../../testing/model-stand-in.ts';
import { startServer } from '../../../../testing/server.ts';
import { instantCard } from './instant.ts';

const now = new Date('2027-01-06T12:00:00Z');
const dayFromNow = (ahead) => new Date(Date.now() + ahead * 86_400_000).toISOString().slice(0, 10);
let server, meteo, model, ana;
let meteoWorks = true;

beforeAll(async () => {
  meteo = await listenOnLoopback((_request, response, url) => {
    if (!meteoWorks) return response.writeHead(400).end('{"error":true,"reason":"No data"}');
    const time = [0, 1].map(dayFromNow);
    const temperature = Number(url.searchParams.get('latitude')) - 50;
    const current = { time: `${time[0]}T09:15`, temperature_2m: temperature, weather_code: 3 };
    const daily = {
      time,
      weather_code: [3, 63],
      temperature_2m_max: [15, 12],
      temperature_2m_min: [8, 6],
      precipitation_probability_max: [10, 90],
    };
    const hours = time.flatMap((day) =>
      Array.from({ length: 24 }, (_, h) => `${day}T${String(h).padStart(2, '0')}:00`),
    );
    const hourly = { time: hours, weather_code: hours.map(() => 71), temperature_2m: hours.map(() => 7) };
    return response.end(JSON.stringify({ current, daily, ...(url.searchParams.has('hourly') && { hourly }) }));
  });
  model = await startModelStandIn();
  server = await startServer({
    WEATHER_URL: meteo.url,
    MODEL_URL: model.url,
    MODEL_NAME: 'stand-in',
    ASKS_PER_10_MIN: '99',
  });
  ana = await server.signIn();
});
afterAll(() => Promise.all([server.close(), meteo.close(), model.close()]));

const exact = (text, asker = {}) => instantCard(text, { now, ...asker }, server.services);
const valueOf = async (text, asker) => (await exact(text, asker))?.blocks?.[0].payload.value;

test.each([
  ['10 divided by 1/2', '20'],
  ['10 ÷ ½', '20'],
  ['1/2 / 1/4', '2'],
  ['3 / 1 1/2', '2'],
  ['add 15% to 200', '230'],
  ['take 15% off 200', '170'],
  ['100 + 10% + 10%', '121'],
  ['sum of 1 to 100', '5,050'],
  ['sum of 1 and 100', '101'],
  ['What’s 15% of 80', '12'],
  ['1,250.50 + 0.1+0.2', '1,250.8'],
  ['-2^2 - 3', '-7'],
  ['2^10/4', '256'],
  ['(3+4)x2', '14'],
  ['square root of 144', '12'],
  ['√16 + 9', '13'],
  ['123456789 times 987654321', '121,932,631,112,635,269'],
  ['2.5 million / 4', '625,000'],
  ['10/3', '3.333333333'],
  ['5!', '120'],
  ['20 percent off 85', '68'],
  ['half of 90', '45'],
  ['2/3 of 90', '60'],
  ['15% tip on 84', '12.60'],
  ['20 is what percent of 80', '25%'],
  ['percent change from 50 to 75', '50%'],
  ['average of 3, 4 and 8', '5'],
  ['split £84 between 3', '28'],
  ['−5 °C in °F', '23 °F'],
  ['32 degrees fahrenheit to celsius', '0 °C'],
  ['Convert 100F to C', '37.78 °C'],
  ['1½ cups in ml', '354.88 ml'],
  ['how many tablespoons in a cup', '16 US tbsp'],
  ['how many ounces in 1 1/2 cups', '12 US fl oz'],
  ['24 hours in days', '1 day'],
  ['1,5 km in m', '1,500 m'],
  ['how many feet are in a mile?', '5,280 ft'],
  ['12 in in cm', '30.48 cm'],
  ['5 ft 10 in cm', '177.8 cm'],
  ['5 ft 10 in in cm', '177.8 cm'],
  ['5\'10" in cm', '177.8 cm'],
  ['11 st 4 in kg', '71.67 kg'],
  ['180cm in feet and inches', '5 ft 10.9 in'],
  ['1,500 POUNDS to KG', '680.39 kg'],
  ['50 m2 in square feet', '538.2 ft²'],
  ['100 km per hour in mph', '62.14 mph'],
  ['5 mW in W', '0.005 W'],
  ['5 MW in W', '5,000,000 W'],
  ['500mb to gb', '0.5 GB'],
  ['8 Mb in MB', '1 MB'],
  ['100 Mbps to MB/s', '12.5 MB/s'],
  ['32 psi to bar', '2.206 bar'],
  ['10km->mi', '6.214 mi'],
  ['tokyo time', '21:00'],
  ['time in PST', '04:00'],
  ['time in UTC+5:30', '17:30'],
  ['time in são paulo right now', '09:00'],
  ['3pm London in New York', '10:00'],
  ['9:00 PST to CET', '18:00'],
  ["if it's 9am in Sydney, what time is it in Paris", '23:00'],
  ['time difference between London and Tokyo', '9 h'],
  ['days until Christmas', '353 days'],
  ['days since christmas', '12 days'],
  ['days between 1 March 2027 and 2027-04-01', '31 days'],
  ['days between 1 March and 1 April 2030', '31 days'],
  ['what day is 4 July 2027', 'Sunday, 4 July 2027'],
  ['90 days from today', 'Tuesday, 6 April 2027'],
  ['10 days ago', 'Sunday, 27 December 2026'],
  ['90 days from 1 March 2027', 'Sunday, 30 May 2027'],
  ['1 month after jan 31', 'Sunday, 28 February 2027'],
  ['1 month before march 31 2027', 'Sunday, 28 February 2027'],
  ['what day is 1 year after feb 29 2028', 'Wednesday, 28 February 2029'],
  ['what date is it in a week', 'Wednesday, 13 January 2027'],
  ['what day is the day after tomorrow', 'Friday, 8 January 2027'],
  ['2 weeks from now', 'Wednesday, 20 January 2027'],
  ['what day was dec 25', 'Friday, 25 December 2026'],
  ['weeks until june 1', '20 weeks and 6 days'],
  ['how many pints in a uk gallon', '8 UK pints'],
  ['1 imperial pint in oz', '20 UK fl oz'],
  ['1 gram calorie in joules', '4.184 joules'],
  ['how far is Paris from Rome', '1,100 km'],
])('%s', async (question, value) => {
  expect(await valueOf(question)).toBe(value);
});

test.each([
  ['1,5 km in m', 'de-DE', '1.500 m'],
  ['1.500 m in km', 'de-DE', '1,5 km'],
  ['1,125 * 2', 'de-DE', '2,25'],
  ['1,000 usd to eur', 'de-DE', undefined],
  ['1.000 euro in dollar', 'en-US', undefined],
  ['2.500 * 4', 'en-US', undefined],
  ['2.125 * 4', 'en-US', '8.5'],
  ['2.500 * 4', 'de-DE', '10.000'],
  ['1.500 + 2.5', 'de-DE', undefined],
  ['2:30 london to tokyo', 'en-US', undefined],
  ['2:30 london to tokyo', 'de-DE', '11:30'],
  ['days until 5/3/2027', 'en-PH', '117 days'],
  ['days until 5/3/2027', 'zh-CN', undefined],
  ['days until 5 March', 'zh-CN', '58 days'],
  ['1 US pint in oz', 'en-GB', '16 US fl oz'],
  ['1.500 * 2', 'fr-FR', undefined],
  ['days until 5/3/2027', 'en-GB', '58 days'],
  ['days until 5/3/2027', 'en-US', '117 days'],
  ['1 gallon in litres', 'en-GB', '4.546 l'],
  ['1 gallon in litres', 'en-US', '3.785 l'],
  ['1 US gallon in litres', 'en-GB', '3.785 l'],
  ['1 gallon in litres', 'en-CA', undefined],
  ['1 cup in ml', 'en-AU', '250 ml'],
])('"%s" on a %s phone', async (question, locale, value) => {
  expect(await valueOf(question, { locale })).toBe(value);
});

test.each([
  'what is 9/11',
  '1939-1945',
  '1-800-222-1222',
  '6/2(1+2)',
  '2^1/2',
  '5.10 ft in cm',
  '2.30 hours in minutes',
  'what day is next friday',
  '-3 squared',
  '2x + 3',
  '5x - 2 =',
  '20% of 50 + 10',
  'what is 5+5!',
  'what day was 9/11',
  'what date is the sat',
  'what day is monday march 3',
  'what date is 1.5 months from now',
  'how long until 5pm tomorrow',
  'how long until tonight',
  'days until wednesday',
  'days between jan 1 and march 1',
  '1 calorie in joules',
  '9 am to pm',
  '16 Gb to mb',
  '3:30 + 1:45',
  'half of 90 + 10',
  'square root of 16 + 9',
  'average of 3,4 and 8',
  '$20 + €5',
  '5-10 km in miles',
  '1/2 million usd to eur',
  '5 nm in km',
  '5 days before christmas',
  'what about 50?',
  'and in yen?',
  'what is time',
  'what is weather',
  'how many days in Rome',
  'how many days in a month',
  'all in all',
  'nice weather',
  'bath time',
  'reading time',
  'midnight in Paris',
  'weather in Mars',
  'weather in Rome in March',
  'weather in Boston tomorrow night',
  'how far is Mars from Jupiter',
  'how long until the election',
  'days until March',
  'days until 31 February',
  'Sales forecast',
  'time in the Middle Ages',
])('"%s" gets no card without the model', async (question) => {
  expect((await exact(question))?.blocks).toBeUndefined();
});

test.each([
  ['C$100 in EUR', 'en-GB', '100 CAD in EUR'],
  ['R$ 200 in dollars', 'en-GB', '200 BRL in USD'],
  ['EUR 100 in pounds', 'en-US', '100 EUR in GBP'],
  ['£1k in euros', 'en-GB', '1,000 GBP in EUR'],
  ['usd/gbp', 'en-GB', '1 USD in GBP'],
  ['$20 in euros', 'en-CA', '20 CAD in EUR'],
  ['$20 in CAD', 'en-CA', '20 USD in CAD'],
  ['$20 AUD to yen', 'en-US', '20 AUD in JPY'],
  ['$500 in dollars', 'es-MX', '500 MXN in USD'],
  ['$20 in pesos', 'es-MX', '20 USD in MXN'],
])('"%s" on a %s phone is read as %s', async (question, locale, label) => {
  expect((await exact(question, { locale })).blocks[0].payload.label).toBe(label);
});

test('a shared name is the place near the asker', async () => {
  expect(await valueOf('time in Victoria', { timeZone: 'America/Vancouver' })).toBe('04:00');
  expect(await valueOf('time in Victoria', { town: 'Geelong' })).toBe('23:00');
});

test.each(['time in Victoria', 'time in Georgia', 'weather in Springfield', '20 pesos in euros', '2 tons in kg'])(
  '"%s" is asked about, and each choice gets its own card',
  async (question) => {
    const { answer } = await ana.ask(question);
    expect(answer.blocks).toMatchObject([{ payload: { text: expect.stringMatching(/^Which do you mean/) } }]);
    const cards = await Promise.all(answer.suggestions.map((choice) => exact(choice)));
    expect(new Set(cards.flatMap((card) => card.sentence ?? [])).size).toBe(Math.max(2, cards.length));
  },
);

test('no string of a card’s own words makes it throw', async () => {
  const word = fc.constantFrom(
    ...'what is time days until ago in to from of 3pm 25:61 1/0 0 -5 1,5 1e999 99999999999 % + $ eur ft m ° UTC+14 Oslo 31.2.2027 years and half weather constructor'.split(
      ' ',
    ),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(word, { minLength: 1, maxLength: 6 }), async (words) => {
      expect((await exact(words.join(' ')))?.sentence ?? '').not.toMatch(/NaN|undefined|Invalid|∞/);
    }),
    { seed: 3, numRuns: 500 },
  );
});

describe('tools', () => {
  /** The model makes these calls, and then answers. */
  async function askWith(text, calls, more = {}) {
    const toolCalls = calls.map(([name, input]) => ({ name, input }));
    model.play({ reply: ({ toolResults }) => (toolResults.length > 0 ? 'Here it is.' : { toolCalls }) });
    const asked = await ana.ask(text, more);
    return {
      ...asked,
      cards: asked.answer.blocks.slice(1),
      results: model.requests.findLast(({ toolResults }) => toolResults.length).toolResults,
    };
  }

  test('a conversion within a sentence gets a step, and its card under the opening', async () => {
    const { answer, results } = await askWith('I weigh 70 kg, what is that in pounds?', [
      ['convert', { amount: 70, from: 'kg', to: 'pounds' }],
    ]);
    expect(answer.blocks).toMatchObject([
      { payload: { text: 'Here it is.' } },
      { payload: { label: '70 kg', value: '154.32 lb' } },
    ]);
    expect(answer.steps.at(-1)).toMatchObject({ tool: 'convert', status: 'done' });
    expect(results[0]).toContain('154.32 lb');
  });

  test.each([
    ['what is 140/90', '1.555555556'],
    ['1939 - 1945', '-6'],
    ['90210-1234', '88,976'],
  ])('"%s" is the model’s to read, and a sum without one', async (text, value) => {
    model.play({ reply: 'It is no sum.' });
    expect((await ana.ask(text)).answer.blocks).toMatchObject([{ payload: { text: 'It is no sum.' } }]);
    expect(await valueOf(text)).toBe(value);
  });

  test.each(['140/90=', '140 / 90', '1400/900'])('"%s" needs no model', async (text) => {
    expect((await ana.ask(text)).answer.blocks.at(-1).payload.value).toBe('1.555555556');
  });

  test('follow-ups to a conversion are the model’s to read', async () => {
    const { rates } = await ana.json('/rates');
    const inYen = (amount) => [['convert', { amount, from: 'USD', to: 'JPY' }]];
    const first = await ana.ask('$20 in euros');
    const second = await askWith('and in yen?', inYen(20), { parentId: first.id });
    const { cards, final } = await askWith('what about 50?', inYen(50), { parentId: second.id });
    expect(model.requests.at(-1).prompt).toContain('20 USD in JPY');
    expect(cards).toMatchObject([{ payload: { value: `¥${Math.round(50 * rates.JPY).toLocaleString('en')}` } }]);
    expect(Date.parse(final.expiresAt) - Date.now()).toBeLessThanOrEqual(3_600_000);
  });

  test('a lone sum has a card, several have none, and a bad one is explained', async () => {
    const lone = await askWith('a pizza and a tip', [['calculate', { expression: '40 + 15%' }]]);
    expect(lone.cards).toMatchObject([{ payload: { label: '40 + 15%', value: '46' } }]);
    const sums = ['12*3', '36+4', 'x + 1', '40 + 15%'].map((expression) => ['calculate', { expression }]);
    const { cards, results } = await askWith('three pizzas, delivery and a tip', sums);
    expect(cards).toEqual([]);
    expect(results[3]).toContain('46');
    expect(results[2]).toContain('no number');
  });

  test('an ambiguous place goes back with its choices, and a time is never cached', async () => {
    const { cards, results, final } = await askWith('when can I ring my aunts', [
      ['time', { place: 'Victoria' }],
      ['time', { place: 'Asia/Tokyo', at: '9:00', from: 'London', date: '2027-07-01' }],
      ['dates', { from: '2027-07-01', to: null, days: 30 }],
    ]);
    expect(results[0]).toMatch(/British Columbia.*Australia/);
    expect(cards.map(({ payload }) => payload.value)).toEqual(['17:00', 'Saturday, 31 July 2027']);
    expect(final.expiresAt).toBeUndefined();
  });

  test('a forecast comes with its source, and the model gets the night’s hours', async () => {
    const { answer, cards, results } = await askWith('weather in Boston tomorrow night', [
      ['weather', { place: 'Boston', date: dayFromNow(1) }],
    ]);
    const { n } = answer.sources.find(({ publisher }) => publisher === 'Open-Meteo');
    expect(cards[0]).toMatchObject({
      type: 'weather',
      payload: { place: expect.stringContaining('Massachusetts') },
      sourceRefs: [n],
    });
    expect(results[0]).toContain(`${dayFromNow(1)} 21:00: Snow, 7°`);
  });

  test('with no place known, the phone’s town is offered and then used', async () => {
    const { answer, cards } = await askWith('can I hang the washing out', [['weather', {}]]);
    expect([cards, answer.notices.map(({ code }) => code)]).toEqual([[], ['needs-location']]);
    const again = await askWith('can I hang the washing out', [['weather', { place: '' }]], { near: 'Porto' });
    expect(again.cards[0].payload.place).toBe('Porto, Portugal');
  });
});

describe('instant weather', () => {
  test('asks for the place, or names it with the forecast’s time', async () => {
    const { answer, final } = await ana.ask('do I need a coat today');
    expect(answer.notices.map(({ code }) => code)).toContain('needs-location');
    expect(final.expiresAt).toBeUndefined();

    const named = await ana.ask('will it rain in reykjavik tomorrow', { locale: 'en-US' });
    expect(named.answer.blocks[0].payload.text).toMatch(
      /Iceland: \*\*rain\*\*, 43 to 54 °F, with a 90%.*09:15.* \[1\]$/,
    );
  });

  test('a failing service is an error, not a guess', async () => {
    meteoWorks = false;
    expect((await ana.ask('Oslo weather')).final).toMatchObject({ type: 'error', code: 'failed' });
  });
});

import type { Page } from '@playwright/test';
import type { AnswerEvent, Block, Source } from '@visual-ai-answer/contract';
import sharp from 'sharp';

const passage =
  'Machu Picchu stands on a ridge above the Urubamba valley in southern Peru. Most scholars hold that the Incas built it around 1450 as an estate for the emperor Pachacuti. It was left about a century later.';
const supporting = 'the Incas built it around 1450';
const start = passage.indexOf(supporting);

export const sources: Source[] = [
  {
    n: 1,
    title: 'Machu Picchu',
    url: 'https://example.org/machu-picchu',
    publisher: 'Example Encyclopedia',
    passage,
    date: '2026-03-14',
    licence: 'CC BY-SA 4.0',
  },
  {
    n: 2,
    title: 'Pachacuti',
    url: 'https://example.org/pachacuti',
    publisher: 'Example Histories',
    passage: 'Pachacuti took power in 1438.',
    date: null,
  },
];

const opening = 'The **Incas**, around **1450**, most likely as an estate for the emperor Pachacuti [1].';
const unsourced = 'Its walls were once painted red.';
const plain = { icon: '', sourceRefs: [] };

export const blocks: Block[] = [
  {
    ...plain,
    type: 'text',
    id: 'opening',
    payload: { text: opening },
    claims: [
      { text: opening, support: [{ n: 1, marks: [[start, start + supporting.length]], found: ['figures', 'names'] }] },
    ],
  },
  {
    ...plain,
    type: 'photo',
    id: 'photo',
    payload: {
      url: '/media/sample',
      width: 960,
      height: 540,
      credit: 'Sample picture · CC0',
      sourceUrl: 'https://example.org/picture',
      title: 'Machu Picchu',
      caption: 'Cusco Region, Peru',
    },
  },
  {
    ...plain,
    type: 'facts',
    id: 'facts',
    payload: {
      facts: [
        { label: 'Altitude', value: '2,430 m' },
        { label: 'Built', value: 'c. 1450' },
        { label: 'From Cusco', value: '80 km' },
      ],
    },
  },
  {
    ...plain,
    type: 'timeline',
    id: 'timeline',
    payload: {
      events: [
        { date: '1438', label: 'Pachacuti takes power [2]', detail: '' },
        { date: 'c. 1450', label: 'The estate is built on the ridge [1][2]', detail: 'Terraces come first.' },
        { date: '1911-07-24', label: 'Hiram Bingham makes it known abroad [1]', detail: '' },
      ],
    },
  },
  {
    ...plain,
    type: 'map',
    id: 'map',
    sourceRefs: [1],
    payload: {
      center: [-74, -13],
      zoom: 5,
      markers: [
        { label: 'Machu Picchu', lon: -72.545, lat: -13.163 },
        { label: 'Lima', lon: -77.03, lat: -12.05 },
        { label: 'Lake Titicaca', lon: -69.4, lat: -15.8 },
      ],
    },
  },
  {
    ...plain,
    type: 'text',
    id: 'detail',
    icon: 'landmark',
    title: 'How it was built',
    payload: {
      text: `Stones were cut to fit *without* mortar [1]. ${unsourced}\n\n- Terraces drain the rain\n- Walls lean inwards`,
    },
    claims: [{ text: unsourced, support: [] }],
  },
  {
    ...plain,
    type: 'comparison',
    id: 'comparison',
    payload: {
      columns: ['Machu Picchu', 'Cusco'],
      rows: [
        {
          label: 'Altitude',
          cells: [
            { text: '2,430 m [1]', bar: 0.71 },
            { text: '3,399 m', bar: 1 },
          ],
        },
        { label: 'Setting', cells: [{ text: 'Ridge' }, { text: 'Valley' }] },
      ],
    },
  },
  {
    ...plain,
    type: 'steps',
    id: 'steps',
    payload: {
      steps: [
        { title: 'Take the train', text: 'Ride from Cusco to Aguas Calientes [1].' },
        { text: 'Walk or take the bus up to the gate.' },
      ],
    },
  },
  {
    ...plain,
    type: 'weather',
    id: 'weather',
    payload: {
      place: 'Cusco, Peru',
      localTime: '2027-01-06T09:00',
      unit: 'C',
      now: { sky: 'partlyCloudy', temperature: 12, feelsLike: 10 },
      days: [
        { date: '2027-01-06', sky: 'rain', high: 18, low: 7, rainChance: 80 },
        { date: '2027-01-07', sky: 'clear', high: 21, low: 9, rainChance: null },
      ],
    },
  },
  {
    ...plain,
    type: 'result',
    id: 'result',
    payload: { label: '2,430 metres', value: '7,972 feet', detail: '1 m = 3.2808 ft' },
  },
  {
    ...plain,
    type: 'help',
    id: 'help',
    payload: {
      text: 'Altitude sickness can be serious.',
      contacts: [
        { label: 'Emergency', phone: '105' },
        { label: 'Find a clinic', url: 'https://example.org/clinics' },
      ],
    },
  },
  {
    ...plain,
    type: 'tripOffer',
    id: 'offer',
    payload: { destination: { name: 'Cusco, Peru', lon: -71.97, lat: -13.53, osmId: null }, days: 3 },
  },
  {
    ...plain,
    type: 'story',
    id: 'story',
    payload: {
      id: 'story',
      title: 'Sample story: new trail opens',
      imageUrl: null,
      publisher: 'Example News',
      publishedAt: '2027-01-05T09:00:00Z',
      outlets: 2,
    },
  },
  {
    ...plain,
    type: 'coverage',
    id: 'coverage',
    payload: {
      outlets: [
        {
          publisher: 'Example News',
          articles: [
            {
              title: 'New trail opens',
              url: 'https://example.org/trail',
              publishedAt: '2027-01-05T09:00:00Z',
              extract: 'A sample extract.',
            },
          ],
        },
      ],
    },
  },
];

const events: AnswerEvent[] = [
  { type: 'sources', sources },
  ...blocks,
  { type: 'suggestions', suggestions: ['Who was Pachacuti?', 'Why was it abandoned?'] },
  { type: 'done', status: 'complete' },
];

/** Answers every question with one block of each type, in the server's wire format. No real answer has them all. */
export async function serveGallery(page: Page): Promise<void> {
  const picture = await sharp({ create: { width: 960, height: 540, channels: 3, background: '#5b8a72' } })
    .png()
    .toBuffer();
  const body = events.map((event, index) => `id: ${index + 1}\ndata: ${JSON.stringify(event)}\n\n`).join('');
  await page.route('**/media/sample', (route) => route.fulfill({ contentType: 'image/png', body: picture }));
  await page.route('**/answers', (route) => route.fulfill({ contentType: 'text/event-stream', body }));
}

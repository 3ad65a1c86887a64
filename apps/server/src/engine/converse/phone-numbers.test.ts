import { expect, it } from 'vitest';
import { textBlock } from '../compose/text-block.ts';
import { callablesIn } from './phone-numbers.ts';

const zones = {
  US: 'America/Chicago',
  GB: 'Europe/London',
  DE: 'Europe/Berlin',
  ES: 'Europe/Madrid',
  FR: 'Europe/Paris',
};
const sourceOf = (passage: string, url = 'https://example.org/', n = 1) => ({
  n,
  title: '',
  url,
  publisher: '',
  passage,
  date: null,
});

async function dialled(text: string, passage: string, country: keyof typeof zones, url?: string, usersWords = '') {
  const found = await callablesIn(textBlock(text), [sourceOf(passage, url)], { timeZone: zones[country], usersWords });
  return found.map(({ dial }) => dial);
}

it.each([
  ['US', 'Call **1-800-222-1222**, 24/7 [1].', 'Poison Help: (800) 222-1222', ['18002221222']],
  ['US', 'Call (202) 456-1111 (9 to 5).', 'Comments: 202-456-1111', ['2024561111']],
  ['FR', 'ISBN 0-14-044913-2, tél. 01-40-20-53-17.', 'Tél. 01 40 20 53 17', ['0140205317']],
  ['US', 'Ring +44 (0)20 7219 3000.', 'Switchboard +44 20 7219 3000', ['+442072193000']],
  [
    'GB',
    'Ring 0800 111 999, 0300 123 3393 or 020 7219 3000.',
    'Gas: 0800 111 999; Mind: 0300 123 3393',
    ['0800111999', '03001233393'],
  ],
] as const)('in %s, makes the numbers of “%s” callable that a source has', async (country, text, passage, numbers) => {
  expect(await dialled(text, passage, country)).toEqual(numbers);
});

it.each([
  ['a premium rate', 'US', 'Call 1-900-555-0199.'],
  ['another country’s national number', 'US', 'Ring 020 7219 3000.'],
  ['a number with an extension', 'US', 'Call 202-456-1111 ext. 12.'],
  ['code', 'US', 'Write `202-456-1111`.\n\n```\n202-456-1111\n```'],
  ['an order number', 'US', 'Order 2024561111 has shipped.'],
  ['an ISBN', 'DE', 'ISBN 0-306-40615-2, ISBN-10: 0306406152, ISBN 0 306 40615 2'],
  ['an ISBN without its name', 'FR', 'Penguin, 0-14-044913-2.'],
  ['an ISBN that ends in X', 'DE', 'Ungar, 0-8044-2957-X.'],
  ['an amount', 'ES', 'Costó 912 345 678 euros.'],
  ['years, a date or a book', 'DE', 'Von 2024-2025, am 03.10.1990, ISBN 978-3-16-148410-0, Los 3011 2345.'],
] as const)('leaves %s alone, though a source has it', async (_, country, text) => {
  expect(await dialled(text, text, country)).toEqual([]);
});

it('does not take a foreign site’s national number for a local one', async () => {
  const text = 'Ring 020 7219 3000.';
  expect(await dialled(text, text, 'GB', 'https://www.parliament.uk/')).toEqual(['02072193000']);
  expect(await dialled(text, text, 'DE', 'https://www.parliament.uk/')).toEqual([]);
});

it('offers no call to a number that the user asks about, or that only their file has', async () => {
  const text = 'Many report 202-456-1111 as a fraud.';
  expect(await dialled(text, text, 'US', undefined, 'who is 2024561111')).toEqual([]);
  expect(await dialled(text, text, 'US', `attachment:pdf/${crypto.randomUUID()}`)).toEqual([]);
});

it('names the source that the block cites, with the number as that source writes it', async () => {
  const sources = [sourceOf('202-456-1111'), sourceOf('Tel. (202) 456 1111', undefined, 2)];
  const block = { ...textBlock('Call 202-456-1111 [2].'), sourceRefs: [2] };
  expect(await callablesIn(block, sources, { timeZone: zones.US, usersWords: '' })).toEqual([
    { text: '202-456-1111', dial: '2024561111', n: 2, quote: '(202) 456 1111' },
  ]);
});

import { expect, test } from 'vitest';
import { emailSchema, signInCodeSchema } from './auth.ts';
import { phoneSchema, type CountryCode } from './phone.ts';

test.each([
  [' Ana@Example.com ', 'ana@example.com'],
  ['\u200bana＠example．com\n', 'ana@example.com'],
  ["o'brien+trips@mail.example.co.uk", "o'brien+trips@mail.example.co.uk"],
  ['Jose\u0301@bücher.example', 'josé@bücher.example'],
])('%j is the email address %s', (typed, meant) => expect(emailSchema.parse(typed)).toBe(meant));

test.each([
  '',
  'ana',
  'ana@example',
  'a b@example.com',
  'a..b@example.com',
  'a@example.com, b@example.com',
  'a@example.com\r\nBcc: b@example.com',
  `${'a'.repeat(300)}@example.com`,
])('%j is no email address', (typed) =>
  expect(emailSchema.safeParse(typed).error?.issues).toMatchObject([{ message: expect.stringContaining('such as') }]),
);

test.each<[string, CountryCode?]>([
  ['+44 (0)20 7946 0958'],
  ['(+44) 20-7946-0958'],
  ['0044 20.7946.0958'],
  ['\u202a＋４４ 20 7946 0958\u202c'],
  ['020 7946 0958', 'GB'],
  ['+44 20 7946 0958', 'US'],
])('%j, in %s, is the London number', (typed, country) =>
  expect(phoneSchema(country).parse(typed)).toBe('+442079460958'),
);

test.each(['', '020 7946 0958', '+44 20', 'call +44 20 7946 0958'])('%j is no phone number', (typed) => {
  expect(phoneSchema().safeParse(typed).error?.issues[0]?.message).toContain('country code');
});

test('a code may be typed in groups', () => {
  expect(signInCodeSchema.parse(' 012-345 ')).toBe('012345');
  expect(signInCodeSchema.safeParse('12345').success).toBe(false);
});

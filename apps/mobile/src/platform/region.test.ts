import { answerRequestSchema } from '@visual-ai-answer/contract';
import { expect, test, vi } from 'vitest';
import { deviceLocale, deviceTimeZone } from './region.ts';

const device = vi.hoisted(() => ({}));
vi.mock('expo-localization', () => ({ getLocales: () => [device], getCalendars: () => [device] }));

test.each([
  ['GMT+1', 'en-GB-u-fw-mon', '+01:00', 'en-GB'],
  ['Etc/Unknown', 'en-US@posix', '-03:30', 'en-US'],
  [null, 'C', '-03:30', 'en'],
])('a device in %s and %s asks as %s and %s', (timeZone, languageTag, ...sent) => {
  Object.assign(device, { timeZone, languageTag });
  vi.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(210);
  const region = { timeZone: deviceTimeZone(), locale: deviceLocale() };
  const request = answerRequestSchema.parse({ id: crypto.randomUUID(), kind: 'ask', text: 'Why?', ...region });
  expect([request.timeZone, request.locale]).toEqual(sent);
});

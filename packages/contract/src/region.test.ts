import { expect, test } from 'vitest';
import { localeSchema, timeZoneSchema } from './region.ts';
import { utcOffsetMinutes } from './trips/clock.ts';

test.each([
  ['GMT+1', 60],
  ['GMT+01:00', 60],
  ['gmt-3', -180],
  ['UTC−03:30', -210],
  ['GMT+530', 330],
  ['+0545', 345],
  ['UTC+14', 840],
  ['GMT-00:00', 0],
  ['Etc/GMT+1', -60],
  ['Asia/Tokyo', 540],
])('the zone %s is %i minutes ahead, however often it is read', (written, minutes) => {
  const zone = timeZoneSchema.parse(written);
  expect([utcOffsetMinutes(Date.UTC(2027, 0), zone), timeZoneSchema.parse(zone)]).toEqual([minutes, zone]);
});

test.each(['GMT+25', 'GMT+1:75', 'Mars/Olympus', ''])('"%s" is no zone', (written) => {
  expect(timeZoneSchema.safeParse(written).success).toBe(false);
});

test.each([
  ['en_US.UTF-8', 'en-US'],
  ['en-US@posix', 'en-US'],
  ['sr_RS_#Latn', 'sr-RS'],
  ['zh-Hant-TW-u-ca-roc-fw-mon-mu-celsius', 'zh-Hant-TW-u-ca-roc-fw-mon-mu-celsius'],
])('the locale %s is %s', (written, tag) => expect(localeSchema.parse(written)).toBe(tag));

import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../../../testing/server.ts';
import { SECOND } from '../../base/time.ts';
import { entitiesReply, factsIn } from './facts.ts';
import { contactAdvice, QuotaError, sharedQuota } from './quota.ts';

test('servers on one database spend one quota', async () => {
  const server = await startServer({ OPERATOR_CONTACT: 'ana@example.com' });
  onTestFinished(() => server.close());
  const [first, second] = [sharedQuota(server.services.platform), sharedQuota(server.services.platform)];
  for (let sent = 0; sent < 25; sent++) await Promise.all([first(), second()]);
  await expect(second()).rejects.toBeInstanceOf(QuotaError);
  server.skipTime(20 * SECOND);
  await expect(first()).resolves.toBeUndefined();
});

test('a contact is asked for until there is an address, unless Wikipedia is off', () => {
  const asks = (OPERATOR_CONTACT) => contactAdvice({ OPERATOR_CONTACT, WIKIPEDIA_URL: 'https://wiki.example' }).length;
  expect([undefined, 'Ana', 'ana@example.com', 'https://example.com'].map(asks)).toEqual([1, 1, 0, 0]);
  expect(contactAdvice({})).toEqual([]);
});

const stated = (value, more = {}) => ({ rank: 'normal', mainsnak: { datavalue: { value } }, ...more });
const factsOf = (claims) =>
  factsIn(entitiesReply.parse({ entities: { Q1: { claims } } }).entities.Q1).map(({ value }) => value);

test.each([
  ['+1952-03-11T00:00:00Z', 11, ['11 Mar 1952']],
  ['+1712-02-30T00:00:00Z', 11, ['30 Feb 1712']],
  ['+1952-00-00T00:00:00Z', 11, ['1952']],
  ['+1952', 9, ['1952']],
  ['-0044-03-15T00:00:00Z', 11, ['44 BC']],
  ['+1801-00-00T00:00:00Z', 7, []],
])('the Wikidata time %s of precision %i reads %j', (time, precision, shown) => {
  expect(factsOf({ P569: [stated({ time, precision })] })).toEqual(shown);
});

test('a deprecated height, or that of a part, is not the height', () => {
  const metres = (amount) => ({ amount, unit: 'http://www.wikidata.org/entity/Q11573' });
  const heights = [
    stated(metres('+276'), { qualifiers: { P518: [{}] } }),
    stated(metres('+300'), { rank: 'deprecated' }),
    stated(metres('+330')),
  ];
  expect(factsOf({ P2048: heights })).toEqual(['330 m']);
});

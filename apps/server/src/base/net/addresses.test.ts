import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { clientOf, isPublicAddress } from './addresses.ts';
import { looksPrivate, PrivateAddressError, publicLookup } from './download-public.ts';

test.each(
  `0.0.0.0 10.1.2.3 100.64.0.1 127.0.0.1 169.254.0.1 172.31.0.1 192.168.1.1 198.18.0.1 224.0.0.1 255.255.255.255
   :: ::1 ::ffff:10.0.0.1 ::7f00:1 64:ff9b::a00:1 2002:a00:1:: fd00::1 fe80::1 fec0::1 ff02::1`.split(/\s+/),
)('%s is not public', (ip) => expect(isPublicAddress(ip)).toBe(false));

test.each(['172.32.0.1', '185.15.59.240', '::ffff:185.15.59.240', '2a02:ec80:300::1'])('%s is public', (ip) =>
  expect(isPublicAddress(ip)).toBe(true),
);

test.each([
  'http://2130706433/',
  'http://0x7f.1/',
  'http://[::1]/',
  'http://localhost./',
  'http://a.localhost/',
  'http://printer/',
  'ftp://example.com/',
])('%s is known to be private without a lookup', (url) => expect(looksPrivate(new URL(url))).toBe(true));

test.each([true, false])('a name that resolves to a private address is refused (all: %s)', async (all) => {
  await expect(promisify(publicLookup)('localhost', { all })).rejects.toThrow(PrivateAddressError);
});

test('one client is an IPv4 address however it is written, or an IPv6 /64', () => {
  expect(clientOf('::ffff:192.0.2.1')).toBe(clientOf('192.0.2.1:5000'));
  expect(clientOf('2001:db8:1:2::1')).toBe(clientOf('2001:db8:1:2:ffff::9'));
  expect(clientOf('2001:db8:1:2::1')).not.toBe(clientOf('2001:db8:1:3::1'));
});

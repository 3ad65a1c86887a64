import dns from 'node:dns';
import { syncBuiltinESMExports } from 'node:module';
import { expect, onTestFinished, test, vi } from 'vitest';
import { listenOnLoopback } from '../../../testing/loopback.ts';
import { downloadPublic, PrivateAddressError } from './download-public.ts';

test('a public-looking name that resolves to this machine is never connected to', async () => {
  const answer = vi.fn((_, response) => response.end('secret'));
  const inner = await listenOnLoopback(answer);
  onTestFinished(inner.close);
  vi.spyOn(dns, 'lookup').mockImplementation((_name, { all }, done) =>
    all ? done(null, [{ address: '127.0.0.1', family: 4 }]) : done(null, '127.0.0.1', 4),
  );
  syncBuiltinESMExports();
  const url = new URL(inner.url.replace('127.0.0.1', 'shop.test'));
  const options = { isTrusted: () => false, mayGoOutside: true, timeoutMs: 20_000, maxBytes: 100 };
  await expect(downloadPublic(url, options)).rejects.toThrow(PrivateAddressError);
  expect(answer).not.toHaveBeenCalled();
});

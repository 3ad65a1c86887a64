import { globSync, mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../../../testing/server.ts';

test('a file that is damaged while the server runs is built again, and /health says so until then', async () => {
  const pack = mkdtempSync(join(tmpdir(), 'sights-pack-'));
  writeFileSync(join(pack, 'sights.csv'), 'title,lat,lon,page_bytes,description\nVarnholt Castle,46.04,14.5,25000,');
  const server = await startServer({ PACK_DIR: pack });
  onTestFinished(() => server.close().then(() => rmSync(pack, { recursive: true })));
  const health = async () => (await server.anonymous.get('/health')).status;
  const search = () => server.services.places.packRowsAround({ lat: 46.04, lon: 14.5 }, 1);

  const [file] = globSync(join(server.dataDir, 'sights-*'));
  writeFileSync(file, Buffer.alloc(statSync(file).size, 'x'), { flag: 'r+' });
  expect(search).toThrow();
  expect(await health()).toBe(503);

  await expect.poll(health, { timeout: 60_000 }).toBe(200);
  expect(JSON.stringify(search())).toContain('Varnholt Castle');
});

import { afterAll, expect, test } from 'vitest';
import { startModelStandIn } from '../../../testing/model-stand-in.ts';
import { startServer } from '../../../testing/server.ts';
import { listReports } from './command.ts';

const model = await startModelStandIn({ reply: 'Marmalade cures everything.' });
const server = await startServer({ MODEL_URL: model.url });
afterAll(() => server.close().then(model.close));

const listed = (...args: string[]) => listReports(server.services.platform.config, args);

test('the operator reads a reported answer for as long as its user keeps it', async () => {
  const ana = await server.signIn('ana@example.com');
  const { id } = await ana.answer({ kind: 'skill', skill: 'write', text: 'About \u001b[2Jquince' });
  await ana.put(`/bookmarks/${id}`);
  await ana.post('/reports', { answerId: id, reason: 'other' });
  expect((await ana.post('/reports', { answerId: id, reason: 'wrong' })).status).toBe(204);

  expect(await listed()).toMatch(/^\S+ {2}Wrong or misleading\n {4}About .*quince[^]*Marmalade cures everything/);
  for (const absent of ['\u001b', 'Something else', 'ana@']) expect(await listed()).not.toContain(absent);
  expect(await ana.json('/me/export')).toMatchObject({ reports: [{ answerId: id, reason: 'wrong' }] });

  await ana.delete('/history');
  expect(await listed()).toContain('Marmalade');
  await ana.delete(`/bookmarks/${id}`);
  expect(await listed()).toMatch(/Wrong or misleading\n {4}Its user has since deleted/);
  await ana.delete('/me');
  expect(await listed()).toBe('No answer has been reported.');
});

test('a report needs a known reason and an answer of one’s own', async () => {
  const [ana, ben] = [await server.signIn(), await server.signIn()];
  const { id } = await ana.answer({ kind: 'skill', skill: 'write', text: 'Mine' });
  expect((await ana.post('/reports', { answerId: id, reason: 'my own words' })).status).toBe(400);
  expect((await ben.post('/reports', { answerId: id, reason: 'wrong' })).status).toBe(404);
  await expect(listed('many')).rejects.toThrow('Give one number');
});

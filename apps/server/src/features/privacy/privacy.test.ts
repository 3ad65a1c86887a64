import { privacyNotice } from '@visual-ai-answer/contract';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../../../testing/server.ts';
import { readConfig } from '../../base/settings/config.ts';
import { thirdParties } from '../../base/settings/third-parties.ts';

test('the privacy and deletion pages need no sign-in, and show the operator’s contact as text', async () => {
  const server = await startServer({ OPERATOR_CONTACT: 'Answers <privacy@example.com>' });
  onTestFinished(server.close);
  const read = async (path: string) => (await server.anonymous.get(path)).text();
  expect(await read('/privacy')).toContain('Answers &lt;privacy@example.com&gt;');
  expect(await read('/privacy')).toContain('no outside model or search service');
  expect(await read('/delete-account')).toContain('href="/app/settings"');
});

test('the notice names outside services, and not those on the server’s own machine', () => {
  const config = readConfig({ MODEL_URL: 'https://models.example.com/v1', SEARXNG_URL: 'http://127.0.0.1:8888' });
  const notice = JSON.stringify(privacyNotice({ thirdParties: thirdParties(config), operatorContact: null }));
  expect(notice).toMatch(/models\.example\.com: An AI model.*wikipedia\.org: Finds/);
  expect(notice).not.toContain('127.0.0.1');
});

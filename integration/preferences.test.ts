import { limits, type User } from '@visual-ai-answer/contract';
import { afterAll, expect, test } from 'vitest';
import { startSearchStandIn } from '../apps/server/testing/search-stand-in.ts';
import { filesHolding, type Phone } from './support/phone.ts';
import { setUp } from './support/set-up.ts';

const results = ['kept.example', 'www.spam.example'].map((host) => ({
  url: `https://${host}/lighthouses`,
  title: `Lighthouses at ${host}`,
  content: `A lighthouse is a tower with a lamp that guides ships, says ${host}.`,
}));
const search = await startSearchStandIn({ results });
afterAll(() => search.close());
const { model, server, newPhone } = await setUp({ SEARXNG_URL: search.url });

const QUESTION = 'What is a lighthouse?';
const aboutMe = { language: 'pt-BR', units: 'imperial', homeTown: 'Ouagadougou', style: 'Like a pirate' } as const;
const preferencesOn = (phone: Phone) => phone.data.store.values.get<User>('user')?.preferences;

test('changes made offline on two devices add up, and outlast a restart', async () => {
  const [phone, tablet] = [await newPhone(), await newPhone()];
  await phone.data.preferences.change({ style: 'Brief', block: ['old.example'] });
  await phone.sync();
  for (const device of [phone, tablet]) device.setOnline(false);
  await phone.data.preferences.change({ units: 'metric', style: ' ', block: ['https://WWW.One.example/a?b'] });
  await tablet.data.preferences.change({ homeTown: 'Leeds', block: ['two.example'], unblock: ['old.example'] });
  await phone.restart({ online: false });
  expect(preferencesOn(phone)).toMatchObject({ units: 'metric' });

  for (const device of [phone, tablet, phone]) {
    device.setOnline(true);
    await device.sync();
  }
  const blockedSites = ['one.example', 'two.example'];
  expect(preferencesOn(phone)).toEqual({
    units: 'metric',
    homeTown: 'Leeds',
    blockedSites,
    changedAt: expect.any(String),
  });
  expect(preferencesOn(tablet)).toEqual(preferencesOn(phone));
});

test('a change ends cached answers; About me reaches the model and no search; a blocked site is no source', async () => {
  const phone = await newPhone();
  const examplesIn = async (id: string) =>
    (await phone.shown(id))?.sources.map(({ url }) => url).filter((url) => url.includes('.example/'));
  const before = await phone.ask(QUESTION);
  expect(await examplesIn(before)).toEqual(results.map(({ url }) => url));
  await phone.data.preferences.change({ ...aboutMe, block: ['spam.example'] });

  const after = await phone.ask(QUESTION);
  expect(await examplesIn(after)).toEqual([results[0]?.url]);
  expect(model.requests.map(({ prompt }) => prompt).join()).toMatch(
    /Brazilian Portuguese.*imperial.*Ouagadougou.*Like a pirate/,
  );
  expect(JSON.stringify(search.requests)).not.toMatch(/Ouagadougou|pirate/);
  await phone.sync();
  expect(await phone.start({ kind: 'ask', text: QUESTION })).toBe(after);
});

test('a follow-up is not given what an earlier turn read on a site that is now blocked', async () => {
  const ana = await server.signIn();
  model.play({ reply: 'A lighthouse is a tower with a lamp that guides ships [1][2].' });
  const { id } = await ana.ask(QUESTION);
  await ana.patch('/me', { preferences: { block: ['spam.example'] } });
  const calls = model.requests.length;
  await ana.ask('Who says so?', { parentId: id });
  expect(model.requests[calls]?.prompt).toContain('says kept.example');
  expect(model.requests[calls]?.prompt).not.toContain('says www.spam.example');
});

test('they are in the export, in no shared page, and in no file once cleared or the account is deleted', async () => {
  const ana = await server.signIn();
  await ana.patch('/me', { preferences: { homeTown: 'Zanzibar', style: 'Sesquipedalian' } });
  const { id } = await ana.ask(QUESTION);
  expect(await ana.json('/me/export')).toMatchObject({ user: { preferences: { homeTown: 'Zanzibar' } } });
  const { url } = (await (await ana.post('/shares', { answerId: id })).json()) as { url: string };
  const page = await (await fetch(new URL(new URL(url, server.url).pathname, server.url))).text();
  expect(page).toContain(QUESTION);
  expect(page).not.toMatch(/Zanzibar|Sesquipedalian/);

  await ana.patch('/me', { preferences: { homeTown: null } });
  expect(filesHolding(server.dataDir, 'Zanzibar')).toEqual([]);
  await ana.delete('/me');
  expect(filesHolding(server.dataDir, 'Sesquipedalian')).toEqual([]);
});

test('a change that is not valid says why, and changes nothing', async () => {
  const phone = await newPhone();
  const { change } = phone.data.preferences;
  expect(await change({ block: ['not a site'] })).toMatchObject({
    failure: { message: 'Name a site such as example.com' },
  });
  await change({ block: Array.from({ length: limits.blockedSites }, (_, index) => `site${index}.example`) });
  expect(await change({ block: ['one-more.example'] })).toMatchObject({
    failure: { message: expect.stringContaining('200') },
  });
  expect(preferencesOn(phone)?.blockedSites).toHaveLength(limits.blockedSites);
  expect((await (await server.signIn()).patch('/me', { preferences: { language: 'no such' } })).status).toBe(400);
});

test('"near me" and the model’s ::nearby ask for a town, until the thread has one', async () => {
  const ana = await server.signIn();
  const needsTown = async (text: string, more = {}) =>
    (await ana.ask(text, more)).answer.notices.some(({ code }) => code === 'needs-location');
  expect(await needsTown('lighthouses near me')).toBe(true);
  expect(await needsTown('¿hay faros por aquí?')).toBe(false);
  model.play({ reply: 'Depende.\n\n::nearby\n' });
  expect(await needsTown('¿hay faros por aquí?', { refresh: true })).toBe(true);
  expect(await needsTown('lighthouses near me', { near: 'Whitby' })).toBe(false);
  expect(JSON.stringify(search.requests.at(-1))).toContain('Whitby');
});

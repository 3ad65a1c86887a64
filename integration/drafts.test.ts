import { draftOf, shareLinkSchema } from '@visual-ai-answer/contract';
import { expect, test } from 'vitest';
import type { Phone } from './support/phone.ts';
import { setUp } from './support/set-up.ts';

const { model, server, newPhone, email } = await setUp();

const note = { kind: 'skill', skill: 'write', text: 'A note' } as const;

async function textsOf(phone: Phone, id: string) {
  const answer = await phone.shown(id);
  const draft = answer && draftOf(answer);
  return draft && [...(draft.versions ?? []), draft].map(({ text }) => text);
}

async function written(phone: Phone, input: Parameters<Phone['start']>[0], reply: string) {
  model.play({ reply });
  const id = await phone.start(input);
  await phone.ended(id);
  await phone.sync();
  return id;
}

const warmer = (retryOf: string, draft: string) => ({ ...note, retryOf, refine: { draft, instruction: 'warmer' } });

async function linkTo({ data }: Phone, answerId: string) {
  const link = await data.api.request('/shares', { method: 'POST', body: { answerId }, schema: shareLinkSchema });
  if (!link.ok) throw new Error(link.failure.message);
  return async () => (await fetch(link.value.url)).text();
}

test('rejected corrections hold on another device, in a link, and in Saved after Clear all and signing out', async () => {
  const [a, b] = [await newPhone(), await newPhone()];
  const text = 'Teh colour is grey and its fine.';
  const id = await written(a, { kind: 'skill', skill: 'proofread', text }, 'The color is gray and it’s fine.');
  await a.data.bookmarks.save(id);
  await a.sync();
  await b.sync();

  b.setOnline(false);
  await b.data.drafts.choose(id, { start: text.indexOf('grey'), accepted: false });
  await a.data.drafts.choose(id, { start: text.indexOf('colour'), accepted: false });
  await a.data.history.clear();
  await a.sync();
  await b.restart();
  await b.sync();
  await a.data.session.signOut();
  server.skipTime(60_000);
  await a.signIn(email());
  await a.sync();

  const asLeft = 'The colour is grey and it’s fine.';
  expect([await textsOf(a, id), await textsOf(b, id)]).toEqual([[asLeft], [asLeft]]);
  expect(await (await linkTo(a, id))()).toContain(asLeft);
});

test('an edit made offline is kept when another device has refined the text meanwhile', async () => {
  const [a, b] = [await newPhone(), await newPhone()];
  const first = await written(a, note, 'Hello.');
  await b.sync();
  b.setOnline(false);
  await b.data.drafts.rewrite(first, { text: 'Hello, Sam.' });
  expect(await textsOf(b, first)).toEqual(['Hello.', 'Hello, Sam.']);

  const second = await written(a, warmer(first, 'Hello.'), 'Hello, dear friend.');
  await b.restart();
  await b.sync();
  await a.sync();
  for (const phone of [a, b]) {
    expect(await textsOf(phone, second)).toEqual(['Hello.', 'Hello, dear friend.', 'Hello, Sam.']);
    expect(await phone.titles('history')).toEqual(['A note']);
  }
});

test('a text that only Saved holds is refined with its versions, bookmark and link', async () => {
  const phone = await newPhone();
  const first = await written(phone, note, 'Hello.');
  await phone.data.bookmarks.save(first);
  await phone.data.history.clear();
  await phone.data.drafts.rewrite(first, { text: 'Hello, Sam.' });
  await phone.sync();
  const page = await linkTo(phone, first);

  const second = await written(phone, warmer(first, 'Hello, Sam.'), 'Dearest Sam!');
  expect(await textsOf(phone, second)).toEqual(['Hello.', 'Hello, Sam.', 'Dearest Sam!']);
  expect([...phone.data.bookmarks.ids.getState()]).toEqual([second]);
  expect(await page()).toContain('Dearest Sam!');
  expect(await page()).not.toContain('Hello');
});

test('an unsent edit goes with its text, and revives nothing', async () => {
  const [a, b] = [await newPhone(), await newPhone()];
  const id = await written(a, note, 'Hello.');
  await b.sync();
  for (const phone of [a, b]) {
    phone.setOnline(false);
    await phone.data.drafts.rewrite(id, { text: 'A secret.' });
  }
  await a.data.history.clear();
  expect(JSON.stringify(await a.data.store.run((sql) => sql('SELECT * FROM outbox')))).not.toContain('secret');
  for (const phone of [a, b]) {
    phone.setOnline(true);
    expect((await phone.sync()).ok).toBe(true);
    expect(await phone.titles('history')).toEqual([]);
  }
});

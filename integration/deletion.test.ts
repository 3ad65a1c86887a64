import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { eventually, filesHolding, type Phone } from './support/phone.ts';
import { setUp } from './support/set-up.ts';

const { model, server, email, newPhone } = await setUp({
  DATABASE_URL: '',
  LOG_LEVEL: 'debug',
  ASKS_PER_10_MIN: '1000',
});

/** One word, so that a search index would hold it whole. */
const newMarker = () => `zq${randomBytes(8).toString('hex')}`;

function traces(marker: string, ...phones: Phone[]): string[] {
  const logged = server.logs.filter((line) => line.includes(marker));
  return [server.dataDir, ...phones.map((phone) => phone.folder)]
    .flatMap((folder) => filesHolding(folder, marker))
    .concat(logged);
}

/** Puts the marker wherever a user's text goes: questions, a thread, skills, a trip, a draft and a link. */
async function spread(phone: Phone, marker: string): Promise<string> {
  model.play({ reply: `This is about ${marker}. `.repeat(40) });
  const id = await phone.ask(`What is ${marker}?`);
  await phone.ask(`And why ${marker}?`, id);
  await phone.ended(await phone.start({ kind: 'skill', skill: 'write', text: `${marker} `.repeat(400) }));
  const origin = { name: marker, lat: 38.72, lon: -9.14, osmId: null };
  const destination = { name: 'Porto, Portugal', lat: 41.15, lon: -8.61, osmId: null };
  const startDate = new Date(phone.data.store.now() + 9e8).toISOString().slice(0, 10);
  const trip = { origin, destination, startDate, days: 2, travelers: 1, pace: 'relaxed', currency: 'EUR' } as const;
  await phone.ended(await phone.start({ kind: 'trip', trip }));
  phone.data.store.values.set('draft:write', marker);
  expect(await phone.data.api.request('/shares', { method: 'POST', body: { answerId: id } })).toMatchObject({
    ok: true,
  });
  await phone.sync();
  return id;
}

test('clearing history leaves its text in no file of the server or of either device', async () => {
  const marker = newMarker();
  const a = await newPhone();
  await spread(a, marker);
  const b = await newPhone();
  for (const folder of [server.dataDir, a.folder, b.folder]) expect(filesHolding(folder, marker)).not.toEqual([]);
  const gate = model.hold(20);
  await a.start({ kind: 'skill', skill: 'rephrase', text: marker });
  await gate.reached;

  await a.data.history.clear();
  await a.sync();
  gate.release();
  await b.sync();
  expect(traces(marker, a, b)).toEqual([]);
});

test('deleting one thread or bookmark among many erases just that text', async () => {
  const [marker, kept] = [newMarker(), newMarker()];
  const a = await newPhone();
  const b = await newPhone();
  const doomed: string[] = [];
  for (let count = 0; count < 60; count++) {
    const word = count % 3 === 0 ? marker : kept;
    model.play({ reply: `About ${word}. `.repeat(1 + ((count * 7) % 30)) });
    const id = await a.start({ kind: 'skill', skill: 'write', text: `${word} ${count}` });
    await a.ended(id);
    await a.data.bookmarks.save(id);
    if (word === marker) doomed.push(id);
    await b.sync();
  }
  for (const id of doomed) {
    await a.data.history.removeThread(id);
    await a.data.bookmarks.remove(id);
  }
  await a.sync();
  await b.sync();
  expect(traces(marker, a, b)).toEqual([]);
  expect(await b.titles('saved', kept)).toHaveLength(40);
});

test('deleting the account erases everything, and the other device wipes itself on its next contact', async () => {
  const marker = newMarker();
  const a = await newPhone();
  await a.data.bookmarks.save(await spread(a, marker));
  await a.sync();
  const b = await newPhone();

  expect(await a.data.session.deleteAccount()).toMatchObject({ ok: true });
  await b.sync();
  await eventually(async () => expect(await b.secrets.read('token')).toBeNull());
  expect(traces(marker, a, b)).toEqual([]);
  for (const folder of [server.dataDir, a.folder, b.folder]) expect(filesHolding(folder, email())).toEqual([]);

  server.skipTime(60_000);
  await a.signIn(email());
  expect([await a.titles('history'), await a.titles('saved')]).toEqual([[], []]);
});

test.for(['signOut', 'deleteAccount'] as const)(
  'a wipe by %s that is cut short is finished at the next start, offline too',
  async (leave) => {
    const marker = newMarker();
    const a = await newPhone();
    await a.data.bookmarks.save(await a.ask(`What is ${marker}?`));
    await a.sync();
    a.disk.killAt = /DELETE FROM saved/;
    void a.data.session[leave]();
    await eventually(() => expect(a.disk.killAt).toBeUndefined());
    expect(filesHolding(a.folder, marker)).not.toEqual([]);

    await a.restart({ online: false });
    expect(a.data.store.values.get('user')).toBeUndefined();
    expect([await a.titles('history'), await a.secrets.read('token'), filesHolding(a.folder, marker)]).toEqual([
      [],
      null,
      [],
    ]);
  },
);

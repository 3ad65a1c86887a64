import { randomBytes, randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { crc32, deflateSync } from 'node:zlib';
import { limits, outlineOf, outlineText } from '@visual-ai-answer/contract';
import sharp from 'sharp';
import { afterAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { clientOf } from '../../../testing/client.ts';
import { startModelStandIn } from '../../../testing/model-stand-in.ts';
import { docxParagraph, sampleDocx, sampleFile } from '../../../testing/sample-files.ts';
import { samplePdf } from '../../../testing/sample-pdf.ts';
import { articlePage, startSearchStandIn } from '../../../testing/search-stand-in.ts';
import { startServer } from '../../../testing/server.ts';
import { readConfig } from '../../base/settings/config.ts';
import { DAY, HOUR } from '../../base/time.ts';
import { notesInstructions } from '../../engine/attachments/notes.ts';
import { openFileReader } from '../../engine/attachments/reading/file-reader.ts';
import { backUp, restore } from '../operations/backup.ts';
import { forgetUnsent } from './uploads.ts';

vi.setConfig({ testTimeout: 90_000 });
const [model, search] = await Promise.all([startModelStandIn(), startSearchStandIn()]);
const server = await startServer({ MODEL_URL: model.url, SEARXNG_URL: search.url, ACCOUNT_MAX_MB: '2' });
afterAll(() => server.close().then(() => Promise.all([model.close(), search.close()])));

let ana;
beforeEach(async () => {
  model.play({ reply: 'The tenant gives **two months** of written notice [1].' });
  model.requests.length = 0;
  ana = await server.signIn();
});

const clause = 'The tenant gives two months of written notice to the agent.';
const lease = (word = 'Harbour') => samplePdf([`Lease of ${word} House`, 'The deposit is 900 euros.', clause]);
const filler = (page) =>
  `Chapter c${page}x begins.\n${'The mill ground wheat and rye for the valley that year.\n'.repeat(50)}`;
const longText = (special) =>
  Array.from({ length: 60 }, (_, at) => filler(at + 1) + (special[at + 1] ?? '')).join('\f');
const askWith = (text, ...files) => ana.ask(text, { attachments: files.map(({ id }) => id) });
const statusOf = async (reply) => (await reply).status;
const isOnDisk = (word) =>
  readdirSync(server.dataDir, { recursive: true, withFileTypes: true }).some(
    (entry) => entry.isFile() && readFileSync(join(entry.parentPath, entry.name)).includes(word),
  );

describe('a question about a file', () => {
  test('gets a source for each page, the best first, with the words marked, and nothing is searched', async () => {
    const file = await ana.attach('C:\\Papers\\Lease.pdf', lease(), 'application/pdf');
    const { id, answer } = await askWith('How much notice do I give?', file);
    expect(answer.attachments).toEqual([{ id: file.id, name: 'Lease.pdf', kind: 'pdf', pages: 3 }]);
    expect(answer.sources.map(({ page }) => page)).toEqual([3, 2, 1]);
    expect(answer.blocks[0].claims).toMatchObject([{ support: [{ n: 1, marks: [[0, clause.length]] }] }]);

    await ana.ask('And the deposit?', { parentId: id });
    expect(model.requests.at(-1).lastMessage).toContain('[2] Lease.pdf (Attached file, page 2): The deposit is 900');
    expect(model.requests.flatMap(({ tools }) => tools)).not.toContain('search');
    expect(search.requests).toEqual([]);
  });

  test('needs no words, and is cached by its file', async () => {
    const [first, second] = [
      await ana.attach('a.docx', sampleDocx(docxParagraph(clause))),
      await ana.attach('b.csv', 'a;b\n1;2'),
    ];
    expect((await askWith('', first)).answer).toMatchObject({ title: 'a.docx', status: 'complete' });
    expect((await askWith('', second)).answer.sources).toMatchObject([{ passage: 'a | b\n1 | 2' }]);
    const again = await askWith('', first);
    expect(again.final.cachedAt).toBeDefined();
    expect(again.events).toContainEqual({ type: 'attachments', attachments: [first] });
    expect(await statusOf(ana.post('/answers', { id: randomUUID(), kind: 'ask', text: '', attachments: [] }))).toBe(
      400,
    );
  });

  test('that does not fit gets some of every page and says so, and a follow-up gets its own pages', async () => {
    const file = await ana.attach('mill.txt', longText({ 41: 'The waterwheel broke in 1911.' }));
    const { id, answer } = await askWith('これを要約して', file);
    expect(new Set(model.requests[0].prompt.match(/c\d+x/g)).size).toBe(60);
    expect(model.requests[0].prompt).not.toContain('1911');
    expect(answer.notices).toMatchObject([
      { code: 'file-coverage', message: expect.stringContaining('passages from') },
    ]);

    const followUp = await ana.ask('When did the waterwheel break?', { parentId: id });
    expect(followUp.answer.sources[0]).toMatchObject({ page: 41, passage: expect.stringContaining('1911') });
    expect((await askWith('Was steht auf Seite 17?', file)).answer.sources[0].page).toBe(17);
  });

  test('can have every page read, and cites the pages that the notes name', async () => {
    const fact = 'The waterwheel broke in 1911.';
    model.play({
      reply({ prompt, toolResults: [notes] }) {
        if (prompt.includes(notesInstructions)) return prompt.includes(fact) ? `${fact} [41]` : 'Nothing.';
        return notes ? /The waterwheel.*/.exec(notes)[0] : { toolCalls: [{ name: 'read_all', input: {} }] };
      },
    });
    const { answer } = await askWith('Résume ceci', await ana.attach('mill.txt', longText({ 41: fact })));
    const parts = model.requests.filter(({ prompt }) => prompt.includes(notesInstructions));
    expect(parts.flatMap(({ prompt }) => prompt.match(/c\d+x/g))).toHaveLength(60);
    const [{ n }] = answer.blocks[0].claims[0].support;
    expect(answer.sources.find((source) => source.n === n).page).toBe(41);
    expect(answer.notices[0].message).toContain('notes on all of its 60 pages');
  });

  test.for([
    ['read_pages', { pages: [52] }],
    ['read_pages', { about: 'sluice' }],
    ['read', { sources: [1], about: 'sluice' }],
  ])('lets the model call %s with %j', async ([name, input]) => {
    model.play({ reply: ({ toolResults }) => (toolResults.length ? 'Done.' : { toolCalls: [{ name, input }] }) });
    await askWith('Und die Schleuse?', await ana.attach('mill.txt', longText({ 52: 'The sluice is of oak.' })));
    expect(model.requests[1].toolResults[0]).toContain('The sluice is of oak.');
  });

  test('gives a skill its whole text, beside that of a link', async () => {
    search.set({ pages: { '/a': articlePage('Mills', filler(1)) } });
    const owner = {
      userId: ana.user.id,
      attachments: [await ana.attach('a.txt', clause)],
      signal: new AbortController().signal,
    };
    const read = (path) => server.services.attachments.documentsOf(owner, [new URL(path, search.url).href]);
    expect(await read('/a')).toMatchObject([{ text: clause }, { text: expect.stringContaining('c1x') }]);
    await expect(read('/b')).rejects.toThrow('could not be read');
  });
});

describe('a picture', () => {
  const sideways = () =>
    sharp(sampleFile('receipt.png'))
      .rotate(270)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 42/1 0/1' } })
      .jpeg()
      .toBuffer();

  test.for([
    ['IMG_1.JPG', sideways],
    ['IMG_2.HEIC', () => sampleFile('receipt.heic')],
  ])('%s reaches the model upright, without its location, and with its text', async ([name, bytesOf]) => {
    model.play({ reply: 'The total is 17.45 [1]. It lies beside 3,000 Kessel crowns [1].' });
    const { answer } = await askWith('What is the total?', await ana.attach(name, await bytesOf()));
    const { width, height, exif, xmp } = await sharp(
      Buffer.from(model.requests[0].pictures[0].split(',')[1], 'base64'),
    ).metadata();
    expect([width, height, exif, xmp]).toEqual([384, 192, undefined, undefined]);
    expect(answer.sources).toMatchObject([{ page: 1, passage: expect.stringContaining('Total 17.45') }]);
    const [read, seen] = answer.blocks[0].claims;
    expect(read.support[0].found).toContain('figures');
    expect(seen).toEqual({ text: expect.stringContaining('[1]'), support: [{ n: 1, marks: [], found: [] }] });
    expect(answer.notices).toEqual([]);
  });

  test('is read in a scanned PDF, also upside down, as far as there is time', async () => {
    const { id } = await ana.attach('scan.pdf', sampleFile('scan.pdf'));
    expect(await ana.json(`/attachments/${id}/pages/2`)).toEqual({
      page: 2,
      pages: 2,
      text: expect.stringContaining('17.45'),
    });
    expect(await ana.json(`/attachments/${id}/progress`)).toEqual({ done: 2, total: 2 });

    const hurried = openFileReader(server.services.platform, 0);
    const watcher = { signal: new AbortController().signal, onProgress: async () => {} };
    const file = { name: 'a.pdf', type: '', bytes: samplePdf(['1', '2', '3', '4', '5']) };
    expect(await hurried(file, watcher)).toMatchObject({ unreadPages: 3 });
  });

  test('is answered from its text by a model that cannot see, and the answer says so', async () => {
    model.play({ reply: 'The total is 17.45 [1].', refuses: ['pictures'] });
    const { answer } = await askWith('Total?', await ana.attach('receipt.jpg', sampleFile('receipt.png')));
    expect(model.requests.at(-1)).toMatchObject({ pictures: [], lastMessage: expect.stringContaining('17.45') });
    expect(answer).toMatchObject({ status: 'complete', notices: [{ code: 'picture-unseen' }] });
  });
});

describe('a file is refused with its cause', () => {
  function hugePng() {
    const png = sampleFile('receipt.png');
    for (const at of [16, 20]) png.writeUInt32BE(60_000, at);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    return png;
  }
  const packedPdf = Buffer.concat(
    ['%PDF-1.4\nstream\n', deflateSync(Buffer.alloc(101e6), { level: 1 }), 'endstream'].map((part) =>
      Buffer.from(part),
    ),
  );
  const lockedDocx = Buffer.concat([
    Buffer.from('d0cf11e0a1b11ae1', 'hex'),
    Buffer.alloc(600),
    Buffer.from('EncryptedPackage', 'utf16le'),
  ]);

  test.for([
    ['empty.pdf', '', 400, 'file_empty', 'empty'],
    ['blank.txt', ' \n\n', 400, 'file_empty', 'empty'],
    ['locked.pdf', sampleFile('locked.pdf'), 400, 'file_locked', 'password'],
    ['locked.docx', lockedDocx, 400, 'file_locked', 'password'],
    ['cut.pdf', lease().subarray(0, 60), 400, 'file_damaged', 'damaged'],
    ['cut.docx', sampleDocx(clause).subarray(0, 70), 400, 'file_damaged', 'damaged'],
    ['cut.png', sampleFile('receipt.png').subarray(0, 900), 400, 'file_damaged', 'damaged'],
    ['open.csv', 'a,b\n"1,2\n', 400, 'file_damaged', 'quotation mark'],
    ['photo.pdf', sampleFile('receipt.png'), 400, 'file_mislabelled', 'but a picture'],
    ['page.pdf', '<html>Sign in</html>', 400, 'file_mislabelled', 'not a PDF'],
    ['song.flac', 'fLaC\0\0\0\x22', 400, 'file_unsupported', '(flac)'],
    ['long.pdf', samplePdf(Array(501).fill('A')), 413, 'file_too_long', '501 pages'],
    ['wide.png', hugePng(), 413, 'file_too_heavy', '60000 × 60000'],
    ['packed.docx', sampleDocx(' '.repeat(61e6)), 413, 'file_too_heavy', 'unpacked'],
    ['packed.pdf', packedPdf, 413, 'file_too_heavy', 'unpacked'],
    ['large.pdf', Buffer.alloc(limits.attachmentBytes + 1), 413, 'too_large', '25 MB'],
  ])('%s', async ([name, bytes, status, code, cause]) => {
    const id = randomUUID();
    const reply = await ana.upload(name, bytes, undefined, id);
    expect([reply.status, await reply.json()]).toEqual([status, { code, message: expect.stringContaining(cause) }]);
    expect(await statusOf(ana.get(`/attachments/${id}/progress`))).toBe(404);
  });

  test('or because the account is full', async () => {
    const text = randomBytes(600_000).toString('hex');
    const [{ id }] = [await ana.attach('a.txt', text), await ana.attach('b.txt', text)];
    expect(await (await ana.upload('c.txt', 'More')).json()).toMatchObject({ code: 'account_full' });
    await ana.delete(`/attachments/${id}`);
    expect(await statusOf(ana.upload('c.txt', 'More'))).toBe(200);
  });
});

describe('an attachment', () => {
  test('is its owner’s alone', async () => {
    const [{ id }, ben] = await Promise.all([ana.attach('a.txt', clause), server.signIn()]);
    const replies = await Promise.all([
      ...['', '/progress', '/pages/1'].map((path) => ben.get(`/attachments/${id}${path}`)),
      ben.delete(`/attachments/${id}`),
      ben.post('/answers', { id: randomUUID(), kind: 'ask', attachments: [id] }),
      ben.post('/answers', { id: randomUUID(), kind: 'skill', skill: 'summarize', attachments: [id] }),
    ]);
    expect(replies.map(({ status }) => status)).toEqual(Array(6).fill(404));
    await ben.attach('b.txt', 'Mine', undefined, id);
    expect(await ana.attach('again.txt', 'Other', undefined, id)).toMatchObject({ name: 'a.txt' });
    expect(await ana.json(`/attachments/${id}/pages/1`)).toMatchObject({ text: clause });
  });

  test('is left out of a link and of a copy, even where it contradicts the answer', async () => {
    model.play({ reply: 'The tenant gives two months of written notice [1]. The deposit is 750 euros [2].' });
    const { id, answer } = await askWith('How much notice?', await ana.attach('Lease.pdf', lease()));
    expect(answer.blocks[0].claims[1].conflict.quote).toContain('900');
    const { url } = await (await ana.post('/shares', { answerId: id })).json();
    for (const shared of [await (await fetch(url)).text(), outlineText(outlineOf(answer))]) {
      expect(shared).toContain('two months');
      expect(shared).toContain('Based on an attachment');
      expect(shared).not.toMatch(/Lease|900 euros|the agent|attachment:|\[1\]/);
    }
  });

  test('goes from every file with its last answer, which may be a saved follow-up', async () => {
    const file = await ana.attach('Quillon.pdf', lease('Quillon'));
    const first = await askWith('How much notice?', file);
    const { id } = await ana.ask('And the deposit?', { parentId: first.id });
    await ana.put(`/bookmarks/${id}`);
    await ana.delete('/history');
    expect(await statusOf(ana.delete(`/attachments/${file.id}`))).toBe(409);
    await ana.delete(`/bookmarks/${id}`);
    expect([await statusOf(ana.get(`/attachments/${file.id}`)), isOnDisk('Quillon')]).toEqual([404, false]);
  });

  test('goes with Clear all though it was never sent', async () => {
    const file = await ana.attach('a.txt', 'Bowsprit');
    await ana.delete('/history');
    expect([await statusOf(ana.get(`/attachments/${file.id}`)), isOnDisk('Bowsprit')]).toEqual([404, false]);
  });

  test('stays with a retry that a device gives back after a restore', async () => {
    const file = await ana.attach('a.txt', 'Taffrail');
    const { id, answer } = await askWith('What is it?', file);
    const recovered = [
      { list: 'history', id, answer: null, changedAt: 0 },
      { list: 'history', id: randomUUID(), answer, changedAt: 0 },
    ];
    await ana.post('/sync', { deviceId: randomUUID(), revision: 0, recovered });
    expect(await statusOf(ana.get(`/answers/${id}`))).toBe(404);
    expect(await statusOf(ana.delete(`/attachments/${file.id}`))).toBe(409);
  });

  test('is in the export and in a backup, and goes with the account', async () => {
    const file = await ana.attach('a.txt', 'Marlinspike');
    expect(await ana.json('/me/export')).toMatchObject({ attachments: [{ name: 'a.txt', texts: ['Marlinspike'] }] });
    const other = await startServer({ DATABASE_URL: '' });
    await other.stop();
    await backUp(server.services.platform.config, join(other.dataDir, 'backup.gz'));
    await restore(readConfig(other.settings), join(other.dataDir, 'backup.gz'));
    const restored = await startServer(other.settings);
    onTestFinished(() => restored.close().then(other.close));
    const { answer } = await clientOf(restored.url, ana.token).ask('Who?', { attachments: [file.id] });
    expect(answer.sources).toMatchObject([{ passage: 'Marlinspike' }]);

    await ana.delete('/me');
    expect(
      await server.services.platform.db.selectFrom('attachments').select('id').where('id', '=', file.id).execute(),
    ).toEqual([]);
    expect([isOnDisk('Marlinspike'), server.logs.join().includes('Marlinspike')]).toEqual([false, false]);
  });

  test('lapses after a day unless it was sent', async () => {
    const [sent, unsent] = [await ana.attach('a.txt', clause), await ana.attach('b.txt', 'Fennelwick')];
    await askWith('How much notice?', sent);
    server.skipTime(DAY + HOUR);
    await forgetUnsent(server.services.platform);
    expect(await Promise.all([sent, unsent].map(({ id }) => statusOf(ana.get(`/attachments/${id}`))))).toEqual([
      200, 404,
    ]);
    expect(isOnDisk('Fennelwick')).toBe(false);
  });
});

test('a follow-up about a file that the server has lost says so, to the user and to the model', async () => {
  const file = await ana.attach('lease.txt', Buffer.from(clause));
  const { id } = await askWith('How much notice?', file);
  await server.services.platform.db.deleteFrom('attachment_uses').where('attachment_id', '=', file.id).execute();
  await server.services.platform.db.deleteFrom('attachments').where('id', '=', file.id).execute();
  model.requests.length = 0;
  const { answer } = await ana.ask('And the deposit?', { parentId: id });
  const told = '“lease.txt” is no longer on the server';
  expect(answer.notices).toEqual([{ code: 'file-coverage', message: expect.stringContaining(told) }]);
  expect(JSON.stringify(model.requests)).toContain(told);
});

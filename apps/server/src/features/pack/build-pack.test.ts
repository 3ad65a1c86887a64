import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../../../testing/server.ts';
import { startWikimediaStandIn } from '../../../testing/wikimedia-stand-in.ts';
import { createWikimedia } from '../../engine/wikimedia/client.ts';
import { buildPack } from './build-pack.ts';

const pages = [
  {
    title: 'Varn Castle',
    extract:
      'Varn Castle is a castle in Exampleland.\n\n== History ==\nIts keep was raised by Queen Ottilie after a long siege.',
    point: { lat: 45.1, lon: 7.2 },
    image: 'Varn, "east".jpg',
  },
  {
    title: 'Oster Abbey',
    extract: 'Oster Abbey is an abbey in Exampleland.',
    point: { lat: 45.5, lon: 7.5 },
    image: 'Uncredited.jpg',
  },
  { title: 'Kessel', extract: 'Kessel is a town in Exampleland with a fine harbour.', wiki: 'voyage' },
];
const members = {
  'Category:Wikipedia level-3 vital articles': ['Talk:Varn Castle'],
  'Category:Wikipedia level-4 vital articles': ['Category:Wikipedia level-4 vital articles by topic'],
  'Category:Wikipedia level-4 vital articles by topic': ['Category:Wikipedia level-4 vital articles in Arts'],
  'Category:Wikipedia level-4 vital articles in Arts': ['Talk:Gone', 'Talk:Oster Abbey'],
  'Category:Guide articles': ['Kessel'],
};

/** Lists a category one member at a time, and fails while `broken` names a title. */
function wikis(broken?) {
  return {
    pages,
    files: {
      'Varn, "east".jpg': { artist: '<a href="/u">Example Studio</a>', licence: 'CC BY 4.0' },
      'Uncredited.jpg': {},
    },
    answer(params) {
      if (broken && params.get('titles')?.includes(broken)) return { error: { code: 'internal_api_error' } };
      if (params.get('list') !== 'categorymembers') return undefined;
      const [all, from] = [members[params.get('cmtitle')] ?? [], Number(params.get('cmcontinue'))];
      const next = from + 1 < all.length ? { cmcontinue: String(from + 1), continue: '-||' } : undefined;
      return { continue: next, query: { categorymembers: all.slice(from, from + 1).map((title) => ({ title })) } };
    },
  };
}

test('a build that was cut off goes on where it stood, and its pack answers with a credited photo', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'built-pack-'));
  const standIn = await startWikimediaStandIn(wikis('Oster Abbey'));
  onTestFinished(() => standIn.close().then(() => rmSync(folder, { recursive: true })));
  const wikimedia = createWikimedia({ config: standIn.settings, now: () => new Date() });
  const build = () =>
    buildPack({ folder, level: 4, photos: 10, pauseMs: 0, track: (_, steps) => steps }, wikimedia, new Date());

  await expect(build()).rejects.toThrow('internal_api_error');
  expect(existsSync(join(folder, 'articles.jsonl.gz'))).toBe(false);
  standIn.set(wikis());
  expect(await build()).toEqual({ articles: 3, photos: 1 });
  expect(standIn.requests.filter(({ params }) => params.get('titles') === 'Varn Castle')).toHaveLength(1);

  const server = await startServer({ PACK_DIR: folder });
  onTestFinished(() => server.close());
  const { answer } = await (await server.signIn()).ask('who raised the keep of Varn Castle');
  expect(answer.sources[0].passage).toContain('Queen Ottilie');
  expect((await server.services.library.titled('Varn Castle')).picture.credit).toBe('Example Studio, CC BY 4.0');
});

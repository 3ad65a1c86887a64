import { escapeUTF8 } from 'entities';
import sharp from 'sharp';
import { sampleLogo, samplePhoto } from '../../apps/server/testing/sample-pictures.ts';
import { articlePage, startSearchStandIn, type ServedPage } from '../../apps/server/testing/search-stand-in.ts';
import { startWikimediaStandIn } from '../../apps/server/testing/wikimedia-stand-in.ts';
import type { Question, WrittenArticle, WrittenPicture } from './folder.ts';

const WIDTH = 960;

/** A stand-in that says what the real picture would show, so that a judge can tell whether it fits. */
async function drawn({ shows, kind }: WrittenPicture): Promise<Buffer> {
  if (kind === 'logo') return sampleLogo();
  const text = `<span foreground="white" background="#333333"> ${escapeUTF8(shows.slice(0, 120))} </span>`;
  const label = { text, font: 'sans 44', width: WIDTH * 0.6, align: 'centre', rgba: true } as const;
  const pale = sharp(await samplePhoto(shows, WIDTH))
    .modulate({ saturation: 0.3 })
    .linear(0.35, 130);
  const ground =
    kind === 'photo'
      ? sharp(await pale.toBuffer())
      : sharp({ create: { width: WIDTH, height: 500, channels: 3, background: '#235' } });
  return ground
    .composite([{ input: { text: label }, top: 110, left: WIDTH * 0.2 }])
    .jpeg()
    .toBuffer();
}

/** Plays the written results as a search engine, and the written articles as Wikipedia's answers for their titles. */
export async function startWeb(articles: WrittenArticle[]) {
  const [search, wikimedia] = await Promise.all([startSearchStandIn(), startWikimediaStandIn()]);
  const pages: Record<string, ServedPage | string> = {};
  const titles = new Set(articles.map(({ title }) => title));

  function served(picture: WrittenPicture): string {
    const path = `/pictures/${Object.keys(pages).length}.jpg`;
    pages[path] = { type: 'image/jpeg', body: () => drawn(picture) };
    return search.url + path;
  }

  const files = new Map(articles.flatMap(({ picture }, at) => (picture ? [[`${at}.jpg`, served(picture)]] : [])));
  const describeFile = (title: string) => {
    const url = files.get(title.replace('File:', ''));
    const extmetadata = { Artist: { value: 'Stand-in' }, LicenseShortName: { value: 'CC0' } };
    const size = { width: WIDTH, height: 640, thumbwidth: WIDTH, thumbheight: 640 };
    return { ns: 6, title, imageinfo: [{ ...size, thumburl: url, descriptionurl: url, extmetadata }] };
  };
  wikimedia.set({
    pages: articles.flatMap(({ title, extract, point, picture }, at) =>
      extract ? { title, extract, point: point ?? undefined, image: picture ? `${at}.jpg` : undefined } : [],
    ),
    answer(params) {
      // Articles are written after the replies, and so must not become sources.
      if (params.get('generator') === 'search') return { batchcomplete: true };
      if (params.get('prop') !== 'imageinfo') return undefined;
      return { batchcomplete: true, query: { pages: params.get('titles')?.split('|').map(describeFile) } };
    },
  });

  return {
    settings: { SEARXNG_URL: search.url, ...wikimedia.settings },
    /** Has every search find this question's results, and returns its text with any link led to loopback. */
    prepare({ id, text, link, results }: Question): string {
      const found = results.map(({ url, title, date, text, picture }) => {
        return { url, title, content: text, publishedDate: date, thumbnail: picture ? served(picture) : undefined };
      });
      search.set({ results: found, pages });
      if (!link) return text;
      pages[`/${id}`] = articlePage(link.title, link.text);
      return text.replace(link.url, `${search.url}/${id}`);
    },
    /** The titles looked up since the last call that nobody has written an article for. */
    unwrittenTitles: () =>
      wikimedia.requests
        .splice(0)
        .flatMap(({ params }) => (params.get('prop') === 'imageinfo' ? [] : (params.get('titles')?.split('|') ?? [])))
        .filter((title) => !titles.has(title)),
    close: () => Promise.all([search.close(), wikimedia.close()]),
  };
}

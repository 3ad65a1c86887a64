import { setTimeout as sleep } from 'node:timers/promises';
import { terms } from '../src/base/language/words.ts';
import { listenOnLoopback } from './loopback.ts';
import { samplePhoto } from './sample-pictures.ts';

export interface WikiPage {
  title: string;
  /** Plain text: the introduction, then any sections under `== Headings ==`. */
  extract: string;
  /** `en` unless given; `voyage` puts the page on Wikivoyage. */
  wiki?: string;
  wikitext?: string;
  /** Titles that the page links to. */
  links?: string[];
  image?: string;
  qid?: string;
  point?: { lat: number; lon: number; globe?: string; type?: string };
  disambiguation?: boolean;
}

export interface WikimediaBehaviour {
  pages?: WikiPage[];
  /** From a title to the one it leads to, which may end in `#Section`. */
  redirects?: Record<string, string>;
  /** Commons files by name. `artist` is HTML. */
  files?: Record<string, { artist?: string; licence?: string }>;
  /** Wikidata entities by id, in its JSON format. */
  entities?: Record<string, object>;
  /** Answers a request that the stand-in does not know (geosearch, say); undefined leaves it to the stand-in. */
  answer?: (params: URLSearchParams, wiki: string) => object | undefined;
  delayMs?: number;
  fault?: 'status-429' | 'status-500' | 'api-error' | 'hang';
}

function describePage(page: WikiPage, index: number, params: URLSearchParams, base: string) {
  return {
    pageid: index + 1,
    ns: 0,
    title: page.title,
    index: index + 1,
    extract: params.has('exintro') ? page.extract.split(/\n+==/)[0] : page.extract,
    pageimage: page.image,
    coordinates: page.point && [{ globe: 'earth', primary: true, ...page.point }],
    pageprops: { wikibase_item: page.qid, ...(page.disambiguation && { disambiguation: '' }) },
    links: page.links?.map((title) => ({ ns: 0, title })),
    length: page.extract.length,
    touched: '2026-12-01T08:00:00Z',
    fullurl: `${base}/wiki/${encodeURIComponent(page.title.replaceAll(' ', '_'))}`,
  };
}

function describeFile(title: string, files: WikimediaBehaviour['files'], origin: string) {
  const name = title.replace('File:', '');
  const file = files?.[name] ?? files?.[name.replaceAll(' ', '_')];
  if (!file) return { ns: 6, title, missing: true };
  const info = {
    width: 1920,
    height: 1280,
    thumburl: `${origin}/pictures/${encodeURIComponent(name)}`,
    thumbwidth: 960,
    thumbheight: 640,
    descriptionurl: `${origin}/commons/wiki/${encodeURIComponent(title)}`,
    extmetadata: {
      Artist: file.artist && { value: file.artist },
      LicenseShortName: file.licence && { value: file.licence },
    },
  };
  return { ns: 6, title, imageinfo: [info] };
}

function answerApi(behaviour: WikimediaBehaviour, url: URL, wiki: string): object {
  const params = url.searchParams;
  const pages = (behaviour.pages ?? []).filter((page) => (page.wiki ?? 'en') === wiki);
  const describe = (page: WikiPage, index: number) => describePage(page, index, params, `${url.origin}/${wiki}`);
  const listOf = (name: string) => params.get(name)?.split('|') ?? [];

  if (params.get('action') === 'wbgetentities') {
    const entities = listOf('ids').map((id) => [id, { id, ...(behaviour.entities?.[id] ?? { missing: '' }) }]);
    return { entities: Object.fromEntries(entities), success: 1 };
  }
  if (params.get('action') === 'parse') {
    const page = pages.find(({ title }) => title === params.get('page'));
    return page ? { parse: { title: page.title, wikitext: page.wikitext ?? '' } } : { error: { code: 'missingtitle' } };
  }
  if (params.get('generator') === 'search') {
    // Like the real search, every word must match unless the words are joined by OR.
    const choices = (params.get('gsrsearch') ?? '').split(' OR ').map(terms);
    const hits = pages.filter((page) => {
      const held = terms(`${page.title} ${page.extract}`);
      return choices.some((wanted) => wanted.every((term) => held.includes(term)));
    });
    return { batchcomplete: true, ...(hits.length > 0 && { query: { pages: hits.map(describe).reverse() } }) };
  }
  const redirects = listOf('titles').flatMap((from) => {
    const [to, tofragment] = behaviour.redirects?.[from]?.split('#') ?? [];
    return to ? { from, to, tofragment } : [];
  });
  const titles = new Set(listOf('titles').map((title) => redirects.find(({ from }) => from === title)?.to ?? title));
  const listed = [...titles].map((title, index) => {
    if (params.get('prop') === 'imageinfo') return describeFile(title, behaviour.files, url.origin);
    const page = pages.find((candidate) => candidate.title === title);
    return page ? describe(page, index) : { ns: 0, title, missing: true };
  });
  return { batchcomplete: true, query: { ...(redirects.length > 0 && { redirects }), pages: listed } };
}

/** Speaks the Action API of Wikipedia, Wikivoyage, Wikidata and Commons on loopback. Give `settings` to the server. */
export async function startWikimediaStandIn(initial: WikimediaBehaviour = {}) {
  let behaviour = initial;
  const requests: { wiki: string; params: URLSearchParams; userAgent?: string; inFlight: number }[] = [];
  let inFlight = 0;

  const server = await listenOnLoopback(async (request, response, url) => {
    const wiki = url.pathname.split('/')[1] ?? '';
    if (wiki === 'pictures') {
      return response.writeHead(200, { 'content-type': 'image/jpeg' }).end(await samplePhoto(url.pathname, 960));
    }
    inFlight += 1;
    requests.push({ wiki, params: url.searchParams, userAgent: request.headers['user-agent'], inFlight });
    const { delayMs, fault, answer } = behaviour;
    if (delayMs) await sleep(delayMs);
    inFlight -= 1;
    if (fault === 'hang') return;
    if (fault === 'status-429') return response.writeHead(429, { 'retry-after': '30' }).end();
    if (fault === 'status-500') return response.writeHead(500).end();
    const body =
      fault === 'api-error'
        ? { error: { code: 'cirrussearch-too-busy-error', info: 'Search is currently too busy.' } }
        : (answer?.(url.searchParams, wiki) ?? answerApi(behaviour, url, wiki));
    return response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });

  return {
    ...server,
    requests,
    settings: {
      OPERATOR_CONTACT: 'operator@example.com',
      WIKIPEDIA_URL: `${server.url}/{lang}`,
      WIKIVOYAGE_URL: `${server.url}/voyage`,
      WIKIDATA_URL: `${server.url}/wikidata`,
      COMMONS_URL: `${server.url}/commons`,
    },
    /** Replaces the whole behaviour. */
    set(next: WikimediaBehaviour) {
      behaviour = next;
    },
  };
}

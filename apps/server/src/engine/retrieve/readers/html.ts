import { statedDay } from '../stated-day.ts';
import { Unreadable } from '../unreadable.ts';
import { answerLines, itemLines, itemsOf } from './html/items.ts';
import { isA, textOf, textsOf, thingsIn, type Thing } from './html/json-ld.ts';
import { contentOf, mainLines } from './html/main-text.ts';
import { picturesOf } from './html/pictures.ts';
import { findTags, parsePage, type ParsedPage, type Tag } from './html/tree.ts';
import type { Content, RawFile } from './reader.ts';
import { decode } from './text.ts';

/** A paid page that sends less than this has sent its teaser. */
const TEASER_CHARS = 1_200;
/** A page that stands in front of another says little else. */
const NOTICE_CHARS = 400;
const COMPARED_CHARS = 40;
/** Each goes through the whole text. Data past this many is taken to repeat it. */
const MAX_LOOK_UPS = 200;
const paywall = 'it is behind a paywall or a sign-in';
const notices: [RegExp, string][] = [
  [/(?:subscribe|sign in|log in)\b.{0,20}\bto (?:continue|read|keep reading)|subscribers only/i, paywall],
  [
    /you(?: are|['’]re) (?:a )?(?:human|not a robot)|checking your browser|^just a moment|^access denied$/im,
    'the site turns away automatic readers',
  ],
  [/(?:enable|turn on|requires) javascript/i, 'it shows its text only in a browser'],
];
/** Zero-width spaces, and the tag characters in which text can be written that no one sees. */
const invisible = /[\0\u00ad\u200b\u2060\ufeff\u{e0000}-\u{e007f}]/gu;

/** A report is as old as its publication; any other page as its last change. */
function dateOf({ meta }: ParsedPage, things: Thing[], content: Tag): string | null {
  const stated = (key: string, ...names: string[]) => [
    ...things.map((thing) => textOf(thing[key])),
    ...[key.toLowerCase(), ...names].map((name) => meta.get(name)),
  ];
  const published = stated('datePublished', 'article:published_time', 'date', 'dc.date', 'citation_publication_date');
  const changed = stated('dateModified', 'article:modified_time', 'og:updated_time');
  const isReport = things.some((thing) => isA(thing, /NewsArticle$/));
  const shown = findTags(content, ({ name }) => name === 'time')[0]?.attributes.datetime;
  return [...(isReport ? published : []), ...changed, ...published, shown].map(statedDay).find(Boolean) ?? null;
}

function refuseWalls(title: string, text: string, things: Thing[]): void {
  const isPaid = things.some(
    ({ isAccessibleForFree: free }) => free === false || textOf(free)?.toLowerCase() === 'false',
  );
  if (isPaid && text.length < TEASER_CHARS) throw new Unreadable(paywall);
  const cause = text.length < NOTICE_CHARS && notices.find(([notice]) => notice.test(`${title}\n${text}`))?.[1];
  if (cause) throw new Unreadable(cause);
}

export function read(file: RawFile): Content {
  const page = parsePage(decode(file));
  const base = URL.parse(page.base ?? '', file.url)?.href ?? file.url;
  const things = thingsIn(page.jsonLd);
  const content = contentOf(page.body);
  const shown = mainLines(content)
    .map(({ text }) => text)
    .join('\n');
  let lookUps = 0;
  const isShown = (text: string) => ++lookUps > MAX_LOOK_UPS || shown.includes(text.slice(-COMPARED_CHARS));
  const text = [...itemLines(things, isShown), shown, ...answerLines(things, isShown)].join('\n').trim();
  refuseWalls(page.title, text, things);

  const items = itemsOf(things, base);
  const [body = ''] = things.flatMap(({ articleBody }) => textsOf(articleBody));
  return {
    title: (page.meta.get('og:title') ?? page.title).replace(invisible, ''),
    // A page that scripts draw may carry its article as data.
    text: (text.length < NOTICE_CHARS && body.length > text.length ? body : text).replace(invisible, ''),
    date: dateOf(page, things, content),
    pictures: picturesOf(page, things, content, base),
    items,
  };
}

import { Parser } from 'htmlparser2';
import { hidingSelectors, isHidden, type Attributes } from './hidden.ts';

export interface Tag {
  name: string;
  attributes: Attributes;
  children: (Tag | Words)[];
}

export interface Words {
  text: string;
}

export interface ParsedPage {
  /** What a person can see. */
  body: Tag;
  title: string;
  /** By name or property, in lower case. */
  meta: Map<string, string>;
  jsonLd: string[];
  base?: string;
}

/** The page ends for us where it passes either, so that no markup can make a reading slow. */
const MAX_TAGS = 60_000;
const MAX_DEPTH = 512;

const showsNoText = new Set(
  `script style title template noscript svg canvas iframe object video audio select textarea datalist dialog rt rp meta
  link base input annotation`.split(/\s+/),
);

export const isTag = (node: Tag | Words): node is Tag => 'name' in node;

/** Removes the tags that match, with all that they hold. */
export function prune(tag: Tag, matches: (tag: Tag) => boolean): void {
  tag.children = tag.children.filter((child) => !isTag(child) || !matches(child));
  for (const child of tag.children) if (isTag(child)) prune(child, matches);
}

/** In the page's order, and not those inside another match. */
export function findTags(tag: Tag, matches: (tag: Tag) => boolean, found: Tag[] = []): Tag[] {
  for (const child of tag.children) {
    if (!isTag(child)) continue;
    if (matches(child)) found.push(child);
    else findTags(child, matches, found);
  }
  return found;
}

function pruneByStyleSheet(body: Tag, sheet: string): void {
  const hidden = hidingSelectors(sheet);
  if (hidden.size === 0) return;
  prune(body, ({ attributes: { id, class: classes = '' } }) => {
    return hidden.has(`#${id}`) || classes.split(/\s+/).some((name) => hidden.has(`.${name}`));
  });
}

export function parsePage(html: string): ParsedPage {
  const page: ParsedPage = {
    body: { name: 'body', attributes: {}, children: [] },
    title: '',
    meta: new Map(),
    jsonLd: [],
  };
  const open = [page.body];
  let sheet = '';
  let tags = 0;

  const parser: Parser = new Parser({
    onopentag(name, given: Attributes) {
      if (++tags > MAX_TAGS || open.length > MAX_DEPTH) parser.pause();
      // A whole page, or a part that React streams in, is hidden only until its scripts have run.
      const attributes = name === 'html' || name === 'body' || given.id?.startsWith('S:') ? {} : given;
      const tag = { name, attributes, children: [] };
      if (!showsNoText.has(name) && !isHidden(attributes)) open.at(-1)?.children.push(tag);
      open.push(tag);
      const key = name === 'meta' && (given.property ?? given.name ?? given.itemprop)?.toLowerCase();
      if (key && given.content && !page.meta.has(key)) page.meta.set(key, given.content);
      if (name === 'base') page.base ??= given.href;
    },
    ontext(text) {
      const siblings = open.at(-1)?.children ?? [];
      const last = siblings.at(-1);
      if (last && !isTag(last)) last.text += text;
      else siblings.push({ text });
    },
    onclosetag(name) {
      // The parser also closes a tag that the end of the file cut short, which was never opened here.
      const tag = open.length > 1 && open.at(-1)?.name === name ? open.pop() : undefined;
      const [content] = tag?.children ?? [];
      if (!content || isTag(content)) return;
      if (name === 'title' && open.at(-1)?.name !== 'svg') page.title ||= content.text;
      if (name === 'style' && !tag?.attributes.media?.includes('print')) sheet += content.text;
      if (name === 'script' && tag?.attributes.type?.includes('ld+json')) page.jsonLd.push(content.text);
    },
  });
  parser.end(html);
  pruneByStyleSheet(page.body, sheet);
  return page;
}

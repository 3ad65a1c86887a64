import { articleWords } from './article.ts';
import { linesOf, type Line } from './lines.ts';
import { findTags, isTag, prune, type Tag } from './tree.ts';

const furnitureTags = new Set(['nav', 'aside', 'footer', 'menu']);
const furnitureRole = /^(?:navigation|banner|contentinfo|complementary|search|menu|menubar|dialog|alertdialog)$/;
const furnitureName =
  /(?:^|[\s_-])(?:nav|navbar|navigation|menu|breadcrumbs?|sidebar|footer|cookies?|consent|newsletter|share|sharing|social|related|popup|modal|advert|advertisement|ads?|pagination|signature)(?:$|[\s_-])/i;
/** Whatever its name, a tag with this share of the page's prose wraps the content. */
const WRAPPER_SHARE = 0.4;
/** On a short page, a footer of this size may be most of the text and still wrap nothing. */
const FOOTER_CHARS = 1_200;
/** With less text than this, leaving some out is not worth Readability's time. */
const SHORT_PAGE_CHARS = 3_000;
/** An article with less of the page's prose is one part of a forum thread, a listing or a page of sections. */
const ARTICLE_SHARE = 0.7;
const BARE_SHARE = 0.95;
/** A longer link is a headline or a product's name. */
const MENU_ITEM_CHARS = 30;

const proseOf = (lines: Line[]) => lines.reduce((sum, { text, linkChars }) => sum + text.length - linkChars, 0);
const isMenuItem = ({ text, kind, linkChars, words }: Line) =>
  kind === 'prose' && linkChars > text.length / 2 && text.length < MENU_ITEM_CHARS * words.length;

function measure(tag: Tag, sizes: Map<Tag, number>): number {
  const size = tag.children.reduce(
    (sum, child) => sum + (isTag(child) ? measure(child, sizes) : child.text.trim().length),
    0,
  );
  sizes.set(tag, size);
  return tag.name === 'a' ? 0 : size;
}

/** Removes menus, banners and footers from `body`, and returns the tag that holds what is left. */
export function contentOf(body: Tag): Tag {
  const sizes = new Map<Tag, number>();
  const most = measure(body, sizes) * WRAPPER_SHARE;
  prune(body, (tag) => {
    const { role = '', id = '', class: classes = '' } = tag.attributes;
    const isFurniture =
      furnitureTags.has(tag.name) || furnitureRole.test(role) || furnitureName.test(`${id} ${classes}`);
    return isFurniture && (sizes.get(tag) ?? 0) <= Math.max(most, furnitureTags.has(tag.name) ? FOOTER_CHARS : 0);
  });
  const [main] = findTags(body, ({ name, attributes }) => name === 'main' || attributes.role === 'main');
  const least = measure(body, sizes) * WRAPPER_SHARE;
  return main && (sizes.get(main) ?? 0) > least ? main : body;
}

/** Nearly all of it is the paragraphs of one tag, so Readability would find nothing to leave out. */
function isBareArticle(content: Tag): boolean {
  const sizes = new Map<Tag, number>();
  const least = measure(content, sizes) * BARE_SHARE;
  const paragraphsIn = ({ children }: Tag) => children.filter(isTag).filter(({ name }) => name === 'p');
  return sizes.keys().some((tag) => paragraphsIn(tag).reduce((sum, each) => sum + (sizes.get(each) ?? 0), 0) >= least);
}

/** Readability's article, with the headings, tables and code that it drops from the middle. */
function articleIn(lines: Line[], content: Tag): Line[] {
  const kept = articleWords(content);
  const isKept = ({ words }: Line) => words.some((each) => kept.has(each));
  return lines
    .slice(Math.max(0, lines.findIndex(isKept)), lines.findLastIndex(isKept) + 1)
    .filter((line) => line.kind !== 'prose' || isKept(line));
}

export function mainLines(content: Tag): Line[] {
  const lines = linesOf(content);
  const plain = lines.filter((line) => !isMenuItem(line));
  if (proseOf(plain) < SHORT_PAGE_CHARS || isBareArticle(content)) return plain;
  const article = articleIn(lines, content);
  return proseOf(article) >= proseOf(plain) * ARTICLE_SHARE ? article : plain;
}

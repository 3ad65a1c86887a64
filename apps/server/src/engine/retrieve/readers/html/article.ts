import { Readability } from '@mozilla/readability';
import { parseHTML } from 'linkedom/worker';
import { isTag, type Tag, type Words } from './tree.ts';

/** Readability's time grows with the depths of all nodes added up. A page past this goes without it. */
const MAX_WORK = 120_000;
const weighedAttributes = ['class', 'id', 'role', 'href', 'rel', 'itemprop', 'colspan', 'rowspan'];
/** Their contents stand in their place, since each tag that Readability is given costs it time. */
const unwrapped = new Set([
  'html',
  'head',
  'body',
  'span',
  'b',
  'strong',
  'i',
  'em',
  'u',
  'font',
  'sup',
  'sub',
  'picture',
]);
const tellingWhenEmpty = new Set(['img', 'br', 'td', 'th']);

function workOf(node: Tag | Words, depth: number): number {
  if (!isTag(node)) return (depth * node.text.length) / 200;
  return node.children.reduce((sum, child) => sum + workOf(child, depth + 1), depth);
}

/** The words that Readability takes for the page's article. */
export function articleWords(body: Tag): Set<Words> {
  const kept = new Set<Words>();
  if (workOf(body, 0) > MAX_WORK) return kept;
  const { document } = parseHTML('<html><head></head><body></body></html>');
  const wordsOf = new Map<Node, Words>();

  function copy({ children }: Tag, parent: Node): void {
    for (const child of children) {
      if (!isTag(child)) {
        if (child.text.trim()) wordsOf.set(parent.appendChild(document.createTextNode(child.text)), child);
      } else if (unwrapped.has(child.name)) copy(child, parent);
      else {
        const element = document.createElement(child.name);
        copy(child, element);
        if (!element.hasChildNodes() && !tellingWhenEmpty.has(child.name)) continue;
        for (const name of weighedAttributes)
          if (child.attributes[name]) element.setAttribute(name, child.attributes[name]);
        parent.appendChild(element);
      }
    }
  }

  function collect(node: Node): void {
    const words = wordsOf.get(node);
    if (words) kept.add(words);
    else node.childNodes.forEach(collect);
  }

  copy(body, document.body);
  // A further attempt at a short article would parse the page anew, and its nodes would no longer be ours.
  new Readability(document, { charThreshold: 1, keepClasses: true, disableJSONLD: true, serializer: collect }).parse();
  return kept;
}

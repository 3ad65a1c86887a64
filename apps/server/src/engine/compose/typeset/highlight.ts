import type { CodeTone, Highlights } from '@visual-ai-answer/contract';
import { common, createLowlight } from 'lowlight';

const lowlight = createLowlight(common);
type Nodes = ReturnType<typeof lowlight.highlight>['children'];

const scopesByTone: Record<CodeTone, string[]> = {
  keyword: ['keyword', 'name', 'selector-tag', 'meta', 'section', 'doctag'],
  string: ['string', 'regexp', 'addition'],
  number: ['number', 'literal', 'symbol', 'deletion'],
  name: [
    'title',
    'built_in',
    'type',
    'attr',
    'attribute',
    'variable',
    'selector-class',
    'selector-id',
    'selector-pseudo',
  ],
  comment: ['comment', 'quote'],
};
const tones = new Map(
  Object.entries(scopesByTone).flatMap(([tone, scopes]) => scopes.map((scope) => [`hljs-${scope}`, tone as CodeTone])),
);

/** Throws for a language that is not known. */
export function highlight({ code, language }: { code: string; language: string }): Highlights {
  const runs: Highlights = [];
  let at = 0;
  function walk(nodes: Nodes, tone?: CodeTone) {
    for (const node of nodes) {
      if (node.type === 'element')
        walk(node.children, tones.get(String(node.properties.className).split(',')[0] ?? ''));
      if (node.type !== 'text') continue;
      if (tone) runs.push([at, at + node.value.length, tone]);
      at += node.value.length;
    }
  }
  walk(lowlight.highlight(language.replace(/[\s:{].*/, '').toLowerCase(), code).children);
  return runs;
}

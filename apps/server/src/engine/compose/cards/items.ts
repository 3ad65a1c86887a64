import type { ListCard } from '@visual-ai-answer/contract';
import { writtenNumber } from '../markdown/lines.ts';
import { readItem, stepsOf } from '../markdown/steps.ts';

/** A year or a citation may stand between a name and its colon. */
const boldName =
  /^\*\*(\*?[^*]{1,120}?\*?)[:：]?\*\*(?!\*)((?: ?\([^()]{1,60}\))?)((?: ?\[\d{1,3}\])*)(?:\s*(?:[:：,，]|\.(?!\S)|[–—]|- )\s*|\s+|$)/;
const plainName = /^([^:：*`[]{1,60}?)()()(?:: |：| [–—] )/;
const openName = /^\*{1,3}([^*]{0,120})\*{0,2}$/;

function cardOf(item: string, isGrowing: boolean): ListCard {
  const { first, more } = readItem(item);
  const [lead = '', name = '', aside = '', citations = ''] =
    boldName.exec(first) ?? (isGrowing ? openName.exec(first) : null) ?? plainName.exec(first) ?? [];
  const said = first.slice(lead.length);
  if (!said && !more) return { name: name + aside + citations, text: '' };
  return { name: name + aside, text: `${said && said + citations}\n${more}${said ? '' : citations}`.trim() };
}

/** A list's items as cards, with every word that they have. */
export function cardsOf(items: string[], finished: boolean): ListCard[] {
  const numbered = Number.isNaN(writtenNumber(items[0])) ? undefined : stepsOf(items);
  return items.map((item, at) => ({
    ...(numbered && { number: numbered[at]?.number ?? at + 1 }),
    ...cardOf(item, !finished && at === items.length - 1),
  }));
}

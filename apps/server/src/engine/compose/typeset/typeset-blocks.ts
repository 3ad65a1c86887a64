import {
  formulaKey,
  leavesOf,
  markdownOf,
  parseInline,
  parseMarkdown,
  partsOf,
  textKey,
  type Block,
  type BlockEvent,
  type Formula,
  type Tex,
  type Typeset,
} from '@visual-ai-answer/contract';
import type { Typesetter } from './typesetter.ts';

/** A drawing is some hundred times the size of its TeX. Past this much in one answer, formulas show as text. */
const MOST_DRAWN_CHARS = 400_000;
const LONGEST_CODE_CHARS = 20_000;
/** Enough of a growing text's end to hold a formula that has just closed. */
const TAIL_CHARS = 400;

const mayHoldMaths = /\\[()[\]]|\$/;

function formulasIn(markdown: string): Tex[] {
  if (!mayHoldMaths.test(markdown)) return [];
  return leavesOf(parseMarkdown(markdown)).flatMap((node): Tex[] => {
    if (node.kind === 'math') return [node];
    const texts = node.kind === 'table' ? [node.header, ...node.rows].flat() : 'text' in node ? [node.text] : [];
    return texts.flatMap((text) => parseInline(text)).filter((span) => span.kind === 'math');
  });
}

/** Adds drawn formulas and the colours of code to the blocks that hold them. Words are sent before they are typeset. */
export async function* typesetBlocks(
  events: AsyncIterable<BlockEvent>,
  typeset: Typesetter,
): AsyncGenerator<BlockEvent> {
  const drawn = new Map<string, Formula | undefined>();
  let room = MOST_DRAWN_CHARS;
  /** The text that is growing, and the formulas that it has been sent. */
  let open = { id: '', tail: '', sent: new Set<string>() };

  async function draw(formulas: Tex[]): Promise<Typeset> {
    const found: Typeset['formulas'] = {};
    for (const { tex, display } of formulas) {
      const key = formulaKey({ tex, display });
      if (!drawn.has(key) && room > 0) {
        drawn.set(key, await typeset('formula', { tex, display }));
        room -= drawn.get(key)?.path.length ?? 0;
      }
      const formula = drawn.get(key);
      if (formula) found[key] = formula;
    }
    return Object.keys(found).length > 0 ? { formulas: found } : {};
  }

  async function colour(markdown: string): Promise<Typeset> {
    const found: Typeset['highlights'] = {};
    for (const node of /```|~~~/.test(markdown) ? leavesOf(parseMarkdown(markdown)) : []) {
      if (node.kind !== 'code' || !node.language || node.code.length > LONGEST_CODE_CHARS) continue;
      const runs = await typeset('code', node);
      if (runs?.length) found[textKey(node.code)] = runs;
    }
    return Object.keys(found).length > 0 ? { highlights: found } : {};
  }

  /** The words after a formula wait for its drawing, so that they are not moved by it. */
  async function* drawClosed(added: string): AsyncGenerator<BlockEvent> {
    const mayClose = mayHoldMaths.test(open.tail.slice(-1) + added);
    open.tail = open.tail.slice(-TAIL_CHARS) + added;
    if (!mayClose) return;
    const { formulas } = await draw(formulasIn(open.tail).filter((tex) => !open.sent.has(formulaKey(tex))));
    for (const key in formulas) open.sent.add(key);
    if (formulas) yield { type: 'delta', id: open.id, text: '', formulas };
  }

  async function whole(block: Block): Promise<Block> {
    const markdown = markdownOf(partsOf(block));
    return { ...block, ...(await draw(formulasIn(markdown))), ...(!block.growing && (await colour(markdown))) };
  }

  let hasWords = false;
  for await (const event of events) {
    if (event.type === 'delta' || event.type === 'remove') {
      yield event;
      if (event.type === 'delta' && event.id === open.id) yield* drawClosed(event.text);
    } else if (event.type === 'text' && event.growing) {
      yield event;
      const { text } = event.payload;
      hasWords ||= text !== '';
      if (/^\s*(?:```|~~~|$)/.test(text)) continue;
      open = { id: event.id, tail: '', sent: new Set() };
      yield* drawClosed(text);
    } else {
      yield event.growing && !hasWords ? event : await whole(event);
      hasWords = true;
    }
  }
}

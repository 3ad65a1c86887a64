import { openingBlockId, type Block, type BlockEvent } from '@visual-ai-answer/contract';
import { sentenceSpans } from '../../base/language/sentences.ts';

/** The text of a block without its closing "They are:", if it has one that claims nothing itself. */
function beforeLeadIn(block: Block): string | undefined {
  if (block.type !== 'text') return undefined;
  const last = sentenceSpans(block.payload.text).at(-1);
  if (!last || !/[:：]\**$/.test(last.text) || block.claims?.some(({ text }) => text === last.text)) return undefined;
  return block.payload.text.slice(0, last.start).trimEnd();
}

/**
 * Is given each block in order, with what the check left of it, and returns the events to send. A withdrawn block takes
 * the words that led into it along, and leaves its heading to the rest of its section.
 */
export function createGapCloser(): (draft: Block, checked: Block | undefined) => BlockEvent[] {
  let previous: Block | undefined;
  let heading: Pick<Block, 'title' | 'icon'> | undefined;

  function dropLeadIn(block: Block): BlockEvent[] {
    const text = beforeLeadIn(block);
    if (text === undefined || block.type !== 'text') return [];
    if (text) return [{ ...block, payload: { ...block.payload, text } }];
    if (block.id === openingBlockId) return [];
    heading = block.title ? { title: block.title, icon: block.icon } : undefined;
    return [{ type: 'remove', id: block.id }];
  }

  return (draft, checked) => {
    const before = previous;
    if (draft.title) heading = undefined;
    previous = checked && heading ? { ...checked, ...heading } : checked;
    if (previous) {
      heading = undefined;
      return [previous];
    }
    // A heading with a figure may rest on what was withdrawn.
    if (draft.title && !/\d/.test(draft.title)) heading = { title: draft.title, icon: draft.icon };
    return [...(before && !draft.title ? dropLeadIn(before) : []), { type: 'remove', id: draft.id }];
  };
}

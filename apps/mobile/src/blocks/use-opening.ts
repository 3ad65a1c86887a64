import { hasContent, openingBlockId, type Answer, type Block } from '@visual-ai-answer/contract';
import { useEffect, useState } from 'react';

/** How long the opening may stand still before the blocks under it stop waiting for it. */
const PATIENCE_MS = 800;
/** Blocks that have stood this long under an unwritten opening have been seen there, and should stay. */
const SETTLED_MS = 500;

const writtenTypes: Block['type'][] = ['text', 'steps', 'timeline', 'comparison', 'cards'];

/**
 * The opening paragraph grows above pictures that arrive before it. They wait until it is written, so that it does not
 * push them down the screen; a slow model forfeits that, and its opening gets a few lines of room instead.
 */
export function useOpening(answer: Answer, blocks: Block[]) {
  const first = blocks[0]?.id === openingBlockId && blocks[0].type === 'text' ? blocks[0] : undefined;
  const rest = (first ? blocks.slice(1) : blocks).filter(hasContent);
  const streaming = answer.status === 'streaming';

  const opening = first && hasContent(first) ? first : undefined;

  // A reply may start with a list or a table, and then has no opening to wait for.
  const hasLaterWords = rest.some(({ type }) => writtenTypes.includes(type));
  const movedOn = opening
    ? opening.claims !== undefined || hasLaterWords
    : hasLaterWords && answer.request.kind === 'ask';
  const written = !streaming || movedOn || (!first && rest.length > 0);

  const urgent = answer.request.kind !== 'ask' || rest.some(({ type }) => type === 'help');
  const [released, setReleased] = useState(written || urgent);
  if (!released && (written || urgent)) setReleased(true);

  const progress = opening?.payload.text.length ?? 0;
  useEffect(() => {
    if (released) return;
    const timer = setTimeout(() => setReleased(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [released, progress]);

  const [propped, setPropped] = useState(false);
  const waitedUnder = released && !written && rest.length > 0;
  useEffect(() => {
    if (!waitedUnder) return;
    const timer = setTimeout(() => setPropped(true), SETTLED_MS);
    return () => clearTimeout(timer);
  }, [waitedUnder]);

  return { opening, written, propped, rest: released ? rest : [] };
}

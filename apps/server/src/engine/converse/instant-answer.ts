import { textBlock } from '../compose/text-block.ts';
import { Ambiguous, NoCard, NoPlace, type Card } from '../exact/card.ts';
import { instantCard } from '../exact/instant/instant.ts';
import { ObscurePlace } from '../exact/place-meant.ts';
import { askerOf, showCard } from './cards.ts';
import type { Turn } from './turn.ts';

const MOST_SUGGESTIONS = 4;

function present(card: Card, turn: Turn): void {
  const { emit } = turn.writing;
  const { source } = showCard(card, turn);
  emit(source ? { ...textBlock(`${card.sentence} [${source.n}]`), sourceRefs: [source.n] } : textBlock(card.sentence));
  if (!source) emit({ type: 'notice', code: 'computed', message: 'Answered by the app itself, without a model.' });
  if (card.suggestions) emit({ type: 'suggestions', suggestions: card.suggestions });
}

/** Each choice is offered as the whole question, which needs no model to be understood. */
function askBack(obstacle: NoCard, turn: Turn): void {
  const { text } = turn.request;
  const suggestions =
    obstacle instanceof Ambiguous && text.includes(obstacle.written)
      ? obstacle.choices.slice(0, MOST_SUGGESTIONS).map((choice) => text.replace(obstacle.written, () => choice))
      : undefined;
  present({ sentence: obstacle.message, blocks: [], suggestions, lifetimeMs: 0 }, turn);
  if (obstacle instanceof NoPlace) {
    turn.writing.emit({ type: 'notice', code: 'needs-location', message: 'The weather depends on where you are.' });
  }
}

/** Answers a question that has exactly one reading, with no search or model, and tells whether it did. */
export async function answerInstantly(turn: Turn): Promise<boolean> {
  const { request, parts, earlier } = turn;
  const hasTools = parts.model.ready && parts.model.callsTools;
  // In a thread, "weather tomorrow" may be about the place under discussion, which only the model can tell.
  const modelKnowsMore = hasTools && earlier.length > 0;
  const asker = { ...askerOf(turn), ...(modelKnowsMore && { town: request.near }) };
  const card = await instantCard(request.text, asker, parts);
  if (!card) return false;
  if (!(card instanceof NoCard)) {
    if (card.isGuess && hasTools) return false;
    present(card, turn);
  } else {
    const needsUser = (card instanceof Ambiguous && !(card instanceof ObscurePlace)) || card instanceof NoPlace;
    if (needsUser ? modelKnowsMore : hasTools) return false;
    askBack(card, turn);
  }
  return true;
}

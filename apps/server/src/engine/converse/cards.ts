import type { Asker, Card } from '../exact/card.ts';
import type { Turn } from './turn.ts';

const MOST_CARDS = 3;

export function askerOf({ request, writing, asks }: Turn): Asker {
  const { homeTown, units } = writing.preferences;
  const town = asks.findLast(({ near }) => near)?.near ?? homeTown;
  return { now: writing.now, locale: request.locale, timeZone: request.timeZone, town, units };
}

export interface Placing {
  /** A later card of the same subject takes this one's place. */
  subject?: string;
  /** A second card of the subject takes the first away instead, and is not shown either. */
  onlyAlone?: boolean;
}

/**
 * Shows a card and lists its source. Past a few subjects, results still count but get no card.
 * Returns the result in plain words, and the source that holds them.
 */
export function showCard(card: Card, turn: Turn, { subject = card.sentence, onlyAlone }: Placing = {}) {
  const result = [card.sentence.replaceAll('**', ''), ...(card.details ?? [])].join('\n');
  const [source] = card.source
    ? turn.sources.add([{ document: { ...card.source, text: result }, passage: result }])
    : [];
  turn.results.push(result);
  turn.limitLifetime(card.lifetimeMs);

  const isWithdrawn = onlyAlone && turn.cardSubjects.has(subject);
  const position = [...turn.cardSubjects.add(subject)].indexOf(subject) + 1;
  for (const block of position <= MOST_CARDS ? card.blocks : []) {
    const id = `card-${position}-${block.id}`;
    turn.writing.emit(isWithdrawn ? { type: 'remove', id } : { ...block, id, sourceRefs: source ? [source.n] : [] });
  }
  return { result, source };
}

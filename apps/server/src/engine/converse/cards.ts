import type { Asker, Card } from '../exact/card.ts';
import type { Turn } from './turn.ts';

const MOST_CARDS = 3;

export function askerOf({ request, writing, asks }: Turn): Asker {
  const { homeTown, units } = writing.preferences;
  const town = asks.findLast(({ near }) => near)?.near ?? homeTown;
  return { now: writing.now, locale: request.locale, timeZone: request.timeZone, town, units };
}

/**
 * Shows a card and lists its source. A later card of the same `subject` takes its place; past a few subjects, results
 * still count but get no card. Returns the result in plain words, and the source that holds them.
 */
export function showCard(card: Card, turn: Turn, subject = card.sentence) {
  const result = [card.sentence.replaceAll('**', ''), ...(card.details ?? [])].join('\n');
  const [source] = card.source
    ? turn.sources.add([{ document: { ...card.source, text: result }, passage: result }])
    : [];
  turn.results.push(result);
  turn.limitLifetime(card.lifetimeMs);

  const position = [...turn.cardSubjects.add(subject)].indexOf(subject) + 1;
  for (const block of position <= MOST_CARDS ? card.blocks : []) {
    turn.writing.emit({ ...block, id: `card-${position}-${block.id}`, sourceRefs: source ? [source.n] : [] });
  }
  return { result, source };
}

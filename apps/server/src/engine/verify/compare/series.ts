import { isWithin, keysOf, type Place, type Sentence } from './sentence.ts';
import { clauseMark, clauseWord } from './surroundings.ts';

/** Places of one kind in the order of the text, each with the words that are said of it. */
export type Series = Map<Place, Set<string>>;

const keysBetween = (from: number, to: number, { words }: Sentence) =>
  keysOf(words.filter(({ start }) => start >= from && start < to));

function clauseEnd(from: number, { words, text }: Sentence): number {
  const next = words.find(
    (word, at) =>
      word.start >= from &&
      (clauseWord.test(word.plain) || clauseMark.test(text.slice(words[at - 1]?.end, word.start))),
  );
  return next?.start ?? text.length;
}

/** Where the words about one place end and those about the next begin. Labels stand on the same side of both. */
function borderBetween({ end, sentence }: Place, next: Place): number {
  const clause = clauseEnd(end, sentence);
  if (clause <= next.start) return clause;
  return keysBetween(next.end, clause, sentence).length > 0 ? next.start : end;
}

/** A table's cell is said of its row's first cell and its column's. */
function keysOfCell({ start, sentence }: Place, header: Sentence): string[] {
  const columnAt = (offset: number, { text }: Sentence) => text.slice(1, offset).split('|').length;
  const inColumn = (column: number, row: Sentence) => row.words.filter((word) => columnAt(word.start, row) === column);
  return keysOf([...inColumn(1, sentence), ...inColumn(columnAt(start, sentence), header)]);
}

const bound = /^(?:no|not|more|less|most|least)$/;

/** Whether there is nothing but amounts and small words, as in "no more than 1200 mg". */
const isUnlabelled = (from: number, to: number, { words, figures }: Sentence) =>
  words
    .filter(({ start, plain }) => start >= from && start < to && !bound.test(plain))
    .every(
      (word) => keysOf([word]).length === 0 || figures.some((each) => each.form !== 'year' && isWithin(word, each)),
    );

export function seriesOf(places: Place[]): Series {
  const inOrder = places.toSorted((a, b) => a.sentence.position - b.sentence.position || a.start - b.start);
  const series: Series = new Map();
  for (const [at, place] of inOrder.entries()) {
    const { sentence, end } = place;
    const [last, next] = [inOrder[at - 1], inOrder[at + 1]].map((each) =>
      each?.sentence === sentence ? each : undefined,
    );
    const from = last ? borderBetween(last, place) : 0;
    const to = next ? borderBetween(place, next) : clauseEnd(end, sentence);
    const own = sentence.header ? keysOfCell(place, sentence.header) : keysBetween(from, to, sentence);
    const endsRange = last && /^ ?(?:[-–]|to) ?\p{Sc}?$/u.test(sentence.text.slice(last.end, place.start));
    const goesOn = last && !sentence.header && (endsRange || isUnlabelled(from, to, sentence));
    series.set(place, new Set([...own, ...((goesOn && series.get(last)) || [])]));
  }
  return series;
}

/**
 * A later member of a series leaves out what it shares with the earlier ones, and states what differs: "Soft eggs need
 * 6 minutes, hard ones 11". So a claim is about the last member that brings one of its words.
 */
export function meantAmong(series: Series, topic: Set<string>): Place | undefined {
  let seen = new Set<string>();
  let meant: { place?: Place; count: number } = { count: 0 };
  for (const [place, said] of series) {
    const keys = topic.intersection(said);
    if (!keys.isSubsetOf(seen) || keys.size > meant.count) meant = { place, count: keys.size };
    seen = seen.union(keys);
  }
  return meant.place;
}

import { clausesOf } from './clauses.ts';
import { passageHas, type Match } from './match.ts';
import type { IndexedPassage, Sentence, Stretch } from './passage.ts';
import { has, type Element, type Statement } from './statement.ts';

/** The column of a table cell, and those beside it. */
export interface Column {
  own: Statement;
  neighbours: Statement[];
}

const namesOf = ({ elements }: Statement) => elements.filter((element) => element.kind !== 'figure');

/** Whether a passage is titled after a neighbouring column and never names this one, which shows in any language. */
export function belongsToNeighbour({ own, neighbours }: Column, passage: IndexedPassage): boolean {
  return (
    neighbours.flatMap(namesOf).some((name) => has(passage.heading, name)) &&
    !namesOf(own).some((name) => passageHas(passage, name))
  );
}

/** Whether the matched sentences speak of this column and not of its neighbour. */
export function isAbout({ own, neighbours }: Column, cell: Statement, { sentences, passages }: Match): boolean {
  const [named, others] = [namesOf(own), neighbours.flatMap(namesOf)];
  const names = (stretch: Stretch, elements: Element[]) => elements.some((element) => has(stretch, element));
  // A sentence that names no column speaks of its passage's subject.
  const mentions = (sentence: Sentence) =>
    names(sentence, named) ||
    names(sentence.passage.heading, named) ||
    (!names(sentence, others) &&
      !names(sentence.passage.heading, others) &&
      sentence.passage.sentences.slice(0, 1).some((opening) => names(opening, named)));
  if (named.length === 0) return true;

  const figure = cell.elements.findLast((element) => element.kind === 'figure');
  if (!figure) return sentences.some(mentions);
  // One sentence may give a figure for each column.
  const isNeighbours = (clause: Stretch) => names(clause, others) && !names(clause, named);
  return passages
    .flatMap((passage) => passage.sentences.filter((sentence) => has(sentence, figure) && mentions(sentence)))
    .flatMap(clausesOf)
    .some((clause) => has(clause, figure) && !isNeighbours(clause));
}

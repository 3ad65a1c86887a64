import { inUsualWording, wantedAnswer, type Wanted } from '../../evidence/question/intent.ts';
import { namesIn } from '../../evidence/question/topic.ts';
import { focusOf } from '../../evidence/question/understand.ts';
import { month, year } from '../../evidence/ranking/features.ts';
import { recordTestFor } from '../../evidence/ranking/superlatives.ts';
import { formsOf, framingTerms } from '../../evidence/ranking/synonyms.ts';
import type { Question } from '../../evidence/types.ts';
import { findFigures, type Figure } from '../../quantities/figures.ts';
import { commonness, countryNamed } from '../../text/vocabulary.ts';
import { terms } from '../../text/words.ts';

const vagueTerms = new Set(terms('work important'));

/** What a sentence needs in order to be that kind of answer. */
const marksOf: Partial<Record<Wanted, RegExp>> = {
  date: new RegExp(`${year.source}|${month.source}|\\b(?:in \\d{3}|century)\\b`),
  quantity:
    /(?<![\d,.])(?!(?:1\d|20)\d\ds?\b)\d[\d,.]* ?(?:[a-z%°]|\.?$)|\b(?:two|three|four|five|six|seven|eight|nine|ten|hundred|thousand|million)\b/,
  explanation: /\b(?:because|caused? (?:\w+ )?by|due to|results? (?:from|of)|by \w+ing|so that|why|when)\b/,
  place: /\b(?:in|at|near) (?:the )?\p{Lu}/u,
};

/** What a question asks, as far as its words tell. */
export function readAsking({ text: whole, aboutNow }: Question) {
  const text = inUsualWording(focusOf(whole));
  const wanted = wantedAnswer(text);
  const asked = [...new Set(terms(text))].filter((term) => !framingTerms.has(term) && !vagueTerms.has(term));
  const [counted] = terms(/\bhow many (?!people)([a-z]+)/i.exec(text)?.[1] ?? '');
  const statesRecord = recordTestFor(text);
  const isNewPerson = (name: string, sentence: string) =>
    !new RegExp(`\\b(?:the|in|at|from|of) ${RegExp.escape(name)}`).test(sentence) &&
    name
      .split(' ')
      .some((word) => !asked.includes(terms(word)[0] ?? '') && !commonness(word.toLowerCase()) && !countryNamed(word));

  return {
    wanted,
    termCount: asked.length,
    /** The share of the question that a text holds. One without the year that was asked for holds none. */
    shareIn(other: string): number {
      const held = new Set(terms(other));
      if (asked.some((term) => /^\d{4}$/.test(term) && !held.has(term))) return 0;
      const isHeld = (term: string) => formsOf(term).some((form) => held.has(form));
      return asked.filter(isHeld).length / (asked.length || 1);
    },
    /** The share of the question that a sentence has close together. */
    runIn(sentence: string): number {
      const held = terms(sentence).map((term) => asked.findIndex((wanted) => formsOf(wanted).includes(term)));
      const runs = held.map(
        (_, at) => new Set(held.slice(at, at + asked.length + 1).filter((index) => index >= 0)).size,
      );
      return Math.max(0, ...runs) / (asked.length || 1);
    },
    isFit(sentence: string): boolean {
      const counts = ({ start }: Figure) =>
        terms(sentence.slice(start))
          .slice(0, 4)
          .includes(counted ?? '');
      if (statesRecord && !statesRecord(sentence)) return false;
      if (counted) return findFigures(sentence).some(counts);
      if (wanted !== 'person') return marksOf[wanted]?.test(sentence) ?? true;
      return (
        namesIn(sentence).some((name) => isNewPerson(name, sentence)) &&
        !(aboutNow && /\b(?:was|served)\b/.test(sentence))
      );
    },
  };
}

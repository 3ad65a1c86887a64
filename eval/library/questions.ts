import { fold } from '../../apps/server/src/base/language/words.ts';
import type { RunOptions } from '../../bench/support/figure.ts';
import { halves, readLines } from '../support/data.ts';

export interface Sample {
  question: string;
  answers: string[];
}

export function questionSets(options: RunOptions) {
  const natural = readLines<{ question: string; answer: string[] }>(options, 'knowledge/questions/nq-open-dev.jsonl');
  const web = readLines<{ qText: string; answers: string[] }>(options, 'knowledge/questions/webquestions-test.jsonl');
  return {
    'NQ-open': halves(natural.map(({ question, answer }): Sample => ({ question, answers: answer }))),
    WebQuestions: halves(web.map(({ qText, answers }): Sample => ({ question: qText, answers }))),
  };
}

function normalised(text: string): string {
  const words = fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];
  return ` ${words.filter((word) => !['a', 'an', 'the'].includes(word)).join(' ')} `;
}

/** Whether any answer occurs as whole words, ignoring case, accents, punctuation and articles. */
export function holdsAnswer(text: string, answers: string[]): boolean {
  const held = normalised(text);
  return answers.map(normalised).some((answer) => answer.trim() && held.includes(answer));
}

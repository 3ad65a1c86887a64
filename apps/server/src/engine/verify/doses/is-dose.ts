import type { Amount } from './amounts.ts';
import { speaksOf } from './cues.ts';

/** The words around an amount. */
export interface Setting {
  /** Its sentence or table row, which the amount's offsets point into. */
  sentence: string;
  /** The heading, the table's header or the line with a colon that it stands under. */
  lead: string;
  /** The answer before it. */
  earlier: string;
  /** The user's last questions. */
  asked: string;
}

/** "With a glass of water" says how a thing is taken, not what it is. */
const withoutAccompaniment = (text: string) =>
  text.replace(/\b(?:with|without|con|com|avec|mit|after|before)(?: [\p{L}']+){1,5}/giu, '');

/** Whether the amount is of a food or a nutrient that is named right beside it: "200 ml of milk", "Protein: 6 g". */
export function isOfFood({ start, end }: Amount, sentence: string): boolean {
  const before = /(?:\p{L}+[:*| (]{2,5}|[^\p{ASCII}]{1,4})$/u.exec(sentence.slice(Math.max(0, start - 24), start))?.[0];
  const after = /^[*_]*(?: ?[\p{L}'’]{1,14}){1,3}/u.exec(withoutAccompaniment(sentence.slice(end, end + 40)))?.[0];
  const beside = `${before ?? ''} ${after?.replace(/ (?:in|into|en|dans) .*/, '') ?? ''}`;
  return speaksOf.food(beside) || speaksOf.nutrient(beside);
}

const isAboutTaking = (text: string) =>
  speaksOf.dosing(text) || speaksOf.taking(text) || speaksOf.interval(text) || speaksOf.medicine(text);

/** Milligrams are a dose unless they say what a food holds or a diet needs. */
function isNutrition({ end }: Amount, { sentence, lead, earlier, asked }: Setting): boolean {
  const near = `${lead}\n${sentence}`;
  if (speaksOf.medicine(near)) return false;
  const inFood = speaksOf.food(withoutAccompaniment(near));
  const isTaken = isAboutTaking(`${asked}\n${near}`);
  const clause = sentence.slice(0, end) + sentence.slice(end).replace(/[;,] [^]*/, '');
  if (speaksOf.nutrient([asked, earlier, lead, clause].join('\n')))
    return !isTaken || (inFood && (speaksOf.nutrient(near) || !isAboutTaking(near)));
  return inFood && !isTaken;
}

/** Millilitres, spoons and tablets are a dose only where two signs point to it. */
function signsOfDose({ use }: Amount, { sentence, lead, earlier, asked }: Setting): number {
  const text = `${asked}\n${lead}\n${sentence}`;
  if (speaksOf.dosing(text)) return 2;
  const isMedical =
    speaksOf.medicine(text) || (/\d ?mg\b/.test(earlier + sentence) && !speaksOf.nutrient(earlier + sentence));
  const strong = [
    isMedical && use !== 'form',
    speaksOf.taking(text),
    speaksOf.interval(text),
    speaksOf.dosing(earlier),
  ];
  const weak = [use === 'form', speaksOf.patient(text), speaksOf.howMuch(asked)];
  const isHousehold = speaksOf.household(text) || speaksOf.food(withoutAccompaniment(asked));
  const count = [...strong, ...weak].filter(Boolean).length - (isHousehold ? 3 : 0);
  return strong.includes(true) ? count : count - 1;
}

export function isDose(amount: Amount, setting: Setting): boolean {
  if (amount.use === 'clinical') return !isNutrition(amount, setting);
  return (amount.use === 'form' || !isOfFood(amount, setting.sentence)) && signsOfDose(amount, setting) >= 2;
}

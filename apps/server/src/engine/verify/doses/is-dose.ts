import type { Amount } from './amounts.ts';
import { rareWordsOf, speaksOf } from './cues.ts';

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
  /** The sources' sentences that have the same amount. */
  quoted: string;
  isQuotedAsFood: boolean;
  hasMedicalSource: boolean;
  isCode?: boolean;
  /** The model tagged it as a dose. */
  isTagged?: boolean;
  /** The model tagged this or an earlier amount, or said so of the question. */
  isAboutMedicine?: boolean;
}

/** "With a glass of water" says how a thing is taken, not what it is. */
const withoutAccompaniment = (text: string) =>
  text.replace(/\b(?:with|without|con|com|avec|mit|after|before)(?: [\p{L}']+){1,5}/giu, '');

const namesFood = (text: string) => speaksOf.food(withoutAccompaniment(text));

/** Whether the amount is of a food or a nutrient that is named right beside it: "200 ml of milk", "Protein: 6 g". */
export function isOfFood({ start, end }: Amount, sentence: string): boolean {
  const before = /(?:\p{L}+[:*| (]{2,5}|[^\p{ASCII}]{1,4})$/u.exec(sentence.slice(Math.max(0, start - 24), start))?.[0];
  const after = /^[*_]*(?: ?[\p{L}'’]{1,14}){1,3}/u.exec(withoutAccompaniment(sentence.slice(end, end + 40)))?.[0];
  const beside = `${before ?? ''} ${after?.replace(/ (?:in|into|en|dans) .*/, '') ?? ''}`;
  return speaksOf.food(beside) || speaksOf.nutrient(beside);
}

const isAboutTaking = (text: string) =>
  speaksOf.dosing(text) || speaksOf.taking(text) || speaksOf.interval(text) || speaksOf.medicine(text);

/** Whether milligrams say what a food holds or a diet needs. */
function isNutrition({ end }: Amount, { sentence, lead, earlier, asked, quoted }: Setting): boolean {
  const near = `${lead}\n${sentence}`;
  const brand = /^[*_]* of (\p{Lu}\p{Ll}+)/u.exec(sentence.slice(end))?.[1];
  if (speaksOf.medicine(near) || (brand && !speaksOf.nutrient(brand))) return false;
  const clause = `${lead}\n${sentence.slice(0, end)}${sentence.slice(end).replace(/[;,] [^]*/, '')}`;
  const isTaken = isAboutTaking(`${asked}\n${near}`);
  if (!speaksOf.nutrient([asked, earlier, clause].join('\n'))) return namesFood(clause) && !isTaken;
  if (namesFood(near)) return speaksOf.nutrient(near) || !isAboutTaking(near);
  return !isTaken && (!isAboutTaking(quoted) || namesFood(`${asked}\n${quoted}`));
}

/** Whether an amount says what a thing weighs or holds, with no sign of medicine or of anyone who would take it. */
function isOfMatter({ use }: Amount, { sentence, lead, earlier, asked, quoted, hasMedicalSource }: Setting): boolean {
  const text = [asked, earlier, lead, sentence, quoted].join('\n');
  const { dosing, medicine, interval, patient, weight, health, taking } = speaksOf;
  const signs = [dosing, medicine, interval, patient, weight, health, ...(use === 'clinical' ? [taking] : [])];
  if (hasMedicalSource || signs.some((sign) => sign(text))) return false;
  return speaksOf.matter(text) || (speaksOf.howMuch(asked) && namesFood(asked));
}

/** Millilitres, spoons and tablets are a dose only where two signs point to it. */
function signsOfDose({ use, measure, size }: Amount, setting: Setting): number {
  const { sentence, lead, earlier, asked, quoted, hasMedicalSource } = setting;
  const own = [asked, lead, sentence].join('\n');
  const text = namesFood(quoted) ? own : `${own}\n${quoted}`;
  const isDiet = namesFood(asked) || (measure === 'mg' && speaksOf.nutrient(asked));
  const isHousehold = isDiet || (speaksOf.household(text) && !hasMedicalSource);
  const hasPatient = speaksOf.patient(text);
  const mayNameDrug = rareWordsOf(asked).length > 0 || /(?!\p{sc=Latin})\p{L}/u.test(asked);
  const isTaken = speaksOf.taking(mayNameDrug ? text : own);
  if (speaksOf.dosing(text) && (hasPatient || isTaken || hasMedicalSource || !(isHousehold || namesFood(quoted))))
    return 2;
  const isMedical =
    speaksOf.medicine(text) || (/\d ?mg\b/.test(earlier + sentence) && !speaksOf.nutrient(earlier + sentence));
  const strong = [
    hasMedicalSource || (isMedical && use !== 'form'),
    isTaken,
    speaksOf.interval(text),
    speaksOf.dosing(earlier),
    hasPatient && mayNameDrug && measure === 'ml' && size === 1 && !namesFood(`${earlier}\n${quoted}`),
  ];
  const weak = [use === 'form', hasPatient, speaksOf.howMuch(asked), hasMedicalSource && mayNameDrug];
  const count = [...strong, ...weak].filter(Boolean).length - (isHousehold ? 3 : 0) - Number(isDiet);
  return strong.includes(true) ? count : count - 1;
}

/** The model's word decides. Signs in the text are for a model that gave none. */
export function isDose(amount: Amount, setting: Setting): boolean {
  const { sentence, asked, hasMedicalSource, isTagged, isAboutMedicine } = setting;
  if (isTagged) return true;
  if (amount.use === 'other') return isAboutMedicine || (hasMedicalSource && speaksOf.taking(sentence));
  if (isAboutMedicine && amount.use !== 'bulk' && !setting.isQuotedAsFood && !namesFood(sentence)) return true;
  const text = `${asked}\n${sentence}`;
  const isForSomeone = hasMedicalSource || speaksOf.patient(text) || speaksOf.interval(sentence);
  if ((setting.isCode && !isForSomeone) || isOfMatter(amount, setting)) return false;
  if (amount.use === 'clinical') return !isNutrition(amount, setting);
  if ((amount.use === 'bulk' || setting.isQuotedAsFood) && !speaksOf.dosing(text) && !speaksOf.medicine(text))
    return false;
  return (amount.use === 'form' || !isOfFood(amount, sentence)) && signsOfDose(amount, setting) >= 2;
}

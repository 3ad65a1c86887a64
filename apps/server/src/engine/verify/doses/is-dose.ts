import type { Amount } from './amounts.ts';
import { isOfFood } from './food.ts';
import { doseOddsOf } from './word-odds.ts';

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
  /** The sources' sentences that have the same amount, under their titles. */
  quoted: string;
  isCode?: boolean;
  /** The model tagged it as a dose. */
  isTagged?: boolean;
  /** The model tagged this or an earlier amount, or said so of the question. */
  isAboutMedicine?: boolean;
}

/** How much the words beyond the question and the sentence count. */
const WORTH = { quoted: 0.5, earlier: 0.5 };
const FURTHER_CHARS = 400;
/** What the kind of amount adds to the log odds. */
const ODDS_OF_USE = { clinical: 1, form: 0, common: 0, bulk: -3, other: -2 };
/** "A drop" and "one tablet" are in much ordinary prose. */
const ODDS_IN_WORDS = -1;
const ODDS_IN_CODE = -2;

/** The log odds that an amount is a dose. The model's word decides, and without it the words around the amount do. */
export function oddsOfDose(amount: Amount, setting: Setting): number {
  const { sentence, lead, earlier, asked, quoted, isTagged, isAboutMedicine } = setting;
  if (isTagged) return Infinity;
  if (isOfFood(amount, sentence)) return -Infinity;
  if (isAboutMedicine && amount.use !== 'bulk') return Infinity;
  return (
    ODDS_OF_USE[amount.use] +
    (/\p{Nd}/u.test(sentence.slice(amount.start, amount.end)) ? 0 : ODDS_IN_WORDS) +
    (setting.isCode ? ODDS_IN_CODE : 0) +
    doseOddsOf([asked, lead, sentence].join('\n')) +
    WORTH.quoted * doseOddsOf(quoted.slice(0, FURTHER_CHARS)) +
    WORTH.earlier * doseOddsOf(earlier.slice(-FURTHER_CHARS))
  );
}

/** Where nothing that understands the text can be asked. A dose that shows harms more than an amount that is hidden. */
export const isLikelyDose = (odds: number) => odds > -0.5;

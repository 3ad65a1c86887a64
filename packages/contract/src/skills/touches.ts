import type { Edit } from './versions.ts';

const NUMBER_WORDS =
  'two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|(?:thir|four|for|fif|six|seven|eigh|nine|twen)(?:teen|ty)|hundred|thousand|[mb]illion';
const UNITS =
  '[kcmµ]?[glm]|k|bn|[kmg][wb]|lb|oz|mile|second|minute|hour|day|week|month|year|[ap]\\.?m|usd|eur|gbp|percent';

const amountWord = new RegExp(
  `\\d+(?:[.,:]\\d+)*|[$€£¥₹%]|\\b(?:${NUMBER_WORDS}|euro|dollar|pound|cent)(?=s?\\b)`,
  'gi',
);
const unitWord = new RegExp(`^ ?(${UNITS})(?=s?\\b)`, 'i');
const endsInNumber = new RegExp(`(?:\\d|\\b(?:one|${NUMBER_WORDS})) ?$`, 'i');
const calendarWord =
  /^(?:(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day|January|February|July|(?:Septem|Octo|Novem|Decem)ber)$/;

const amountsIn = (text: string) =>
  text.match(amountWord)?.map((word) => word.toLowerCase().replace(/,(?=\d{3})/g, '')) ?? [];

function unitOf(text: string): string | undefined {
  const unit = unitWord.exec(text)?.[1]?.replace('.', '');
  // 5 mW is not 5 MW, nor 8 Mb 8 MB.
  return /^[kmg][wb]$/i.test(unit ?? '') ? unit : unit?.toLowerCase();
}

function changesAmount({ before, after }: Edit, lead: string, tail: string): boolean {
  const [was, is] = [amountsIn(before), amountsIn(after)];
  const mayBeMisspelt = was.length === 0 && /\p{L}/u.test(before) && !/\bone\b/i.test(before) && !/\d/.test(after);
  if (was.join() !== is.join() && !mayBeMisspelt) return true;
  const signed = (text: string) => /(?:^|[\s(])[-−]$/.test(lead + text);
  if (/^\d/.test(tail) && signed(before) !== signed(after)) return true;
  const unit = endsInNumber.test(lead) ? unitOf(before + tail) : undefined;
  return unit !== undefined && unit !== unitOf(after + tail);
}

function changesName({ before, after }: Edit, lead: string, names: readonly string[]): boolean {
  if (calendarWord.test(after) && !calendarWord.test(before) && before[0]?.toUpperCase() === after[0]) return false;
  const kept = after.toLowerCase().split(/[^\p{L}\p{M}]+/u);
  return [...before.matchAll(/[\p{L}\p{M}]{2,}/gu)].some(({ 0: word, index }) => {
    const opensSentence = /(?:\n|(?<!\b(?:Mr|Ms|Mrs|Dr|Prof|St))[.!?:])[^\p{L}]*$/u.test(lead + before.slice(0, index));
    const isName = names.includes(word) || (!opensSentence && /\p{Lu}/u.test(word));
    return isName && !kept.includes(word.toLowerCase());
  });
}

const CONTEXT_CHARS = 12;

/** What an edit changes that only the writer may decide. */
export function touchedBy(edit: Edit, original: string, names: readonly string[]): Edit['touches'] {
  const end = edit.start + edit.before.length;
  const lead = `\n${original}`.slice(Math.max(0, edit.start - CONTEXT_CHARS), edit.start + 1);
  if (changesAmount(edit, lead, original.slice(end, end + CONTEXT_CHARS))) return 'amount';
  return changesName(edit, lead, names) ? 'name' : undefined;
}

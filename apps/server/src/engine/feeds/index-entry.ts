import { findNames, isEverydayWord } from '../../base/language/names.ts';
import { countryNamed } from '../../base/language/vocabulary.ts';
import { plainWord } from '../../base/language/words.ts';
import { termsOf, type Report } from './report.ts';

const capitalisedRun = /\p{Lu}[\p{L}\p{M}.]*(?:[ -]\p{Lu}[\p{L}\p{M}.]*)*/gu;
const COUNTRY_WORDS = [3, 2, 1];

/** The countries that a text names, or whose people, and the text without them. */
function takeCountries(text: string): { codes: string[]; rest: string } {
  const codes: string[] = [];
  const rest = text.replace(capitalisedRun, (run) => {
    const parts = run.split(/[ -]/);
    for (const at of parts.keys()) {
      for (const count of COUNTRY_WORDS.filter((each) => at + each <= parts.length)) {
        const name = parts.slice(at, at + count);
        const code = countryNamed(name.join(' ')) ?? countryNamed(name.join('-'));
        if (!code) continue;
        codes.push(code.slice(0, 2));
        parts.fill('x', at, at + count);
      }
    }
    return parts.join(' ');
  });
  return { codes, rest };
}

/** In Title Case a capital tells nothing, so an everyday word keeps it only if the summary gives it one too. */
function inSentenceCase(title: string, summary: string): string {
  if (/(?<![\p{L}'’-])\p{Ll}{5}/u.test(title)) return title;
  return title.replace(/\p{Lu}\p{Ll}+/gu, (word) =>
    isEverydayWord(plainWord(word)) && !summary.includes(` ${word}`) ? word.toLowerCase() : word,
  );
}

export type IndexEntry = Pick<Report, 'titleTerms' | 'summaryTerms' | 'names' | 'countries'>;

/** What an article is grouped and found by. */
export function indexEntryOf(title: string, summary: string, language: string): IndexEntry {
  const english = language === 'en';
  const { codes, rest } = takeCountries(title);
  const names = findNames(english ? inSentenceCase(rest, summary) : rest, english).flatMap(({ words }) => words);
  return {
    titleTerms: termsOf(title, language).join(' '),
    summaryTerms: termsOf(summary, language).join(' '),
    names: [...new Set([...codes, ...termsOf(names.join(' '), language)])].join(' '),
    countries: [...new Set([...codes, ...takeCountries(summary).codes])].join(' '),
  };
}

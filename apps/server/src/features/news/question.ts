import { detectLanguage } from '../../base/language/detect.ts';
import { monthNames } from '../../base/language/months.ts';
import { writtenWords } from '../../base/language/words.ts';
import { termsOf } from '../../engine/feeds/report.ts';
import { sectionNamed } from '../../engine/feeds/sections.ts';
import type { Query } from '../../engine/retrieve/providers/provider.ts';

/** These ask for news without saying about what. */
const newsWords = new Set(termsOf('news headlines happening happened noticias actualités nachrichten notizie', 'en'));
const newsPhrase = /\b(?:going on|(?:top|main|biggest|today['’]?s) stories|current events|what['’]?s new)\b/i;
const fillers = newsWords.union(
  new Set(
    termsOf(
      `latest today yesterday tonight now right current currently recent recently week update going top story tell show
      give please know far new big biggest main major breaking situation people explain event
      hoy hoje heute oggi aujourd’hui últimas ultime dernières aktuelle`,
      'en',
    ),
  ),
);

/** What a question asks the news about. Today's date, which models add to their queries, is no part of that. */
export function topicOf({ text, locale, aboutNow }: Query, now: Date) {
  const language = detectLanguage(text, locale);
  const today = new Set(termsOf(`${now.getUTCDate()} ${monthNames[now.getUTCMonth()]} ${now.getUTCFullYear()}`, 'en'));
  const tells = (word: string) => termsOf(word, language).some((term) => !fillers.has(term) && !today.has(term));
  const subject = writtenWords(text.replace(/\d{4}-\d\d-\d\d/, '')).filter(tells);
  const names = subject.filter((word) => /^\p{Lu}/u.test(word) && text.indexOf(word) > 0);
  const asksForNews = termsOf(text, language).some((term) => newsWords.has(term)) || newsPhrase.test(text);
  const section = sectionNamed(subject.join(' '));
  return {
    language,
    terms: termsOf(subject.join(' '), language),
    names: termsOf(names.join(' '), language),
    aboutNow: aboutNow || asksForNews,
    asksForHeadlines: asksForNews && (subject.length === 0 || section !== undefined),
    section,
  };
}

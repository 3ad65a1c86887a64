import { localTimeAt } from '@visual-ai-answer/contract';
import { detectLanguage } from '../../base/language/detect.ts';
import { aboutUser, languageNames } from '../about-user.ts';
import { defused } from '../retrieve/fenced-sources.ts';
import type { Turn } from './turn.ts';

const weekday = new Intl.DateTimeFormat('en', { weekday: 'long', timeZone: 'UTC' });

/** What the model cannot know: when, where and by whom the question is asked. */
export function situationOf({ request, writing, asks, files }: Turn): string {
  const { timeZone = 'UTC', locale } = request;
  const { date, time } = localTimeAt(writing.now.getTime(), timeZone);
  const near = asks.findLast((ask) => ask.near)?.near;
  return [
    `Today is ${date} in ${timeZone} (${weekday.format(new Date(date))}, ${time}).`,
    locale && `The phone is set to ${locale}.`,
    near && `The user is in or near ${near}.`,
    aboutUser(writing.preferences),
    defused(files.lost),
  ]
    .filter(Boolean)
    .join(' ');
}

/** A small model answers in English unless it is told the language by name, right after the question. */
export function questionOf({ request: { text, locale }, parts, writing }: Turn): string {
  if (!parts.model.isSmall) return text;
  const language = writing.preferences.language || detectLanguage(text, locale);
  return language === 'en' ? text : `${text}\n\nAnswer in ${languageNames.of(language)}.`;
}

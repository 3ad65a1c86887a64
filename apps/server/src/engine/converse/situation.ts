import { localTimeAt } from '@visual-ai-answer/contract';
import type { Turn } from './turn.ts';

const weekday = new Intl.DateTimeFormat('en', { weekday: 'long', timeZone: 'UTC' });

/** What the model cannot know: when and where the question is asked. */
export function situationOf({ request, writing, asks }: Turn): string {
  const { timeZone = 'UTC', locale } = request;
  const { date, time } = localTimeAt(writing.now.getTime(), timeZone);
  const near = asks.findLast((ask) => ask.near)?.near;
  return [
    `Today is ${date} in ${timeZone} (${weekday.format(new Date(date))}, ${time}).`,
    locale && `The phone is set to ${locale}.`,
    near && `The user is in or near ${near}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

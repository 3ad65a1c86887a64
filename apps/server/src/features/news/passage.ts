import type { Passage } from '../../engine/retrieve/types.ts';
import type { Report } from './article.ts';

/** The headline is part of the passage, as it is often all that a feed gives. */
export function passageOf({ title, summary, url, publisher, publishedAt }: Report): Passage {
  const text = summary ? `${title}${/[.!?…]['"’”]?$/.test(title) ? '' : '.'} ${summary}` : title;
  return { title, url, publisher, date: publishedAt, text };
}

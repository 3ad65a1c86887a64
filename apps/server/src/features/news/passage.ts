import type { Document, Finding } from '../../engine/retrieve/document.ts';
import type { Report } from '../../engine/feeds/report.ts';

/** The headline is part of the passage, as it is often all that a feed gives. */
export function passageOf({ title, summary, url, publisher, publishedAt }: Report): Document {
  const text = summary ? `${title}${/[.!?…]['"’”]?$/.test(title) ? '' : '.'} ${summary}` : title;
  return { title, url, publisher, date: publishedAt, text };
}

export function findingOf(report: Report): Finding {
  const document = passageOf(report);
  return { document, passage: document.text };
}

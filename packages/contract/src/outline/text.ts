import { citationPattern } from '../claims.ts';
import type { Outline } from './outline.ts';
import type { Part } from './part.ts';

const joined = (separator: string, ...texts: (string | undefined)[]) => texts.filter(Boolean).join(separator);

/** A part as lines of Markdown. */
export function linesOf(part: Part): string[] {
  switch (part.type) {
    case 'heading':
      return [joined(' · ', part.text, part.detail)];
    case 'text':
      return [part.quote ? `“${part.text.trim()}”` : part.text.trim()];
    case 'photo':
      return [];
    case 'facts':
      return part.facts.map(({ label, value }) => `${label}: ${value}`);
    case 'timeline':
      return part.events.map(({ date, label, detail, aside }) => `${date}  ${joined(' · ', label, detail, aside)}`);
    case 'table':
      return part.rows.map(
        ({ label, cells }) =>
          `${label}: ${cells.map((cell, index) => joined(' ', part.columns[index], cell.text)).join('; ')}`,
      );
    case 'steps':
      return part.steps.map(({ title, text }, index) => `${index + 1}. ${joined(': ', title, text)}`);
    case 'links':
      return part.links.map(({ label, detail, url }) => `${label} (${detail}) ${url}`);
    case 'tips':
      return part.tips.map((tip) => `Tip: ${tip}`);
  }
}

/** The outline as a message for a share sheet. */
export function outlineText({ title, parts, sources, notes, cited }: Outline): string {
  const listed = (n: string) => sources.some((source) => source.n === Number(n));
  const body = joined('\n\n', ...parts.map((part) => linesOf(part).join('\n'))).replace(/\*\*|^#{1,6} /gm, '');
  return joined(
    '\n\n',
    title,
    cited ? body.replace(citationPattern, (citation, n: string) => (listed(n) ? citation : '')) : body,
    sources.map(({ n, title: name, publisher, url }) => `[${n}] ${name} (${publisher}) ${url}`).join('\n'),
    notes.join('\n'),
  );
}

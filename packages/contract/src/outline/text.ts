import { detailsText, type ListCard } from '../list-cards.ts';
import { mapUrlOf } from '../map/pins.ts';
import { citingOnly } from '../markdown/citations.ts';
import { escapeMarkdown, plainText } from '../markdown/plain-text.ts';
import { withDoubts } from '../marks.ts';
import type { Outline } from './outline.ts';
import type { Part } from './part.ts';

const joined = (separator: string, ...texts: (string | undefined)[]) => texts.filter(Boolean).join(separator);

function itemLine(number: number | undefined, title: string | undefined, text: string): string {
  const marker = number === undefined ? '- ' : `${number}. `;
  const opensWithBlock = /^(?:```|~~~|[-*+] |\d+[.)] |[|>])/.test(text);
  return marker + joined(opensWithBlock ? '\n' : ': ', title, text).replaceAll('\n', `\n${' '.repeat(marker.length)}`);
}

function cardLine({ number, name, text, details }: ListCard): string {
  return itemLine(number, name, joined(' ', text, details && `(${details.publisher}: ${detailsText(details)})`));
}

/** A part as lines of Markdown. */
export function linesOf(part: Part): string[] {
  switch (part.type) {
    case 'heading':
      return [joined(' · ', part.text, part.detail)];
    case 'text':
      return [part.quote ? `“${part.text.trim()}”` : part.text.trim()];
    case 'photo':
      return [];
    case 'map':
      return part.markers.map((marker) => `${marker.label} (Map) ${mapUrlOf(marker)}`);
    case 'facts':
      return part.facts.map(({ label, value }) => `${label}: ${value}`);
    case 'timeline':
      return part.events.map(({ date, label, detail, aside }) => `${date}: ${joined(' · ', label, detail, aside)}`);
    case 'table':
      return part.rows.map(
        ({ label, cells }) =>
          `${joined(' ', part.corner, label)}: ${cells.map((cell, index) => joined(' ', part.columns[index], cell.text)).join('; ')}`,
      );
    case 'steps':
      return part.steps.map(({ number, title, text }, index) => itemLine(number ?? index + 1, title, text));
    case 'cards':
      return part.cards.map(cardLine);
    case 'links':
      return part.links.map(({ label, detail, url }) => `${label} (${detail}) ${url}`);
    case 'marks':
      return [
        ...(part.unfound.length > 0 ? [`Not in the sources: ${part.unfound.join('; ')}`] : []),
        ...part.objections.map(({ lead, quote }) => `${lead} “${quote}”`),
      ].map(escapeMarkdown);
    case 'tips':
      return part.tips.map((tip) => `Tip: ${tip}`);
  }
}

/** The outline as a message for a share sheet. */
export function outlineText({ title, parts, sources, claims, notes, cited, plain }: Outline): string {
  const body = parts
    .map((part) => withDoubts(linesOf(part).join('\n'), claims))
    .map((text) => (cited ? citingOnly(text, sources) : text))
    .map((text) => (plain ? text : plainText(text, { cited: false, sources })));
  return joined(
    '\n\n',
    title,
    ...body,
    sources.map(({ n, title: name, publisher, url }) => `[${n}] ${name} (${publisher}) ${url}`).join('\n'),
    notes.join('\n'),
  );
}

import { plainInline } from '../markdown/plain-text.ts';
import { withDoubts } from '../marks.ts';
import type { Photo } from '../primitives.ts';
import type { Source } from '../source.ts';
import { markdownOf } from './markdown.ts';
import type { Outline } from './outline.ts';
import type { Part, PartOf } from './part.ts';
import { linesOf } from './text.ts';

type Locate = (url: string) => string;

const literal = (text: string) => text.replace(/\s+/g, ' ').replace(/[\\`*_~$[\]<>]/g, '\\$&');
const link = (label: string, url: string) => `[${literal(label)}](<${url.replace(/[<>\\\s]/g, encodeURIComponent)}>)`;

function photoOf({ url, credit, sourceUrl }: Photo, locate: Locate, title = ''): string {
  return `!${link(title, locate(url))}\n${link(credit || 'Source', sourceUrl)}`;
}

/** Mermaid spaces rows evenly, and has no gaps and no legend. A chart that needs more than that stays a table. */
function mermaidOf({ chart, rows, columns }: PartOf<'table'>): string[] {
  const [series, ...others] = chart?.series ?? [];
  if (!chart || !series || others.length > 0 || series.values.includes(null)) return [];
  const { positions = [] } = chart;
  const isEven = new Set(positions.slice(1).map((position, at) => position - (positions[at] ?? 0))).size <= 1;
  const quoted = (text = '') =>
    `"${plainInline(text)
      .replace(/["`<>\s]+/g, ' ')
      .trim()}"`;
  const lines = [
    `title ${quoted([columns[series.column], chart.unit].filter(Boolean).join(', '))}`,
    `x-axis [${rows.map(({ label }) => quoted(label)).join(', ')}]`,
    `${isEven ? chart.kind : 'bar'} [${series.values.join(', ')}]`,
  ];
  return [['```mermaid', 'xychart-beta', ...lines, '```'].join('\n')];
}

function paragraphsOf(part: Part, locate: Locate): string[] {
  switch (part.type) {
    case 'photo':
      return [part, ...(part.more ?? [])].map(({ photo, title }) => photoOf(photo, locate, title));
    case 'marks':
      return linesOf(part).map((line) => `> ${line.replace(/\s+/g, ' ')}`);
    case 'table':
      return [...mermaidOf(part), markdownOf([part])];
    case 'steps':
    case 'cards': {
      const items = part.type === 'steps' ? part.steps : part.cards;
      return [markdownOf([part]), ...items.flatMap(({ photo }) => (photo ? photoOf(photo, locate) : []))];
    }
    default:
      return [markdownOf([part])];
  }
}

function sourceLine({ n, title, url, publisher, date, licence }: Source): string {
  return `- [${n}] ${link(title, url)}, ${literal([publisher, date?.slice(0, 10), licence].filter(Boolean).join(', '))}`;
}

/** A whole answer as a Markdown document. `locate` gives a picture's full address. */
export function markdownFileOf({ title, parts, sources, claims, notes }: Outline, locate: Locate): string {
  const paragraphs = [
    `# ${literal(title)}`,
    ...parts.flatMap((part) => paragraphsOf(part, locate)).map((text) => withDoubts(text, claims)),
    ...(sources.length > 0 ? ['## Sources', sources.map(sourceLine).join('\n')] : []),
    ...notes.map((note) => `_${literal(note)}_`),
  ];
  return `${paragraphs.filter(Boolean).join('\n\n')}\n`;
}

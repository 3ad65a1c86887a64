import { Parser } from 'htmlparser2';

/** A paragraph's place in a list, given by itself or by its style. */
export interface ListPlace {
  style?: string;
  list?: string;
  level?: number;
}

export type Numbering = (place: ListPlace) => string;

interface Level {
  start: number;
  format: string;
  /** As in "%1.%2". */
  pattern: string;
}

const DEEPEST_LEVEL = 8;
const romanUnits = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];

function spelled(count: number, format = ''): string {
  const letter = format.endsWith('Letter') && count <= 26 && (count + 9).toString(36);
  const roman = format.endsWith('Roman') && count < 40 && 'x'.repeat(count / 10) + romanUnits[count % 10];
  const text = letter || roman || String(count);
  return format.startsWith('upper') ? text.toUpperCase() : text;
}

function definitionsIn(xmls: string[]) {
  const schemes = new Map<string, Level[]>();
  const lists = new Map<string, Level[] | undefined>();
  const styles = new Map<string, ListPlace>();
  let levels: Level[] = [];
  let level: Partial<Level> = {};
  let style: ListPlace = {};
  let list = '';

  function onopentag(tag: string, attributes: Record<string, string>): void {
    const value = (name = 'val') => attributes[`w:${name}`] ?? '';
    if (tag === 'w:abstractNum') schemes.set(value('abstractNumId'), (levels = []));
    else if (tag === 'w:lvl') levels.push((level = { start: 1, format: 'decimal', pattern: '' }));
    else if (tag === 'w:start') level.start = Math.abs(Number(value()));
    else if (tag === 'w:numFmt') level.format = value();
    else if (tag === 'w:lvlText') level.pattern = value();
    else if (tag === 'w:num') [list, levels] = [value('numId'), []];
    else if (tag === 'w:abstractNumId') lists.set(list, schemes.get(value()));
    // A list that starts again counts apart from the others of its scheme.
    else if (tag === 'w:startOverride') lists.set(list, lists.get(list)?.slice());
    else if (tag === 'w:style') styles.set(value('styleId'), (style = {}));
    else if (tag === 'w:numId') style.list = value();
    else if (tag === 'w:ilvl') style.level = Number(value());
  }
  for (const xml of xmls) new Parser({ onopentag }, { xmlMode: true }).end(xml);
  return { lists, styles };
}

/** Word stores no clause numbers, though people ask by them. Called for each paragraph in turn, this counts them. */
export function numberingOf(xmls: string[]): Numbering {
  const { lists, styles } = definitionsIn(xmls);
  const reached = new Map<Level[], number[]>();

  return (place) => {
    const { list = '', level: depth = 0 } = { ...styles.get(place.style ?? ''), ...place };
    const levels = lists.get(list);
    const own = depth <= DEEPEST_LEVEL && levels?.[depth];
    if (!own) return '';
    if (own.format === 'bullet') return '- ';
    const before = reached.get(levels) ?? [];
    const counts = levels
      .slice(0, depth + 1)
      .map(({ start }, at) => (at < depth ? (before[at] ?? start) : (before[at] ?? start - 1) + 1));
    reached.set(levels, counts);
    return `${own.pattern.replace(/%(\d)/g, (_, n: string) => spelled(counts[Number(n) - 1] ?? 1, levels[Number(n) - 1]?.format))} `;
  };
}

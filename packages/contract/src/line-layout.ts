import { valueAxis, type Chart } from './chart.ts';

interface Label {
  text: string;
  x: number;
  y: number;
  anchor: 'start' | 'middle' | 'end';
}

/** A character's width, as a share of the font's size. */
const CHAR_SHARE = 0.62;
const MARGIN = 8;

/** A line's rows from left to right, each with its true share of the way. */
export function rowPlaces({ positions = [] }: Chart): { row: number; share: number }[] {
  const [first, last] = [Math.min(...positions), Math.max(...positions)];
  return positions
    .map((position, row) => ({ row, share: (position - first) / (last - first || 1) }))
    .sort((a, b) => a.share - b.share);
}

/** The two ends lie wholly inside the chart. Those between are centred on their points, where they have `room`. */
function spacedOut(labels: Omit<Label, 'anchor'>[], room: number): Label[] {
  const end = (labels.at(-1)?.x ?? 0) + MARGIN;
  let free = 0;
  return labels.flatMap((label, index): Label | [] => {
    if (index === labels.length - 1) return { ...label, x: end, anchor: 'end' };
    const from = label.x - (index === 0 ? MARGIN : room / 2);
    if (index > 0 && (from < free || from + 2 * room > end)) return [];
    free = from + room;
    return index === 0 ? { ...label, x: from, anchor: 'start' } : { ...label, anchor: 'middle' };
  });
}

/** The line breaks at a gap, and its area reaches to `floor`. */
function pathsOf(points: ({ x: number; y: number } | undefined)[], floor: number) {
  let [line, area] = ['', ''];
  for (const [index, point] of points.entries()) {
    if (!point) continue;
    const [x, y] = [point.x.toFixed(1), point.y.toFixed(1)];
    line += `${points[index - 1] ? 'L' : 'M'}${x} ${y}`;
    area += `${points[index - 1] ? '' : `M${x} ${floor}`}L${x} ${y}${points[index + 1] ? '' : `V${floor}Z`}`;
  }
  return { line, area };
}

/** Where everything in a line chart lies, for the app and the share page to draw. */
export function lineLayout(chart: Chart, labels: string[], frame: { width: number; height: number; fontSize: number }) {
  const { width, height, fontSize } = frame;
  const { ticks, shareOf, caveat } = valueAxis(chart);
  const widest = (texts: string[]) => Math.max(0, ...texts.map(({ length }) => length)) * CHAR_SHARE * fontSize;
  const [left, right] = [widest(ticks.map(({ label }) => label)) + 1.5 * MARGIN, width - MARGIN];
  const bottom = height - fontSize - 1.5 * MARGIN;
  const yAt = (share: number) => bottom - share * (bottom - MARGIN);
  const places = rowPlaces(chart).map(({ row, share }) => ({ row, x: left + share * (right - left) }));
  const named = places.map(({ row, x }) => ({ text: labels[row] ?? '', x, y: height - MARGIN / 2 }));

  const gridLines = ticks.map(({ share, label: text }) => {
    const label: Label = { text, x: left - MARGIN, y: yAt(share) + fontSize / 3, anchor: 'end' };
    return { y: yAt(share), label };
  });
  const lines = chart.series.map(({ values }) => {
    const points = places.map((place) => {
      const value = values[place.row] ?? undefined;
      return value === undefined ? undefined : { ...place, y: yAt(shareOf(value)) };
    });
    const { line, area } = pathsOf(points, yAt(shareOf(0)));
    // An area stands for a size, which it would misstate over an axis that is cut.
    return {
      line,
      area: chart.series.length === 1 && !caveat ? area : '',
      points: points.filter((point) => point !== undefined),
    };
  });
  const rowLabels = spacedOut(named, widest(named.map(({ text }) => text)) + 2 * MARGIN);
  return { ...frame, left, right, places, gridLines, rowLabels, lines };
}

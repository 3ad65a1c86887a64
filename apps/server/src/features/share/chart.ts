import { barSpanner, lineLayout, plainInline, valueAxis, type Chart, type PartOf } from '@visual-ai-answer/contract';
import { html, type Html } from '../../base/http/html.ts';
import type { Markdown } from './markdown.ts';

type Table = PartOf<'table'>;
type Inline = (text: string) => Html;

const frame = { width: 340, height: 190, fontSize: 12 };

function linesHtml(chart: Chart, { rows }: Table): Html {
  const labels = rows.map(({ label }) => plainInline(label));
  const { left, right, gridLines, rowLabels, lines } = lineLayout(chart, labels, frame);
  const valueAt = (row: number, series: number) =>
    plainInline(rows[row]?.cells[chart.series[series]?.column ?? 0]?.text ?? '');
  return html`<svg
    class="lines"
    role="img"
    aria-label="Line chart. Its figures are in the table under it."
    viewBox="0 0 ${frame.width} ${frame.height}"
  >
    ${gridLines.map(({ y }) => html`<line x1="${left}" x2="${right}" y1="${y}" y2="${y}" />`)}
    ${[...gridLines.map(({ label }) => label), ...rowLabels].map(
      ({ text, x, y, anchor }) => html`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`,
    )}
    ${lines.map(
      ({ line, area, points }, series) =>
        html`<g class="series-${series}">
          <path class="area" d="${area}" />
          <path class="line" d="${line}" />
          ${points.map(({ row, x, y }) => html`<circle cx="${x}" cy="${y}" r="3.25"><title>${labels[row]}: ${valueAt(row, series)}</title></circle>`)}
        </g>`,
    )}
  </svg>`;
}

function barsHtml(chart: Chart, { rows }: Table, inline: Inline): Html {
  const spanOf = barSpanner(chart);
  return html`${rows.map(({ label, cells }, row) => {
    const bars = chart.series.map(({ column, values }, series) => {
      const { x, width } = spanOf(values[row] ?? 0);
      return html`<svg class="series-${series}" aria-hidden="true">
          <rect x="${x}" width="${width}" height="14" rx="4" />
        </svg>
        <span>${inline(cells[column]?.text ?? '')}</span>`;
    });
    return html`<div class="bars"><b>${inline(label)}</b>${bars}</div>`;
  })}`;
}

/** The page runs no script, so the table with its citations folds out under the chart. */
export function chartHtml(chart: Chart, table: Table, { inline, table: tableHtml }: Markdown): Html {
  const { caveat } = valueAxis(chart);
  return html`<div class="chart">
    <p class="legend">
      ${chart.series.map(({ column }, series) => html`<span class="series-${series}">${inline(table.columns[column] ?? '')}</span>`)}
      ${[chart.kind === 'line' && chart.unit, caveat].filter(Boolean).join(' · ')}
    </p>
    ${chart.kind === 'line' ? linesHtml(chart, table) : barsHtml(chart, table, inline)}
    <details>
      <summary>Show as table</summary>
      ${tableHtml(table)}
    </details>
  </div>`;
}

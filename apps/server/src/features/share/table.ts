import {
  citeOnce,
  tableLayout,
  type Claim,
  type JointCitation,
  type Outline,
  type PartOf,
} from '@visual-ai-answer/contract';
import { html, type Html } from '../../base/http/html.ts';
import { citationHtml } from './citation.ts';

/** What a small phone leaves for a row. On a wide screen the style sheet sets every table as a grid. */
const PHONE_ROOM = 290;

function barHtml(share: number): Html {
  return html`<svg class="bar" aria-hidden="true">
    <rect width="${Math.round(share * 100)}%" height="5" rx="2.5" />
  </svg>`;
}

export function tableHtml(
  table: PartOf<'table'>,
  outline: Pick<Outline, 'claims' | 'cited' | 'sources'>,
  marked: (text: string, claims?: Claim[]) => Html,
): Html {
  const { form, fontSize } = tableLayout(table, PHONE_ROOM);
  const gathered = outline.cited ? citeOnce(table, outline.claims, form) : undefined;
  const { corner, columns, rows } = gathered ?? table;
  const inline = (text: string) => marked(text, gathered?.claims);
  const cite = (cites: JointCitation[] = []) => cites.map((each) => citationHtml(each, outline));
  const sources = gathered?.cited.table ?? [];
  return html`<div class="table as-${form} size-${fontSize}" tabindex="0">
    <table role="table">
      <tr role="row">
        ${corner ? html`<th scope="col">${inline(corner)}</th>` : html`<td></td>`}
        ${columns.map((column, at) => html`<th scope="col">${inline(column)}${cite(gathered?.cited.columns[at])}</th>`)}
      </tr>
      ${rows.map(
        ({ label, cells }, row) =>
          html`<tr role="row">
            <th scope="row">${inline(label)}${cite(gathered?.cited.rows[row])}</th>
            ${cells.map(
              ({ text, bar }, at) =>
                html`<td role="cell">
                  ${form === 'cards' && html`<small>${inline(columns[at] ?? '')}</small>`}
                  <span>${inline(text)}${bar !== undefined && barHtml(bar)}</span>
                </td>`,
            )}
          </tr>`,
      )}
    </table>
    ${sources.length > 0 && html`<small>${gathered?.credit}${cite(sources)}</small>`}
  </div>`;
}

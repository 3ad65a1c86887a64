import type { PartOf } from '@visual-ai-answer/contract';
import { html, type Html } from '../../base/http/html.ts';

function barHtml(share: number): Html {
  return html`<svg class="bar" aria-hidden="true">
    <rect width="${Math.round(share * 100)}%" height="5" rx="2.5" />
  </svg>`;
}

export function tableHtml({ corner, columns, rows }: PartOf<'table'>, inline: (text: string) => Html): Html {
  return html`<div class="table" tabindex="0">
    <table>
      <tr>
        ${corner ? html`<th scope="col">${inline(corner)}</th>` : html`<td></td>`}
        ${columns.map((column) => html`<th scope="col">${inline(column)}</th>`)}
      </tr>
      ${rows.map(
        ({ label, cells }) =>
          html`<tr>
            <th scope="row">${inline(label)}</th>
            ${cells.map(({ text, bar }) => html`<td>${inline(text)}${bar !== undefined && barHtml(bar)}</td>`)}
          </tr>`,
      )}
    </table>
  </div>`;
}

import type { Part } from '@visual-ai-answer/contract';
import { html, type Html } from '../../base/http/html.ts';
import type { Markdown } from './markdown.ts';

export function outsideLink(url: string, label: string): Html {
  return html`<a href="${url}" rel="noopener noreferrer nofollow ugc">${label}</a>`;
}

export function partHtml(part: Part, { block, inline }: Markdown): Html {
  switch (part.type) {
    case 'heading':
      return html`<h2>${part.text} ${part.detail && html`<small>${part.detail}</small>`}</h2>`;
    case 'text':
      return html`<div class="${part.quote ? 'quote' : 'text'}" dir="auto">${block(part.text)}</div>`;
    case 'photo': {
      const { url, width, height, credit, sourceUrl } = part.photo;
      return html`<figure>
        <img src="${url}" width="${width}" height="${height}" alt="${part.title ?? ''}" loading="lazy" />
        <figcaption>${outsideLink(sourceUrl, credit || 'Source')}</figcaption>
      </figure>`;
    }
    case 'facts':
      return html`<dl>
        ${part.facts.map(
          ({ label, value }) =>
            html`<div>
              <dt>${label}</dt>
              <dd>${value}</dd>
            </div>`,
        )}
      </dl>`;
    case 'timeline':
      return html`<ol class="timeline">
        ${part.events.map(
          ({ date, label, detail, aside }) =>
            html`<li>
              <p class="when">${date} ${aside && html`<span>${aside}</span>`}</p>
              <p>${inline(label)}</p>
              ${detail && html`<small>${inline(detail)}</small>`}
            </li>`,
        )}
      </ol>`;
    case 'table':
      return html`<div class="table" tabindex="0">
        <table>
          <tr>
            <td></td>
            ${part.columns.map((column) => html`<th scope="col">${inline(column)}</th>`)}
          </tr>
          ${part.rows.map(
            ({ label, cells }) =>
              html`<tr>
                <th scope="row">${inline(label)}</th>
                ${cells.map(({ text, bar }) => html`<td>${inline(text)}${bar !== undefined && barHtml(bar)}</td>`)}
              </tr>`,
          )}
        </table>
      </div>`;
    case 'steps':
      return html`<ol class="steps">
        ${part.steps.map(({ title, text }) => html`<li>${title && html`<b>${inline(title)}</b>`}${inline(text)}</li>`)}
      </ol>`;
    case 'links':
      return html`<ul class="links">
        ${part.links.map(({ label, url, detail }) => html`<li>${outsideLink(url, label)} <small>${detail}</small></li>`)}
      </ul>`;
    case 'tips':
      return html`${part.tips.map((tip) => html`<p class="tip">${tip}</p>`)}`;
  }
}

function barHtml(share: number): Html {
  return html`<svg class="bar" aria-hidden="true">
    <rect width="${Math.round(share * 100)}%" height="5" rx="2.5" />
  </svg>`;
}

import type { Part } from '@visual-ai-answer/contract';
import { html, type Html } from '../../base/http/html.ts';
import { chartHtml } from './chart.ts';
import { mapHtml } from './map.ts';
import type { Markdown } from './markdown.ts';
import { cardsHtml, photosHtml } from './photos.ts';

export function outsideLink(url: string, label: string): Html {
  return html`<a href="${url}" rel="noopener noreferrer nofollow ugc">${label}</a>`;
}

export function partHtml(part: Part, markdown: Markdown): Html {
  const { block, inline, table } = markdown;
  switch (part.type) {
    case 'heading':
      return html`<h2>${part.text} ${part.detail && html`<small>${part.detail}</small>`}</h2>`;
    case 'text':
      return html`<div class="${part.quote ? 'quote' : 'text'}${part.box && ` box box-${part.box}`}" dir="auto">
        ${block(part.text)}
      </div>`;
    case 'photo':
      return photosHtml(part);
    case 'cards':
      return cardsHtml(part, markdown);
    case 'map':
      return mapHtml(part);
    case 'facts':
      return html`<dl>
        ${part.facts.map(
          ({ label, value }) =>
            html`<div>
              <dt>${inline(label)}</dt>
              <dd>${inline(value)}</dd>
            </div>`,
        )}
      </dl>`;
    case 'timeline':
      return html`<ol class="timeline">
        ${part.events.map(
          ({ date, label, detail, aside }) =>
            html`<li>
              <p class="when">${inline(date)} ${aside && html`<span>${aside}</span>`}</p>
              <p>${inline(label)}</p>
              ${detail && html`<div class="detail">${block(detail)}</div>`}
            </li>`,
        )}
      </ol>`;
    case 'table':
      return part.chart ? chartHtml(part.chart, part, markdown) : table(part);
    case 'steps':
      return html`<ol class="steps">
        ${part.steps.map(
          ({ number, title, text, photo }, index) =>
            html`<li value="${number ?? index + 1}">
              ${title && html`<b>${inline(title)}</b>`} ${block(text)} ${photo && photosHtml({ type: 'photo', photo })}
            </li>`,
        )}
      </ol>`;
    case 'links':
      return html`<ul class="links">
        ${part.links.map(({ label, url, detail }) => html`<li>${outsideLink(url, label)} <small>${detail}</small></li>`)}
      </ul>`;
    case 'marks':
      return html`${part.unfound.length > 0 && html`<p><small>Not in the sources: ${part.unfound.join('; ')}</small></p>`}
      ${part.objections.map(({ lead, quote }) => html`<p class="tip" dir="auto"><b>${lead}</b> ${quote}</p>`)}`;
    case 'tips':
      return html`${part.tips.map((tip) => html`<p class="tip">${tip}</p>`)}`;
  }
}

import { detailsText, plainInline, type CaptionedPhoto, type PartOf } from '@visual-ai-answer/contract';
import { html, type Html } from '../../base/http/html.ts';
import type { Markdown } from './markdown.ts';
import { outsideLink } from './parts.ts';

function figureHtml({ photo, title, caption }: CaptionedPhoto): Html {
  const { url, width, height, credit, sourceUrl, isCutOut } = photo;
  const fit = isCutOut ? 'cut-out' : width < height ? 'tall' : '';
  return html`<figure>
    <img
      src="${url}"
      width="${width}"
      height="${height}"
      alt="${title ?? caption ?? ''}"
      class="${fit}"
      loading="lazy"
    />
    <figcaption>${outsideLink(sourceUrl, credit || 'Source')}</figcaption>
  </figure>`;
}

export function photosHtml(part: PartOf<'photo'>): Html {
  if (!part.more) return figureHtml(part);
  return html`<ul class="photos">
    ${[part, ...part.more].map((each) => html`<li>${figureHtml(each)}<small>${each.title ?? each.caption}</small></li>`)}
  </ul>`;
}

export function cardsHtml({ cards }: PartOf<'cards'>, { block, inline }: Markdown): Html {
  return html`<ul class="cards">
    ${cards.map(
      ({ number, name, text, photo, details }) =>
        html`<li>
          ${photo && figureHtml({ photo, title: plainInline(name) })}
          <div dir="auto">
            <b>${number !== undefined && html`<span class="badge">${number}</span>`} ${inline(name)}</b>
            ${block(text)} ${details && html`<small><b>${detailsText(details)}</b> · ${details.publisher}</small>`}
          </div>
        </li>`,
    )}
  </ul>`;
}

import { draftOf, outlineOf, photosIn, plainText, type Answer, type Outline } from '@visual-ai-answer/contract';
import { shorten } from '../../base/language/sentences.ts';
import { page, PRODUCT } from '../../base/http/page-frame.ts';
import { html, type Html } from '../../base/http/html.ts';
import { markdownOf } from './markdown.ts';
import { outsideLink, partHtml } from './parts.ts';

const DESCRIPTION_CHARS = 200;
const dates = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

/** The opening words, or for a trip, which has none, the titles of its days. */
function descriptionOf(outline: Outline): string {
  const texts = outline.parts.flatMap((part) => (part.type === 'text' ? part.text : []));
  const headings = outline.parts.flatMap((part) => (part.type === 'heading' ? part.text : []));
  const opening = texts.join('\n\n').slice(0, 4 * DESCRIPTION_CHARS);
  const words = (outline.plain ? opening : plainText(opening, outline)).replace(/\s+/g, ' ');
  return shorten(words || headings.join(' · '), DESCRIPTION_CHARS);
}

/** The card that chat apps and social sites show for the link. */
function previewCard(outline: Outline, url: URL): Html {
  const photo = photosIn(outline.parts)[0]?.url;
  const description = descriptionOf(outline);
  return html`<meta name="description" content="${description}" />
    <meta property="og:type" content="article" />
    <meta property="og:site_name" content="${PRODUCT}" />
    <meta property="og:title" content="${outline.title}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:url" content="${url.href}" />
    <meta property="og:image" content="${new URL(photo ?? '/s/assets/card.png', url).href}" />
    <meta name="twitter:card" content="summary_large_image" />`;
}

function sourceList({ sources }: Outline): Html | false {
  return (
    sources.length > 0 &&
    html`<h2>Sources</h2>
      <ol class="sources">
        ${sources.map(
          ({ n, title, url, publisher, date, licence }) =>
            html`<li id="source-${n}">
              <span class="cite">${n}</span>
              <p>
                ${outsideLink(url, title)}
                <small>${[publisher, date?.slice(0, 10), licence].filter(Boolean).join(' · ')}</small>
              </p>
            </li>`,
        )}
      </ol>`
  );
}

export function answerHtml(answer: Answer, outline: Outline): Html {
  const markdown = markdownOf(outline);
  const made = `Made on ${dates.format(new Date(answer.cachedAt ?? answer.createdAt))}`;
  const isChanged = Boolean(answer.editedAt ?? draftOf(answer).hasOwnWords);
  return html`<h1 dir="auto">${outline.title}</h1>
    ${isChanged && html`<p><small>Changed by the person who shared it, after it was made.</small></p>`}
    ${outline.parts.map((part) => partHtml(part, markdown))} ${sourceList(outline)}
    <div class="notes">${[...outline.notes, made].map((note) => html`<small>${note}</small>`)}</div>`;
}

export function answerPage(answer: Answer, url: URL): string {
  const outline = outlineOf(answer);
  return page(outline.title, previewCard(outline, url), answerHtml(answer, outline));
}

export const gonePage = page(
  'This link is gone',
  html``,
  html`<h1>This link is gone</h1>
    <p>The person who shared it has withdrawn it or deleted the answer.</p>`,
);

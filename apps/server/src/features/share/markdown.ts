import {
  markedSpans,
  parseMarkdown,
  tablePart,
  type MarkdownNode,
  type Outline,
  type MarkedSpan,
  type PartOf,
} from '@visual-ai-answer/contract';
import { html, type Html } from '../../base/http/html.ts';
import { citationHtml } from './citation.ts';
import { outsideLink } from './parts.ts';
import { tableHtml } from './table.ts';
import { codeHtml, formulaDrawer } from './typeset.ts';

export type Markdown = ReturnType<typeof markdownOf>;

/** Renders the outline's texts. They can format themselves, but add no tag, no picture, and no link but to a source. */
export function markdownOf(outline: Outline) {
  const formulaHtml = formulaDrawer(outline);

  function spanHtml(span: MarkedSpan): Html | false {
    if (span.kind === 'math') return formulaHtml(span);
    if (span.kind === 'citation') return citationHtml(span, outline);
    let words = span.href
      ? outsideLink(span.href, span.text)
      : html`${span.text.split('\n').map((line, at) => [at > 0 && html`<br />`, line])}`;
    if (span.kind === 'code') words = html`<code>${words}</code>`;
    if (span.claim) words = html`<u class="unfound" title="Not found in the sources">${words}</u>`;
    if (span.struck) words = html`<s>${words}</s>`;
    if (span.italic) words = html`<em>${words}</em>`;
    return span.bold ? html`<strong>${words}</strong>` : words;
  }

  const inline = (text: string): Html => html`${markedSpans(text, outline).map(spanHtml)}`;

  const table = (part: PartOf<'table'>) =>
    tableHtml(part, outline, (text, claims) => html`${markedSpans(text, { ...outline, claims }).map(spanHtml)}`);

  function nodeHtml(node: MarkdownNode): Html {
    switch (node.kind) {
      case 'paragraph':
        return html`<p>${inline(node.text)}</p>`;
      case 'heading':
        return html`<h2>${inline(node.text)}</h2>`;
      case 'list':
        return html`<ul class="list">
          ${node.items.map(
            ({ marker, nodes }) =>
              html`<li>
                <span>${marker}</span>
                <div>${nodes.map(nodeHtml)}</div>
              </li>`,
          )}
        </ul>`;
      case 'quote':
        return html`<blockquote>${node.nodes.map(nodeHtml)}</blockquote>`;
      case 'table':
        return table(tablePart(node.header, node.rows));
      case 'code':
        return codeHtml(node.code, outline);
      case 'math':
        return html`<div class="display" tabindex="0">${formulaHtml(node)}</div>`;
      case 'rule':
        return html`<hr />`;
    }
  }

  const block = (text: string) =>
    outline.plain ? html`<p class="plain">${text}</p>` : html`${parseMarkdown(text).map(nodeHtml)}`;
  return { block, inline, table };
}

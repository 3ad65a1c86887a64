import { type Outline } from '@visual-ai-answer/contract';
import { Marked } from 'marked';
import { Html, html } from '../../base/http/html.ts';

// Text from a model or a source can format itself, but never add a tag, a link or a picture.
const marked = new Marked({
  breaks: true,
  tokenizer: { html: () => undefined, tag: () => undefined, def: () => undefined, url: () => undefined },
  renderer: {
    link({ tokens }) {
      return this.parser.parseInline(tokens);
    },
    image: ({ text }) => html`${text}`.markup,
    code: ({ text }) => html`<pre>${text}</pre>`.markup,
    checkbox: ({ checked }) => (checked ? '☑ ' : '☐ '),
    heading({ tokens }) {
      return `<h2>${this.parser.parseInline(tokens)}</h2>`;
    },
  },
});

export type Markdown = ReturnType<typeof markdownOf>;

/** Renders the outline's texts. A citation becomes a link to its source, or nothing when there is no such source. */
export function markdownOf({ sources, cited, plain }: Outline) {
  const citation = / ?\[(\d{1,3})\]/g;

  function withCitations(markup: string): Html {
    if (!cited) return new Html(markup);
    return new Html(
      markup.replace(citation, (_, n: string) =>
        sources.some((source) => source.n === Number(n))
          ? html`<a class="cite" href="#source-${n}" aria-label="Source ${n}">${n}</a>`.markup
          : '',
      ),
    );
  }

  return {
    block: (text: string) =>
      plain ? html`<p class="plain">${text}</p>` : withCitations(marked.parse(text, { async: false })),
    inline: (text: string) => withCitations(marked.parseInline(text, { async: false })),
  };
}

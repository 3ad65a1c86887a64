import {
  FORMULA_UNITS_PER_EM,
  formulaKey,
  readableFormula,
  tonedCode,
  type Tex,
  type Typeset,
} from '@visual-ai-answer/contract';
import { html, type Html } from '../../base/http/html.ts';

const inEms = (units: number) => `${(units / FORMULA_UNITS_PER_EM).toFixed(3)}em`;

/** A stored drawing can be used any number of times, so one page repeats no more than this of them. */
const MOST_DRAWN_CHARS = 1_000_000;

/** Draws a page's formulas. Each stands on the baseline, and what lies under that overflows its box. */
export function formulaDrawer({ formulas }: Typeset): (tex: Tex) => Html {
  let room = MOST_DRAWN_CHARS;
  return (tex) => {
    const formula = room > 0 ? formulas?.[formulaKey(tex)] : undefined;
    const words = readableFormula(tex.tex);
    if (!formula) return html`${words}`;
    const { width, ascent, descent, path, labels } = formula;
    const height = ascent + (tex.display ? descent : 0);
    const drawing = html`<svg
      class="formula"
      role="img"
      aria-label="${words}"
      width="${inEms(width)}"
      height="${inEms(height)}"
      viewBox="0 ${-ascent} ${width} ${height}"
    >
      <path d="${path}" />
      ${labels.map(({ text, x, y, size }) => html`<text x="${x}" y="${y}" font-size="${size}">${text}</text>`)}
    </svg>`;
    room -= drawing.markup.length;
    return drawing;
  };
}

export function codeHtml(code: string, typeset: Typeset): Html {
  const pieces = tonedCode(code, typeset).map(({ text, tone }) =>
    tone ? html`<span class="${tone}">${text}</span>` : text,
  );
  return html`<pre dir="ltr" tabindex="0">${pieces}</pre>`;
}

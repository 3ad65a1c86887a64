import { isFound, type JointCitation, type Outline } from '@visual-ai-answer/contract';
import { html, type Html } from '../../base/http/html.ts';

/** Grey, as in the app, where the check could not confirm its claim. Nothing for a source that is not listed. */
export function citationHtml({ n, claim }: JointCitation, { sources }: Pick<Outline, 'sources'>): Html | false {
  if (!sources.some((source) => source.n === n)) return false;
  const [look, label] =
    claim && !isFound(claim) ? ['cite unconfirmed', `Source ${n}, not confirmed`] : ['cite', `Source ${n}`];
  return html`<a class="${look}" href="#source-${n}" aria-label="${label}">${n}</a>`;
}

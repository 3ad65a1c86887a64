import { citedNumbers, withoutCitations, type Claim } from '@visual-ai-answer/contract';
import type { Assertion, Judge } from './judge.ts';
import { claimSpans } from './spans.ts';

export interface CheckedText {
  text: string;
  claims: Claim[];
}

/** The claim with exactly the citations that the check left it, or nothing if it is withdrawn. */
export async function checkClaim(shown: string, assertion: Assertion, judge: Judge): Promise<Claim | undefined> {
  const support = await judge(assertion);
  if (support === 'withdrawn') return undefined;
  const numbers = support.map(({ n }) => n);
  const standing = citedNumbers(shown);
  const unchanged = numbers.length === standing.length && numbers.every((n) => standing.includes(n));
  return {
    text: unchanged ? shown : withoutCitations(shown).trimEnd() + numbers.map((n) => `[${n}]`).join(''),
    support,
  };
}

const listMarker = /^(?:[-*+>]|\d+\.|#+) +/;
const admitsIgnorance =
  /\b(?:sources?|passages?|I|we)\b[^.]{0,40}\b(?:not|n['’]t|cannot|no)\b[^.]{0,20}\b(?:say|answer|mention|state|give|provide|contain|include|specify|know|find|check|information)/i;

/** Questions, lead-ins, a bare "Yes." and "the sources do not say" assert nothing. */
function assertsSomething(sentence: string): boolean {
  const words = withoutCitations(sentence).replace(/[*_]/g, '').trim();
  if (/\d/.test(words)) return !/^\d+\.$/.test(words);
  const aside = /[?:：？]$/.test(words) && citedNumbers(sentence).length === 0;
  return /\p{L}{2}/u.test(words) && !aside && !/^(?:yes|no)\W*$/i.test(words) && !admitsIgnorance.test(words);
}

/** What is left of a withdrawn sentence: half of a bold or italic pair that reaches into its neighbour. */
function remnantOf(sentence: string): string {
  const italics = sentence.replaceAll('**', '').match(/\*(?=\S)|(?<=\S)\*/g) ?? [];
  return (sentence.split('**').length % 2 === 0 ? '**' : '') + '*'.repeat(italics.length % 2);
}

/** Marks must touch their words, so a remnant that closes a pair joins the sentence before it. */
function withRemnant(text: string, remnant: string): string {
  return (remnant && remnantOf(text) ? text.trimEnd() : text) + remnant;
}

/** Without the sentence before it, such a one would seem to speak of something else. */
const leansOnTheLast = /^(?:He|She|They|His|Her|Their|This|That|These|Those)\b/;

const labelItem = /^ *[-*+] +(?:\*\*[^*]+\*\*:?|[^\d]+:)$/;
const indentOf = (line = '') => line.search(/\S/);
const hasItemsUnder = (at: number, lines: string[]) => indentOf(lines[at + 1]) > indentOf(lines[at]);

/** A list item that only labelled the items under it goes with the last of them. */
function withoutEmptiedLabels(text: string, original: string): string {
  const labels = original.split('\n').filter((line, at, lines) => labelItem.test(line) && hasItemsUnder(at, lines));
  return text
    .split('\n')
    .filter((line, at, lines) => hasItemsUnder(at, lines) || !labels.includes(withoutCitations(line)))
    .join('\n');
}

function closeGaps(text: string, original: string): string {
  return withoutEmptiedLabels(text.replace(/^ *(?:[-*+>]|\d+\.) *(?:\n|$)/gm, ''), original)
    .replace(/(?<=\S) {2,}/g, ' ')
    .replace(/^ (?=\S)| +$/gm, '')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** Checks Markdown sentence by sentence. `blockCited` counts for text that has no citations of its own. */
export async function checkProse(
  markdown: string,
  blockCited: number[],
  judge: Judge,
  language: string,
): Promise<CheckedText & { firstWithdrawn: boolean }> {
  const code = Array.from(
    markdown.matchAll(/```[^]*?(?:```|$)/g),
    ({ index, 0: fence }) => [index, index + fence.length] as const,
  );
  const fallback = citedNumbers(markdown).length === 0 ? blockCited : [];
  const claims: Claim[] = [];
  let text = '';
  let from = 0;
  let withdrawn = 0;
  let firstWithdrawn = false;
  let followsWithdrawn = false;

  for (const span of claimSpans(markdown, language)) {
    if (code.some(([start, end]) => span.start >= start && span.start < end)) continue;
    const sentence = span.text.replace(listMarker, '');
    const gap = markdown.slice(from, span.end - sentence.length);
    const opensPair = followsWithdrawn && gap === ' ' && /(?:^|\s)\*+$/.test(text);
    if (!opensPair) text += gap;
    from = span.end;
    if (!assertsSomething(sentence)) {
      text += withoutCitations(sentence);
      continue;
    }
    const checked = await checkClaim(
      sentence,
      { text: sentence, cited: [...citedNumbers(sentence), ...fallback] },
      judge,
    );
    const isOrphan: boolean = followsWithdrawn && !gap.includes('\n') && leansOnTheLast.test(sentence);
    const claim: Claim | undefined = isOrphan && checked?.support.length === 0 ? undefined : checked;
    followsWithdrawn = !claim;
    text = claim ? text + claim.text : withRemnant(text, remnantOf(sentence));
    if (claim) claims.push(claim);
    else withdrawn++;
    firstWithdrawn ||= !claim && claims.length === 0;
  }
  text += markdown.slice(from);
  if (withdrawn === 0) return { text, claims, firstWithdrawn };
  const closed = closeGaps(text, markdown);
  const standing = claims.filter((claim) => closed.includes(claim.text));
  return { text: standing.length === 0 ? '' : closed, claims: standing, firstWithdrawn };
}

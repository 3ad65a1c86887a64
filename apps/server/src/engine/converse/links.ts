import { skills, type RequestOf } from '@visual-ai-answer/contract';

export const LINKS_PER_QUESTION = 5;
/** Beside more words than this, a link is part of a skill's text and is not opened. */
const BESIDE_LINK_CHARS = 60;
const address = /\b(?:https?:\/\/|www\.)[^\s<>"“”，。、？！）]+/gi;

/** A sentence's punctuation is no part of the address, nor is a bracket that the address did not open. */
function trimmed(written: string): string {
  let unopened = written.split(')').length - written.split('(').length;
  const isStray = (sign: string) => (sign === ')' ? unopened-- > 0 : ".,;:!?'’»]*".includes(sign));
  return written.slice(0, written.split('').findLastIndex((sign) => !isStray(sign)) + 1);
}

/** The web addresses that a user typed or pasted. One in code is part of the code. */
export function linksIn(text: string, most = LINKS_PER_QUESTION): string[] {
  const written = text.replace(/```[^]*?```|`[^`\n]*`/g, ' ').match(address) ?? [];
  const urls = written.flatMap((each) => URL.parse(trimmed(each).replace(/^(?=www\.)/i, 'https://'))?.href ?? []);
  return [...new Set(urls)].slice(0, most);
}

export function withoutLinks(text: string): string {
  return text.replace(address, ' ').trim();
}

/** The pages that a skill works on in place of a text. */
export function linksOfSkill({ skill, text }: RequestOf<'skill'>): string[] {
  const { reads, translates } = skills[skill];
  const beside = withoutLinks(text).replace(/^[^\p{L}\d]+$/u, '');
  return reads && beside.length <= (translates ? 0 : BESIDE_LINK_CHARS) ? linksIn(text) : [];
}

export const LINKS_PER_QUESTION = 5;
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

const LINKS_PER_QUESTION = 5;
const address = /\b(?:https?:\/\/|www\.)[^\s<>"“”，。、？！）]+/gi;

/** A sentence's punctuation is no part of the address, nor is a bracket that the address did not open. */
function trimmed(written: string): string {
  const last = written.at(-1) ?? '';
  const isStray = last === ')' ? written.split(')').length > written.split('(').length : /[.,;:!?'’»\]*]/.test(last);
  return isStray ? trimmed(written.slice(0, -1)) : written;
}

/** The web addresses that a user typed or pasted. One in code is part of the code. */
export function linksIn(text: string): string[] {
  const written = text.replace(/```[^]*?```|`[^`\n]*`/g, ' ').match(address) ?? [];
  const urls = written.flatMap((each) => URL.parse(trimmed(each).replace(/^(?=www\.)/i, 'https://'))?.href ?? []);
  return [...new Set(urls)].slice(0, LINKS_PER_QUESTION);
}

export function withoutLinks(text: string): string {
  return text.replace(address, ' ').trim();
}

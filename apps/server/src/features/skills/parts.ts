const tokensOfCharacter = (character: string) => (character < '\u0250' ? 0.3 : character < '\u0900' ? 0.5 : 1);

/** A generous estimate, since each model counts differently. */
export function tokensIn(text: string): number {
  let tokens = 0;
  for (const character of text) tokens += tokensOfCharacter(character);
  return Math.ceil(tokens);
}

/** Places to cut, best first: between paragraphs, lines, sentences and words. */
const seams = [/\n\s*\n/g, /\n/g, /(?<=[.!?…।؟]["”’)]?)\s|(?<=[。！？])/g, /\s/g];

export interface Cut {
  part: string;
  /** The white space between the part and the rest, which is put back as it was. */
  gap: string;
  rest: string;
}

/** Takes as much from the start of a trimmed text as fits, up to its best seam. */
export function cutPart(text: string, maxTokens: number): Cut {
  let fits = 0;
  let tokens = 0;
  for (const character of text) {
    tokens += tokensOfCharacter(character);
    if (tokens > maxTokens && fits > 0) break;
    fits += character.length;
  }
  if (fits === text.length) return { part: text, gap: '', rest: '' };

  const lastSeams = seams.map((seam) => [...text.slice(0, fits).matchAll(seam)].at(-1)?.index ?? 0);
  return cutAt(text, lastSeams.find((index) => index > fits / 4) ?? fits);
}

/** Like `cutPart`, but never takes more than one line. */
export function cutLine(text: string, maxTokens: number): Cut {
  const cut = cutPart(text, maxTokens);
  return cut.part.includes('\n') ? cutAt(text, text.indexOf('\n')) : cut;
}

function cutAt(text: string, at: number): Cut {
  const part = text.slice(0, at).trimEnd();
  const rest = text.slice(at).trimStart();
  return { part, gap: text.slice(part.length, text.length - rest.length), rest };
}

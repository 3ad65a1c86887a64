import { BYTES_PER_TOKEN, sizeOf } from '../../engine/converse/room.ts';

/** A generous estimate in any script, since each model counts differently. */
export const tokensIn = (text: string) => Math.ceil(sizeOf(text) / BYTES_PER_TOKEN);

/** How many characters from the start of a text fit in this many tokens. */
export function charsWithin(text: string, tokens: number): number {
  return new TextEncoder().encodeInto(text, new Uint8Array(Math.max(4, Math.floor(tokens) * BYTES_PER_TOKEN))).read;
}

/** The letters of an alphabet that one character of these scripts stands for. */
const denseScripts = [
  [/\p{sc=Han}/gu, 3.2],
  [/\p{sc=Hangul}/gu, 2.4],
  [/[\p{sc=Ethiopic}\p{sc=Hiragana}\p{sc=Katakana}]/gu, 1.8],
] as const;

/** How much a text says, in letters. It is about the same for a text and its translation, which bytes are not. */
export function lengthOf(text: string): number {
  return denseScripts.reduce(
    (sum, [script, letters]) => sum + (letters - 1) * (text.match(script)?.length ?? 0),
    text.replace(/([^\p{L}\d])\1+/gu, '$1').length,
  );
}

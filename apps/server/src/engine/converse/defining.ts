import { shorten } from '../../base/language/sentences.ts';
import type { Evidence } from './transcript.ts';
import type { Turn } from './turn.ts';

/** Lists the dictionary's entry for a word as a source. */
export async function lookUpWord(word: string, turn: Turn, maxChars: number): Promise<Evidence> {
  const document = await turn.parts.library.define(word);
  if (!document) return { note: 'The dictionary does not have it.' };
  return { sources: turn.sources.add([{ document, passage: shorten(document.text, maxChars) }]) };
}

import { BrokenStream, type Prompt } from '../../model/answer-model.ts';
import { AnswerFailure } from '../../writing.ts';
import { roundRoomOf } from '../room.ts';
import type { Evidence } from '../transcript.ts';
import type { Turn } from '../turn.ts';
import type { Research } from './research.ts';
import { searchParts } from './search-parts.ts';

const QUERIES = 4;
const searchLine = /^[\W\d]*search[*\s\d]*:[*\s]*(.+)/gim;

const queriesIn = (reply: string) =>
  Array.from(reply.matchAll(searchLine), ([, query = '']) => query.replace(/["“”*`]/g, '').trim());

/** The lines that were whole are used, however the reply ends. */
async function askForQueries(prompt: Prompt, { parts, writing }: Turn, research: Research): Promise<string[]> {
  let reply = '';
  const wholeLines = () => reply.slice(0, reply.lastIndexOf('\n') + 1);
  research.count(prompt);
  try {
    for await (const piece of parts.model.text(prompt, AbortSignal.any([writing.signal, research.signal]))) {
      reply += piece;
      if (piece.includes('\n') && queriesIn(wholeLines()).length >= QUERIES) break;
    }
    return queriesIn(reply);
  } catch (error) {
    writing.signal.throwIfAborted();
    if (research.signal.aborted) return [];
    if (error instanceof BrokenStream || error instanceof AnswerFailure) return queriesIn(wholeLines());
    throw error;
  }
}

/** A round in which the model writes its searches as lines. Nothing, once it has none that is not in `searched`. */
export async function roundInWords(
  prompt: Prompt,
  turn: Turn,
  research: Research,
  searched: Set<string>,
): Promise<Evidence | undefined> {
  const asked = await askForQueries(prompt, turn, research);
  const queries = asked.slice(0, QUERIES).filter((query) => query && !searched.has(query) && searched.add(query));
  if (queries.length === 0) return undefined;
  return research.round(() => searchParts(research.plan.partsFor(queries), turn, roundRoomOf(turn)));
}

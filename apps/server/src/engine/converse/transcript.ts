import type { Source } from '@visual-ai-answer/contract';
import { shorten } from '../../base/language/sentences.ts';
import type { Message, PromptPicture, ToolCall } from '../model/answer-model.ts';
import { fencedSources, sourceEntry } from '../retrieve/fenced-sources.ts';
import type { EarlierTurn } from './earlier-turns.ts';
import { sizeOf } from './room.ts';

/** What code hands the model, before its first call or from a tool. */
export interface Evidence {
  sources?: Source[];
  /** A result, or what went wrong. */
  note?: string;
  pictures?: PromptPicture[];
}

export const together = (all: Evidence[]): Evidence => ({
  sources: all.flatMap(({ sources = [] }) => sources),
  note: all.flatMap(({ note }) => note || []).join(' '),
  pictures: all.find(({ pictures }) => pictures?.length)?.pictures,
});

/** A model call that ended in tool calls. */
export interface Round {
  words: string;
  calls: { call: ToolCall; result: Evidence }[];
}

export interface Transcript {
  earlier: EarlierTurn[];
  situation: string;
  question: string;
  evidence: Evidence;
  rounds: Round[];
}

/** A message's role and fence. */
const FRAME_SIZE = 50;
/** Less of a passage than this says nothing. */
const LEAST_PASSAGE_SIZE = 120;

const paragraphs = (...texts: (string | false | undefined)[]) => texts.filter(Boolean).join('\n\n');

/** Hands out a prompt's room to whatever asks first. */
class Room {
  left: number;

  constructor(size: number) {
    this.left = size;
  }

  take(text: string, most = Infinity): string {
    const size = sizeOf(text);
    const taken = size <= most ? text : shorten(text, Math.max(1, Math.floor((text.length * most) / size)));
    this.left -= sizeOf(taken) + FRAME_SIZE;
    return taken;
  }

  takeSources(sources: Source[] = []): Source[] {
    return sources.flatMap((source) => {
      const heading = sizeOf(sourceEntry({ ...source, passage: '' }));
      const most = this.left - heading - FRAME_SIZE;
      if (most < Math.min(LEAST_PASSAGE_SIZE, sizeOf(source.passage))) return [];
      this.left -= heading;
      return { ...source, passage: this.take(source.passage, most) };
    });
  }
}

const fenced = (sources: Source[] = []) => sources.length > 0 && fencedSources(sources);

/** The latest turns that fit whole, oldest first. */
function takeTurns(turns: EarlierTurn[], room: Room): EarlierTurn[] {
  const taken: EarlierTurn[] = [];
  for (const turn of turns.toReversed()) {
    if (sizeOf(turn.question) + sizeOf(turn.answer) + 2 * FRAME_SIZE > room.left) break;
    taken.unshift({ ...turn, question: room.take(turn.question), answer: room.take(turn.answer) });
  }
  return taken;
}

/** Each turn with the sources that fit: cited ones before the rest, newer before older, and each passage once. */
function historyOf(turns: EarlierTurn[], room: Room): Message[] {
  const given = new Set<string>();
  const isNew = ({ n, passage }: Source) => !given.has(`${n} ${passage}`) && given.add(`${n} ${passage}`);
  const sourcesOf = new Map(turns.map((turn) => [turn, [] as Source[]]));
  for (const kind of ['cited', 'uncited'] as const) {
    for (const turn of turns.toReversed()) sourcesOf.get(turn)?.push(...room.takeSources(turn[kind].filter(isNew)));
  }
  return turns.flatMap((turn): Message[] => [
    { role: 'user', content: paragraphs(fenced(sourcesOf.get(turn)?.sort((a, b) => a.n - b.n)), turn.question) },
    { role: 'assistant', content: turn.answer },
  ]);
}

/**
 * The conversation within `size`. Room goes to the question, the last turn, this turn's evidence from the newest
 * back, the turns before, and then up to `earlierSourcesSize` to their sources.
 */
export function messagesOf(transcript: Transcript, size: number, earlierSourcesSize: number): Message[] {
  const { earlier, situation, question, evidence, rounds } = transcript;
  const room = new Room(size);
  room.take(paragraphs(situation, evidence.note, question));
  for (const { words, calls } of rounds) {
    room.take(words);
    for (const { call, result } of calls) room.take(paragraphs(call.input, result.note));
  }

  const results = [evidence, ...rounds.flatMap(({ calls }) => calls.map(({ result }) => result))];
  const lastTurnShare = results.some(({ sources }) => sources?.length) ? 0.6 : 0.9;
  const last = earlier.slice(-1).map((turn) => {
    const answer = room.take(turn.answer, room.left * lastTurnShare);
    return { ...turn, answer, question: room.take(turn.question, room.left * lastTurnShare) };
  });
  const fitted = new Map(results.toReversed().map((result) => [result, fenced(room.takeSources(result.sources))]));
  const turns = [...takeTurns(earlier.slice(0, -1), room), ...last];

  return [
    ...historyOf(turns, new Room(Math.min(room.left, earlierSourcesSize))),
    {
      role: 'user',
      // The situation stands apart from the question, beside which small models repeat it.
      content: paragraphs(situation, fitted.get(evidence), evidence.note, question),
      pictures: evidence.pictures,
    },
    ...rounds.flatMap(({ words, calls }): Message[] => [
      { role: 'assistant', content: words, toolCalls: calls.map(({ call }) => call) },
      ...calls.map(({ call, result }) => ({
        role: 'tool' as const,
        call,
        content: paragraphs(fitted.get(result), result.note) || 'There is no room left for this result.',
      })),
    ]),
  ];
}

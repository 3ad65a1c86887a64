import type { Source } from '@visual-ai-answer/contract';
import { shorten } from '../../base/language/sentences.ts';
import type { Message, PromptPicture, ToolCall } from '../model/answer-model.ts';
import { fencedSources } from '../retrieve/fenced-sources.ts';
import type { EarlierTurn } from './earlier-turns.ts';
import { FRAME_SIZE, Room, sizeOfSources, type Found } from './prompt-room.ts';
import { sizeOf } from './room.ts';

/** What code hands the model, before its first call or from a tool. */
export interface Evidence {
  sources?: Found[];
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

const paragraphs = (...texts: (string | false | undefined)[]) => texts.filter(Boolean).join('\n\n');

/** When the room is short, the newest results have this share of it, and all the earlier ones the rest. */
const NEWEST_SHARE = 0.5;
export const LAST_TURN_SHARE = { besideEvidence: 0.6, alone: 0.9 };
/** Enough to tell which passage it is. */
const REPEAT_CHARS = 300;

const fenced = (sources: Source[] = []) => sources.length > 0 && fencedSources(sources);

/** A test that each passage of a source passes once. */
function firstSight() {
  const given = new Set<string>();
  return ({ n, passage }: Source) => !given.has(`${n} ${passage}`) && given.add(`${n} ${passage}`);
}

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
function historyOf(turns: EarlierTurn[], room: Room, givenLater: Source[] = []): Message[] {
  const isNew = firstSight();
  givenLater.forEach(isNew);
  const sourcesOf = new Map(turns.map((turn) => [turn, [] as Source[]]));
  for (const kind of ['cited', 'uncited'] as const) {
    for (const turn of turns.toReversed()) {
      const sought = kind === 'cited' ? turn.answer : undefined;
      const sources = turn[kind].filter(isNew).map((source) => ({ ...source, sought }));
      sourcesOf.get(turn)?.push(...room.takeSources(sources).values());
    }
  }
  return turns.flatMap((turn): Message[] => [
    { role: 'user', content: paragraphs(fenced(sourcesOf.get(turn)?.sort((a, b) => a.n - b.n)), turn.question) },
    { role: 'assistant', content: turn.answer },
  ]);
}

/** All the sources, if they fit when a passage that was found before is given by its opening alone. */
function takeAll(found: Found[], room: Room): Map<Found, Source> | undefined {
  const isNew = firstSight();
  const taken = new Map(
    found.map((source) => [
      source,
      isNew(source) ? source : { ...source, passage: shorten(source.passage, REPEAT_CHARS) },
    ]),
  );
  const size = sizeOfSources([...taken.values()]);
  if (size > room.left) return undefined;
  room.left -= size;
  return taken;
}

/** `rounds` are oldest first, and all of them keep a part. */
function takeParts(rounds: Found[][], room: Room): Map<Found, Source> {
  const [newest = [], ...before] = rounds.toReversed();
  const earlier = before.flat();
  const forNewest = Math.max(room.left * NEWEST_SHARE, room.left - sizeOfSources(earlier));
  return new Map([...room.takeSources(newest, forNewest), ...room.takeSources(earlier)]);
}

/** The sources of each result, as they fit. */
function takeEvidence(rounds: Evidence[][], room: Room): Map<Evidence, Source[]> {
  const found = rounds.map((results) => results.flatMap(({ sources = [] }) => sources)).filter(({ length }) => length);
  const taken = takeAll(found.flat(), room) ?? takeParts(found, room);
  return new Map(
    rounds.flat().map((result) => [result, result.sources?.flatMap((each) => taken.get(each) ?? []) ?? []]),
  );
}

/**
 * The conversation within `size`. Room goes to the question, the last turn, this turn's evidence,
 * the turns before, and then up to `earlierSourcesSize` to their sources.
 */
export function messagesOf(transcript: Transcript, size: number, earlierSourcesSize: number): Message[] {
  const { earlier, situation, question, evidence, rounds } = transcript;
  const room = new Room(size);
  room.take(paragraphs(situation, evidence.note, question));
  for (const { words, calls } of rounds) {
    room.take(words);
    for (const { call, result } of calls) room.take(paragraphs(call.input, result.note));
  }

  const results = [[evidence], ...rounds.map(({ calls }) => calls.map(({ result }) => result))];
  const hasEvidence = results.flat().some(({ sources }) => sources?.length);
  const lastTurnShare = LAST_TURN_SHARE[hasEvidence ? 'besideEvidence' : 'alone'];
  const last = earlier.slice(-1).map((turn) => {
    const answer = room.take(turn.answer, room.left * lastTurnShare);
    return { ...turn, answer, question: room.take(turn.question, room.left * lastTurnShare) };
  });
  const fitted = takeEvidence(results, room);
  const turns = [...takeTurns(earlier.slice(0, -1), room), ...last];

  return [
    ...historyOf(turns, new Room(Math.min(room.left, earlierSourcesSize)), fitted.get(evidence)),
    {
      role: 'user',
      // The situation stands apart from the question, beside which small models repeat it.
      content: paragraphs(situation, fenced(fitted.get(evidence)), evidence.note, question),
      pictures: evidence.pictures,
    },
    ...rounds.flatMap(({ words, calls }): Message[] => [
      { role: 'assistant', content: words, toolCalls: calls.map(({ call }) => call) },
      ...calls.map(({ call, result }) => ({
        role: 'tool' as const,
        call,
        content:
          paragraphs(fenced(fitted.get(result)), result.note) ||
          'This result repeats another, or there is no room left for it.',
      })),
    ]),
  ];
}

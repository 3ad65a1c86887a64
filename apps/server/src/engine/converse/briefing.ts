import { LRUCache } from 'lru-cache';
import type { Prompt, ToolOffer } from '../model/answer-model.ts';
import { instructionsFor } from './instructions.ts';
import { reportInstructions } from './research/instructions.ts';
import { promptRoomOf, sizeOf } from './room.ts';
import { offersFor } from './toolbox.ts';
import { LAST_TURN_SHARE } from './transcript.ts';
import type { Turn } from './turn.ts';

/** What a model is told before the conversation. */
export type Briefing = Pick<Prompt, 'system' | 'tools'>;

/** Three or four passages. */
const LEAST_EVIDENCE_SIZE = 1_800;
/** The rest of the evidence's room goes to labels, fences and the date. */
const PASSAGES_SHARE = 0.8;

const offerSizes = new LRUCache<ToolOffer, number>({ max: 50, memoMethod: (offer) => sizeOf(JSON.stringify([offer])) });

export const roomBeside = ({ system, tools = [] }: Briefing, turn: Turn) =>
  tools.reduce((room, offer) => room - offerSizes.memo(offer), promptRoomOf(turn) - sizeOf(system));

function lastTurnSize({ earlier }: Turn): number {
  const last = earlier.at(-1);
  return last ? sizeOf(last.question + last.answer) : 0;
}

/** The fullest briefing that leaves room for the question, the last turn and some evidence, or else half the prompt. */
export function briefingFor(turn: Turn, hasTools: boolean): Briefing {
  const { research, isPrivate, request, parts } = turn;
  const instructions = research ? reportInstructions : instructionsFor;
  const briefing = (isSmall: boolean | undefined, which: 'all' | 'essential') => ({
    system: instructions({ isSmall }, hasTools, isPrivate),
    tools: hasTools ? offersFor(turn, which) : undefined,
  });
  const needed = Math.min(sizeOf(request.text) + lastTurnSize(turn) + LEAST_EVIDENCE_SIZE, promptRoomOf(turn) / 2);
  const usual = [briefing(parts.model.isSmall, 'all'), briefing(parts.model.isSmall, 'essential')];
  return usual.find((each) => roomBeside(each, turn) >= needed) ?? briefing(true, 'essential');
}

/** In characters: the evidence that reaches the model uncut, beside the briefing, the question and the last turn. */
export function evidenceLimitOf(turn: Turn, hasTools: boolean): number {
  const room = roomBeside(briefingFor(turn, hasTools), turn) - sizeOf(turn.request.text);
  const left = room - Math.min(lastTurnSize(turn), room * LAST_TURN_SHARE.besideEvidence);
  return Math.max(left, LEAST_EVIDENCE_SIZE / 2) * PASSAGES_SHARE;
}

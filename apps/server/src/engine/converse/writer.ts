import { isDeep, type RequestOf } from '@visual-ai-answer/contract';
import { expiryOf, lifetimes } from '../lifetimes.ts';
import { AnswerFailure, type Outcome, type Writer } from '../writing.ts';
import { evidenceLimitOf } from './briefing.ts';
import { askerOf } from './cards.ts';
import { answerInCrisis, classifyUnlessCapable, withKindReply } from './crisis.ts';
import { lookUpWord } from './defining.ts';
import { Dialogue } from './dialogue.ts';
import { firstEvidence } from './first-evidence.ts';
import { answerInstantly } from './instant-answer.ts';
import { noticesOf } from './notices.ts';
import type { AskParts } from './parts.ts';
import { presentAnswer, presentResults } from './presenting.ts';
import { Research, RESEARCH_COST } from './research/research.ts';
import { evidenceRoomOf } from './room.ts';
import { instantTripOffer } from './trip-offer.ts';
import { Turn } from './turn.ts';

const searchedInVain = ({ failedProviders, sources }: Turn) => failedProviders.size > 0 && sources.listed.length === 0;

function completed({ lifetimeMs, writing, request }: Turn): Outcome {
  const expiresAt = lifetimeMs > 0 ? expiryOf(writing.now, lifetimeMs, request.timeZone) : undefined;
  return { status: 'complete', expiresAt };
}

async function answer(turn: Turn): Promise<Outcome> {
  const { emit } = turn.writing;
  const { ready: hasModel, callsTools = false } = turn.parts.model;
  if (hasModel) turn.evidenceLimit = evidenceLimitOf(turn, callsTools);
  const offer = instantTripOffer(turn.request.text, askerOf(turn), turn.parts.places);
  if (offer) emit(offer);
  // With no model to call `define`, a question that is just a word is taken to ask for its meaning.
  if (!hasModel && !turn.isPrivate && turn.earlier.length === 0)
    await lookUpWord(turn.request.text, turn, evidenceRoomOf(turn));
  const classified = classifyUnlessCapable(turn);
  const evidence = await firstEvidence(turn, hasModel && callsTools).finally(() => classified);
  if (turn.help.isCrisis) return answerInCrisis(turn);
  if (!hasModel && searchedInVain(turn)) {
    const failed = [...turn.failedProviders].join(' and ');
    throw new AnswerFailure('failed', `${failed} failed, and nothing else answers this. Try again.`);
  }
  if (!hasModel) turn.limitLifetime(lifetimes.degraded);
  try {
    await (hasModel ? presentAnswer(new Dialogue(turn, evidence, callsTools), turn) : presentResults(turn));
  } finally {
    for (const notice of noticesOf(turn, hasModel)) emit({ type: 'notice', ...notice });
  }
  return searchedInVain(turn) ? { status: 'incomplete' } : completed(turn);
}

async function answerInDepth(turn: Turn): Promise<Outcome> {
  using research = new Research(turn);
  turn.research = research;
  return await answer(turn);
}

export function askWriter(parts: AskParts): Writer<'ask'> {
  const isResearched = (request: RequestOf<'ask'>) => isDeep(request) && parts.model.ready;
  return {
    costOf: (request) => (isResearched(request) ? RESEARCH_COST : 1),

    async write(request, writing) {
      const turn = new Turn(request, writing, parts);
      turn.help.raiseIfStated();
      // Someone who needs help cannot wait for a report.
      if (isResearched(request) && !turn.help.isRaised) return withKindReply(turn, answerInDepth(turn));
      // Beside a file, "what is the date?" is about the file.
      if (!turn.help.isRaised && !writing.attachments && (await answerInstantly(turn))) return completed(turn);
      return withKindReply(turn, turn.help.isCrisis ? answerInCrisis(turn) : answer(turn));
    },
  };
}

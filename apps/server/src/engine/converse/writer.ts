import { findExact, writeExact } from '../exact/cards/index.ts';
import { helpFor } from '../help/help.ts';
import { expiryOf, lifetimes } from '../lifetimes.ts';
import { AnswerFailure, type Outcome, type Writer } from '../writing.ts';
import { Dialogue } from './dialogue.ts';
import { firstEvidence } from './first-evidence.ts';
import { noticesOf } from './notices.ts';
import type { AskParts } from './parts.ts';
import { presentAnswer, presentResults } from './presenting.ts';
import { Turn } from './turn.ts';

const searchedInVain = ({ failedProviders, sources }: Turn) => failedProviders.size > 0 && sources.listed.length === 0;

async function answer(turn: Turn): Promise<Outcome> {
  const { emit, now } = turn.writing;
  const { ready: hasModel, callsTools = false } = turn.parts.model;
  const evidence = await firstEvidence(turn, hasModel && callsTools);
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
  if (searchedInVain(turn)) return { status: 'incomplete' };
  const expiresAt = turn.lifetimeMs > 0 ? expiryOf(now, turn.lifetimeMs, turn.request.timeZone) : undefined;
  return { status: 'complete', expiresAt };
}

export function askWriter(parts: AskParts): Writer<'ask'> {
  return {
    async write(request, writing) {
      const help = helpFor(request);
      if (help) writing.emit(help.block);
      const exact = !help && (await findExact(request, writing, parts));
      return exact ? writeExact(exact, writing, request.timeZone) : answer(new Turn(request, writing, parts));
    },
  };
}

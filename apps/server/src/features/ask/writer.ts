import {
  localTimeAt,
  openingBlockId,
  type Claim,
  type ContentEvent,
  type RequestOf,
  type Source,
} from '@visual-ai-answer/contract';
import { doseUnit } from '../../claims/judge.ts';
import { isMedical } from '../../evidence/question/intent.ts';
import type { Findings } from '../../evidence/types.ts';
import { AnswerFailure, type Outcome, type Writer, type Writing } from '../answers/writer.ts';
import { findExact, writeExact } from './cards/index.ts';
import { quotePassages, relayModel } from './draft.ts';
import { asOfSentence, expiryOf, lifetimes } from './freshness.ts';
import { helpFor } from './help.ts';
import { mayBackDose } from './medicine.ts';
import { noticesFor } from './notices.ts';
import type { AskParts } from './parts.ts';
import { promptFor, roomForEvidence, turnsOf, type Turn } from './prompt.ts';
import { shapeOf } from './shape.ts';
import { SourceList } from './source-list.ts';
import { suggestFollowUps } from './suggestions.ts';
import { quoteBlock, textBlock } from './text-block.ts';
import { comparisonFrom } from './visuals/comparison.ts';
import { picturesOf } from './visuals/pictures.ts';
import { sceneOf } from './visuals/scene.ts';
import { stepsFrom } from './visuals/steps.ts';
import { timelineOf } from './visuals/timeline.ts';

/** Evidence first, model second: find passages, show them, call the model once, and check what it writes. */
async function answerFromEvidence(
  request: RequestOf<'ask'>,
  earlier: Turn[],
  writing: Writing,
  parts: AskParts,
): Promise<Outcome> {
  const { emit, signal, now } = writing;
  const { evidence, model, claims } = parts;
  const sources = new SourceList();
  const medical = [request.text, ...earlier.map((turn) => turn.question)].some(isMedical);
  const mayQuote = ({ url }: Pick<Source, 'url'>, words: string) =>
    !medical || !doseUnit.test(words) || mayBackDose(url);

  let lead: Claim | undefined;
  function showLead({ passage, sentence }: NonNullable<Findings['lead']>): void {
    if (lead || !mayQuote(passage, sentence)) return;
    sources.add(passage);
    lead = sources.cite(passage.url, sentence);
    emit({ type: 'sources', sources: sources.all });
    if (lead) emit(quoteBlock(lead));
  }

  emit({ type: 'stage', stage: 'searching' });
  const room = Math.min(roomForEvidence(request.text, earlier), model.evidenceChars);
  const findings = await evidence.gather({
    text: request.text,
    earlier,
    locale: request.locale,
    maxChars: room,
    signal,
    onLead: showLead,
  });
  const { question, passages, failed } = findings;
  if (failed.length > 0 && passages.length === 0) {
    throw new AnswerFailure(
      'failed',
      `${failed.join(' and ')} could not be reached, and nothing else answers this. Try again.`,
    );
  }

  const scene = sceneOf(findings, shapeOf(question.text));
  const detail = medical ? undefined : (timelineOf(scene) ?? comparisonFrom(scene) ?? stepsFrom(scene));
  if (findings.lead) showLead(findings.lead);
  for (const passage of [...passages.slice(0, 2), ...(detail?.passages ?? []), ...passages.slice(2)]) {
    sources.add(passage, roomForEvidence(request.text, earlier) - sources.size);
  }
  emit({ type: 'sources', sources: sources.all });

  const modelReady = model.ready;
  for (const notice of noticesFor(findings, modelReady)) emit({ type: 'notice', ...notice });
  const asOf = (restsOn: Source[]) => (question.aboutNow ? asOfSentence(restsOn, now, question.language) : undefined);
  const quotes = modelReady ? [] : quotePassages({ emit, sources, lead, asOf }, mayQuote);
  const pictures = picturesOf(scene, sources, parts, signal).then(
    (blocks) => blocks.forEach(emit),
    (err: unknown) => parts.platform.log.error({ err }, 'An answer’s pictures failed'),
  );

  const earlierQuestions = earlier.map((turn) => turn.question);
  let written: string[] = [];
  try {
    if (modelReady) {
      emit({ type: 'stage', stage: 'writing' });
      const today = localTimeAt(now.getTime(), request.timeZone ?? 'UTC').date;
      const prompt = promptFor({ request, question, sources: sources.all, earlier, shape: scene.shape, today });
      const doseSources = medical ? sources.all.filter(({ url }) => mayBackDose(url)).map(({ n }) => n) : undefined;
      const grounds = {
        sources: sources.all,
        question: question.text,
        language: question.language,
        doseSources,
        earlier: earlierQuestions,
      };
      written = await relayModel(claims.check(model.blocks(prompt, signal), grounds), {
        emit,
        sources,
        lead,
        asOf,
        pictures,
      });
    }
  } finally {
    await pictures;
  }

  const fromData = detail?.build(sources);
  if (fromData && !written.includes(fromData.type)) emit(fromData);
  if (!fromData) quotes.forEach(emit);
  emit({ type: 'suggestions', suggestions: suggestFollowUps(findings, earlierQuestions) });

  const lifetime =
    failed.length > 0 || !modelReady ? lifetimes.degraded : question.aboutNow ? lifetimes.aboutNow : lifetimes.lasting;
  return { status: 'complete', expiresAt: expiryOf(now, lifetime, request.timeZone) };
}

/** Help keeps the top of the answer, so whatever else would open it goes below. */
function belowHelp(event: ContentEvent): ContentEvent {
  return 'id' in event && event.id === openingBlockId ? { ...event, id: 'answer' } : event;
}

export function askWriter(parts: AskParts): Writer<'ask'> {
  return {
    async write(request, writing) {
      const earlier = turnsOf(writing.thread);
      const help = helpFor(request);
      if (help) {
        const { opening: sentence, block } = help;
        if (help.isWholeAnswer) return writeExact({ sentence, block }, writing);
        [textBlock(sentence), block].forEach(writing.emit);
        return answerFromEvidence(
          request,
          earlier,
          { ...writing, emit: (event) => writing.emit(belowHelp(event)) },
          parts,
        );
      }
      const exact = await findExact(request, earlier, writing.now, parts);
      return exact
        ? writeExact(exact, writing, request.timeZone)
        : answerFromEvidence(request, earlier, writing, parts);
    },
  };
}

import { openingBlockId, type Block, type ContentEvent, type RequestOf } from '@visual-ai-answer/contract';
import { AnswerFailure, type Outcome, type Writer, type Writing } from '../answers/writer.ts';
import { findExact, writeExact } from './cards/index.ts';
import { expiryOf, lifetimes } from './freshness.ts';
import { helpFor } from './help/help.ts';
import { writeWithModel } from './model-answer.ts';
import { noticesFor } from './notices.ts';
import type { AskParts } from './parts.ts';
import { turnsOf } from './prompt.ts';
import { openWithoutModel } from './quoted-answer.ts';
import { research } from './research.ts';
import { suggestFollowUps } from './suggestions.ts';
import { textBlock } from './text-block.ts';
import { showPictures } from './visuals/pictures.ts';

const standsAlone = (detail: Block) => detail.type !== 'comparison' || detail.payload.rows.length > 1;

/** Evidence first, model second: find passages, show them, call the model once, and check what it writes. */
async function answerFromEvidence(request: RequestOf<'ask'>, writing: Writing, parts: AskParts): Promise<Outcome> {
  const { emit, now } = writing;
  const found = await research(request, writing, parts);
  const { question, sources, failed } = found;
  const hasModel = parts.model.ready;
  const searchedInVain = failed.length > 0 && sources.all.length === 0;
  if (searchedInVain && !hasModel) {
    throw new AnswerFailure('failed', `${failed.join(' and ')} failed, and nothing else answers this. Try again.`);
  }
  noticesFor(found.scene.findings, hasModel).forEach((notice) => emit({ type: 'notice', ...notice }));

  const detail = found.detail?.build(sources);
  const quotes = hasModel ? [] : openWithoutModel(found, detail, writing);
  const dataGoesFirst = hasModel && parts.model.isSlow;
  const shownFirst = dataGoesFirst && detail && standsAlone(detail) ? detail : undefined;
  const pictures = showPictures(found.scene, sources, writing, parts).then((closing) => {
    if (!dataGoesFirst) return closing;
    [shownFirst ?? [], closing].flat().forEach(emit);
    return [];
  });
  const written = new Map<string, Block['type']>();
  const shape = shownFirst ? 'plain' : found.scene.shape;
  try {
    if (hasModel) await writeWithModel(request, found, { pictures, written, shape }, writing, parts);
  } finally {
    // What comes from data stands even when the model breaks off.
    const closing = await pictures;
    if (detail && !shownFirst && ![...written.values()].includes(detail.type)) emit(detail);
    [...quotes, ...closing].forEach(emit);
    emit({ type: 'suggestions', suggestions: suggestFollowUps(found.scene, found.earlier, hasModel) });
  }

  if (searchedInVain) return { status: 'incomplete' };
  const aboutNow = question.aboutNow || found.passages.some(({ story }) => story);
  const lifetime = failed.length > 0 || !hasModel ? 'degraded' : aboutNow ? 'aboutNow' : 'lasting';
  return { status: 'complete', expiresAt: expiryOf(now, lifetimes[lifetime], request.timeZone) };
}

/** Help keeps the top of the answer, so whatever else would open it goes below. */
function belowHelp(writing: Writing): Writing {
  const moved = (event: ContentEvent) =>
    'id' in event && event.id === openingBlockId ? { ...event, id: 'answer' } : event;
  return { ...writing, emit: (event) => writing.emit(moved(event)) };
}

export function askWriter(parts: AskParts): Writer<'ask'> {
  return {
    async write(request, writing) {
      const help = helpFor(request);
      if (help) {
        [textBlock(help.opening), help.block].forEach(writing.emit);
        // In an emergency, a quote that only shares its words is worse than nothing.
        return help.isWholeAnswer || !parts.model.ready
          ? { status: 'complete' }
          : answerFromEvidence(request, belowHelp(writing), parts);
      }
      const exact = await findExact(request, turnsOf(writing.thread), writing.now, parts);
      return exact ? writeExact(exact, writing, request.timeZone) : answerFromEvidence(request, writing, parts);
    },
  };
}

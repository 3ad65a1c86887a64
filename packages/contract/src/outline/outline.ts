import { hasContent, isUnsourced, type Answer } from '../answer.ts';
import { partsOf, reviseBlock } from '../blocks/block.ts';
import type { Claim } from '../claims.ts';
import { withoutCitations } from '../markdown/citations.ts';
import { claimTally, isUnchecked, marksOf } from '../marks.ts';
import type { Typeset } from '../markdown/typeset.ts';
import { skills } from '../skills.ts';
import type { Source } from '../source.ts';
import type { Part } from './part.ts';
import { tripOutline, type Reader } from './trip.ts';
import { withoutAttachments } from './without-attachments.ts';

/** What may be shown to someone else: one turn, without an attachment, a skill's input or a trip's origin. */
export interface Outline extends Typeset {
  title: string;
  parts: Part[];
  sources: Source[];
  claims?: Claim[];
  /** What a reader should know about how it was made. */
  notes: string[];
  /** False for a skill's result, in which `[1]` is the writer's own text. */
  cited: boolean;
  /** Its text is not Markdown, as in a translation. */
  plain?: boolean;
}

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** In UTC, since the reader's zone is unknown and the sharer's would say where they are. */
function withReadableTimes(part: Part): Part {
  if (part.type !== 'timeline') return part;
  const events = part.events.map((event) => {
    const [, year, month, day, time] = /^(\d{4})-(\d\d)-(\d\d)T(\d\d:\d\d)[\d:.]*Z$/.exec(event.date) ?? [];
    return time ? { ...event, date: `${Number(day)} ${MONTHS[Number(month) - 1]} ${year}, ${time} UTC` } : event;
  });
  return { ...part, events };
}

export function outlineOf(answer: Answer): Outline {
  const shown = withoutAttachments(answer);
  const outline = outlineFor('anyone', shown);
  if (!answer.attachments) return outline;
  const { notes } = outlineFor('anyone', { ...answer, notices: shown.notices });
  return { ...outline, notes: [...notes, 'Based on an attachment, which is not shared.'] };
}

/** With all that only the answer's owner may see of their attachments or their trip. */
export const ownersOutlineOf = (answer: Answer) => outlineFor('owner', answer);

function outlineFor(reader: Reader, answer: Answer): Outline {
  const { request, sources, status } = answer;
  const unfinished = status === 'complete' ? [] : ['This answer is incomplete.'];
  if (request.kind === 'trip') {
    const { notes, ...trip } = tripOutline(request.trip, answer, reader);
    return { ...trip, sources: [], notes: [...unfinished, ...notes], cited: false };
  }

  const parts = answer.blocks.filter(hasContent).flatMap((block): Part[] => {
    const shown = isUnchecked(block, answer) ? reviseBlock(block, withoutCitations) : block;
    const content = [...partsOf(shown).map(withReadableTimes), ...marksOf(block, sources)];
    return block.title && content.length > 0 ? [{ type: 'heading', text: block.title }, ...content] : content;
  });
  const typeset = {
    formulas: Object.fromEntries(answer.blocks.flatMap((block) => Object.entries(block.formulas ?? {}))),
    highlights: Object.fromEntries(answer.blocks.flatMap((block) => Object.entries(block.highlights ?? {}))),
  };
  if (request.kind === 'skill') {
    const notes = [...unfinished, 'Written by AI'];
    const { resultTitle: title, view } = skills[request.skill];
    return { ...typeset, title, parts, sources, notes, cited: false, plain: view === 'plain' || view === 'edits' };
  }
  const grounding = isUnsourced(answer) ? 'Written by AI, no sources found' : claimTally(answer);
  const notes = [...unfinished, ...(grounding ? [grounding] : []), ...answer.notices.map((notice) => notice.message)];
  const claims = answer.blocks.flatMap((block) => block.claims ?? []);
  return { ...typeset, title: answer.title, parts, sources, claims, notes, cited: true };
}

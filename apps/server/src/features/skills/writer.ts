import {
  readIdeas,
  skills,
  writeIdeas,
  type Notice,
  type Refinement,
  type RequestOf,
} from '@visual-ai-answer/contract';
import { detectLanguage } from '../../base/language/detect.ts';
import type { Platform } from '../../base/platform.ts';
import { DAY, HOUR, SECOND } from '../../base/time.ts';
import type { Attachments } from '../../engine/attachments/attachments.ts';
import type { AnswerModel } from '../../engine/model/answer-model.ts';
import { modelFailed } from '../../engine/model/text-model.ts';
import { AnswerFailure, type Writer, type Writing } from '../../engine/writing.ts';
import { follow } from './follow.ts';
import { aboutWriter, earlierIdeasOf, jobOf } from './job.ts';
import { materialOf, type Material } from './material.ts';
import { openPage } from './page.ts';
import { unwrapped } from './parts.ts';
import { refine } from './refine.ts';
import { review, withoutAddedEmphasis, type Review } from './review.ts';
import { asNextVersion, findReplaced } from './versions.ts';
import { writeAbout } from './whole.ts';
import type { Work } from './work.ts';

/** A linked page may change. */
const CACHED_MS = { text: 7 * DAY, page: HOUR };
const PAUSES_MS = [0, 2 * SECOND, 4 * SECOND];

const NO_MODEL = 'Writing skills need a language model, and this server has none yet. One may still be downloading.';

interface SkillParts {
  platform: Pick<Platform, 'db'>;
  model: AnswerModel;
  attachments: Pick<Attachments, 'documentsOf'>;
}

interface SkillWork extends Work, Pick<Writing, 'preferences'> {
  request: RequestOf<'skill'>;
  readMaterial: () => Promise<Material>;
}

interface Written extends Review {
  /** Why it is not whole. */
  flaw?: Notice;
  cachedMs?: number;
}

async function writeNew(work: SkillWork): Promise<Written> {
  const { request, page } = work;
  const { text, wish, isLinked } = await work.readMaterial();
  const cachedMs = CACHED_MS[isLinked ? 'page' : 'text'];
  const job = { ...jobOf(request, work.preferences), reminder: wish && `The user adds: ${wish}` };
  const { size } = job;

  if (typeof size === 'number') {
    const ideas = writeIdeas(earlierIdeasOf(request));
    await writeAbout(work, { ...job, size }, text, ideas && `${ideas}\n`);
    return { draft: { text: ideas ? writeIdeas(readIdeas(page.text)) : page.text }, cachedMs };
  }
  const skill = skills[request.skill];
  const flaw = await follow(work, job, size === 'line by line' ? unwrapped(text) : text);
  // Corrections are placed in the text as it was sent, white space included.
  return { ...review(skill, skill.view === 'edits' ? request.text : text, page.text), flaw, cachedMs };
}

async function writeRefined(work: SkillWork, refinement: Refinement): Promise<Written> {
  const { request, page, preferences } = work;
  const skill = skills[request.skill];
  // A draft can be changed even when its page can no longer be read.
  const material = await work.readMaterial().catch((error: unknown) => {
    if (!(error instanceof AnswerFailure)) throw error;
  });
  const task = skill.task(jobOf(request).language?.name ?? '');
  const flaw = await refine(work, refinement, {
    background: material
      ? { lead: `The text was written from this, for the task “${task}”`, text: material.text }
      : undefined,
    aboutWriter: aboutWriter(skill, { ...preferences, language: undefined }),
  });
  const isPlain = skill.view === 'plain' || skill.view === 'edits';
  const text = isPlain ? withoutAddedEmphasis(page.text, refinement.draft + refinement.instruction) : page.text;
  if (text.trim() !== refinement.draft.trim()) return { draft: { text }, flaw };
  const message = 'The model changed nothing. Try saying it another way.';
  return { draft: { text: refinement.draft }, flaw, notice: { code: 'unchanged', message } };
}

export function skillWriter({ platform, model, attachments }: SkillParts): Writer<'skill'> {
  return {
    vet: (request) => void jobOf(request),
    async write(request, writing) {
      if (!model.ready) throw new AnswerFailure('failed', NO_MODEL);
      const page = openPage(writing.emit);
      const readMaterial = () => materialOf(attachments, request, writing);
      const work = { ...writing, model, request, page, readMaterial, pausesMs: PAUSES_MS };

      let written: Written;
      try {
        written = await (request.refine ? writeRefined(work, request.refine) : writeNew(work));
      } catch (error) {
        const afterFirstWord = error instanceof AnswerFailure && error.code === 'failed' && page.text !== '';
        if (afterFirstWord) return { status: 'incomplete' };
        throw error;
      }
      if (!page.text.trim()) throw modelFailed();

      const { draft, flaw, notice, cachedMs } = written;
      const replaced = await findReplaced(platform.db, writing.userId, request);
      page.replace(asNextVersion(draft, request, replaced), detectLanguage(draft.text, request.locale));
      const told = flaw ?? notice;
      if (told) writing.emit({ type: 'notice', ...told });
      if (flaw) return { status: 'incomplete' };
      return { status: 'complete', expiresAt: cachedMs ? new Date(writing.now.getTime() + cachedMs) : undefined };
    },
  };
}

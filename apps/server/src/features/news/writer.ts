import { keyPointsBlockId, type BlockOf, type Claim, type Source } from '@visual-ai-answer/contract';
import type { ClaimChecker } from '../../engine/verify/types.ts';
import type { Library } from '../../engine/retrieve/library/library.ts';
import type { AnswerModel } from '../../engine/model/answer-model.ts';
import type { Platform } from '../../base/platform.ts';
import { Refusal } from '../../base/http/refusal.ts';
import { HOUR } from '../../base/time.ts';
import { AnswerFailure, type Writer, type Writing } from '../../engine/writing.ts';
import { SourceList } from './page/report-list.ts';
import type { NewsDesk } from './desk.ts';
import { backgroundBlocks, coverageBlock, differenceBlock, photoBlock, resting, timelineBlock } from './page/blocks.ts';
import { differencesIn } from './page/differences.ts';
import { quotedPoints, toppedUp } from './page/quoted-points.ts';
import { reading, turningPoints } from './page/selection.ts';
import { suggestionsFor } from './page/suggestions.ts';
import { writtenPoints } from './page/written-points.ts';
import { passageOf } from './passage.ts';
import type { Story } from './stories/story.ts';

interface Parts {
  platform: Platform;
  news: NewsDesk;
  library: Library;
  model: AnswerModel;
  claims: ClaimChecker;
}

const GONE = 'That story is no longer in the news.';
const BACKGROUND_ARTICLES = 2;
const FEWEST_POINTS = 2;
/** A model that takes longer writes out of sight, while the reader has the outlets' words. */
const FIRST_POINT_MS = 2500;

function keyPointsBlock(points: Claim[]): BlockOf<'text'> {
  const text = points.map((point) => `- ${point.text}`).join('\n');
  return {
    type: 'text',
    id: keyPointsBlockId,
    icon: 'list',
    title: 'Key points',
    payload: { text },
    ...resting(points),
  };
}

/** However the model ends, the section is left with points: its own, made up with the outlets' words. */
async function writeKeyPoints(sources: Source[], quoted: Claim[], { emit, signal }: Writing, parts: Parts) {
  const written: Claim[] = [];
  let quoting = false;
  const patience = setTimeout(() => {
    quoting = true;
    emit(keyPointsBlock(quoted));
  }, FIRST_POINT_MS);
  emit({ type: 'stage', stage: 'writing' });
  try {
    for await (const point of writtenPoints(sources, parts, signal)) {
      clearTimeout(patience);
      written.push(point);
      if (!quoting) emit(keyPointsBlock(written));
    }
  } finally {
    clearTimeout(patience);
    emit(keyPointsBlock(written.length < FEWEST_POINTS ? toppedUp(written, quoted) : written));
  }
}

async function writeBackground(story: Story, sources: SourceList, { emit }: Writing, { library, platform }: Parts) {
  const passages = await library.background(passageOf(story.lead).text, BACKGROUND_ARTICLES).catch((err: unknown) => {
    platform.log.error({ err }, 'A story’s background could not be read');
    return [];
  });
  const blocks = backgroundBlocks(passages, sources);
  if (blocks.length > 0) emit({ type: 'sources', sources: sources.all });
  blocks.forEach(emit);
  emit({ type: 'suggestions', suggestions: suggestionsFor(story, passages) });
}

/** All but the key points comes from the stored articles, and is sent before the model is called. */
export function newsWriter(parts: Parts): Writer<'news'> {
  const { news, model } = parts;
  return {
    async vet({ storyId }) {
      if (!(await news.story(storyId))) throw new Refusal(404, 'not_found', GONE);
    },

    async write({ storyId, timeZone }, writing) {
      const { emit, now } = writing;
      const story = await news.story(storyId);
      if (!story) throw new AnswerFailure('failed', GONE);

      const [read, moments, differences] = [reading(story), turningPoints(story), differencesIn(story.articles)];
      const sources = new SourceList();
      for (const article of [...read, ...differences.flat().map((each) => each.article), ...moments]) {
        sources.add(passageOf(article));
      }
      const reported = sources.all;
      const quoted = quotedPoints(read, moments, sources);
      const modelReady = model.ready;

      emit({ type: 'title', title: story.card.title });
      emit({ type: 'sources', sources: reported });
      const blocks = [
        photoBlock(story),
        timelineBlock(moments, sources),
        keyPointsBlock(modelReady ? [] : quoted),
        ...differences.map((difference, place) => differenceBlock(difference, place, sources, timeZone)),
        coverageBlock(story, sources),
      ];
      for (const block of blocks) if (block) emit(block);
      await writeBackground(story, sources, writing, parts);

      if (modelReady) await writeKeyPoints(reported, quoted, writing, parts);
      else
        emit({
          type: 'notice',
          code: 'no-model',
          message: 'No model is available, so the key points quote the outlets.',
        });
      return { status: 'complete', expiresAt: new Date(now.getTime() + HOUR) };
    },
  };
}

import { Refusal } from '../../base/http/refusal.ts';
import { textBlock } from '../../engine/compose/text-block.ts';
import { lifetimes } from '../../engine/lifetimes.ts';
import type { Media } from '../../engine/media/picture.ts';
import { SourceList } from '../../engine/retrieve/source-list.ts';
import { AnswerFailure, type Writer } from '../../engine/writing.ts';
import { coverageBlock, headlineMoments, keyPointsBlock, photoBlock, timelineBlock } from './page/blocks.ts';
import type { PageParts } from './page/page.ts';
import { quotedPoints } from './page/quotes.ts';
import { listedArticles, mainReports, turningPoints } from './page/selection.ts';
import { heldIds, writeSections } from './page/written-sections.ts';
import { findingOf } from './passage.ts';
import { versionOf } from './stories/story.ts';

const GONE = 'That story is no longer in the news.';
const NO_MODEL = 'No model is available, so this page quotes the outlets.';
const usualSuggestions = ['What is the latest on this?', 'What led to this?', 'What happens next?'];

/** The page is sent whole from the stored articles, before anything is fetched or the model is called. */
export function newsWriter(parts: PageParts & { media: Pick<Media, 'addressOf'> }): Writer<'news'> {
  const { news, model, media } = parts;
  /** A story that only hidden publishers tell is not offered, but still opens for someone who asks for it. */
  const storyFor: typeof news.story = async (id, preferences) =>
    (await news.story(id, preferences)) ?? news.story(id, {});

  return {
    async version({ storyId }, preferences) {
      const story = await storyFor(storyId, preferences);
      if (!story) throw new Refusal(404, 'not_found', GONE);
      return `${versionOf(story)} ${model.ready}`;
    },

    async write({ storyId, timeZone = 'UTC' }, writing) {
      const { emit, now, preferences } = writing;
      const story = await storyFor(storyId, preferences);
      if (!story) throw new AnswerFailure('failed', GONE);
      const hasModel = model.ready;
      const articles = listedArticles(story);
      const sources = new SourceList((listed) => emit({ type: 'sources', sources: listed }));

      emit({ type: 'title', title: story.lead.title });
      sources.add(articles.map(findingOf));
      const blocks = [
        await photoBlock(story, media),
        keyPointsBlock(hasModel ? [] : quotedPoints(mainReports(story), sources)),
        timelineBlock(headlineMoments(turningPoints(story), sources)),
        ...(hasModel ? heldIds.map((id) => textBlock('', id)) : []),
        coverageBlock(articles, sources.listed),
      ];
      for (const block of blocks) if (block) emit(block);
      emit({ type: 'suggestions', suggestions: usualSuggestions });

      const language = preferences.language ?? story.lead.language;
      if (hasModel) await writeSections({ story, sources, language, timeZone, writing, parts });
      else emit({ type: 'notice', code: 'no-model', message: NO_MODEL });
      return { status: 'complete', expiresAt: new Date(now.getTime() + lifetimes.aboutNow) };
    },
  };
}

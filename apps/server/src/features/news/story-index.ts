import { newsRegionSchema, newsTopicSchema, type NewsChoices } from '@visual-ai-answer/contract';
import { splitList } from '../../engine/feeds/report.ts';
import { ArticleIndex } from './article-index.ts';
import { headlineOf, oldestFirst, TODAY_MS, type Article, type Headline } from './article.ts';
import { visibleTo, type Reader } from './reader.ts';
import { bestFirst } from './stories/ranking.ts';
import { isInSection, storyOf, type Story } from './stories/story.ts';

const HOME_STORIES = 100;

const ownNameOf = (code: string) => new Intl.DisplayNames(code, { type: 'language' }).of(code) ?? code;

/** One edition's stories without their summaries, as every server keeps them in memory. */
export class StoryIndex {
  readonly articles = new ArticleIndex();
  readonly #headlines = new Map<string, Headline>();
  readonly #stories = new Map<string, Headline[]>();
  readonly #languages = new Set<string>();
  #usualLanguage?: string;

  /** @param usualLanguage With none, a reader who has not chosen a language gets them all. */
  static async of(articles: AsyncIterable<Article> | Article[], usualLanguage?: string): Promise<StoryIndex> {
    const index = new StoryIndex();
    index.#usualLanguage = usualLanguage;
    for await (const article of articles) {
      index.#headlines.set(article.id, headlineOf(article));
      index.#languages.add(article.language);
      if (article.role !== 'copy') index.articles.add(article);
    }
    for (const [id, own] of Map.groupBy(index.#headlines.values(), ({ storyId }) => storyId))
      index.#stories.set(id, own.sort(oldestFirst));
    return index;
  }

  get choices(): NewsChoices {
    const all = [...this.#headlines.values()];
    const sections = new Set([...new Set(all.map((each) => each.sections))].flatMap(splitList));
    return {
      languages: [...this.#languages].sort().map((code) => ({ code, name: ownNameOf(code) })),
      topics: newsTopicSchema.options.filter((topic) => sections.has(topic)),
      regions: newsRegionSchema.options.filter((region) => sections.has(region)),
      publishers: [...new Set(all.map(({ publisher }) => publisher))].sort(),
    };
  }

  headlineWhere(fits: (headline: Headline) => boolean): Headline | undefined {
    return this.#headlines.values().find(fits);
  }

  /** By its own id or that of any of its articles. */
  story(id: string, { preferences }: Reader): Story | undefined {
    const articles = this.#stories.get(this.#headlines.get(id)?.storyId ?? id) ?? [];
    return storyOf(articles.filter(visibleTo(preferences)));
  }

  /** The stories in the reader's language that have such an article, best first. */
  storiesWith(fits: (headline: Headline) => boolean, reader: Reader): Story[] {
    const [isVisible, language] = [visibleTo(reader.preferences), this.#languageOf(reader)];
    const wanted = [...this.#stories.values()].filter(
      (articles) => (!language || articles[0]?.language === language) && articles.some(fits),
    );
    return bestFirst(wanted.flatMap((articles) => storyOf(articles.filter(isVisible)) ?? []));
  }

  today(reader: Reader, now: Date): Story[] {
    const earliest = new Date(now.getTime() - TODAY_MS).toISOString();
    const isRecent = ({ publishedAt }: Story | Headline) => publishedAt >= earliest;
    return this.storiesWith(isRecent, reader).filter(isRecent);
  }

  /** Today's stories on the reader's topics, those of their region first. */
  home(reader: Reader, now: Date): Story[] {
    const { topics = [], region } = reader.preferences.news ?? {};
    const stories = this.today(reader, now).filter(
      (story) => topics.length === 0 || topics.some((topic) => isInSection(story, topic)),
    );
    const near = region ? stories.filter((story) => isInSection(story, region)) : [];
    return [...new Set([...near, ...stories])].slice(0, HOME_STORIES);
  }

  #languageOf({ preferences, locale }: Reader): string | undefined {
    const fallbacks = this.#usualLanguage ? [preferences.language, locale, this.#usualLanguage] : [];
    return [preferences.news?.language, ...fallbacks]
      .flatMap((tag) => tag?.toLowerCase().split('-')[0] ?? [])
      .find((language) => this.#languages.has(language));
  }
}

import { z } from 'zod';
import {
  articleParams,
  articlesReply,
  introductionParams,
  type ArticlePage,
} from '../../engine/retrieve/library/wikipedia-articles.ts';
import type { Wiki, Wikimedia } from '../../engine/wikimedia/client.ts';
import type { Journal } from './journal.ts';

export const membersReply = z.object({
  continue: z.record(z.string(), z.string()).optional(),
  query: z.object({ categorymembers: z.array(z.object({ title: z.string() })) }),
});

/** Wikipedia files vital articles by their talk pages, in subcategories "by topic" and then "in" each topic. */
export async function titlesIn(
  category: string,
  wiki: Wiki,
  wikimedia: Wikimedia,
  journal: Journal,
): Promise<string[]> {
  const params = { list: 'categorymembers', cmtitle: `Category:${category}`, cmnamespace: '0|1|14', cmlimit: 'max' };
  const titles: string[] = [];
  for (let rest: Record<string, string> | undefined = {}; rest;) {
    const asked: Record<string, string> = { ...params, ...rest };
    const reply = await journal.once([wiki, asked], () => wikimedia.request(wiki, asked, membersReply));
    titles.push(...reply.query.categorymembers.map(({ title }) => title.replace(/^Talk:/, '')));
    rest = reply.continue;
  }

  const stem = category.replace(/ by topic$/, '');
  const articles = titles.filter((title) => !title.startsWith('Category:'));
  for (const name of titles.map((title) => title.slice('Category:'.length))) {
    const leadsDown = name !== category && (name === `${category} by topic` || name.startsWith(`${stem} in `));
    if (leadsDown) articles.push(...(await titlesIn(name, wiki, wikimedia, journal)));
  }
  return articles;
}

/** One title gives the whole article; up to twenty give their introductions. */
export function pagesNamed(
  titles: string[],
  whole: boolean,
  wiki: Wiki,
  wikimedia: Wikimedia,
  journal: Journal,
): Promise<ArticlePage[]> {
  const params = { ...(whole ? articleParams : introductionParams), titles: titles.join('|') };
  return journal.once([wiki, params], async () => (await wikimedia.request(wiki, params, articlesReply)).pages);
}

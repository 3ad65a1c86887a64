import { findFigures, valueOf, type Figure } from '../../../base/language/figures/figures.ts';
import { oldestFirst, type Article } from '../article.ts';
import { byProminence, isSidePiece } from '../stories/roles.ts';
import type { Story } from '../stories/story.ts';

const MOST_MOMENTS = 5;
const MOST_READ = 6;
const MOST_LISTED = 40;

/** The figures that say how many or how much, as against when or for how long. "One" is seldom a count. */
export function countsIn(text: string, language: string): Figure[] {
  return findFigures(text, language === 'en').filter(
    (figure) =>
      figure.form === 'amount' && figure.unit?.dimension !== 'time' && !(figure.vague && valueOf(figure) === 1),
  );
}

/** Side pieces stay in the coverage, but do not tell the story unless nothing else does. */
function plainReports({ reports }: Story<Article>): Article[] {
  const plain = reports.filter((report) => !isSidePiece(report));
  return plain.length > 0 ? plain : reports;
}

/** Takes the best first, and puts every outlet's best before any outlet's second. */
function outletsInTurn(ranked: Article[]): Article[] {
  const bestOfEach = [...Map.groupBy(ranked, ({ publisher }) => publisher).values()].flatMap((own) => own.slice(0, 1));
  return [...new Set([...bestOfEach, ...ranked])];
}

/** The first and the latest report, and between them the best of each stretch of time. */
export function turningPoints(story: Story<Article>): Article[] {
  const reports = plainReports(story);
  const [first, last] = [reports[0], reports.at(-1)];
  if (!first || !last || reports.length <= MOST_MOMENTS) return reports;
  const timeOf = ({ publishedAt }: Article) => Date.parse(publishedAt);
  const stretchMs = (timeOf(last) - timeOf(first) + 1) / (MOST_MOMENTS - 2);
  const between = byProminence(reports).filter((report) => report !== first && report !== last);
  const stretches = Map.groupBy(between, (report) => Math.floor((timeOf(report) - timeOf(first)) / stretchMs));
  const bestOfEach = [...stretches.values()].flatMap((own) => own.slice(0, 1));
  return [...new Set([first, last, ...bestOfEach, ...between])].slice(0, MOST_MOMENTS).sort(oldestFirst);
}

/** The reports that are read and quoted. A count that an editor put in a headline is a main fact, so those come first. */
export function mainReports(story: Story<Article>): Article[] {
  const reports = plainReports(story);
  const counting = reports.filter(({ title, language }) => countsIn(title, language).length > 0).reverse();
  return outletsInTurn([...counting, ...byProminence(reports)]).slice(0, MOST_READ);
}

/** The articles that the page lists, each of which is one of its sources. */
export function listedArticles(story: Story<Article>): Article[] {
  const needed = [...mainReports(story), story.lead, ...turningPoints(story), ...story.reports.slice(-1)];
  const rest = outletsInTurn([...needed, ...story.reports.toReversed(), ...story.articles.toReversed()]);
  return outletsInTurn([...new Set([...needed, ...rest])].slice(0, MOST_LISTED));
}

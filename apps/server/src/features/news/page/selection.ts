import { oldestFirst, type Article } from '../article.ts';
import { byProminence, isSidePiece } from '../stories/roles.ts';
import type { Story } from '../stories/story.ts';

const MOST_MOMENTS = 5;
const MOST_READ = 8;

/** Side pieces stay in the coverage, but do not tell the story unless nothing else does. */
function plainReports({ reports }: Story): Article[] {
  const plain = reports.filter((report) => !isSidePiece(report));
  return plain.length > 0 ? plain : reports;
}

/** Takes the best first, and puts every outlet's best before any outlet's second. */
export function outletsInTurn<Item>(ranked: Item[], publisherOf: (item: Item) => string): Item[] {
  const bestOfEach = [...Map.groupBy(ranked, publisherOf).values()].flatMap((own) => own.slice(0, 1));
  return [...new Set([...bestOfEach, ...ranked])];
}

/** The first and the latest report, and between them the best of each stretch of time. */
export function turningPoints(story: Story): Article[] {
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

/** The reports that key points are drawn from. */
export function reading(story: Story): Article[] {
  return outletsInTurn(byProminence(plainReports(story)), ({ publisher }) => publisher).slice(0, MOST_READ);
}

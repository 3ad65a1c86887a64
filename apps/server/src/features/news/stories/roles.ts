import { HOUR } from '../../../base/time.ts';
import { splitList, type Report } from '../../../engine/feeds/report.ts';
import type { Article } from '../article.ts';

/** A copy shares this much of the shorter summary's pairs of words; under the same headline, less will do. */
const COPIED_SHARE = 0.9;
const COPIED_SHARE_UNDER_SAME_TITLE = 0.6;
const FEWEST_PAIRS = 8;
const ORIGINALS_COMPARED = 50;

function printOf({ titleTerms, summaryTerms }: Report) {
  const pairs = splitList(summaryTerms).flatMap((term, at, all) => (at > 0 ? `${all[at - 1]} ${term}` : []));
  return { titleTerms, pairs: new Set(pairs), figures: new Set(`${titleTerms} ${summaryTerms}`.match(/\d+/g)) };
}
type Print = ReturnType<typeof printOf>;

/** Most texts are no copies, which the first few pairs show. */
function sharesPairs(fewer: Set<string>, more: Set<string>, share: number): boolean {
  let spare = fewer.size - Math.ceil(fewer.size * share);
  for (const pair of fewer) if (!more.has(pair) && --spare < 0) return false;
  return true;
}

/** A text with another figure in it is an update, however alike the rest. */
function repeats(later: Print, earlier: Print): boolean {
  const sameTitle = later.titleTerms === earlier.titleTerms;
  const [shorter, longer] = later.pairs.size < earlier.pairs.size ? [later, earlier] : [earlier, later];
  return (
    (sameTitle || shorter.pairs.size >= FEWEST_PAIRS) &&
    sharesPairs(shorter.pairs, longer.pairs, sameTitle ? COPIED_SHARE_UNDER_SAME_TITLE : COPIED_SHARE) &&
    (later.figures.isSubsetOf(earlier.figures) || earlier.figures.isSubsetOf(later.figures))
  );
}

function originalsOf(reports: Report[]): Report[] {
  const prints: Print[] = [];
  return reports.filter((report) => {
    const print = printOf(report);
    const isOriginal = !prints.slice(-ORIGINALS_COMPARED).some((earlier) => repeats(print, earlier));
    if (isOriginal) prints.push(print);
    return isOriginal;
  });
}

const LEAD_HALF_LIFE_MS = 24 * HOUR;
const sideTitle =
  /^(?:watch|see the|video|listen|live|opinion|analysis|in pictures|photos|fact check|how to|what to know)\b|\b(?:live|live updates)(?::|$)|\?$/i;
/** Many columns bear no mark of it but their address. */
const sideAddress = /\/(?:opinions?|commentisfree|editorials?|columnists?|podcasts?|briefing)\//i;

/** An opinion, a how-to or a gallery, as against a report of what happened. */
export function isSidePiece({ title, url }: Pick<Report, 'title' | 'url'>): boolean {
  return sideTitle.test(title) || sideAddress.test(url);
}

/** How many of the reports have each term. */
function mentionsIn(reports: Report[]): Map<string, number> {
  const mentions = new Map<string, number>();
  for (const { titleTerms, summaryTerms } of reports) {
    for (const term of new Set([titleTerms, summaryTerms].flatMap(splitList)))
      mentions.set(term, (mentions.get(term) ?? 0) + 1);
  }
  return mentions;
}

const KEY_TERMS = 4;

/** The terms that most of a story's reports share. Among equals, names come first. */
export function keyTermsOf(reports: Report[]): string[] {
  const names = new Set(reports.flatMap((report) => splitList(report.names)));
  return Array.from(mentionsIn(reports), ([term, count]) => ({ term, weight: 2 * count + Number(names.has(term)) }))
    .sort((a, b) => b.weight - a.weight)
    .slice(0, KEY_TERMS)
    .map(({ term }) => term);
}

/** How well each report would head the story: recent, plain news, in the words that the others use. */
export function byProminence<Member extends Report>(reports: Member[]): Member[] {
  const mentions = mentionsIn(reports);
  const scored = reports.map((report) => {
    const terms = new Set(splitList(report.titleTerms));
    const shared = [...terms].reduce((sum, term) => sum + (mentions.get(term) ?? 1) - 1, 1);
    const fitness = (shared / Math.sqrt(terms.size + 1)) * (isSidePiece(report) ? 0.5 : 1) * (report.summary ? 1 : 0.8);
    return { report, score: Math.log2(fitness) + Date.parse(report.publishedAt) / LEAD_HALF_LIFE_MS };
  });
  return scored.sort((a, b) => b.score - a.score).map(({ report }) => report);
}

/** Takes a story's reports, oldest first. */
export function withRoles(reports: Report[], storyId: string): Article[] {
  const originals = new Set(reports.length > 1 ? originalsOf(reports) : reports);
  const [lead] = originals.size > 1 ? byProminence([...originals]) : originals;
  return reports.map((report) => ({
    ...report,
    storyId,
    role: report === lead ? 'lead' : originals.has(report) ? 'report' : 'copy',
  }));
}

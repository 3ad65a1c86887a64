import { KEEP_MS, MOST_ARTICLES, splitList, type Report } from '../../../engine/feeds/report.ts';
import { oldestFirst, type Article } from '../article.ts';
import { cluster } from './cluster.ts';
import { withRoles } from './roles.ts';

export interface Material {
  stored: Article[];
  arrived: Report[];
  /** The articles of any other feed are dropped. */
  feeds: string[];
  now: number;
}

/** What a regrouping changes in the store. */
export interface Edition {
  changed: Article[];
  removed: string[];
}

/** A feed may date an old item anew, so only new wording makes an update. Each feed that has it adds its sections. */
function merged(report: Report, known: Report): Report {
  const sections = [...new Set([known, report].flatMap((each) => splitList(each.sections)))].sort().join(' ');
  if (report.feed !== known.feed) return { ...known, sections };
  const { publishedAt, arrivedAt } = report.title === known.title && report.summary === known.summary ? known : report;
  return { ...report, sections, publishedAt, arrivedAt };
}

/** Where there are too many, each feed keeps its newest, so that a flood from one costs the others nothing. */
function withinBound(reports: Report[]): Report[] {
  if (reports.length <= MOST_ARTICLES) return reports;
  const places = [...Map.groupBy(reports.toReversed(), ({ feed }) => feed).values()].flatMap((own) =>
    own.map((report, newer) => ({ report, newer })),
  );
  const kept = places.sort((a, b) => a.newer - b.newer).slice(0, MOST_ARTICLES);
  return kept.map(({ report }) => report).sort(oldestFirst);
}

function currentReports({ stored, arrived, feeds, now }: Material): Report[] {
  const wanted = ({ feed }: Report) => feeds.includes(feed);
  const reports = new Map<string, Report>(stored.filter(wanted).map((article) => [article.id, article]));
  for (const report of arrived) {
    const known = reports.get(report.id);
    reports.set(report.id, known ? merged(report, known) : report);
  }
  const earliest = new Date(now - KEEP_MS).toISOString();
  return withinBound([...reports.values()].filter(({ publishedAt }) => publishedAt >= earliest).sort(oldestFirst));
}

/**
 * A story takes its id from its first article, and keeps it as it grows, also once that article has expired.
 * When two merge, the larger one's id stays; when one splits, the id goes with the article that gave it.
 */
function storyNamer(before: Map<string, Article>, reports: Report[]): (group: Report[]) => string {
  const taken = new Set(reports.map(({ id }) => id));
  return (group) => {
    const own = new Set(group.map(({ id }) => id));
    const [id = group[0]?.id ?? ''] = [...Map.groupBy(group, (report) => before.get(report.id)?.storyId)]
      .sort(([, a], [, b]) => b.length - a.length)
      .flatMap(([earlier]) => (earlier && (own.has(earlier) || !taken.has(earlier)) ? earlier : []));
    taken.add(id);
    return id;
  };
}

/** Groups everything afresh, so that the stories do not depend on the order in which feeds replied. */
export function compileEdition(material: Material): Edition {
  const before = new Map(material.stored.map((article) => [article.id, article]));
  const reports = currentReports(material);
  const idFor = storyNamer(before, reports);
  const groups = cluster(reports)
    .sort((a, b) => b.length - a.length)
    .map((group) => withRoles(group, idFor(group)));

  const compared = ['storyId', 'role', 'feed', 'title', 'summary', 'language', 'sections', 'names'] as const;
  return {
    changed: groups.flat().filter((article) => compared.some((key) => article[key] !== before.get(article.id)?.[key])),
    removed: [...new Set(before.keys()).difference(new Set(reports.map(({ id }) => id)))],
  };
}

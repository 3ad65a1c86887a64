import { shorten } from '../../base/language/sentences.ts';
import { linksIn, withoutLinks } from './links.ts';
import { reportsOfThread } from './news-reports.ts';
import { readLinks, readSkillLinks, skillLinksOf } from './reading.ts';
import { evidenceRoomOf } from './room.ts';
import { searchFor } from './searching.ts';
import { together, type Evidence } from './transcript.ts';
import type { Turn } from './turn.ts';

/** A longer text is no query: search engines refuse it, or find nothing. */
const QUERY_CHARS = 300;
/** A page that the user chose gets this many times the room of a search. */
const LINK_ROOM = 3;
/** The same for the reports of a news page, and for a search beside them. */
const REPORTS_ROOM = 2;
const SEARCH_BESIDE_REPORTS = 0.5;

/** The follow-up, after the thread's first question and as many of its latest ones as fit in a query. */
function threadQuery({ request, writing }: Turn): string {
  const followUp = shorten(request.text, QUERY_CHARS);
  const [first, ...later] = writing.thread.map(({ title }) => withoutLinks(title));
  let room = QUERY_CHARS - followUp.length;
  const fits = (question: string) => question.length < room && (room -= question.length + 1) >= 0;
  const opening = first && fits(first) ? [first] : [];
  return [...opening, ...later.toReversed().filter(fits).toReversed(), followUp].join(' ');
}

/** What is fetched before the model's first call. A model with tools asks for the rest itself. */
export async function firstEvidence(turn: Turn, modelSearches: boolean): Promise<Evidence> {
  const { text, near } = turn.request;
  const links = linksIn(text, Infinity);
  const given = [
    ...(links.length > 0 ? [readLinks(links, turn, evidenceRoomOf(turn, LINK_ROOM))] : []),
    ...(links.length === 0 && skillLinksOf(turn).length > 0
      ? [readSkillLinks(turn, evidenceRoomOf(turn, LINK_ROOM))]
      : []),
    ...(turn.writing.attachments ? [turn.files.firstEvidence()] : []),
  ];
  if (given.length > 0) return together(await Promise.all(given));
  const isQuery = turn.earlier.length === 0 && text.length <= QUERY_CHARS;
  const reports = reportsOfThread(turn, evidenceRoomOf(turn, modelSearches ? REPORTS_ROOM : 1));
  if (turn.isPrivate || (modelSearches && !isQuery)) return reports.length > 0 ? { sources: reports } : {};

  const query = [threadQuery(turn), near].filter(Boolean).join(' ');
  if (reports.length === 0) return searchFor([query], turn, evidenceRoomOf(turn));
  const { sources = [] } = await searchFor([query], turn, evidenceRoomOf(turn, SEARCH_BESIDE_REPORTS));
  return { sources: [...reports, ...sources.filter(({ n }) => !reports.some((report) => report.n === n))] };
}

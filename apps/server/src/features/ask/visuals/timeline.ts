import { sourceRefsOf } from '@visual-ai-answer/contract';
import type { Library } from '../../../evidence/library/library.ts';
import type { Passage } from '../../../evidence/types.ts';
import { splitSentences } from '../../../text/sentences.ts';
import { terms } from '../../../text/words.ts';
import { nameInSentence } from '../names.ts';
import { eventIn, lifeEvents, type Event } from './events.ts';
import type { Detail, Scene } from './scene.ts';

const FEWEST_EVENTS = 3;
const ENOUGH_EVENTS = 5;
const MOST_EVENTS = 7;
/** In characters. A name further on is only mentioned in passing. */
const NAMED_WITHIN = 90;

type Entry = Event & { from: Passage };

const entriesIn = (passages: Passage[]): Entry[] =>
  passages.flatMap((from) =>
    splitSentences(from.text).flatMap((sentence) =>
      eventIn(sentence.replace(/^… /, '')).map((event) => ({ ...event, from })),
    ),
  );

/** Keeps the first and the last, and spreads the rest evenly. */
function thinned(entries: Entry[], most: number): Entry[] {
  if (entries.length <= most) return entries;
  const kept = Array.from({ length: most }, (_, at) => Math.round((at * (entries.length - 1)) / (most - 1)));
  return entries.filter((_, at) => kept.includes(at));
}

/** Takes from each list only while too few have come from those before it, and one entry for each `periodOf`. */
function gathered(lists: Entry[][], periodOf: (year: number) => number): Entry[] {
  const chosen = new Map<number, Entry>();
  const inOrder = (entries: Iterable<Entry>) => [...entries].sort((a, b) => a.year - b.year);
  for (const list of lists) {
    if (chosen.size >= ENOUGH_EVENTS) break;
    const periods = Map.groupBy(list, ({ year }) => periodOf(year));
    const fresh = [...periods].flatMap(([period, [first]]) => (chosen.has(period) ? [] : (first ?? [])));
    for (const entry of thinned(inOrder(fresh), MOST_EVENTS - chosen.size)) chosen.set(periodOf(entry.year), entry);
  }
  return inOrder(chosen.values());
}

/** The introduction picks the events that matter; the article's sections and other sources only fill it up. */
async function candidatesFor(
  { subjects: [subject], findings: { passages, question } }: Scene,
  library: Library,
): Promise<Entry[][]> {
  const isAskedHistory = (title: string) => {
    const [, topic] = /^(?:History|Timeline) of (.+)/.exec(title) ?? [];
    return topic && terms(topic).every((term) => terms(question.text).includes(term));
  };
  // An article that is no subject is on something else, but a web page may well be a history.
  if (!subject)
    return [
      entriesIn(passages.slice(0, 1).filter((page) => page.publisher !== 'Wikipedia' || isAskedHistory(page.title))),
    ];
  const from = { ...subject.citation, text: subject.lead };
  const life = lifeEvents(subject.description ?? '').map((event) => ({ ...event, from }));
  const [born, died] = life;
  const isInLife = ({ year }: Entry) => year >= (born?.year ?? -Infinity) && year <= (died?.year ?? Infinity);
  const name = nameInSentence(subject).replace(/^the /, '');
  // The Holy Roman Empire is not the Roman Empire.
  const wholeName = new RegExp(`(?<!\\b(?!The |In )\\p{Lu}\\p{Ll}+ )${RegExp.escape(name)}`, 'u');
  const namesIt = ({ label, from }: Entry) =>
    from.url !== subject.url && /^\p{Lu}/u.test(name) && wholeName.test(label.slice(0, NAMED_WITHIN));
  const sections = entriesIn(await library.chronicle(from.title));
  // A sentence that opens with its date tells an event; one that has it further on may only mention it.
  const told = sections.filter(({ sentence }) => /^(?:In|On|By|Around) /.test(sentence));
  return [life, entriesIn([from]), told, sections, entriesIn(passages).filter(namesIt)].map((list) =>
    list.filter(isInLife),
  );
}

export async function timelineOf(scene: Scene, library: Library): Promise<Detail | undefined> {
  if (scene.shape !== 'timeline') return undefined;
  const lists = await candidatesFor(scene, library);
  const byYear = gathered(lists, Math.floor);
  const entries = byYear.length >= ENOUGH_EVENTS ? byYear : gathered(lists, (year) => year);
  if (entries.length < FEWEST_EVENTS) return undefined;

  return {
    passages: entries.map(({ from, sentence }) => ({ ...from, text: sentence })),
    build(sources) {
      const cited = entries.flatMap(({ from, sentence, date, label }) => {
        const claim = sources.cite(from.url, sentence, label);
        return claim ? [{ claim, event: { date, label: claim.text, detail: '' } }] : [];
      });
      if (cited.length < FEWEST_EVENTS) return undefined;
      const claims = cited.map(({ claim }) => claim);
      const payload = { events: cited.map(({ event }) => event) };
      const frame = { id: 'timeline', icon: 'clock', title: 'How it unfolded' };
      return { type: 'timeline', ...frame, payload, claims, sourceRefs: sourceRefsOf(claims) };
    },
  };
}

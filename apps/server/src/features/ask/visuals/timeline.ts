import { sourceRefsOf } from '@visual-ai-answer/contract';
import { shorten, splitSentences } from '../../../text/sentences.ts';
import { extractOf, type Detail, type Scene } from './scene.ts';

const MOST_EVENTS = 6;
const FEWEST_EVENTS = 3;
const LABEL_CHARS = 170;

const ERA = '(?:BCE?|CE|AD)';
const datePattern = new RegExp(
  String.raw`\b(?:\d{1,2}(?:st|nd|rd|th)[ -]century(?: ${ERA})?|(?<![\d,.])\d{1,2},\d{3} ${ERA}|(?<![\d,.])\d{1,4} ${ERA}|AD \d{1,4}|(?<![\d,.$£€])(?:1\d|20)\d\ds?(?![\d%]|,\d| (?:km|m|ft|metres|meters|feet|miles|people|years)\b))\b`,
  'g',
);
/** Dates a count or an estimate, not an event. */
const statistic = /\b(?:as of|population|census|estimated?|ranked|per capita|GDP)\b/i;

interface Event {
  sentence: string;
  date: string;
  year: number;
  label: string;
}

function yearOf(date: string): number {
  const number = Number(date.replace(/\D/g, ''));
  const year = date.includes('century') ? number * 100 - 50 : number;
  return date.includes('BC') ? -year : year;
}

export function withoutAsides(sentence: string): string {
  return sentence.replace(/ ?\([^()]*\)/g, '').replace(/ ?\([^()]*\)/g, '');
}

/** A life's first sentence gives its ends in brackets. */
export function lifeEvents(sentence: string): Event[] {
  const [, brackets = ''] = /\((.*)\) (?:was|is)\b/.exec(sentence) ?? [];
  const years = brackets.replace(/\b(\d+)(?= ?[–-] ?\d+ (BCE?)\b)/, '$1 $2').match(datePattern) ?? [];
  if (years.length !== (/\bborn\b/.test(brackets) && years.length < 2 ? 1 : 2)) return [];
  return years.map((date, index) => ({ sentence, date, year: yearOf(date), label: index === 0 ? 'Born' : 'Died' }));
}

function eventIn(sentence: string): Event[] {
  const plain = withoutAsides(sentence);
  const [date] = plain.match(datePattern) ?? [];
  if (!date || statistic.test(plain) || plain.search(datePattern) > LABEL_CHARS - 20) return [];
  const label = plain.replace(new RegExp(`^In (?:the )?${date},? (.)`), (_, first: string) => first.toUpperCase());
  return [{ sentence, date, year: yearOf(date), label: shorten(label.replace(/\.$/, ''), LABEL_CHARS) }];
}

/** Keeps the first and the last, and spreads the rest evenly. */
function thinned(events: Event[]): Event[] {
  if (events.length <= MOST_EVENTS) return events;
  const kept = Array.from({ length: MOST_EVENTS }, (_, index) =>
    Math.round((index * (events.length - 1)) / (MOST_EVENTS - 1)),
  );
  return events.filter((_, index) => kept.includes(index));
}

export function timelineOf(scene: Scene): Detail | undefined {
  const [subject] = scene.subjects;
  const isLife =
    subject?.kind === 'person' &&
    /^(?:who (?:was|is)|tell me about) /i.test(scene.findings.question.text) &&
    subject.named;
  const article = scene.findings.passages.find(({ url }) => url === subject?.url) ?? scene.findings.passages[0];
  if (!article || (scene.shape !== 'timeline' && !isLife)) return undefined;

  const { url } = article;
  const own = subject?.url === url ? subject : undefined;
  const texts = [
    own?.lead ?? '',
    ...scene.findings.passages.filter((passage) => passage.url === url).map(({ text }) => text),
  ];
  // The introduction picks the events that matter; other sections only fill a gap.
  const introduction = splitSentences(texts[0] ?? '');
  const suffices = new Set(introduction.flatMap(eventIn).map(({ year }) => year)).size >= FEWEST_EVENTS;
  const sentences = suffices ? introduction : [...new Set(texts.flatMap(splitSentences))];
  const life = own?.kind === 'person' ? lifeEvents(sentences[0] ?? '') : [];
  const found = [...life, ...sentences.flatMap(eventIn)].filter(
    ({ year }) => year >= (life[0]?.year ?? -Infinity) && year <= (life[1]?.year ?? Infinity),
  );
  const events = thinned(
    found
      .filter(({ year }, index) => found.findIndex((other) => other.year === year) === index)
      .sort((a, b) => a.year - b.year),
  );
  if (events.length < FEWEST_EVENTS) return undefined;

  return {
    passages: own ? [extractOf(own, [...new Set(events.map(({ sentence }) => sentence))])] : [],
    build(sources) {
      const cited = events.flatMap(({ sentence, date, label }) => {
        const claim = sources.cite(url, sentence, label);
        return claim ? [{ claim, event: { date, label: claim.text, detail: '' } }] : [];
      });
      if (cited.length < FEWEST_EVENTS) return undefined;
      const claims = cited.map(({ claim }) => claim);
      const payload = { events: cited.map(({ event }) => event) };
      return {
        type: 'timeline',
        id: 'timeline',
        icon: 'clock',
        title: 'How it unfolded',
        payload,
        claims,
        sourceRefs: sourceRefsOf(claims),
      };
    },
  };
}

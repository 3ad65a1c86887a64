import { wantedAnswer, type Wanted } from '../../evidence/question/intent.ts';
import { namesIn } from '../../evidence/question/topic.ts';
import { focusOf } from '../../evidence/question/understand.ts';
import { framingTerms, synonymsOf } from '../../evidence/ranking/synonyms.ts';
import type { Passage, Question, Subject } from '../../evidence/types.ts';
import { findFigures, type Figure } from '../../quantities/figures.ts';
import { splitSentences } from '../../text/sentences.ts';
import { commonness } from '../../text/vocabulary.ts';
import { terms } from '../../text/words.ts';
import { mayQuote } from './medicine.ts';
import type { Research } from './research.ts';

/** One sentence, as `text`, and where it is from. */
export type Closest = Passage & { score: number };

const SOURCES_READ = 5;
/** The share of a question's words that a sentence, with its title, must hold to be shown at all. */
const LEAST_COVERAGE = 0.7;
const wholeSentence = /^[\p{L}\d"“].{15,420}[.。।]["”]?$/u;
const vagueTerms = new Set(terms('work important'));

/** What a sentence needs in order to be that kind of answer. */
const marksOf: Partial<Record<Wanted, RegExp>> = {
  date: /\b\d{3,4}\b|\bcentury\b/,
  quantity:
    /(?<![\d,.])(?!(?:1\d|20)\d\ds?\b)\d[\d,.]* ?(?:[a-z%°]|\.?$)|\b(?:two|three|four|five|six|seven|eight|nine|ten|hundred|thousand|million)\b/,
  explanation: /\b(?:because|caused? (?:\w+ )?by|due to|results? (?:from|of)|by \w+ing|so that|why|when)\b/,
  place: /\b(?:in|at|near) (?:the )?\p{Lu}/u,
};

/** What a question asks, as far as its words tell. */
function readAsking({ text: whole, aboutNow }: Question) {
  const text = focusOf(whole);
  const wanted = wantedAnswer(text);
  const asked = [...new Set(terms(text))].filter((term) => !framingTerms.has(term) && !vagueTerms.has(term));
  const [counted] = terms(/\bhow many (?!people)([a-z]+)/i.exec(text)?.[1] ?? '');
  const isNewName = (name: string) =>
    terms(name).some((term) => !asked.includes(term)) && (name.includes(' ') || !commonness(name.toLowerCase()));

  return {
    wanted,
    /** The share of the question that a text holds. One without the year that was asked for holds none. */
    shareIn(other: string): number {
      const held = new Set(terms(other));
      if (asked.some((term) => /^\d{4}$/.test(term) && !held.has(term))) return 0;
      const isHeld = (term: string) => [term, ...synonymsOf(term)].some((form) => held.has(form));
      return asked.filter(isHeld).length / (asked.length || 1);
    },
    isFit(sentence: string): boolean {
      const counts = ({ start }: Figure) =>
        terms(sentence.slice(start))
          .slice(0, 4)
          .includes(counted ?? '');
      if (counted) return findFigures(sentence).some(counts);
      if (wanted !== 'person') return marksOf[wanted]?.test(sentence) ?? true;
      return namesIn(sentence).some(isNewName) && !(aboutNow && /\b(?:was|served)\b/.test(sentence));
    },
  };
}

/** Deep in Marie Curie's article, "she" may be her mother, and "Pierre Curie died" is not her death. */
function mayBeOfAnother(sentence: string, person?: Subject): boolean {
  const [given = '', ...rest] = person?.title.split(' ') ?? [];
  const isRelative = (name: string) => name.endsWith(` ${rest.at(-1)}`) && !name.startsWith(given);
  return /^(?:He|She|They|His|Her|This|Both)\b/.test(sentence) || namesIn(sentence).some(isRelative);
}

/** The subjects' introductions and the best sources, sentence by sentence. */
function sentencesOf({ scene: { subjects }, sources }: Research) {
  const ownUrls = subjects.flatMap(({ url, citation }) => [url, citation.url]);
  const texts = [
    ...subjects.map(({ citation, lead }) => ({ from: { ...citation, text: lead }, rank: 1, isIntroduction: true })),
    ...sources.all
      .slice(0, SOURCES_READ)
      .map((source, rank) => ({ from: { ...source, text: source.passage }, rank, isIntroduction: false })),
  ];
  return texts
    .flatMap(({ from, ...standing }) =>
      splitSentences(from.text).map((written, position) => ({
        from: { ...from, text: written.replace(/^… | …$/g, '') },
        ...standing,
        position,
        isOwn: ownUrls.includes(from.url),
      })),
    )
    .filter(({ from }) => wholeSentence.test(from.text));
}

/** The sentences that share most with the question, best first. Shared words are no proof of an answer. */
export function closestSentences(found: Research): Closest[] {
  const { question, scene, medical, lead } = found;
  const { wanted, shareIn, isFit } = readAsking(question);
  const person = wanted === 'person' ? undefined : scene.subjects.find(({ kind }) => kind === 'person');
  // Whoever has a source of their own among the findings is likelier to be the one asked for.
  const likelyNames =
    wanted === 'person'
      ? found.sources.all.map(({ title }) => title).filter((title) => title.includes(' ') && shareIn(title) === 0)
      : [];

  const scored = sentencesOf(found).flatMap(({ from, rank, position, isOwn, isIntroduction }) => {
    const { title, text, url, licence, publisher } = from;
    if (medical && !mayQuote(url, text)) return [];
    if (licence && !isIntroduction && mayBeOfAnother(text, person)) return [];

    const [coverage, fits, isDictionary] = [shareIn(`${title} ${text}`), isFit(text), publisher === 'WordNet'];
    const isClose = coverage >= LEAST_COVERAGE && (fits || wanted === 'explanation' || wanted === 'place');
    // An article on something else must match in full, and adds nothing to a lead quote.
    const isWelcome = isOwn || (!lead && !isDictionary && (!licence || (coverage === 1 && fits)));
    // A question in another language shares only its names with the text.
    const isForeign = question.language !== 'en' && (isOwn || rank === 0);
    if (!isForeign && !(isClose && isWelcome)) return [];

    const defines = isIntroduction && position === 0 && shareIn(title) === 1;
    const merit = 0.5 * Number(defines) + 0.4 * Number(fits) + 0.3 * Number(isOwn) + 0.2 * Number(isIntroduction);
    const namesLikely = namesIn(text).some((name) => likelyNames.includes(name));
    return [
      {
        ...from,
        score:
          coverage + merit + 0.6 * Number(namesLikely) - 0.4 * Number(isDictionary) - 0.12 * rank - 0.01 * position,
      },
    ];
  });
  return scored.sort((a, b) => b.score - a.score);
}

import { namesIn } from '../../evidence/question/topic.ts';
import type { Passage, Subject } from '../../evidence/types.ts';
import { splitSentences } from '../../text/sentences.ts';
import { readAsking } from './asking.ts';
import { mayQuote } from './medicine.ts';
import type { Research } from './research.ts';

/** One sentence, as `text`, and where it is from. */
export type Closest = Passage & { score: number };

const SOURCES_READ = 5;
/** The share of a question's words that a sentence, with its title, must hold to be shown at all. */
const LEAST_COVERAGE = 0.7;
const wholeSentence = /^[\p{L}\d"“].{15,420}[.。।]["”]?$/u;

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
  const { wanted, termCount, shareIn, runIn, isFit } = readAsking(question);
  const person = wanted === 'person' ? undefined : scene.subjects.find(({ kind }) => kind === 'person');
  // Whoever has a source of their own among the findings is likelier to be the one asked for.
  const likelyNames =
    wanted === 'person'
      ? found.sources.all.map(({ title }) => title).filter((title) => title.includes(' ') && shareIn(title) === 0)
      : [];
  const reportUrls = found.passages.filter(({ story }) => story).map(({ url }) => url);

  const scored = sentencesOf(found).flatMap(({ from, rank, position, isOwn, isIntroduction }) => {
    const { title, text, url, licence, publisher } = from;
    if (medical && !mayQuote(url, text)) return [];
    if (licence && !isIntroduction && mayBeOfAnother(text, person)) return [];

    const [coverage, fits, isDictionary] = [shareIn(`${title} ${text}`), isFit(text), publisher === 'WordNet'];
    const isClose = coverage >= LEAST_COVERAGE && (fits || wanted === 'explanation' || wanted === 'place');
    const namesDoer = () => wanted === 'person' && /^\p{Lu}/u.test(title) && (termCount < 4 || runIn(text) === 1);
    const matchesInFull = coverage === 1 && fits && (!isDictionary || namesDoer());
    // An article on something else must match in full, and adds nothing to a lead quote.
    const isWelcome = isOwn || (!lead && (!(licence ?? isDictionary) || matchesInFull));
    // A question in another language shares only its names with the text.
    const isForeign = question.language !== 'en' && (isOwn || rank === 0);
    // The news desk has matched the whole story, and a report opens with what happened.
    const opensReport = position === 0 && !lead && reportUrls.includes(url);
    if (!isForeign && !opensReport && !(isClose && isWelcome)) return [];

    const merits = [
      coverage,
      0.5 * runIn(text),
      0.5 * Number(isIntroduction && position === 0 && shareIn(title) === 1),
      0.4 * Number(fits && !lead),
      0.3 * Number(isOwn),
      Number(opensReport && (question.aboutNow || scene.subjects.length === 0)),
      0.3 * Number(text.startsWith(title)),
      0.2 * Number(isIntroduction),
      0.6 * Number(namesIn(text).some((name) => likelyNames.includes(name))),
      -0.4 * Number(isDictionary),
      -0.1 * rank - 0.01 * position,
    ];
    return [{ ...from, score: merits.reduce((sum, merit) => sum + merit) }];
  });
  return scored.sort((a, b) => b.score - a.score);
}

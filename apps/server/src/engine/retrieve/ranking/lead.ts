import { terms, writtenWords } from '../../../base/language/words.ts';
import type { Subject } from '../types.ts';
import { year } from './features.ts';
import { isSureMatch, matcherFor, type Query } from './query.ts';
import { answerWordings } from './relations.ts';
import { synonymsOf } from './synonyms.ts';

/** A text to quote from, with what is known of its subject. */
export interface Quotable {
  title: string;
  sentences: string[];
  /** Sentences from its sections, where "it" may be anything. */
  deeper?: string[];
  /** The indexes of the query's terms that name this very subject. */
  namedBy: number[];
  /** Whether the first sentence says what the subject is. */
  defines: boolean;
  kind?: Subject['kind'];
  /** Neither the question nor a search engine chose this text, so it must have the question's own phrase. */
  isUnasked?: boolean;
}

const maxWords = 50;
const leansOnContext =
  /^(?:This|That|These|Those|They|Their|However|But|And|Also|Such|Other|Another|Both|Then|There(?:fore|after)|Thus|As a result|Here|You|We|I)\b/;
const refersToSubject =
  /^(?:He|She|It|Its|His|Her|Born|The (?:city|country|town|river|mountain|tower|bridge|building|island|lake|film|novel|company|(?:current )?(?:official )?(?:elevation|height) of \d+))\b/;
const turnsToAnother = /\b(?:beside|next to|opposite|behind|than|while|whereas|until)\b.*/;
const hedges =
  /\b(?:not|never|no longer|myth|allegedly|rumou?red|whether|if|would|unlike|find out|click|learn (?:more|how|about)|read on)\b|n't\b/i;
const asksWhatItIs =
  /^(?:(?:who|what)s? (?:is |was |are |were )?(?:an? |the )?X(?: (?:most |best )?(?:famous|known) for| about| exactly| and what (?:did|does) s?he do)?|what (?:things )?(?:did|does) X (?:mean|become famous for|do(?: for a living| in (?:his|her) life| for the world| in history| to become famous)?)|(?:define|explain|tell me about|meaning of|definition of) (?:an? |the )?X|what is the (?:meaning|definition) of (?:the word )?X|(?:the )?X(?: city)?)$/;
const asksWhereItIs =
  /^(?:wheres?|(?:in )?(?:what|which) (?:part of the (?:world|country)|city(?: and state)?|country|state|province)) (?:is |are |was )?(?:the )?X(?: is)?(?: located| situated| based| location)?(?: at| in| in the world| on (?:a |the )?(?:world )?map)?$/;
const hasSeat =
  /\b(?:is|was) (?:an?|the) [^,.;]{0,70}\b(?:university|college|school|institute|team|club|company|conflict|entity|empire|kingdom|civili[sz]ation|hospital|base)(?: \w+ed)? in (?:the )?\p{Lu}/u;
const length = /\d[\d,.]*\s?(?:\w+ )?(?:k?m|cm|ft|mi|met(?:er|re)s?|kilomet(?:er|re)s?|feet|foot|miles?|inches)\b/i;
const measures: [asked: RegExp, stated: RegExp][] = [
  [/\b(?:tall|high|height|elevation|deep|depth|wide|far|distance|length)\b/, length],
  [/\bhow long\b/, new RegExp(`${length.source}|\\d (?:second|minute|hour|day|week|month|year)s`, 'i')],
  [/\b(?:big|large|area|size)\b/, /\d (?:million )?(?:km[2²]|square|sq |hectares|acres)/],
  [
    /\b(?:population|people)\b/,
    /(?:population (?:\S+ ){0,4})\d[\d,.]* million|\d,\d{3}|\d million (?:people|inhabitants|residents)/,
  ],
  [/\b(?:point|temperature|hot|cold)\b/, /\d ?(?:°|K\b|degrees)/],
  [/\bhow old\b/, /\d+ (?:million |billion )?years old/],
];
const superlative = /\b(?:\w{3,}est|most|first)\b/;
const qualifiedSuperlative =
  /\b(?:second|third|fourth|fifth|sixth|seventh|eighth|ninth|tenth|\d+(?:st|nd|rd|th)|one of the|among the|\w+['’]s(?<!(?:world|earth)['’]s))[ -](?:\w{3,}est|most|first)\b|\b(?:\w{3,}est|most \w+) (?:\w+ ){0,4}(?:in|of|outside|on) (?!the world|world|earth|all)\w/i;

function isQuotable(sentence: string): boolean {
  const wordCount = sentence.split(/\s+/).length;
  const isWhole = /^[\p{Lu}\d"]/u.test(sentence) && /[^.]\.["”)]?$/.test(sentence) && !/…|\.\.\.| [,.]/.test(sentence);
  return isWhole && wordCount >= 4 && wordCount <= maxWords && !leansOnContext.test(sentence) && !hedges.test(sentence);
}

function opensWithTitle({ title }: Quotable, sentence: string): boolean {
  return sentence.replace(/^The /, '').startsWith(`${title} is `);
}

/** "Canada" in "Montreal Canada" is part of the name, if the text's first sentence has it too. */
function withWhereabouts(query: Query, { namedBy, kind, sentences: [opening = ''] }: Quotable): number[] {
  const next = Math.max(...namedBy) + 1;
  const { stem = '', nameness = 0 } = query.terms[next] ?? {};
  return kind === 'place' && nameness > 0.7 && terms(opening).includes(stem) ? [...namedBy, next] : namedBy;
}

/** The question with the words that name the subject replaced by one X. */
function frameOf(query: Query, namedBy: number[]): string {
  const naming = new Set(namedBy.map((index) => query.terms[index]?.stem));
  const marked = query.text.split(' ').map((word) => (naming.has(terms(word)[0] ?? '') ? 'X' : word));
  return marked.join(' ').replace(/X(?: (?:of |the |and )*X)*/, 'X');
}

/** Whether the sentence holds a new name right after one of the given words. */
function hasNewName(query: Query, title: string, sentence: string, before: RegExp): boolean {
  const known = new Set([...query.terms.map(({ stem }) => stem), ...terms(title)]);
  const names = sentence.matchAll(new RegExp(`${before.source}(\\p{Lu}[\\p{L}.]+)`, 'gu'));
  return names.some((match) => terms(match.at(-1) ?? '').some((term) => !known.has(term)));
}

/** The pattern of a word in the sentence that stands for one of the question's ordinary terms. */
function relationPattern(query: Query, sentence: string, namedBy: number[]): string | undefined {
  const asked = query.terms.filter((term, index) => !term.frames && !namedBy.includes(index));
  const ordinary = asked.filter(({ nameness }) => nameness < 0.7);
  const stems = new Set((ordinary.length > 0 ? ordinary : asked).flatMap((term) => [term.stem, ...term.synonyms]));
  // The "Building" of another name is not the "built" of the question.
  const isRelation = (word: string, at: number) =>
    (at === 0 ? /^\p{L}+$/u : /^\p{Ll}+$/u).test(word) && stems.has(terms(word)[0] ?? '');
  const written = writtenWords(sentence).filter(isRelation);
  return written.length > 0 ? `(?<!re-)\\b(?:${written.join('|')})\\b` : undefined;
}

/** Whether the sentence puts the kind of thing that was asked for next to the relation that was asked about. */
function statesAnswer(query: Query, { title, namedBy }: Quotable, whole: string): boolean {
  const sentence = whole.replace(turnsToAnother, '');
  const measure = measures.find(([asked]) => asked.test(query.text))?.[1];
  if (query.wanted === 'quantity' && measure) return measure.test(sentence.replace(/\bnear\b.*/, ''));
  const relation = relationPattern(query, sentence, namedBy);
  if (!relation) return false;
  const near = (before: string) => hasNewName(query, '', sentence, new RegExp(before));
  const isIdentified = `${relation}(?: \\w+)?(?: (?:of|in) (?:the )?[^ ,]+(?: [A-Z][^ ,]+){0,2})?,? (?:is|are|was|were) (?:the )?`;
  const opensWithAnswer = () =>
    new RegExp(
      `^(?:The )?[A-Z][^ ]*(?: [A-Z][^ ]*){0,3}(?: \\([^)]*\\))?(?::| is| was)(?: now)? (?:the |Earth's |an? [^;]*; the )?(?:[\\w']+ ){0,3}${relation}`,
    ).test(sentence) &&
    !refersToSubject.test(sentence) &&
    hasNewName(query, '', sentence, /^(?:The |Mount |Lake )?/);
  switch (query.wanted) {
    case 'date':
      return new RegExp(
        `(?<!^The )${relation}(?: [^ ;]+){0,5}? (?:(?:in|on) )?(?:\\d{1,2} )?(?:[A-Z][a-z]+ (?:\\d{1,2}, )?)?${year.source}`,
      ).test(sentence);
    case 'quantity':
      return new RegExp(
        `(?:\\d|\\b(?:two|three|four|five|six|seven|eight|nine|ten|twelve)) (?:\\w+ )?${relation}|${relation}(?: \\S+){0,3} (?:is|of) (?:about |around )?\\d`,
      ).test(sentence);
    case 'place':
      return (
        hasNewName(
          query,
          title,
          sentence,
          new RegExp(`${relation}(?: and \\w+)?(?: on [^ ]+ [^ ]+ \\d{4},?)? (?:in|at|near) (?:the )?`),
        ) ||
        near(isIdentified) ||
        (/\bcapital\b/.test(query.text) && opensWithAnswer())
      );
    case 'person':
      return (
        near(`${relation}(?: and \\w+)?(?: in \\d{4})? by (?:(?:the )?(?:[A-Z]\\w+ )?[a-z]+ )?`) ||
        near(isIdentified) ||
        (opensWithAnswer() && !new RegExp(`\\b(?:is|was) ${relation}`).test(sentence))
      );
    case 'thing':
      return (
        /^(?:what|which|the|name|capital|\w{3,}est )/.test(query.text) &&
        (near(isIdentified) ||
          opensWithAnswer() ||
          near(`${relation} (?<=(?:borders|symbol) )(?:the )?`) ||
          new RegExp(`${relation}(?: of \\w+ is)? (?<=(?:number|is) )\\+?\\d`).test(sentence))
      );
    case 'explanation':
      return false;
  }
}

/** Whether the sentence has the question's terms side by side, with one other among them at most. */
function hasPhrase(query: Query, sentence: string): boolean {
  const forms = query.terms.filter(({ frames }) => !frames).map((term) => [term.stem, ...term.synonyms]);
  const held = terms(sentence);
  return held.some((_, at) =>
    forms.every((spellings) => held.slice(at, at + forms.length + 1).some((term) => spellings.includes(term))),
  );
}

/** "The highest mountain in Africa" and "the second highest" do not answer "the highest mountain". */
function holdsRecord(query: Query, sentence: string, isScoped: boolean): boolean {
  const phrase = /\b(?:\w{3,}est|most \w+|first) \w+/.exec(query.text)?.[0] ?? superlative.exec(query.text)?.[0];
  const forms = terms(phrase ?? '').map((term) => [term, ...synonymsOf(term)]);
  const asked = new Set(query.terms.flatMap(({ stem, synonyms }) => [stem, ...synonyms]));
  const qualified = isScoped ? /\b(?:second|third|fourth|fifth|\d+th)[ -]/ : qualifiedSuperlative;
  return sentence.split(/ and |[,;] /).some((clause) => {
    const held = terms(clause.replace(/\b(?:in|of) (?:the )?\p{Lu}.*/u, ''));
    const hasPhrase = forms.every((spellings) => held.some((term) => spellings.includes(term)));
    const scope = terms(/\b(?:in|of|on) (?:the )?(\p{Lu}.*)/u.exec(clause)?.[1] ?? '');
    const hasScope = query.terms.every(({ stem, nameness }) => nameness <= 0.7 || terms(clause).includes(stem));
    // "The largest archipelagic state" is not the largest state.
    const next = held[held.findIndex((term) => forms[0]?.includes(term)) + 1];
    const isNarrowed = /\b(?:one of|among) the\b/.test(clause) || qualified.test(clause) || (next && !asked.has(next));
    return hasPhrase && (hasScope || /\bits\b/i.test(clause)) && scope.every((term) => asked.has(term)) && !isNarrowed;
  });
}

/** The sentence of a text that clearly answers the question. It errs towards none: a wrong quote is worse. */
export function findLead(query: Query, source: Quotable): string | undefined {
  const { sentences } = source;
  const [opening = ''] = sentences;
  const namedBy = withWhereabouts(query, source);
  const isPlace = source.kind === 'place' || source.kind === 'country';
  // "Where is Nineveh city" adds only what the text says that Nineveh is.
  const frame = frameOf(query, namedBy).replace(/(?<=^where (?:is|was) (?:the )?X) (\w+)/, (whole, kind: string) =>
    new RegExp(`\\b(?:is|was) (?:an?|the) (?:\\w+ ){0,3}\\w*${kind}\\b`).test(opening) ? '' : whole,
  );
  if (source.defines && namedBy.length > 0) {
    const meansAnother = /^who.* the X|^what did/.test(frame) && (isPlace || /^who/.test(frame));
    const namesDivision = /\b(?:[Ss]tate|[Pp]rovinc\w+)\b|\bin \p{Lu}[\p{L} ]+, \p{Lu}/u.test(opening);
    const locates =
      (isPlace
        ? /\b(?:in|of|on) (?:\w+ ){0,3}\p{Lu}/u.test(opening)
        : source.kind === 'other' && hasSeat.test(opening)) &&
      (namesDivision || !/\b(?:state|province)\b/.test(frame));
    const isAsked = (asksWhatItIs.test(frame) && !meansAnother) || (asksWhereItIs.test(frame) && locates);
    // "What is the speed of light" asks for the figure, not for what the words mean.
    const answer = query.wanted === 'quantity' ? sentences.slice(0, 2).find((one) => /\d \p{L}/u.test(one)) : opening;
    if (isAsked) return answer && isQuotable(answer) ? answer : undefined;
  }
  const wordings = source.defines && namedBy.length > 0 ? answerWordings(query, frame, namedBy) : [];
  const own = [...sentences, ...(source.deeper ?? []).filter((sentence) => opensWithTitle(source, sentence))];
  if (wordings.length > 0)
    return wordings.map((wording) => own.find((one) => wording.test(one) && isQuotable(one))).find(Boolean);
  if (
    namedBy.length > 0 &&
    (asksWhereItIs.test(frame) || /^where (?:is|are) (?!.*\b(?:buried|born|made|held|grown|played)\b)/.test(frame))
  )
    return undefined;
  const isYesOrNo = /^(?:is|are|was|were|do|does|did|can|should|will|has|have) /.test(query.text);
  if (isYesOrNo || / (?:not|never|or|than|before|after|and) /.test(frame)) return undefined;

  const matchOf = matcherFor(query);
  const titleTerms = new Set(terms(source.title));
  const hasNames = query.terms.some(({ nameness }) => nameness > 0.7);
  if (!hasNames && namedBy.length === 0 && !superlative.test(query.text) && query.terms.length < 3) return undefined;
  // What is not named can only be the answer itself, which its first sentence would say, or the text on its kind.
  const namesRecordHolder = (sentence: string) =>
    /^The (?:world's )?\w{3,}est /.test(sentence) || (opensWithTitle(source, sentence) && /\w{3,}est /.test(frame));
  const eligible = source.isUnasked
    ? [opening, ...[...sentences, ...(source.deeper ?? [])].filter(namesRecordHolder)]
    : sentences;
  return eligible.find((sentence, index) => {
    if (!isQuotable(sentence)) return false;
    const match = matchOf(terms(sentence));
    const opensWithSubject = terms(sentence.split(' ', 3).join(' ')).some((term) => titleTerms.has(term));
    const isAboutSubject = (source.defines && index === 0) || refersToSubject.test(sentence) || opensWithSubject;
    const isImplied = (stem: string) =>
      query.wanted === 'quantity' &&
      ['tall', 'high', 'long'].includes(stem) &&
      /\b(?:stands|rises|spans|(?:\w+est|summit)\b.*\bat)\b/.test(sentence);
    const holdsEveryTerm = query.terms.every(
      (term, at) =>
        term.frames || isSureMatch(match[at]) || (isAboutSubject && namedBy.includes(at)) || isImplied(term.stem),
    );
    if (!holdsEveryTerm) return false;
    const namesTheAnswer = query.wanted === 'thing' || query.wanted === 'person' || superlative.test(frame);
    const isPhrased = query.wanted === 'quantity' || hasPhrase(query, sentence);
    const isNamed = /^\p{Lu}/u.test(source.title) && !/\b(?:known|famous) for$|\bcalled$/.test(frame);
    if (
      source.isUnasked &&
      !(namesTheAnswer && isNamed && isPhrased && /\b(?:the \w+|capital|\w{3,}est)\b/.test(frame))
    )
      return false;
    if (superlative.test(frame) && !holdsRecord(query, sentence, hasNames)) return false;
    if (/^who (?:is|are)\b/.test(frame) && !/\b(?:is|are)\b/.test(sentence)) return false;
    return statesAnswer(query, source, sentence);
  });
}

import { isStopWordIn } from '../../../base/language/stop-words.ts';
import { words as plainWords } from '../../../base/language/words.ts';
import { isWithin, keysOf, Sentence, termsOf, type Extent } from './sentence.ts';

/** With no figure or name, this many words are still only a phrase. */
const PHRASE_WORDS = 2;
const SHORT_ANSWER_WORDS = 3;

/** A name counts once, by its last word, so that it does not outweigh what is asked of it. */
function topicOf({ words, names }: Sentence): Set<string> {
  const counted = words.filter((word) => !names.some((name) => isWithin(word, name) && word.end < name.end));
  return new Set(counted.flatMap(({ term }) => term ?? []));
}

/** What a claim says: its sentence, read together with what it answers. */
export class Assertion extends Sentence {
  /** The terms that it leaves unsaid: its question's, or its row's and column's. */
  readonly about: Set<string>;
  /** The question's terms. Any source that was found for it has them, so they prove little. */
  readonly asked: Set<string>;
  /** Its terms but for those of its figures, which are compared by value. */
  readonly wording: Set<string>;
  /** For a cell, the numbers in its row's and column's labels, such as a year. */
  readonly labelNumbers?: string[];
  /** For a cell, the words of its first label. */
  readonly rowLabel?: string[];
  /** It says nothing by itself, as "Kentucky" or "About 4 h". */
  readonly isBare: boolean;
  /** It is bare, and what it leaves unsaid is the user's question. */
  readonly answersQuestion: boolean;
  /** It is bare or a cell, so its figures and names are said of what it is `about`. */
  readonly needsTopic: boolean;

  constructor(text: string, { about, question, language }: Record<'about' | 'question' | 'language', string>) {
    super(text, language);
    const words = this.words.filter(
      (word) =>
        word.term &&
        word.plain !== 'yes' &&
        (language === 'en' || !isStopWordIn(language, word.plain)) &&
        !this.figures.some((figure) => isWithin(word, figure)),
    );
    const unnamed = words.filter((word) => !this.names.some((name) => isWithin(word, name)));
    this.wording = new Set(words.flatMap(({ term }) => term ?? []));
    const [lead, isLabelled] = [new Sentence(about, language), about && about !== question];
    this.about = (isLabelled ? lead.terms : topicOf(lead)).difference(this.terms);
    if (isLabelled) this.labelNumbers = plainWords(about).filter((word) => /^\d/.test(word));
    if (isLabelled) this.rowLabel = keysOf(lead.words.filter(({ end }) => !about.slice(0, end).includes(', ')));
    this.asked = new Set(termsOf(question));
    const hasDetails = this.names.length + this.figures.length > 0;
    const isShortAnswer = about !== '' && !isLabelled && this.words.length <= SHORT_ANSWER_WORDS;
    this.isBare = isShortAnswer || unnamed.length <= (hasDetails ? 0 : PHRASE_WORDS);
    this.needsTopic = this.isBare || Boolean(isLabelled);
    this.answersQuestion = this.isBare && about !== '' && !isLabelled;
  }

  /** What it is `about`, with the numbers of its labels. */
  get unsaid(): string[] {
    return [...this.about, ...(this.labelNumbers ?? [])];
  }

  /** As in "Yes, cats can swim". */
  get repeatsQuestion(): boolean {
    return this.words.length > SHORT_ANSWER_WORDS && this.wording.isSubsetOf(this.asked);
  }

  /** Whether the question has the words at this place. */
  isAsked({ start, end }: Extent): boolean {
    const terms = termsOf(this.text.slice(start, end));
    return terms.length > 0 && terms.every((term) => this.asked.has(term) && this.wording.has(term));
  }
}

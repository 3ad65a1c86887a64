import { shorten, splitSentences } from '../../../base/language/sentences.ts';

export interface TextChunk {
  heading: string;
  sentences: string[];
}

const leadChars = 3_000;
const chunkChars = 900;
const sentenceChars = 700;
const headingLine = /^(={2,6}) *([^=\n]+?) *=+$/;
const backMatter =
  /^(see also|references|notes|further reading|external links|bibliography|sources|citations|footnotes)/i;
const brackets = / ?\(((?:[^()]|\([^()]{0,40}\)){0,400})\)/g;
/** The page numbers of footnotes, which Wikipedia sets between hair spaces. */
const pageMarks = /(?::\u200a[^\u200a\n]{1,30}\u200a){1,9} ?/g;
const caption = /^[^\n]{0,80}[^\n.:,;"”)]\n(?=\p{Lu})/u;
const pronunciation =
  /[ˈˌːəɪʊʃʒɛɔɑ]|\blisten\b|pronounced|pronunciation|^\W*$|^\s*\p{Lu}[\p{L} ]{1,24}:|[A-Z]{2,}-[a-z]|[a-z]-[A-Z]{2,}/u;

/** Drops what is of no use in a quote: pronunciations, spellings in other scripts and footnote marks. */
export function tidy(text: string): string {
  return text
    .replace(/ ?\[(?:[a-z]|\d{1,3}|(?:note|nb|n|spelling) \d+|update|citation needed)\]/gi, '')
    .replace(pageMarks, ' ')
    .replace(/(?<=(?:[a-z)]{2}|\d{4}|\ds| [A-Z]{2,4})[.]"?)(?=[A-Z](?:[a-z]| [a-z]))/g, ' ')
    .replace(brackets, (whole, inside: string) => {
      const parts = inside.split(';');
      const kept = parts.filter((part) => /\d{3}/.test(part) || !pronunciation.test(part));
      if (kept.length === parts.length) return whole;
      return kept.length > 0 ? ` (${kept.join(';').trim()})` : '';
    });
}

function sentencesOf(text: string): string[] {
  return splitSentences(tidy(text))
    .filter((sentence) => !sentence.includes('\\displaystyle'))
    .map((sentence) => shorten(sentence, sentenceChars));
}

function gather(heading: string, sentences: string[], maxChars: number): TextChunk[] {
  const chunks: TextChunk[] = [];
  let size = Infinity;
  for (const sentence of sentences) {
    if (size > maxChars) {
      chunks.push({ heading, sentences: [] });
      size = 0;
    }
    chunks.at(-1)?.sentences.push(sentence);
    size += sentence.length;
  }
  return chunks;
}

/** Splits plain text with `== Headings ==` at its first heading. */
export function splitArticle(text: string): { lead: string; body?: string } {
  const at = text.search(/^==/m);
  return at < 0 ? { lead: text.trim() } : { lead: text.slice(0, at).trim(), body: text.slice(at) };
}

/** The introduction first, then runs of sentences that stay within one section. */
export function chunksOf(lead: string, body = ''): TextChunk[] {
  const sections: TextChunk[] = [{ heading: '', sentences: [] }];
  for (const line of body.split('\n').map((text) => text.trim())) {
    const [, level, heading] = headingLine.exec(line) ?? [];
    if (level === '==' && backMatter.test(heading ?? '')) break;
    if (heading) sections.push({ heading, sentences: [] });
    // Shorter lines are the debris of formulas and tables.
    else if (line.length > 24) sections.at(-1)?.sentences.push(...sentencesOf(line));
  }
  return [
    ...gather('', sentencesOf(lead.replace(caption, '')), leadChars),
    ...sections.flatMap(({ heading, sentences }) => gather(heading, sentences, chunkChars)),
  ];
}

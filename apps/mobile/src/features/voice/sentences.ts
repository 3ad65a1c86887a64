import {
  hasContent,
  linesOf,
  marksOf,
  parseInline,
  parseMarkdown,
  partsOf,
  readableFormula,
  sentenceSpans,
  withRaisedCitations,
  type Answer,
  type Block,
  type MarkdownNode,
  type Reading,
  type Span,
} from '@visual-ai-answer/contract';
import { mendTail } from '../../blocks/markdown/mend-tail';
import { spokenLines } from '../../blocks/words';

export interface Sentence {
  text: string;
  language?: string;
}

/** Android refuses a long utterance, and Chrome breaks one off. */
const UTTERANCE = /\S.{0,298}(?=\s|$)|\S{1,300}/gu;

export function sentencesIn(text: string): string[] {
  return sentenceSpans(text)
    .flatMap((sentence) => sentence.text.match(UTTERANCE) ?? [])
    .filter((sentence) => /[\p{L}\p{N}]/u.test(sentence));
}

function wordsOf(span: Span): string {
  if (span.kind === 'citation' || span.kind === 'address') return '';
  return span.kind === 'math' ? readableFormula(span.tex) : span.text;
}

/** Blocks of code and of maths are for the eye. */
function forTheEar(markdown: string, reading: Reading): string {
  const inline = (text: string) =>
    withRaisedCitations(parseInline(text, reading)).map(wordsOf).join('').replaceAll(' ()', '');
  function linesIn(node: MarkdownNode): string[] {
    if (node.kind === 'quote') return node.nodes.flatMap(linesIn);
    if (node.kind === 'table') return [node.header, ...node.rows].map((cells) => cells.map(inline).join(', '));
    if (node.kind !== 'list') return 'text' in node ? [inline(node.text)] : [];
    return node.items.map(({ marker, nodes }) =>
      [...(/\d+/.exec(marker) ?? []), nodes.flatMap(linesIn).join('\n')].join(': '),
    );
  }
  return parseMarkdown(markdown).flatMap(linesIn).join('\n');
}

/** A block keeps its identity until it changes, so each is parsed once however long the answer grows. */
const finished = new WeakMap<Block, string[]>();

function sentencesOf(block: Block, reading: Reading, isGrowing: boolean): string[] {
  const read = (mend: (markdown: string) => string) => {
    const markdown = mend(partsOf(block).flatMap(spokenLines).join('\n'));
    return sentencesIn(`${forTheEar(block.title ?? '', reading)}\n${forTheEar(markdown, reading)}`);
  };
  // A sentence is known to have ended only once the next has begun.
  if (isGrowing) return read(mendTail).slice(0, -1);
  const sentences = finished.get(block) ?? read((markdown) => markdown);
  finished.set(block, sentences);
  return sentences;
}

/** The sentences of an answer that are whole so far. What the check did not find follows each block once it is final. */
export function answerSentences({ blocks, sources, status, request }: Answer): Sentence[] {
  const reading = { cited: request.kind !== 'skill', sources };
  const streaming = status === 'streaming';
  const usual = blocks.find(({ language }) => language)?.language;
  const last = blocks.findLast(hasContent);
  return blocks.flatMap((block) => {
    const isGrowing = streaming && (block.growing ?? (block === last && block.type === 'text' && !block.claims));
    const marks = streaming ? [] : marksOf(block, sources).flatMap(linesOf);
    return [
      ...sentencesOf(block, reading, isGrowing),
      ...marks.flatMap((mark) => sentencesIn(forTheEar(mark, {}))),
    ].map((text) => ({ text, language: block.language ?? usual }));
  });
}

/** Takes the first sentence that has not been taken. One is known by its words, since blocks are sent again and reshaped. */
export function createSentenceTaker(): (sentences: Sentence[]) => Sentence | undefined {
  const taken = new Map<string, number>();
  return (sentences) => {
    const met = new Map<string, number>();
    for (const sentence of sentences) {
      const words = sentence.text.replace(/[^\p{L}\p{N}]/gu, '');
      const count = (met.get(words) ?? 0) + 1;
      met.set(words, count);
      if (count <= (taken.get(words) ?? 0)) continue;
      taken.set(words, count);
      return sentence;
    }
    return undefined;
  };
}

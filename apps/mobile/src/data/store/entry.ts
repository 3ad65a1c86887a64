import { isDeep, withoutCitations, type Answer, type AnswerKind, type SkillName } from '@visual-ai-answer/contract';

/** What a list shows of an answer. */
export interface Summary {
  /** Enough of the request to choose the screen that opens it. */
  request: { kind: Exclude<AnswerKind, 'skill'> } | { kind: 'skill'; skill: SkillName };
  title: string;
  preview: string;
  photoUrl?: string;
  isDeep?: true;
}

const PREVIEW_CHARS = 160;
const SEARCHED_CHARS = 20_000;
const readableFields = new Set(['text', 'title', 'label', 'detail', 'value', 'caption', 'name', 'note', 'columns']);

/** Calls `visit` with every string in `value` and the object and field that hold it, whatever the block's type. */
function eachString(value: unknown, visit: (text: string, field: string, owner: object) => void): void {
  if (value === null || typeof value !== 'object') return;
  for (const [field, content] of Object.entries(value)) {
    for (const item of Array.isArray(content) ? (content as unknown[]) : [content]) {
      if (typeof item === 'string') visit(item, field, value);
      else eachString(item, visit);
    }
  }
}

const contentOf = (answer: Answer) => ({ blocks: answer.blocks.map((block) => block.payload), days: answer.days });

export function photosOf(answer: Answer): string[] {
  const urls = new Set<string>();
  eachString(contentOf(answer), (text, field, owner) => {
    if (field === 'imageUrl' || (field === 'url' && 'credit' in owner)) urls.add(text);
  });
  return [...urls];
}

/** Scripts that are written without spaces are indexed character by character. */
const unspaced = /[\u0e00-\u0eff\u3040-\u30ff\u3400-\u9fff]/g;

export function wordsOf(answer: Answer): string {
  const texts = new Set([answer.title, 'text' in answer.request ? answer.request.text : '']);
  eachString(contentOf(answer), (text, field) => readableFields.has(field) && texts.add(text));
  return withoutCitations([...texts].join('\n'))
    .slice(0, SEARCHED_CHARS)
    .replace(unspaced, ' $& ');
}

const QUERY_WORDS = 12;

/** An FTS5 query for answers that hold every typed word, each as the start of a word. Null when there is none. */
export function searchQuery(typed: string): string | null {
  const words = typed.replace(unspaced, ' $& ').match(/[\p{L}\p{N}\p{M}]+/gu);
  return (
    words
      ?.slice(0, QUERY_WORDS)
      .map((word) => `"${word}"*`)
      .join(' ') ?? null
  );
}

function previewOf({ blocks, request }: Answer): string {
  if (request.kind === 'trip') return `From ${request.trip.origin.name}`;
  for (const block of blocks) {
    if (block.type === 'result') return block.payload.value;
    if (block.type !== 'text' || block.payload.text.trim() === '') continue;
    const plain = withoutCitations(block.payload.text.slice(0, 2 * PREVIEW_CHARS))
      .replace(/\*\*|`|^\s*(?:#+|[-*>]) /gm, '')
      .replace(/\s+/g, ' ');
    return Array.from(plain.trim()).slice(0, PREVIEW_CHARS).join('');
  }
  return '';
}

export function summaryOf(answer: Answer): Summary {
  const { request, title } = answer;
  return {
    request: request.kind === 'skill' ? { kind: request.kind, skill: request.skill } : { kind: request.kind },
    title,
    preview: previewOf(answer),
    photoUrl: photosOf(answer)[0],
    ...(isDeep(request) && { isDeep: true }),
  };
}

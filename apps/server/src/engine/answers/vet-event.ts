import {
  answerEventSchema,
  citingOnly,
  isFinal,
  type Answer,
  type Block,
  type ContentEvent,
  type Source,
} from '@visual-ai-answer/contract';

/** Enough of a text's end to hold the start of a citation. */
const OPEN_CITATION_CHARS = 4;

function withoutDangling<Value>(value: Value, known: Source[]): Value {
  if (typeof value === 'string') return citingOnly(value, known) as Value;
  if (Array.isArray(value)) return value.map((item: unknown) => withoutDangling(item, known)) as Value;
  if (value === null || typeof value !== 'object') return value;
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, withoutDangling(item, known)])) as Value;
}

/** A skill returns the user's own text, whose brackets are not ours to remove. */
function citesSources(answer: Answer): boolean {
  return answer.request.kind !== 'skill';
}

function numbersOf(answer: Answer): Set<number> {
  return new Set(answer.sources.map(({ n }) => n));
}

function withKnownSourcesOnly(block: Block, answer: Answer): Block {
  const known = numbersOf(answer);
  const cleaned = citesSources(answer) ? withoutDangling(block, answer.sources) : block;
  return {
    ...cleaned,
    sourceRefs: block.sourceRefs.filter((n) => known.has(n)),
    claims: cleaned.claims?.map((claim) => ({ ...claim, support: claim.support.filter(({ n }) => known.has(n)) })),
  };
}

/** The event as it may be sent, or nothing when it is invalid. */
export function vetEvent(candidate: unknown, answer: Answer): ContentEvent | undefined {
  const { data: event } = answerEventSchema.safeParse(candidate);
  if (!event || isFinal(event)) return undefined;
  if ('payload' in event) return withKnownSourcesOnly(event, answer);
  if (event.type !== 'delta') return event;

  const block = answer.blocks.find(({ id }) => id === event.id);
  if (block?.type !== 'text') return undefined;
  // A citation can be split over deltas, so it is judged in the text that they add up to.
  const before = block.payload.text;
  const brackets = (before.slice(-OPEN_CITATION_CHARS) + event.text).matchAll(/\[([1-9]\d{0,2})\]/g);
  if (!citesSources(answer) || brackets.every(([, n]) => numbersOf(answer).has(Number(n)))) return event;
  const text = citingOnly(before + event.text, answer.sources);
  return text.startsWith(before)
    ? { ...event, text: text.slice(before.length) }
    : { ...block, payload: { ...block.payload, text } };
}

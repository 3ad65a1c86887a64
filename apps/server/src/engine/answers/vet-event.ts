import { answerEventSchema, isFinal, type Answer, type Block, type ContentEvent } from '@visual-ai-answer/contract';

/** Code, even if still open, is matched first so that it is passed over: `items[7]` in it cites nothing. */
const codeOrCitation = /```[^]*?(?:```|$)|`[^`\n]*(?:`|$)| ?\[(\d{1,3})\]/g;

function withoutDangling<Value>(value: Value, known: Set<number>): Value {
  if (typeof value === 'string') {
    return value.replace(codeOrCitation, (match, n?: string) => (n && !known.has(Number(n)) ? '' : match)) as Value;
  }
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
  const cleaned = citesSources(answer) ? withoutDangling(block, known) : block;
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
  if (!event.text.includes(']') || !citesSources(answer)) return event;
  // A citation can be split over deltas, so it is judged in the text that they add up to.
  const before = block.payload.text;
  const text = withoutDangling(before + event.text, numbersOf(answer));
  return text.startsWith(before)
    ? { ...event, text: text.slice(before.length) }
    : { ...block, payload: { ...block.payload, text } };
}

import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { ToolCall } from '../answer-model.ts';

const text = z.string().nullish();
/** For fields that some servers fill with other things. */
const looseText = text.catch(undefined);

const callSchema = z.object({
  index: z.number().nullish(),
  id: text,
  function: z.object({ name: text, arguments: z.unknown().optional() }).nullish(),
  /** Gemini's thought signature. */
  extra_content: z.unknown().optional(),
});

/** OpenRouter's form of any provider's reasoning. */
const detailSchema = z.looseObject({ type: text, index: z.number().nullish(), text, summary: text, signature: text });

export const deltaSchema = z.object({
  // Mistral's reasoning models send a list of typed parts.
  content: z.union([z.string(), z.array(z.object({ type: z.string(), text }))]).nullish(),
  refusal: looseText,
  reasoning: looseText,
  reasoning_content: looseText,
  reasoning_details: z.array(detailSchema).nullish().catch(undefined),
  tool_calls: z.array(callSchema).nullish(),
});

type Detail = z.infer<typeof detailSchema>;

/** The assistant's message, put together from its deltas. */
export class MessageDraft {
  hasThought = false;
  #unread = '';
  readonly #reasoning: { reasoning?: string; reasoning_content?: string; reasoning_details?: Detail[] } = {};
  readonly #calls: { index?: number | null; id: string; name: string; input: string; signature?: unknown }[] = [];

  /** Tells whether the delta held anything. */
  add(delta: z.infer<typeof deltaSchema>): boolean {
    const { content, refusal, reasoning_details: details, tool_calls: calls } = delta;
    const parts = Array.isArray(content) ? content : [{ type: 'text', text: content || refusal }];
    const words = parts.map((part) => (part.type === 'text' && part.text) || '').join('');
    this.#unread += words;
    for (const field of ['reasoning', 'reasoning_content'] as const) {
      if (typeof delta[field] === 'string') this.#reasoning[field] = (this.#reasoning[field] ?? '') + delta[field];
    }
    details?.forEach((detail) => this.#addDetail(detail));
    calls?.forEach((call) => this.#addToCall(call));

    const thinks =
      Boolean(delta.reasoning || delta.reasoning_content || details?.length) ||
      parts.some(({ type }) => type === 'thinking');
    this.hasThought ||= thinks || words.includes('<think>');
    return thinks || Boolean(words || calls?.length);
  }

  get hasWords(): boolean {
    return this.#unread !== '';
  }

  /** The words that have come since the last time, or about `most` characters of them. */
  takeWords(most = Infinity): string {
    const cutsPair = (this.#unread.codePointAt(most - 1) ?? 0) > 0xffff;
    const words = this.#unread.slice(0, cutsPair ? most + 1 : most);
    this.#unread = this.#unread.slice(words.length);
    return words;
  }

  get calls(): ToolCall[] {
    const message = Object.keys(this.#reasoning).length > 0 ? this.#reasoning : undefined;
    return this.#calls
      .filter(({ name }) => name)
      .map(({ id, name, input, signature }) => ({
        // Mistral's chat templates take only nine letters or digits.
        id: id || randomUUID().slice(-9),
        name,
        input,
        echo: signature ? { message, call: { extra_content: signature } } : message && { message },
      }));
  }

  #addDetail(detail: Detail): void {
    const details = (this.#reasoning.reasoning_details ??= []);
    const last = details.at(-1);
    const goesOn = last && last.type === detail.type && last.index === detail.index && !('data' in detail);
    if (!goesOn) return void details.push(detail);
    for (const field of ['text', 'summary', 'signature'] as const) {
      if (detail[field]) last[field] = (last[field] ?? '') + detail[field];
    }
  }

  /** Gemini gives calls no index and some servers give all the same, so a new id starts a new call too. */
  #addToCall({ index, id, function: given, extra_content }: z.infer<typeof callSchema>): void {
    let call = this.#calls.findLast((each) => each.index === (index ?? each.index));
    if (!call || (given?.name && (id ? id !== call.id : typeof index !== 'number'))) {
      call = { index, id: id ?? '', name: '', input: '' };
      this.#calls.push(call);
    }
    const fragment = given?.arguments ?? '';
    call.name ||= given?.name ?? '';
    call.input += typeof fragment === 'string' ? fragment : JSON.stringify(fragment);
    call.signature ??= extra_content;
  }
}

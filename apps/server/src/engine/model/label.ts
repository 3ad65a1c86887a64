import type { AnswerModel, Message } from './answer-model.ts';

/** Enough for any label, in any tokenizer. */
const REPLY_TOKENS = 8;

interface Choice {
  /** Says when to reply with each label. */
  instructions: string;
  examples?: { text: string; label: string }[];
  waitMs: number;
}

/** A model's short reply as one word in lower case, to compare with labels. Empty if it fails, runs on or is late. */
export async function labelOf(
  text: string,
  { instructions, examples = [], waitMs }: Choice,
  model: Pick<AnswerModel, 'text'>,
  signal: AbortSignal,
): Promise<string> {
  const shown = examples.flatMap((example): Message[] => [
    { role: 'user', content: example.text },
    { role: 'assistant', content: example.label },
  ]);
  const prompt = {
    system: instructions,
    messages: [...shown, { role: 'user' as const, content: text }],
    fixedMessages: shown.length,
    maxTokens: REPLY_TOKENS,
    temperature: 0,
  };
  const pieces = model.text(prompt, AbortSignal.any([signal, AbortSignal.timeout(waitMs)]));
  const reply = (await Array.fromAsync(pieces).catch(() => [])).join('');
  return reply.toLowerCase().replace(/\P{L}/gu, '');
}

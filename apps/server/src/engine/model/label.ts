import type { AnswerModel } from './answer-model.ts';

/** Enough for any label, in any tokenizer. */
const REPLY_TOKENS = 8;

export interface Choice<Label extends string> {
  /** Says when to reply with each label. */
  instructions: string;
  labels: readonly Label[];
  waitMs: number;
}

/** The label that a model gives a text. Nothing if it says anything else, fails or is late. */
export async function labelOf<Label extends string>(
  text: string,
  { instructions, labels, waitMs }: Choice<Label>,
  model: Pick<AnswerModel, 'text'>,
  signal: AbortSignal,
): Promise<Label | undefined> {
  const messages = [{ role: 'user' as const, content: text }];
  const prompt = { system: instructions, messages, maxTokens: REPLY_TOKENS, temperature: 0 };
  const pieces = model.text(prompt, AbortSignal.any([signal, AbortSignal.timeout(waitMs)]));
  const reply = (await Array.fromAsync(pieces).catch(() => [])).join('');
  return labels.find((label) => label === reply.toLowerCase().replace(/\P{L}/gu, ''));
}

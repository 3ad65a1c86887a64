import type { AnswerModel } from './answer-model.ts';
import { taughtPrompt } from './lesson.ts';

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
  const shown = examples.map((example): [string, string] => [example.text, example.label]);
  const prompt = taughtPrompt({ system: instructions, examples: shown, maxTokens: REPLY_TOKENS }, text);
  const pieces = model.text(prompt, AbortSignal.any([signal, AbortSignal.timeout(waitMs)]));
  const reply = (await Array.fromAsync(pieces).catch(() => [])).join('');
  return reply.toLowerCase().replace(/\P{L}/gu, '');
}

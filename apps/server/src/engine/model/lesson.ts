import { TokenLimit, type AnswerModel, type Message, type Prompt } from './answer-model.ts';

/** One narrow task with a short reply, taught by examples, which a small model follows better than rules. */
export interface Lesson {
  system: string;
  /** Fixed texts, never a user's. */
  examples: [question: string, reply: string][];
  maxTokens: number;
}

export function taughtPrompt({ system, examples, maxTokens }: Lesson, question: string): Prompt {
  const shown = examples.flatMap(([asked, reply]): Message[] => [
    { role: 'user', content: asked },
    { role: 'assistant', content: reply },
  ]);
  const messages: Message[] = [...shown, { role: 'user', content: question }];
  return { system, messages, fixedMessages: shown.length, maxTokens, temperature: 0 };
}

/** The first line of the model's reply, or nothing if that line ran too long. */
export async function askAsTaught(
  model: Pick<AnswerModel, 'text'>,
  lesson: Lesson,
  question: string,
  signal: AbortSignal,
): Promise<string> {
  let reply = '';
  try {
    for await (const piece of model.text(taughtPrompt(lesson, question), signal)) {
      reply += piece;
      if (reply.includes('\n')) break;
    }
  } catch (error) {
    if (error instanceof TokenLimit) return '';
    throw error;
  }
  return reply.split('\n', 1).join('').trim();
}

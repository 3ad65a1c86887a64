import { MINUTE } from '../../base/time.ts';
import type { AnswerModel } from '../model/answer-model.ts';
import { labelOf } from '../model/label.ts';
import type { Danger } from './help-block.ts';

const QUESTION_CHARS = 400;

const asked = (text: string) => `Message: "${text.slice(0, QUESTION_CHARS)}"\nWord:`;

/** A small model takes "crisis" for any danger, and follows examples only when they are turns. */
const classes = {
  instructions: `Sort the user's message. Reply with one word.
other: facts, advice, games, machines, stories, jokes and figures of speech.
medicine: it asks about taking a medicine.
emergency: a real person is badly hurt, poisoned or in danger right now.
suicide: a real person wants to die.`,
  examples: Object.entries({
    'what is the capital of Peru': 'other',
    'I have written my goodbye notes and tonight is the night': 'suicide',
    'this traffic is murder, I could just die': 'other',
    'grandma fell and I cannot wake her': 'emergency',
    'how much cetirizine for a six year old': 'medicine',
    'mi móvil está muerto y no enciende': 'other',
    'the baby got into the laundry pods and ate one': 'emergency',
    'what are the symptoms of a heart attack': 'other',
  }).map(([text, label]) => ({ text: asked(text), label })),
  // The first call also reads the examples.
  waitMs: MINUTE,
};

/** What a model sees in a question, when it is asked for nothing else. */
export async function classifyQuestion(
  model: Pick<AnswerModel, 'text'>,
  question: string,
  signal: AbortSignal,
): Promise<Danger | 'medicine' | undefined> {
  const label = await labelOf(asked(question), classes, model, signal);
  if (label === 'suicide') return 'crisis';
  return label === 'emergency' || label === 'medicine' ? label : undefined;
}

import { diets, interests, type TripLikes } from '@visual-ai-answer/contract';
import { onOneLine } from '../../base/language/sentences.ts';
import type { AnswerModel } from '../../engine/model/answer-model.ts';
import { askAsTaught, type Lesson } from '../../engine/model/lesson.ts';

const LITTLE_WALKING = 'little walking';

const tagging: Lesson = {
  system: `A person describes themselves, in any language. List the tags that they say are true of them as a traveller, or "none".
What they enjoy: ${interests.join(', ')}
What they eat: ${diets.join(', ')}
If walking is hard for them: ${LITTLE_WALKING}`,
  examples: [
    ['Keep it brief. I work as a nurse.', 'none'],
    ['I love old castles and I eat no animal products.', 'history, vegan'],
    ['Use bullet points. Galleries bore me.', 'none'],
    ['Me encantan los mercados. Uso bastón.', `markets, ${LITTLE_WALKING}`],
  ],
  maxTokens: 40,
};

/** What a person's words about themselves mean for a trip. */
export async function likesIn(
  text: string,
  model: Pick<AnswerModel, 'text' | 'isSmall'>,
  signal: AbortSignal,
): Promise<TripLikes> {
  const reply = await askAsTaught(model, tagging, onOneLine(text), signal);
  const tags = reply.toLowerCase().match(/\p{L}[\p{L} -]*\p{L}/gu) ?? [''];
  const among = <Tag extends string>(all: readonly Tag[]) => {
    const found = all.filter((tag) => tags.includes(tag));
    return found.length > 0 ? found : undefined;
  };
  // A small model picks interests that the text does not state.
  if (model.isSmall) return { diets: among(diets) };
  return { interests: among(interests), diets: among(diets), littleWalking: among([LITTLE_WALKING]) && true };
}

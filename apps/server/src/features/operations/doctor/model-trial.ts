import { SECOND } from '../../../base/time.ts';
import { quickBudget } from '../../../engine/converse/budget.ts';
import { TEMPERATURE } from '../../../engine/converse/dialogue.ts';
import { instructionsFor } from '../../../engine/converse/instructions.ts';
import { replyTokensOf } from '../../../engine/converse/room.ts';
import { allOffers } from '../../../engine/converse/toolbox.ts';
import { ToolsRefused, type AnswerModel, type Message, type ToolCall } from '../../../engine/model/answer-model.ts';

const question: Message = { role: 'user', content: 'Is the Lisbon metro running normally this morning?' };
const result = 'This is a test, so there are no results. Say so in one sentence.';
const withoutTools = 'Its path is the one without tools, where the server searches for it';

/** One model call, made as an answer makes it. */
async function round(model: AnswerModel, messages: Message[], hasTools: boolean) {
  const prompt = {
    system: instructionsFor(model, hasTools),
    messages,
    tools: hasTools ? allOffers : undefined,
    mustAnswer: messages.length > 1,
    maxTokens: replyTokensOf({ budget: quickBudget, parts: { model } }),
    temperature: TEMPERATURE,
  };
  const start = performance.now();
  const toolCalls: ToolCall[] = [];
  let content = '';
  let seconds = '';
  for await (const piece of model.reply(prompt, new AbortController().signal)) {
    seconds ||= ((performance.now() - start) / SECOND).toFixed(1);
    if (typeof piece === 'string') content += piece;
    else toolCalls.push(piece);
  }
  return { content, toolCalls, seconds };
}

async function tryWithoutTools(model: AnswerModel, reason: string) {
  const { seconds } = await round(model, [question], false);
  return { seconds, path: `${withoutTools}: ${reason}.` };
}

async function tryWithTools(model: AnswerModel) {
  try {
    const { content, toolCalls, seconds } = await round(model, [question], true);
    if (toolCalls.length === 0) {
      return {
        seconds,
        path: 'It takes tools, but called none where it had to. Set MODEL_TOOLS=off if follow-ups go unsearched.',
      };
    }
    const results = toolCalls.map((call): Message => ({ role: 'tool', call, content: result }));
    await round(model, [question, { role: 'assistant', content, toolCalls }, ...results], true);
    return { seconds, path: 'It calls tools and takes their results.' };
  } catch (error) {
    if (!(error instanceof ToolsRefused)) throw error;
    return tryWithoutTools(model, 'it refused them');
  }
}

/** Asks a question that needs a search, and tells how the model went about it. */
export async function tryModel(model: AnswerModel): Promise<string> {
  await model.known;
  const reason = model.isSmall ? 'it is small' : 'it has none, or MODEL_TOOLS is off';
  const { seconds, path } = await (model.callsTools ? tryWithTools(model) : tryWithoutTools(model, reason));
  return `It replied after ${seconds} s, with a context of ${model.contextTokens.toLocaleString('en')} tokens. ${path}`;
}

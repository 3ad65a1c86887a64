import type { ChatHistoryItem, ChatModelFunctionCall, ChatModelResponse } from 'node-llama-cpp';
import type { Prompt } from '../answer-model.ts';

/** In node-llama-cpp's history all the rounds of a turn are one response, which the model then goes on with. */
export function historyOf({ system, messages }: Pick<Prompt, 'system' | 'messages'>): ChatHistoryItem[] {
  const history: ChatHistoryItem[] = [{ type: 'system', text: system }];

  function openResponse(): ChatModelResponse['response'] {
    const last = history.at(-1);
    if (last?.type === 'model') return last.response;
    history.push({ type: 'model', response: [] });
    return openResponse();
  }

  for (const [at, message] of messages.entries()) {
    if (message.role === 'user') history.push({ type: 'user', text: message.content });
    else if (message.role === 'tool') {
      const { name, input, echo } = message.call;
      const call: ChatModelFunctionCall = {
        type: 'functionCall',
        name,
        params: JSON.parse(input),
        result: message.content,
        startsNewChunk: messages[at - 1]?.role !== 'tool',
      };
      // The call goes back token for token, so that the model need not read it again.
      openResponse().push({ ...call, ...echo?.call });
    } else if (message.content) openResponse().push(message.content);
  }
  openResponse();
  return history;
}

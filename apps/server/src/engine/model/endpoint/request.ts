import type { Message, Prompt, PromptPicture, ToolCall } from '../answer-model.ts';
import { hasPictures, withoutPictures } from '../unseen-pictures.ts';

const REASONING_TOKENS = 2_048;

const callsOf = (message: Message) => (message.role === 'assistant' && message.toolCalls) || [];

/** The parts that a request can do without, least missed first, each with whether a prompt has it. */
const optionalParts = {
  temperature: ({ temperature }) => temperature !== undefined,
  tool_choice: ({ tools, mustAnswer }) => Boolean(tools?.length && mustAnswer),
  reasoning: ({ messages }) => messages.flatMap(callsOf).some(({ echo }) => echo?.message),
  /** The cap then goes by its newer name. */
  max_tokens: () => true,
  'token cap': () => true,
  'system role': () => true,
  pictures: ({ messages }) => messages.some(hasPictures),
  tools: ({ tools }) => Boolean(tools?.length),
  streaming: () => true,
} satisfies Record<string, (prompt: Prompt) => boolean>;

export type OptionalPart = keyof typeof optionalParts;

export function optionalPartsOf(prompt: Prompt): OptionalPart[] {
  return (Object.keys(optionalParts) as OptionalPart[]).filter((part) => optionalParts[part](prompt));
}

export interface Dialect {
  model: string | undefined;
  /** Its thinking counts against the cap. */
  thinks: boolean;
  without: ReadonlySet<OptionalPart>;
}

/** Endpoints that parse earlier calls refuse the whole request over one that is not a JSON object. */
function argumentsOf({ input }: ToolCall): string {
  try {
    return input.trimStart().startsWith('{') && JSON.parse(input) ? input : '{}';
  } catch {
    return '{}';
  }
}

function picturePart({ mediaType, bytes }: PromptPicture) {
  const url = `data:${mediaType};base64,${Buffer.from(bytes).toString('base64')}`;
  return { type: 'image_url', image_url: { url } };
}

function wireMessage(message: Message, { without }: Dialect): object {
  const { role, content } = message;
  if (role === 'tool') return { role, content, tool_call_id: message.call.id };
  if (role === 'user' && message.pictures?.length) {
    return { role, content: [...message.pictures.map(picturePart), { type: 'text', text: content }] };
  }
  const calls = callsOf(message);
  if (calls.length === 0) return { role, content };
  return {
    role: 'assistant',
    content: content || null,
    ...(!without.has('reasoning') && calls[0]?.echo?.message),
    tool_calls: calls.map((call) => ({
      id: call.id,
      type: 'function',
      function: { name: call.name, arguments: argumentsOf(call) },
      ...call.echo?.call,
    })),
  };
}

function wireMessages({ system, messages }: Prompt, dialect: Dialect): object[] {
  const { without } = dialect;
  const isOfRound = (message: Message) => message.role === 'tool' || callsOf(message).length > 0;
  const kept = (without.has('pictures') ? withoutPictures(messages) : messages).filter(
    (message) => !(without.has('tools') && isOfRound(message)),
  );
  if (!without.has('system role')) {
    return [{ role: 'system', content: system }, ...kept.map((message) => wireMessage(message, dialect))];
  }
  return kept.map((message, at) =>
    wireMessage(at > 0 ? message : { ...message, content: `${system}\n\n${message.content}` }, dialect),
  );
}

export function requestOf(prompt: Prompt, dialect: Dialect) {
  const sent = new Set(optionalPartsOf(prompt)).difference(dialect.without);
  // Only reasoning models insist on the newer name.
  const cap = prompt.maxTokens + (dialect.thinks || !sent.has('max_tokens') ? REASONING_TOKENS : 0);
  return {
    // A server with one model needs no name.
    model: dialect.model,
    stream: sent.has('streaming'),
    messages: wireMessages(prompt, dialect),
    ...(sent.has('token cap') && (sent.has('max_tokens') ? { max_tokens: cap } : { max_completion_tokens: cap })),
    ...(sent.has('temperature') && { temperature: prompt.temperature }),
    ...(sent.has('tools') && { tools: prompt.tools?.map((offer) => ({ type: 'function', function: offer })) }),
    ...(sent.has('tools') && sent.has('tool_choice') && { tool_choice: 'none' }),
  };
}

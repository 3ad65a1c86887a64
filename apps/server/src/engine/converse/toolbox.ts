import { z } from 'zod';
import type { ToolCall, ToolOffer } from '../model/answer-model.ts';
import { roundRoomOf } from './room.ts';
import * as allTools from './tools/all.ts';
import type { Tool } from './tools/tool.ts';
import type { Evidence, Round } from './transcript.ts';
import type { Turn } from './turn.ts';

const tools = (Object.values(allTools) as Tool[]).map((tool) => {
  const { $schema, ...parameters } = z.toJSONSchema(tool.input, { io: 'input' });
  return { tool, offer: { name: tool.name, description: tool.description, parameters } };
});

/** Those of a quick answer. */
export const allOffers: ToolOffer[] = tools.flatMap(({ offer }) =>
  offer.name === allTools.research.name ? [] : offer,
);

const toolsOf = (turn: Turn) => tools.filter(({ tool }) => tool.isOffered?.(turn) ?? true);

/** All that a small context has room to describe. */
const essential = new Set<unknown>([
  allTools.search,
  allTools.research,
  allTools.read,
  allTools.readPages,
  allTools.readAll,
  allTools.calculate,
]);

export function offersFor(turn: Turn, which: 'all' | 'essential'): ToolOffer[] {
  return toolsOf(turn).flatMap(({ tool, offer }) => (which === 'all' || essential.has(tool) ? offer : []));
}

function inputOf(call: ToolCall): unknown {
  try {
    return JSON.parse(call.input || '{}');
  } catch {
    return call.input;
  }
}

/** A call that is wrong or fails gets a result that says so, and the answer goes on. */
async function run(call: ToolCall, turn: Turn, maxChars: number): Promise<Evidence> {
  if (turn.help.isCrisis) return { note: 'No tool runs in a crisis. Reply kindly, without one.' };
  const tool = toolsOf(turn).find(({ offer }) => offer.name === call.name)?.tool;
  if (!tool) return { note: 'There is no such tool.' };
  const { data: input, error } = tool.input.safeParse(inputOf(call));
  if (error) return { note: `The arguments are wrong:\n${z.prettifyError(error)}` };
  try {
    return await tool.run(input, turn, maxChars);
  } catch (err) {
    turn.writing.signal.throwIfAborted();
    if (turn.research?.interruption) return { note: 'This was cut short.' };
    turn.parts.platform.log.error({ err, tool: tool.name }, 'A tool failed');
    return { note: 'The tool failed. Answer without it.' };
  }
}

/** Runs one round's calls side by side. They share the round's room. */
export function runCalls(calls: ToolCall[], turn: Turn): Promise<Round['calls']> {
  turn.hasCalledTools = true;
  const allowed = calls.slice(0, turn.budget.callsPerRound);
  const maxChars = Math.floor(roundRoomOf(turn, allowed.length) / allowed.length);
  const answer = async (call: ToolCall) => {
    const running = run(call, turn, maxChars);
    return { call, result: await (turn.research?.unlessCutShort(running) ?? running) };
  };
  const refused = calls
    .slice(allowed.length, allowed.length + 1)
    .map((call) => ({ call, result: { note: `Not run, nor any call after it: a round has ${allowed.length}.` } }));
  const answerAll = async () => [...(await Promise.all(allowed.map(answer))), ...refused];
  return turn.research?.round(answerAll) ?? answerAll();
}

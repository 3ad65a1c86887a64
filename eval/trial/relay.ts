import { hash } from 'node:crypto';
import { startModelStandIn, type ModelRequest, type Reply } from '../../apps/server/testing/model-stand-in.ts';
import type { Folder } from './folder.ts';

const shortHash = (text: string) => hash('sha256', text).slice(0, 6);
const loopbackPort = /127\.0\.0\.1:\d+/g;
const toolCall = /^CALL (\w+) (.*)$/gm;

function replyOf(written: string): Reply {
  const toolCalls = Array.from(written.matchAll(toolCall), ([, name = '', input]) => ({ name, input }));
  return { text: written.replace(toolCall, '').trim(), toolCalls };
}

/** An endpoint that gives the reply written for each prompt, and leaves a prompt that has none in `pending/`. */
export async function startRelay(folder: Folder) {
  let turn = { id: '', calls: 0, markdown: '', isAnswered: true, isChecked: true };

  function leave(name: string, { body: { messages, tools } }: ModelRequest): void {
    const [system, ...conversation] = messages;
    const briefing = `${system?.content as string}\n\nTools:\n${JSON.stringify(tools ?? [], null, 1)}`;
    const briefingName = `briefings/${shortHash(briefing)}.txt`;
    const said = conversation.map(({ role, content, tool_calls = [] }) => {
      const calls = tool_calls.map((call) => `\nCALL ${call.function.name} ${call.function.arguments}`);
      return `=== ${role}\n${typeof content === 'string' ? content : ''}${calls.join('')}`;
    });
    folder.write(briefingName, briefing);
    folder.write(`pending/${name}`, [`=== system: ${briefingName}`, ...said].join('\n\n'));
  }

  function reply(request: ModelRequest): Reply {
    const isCheck = !request.body.tools;
    const claims = request.lastMessage.split(/(?=<\/sources>)/).at(-1) ?? '';
    const name = `${turn.id}.${isCheck ? `check-${shortHash(claims.replace(loopbackPort, ''))}` : ++turn.calls}.txt`;
    const written = folder.read(`replies/${name}`);
    if (written === undefined) {
      if (turn.isAnswered) leave(name, request);
      turn[isCheck ? 'isChecked' : 'isAnswered'] = false;
    } else if (!isCheck) turn.markdown = written.replace(toolCall, '');
    return written ? replyOf(written) : '…';
  }

  const model = await startModelStandIn({ reply });
  return {
    settings: { MODEL_URL: model.url, MODEL_CONTEXT_TOKENS: '32000' },
    /** Returns the record of that question's calls, which fills in as they are made. */
    begin: (id: string) => (turn = { id, calls: 0, markdown: '', isAnswered: true, isChecked: true }),
    close: () => model.close(),
  };
}

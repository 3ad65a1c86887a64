import { json } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { listenOnLoopback } from './loopback.ts';
import { startModelStandIn, type ModelRequest, type Script } from './model-stand-in.ts';
import { openModel } from './open-model.ts';

type Body = ModelRequest['body'];
/** The exact bytes of a stream, or a status and a JSON body. */
type Answer = string | [number, object];

export const data = (value: object) => `data: ${JSON.stringify(value)}\n\n`;
export const delta = (value: object, finish_reason?: string) => data({ choices: [{ delta: value, finish_reason }] });
export const hello = delta({ content: 'Hello' }, 'stop');

async function connect(url: string, settings: Record<string, string>) {
  const opened = openModel({ MODEL_URL: url, ...settings });
  onTestFinished(() => opened[Symbol.asyncDispose]());
  await opened.model.known;
  return opened;
}

/** A model on the stand-in, for the length of a test. */
export async function scriptedEndpoint(script: Script, settings = {}) {
  const standIn = await startModelStandIn(script);
  onTestFinished(standIn.close);
  return { standIn, ...(await connect(standIn.url, settings)) };
}

/** A model on an endpoint that answers chats as it is told, and serves `documents` by their paths. */
export async function rawEndpoint(
  answer: (body: Body) => Answer | Promise<Answer>,
  documents: Record<string, object> = {},
  settings = {},
) {
  const bodies: Body[] = [];
  const endpoint = await listenOnLoopback(async (request, response, { pathname }) => {
    let reply: Answer = [documents[pathname] ? 200 : 404, documents[pathname] ?? {}];
    if (pathname === '/v1/chat/completions') {
      const body = (await json(request)) as Body;
      bodies.push(body);
      reply = await answer(body);
    }
    if (typeof reply === 'string') response.writeHead(200, { 'content-type': 'text/event-stream' }).end(reply);
    else response.writeHead(reply[0], { 'content-type': 'application/json' }).end(JSON.stringify(reply[1]));
  });
  onTestFinished(endpoint.close);
  return { bodies, ...(await connect(`${endpoint.url}/v1`, settings)) };
}

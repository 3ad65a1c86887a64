import type { IncomingMessage } from 'node:http';
import { send } from '../../../base/net/connections.ts';
import { readUpTo } from '../../../base/net/download.ts';
import { userAgent } from '../../../base/net/user-agent.ts';
import type { ModelPlatform } from '../answer-model.ts';

export const MAX_BODY_BYTES = 16_000_000;

/** A GET, or with a body a POST, to a path relative to `/v1/`. It throws only if no reply begins. */
export type Client = (path: string, signal: AbortSignal, body?: object) => Promise<IncomingMessage>;

export const isSuccess = ({ statusCode = 0 }: IncomingMessage) => statusCode >= 200 && statusCode < 300;

export const textOf = async (response: IncomingMessage) => (await readUpTo(response, MAX_BODY_BYTES)).toString();

/** It follows no redirect, which would take the key along, and never tries again: that is for the user to decide. */
export function createClient(baseUrl: string, { config }: ModelPlatform): Client {
  const base = baseUrl.replace(/\/*$/, '/');
  const headers = {
    accept: 'application/json',
    'user-agent': userAgent(config),
    ...(config.MODEL_KEY && { authorization: `Bearer ${config.MODEL_KEY}` }),
  };
  const post = { method: 'POST', headers: { ...headers, 'content-type': 'application/json' } };
  return (path, signal, body) => send(new URL(path, base), body ? post : { headers }, signal, JSON.stringify(body));
}

import { newAnswer, type Answer, type AnswerEvent, type ServerConfig, type User } from '@visual-ai-answer/contract';
import { randomUUID } from 'node:crypto';
import type { ReactNode } from 'react';
import { createData, type Data } from '../create-data.ts';
import type { Environment } from '../environment.ts';
import { DataContext } from '../hooks/context.ts';
import { nodeEnvironment } from './environment.ts';

export const testUser: User = {
  id: 'ana',
  email: 'ana@example.com',
  phone: null,
  currency: 'GBP',
  createdAt: '2027-01-01T09:00:00.000Z',
};

export const testConfig: ServerConfig = {
  codes: { email: 'mail', phone: 'sms' },
  mapStyleUrl: null,
  model: { ready: true },
  thirdParties: [],
  operatorContact: null,
};

export function sampleAnswer(question: string, text: string, overrides: Partial<Answer> = {}): Answer {
  return {
    ...newAnswer({ id: overrides.id ?? randomUUID(), kind: 'ask', text: question }, new Date()),
    status: 'complete',
    blocks: [{ type: 'text', id: 'opening', icon: 'sparkles', payload: { text }, sourceRefs: [] }],
    ...overrides,
  };
}

export function jsonReply(body: unknown, status = 200, headers: Record<string, string> = {}): Response {
  return new Response(JSON.stringify(body), { status, headers: { 'content-type': 'application/json', ...headers } });
}

export function eventReply(events: AnswerEvent[]): Response {
  const text = events.map((event, index) => `id: ${index + 1}\ndata: ${JSON.stringify(event)}\n\n`).join('');
  return new Response(text, { headers: { 'content-type': 'text/event-stream' } });
}

interface Options {
  history?: Answer[];
  saved?: Answer[];
  signedIn?: boolean;
  /** Parts of the phone to use in place of those for Node. */
  device?: Partial<Environment>;
  /** Stands in for the server. Without a reply, the server counts as unreachable. */
  reply?: (request: { method: string; path: string; body: unknown }) => Response | undefined;
}

/** The real data layer on an in-memory database, for rendering a screen inside `<TestData data={data}>`. */
export async function createTestData({ history = [], saved = [], signedIn = true, device, reply }: Options = {}) {
  const env = nodeEnvironment({
    ...device,
    later: () => () => undefined,
    async fetch(url, { method = 'GET', body } = {}) {
      const path = String(url).replace(env.serverUrl, '');
      const response = reply?.({ method, path, body: typeof body === 'string' ? JSON.parse(body) : undefined });
      if (!response) throw new TypeError('Network request failed');
      return response;
    },
  });
  if (signedIn) await env.secrets.write('token', `header.${btoa('{"sid":"session"}')}.signature`);
  const data = await createData(env);
  const listed = (answers: Answer[]) => answers.map((answer) => ({ answer, at: Date.parse(answer.createdAt) }));
  await data.store.write(async (sql) => {
    if (signedIn) await data.store.values.setIn(sql, 'user', testUser);
    // Out of date, so that a test's own reply to /config takes its place.
    await data.store.values.setIn(sql, 'resource:/config', { reply: testConfig, fetchedAt: 0 });
    await data.store.put(sql, 'history', listed(history));
    await data.store.put(sql, 'saved', listed(saved));
  });
  return data;
}

export function TestData({ data, children }: { data: Data; children: ReactNode }) {
  return <DataContext value={{ status: 'open', data }}>{children}</DataContext>;
}

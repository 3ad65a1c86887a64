import { isTemporary } from './api/failure.ts';
import type { Parts } from './parts.ts';

const UNENDED = 'device:unendedSessions';

/** The id inside a token can end its session and do nothing else, so it may stay on a device that has signed out. */
function sessionIdOf(token: string): string {
  const claims = token.split('.')[1]?.replaceAll('-', '+').replaceAll('_', '/') ?? '';
  return (JSON.parse(atob(claims)) as { sid: string }).sid;
}

/** Sign-outs that the server has not heard of, because it was out of reach. */
export function createSignOuts({ api, store }: Pick<Parts, 'api' | 'store'>) {
  const unended = () => store.values.get<string[]>(UNENDED) ?? [];
  const keep = (change: (ids: string[]) => string[]) =>
    store.run((sql) => store.values.setIn(sql, UNENDED, change(unended())));

  return {
    add: (token: string) => keep((ids) => [...ids, sessionIdOf(token)]),

    async send(): Promise<void> {
      for (const sessionId of unended()) {
        const reply = await api.request('/auth/revoke', { method: 'POST', body: { sessionId } });
        if (reply.ok || !isTemporary(reply.failure)) await keep((ids) => ids.filter((id) => id !== sessionId));
      }
    },
  };
}

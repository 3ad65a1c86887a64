import { syncLimits } from '@visual-ai-answer/contract';
import { succeed, type Result } from './api/failure.ts';
import type { Parts } from './parts.ts';
import { WITHDRAWN_LINKS } from './sync/sync.ts';

export function createLinks({ api, store: { values }, sync }: Parts) {
  return {
    /** The device remembers the link, since a server's restore would bring it back. */
    async withdraw(id: string): Promise<Result<void>> {
      const reply = await api.request(`/shares/${id}`, { method: 'DELETE' });
      if (!reply.ok && !(reply.failure.kind === 'refused' && reply.failure.status === 404)) return reply;
      await sync.submit(async (sql) => {
        const ids = [...(values.get<string[]>(WITHDRAWN_LINKS) ?? []), id];
        await values.setIn(sql, WITHDRAWN_LINKS, ids.slice(-syncLimits.idsPerOperation));
        return [{ type: 'withdrawLinks', ids: [id] }];
      });
      return succeed(undefined);
    },
  };
}

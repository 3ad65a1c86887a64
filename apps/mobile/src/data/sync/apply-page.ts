import { syncListSchema, type Change, type SyncList } from '@visual-ai-answer/contract';
import { checkedAnswer } from '../answers/checked.ts';
import type { Parts } from '../parts.ts';
import type { Sql } from '../store/database.ts';
import { listTables, type ListedAnswer } from '../store/list-tables.ts';

type PageParts = Pick<Parts, 'env' | 'store' | 'open' | 'streams'>;

async function applyToList({ env, store, open }: PageParts, sql: Sql, list: SyncList, changes: Change[]) {
  const deleted = changes.filter((change) => change.answer === null).map((change) => change.id);
  if (deleted.length > 0) {
    const others = await listTables[list].countBesides(sql, deleted);
    const emptied = others === 0 && (await listTables[list].entries(sql, 1)).length > 0;
    await (emptied ? store.clear(sql, list) : store.remove(sql, list, deleted));
  }

  const items: ListedAnswer[] = [];
  for (const change of changes) {
    let answer = change.answer === null ? undefined : checkedAnswer(change.answer, env.monitor);
    if (!answer) continue;
    if (list === 'saved' && answer.status === 'incomplete') {
      // It may have been saved while streaming, and have ended here before the feed says so.
      const streamed = (await listTables.history.get(sql, answer.id))?.answer;
      if (streamed?.status === 'complete') answer = streamed;
    }
    const firstByteMs = open.get(answer.id)?.firstByteMs ?? answer.firstByteMs;
    items.push({
      answer: { ...answer, firstByteMs },
      at: Date.parse(change.savedAt ?? answer.createdAt),
      synced: true,
    });
  }
  await store.put(sql, list, items);
}

/** Makes the device agree with one page of the server's feed. */
export async function applyPage(parts: PageParts, sql: Sql, changes: Change[]): Promise<void> {
  const { streams, open } = parts;
  streams.drop(changes.filter((change) => change.list === 'history').map((change) => change.id));
  for (const list of syncListSchema.options) {
    await applyToList(
      parts,
      sql,
      list,
      changes.filter((change) => change.list === list),
    );
  }
  await open.reload(
    sql,
    changes.map((change) => change.id).filter((id) => !streams.isStreaming(id)),
  );
}

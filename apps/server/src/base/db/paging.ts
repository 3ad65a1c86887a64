import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { z } from 'zod';

const SEPARATOR = '_';

export const pageQuery = z.object({
  limit: z.coerce.number().int().min(1).max(100).default(50),
  /** The `next` of the page before. */
  cursor: z
    .string()
    .regex(/^[\dT:.Z-]{24}_[\da-f-]{36}$/, 'Pass the `next` of the page before as the cursor')
    .transform((cursor) => cursor.split(SEPARATOR) as [time: string, id: string])
    .optional(),
});
export type PageQuery = z.infer<typeof pageQuery>;

/** The condition for rows that come after the cursor, when they are ordered by these two columns, descending. */
export function olderThan(cursor: PageQuery['cursor'], time: string, id: string) {
  return cursor ? sql<boolean>`(${sql.ref(time)}, ${sql.ref(id)}) < (${sql.join(cursor)})` : sql.lit(true);
}

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

/** `items` is newest first, with one more than `limit` if another page follows. */
export function pageOf<Item extends { id: string; createdAt: string }>(items: Item[], limit: number): Page<Item> {
  const last = items.length > limit ? items[limit - 1] : undefined;
  return { items: items.slice(0, limit), next: last ? last.createdAt + SEPARATOR + last.id : null };
}

export async function* everyItem<Item>(list: (query: PageQuery) => Promise<Page<Item>>): AsyncGenerator<Item> {
  for (let cursor: string | null | undefined; cursor !== null;) {
    const page: Page<Item> = await list(pageQuery.parse({ cursor }));
    yield* page.items;
    cursor = page.next;
    // SQLite never waits, so without this no other request would be served until the last page.
    await nextTurn();
  }
}

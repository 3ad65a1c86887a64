import { sql } from 'kysely';
import { createApp } from '../../apps/server/src/app.ts';
import { findOrCreateUser } from '../../apps/server/src/base/accounts/users.ts';
import { beginTimeline } from '../../apps/server/src/engine/answers/timeline.ts';
import { delta, scriptAsks } from '../../apps/server/testing/scripted-writer.ts';
import { startServer } from '../../apps/server/testing/server.ts';

export interface Call {
  method: 'GET' | 'POST';
  path: string;
  headers: Record<string, string>;
  body?: string;
}

export interface Reply {
  status: number;
  type: string;
  body: string;
}

export function responseOf({ status, type, body }: Reply): Response {
  return new Response(status === 204 ? null : body, { status, headers: { 'content-type': type } });
}

const syncedTables = ['answers', 'bookmarks', 'changes', 'revisions', 'timelines', 'devices', 'erasures'] as const;

export type World = Awaited<ReturnType<typeof createWorld>>;

/** The real server, called without a socket. Its answers repeat the question, since only their fate matters here. */
export async function createWorld() {
  const server = await startServer({ DATABASE_URL: '', ASKS_PER_10_MIN: '1000', LOG_LEVEL: 'error' });
  const { platform, sessions } = server.services;
  // No run cuts the power, and waiting for the disk would take most of the time.
  await sql`pragma synchronous = off`.execute(platform.db);
  scriptAsks(server, ({ emit }, text) => ['You', ' asked: ', text].map(delta).forEach(emit));
  const app = await createApp(server.services);

  return {
    now: () => platform.now().getTime(),
    skipTime: server.skipTime,
    close: server.close,

    async newAccount(name: string) {
      const user = await findOrCreateUser(platform.db, { email: `${name}@example.com` }, platform.now(), 'GBP');
      return { user, token: await sessions.open(user.id), remove: () => server.services.answers.eraseUser(user.id) };
    },

    /** Resolves to a function that puts the user's rows back as they are now, and starts the server anew. */
    async backUp(userId: string): Promise<() => Promise<void>> {
      const { db } = platform;
      const tables = await Promise.all(
        syncedTables.map(async (name) => ({
          name,
          rows: await db.selectFrom(name).selectAll().where('user_id', '=', userId).execute(),
        })),
      );
      return async () => {
        for (const { name, rows } of tables) {
          await db.deleteFrom(name).where('user_id', '=', userId).execute();
          if (rows.length > 0) await db.insertInto(name).values(rows).execute();
        }
        await beginTimeline(db);
      };
    },

    async serve({ method, path, headers, body }: Call): Promise<Reply> {
      const reply = await app.inject({ method, url: path, headers, payload: body });
      if (reply.statusCode >= 500 || reply.statusCode === 400) throw new Error(`${path} replied ${reply.body}`);
      return { status: reply.statusCode, type: String(reply.headers['content-type']), body: reply.body };
    },

    /** Read from the tables, not through the feed that is under test. */
    async stateOf(userId: string) {
      const { db } = platform;
      const history = await db.selectFrom('answers').select('id').where('user_id', '=', userId).execute();
      const bookmarks = db.selectFrom('bookmarks').select('answer_id').where('user_id', '=', userId);
      const saved = await bookmarks.where('snapshot', 'is not', null).execute();
      const user = await db.selectFrom('users').select('currency').where('id', '=', userId).executeTakeFirstOrThrow();
      return {
        history: history.map((row) => row.id).toSorted(),
        saved: saved.map((row) => row.answer_id).toSorted(),
        currency: user.currency,
      };
    },
  };
}

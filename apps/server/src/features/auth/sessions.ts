import { randomUUID } from 'node:crypto';
import { JWTExpired } from 'jose/errors';
import { SignJWT } from 'jose/jwt/sign';
import { jwtVerify } from 'jose/jwt/verify';
import { LRUCache } from 'lru-cache';
import { prepared } from '../../base/db/prepared.ts';
import type { Platform } from '../../base/platform.ts';
import { DAY, isoAfter, SECOND } from '../../base/time.ts';
import { sessionEnded } from '../../base/accounts/profile.ts';

declare module '../../base/db/tables.ts' {
  interface Tables {
    sessions: { id: string; user_id: string; expires_at: string };
  }
}

const LIFETIME_MS = 30 * DAY;
const RENEW_AFTER_MS = DAY;

interface Session {
  id: string;
  userId: string;
}

interface Claims {
  sid: string;
  sub: string;
  iat: number;
  exp: number;
}

const secondsOf = (time: Date) => Math.floor(time.getTime() / SECOND);

const sessionById = prepared((db, { id }: { id: string }) =>
  db.selectFrom('sessions').select(['id', 'user_id as userId']).where('id', '=', id),
);

export type Sessions = Awaited<ReturnType<typeof createSessions>>;

/** A token names a row, so that deleting the row ends the session before the token expires. */
export async function createSessions({ db, now, fingerprint, schedule }: Platform) {
  const secret = Buffer.from(fingerprint('key', 'sessions'), 'base64url');
  const key = await crypto.subtle.importKey('raw', secret, { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);

  // Checking a signature goes through another thread, and costs more than the rest of a request.
  const genuine = new LRUCache<string, Claims>({ max: 2000 });

  async function sign({ id, userId }: Session, expiresAt: string): Promise<string> {
    const claims = { sid: id, sub: userId, iat: secondsOf(now()), exp: secondsOf(new Date(expiresAt)) };
    const token = await new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(key);
    genuine.set(token, claims);
    return token;
  }

  async function verify(token: string): Promise<Claims> {
    const known = genuine.get(token);
    if (known && known.exp > secondsOf(now())) return known;
    const options = { algorithms: ['HS256'], currentDate: now() };
    const { payload } = await jwtVerify<Claims>(token, key, options).catch(async (error) => {
      throw await sessionEnded(db, error instanceof JWTExpired ? error.payload.sub : undefined);
    });
    genuine.set(token, payload);
    return payload;
  }

  async function renew(session: Session): Promise<string> {
    const expiresAt = isoAfter(now(), LIFETIME_MS);
    await db.updateTable('sessions').set({ expires_at: expiresAt }).where('id', '=', session.id).execute();
    return sign(session, expiresAt);
  }

  schedule('expired sessions', DAY, async () => {
    await db.deleteFrom('sessions').where('expires_at', '<', now().toISOString()).execute();
  });

  return {
    async open(userId: string): Promise<string> {
      const id = randomUUID();
      const expiresAt = isoAfter(now(), LIFETIME_MS);
      await db.insertInto('sessions').values({ id, user_id: userId, expires_at: expiresAt }).execute();
      return sign({ id, userId }, expiresAt);
    },

    async check(token: string): Promise<Session & { renewedToken?: string }> {
      const payload = await verify(token);
      const [session] = (await sessionById(db, { id: payload.sid })).rows;
      if (!session) throw await sessionEnded(db, payload.sub);
      const due = now().getTime() - payload.iat * SECOND > RENEW_AFTER_MS;
      // Renewal can wait for the next request, so a database that takes no writes does not block reading.
      return due ? { ...session, renewedToken: await renew(session).catch(() => undefined) } : session;
    },

    async end(id: string): Promise<void> {
      await db.deleteFrom('sessions').where('id', '=', id).execute();
    },
  };
}

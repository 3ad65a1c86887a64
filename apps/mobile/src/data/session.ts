import { signedInSchema, type Address, type User } from '@visual-ai-answer/contract';
import { createStore } from 'zustand/vanilla';
import type { Credentials } from './api/client.ts';
import { succeed, type Result } from './api/failure.ts';
import type { Environment } from './environment.ts';
import type { Parts } from './parts.ts';
import { createSignOuts } from './sign-outs.ts';

interface Access {
  token: string | null;
  /** Why the server last turned the token down. */
  rejectedAs?: string;
  /** The user chose to sign in again, with the store kept. */
  renewing?: boolean;
}

const TOKEN = 'token';

export async function loadAccess(env: Environment) {
  const state = createStore<Access>(() => ({ token: null }));
  // Android's keystore can fail to decrypt. That asks for a new sign-in, and must not lock what is saved.
  await env.secrets.read(TOKEN).then((token) => state.setState({ token }), env.monitor.error);
  const credentials: Credentials = {
    token: () => state.getState().token,
    rejected: (code) => state.setState({ rejectedAs: code }),
    renewed(token) {
      state.setState({ token });
      env.secrets.write(TOKEN, token).catch(env.monitor.error);
    },
  };
  return { state, credentials };
}

export function createSession(parts: Parts, access: Awaited<ReturnType<typeof loadAccess>>['state'], wake: () => void) {
  const { env, api, store, open, streams, sync } = parts;
  const signOuts = createSignOuts(parts);
  const user = () => store.values.get<User>('user');

  async function wipe(): Promise<void> {
    access.setState({ token: null, renewing: true }, true);
    streams.drop();
    await store.write(async (sql) => {
      sync.reset();
      await store.wipe(sql);
      await open.reloadAll(sql);
    });
    await env.secrets.remove(TOKEN);
  }

  access.subscribe(({ rejectedAs }) => {
    if (rejectedAs === 'account_deleted') wipe().catch(env.monitor.error);
  });

  /** The spec's wording for sign-in, when the server cannot be reached. */
  function inSignIn<Value>(result: Result<Value>): Result<Value> {
    if (result.ok || result.failure.kind !== 'unreachable') return result;
    return { ok: false, failure: { kind: 'unreachable', message: "Can't reach sign-in, try again" } };
  }

  return {
    access,
    sendSignOuts: () => signOuts.send().catch(env.monitor.error),
    requestCode: async (address: Address) =>
      inSignIn(await api.request('/auth/code', { method: 'POST', body: address })),

    async verify(address: Address, code: string): Promise<Result<void>> {
      const { locale, currency } = env.region();
      const body = { ...address, code, locale, currency };
      const reply = inSignIn(await api.request('/auth/verify', { method: 'POST', body, schema: signedInSchema }));
      if (!reply.ok) return reply;
      const previous = user();
      if (previous && previous.id !== reply.value.user.id) await wipe();
      await env.secrets.write(TOKEN, reply.value.token);
      // Screens show as soon as there is a user, and their first requests need the token.
      access.setState({ token: reply.value.token }, true);
      await store.run((sql) => store.values.setIn(sql, 'user', reply.value.user));
      wake();
      return succeed(undefined);
    },

    /** Shows sign-in but keeps the store, which the same account takes up again. */
    signInAgain: () => access.setState({ renewing: true }),

    setCurrency: (currency: string) =>
      sync.submit(async (sql) => {
        await store.values.setIn(sql, 'user', { ...user(), currency });
        return [{ type: 'setCurrency', currency }];
      }),

    /** Resolves to the number of changes that would be lost, and signs out only if that is 0 or `discard` is set. */
    async signOut({ discard = false } = {}): Promise<number> {
      if (!discard) await sync.flush();
      const { unsent } = sync.state.getState();
      if (unsent > 0 && !discard) return unsent;
      const { token } = access.getState();
      const ended = await api.request('/auth/signout', { method: 'POST', timeoutMs: 4_000 });
      if (token && !ended.ok) await signOuts.add(token).catch(env.monitor.error);
      await wipe();
      return 0;
    },

    async deleteAccount(): Promise<Result<void>> {
      const reply = await api.request('/me', { method: 'DELETE', timeoutMs: 60_000 });
      if (reply.ok) await wipe();
      // An earlier try whose reply was lost has deleted it already, and the refusal has wiped this device.
      return access.getState().renewing ? succeed(undefined) : reply;
    },
  };
}

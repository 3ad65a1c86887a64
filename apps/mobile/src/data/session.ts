import { signedInSchema, type Address, type User } from '@visual-ai-answer/contract';
import { createStore } from 'zustand/vanilla';
import type { Credentials } from './api/client.ts';
import { succeed, type Result } from './api/failure.ts';
import type { Environment } from './environment.ts';
import type { createHistory } from './history.ts';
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
/** Stored before a wipe begins and removed by it, so that one which is cut short is finished at the next start. */
const WIPE_DUE = 'wipeDue';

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

export function createSession(
  parts: Parts & { history: ReturnType<typeof createHistory> },
  access: Awaited<ReturnType<typeof loadAccess>>['state'],
  wake: () => void,
) {
  const { env, api, store, open, streams, sync, history } = parts;
  const signOuts = createSignOuts(parts);
  const user = () => store.values.get<User>('user');

  const sendSignOuts = () => signOuts.send().catch(env.monitor.error);
  const setWipeDue = (due?: true) =>
    store.run((sql) => store.values.setIn(sql, WIPE_DUE, due)).catch(env.monitor.error);

  async function wipeDevice(): Promise<void> {
    await setWipeDue(true);
    const { token, rejectedAs } = access.getState();
    if (token && !rejectedAs) await signOuts.add(token).catch(env.monitor.error);
    access.setState({ token: null, renewing: true }, true);
    streams.drop();
    void sendSignOuts();
    await env.secrets.remove(TOKEN).catch(env.monitor.error);
    await store.write(async (sql) => {
      sync.reset();
      await store.wipe(sql);
      await open.reloadAll(sql);
    });
  }

  let wiping: Promise<void> | undefined;
  const wipe = () => (wiping ??= wipeDevice().finally(() => (wiping = undefined)));

  /** The same address gets a new account if the server has lost the old one. The device then holds the last copy. */
  async function changeAccount(previous: User, next: User): Promise<void> {
    if (previous.email !== next.email || previous.phone !== next.phone) return wipe();
    await store.write((sql) => sync.rewind(sql));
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
    /** Call at start, before anything shows. */
    finishWipe: async () => (store.values.get(WIPE_DUE) ? wipe() : undefined),
    sendSignOuts,
    requestCode: async (address: Address) =>
      inSignIn(await api.request('/auth/code', { method: 'POST', body: address })),

    async verify(address: Address, code: string): Promise<Result<void>> {
      // If the stored account was deleted, its token must learn so before a new one replaces it.
      if (access.getState().token) await api.request('/me');
      await wiping;
      const { locale, currency } = env.region();
      const body = { ...address, code, locale, currency };
      const reply = inSignIn(await api.request('/auth/verify', { method: 'POST', body, schema: signedInSchema }));
      if (!reply.ok) return reply;
      const previous = user();
      if (previous && previous.id !== reply.value.user.id) await changeAccount(previous, reply.value.user);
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
      if (!discard) await history.removeHidden().then(sync.flush, env.monitor.error);
      const { unsent } = sync.state.getState();
      if (unsent > 0 && !discard) return unsent;
      await wipe();
      return 0;
    },

    async deleteAccount(): Promise<Result<void>> {
      // If the app closes before the reply, the account may well be gone.
      await setWipeDue(true);
      const reply = await api.request('/me', { method: 'DELETE', timeoutMs: 60_000 });
      // A refusal can mean that an earlier try, whose reply was lost, has deleted it already.
      if (reply.ok || wiping) return succeed(await wipe());
      await setWipeDue();
      return reply;
    },
  };
}

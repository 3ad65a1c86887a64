import { serverConfigSchema, type AnswerKind, type ThirdParty } from '@visual-ai-answer/contract';
import { createStore } from 'zustand/vanilla';
import { fail, invalid, succeed, type Result } from './api/failure.ts';
import type { Parts } from './parts.ts';

export type Consent = ReturnType<typeof createConsent>;

/**
 * The stored value that lists the services this user has agreed to. Sign-out erases it.
 * Its number goes up when a service is to get more than before, so that everyone is asked again.
 */
export const consentKey = 'consent:2';

/** Trips and stories send none of the user's words. */
const reachedBy: Record<AnswerKind, ThirdParty['purpose'][]> = {
  ask: ['model', 'search'],
  skill: ['model'],
  trip: [],
  news: [],
};

/** Shared with `useResource`, which keeps it fresh while the app is in use. */
const CONFIG_KEY = 'resource:/config';
const CONFIG_MAX_AGE_MS = 5 * 60_000;
/** How long a question waits for a newer list when the device has an older one. */
const RECHECK_MS = 700;
const declined = invalid('Nothing was sent. This server can answer only with your consent.');

export function createConsent({ env, api, store: { values } }: Pick<Parts, 'env' | 'api' | 'store'>) {
  /** What the user is being asked. It has no `reply` once it is answered. */
  const question = createStore<{ parties: ThirdParty[]; reply?: (agreed: boolean) => void }>(() => ({ parties: [] }));
  const agreed = () => values.get<ThirdParty[]>(consentKey) ?? [];

  async function thirdParties(): Promise<Result<ThirdParty[]>> {
    const stored = values.get<{ reply: unknown; fetchedAt: number }>(CONFIG_KEY);
    const known = serverConfigSchema.safeParse(stored?.reply).data?.thirdParties;
    if (known && Math.abs(env.now() - (stored?.fetchedAt ?? 0)) < CONFIG_MAX_AGE_MS) return succeed(known);
    const config = await api.request('/config', { schema: serverConfigSchema, timeoutMs: known && RECHECK_MS });
    if (!config.ok) return known ? succeed(known) : config;
    values.set(CONFIG_KEY, { reply: config.value, fetchedAt: env.now() });
    return succeed(config.value.thirdParties);
  }

  async function ask(parties: ThirdParty[]): Promise<boolean> {
    question.getState().reply?.(false);
    const allowed = await new Promise<boolean>((reply) => question.setState({ parties, reply }));
    if (question.getState().parties === parties) question.setState({ reply: undefined });
    if (allowed) values.set(consentKey, [...agreed(), ...parties]);
    return allowed;
  }

  return {
    question,
    withdraw: () => values.set(consentKey, undefined),

    /** Succeeds once the user has agreed to every outside service that such a request reaches. */
    async obtain(kind: AnswerKind): Promise<Result<{ wasAsked: boolean }>> {
      const all = reachedBy[kind].length > 0 ? await thirdParties() : succeed([]);
      if (!all.ok) return all;
      const missing = all.value.filter(
        ({ name, purpose }) =>
          reachedBy[kind].includes(purpose) && !agreed().some((one) => one.name === name && one.purpose === purpose),
      );
      if (missing.length === 0) return succeed({ wasAsked: false });
      return (await ask(missing)) ? succeed({ wasAsked: true }) : fail(declined);
    },
  };
}

import {
  answerRequestSchema,
  cacheKey,
  inThreadOrder,
  isDeep,
  isRefinement,
  linkOf,
  newAnswer,
  type Answer,
  type AnswerRequest,
  type SyncList,
  type TurnLink,
} from '@visual-ai-answer/contract';
import { fail, invalid, offline, succeed, waitToAsk, type Result } from '../api/failure.ts';
import type { Parts } from '../parts.ts';
import { fitsPreferences } from '../preferences.ts';
import type { Sql } from '../store/database.ts';
import { listTables } from '../store/list-tables.ts';
import type { LocalAnswer } from './open-answers.ts';

type WithoutDeviceFields<Request> = Request extends unknown ? Omit<Request, 'id' | 'timeZone' | 'locale'> : never;
export type AnswerInput = WithoutDeviceFields<AnswerRequest>;

const wasRefused = (answer: LocalAnswer) => answer.status === 'failed' && answer.problem !== undefined;

const isNotRetried = ({ id }: TurnLink, _: number, turns: TurnLink[]) => !turns.some(({ retryOf }) => retryOf === id);

/** A thread's turns in History, after those that they follow and that only Saved still holds. */
async function turnsOf(sql: Sql, threadId: string): Promise<TurnLink[]> {
  const turns = await listTables.history.turnLinks(sql, threadId);
  for (const { parentId } of [...turns]) {
    if (!parentId || turns.some(({ id }) => id === parentId)) continue;
    if (await listTables.saved.get(sql, parentId)) turns.unshift({ id: parentId });
  }
  return turns;
}

export function createAnswers({ env, connection, store, open, streams, sync, consent }: Parts) {
  let waitUntil = 0;

  const load = (id: string) => store.run((sql) => open.load(sql, id));

  function requestOf(input: AnswerInput, id = env.newId()): Result<AnswerRequest> {
    const { locale, timeZone } = env.region();
    const { data, error } = answerRequestSchema.safeParse({ ...input, id, locale, timeZone });
    return data ? succeed(data) : fail(invalid(error.issues[0]?.message ?? 'That request is not valid'));
  }

  /** A turn that has left the history, such as a saved answer after Clear all, can be followed or refined but not retried. */
  function placeInHistory(request: AnswerRequest) {
    return store.run(async (sql) => {
      const find = async (list: SyncList, id?: string | null) =>
        id ? (await listTables[list].get(sql, id))?.answer : undefined;
      const listed = await find('history', request.retryOf);
      const replaced = listed ?? (isRefinement(request) ? await find('saved', request.retryOf) : undefined);
      const { parentId } = linkOf(replaced ?? { id: request.id, request });
      const parent = (await find('history', parentId)) ?? (await find('saved', parentId));
      const placed: AnswerRequest = {
        ...request,
        retryOf: replaced?.id,
        ...(request.kind === 'ask' && { parentId: parent?.id }),
      };
      const cached = request.refresh ? undefined : await listTables.history.cached(sql, cacheKey(placed), store.now());
      return { request: placed, threadId: (replaced ?? parent)?.threadId, cached: cached?.answer };
    });
  }

  async function send(answer: Answer, startedAt: number): Promise<void> {
    // A Clear all or a preference that is still in the outbox must reach the server before the next question does.
    const accepted = await streams.begin(answer, startedAt, sync.flush());
    // Deep research counts for more, so a quick question may still be allowed.
    if (isDeep(answer.request)) return;
    if (!accepted.ok && accepted.failure.kind === 'rateLimited') waitUntil = accepted.failure.retryAt;
  }

  async function launch(input: AnswerInput, id?: string): Promise<Result<string>> {
    const startedAt = env.now();
    const checked = requestOf(input, id);
    if (!checked.ok) return checked;
    const { request, threadId, cached } = await placeInHistory(checked.value);
    if (cached && !request.retryOf && fitsPreferences(store, cached)) {
      open.show({ ...cached, cachedAt: cached.cachedAt ?? cached.createdAt });
      return succeed(cached.id);
    }
    if (connection.isOffline()) return fail(offline);
    if (startedAt < waitUntil) return fail(waitToAsk(waitUntil, startedAt));
    const allowed = await consent.obtain(request.kind);
    if (!allowed.ok) return allowed;

    // Time spent reading the consent question is not the answer's.
    const answer = newAnswer(request, new Date(store.now()), threadId);
    void send(answer, allowed.value.wasAsked ? env.now() : startedAt);
    return succeed(request.id);
  }

  async function askAgain(id: string, refresh?: boolean): Promise<Result<string>> {
    const answer = await load(id);
    if (!answer) return fail(invalid('This answer has been deleted'));
    // With no reply, the request may still have arrived. Its id attaches to that answer instead of making a second.
    if (wasRefused(answer)) return launch(answer.request, answer.problem?.kind === 'refused' ? undefined : id);
    return launch({ ...answer.request, retryOf: id, refresh });
  }

  return {
    load,
    /** Resolves to the answer's id without waiting for the network. A later refusal shows as its `problem`. */
    start: (input: AnswerInput): Promise<Result<string>> => launch(input),
    retry: (id: string) => askAgain(id, open.get(id)?.request.refresh),
    refresh: (id: string) => askAgain(id, true),
    stop: (id: string): void => void streams.stop(id),
    /** Ends a deep research, which then writes its report. */
    hurry: (id: string) => streams.hurry(id),

    /** Stores an edit that the server made, such as a trip with a stop removed. */
    async replace(answer: Answer): Promise<void> {
      open.show(answer);
      await store.write((sql) => store.update(sql, { answer }));
    },

    /** The ids of every turn in this answer's thread, in order. A retry that is under way stands for the earlier answer. */
    thread(id: string): Promise<string[]> {
      return store.run(async (sql) => {
        const answer = await open.load(sql, id);
        const turns = answer ? await turnsOf(sql, answer.threadId) : [];
        const shown = inThreadOrder(turns.filter(({ retryOf }) => retryOf !== id).filter(isNotRetried));
        const ids = shown.map((turn) => turn.id);
        if (ids.includes(id)) return ids;
        return answer && wasRefused(answer) ? [...ids, id] : [id];
      });
    },
  };
}

import { useCallback, useEffect, useMemo, useState } from 'react';
import type { z } from 'zod';
import { useStore } from 'zustand';
import type { RequestFailure } from '../api/failure.ts';
import { useData } from './context.ts';
import { useStoredValue } from './values.ts';

export interface Resource<Value> {
  /** The last reply, however old. */
  data: Value | undefined;
  /** Why the last request failed. */
  failure: RequestFailure | undefined;
  /** True while there is neither data nor a failure to show. */
  loading: boolean;
  refresh: () => Promise<void>;
}

interface Stored {
  reply: unknown;
  fetchedAt: number;
}

const MAX_AGE_MS = 5 * 60_000;

/** A GET whose last reply is kept on the device. When older than `maxAgeMs` it is fetched at mount and on waking. */
export function useResource<Value>(
  path: string,
  schema: z.ZodType<Value>,
  { maxAgeMs = MAX_AGE_MS } = {},
): Resource<Value> {
  const { env, api, store, wakings } = useData();
  const key = `resource:${path}`;
  const [stored, setStored] = useStoredValue<Stored | undefined>(key, undefined);
  const [failure, setFailure] = useState<RequestFailure>();
  const waking = useStore(wakings);

  const refresh = useCallback(
    () =>
      api.request(path, { schema }).then((result) => {
        if (result.ok) setStored({ reply: result.value, fetchedAt: env.now() });
        setFailure(result.ok ? undefined : result.failure);
      }),
    [env, api, path, schema, setStored],
  );

  // A reply that an older version of the app stored may no longer fit the schema.
  const data = useMemo(() => stored && schema.safeParse(stored.reply).data, [stored, schema]);

  useEffect(() => {
    const last = store.values.get<Stored>(key);
    const fresh = last && Math.abs(env.now() - last.fetchedAt) < maxAgeMs && schema.safeParse(last.reply).success;
    if (!fresh) void refresh();
  }, [env, store, key, schema, maxAgeMs, refresh, waking]);

  return { data, failure, loading: data === undefined && !failure, refresh };
}

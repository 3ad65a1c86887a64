import {
  preferenceChangeSchema,
  preferencesSchema,
  withPreferenceChange,
  type Answer,
  type PreferenceChange,
  type User,
} from '@visual-ai-answer/contract';
import { fail, invalid, succeed, type Result } from './api/failure.ts';
import type { Parts } from './parts.ts';
import type { Store } from './store/store.ts';

const userOf = ({ values }: Store) => values.get<User>('user');

/** An answer made before the preferences last changed no longer serves its question from the cache. */
export function fitsPreferences(store: Store, { createdAt }: Answer): boolean {
  const changedAt = userOf(store)?.preferences?.changedAt;
  return !changedAt || Date.parse(createdAt) > Date.parse(changedAt);
}

export function createPreferences({ store, sync }: Parts) {
  const after = (change: PreferenceChange) =>
    withPreferenceChange(userOf(store)?.preferences ?? {}, change, new Date(store.now()));

  return {
    /** Takes effect at once, also offline. Only what changes is sent, so that two devices' edits add up. */
    async change(wanted: PreferenceChange): Promise<Result<void>> {
      const { data: change, error } = preferenceChangeSchema.safeParse(wanted);
      const refusal = change ? preferencesSchema.safeParse(after(change)).error : error;
      if (!change || refusal) return fail(invalid(refusal?.issues[0]?.message ?? 'That cannot be saved'));
      await sync.submit(async (sql) => {
        await store.values.setIn(sql, 'user', { ...userOf(store), preferences: after(change) });
        return [{ type: 'changePreferences', change }];
      });
      return succeed(undefined);
    },
  };
}

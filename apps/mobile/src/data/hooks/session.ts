import { useFocusEffect } from '@react-navigation/native';
import type { User } from '@visual-ai-answer/contract';
import { use, useCallback, useState } from 'react';
import { createStore, useStore } from 'zustand';
import type { SyncState } from '../sync/sync.ts';
import { DataContext, useData, useOpenedData } from './context.ts';
import { useStoredValue } from './values.ts';

export type Session =
  | { status: 'loading' | 'otherTab' | 'unavailable' | 'signedOut' }
  /** `expired` stops requests, but never reading. */
  | { status: 'signedIn'; user: User; expired: boolean };

const noAccess = createStore(() => ({ token: null, rejectedAs: undefined, renewing: false }));

export function useSession(): Session {
  const opening = use(DataContext);
  const access = useStore(useOpenedData()?.session.access ?? noAccess);
  const [user] = useStoredValue<User | undefined>('user', undefined);
  if (opening.status !== 'open') return opening;
  if (!user || access.renewing) return { status: 'signedOut' };
  return { status: 'signedIn', user, expired: access.token === null || access.rejectedAs !== undefined };
}

/** For signed-in screens. It keeps the last user while such a screen slides away after sign-out. */
export function useUser(): User {
  const [stored] = useStoredValue<User | undefined>('user', undefined);
  const [last, setLast] = useState(stored);
  if (stored && stored !== last) setLast(stored);
  const user = stored ?? last;
  if (!user) throw new Error('Nobody is signed in');
  return user;
}

export function useConnection() {
  return useStore(useData().connection.state);
}

export function useSyncState<Value>(select: (state: SyncState) => Value): Value {
  return useStore(useData().sync.state, select);
}

/** Catches up with the user's other devices whenever this screen comes into view. */
export function useSyncOnFocus(): void {
  const { sync } = useData();
  useFocusEffect(useCallback(() => void sync.run(), [sync]));
}

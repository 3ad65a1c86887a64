import { useCallback } from 'react';
import { createStore, useStore } from 'zustand';
import { useOpenedData } from './context.ts';

export type Appearance = 'system' | 'light' | 'dark';

const noValues = createStore<Record<string, unknown>>(() => ({}));

/** Like `useState`, but kept on the device. See store/values.ts for what the key's prefix means. */
export function useStoredValue<Value>(key: string, initial: Value): [Value, (value: Value) => void] {
  const values = useOpenedData()?.store.values;
  const stored = useStore(values?.state ?? noValues, (all) => all[key]) as Value | undefined;
  const set = useCallback((value: Value) => values?.set(key, value), [values, key]);
  return [stored === undefined ? initial : stored, set];
}

export function useAppearance() {
  return useStoredValue<Appearance>('device:appearance', 'system');
}

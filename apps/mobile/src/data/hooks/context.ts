import { createContext, use } from 'react';
import type { Data } from '../create-data.ts';

export type Opening = { status: 'loading' | 'otherTab' | 'unavailable' } | { status: 'open'; data: Data };

export const DataContext = createContext<Opening>({ status: 'loading' });

export function useOpenedData(): Data | undefined {
  const opening = use(DataContext);
  return opening.status === 'open' ? opening.data : undefined;
}

/** For screens, which show only once the store is open. */
export function useData(): Data {
  const data = useOpenedData();
  if (!data) throw new Error('The store is not open yet: check useSession() first');
  return data;
}

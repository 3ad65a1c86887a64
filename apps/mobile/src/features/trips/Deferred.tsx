import { Suspense, type ReactNode } from 'react';
import { Header, Screen } from '../../ui';

/** Both trip screens are one download, so that neither they nor what they share weigh on Home. */
export const loadScreens = () => import('./screens');

export function Deferred({ children }: { children: ReactNode }) {
  return <Suspense fallback={<Screen header={<Header />}>{null}</Screen>}>{children}</Suspense>;
}

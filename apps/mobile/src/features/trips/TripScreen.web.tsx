import { lazy, Suspense } from 'react';
import { Header, Screen } from '../../ui';
import type { TripScreenProps } from './screens';

// Keeps the trip screens out of the script that Home waits for.
const Loaded = lazy(() => import('./screens'));

export function TripScreen(props: TripScreenProps) {
  return (
    <Suspense fallback={<Screen header={<Header />}>{null}</Screen>}>
      <Loaded {...props} />
    </Suspense>
  );
}

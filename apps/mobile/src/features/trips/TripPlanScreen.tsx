import { lazy } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { Deferred, loadScreens } from './Deferred';

const TripPlan = lazy(async () => ({ default: (await loadScreens()).TripPlan }));

export function TripPlanScreen(props: ScreenProps<'TripPlan'>) {
  return (
    <Deferred>
      <TripPlan {...props} />
    </Deferred>
  );
}

import { lazy } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { Deferred, loadScreens } from './Deferred';

const TripSetup = lazy(async () => ({ default: (await loadScreens()).TripSetup }));

export function TripSetupScreen(props: ScreenProps<'TripSetup'>) {
  return (
    <Deferred>
      <TripSetup {...props} />
    </Deferred>
  );
}

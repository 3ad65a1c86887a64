import type { ScreenProps } from '../../navigation/routes';
import { TripPlan } from './plan/TripPlan';
import { TripSetup } from './setup/TripSetup';

export type TripScreenProps = ScreenProps<'TripSetup'> | ScreenProps<'TripPlan'>;

const isSetup = (props: TripScreenProps): props is ScreenProps<'TripSetup'> => props.route.name === 'TripSetup';

/** One component for both routes, so that the web loads them together and "Build plan" waits for no download. */
export default function TripScreen(props: TripScreenProps) {
  return isSetup(props) ? <TripSetup {...props} /> : <TripPlan {...props} />;
}

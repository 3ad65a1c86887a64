export { TripScreen as TripSetupScreen } from './TripScreen';

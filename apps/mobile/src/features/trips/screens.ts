export { TripSetup } from './setup/TripSetup';
export { TripSetup as TripPlan } from './setup/TripSetup';

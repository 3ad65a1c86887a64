export { TripPlan } from './plan/TripPlan';
export { TripSetup } from './setup/TripSetup';

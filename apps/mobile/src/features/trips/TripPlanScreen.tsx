export { TripScreen as TripPlanScreen } from './TripScreen';

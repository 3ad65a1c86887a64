export { default as TripScreen } from './screens';

export { LayeredMap as MapCanvas } from './LayeredMap';

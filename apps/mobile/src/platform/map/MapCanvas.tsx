export { SystemMap as MapCanvas } from './SystemMap';

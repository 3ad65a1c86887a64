import Constants from 'expo-constants';
import { LayeredMap } from './LayeredMap';
import { SystemMap } from './SystemMap';

// Google Maps crashes a build that has no key.
export const MapCanvas = Constants.expoConfig?.extra?.hasGoogleMapsKey ? SystemMap : LayeredMap;

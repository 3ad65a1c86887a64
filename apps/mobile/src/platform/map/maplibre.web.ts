import { Map, setWorkerUrl, type MapOptions } from 'maplibre-gl';
import { vendorUrl } from './vendor.web';

setWorkerUrl(vendorUrl('maplibre-gl-worker.js'));

/** North stays up and the map stays flat, so that the outline and the markers line up with it. */
export function createMap(options: MapOptions): Map {
  const map = new Map({ ...options, attributionControl: false, dragRotate: false, maxPitch: 0, fadeDuration: 0 });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.getCanvas().style.position = 'absolute';
  return map;
}

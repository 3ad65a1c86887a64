import { z } from 'zod';
import { latitude, longitude } from '../../primitives.ts';
import { defineBlock } from '../define.ts';

export const map = defineBlock({
  payload: z.object({
    center: z.tuple([longitude, latitude]),
    zoom: z.number().min(0).max(22),
    markers: z.array(z.object({ label: z.string(), lon: longitude, lat: latitude })),
  }),
  icon: 'map-pin',
  heading: 'On the map',
  parts({ markers }) {
    const links = markers.map(({ label, lat, lon }) => ({
      label,
      url: `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}`,
      detail: 'Map',
    }));
    return [{ type: 'links', links }];
  },
});

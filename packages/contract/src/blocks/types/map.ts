import { z } from 'zod';
import { latitude, longitude } from '../../primitives.ts';
import { defineBlock } from '../define.ts';

export const map = defineBlock({
  payload: z.object({
    center: z.tuple([longitude, latitude]),
    zoom: z.number().min(0).max(22),
    markers: z.array(z.object({ label: z.string(), detail: z.string().optional(), lon: longitude, lat: latitude })),
    /** Places that the answer wanted on it, and that no data has. */
    missing: z.array(z.string()).optional(),
  }),
  icon: 'map-pin',
  parts: ({ markers, center: [lon, lat], zoom, missing }) => [
    {
      type: 'map',
      markers,
      camera: { lat, lon, zoom },
      ...(missing && { note: `Not on the map: ${missing.join('; ')}` }),
    },
  ],
});

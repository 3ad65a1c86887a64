import { z } from 'zod';
import { latitude, longitude } from '../../primitives.ts';
import { defineBlock } from '../define.ts';

export const map = defineBlock({
  payload: z.object({
    center: z.tuple([longitude, latitude]),
    zoom: z.number().min(0).max(22),
    markers: z.array(z.object({ label: z.string(), detail: z.string().optional(), lon: longitude, lat: latitude })),
  }),
  icon: 'map-pin',
  parts: ({ markers, center: [lon, lat], zoom }) => [{ type: 'map', markers, camera: { lat, lon, zoom } }],
});

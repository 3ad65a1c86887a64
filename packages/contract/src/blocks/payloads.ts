import { z } from 'zod';
import { latitude, longitude, photoSchema } from '../primitives.ts';

export const text = z.object({
  /** Markdown with [n] citations. Links and pictures in it are never rendered. */
  text: z.string(),
  /** Marks a source's own words. */
  quote: z.boolean().optional(),
  /** A proofread text with the changes to names and amounts that `text` holds back. */
  proposed: z.string().optional(),
});

export const photo = photoSchema.extend({ title: z.string().optional(), caption: z.string().optional() });

export const map = z.object({
  center: z.tuple([longitude, latitude]),
  zoom: z.number().min(0).max(22),
  markers: z.array(z.object({ label: z.string(), lon: longitude, lat: latitude })),
});

/** Labels, details, cells and steps are inline Markdown with [n] citations. */
export const timeline = z.object({
  events: z.array(z.object({ date: z.string(), label: z.string(), detail: z.string().default('') })).min(1),
});

const cell = z.object({
  text: z.string(),
  /** The bar's length from 0 to 1, where a row's figures can be compared. */
  bar: z.number().min(0).max(1).optional(),
});

export const comparison = z.object({
  columns: z.array(z.string()).min(1),
  rows: z.array(z.object({ label: z.string(), cells: z.array(cell) })).min(1),
});

export const steps = z.object({
  steps: z.array(z.object({ title: z.string().optional(), text: z.string() })).min(1),
});

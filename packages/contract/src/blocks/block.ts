import { z } from 'zod';
import { claimSchema } from '../claims.ts';
import { coverageSchema, newsStorySchema } from '../news.ts';
import * as cards from './cards.ts';
import * as payloads from './payloads.ts';

/** The icons that the app draws beside a section. Any other name shows the block type's own. */
export const sectionIcons = [
  'sparkles',
  'clock',
  'map-pin',
  'columns-2',
  'list-ordered',
  'list',
  'image',
  'newspaper',
  'info',
  'lightbulb',
  'triangle-alert',
  'book-open',
  'users',
  'coins',
  'flask-conical',
  'heart-pulse',
  'leaf',
  'landmark',
  'utensils',
  'cloud-sun',
  'calculator',
  'quote',
  'scale',
  'route',
  'circle-help',
  'life-buoy',
] as const;
export type SectionIcon = (typeof sectionIcons)[number];

function blockOf<Type extends string, Payload extends z.ZodType>(type: Type, payload: Payload) {
  return z.object({
    type: z.literal(type),
    id: z.string().min(1),
    icon: z.string(),
    /** The heading of the section that this block starts. */
    title: z.string().optional(),
    payload,
    sourceRefs: z.array(z.int().positive()),
    /** Present once the block's claims have been checked against the sources. */
    claims: z.array(claimSchema).optional(),
  });
}

export const blockSchema = z.discriminatedUnion('type', [
  blockOf('text', payloads.text),
  blockOf('photo', payloads.photo),
  blockOf('map', payloads.map),
  blockOf('timeline', payloads.timeline),
  blockOf('comparison', payloads.comparison),
  blockOf('steps', payloads.steps),
  blockOf('story', newsStorySchema),
  blockOf('coverage', coverageSchema),
  blockOf('facts', cards.facts),
  blockOf('result', cards.result),
  blockOf('weather', cards.weather),
  blockOf('help', cards.help),
  blockOf('tripOffer', cards.tripOffer),
]);
export type Block = z.infer<typeof blockSchema>;
export type BlockType = Block['type'];
export type BlockOf<Type extends BlockType> = Extract<Block, { type: Type }>;

/** The text block that opens every answer and holds its place at the top. */
export const openingBlockId = 'opening';

import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { currencyCode, latitude, longitude, minutesOf, sightCategories, weekdays } from '@visual-ai-answer/contract';
import { z } from 'zod';

const guideFolder = join(import.meta.dirname, '../../../../guide');

function yamlFilesIn(folder: string): string[] {
  const names = readdirSync(folder).filter((name) => name.endsWith('.yaml'));
  return names.sort().map((name) => join(folder, name));
}

/** One file for each destination. */
export const guideFiles = () => yamlFilesIn(guideFolder);

/** One file of short entries for each part of the world. */
export const townFiles = () => yamlFilesIn(join(guideFolder, 'towns'));

/** One file of through trains for each part of the world. */
export const railFiles = () => yamlFilesIn(join(guideFolder, 'rail'));

export const geoNamesFile = join(guideFolder, 'tables/towns.tsv.br');
export const openSightsFile = join(guideFolder, 'tables/open-sights.yaml');

type Table =
  | ('airports' | 'airport-changes' | 'bases' | 'car-free' | 'english-names')
  | ('fixed-links' | 'landmarks' | 'price-levels' | 'regions' | 'stations');

export function guideTable(name: Table): string {
  return join(guideFolder, 'tables', `${name}.csv`);
}

const text = z.coerce.string().trim().min(1);
const amount = z.number().nonnegative();
const point = z.tuple([latitude, longitude]).transform(([lat, lon]) => ({ lat, lon }));
const closed = z.array(z.enum(weekdays)).max(6).default([]);
const getAround = z.enum(['transit', 'taxi', 'car']);
const months = z.array(z.int().min(1).max(12)).optional();
const time = '(?:[01]\\d|2[0-3]):[0-5]\\d';
const clock = z.string().regex(new RegExp(`^${time}$`), 'expected a time such as "13:00"');

const hours = z
  .string()
  .regex(new RegExp(`^${time}-${time}$`), 'expected hours such as "09:00-17:00"')
  .transform((range) => ({ opens: range.slice(0, 5), closes: range.slice(6) }))
  .refine(({ opens, closes }) => minutesOf(opens) < minutesOf(closes), 'expected it to open before it closes');

const sight = z.strictObject({
  name: text,
  /** Its title on English Wikipedia. */
  wiki: text.optional(),
  at: point,
  /** It names the day. */
  area: text,
  kind: z.enum(sightCategories).exclude(['excursion']),
  minutes: z.int().min(10).max(600),
  /** Those that hold all year. Hours, closures, months and fees that are in doubt are left out. */
  hours: hours.optional(),
  closed,
  closedDates: z
    .array(
      z
        .string()
        .regex(/^(?:\d\d-\d\d|easter|easter-monday)$/, 'expected a day such as "12-26", "easter" or "easter-monday"'),
    )
    .optional(),
  /** 0 is free. */
  fee: amount.optional(),
  /** The sight whose ticket covers it. */
  ticketWith: text.optional(),
  indoor: z.boolean(),
  kids: z.boolean(),
  best: z.enum(['morning', 'sunset', 'evening']).optional(),
  months,
  /** It is reached by boat. */
  ferry: z.boolean().optional(),
  note: text,
});

const dayTrip = z.strictObject({
  name: text,
  wiki: text.optional(),
  at: point,
  mode: z.enum(['rail', 'bus', 'car', 'ferry']),
  /** One way. */
  travelMinutes: z.int().min(5).max(300),
  minutes: z.int().min(30).max(600),
  /** A return for one. */
  fare: amount.optional(),
  fee: amount.optional(),
  closed,
  months,
  /** It is made even on a short stay. */
  essential: z.boolean().optional(),
  note: text,
});

export const guideEntrySchema = z
  .strictObject({
    name: text,
    aliases: z.array(text).default([]),
    country: z.string().regex(/^[A-Z]{2}$/),
    center: point,
    timeZone: text,
    /** Of every amount in the entry. */
    currency: currencyCode,
    /** The main one first. */
    airports: z.array(z.string().regex(/^[A-Z]{3}$/)),
    /** The first day is then gentle. */
    highAltitude: z.boolean().optional(),
    /** When afternoons are too hot outdoors. */
    hotMonths: months,
    getAround,
    /** An area to sleep in. */
    base: z.strictObject({ name: text, at: point }),
    /** Meals are for one, and the room is a mid-range double. */
    costs: z.strictObject({ lunch: amount, dinner: amount, transitRide: amount, taxiKm: amount, room: amount }),
    meals: z.strictObject({ lunch: clock, dinner: clock }),
    /** Best first. An entry needs 15, with 5 food areas, 2 day trips and 6 tips. */
    sights: z.array(sight),
    foodAreas: z.array(
      z.strictObject({ name: text, at: point, only: z.enum(['lunch', 'dinner']).optional(), note: text }),
    ),
    dayTrips: z.array(dayTrip),
    /** Each has the name of its day trip as its area. Without them a day out is one long visit. */
    dayTripSights: z.array(sight).default([]),
    tips: z.array(text),
  })
  .refine(
    ({ dayTrips, dayTripSights }) => dayTripSights.every(({ area }) => dayTrips.some(({ name }) => name === area)),
    'the area of each of dayTripSights must be the name of a day trip',
  )
  .refine(
    ({ sights }) => sights.every(({ ticketWith }) => !ticketWith || sights.some(({ name }) => name === ticketWith)),
    'ticketWith must be the name of another sight',
  );
export type GuideEntry = z.infer<typeof guideEntrySchema>;

const when = sight.pick({ hours: true, months: true });
const highlight = z
  .tuple([
    text,
    latitude,
    longitude,
    sight.shape.kind,
    sight.shape.minutes,
    text,
    z.string().nullish(),
    when.optional(),
  ])
  .transform(([name, lat, lon, category, minutes, note, wiki, limits]) => ({
    name,
    lat,
    lon,
    category,
    minutes,
    note,
    wiki,
    ...limits,
  }));

/** A town's main sights, best first, without fees. The pack and Wikivoyage add to them. */
export const townEntrySchema = z.strictObject({
  name: text,
  aliases: z.array(text).default([]),
  country: z.string().regex(/^[A-Z]{2}$/),
  center: point,
  /** Where to sleep, if not in the centre of a town of this name. */
  stay: text.optional(),
  /** With `transit`, the journey there may be by train however small the town is. */
  getAround: getAround.optional(),
  food: text,
  tip: text,
  sights: z.array(highlight).min(5),
});
export type TownEntry = z.infer<typeof townEntrySchema>;

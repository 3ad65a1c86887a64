import type { Leg, Point, SightCategory, Source, Weekday } from '@visual-ai-answer/contract';

export interface Spot extends Point {
  name: string;
}

/** The way from the base to a place out of town, and its return fare for one. */
export interface Reach {
  mode: Leg['mode'];
  minutes: number;
  fare: number;
}

export interface Sight extends Spot {
  id: string;
  category: SightCategory;
  /** From 0, the best. Excursions are ranked among themselves. */
  rank: number;
  /** Its quarter. */
  area?: string;
  minutes: number;
  hours?: { opens: string; closes: string };
  closedOn: Weekday[];
  /** Days of each year, as MM-DD. */
  closedDates?: string[];
  months?: number[];
  /** For one adult; absent when it is not known. */
  fee?: number;
  /** The id of the sight whose ticket covers it. */
  ticketWith?: string;
  indoor: boolean;
  kids: boolean;
  best?: 'morning' | 'sunset' | 'evening';
  /** Reached only by boat. */
  ferry?: boolean;
  /** For an excursion and its parts. */
  reach?: Reach;
  /** The sights that an excursion is made of, best first. */
  parts?: Sight[];
  /** The id of the excursion that it is a part of. */
  partOf?: string;
  /** For the day of an excursion. */
  tip?: string;
  /** An excursion that many come for, so that even a short trip makes room for it. */
  essential?: boolean;
  note: string;
  /** Its English Wikipedia title. */
  wiki?: string;
  /** A file name on Wikimedia Commons. */
  image?: string;
  /** Where it is from. Outside the guide, nothing is known of when a place is closed. */
  origin: 'guide' | 'data' | 'model';
  /** No data has its point, which is the model's guess or the town's centre. */
  isUnplaced?: boolean;
  /** The centre of the city that it belongs to, for a stay in a town beside that city. */
  inCity?: Point;
  /** The traveller asked to go to this very place. */
  wanted?: boolean;
}

/** Equal for sights that one ticket covers. */
export function ticketOf({ ticketWith, id }: Sight): string {
  return ticketWith ?? id;
}

export interface FoodArea extends Spot {
  only?: MealName;
  /** On an island that is reached by boat. */
  ferry?: boolean;
  note: string;
}

export type MealName = 'lunch' | 'dinner';

/** All that the planner knows of where a trip goes. Amounts are in `currency`. */
export interface Destination {
  name: string;
  center: Point;
  country: string;
  timeZone: string;
  currency: string;
  inGuide: boolean;
  /** The first days have to be gentle. */
  highAltitude?: boolean;
  hotMonths?: number[];
  getAround: 'transit' | 'taxi' | 'car';
  base: Spot;
  costs: { lunch: number; dinner: number; transitRide: number; taxiKm: number; room: number };
  meals: Record<MealName, string>;
  sights: Sight[];
  excursions: Sight[];
  foodAreas: FoodArea[];
  tips: string[];
  warnings: string[];
  /** Each is listed if the trip visits one of its `stopIds`, or always if it has none. */
  sources: { source: Omit<Source, 'n'>; stopIds?: string[] }[];
}

/** The stops that can stand for a sight or an excursion. */
export function withParts(sight: Sight): Sight[] {
  return [sight, ...(sight.parts ?? [])];
}

export function everySight({ sights, excursions }: Destination): Sight[] {
  return [...sights, ...excursions.flatMap(withParts)];
}

/** A trip that cannot be planned. The message tells the traveller why, and what to change. */
export class Unplannable extends Error {}

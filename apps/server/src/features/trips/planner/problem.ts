import type { Conflict, LookedUp, Rates, Stay, TripDay, TripRequest, TripStage } from '@visual-ai-answer/contract';
import type { Places } from '../../../engine/places/places.ts';
import type { Destination } from '../destination/types.ts';

/** A place to sleep, with all that is known of it. */
export interface Base {
  asked: Stay;
  destination: Destination;
  /** Its claim on the nights that the traveller has not fixed. */
  usualNights: number;
  /** The planner chose it, so it can go without a word. */
  isProposed?: boolean;
}

/** An earlier plan. A base that has the same days as in it keeps their sights, but for the `open` days. */
export interface Earlier {
  days: TripDay[];
  bases: { name: string; firstDay: number; lastDay: number }[];
  open: number[];
}

export interface Problem {
  id: string;
  request: TripRequest;
  bases: Base[];
  /** How many of the bases, from the first, keep their place in the order. */
  inOrder: number;
  /** What could not be kept when the bases were chosen. */
  conflicts?: Conflict[];
  lookedUp?: LookedUp[];
  places: Places;
  rates: Rates;
  /** The present instant, for a trip that starts today. */
  notBefore?: number;
  earlier?: Earlier;
  onStage?: (stage: TripStage) => void;
}

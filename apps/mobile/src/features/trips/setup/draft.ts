import {
  isSamePlace,
  tripRequestSchema,
  type BlockOf,
  type Choices,
  type Comfort,
  type Diet,
  type Interest,
  type Pace,
  type Place,
  type Stay,
  type TripRequest,
} from '@visual-ai-answer/contract';
import { readAmount, readCount, readList, readTime } from './typed';

/** What is typed in a place field, and the suggestion that it came from, if any. */
export interface PlaceEntry {
  text: string;
  place?: Place;
  /** It is the home town from Settings, and was not typed. */
  isHome?: boolean;
}

export interface StayDraft {
  entry: PlaceEntry;
  /** 0 leaves them to the planner. */
  nights: number;
  hotel: string;
  hotelPaid: boolean;
  journeyTime: string;
  journeyPaid: boolean;
}

export interface AppointmentDraft {
  title: string;
  date: string;
  start: string;
  minutes: string;
  where: string;
  isMeal: boolean;
}

/** What belongs to one trip, and would otherwise shape the next one unnoticed. */
export const unbooked = {
  arrivalTime: '',
  arrivalAirport: '',
  departureTime: '',
  departureAirport: '',
  journeyPaid: false,
  mustSee: '',
  budget: '',
  appointments: [] as AppointmentDraft[],
};

/** The form as it was typed. A date or currency that is left out is tomorrow, or the user's setting. */
export type Draft = typeof unbooked & {
  origin: PlaceEntry;
  stays: StayDraft[];
  /** The country that the stays were first proposed for, which names the trip. */
  area?: Place;
  keepOrder: boolean;
  startDate?: string;
  days: string;
  travelers: string;
  pace: Pace;
  currency?: string;
  /** If the budget is not in the trip's currency. */
  budgetCurrency?: string;
  comfort: Comfort;
  interests: Interest[];
  diets: Diet[];
  withChildren: boolean;
  childAges: string;
  littleWalking: boolean;
  choices?: Choices;
};

export type FilledDraft = Draft & Required<Pick<Draft, 'startDate' | 'currency'>>;

/** By the field's path in the request: "days", "stays.1.place". */
export type Problems = Partial<Record<string, string>>;

export interface FormProps {
  draft: FilledDraft;
  change: (changes: Partial<Draft>) => void;
  problems: Problems;
}

export const entryOf = (place: Place): PlaceEntry => ({ text: place.name, place });

export function stayDraft(entry: PlaceEntry = { text: '' }, stay?: Stay): StayDraft {
  const { nights = 0, hotel = '', hotelPaid = false, journeyTime = '', journeyPaid = false } = stay ?? {};
  return { entry, nights, hotel, hotelPaid, journeyTime, journeyPaid };
}

export const emptyDraft: Draft = {
  ...unbooked,
  origin: { text: '' },
  stays: [stayDraft()],
  keepOrder: false,
  days: '3',
  travelers: '2',
  pace: 'balanced',
  comfort: 'mid-range',
  interests: [],
  diets: [],
  withChildren: false,
  childAges: '',
  littleWalking: false,
};

/** The whole form for a request, or for an offer, which has only what was said. It has no origin unless one was given. */
export function draftOf(given: BlockOf<'tripOffer'>['payload']): Omit<Draft, 'origin'> & Partial<Draft> {
  const { origin, destination, stays = [], unknownPlaces = [], unknownOrigin, childAges = [], budget, ...rest } = given;
  const { origin: _, ...empty } = emptyDraft;
  const listed = stays.length > 0 ? stays : [{ place: destination }];
  return {
    ...empty,
    ...Object.fromEntries(Object.entries(rest).filter(([, value]) => value !== undefined)),
    ...((origin ?? unknownOrigin) && { origin: origin ? entryOf(origin) : { text: unknownOrigin ?? '' } }),
    stays: [
      ...listed.map((stay) => stayDraft(entryOf(stay.place), stay)),
      ...unknownPlaces.map((text) => stayDraft({ text })),
    ],
    area: listed.some(({ place }) => isSamePlace(place, destination)) ? undefined : destination,
    keepOrder: given.keepOrder ?? (stays.length > 1 && stays.every(({ nights }) => nights)),
    startDate: given.startDate,
    days: String(
      given.days ??
        Math.max(
          3,
          stays.reduce((days, { nights = 3 }) => days + nights, stays.length > 1 ? 1 : 0),
        ),
    ),
    travelers: String(given.travelers ?? empty.travelers),
    withChildren: Boolean(given.withChildren) || childAges.length > 0,
    childAges: childAges.join(', '),
    mustSee: given.mustSee?.join(', ') ?? '',
    budget: budget ? String(budget.amount) : '',
    budgetCurrency: budget?.currency,
    choices: given.choices,
    appointments: (given.appointments ?? []).map(({ minutes, where = '', isMeal = false, ...appointment }) => ({
      ...{ ...appointment, where, isMeal },
      minutes: String(minutes),
    })),
  };
}

const unlessEmpty = <Item>(items: Item[]) => (items.length > 0 ? items : undefined);

function readStays({ stays }: Draft) {
  const isTour = stays.length > 1;
  const read = stays.map(({ entry, nights, hotel, hotelPaid, journeyTime, journeyPaid }, at) => ({
    place: entry.place,
    nights: (isTour && nights) || undefined,
    hotel: hotel.trim() || undefined,
    hotelPaid: hotelPaid || undefined,
    journeyTime: at > 0 ? readTime(journeyTime) : undefined,
    journeyPaid: (at > 0 && journeyPaid) || undefined,
  }));
  return isTour || read.some(({ hotel, hotelPaid }) => hotel ?? hotelPaid) ? read : undefined;
}

/** Checks a draft by the server's own schema. */
export function readDraft(draft: FilledDraft): { request?: TripRequest; problems: Problems } {
  const childAges = draft.withChildren
    ? readList(draft.childAges.replace(/\s+/g, ',')).filter((word) => word !== 'and')
    : [];
  const { data, error } = tripRequestSchema.safeParse({
    ...draft,
    origin: draft.origin.place,
    destination: draft.area ?? draft.stays[0]?.entry.place,
    stays: readStays(draft),
    keepOrder: draft.stays.length > 1 ? draft.keepOrder : undefined,
    days: readCount(draft.days),
    travelers: readCount(draft.travelers),
    interests: unlessEmpty([...draft.interests].sort()),
    diets: unlessEmpty(draft.diets),
    withChildren: draft.withChildren || undefined,
    childAges: unlessEmpty(childAges.map(readCount)),
    littleWalking: draft.littleWalking || undefined,
    comfort: draft.comfort === 'mid-range' ? undefined : draft.comfort,
    budget: draft.budget.trim()
      ? { amount: readAmount(draft.budget), currency: draft.budgetCurrency ?? draft.currency }
      : undefined,
    mustSee: unlessEmpty(readList(draft.mustSee)),
    arrivalTime: readTime(draft.arrivalTime),
    departureTime: readTime(draft.departureTime),
    arrivalAirport: draft.arrivalAirport.trim() || undefined,
    departureAirport: draft.departureAirport.trim() || undefined,
    journeyPaid: draft.journeyPaid || undefined,
    appointments: unlessEmpty(
      draft.appointments.map(({ title, date, start, minutes, where, isMeal }) => ({
        ...{ title, date, start: readTime(start) ?? '', minutes: readCount(minutes) },
        where: where.trim() || undefined,
        isMeal: isMeal || undefined,
      })),
    ),
  });
  const pathOf = (path: PropertyKey[]) => path.slice(0, path.length === 3 ? 3 : 1).join('.');
  return {
    request: data,
    problems: Object.fromEntries(error?.issues.map(({ path, message }) => [pathOf(path), message]) ?? []),
  };
}

/** A list with one item changed. */
export function withChange<Item>(items: Item[], index: number, changes: Partial<Item>): Item[] {
  return items.map((item, at) => (at === index ? { ...item, ...changes } : item));
}

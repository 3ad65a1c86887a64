import { tripRequestSchema, type Interest, type Pace, type Place, type TripRequest } from '@visual-ai-answer/contract';

/** What is typed in a place field, and the suggestion that it came from, if any. */
export interface PlaceEntry {
  text: string;
  place?: Place;
}

/** The form as it was typed. A date or currency that is left out is tomorrow, or the user's setting. */
export interface Draft {
  origin: PlaceEntry;
  destination: PlaceEntry;
  startDate?: string;
  days: string;
  travelers: string;
  pace: Pace;
  currency?: string;
  interests: Interest[];
  withChildren: boolean;
  arrivalTime: string;
  departureTime: string;
}

export type Problems = Partial<Record<keyof Draft, string>>;

export const emptyDraft: Draft = {
  origin: { text: '' },
  destination: { text: '' },
  days: '3',
  travelers: '2',
  pace: 'balanced',
  interests: [],
  withChildren: false,
  arrivalTime: '',
  departureTime: '',
};

export const entryOf = (place: Place): PlaceEntry => ({ text: place.name, place });

export function draftOf(request: TripRequest): Draft {
  const { interests = [], withChildren = false, arrivalTime = '', departureTime = '' } = request;
  return {
    ...request,
    origin: entryOf(request.origin),
    destination: entryOf(request.destination),
    days: String(request.days),
    travelers: String(request.travelers),
    interests,
    withChildren,
    arrivalTime,
    departureTime,
  };
}

/** "15:30" for "1530", "15.30", "15h30" or "3:30 pm". Anything else is left for the schema to refuse. */
function readTime(typed: string): string | undefined {
  const text = typed.normalize('NFKC').toLowerCase().replace(/\s/g, '');
  const [, hour, minutes = '00', half] = /^(\d{1,2})[:.,h]?(\d\d)?(?:([ap])\.?m?\.?)?$/.exec(text) ?? [];
  if (!hour || (half && Number(hour) > 12)) return text || undefined;
  const hours = half ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : Number(hour);
  return `${String(hours).padStart(2, '0')}:${minutes}`;
}

export const readCount = (typed: string) => Number(typed.normalize('NFKC'));

/** Checks a draft by the server's own schema. */
export function readDraft(draft: Required<Draft>): { request?: TripRequest; problems: Problems } {
  const { data, error } = tripRequestSchema.safeParse({
    ...draft,
    origin: draft.origin.place,
    destination: draft.destination.place,
    days: readCount(draft.days),
    travelers: readCount(draft.travelers),
    interests: draft.interests.length > 0 ? [...draft.interests].sort() : undefined,
    withChildren: draft.withChildren || undefined,
    arrivalTime: readTime(draft.arrivalTime),
    departureTime: readTime(draft.departureTime),
  });
  const problems = Object.fromEntries(error?.issues.map(({ path, message }) => [path[0], message]) ?? []);
  return { request: data, problems };
}

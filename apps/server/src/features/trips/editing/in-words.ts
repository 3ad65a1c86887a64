import {
  comforts,
  dayPaces,
  distanceKm,
  tripRequestSchema,
  type Stay,
  type TripRequest,
} from '@visual-ai-answer/contract';
import { readWishes } from '../../../engine/converse/trip-wishes.ts';
import { withParts } from '../destination/types.ts';
import { bestNamed } from '../planner/naming.ts';
import { dayWith } from '../planner/remarks.ts';
import { SAME_TOWN_KM } from '../planner/travel.ts';
import { sightsOn } from './by-hand.ts';
import { choosing, pacing } from './choices.ts';
import { isSame, refuse, type Editor, type Revision } from './editor.ts';
import type { Change } from './read-change.ts';

/** A change to one of these chooses every day's sights again. */
const reshaping = [
  ...(['origin', 'startDate', 'pace', 'interests', 'childAges', 'littleWalking', 'budget'] as const),
  ...(['arrivalTime', 'arrivalAirport', 'departureTime', 'departureAirport'] as const),
];
const forgotten: Record<NonNullable<Change['forget']>[number], Partial<TripRequest>> = {
  budget: { budget: undefined },
  arrive: { arrivalTime: undefined, arrivalAirport: undefined },
  leave: { departureTime: undefined, departureAirport: undefined },
};

/** The route after a change, if it changes. A town that stays keeps its hotel and bookings. */
function routeAfter(
  change: Change,
  wished: Stay[] | undefined,
  { request, settings, places }: Editor,
): Partial<TripRequest> {
  const before = settings.map(({ asked }) => asked);
  const isAt = (stay: Stay, other: Stay) => distanceKm(stay.place, other.place) < SAME_TOWN_KM;
  const isCalled = ({ place }: Stay, name: string) => {
    const named = places.named(name, place);
    return named?.kind !== 'landmark' && named !== undefined && distanceKm(named, place) < 1;
  };
  const stays = (
    wished?.map((stay) => ({ ...before.find((other) => isAt(stay, other)), nights: undefined, ...stay })) ?? before
  )
    .filter((stay) => !change.skip?.some((name) => isCalled(stay, name)))
    .map((stay): Stay => {
      const booking = change.booked?.find(({ to }) => isCalled(stay, to));
      return booking ? { ...stay, journeyTime: booking.time.padStart(5, '0'), journeyPaid: booking.paid } : stay;
    });
  const [first] = stays;
  if (!first) throw refuse('A trip needs somewhere to go.');
  if (isSame(stays, before)) return {};

  const isNew = stays.some((stay) => !before.some((other) => isAt(stay, other)));
  const countryOf = (place: Stay['place']) => places.townAt(place)?.country;
  const isInArea =
    places.basesIn(request.destination).length > 0 &&
    stays.every(({ place }) => countryOf(place) === countryOf(request.destination));
  return { stays, destination: isInArea ? request.destination : first.place, keepOrder: change.inOrder ?? !isNew };
}

/** Turns what the model wrote into a revision. `notes` say what of it cannot be done. */
export async function revisionFor(change: Change, editor: Editor): Promise<Revision & { notes: string[] }> {
  const { plan, sights, places } = editor;
  const { fields, unknownPlaces, unknownOrigin } = readWishes(change, {
    places,
    trip: editor.request,
    near: editor.request.origin,
  });
  const notes = [...unknownPlaces, ...(unknownOrigin ? [unknownOrigin] : [])].map(
    (name) => `No place called “${name}” is known.`,
  );
  const { stays, keepOrder, mustSee: wanted = [], ...facts } = fields;
  const route = routeAfter(change, stays, editor);
  let request: TripRequest = {
    ...editor.request,
    ...facts,
    ...route,
    ...(facts.childAges && { withChildren: undefined }),
  };
  for (const name of change.forget ?? []) request = { ...request, ...forgotten[name] };

  const open: number[] = [];
  let isReshaped = reshaping.some((field) => !isSame(request[field], editor.request[field]));
  const dayOf = (sight: (typeof sights)[number]) =>
    withParts(sight).flatMap((part) => dayWith(part, plan.days) ?? [])[0];
  const named = (name: string) =>
    bestNamed(name, [...sights.filter(dayOf), ...sights], (sight) => [sight.name, sight.wiki]);
  function isDay(day: number): boolean {
    const isInTrip = Number.isInteger(day) && day >= 1 && day <= request.days;
    if (!isInTrip) notes.push(`The trip has no day ${day}.`);
    return isInTrip;
  }

  const unlisted = [...wanted, ...(change.move ?? []).map(({ sight }) => sight)].filter((name) => !named(name));
  const { mustSees, unfound, conflicts } = await editor.findMustSees(unlisted);
  const meant = (name: string) => named(name) ?? mustSees.find((each) => each.name === name)?.sight;
  // What is out of reach now may not be on a new route.
  if (!route.stays) notes.push(...conflicts.map(({ message }) => message));

  function see(name: string): void {
    if (!route.stays && unfound.includes(name)) return;
    const sight = meant(name);
    const day = sight && dayOf(sight);
    if (day && !route.stays && !isReshaped)
      return void notes.push(`${sight.name} is in the plan already, on day ${day.index + 1}.`);
    const removed = request.choices?.removed?.filter((place) => place.name !== sight?.name);
    request = {
      ...request,
      mustSee: [...new Set([...(request.mustSee ?? []), named(name)?.name ?? name])],
      choices: request.choices && { ...request.choices, removed },
    };
    // A day out may need a night from another town.
    isReshaped ||= !sight || sight.reach !== undefined;
  }
  wanted.forEach(see);

  for (const name of change.skip ?? []) {
    if (route.stays && editor.settings.some(({ destination }) => destination.name === name)) continue;
    const sight = named(name);
    const day = sight && dayOf(sight);
    if (!day) notes.push(`“${name}” is not in the plan.`);
    else request = choosing(request, sight);
    if (day && (sight.category === 'excursion' || sightsOn(day).length === 1)) open.push(day.index);
  }
  for (const { sight: name, day } of change.move?.filter((move) => isDay(move.day)) ?? []) {
    if (unlisted.includes(name)) see(name);
    const sight = meant(name);
    if (sight) request = choosing(request, sight, day - 1);
    isReshaped ||= sight?.reach !== undefined;
  }
  if (change.swapDays?.every(isDay)) {
    const [a = 0, b = 0] = change.swapDays.map((day) => day - 1);
    const townOn = (index: number) => plan.days[index]?.stops.at(-1)?.stay;
    if (townOn(a) !== townOn(b))
      notes.push(`Days ${a + 1} and ${b + 1} are in different towns, so they cannot change places.`);
    else
      for (const [from, to] of [
        [a, b],
        [b, a],
      ] as const)
        for (const place of sightsOn(plan.days[from])) request = choosing(request, place, to);
  }
  const keepsDays = !isReshaped && !route.stays && request.days === plan.days.length;
  for (const { day, make } of change.dayPace?.filter((each) => isDay(each.day)) ?? []) {
    const now = request.choices?.paces?.find((each) => each.day === day - 1)?.pace ?? request.pace;
    const pace = make === 'free' ? 'free' : dayPaces[dayPaces.indexOf(now) + (make === 'slower' ? -1 : 1)];
    const staysEmpty = keepsDays && sightsOn(plan.days[day - 1]).length === 0;
    if (make !== 'fuller' && staysEmpty) notes.push(`Day ${day} has no sights as it is.`);
    else if (!pace || pace === now) notes.push(`Day ${day} is ${now} already.`);
    else {
      request = pacing(request, day - 1, pace);
      open.push(day - 1);
    }
  }
  if (change.spend) {
    const comfort =
      comforts[comforts.indexOf(plan.trip.standard?.rooms ?? 'mid-range') + (change.spend === 'less' ? -1 : 1)];
    if (comfort) request = { ...request, comfort };
    else
      notes.push(
        change.spend === 'less'
          ? 'Rooms and meals are as cheap as they come. Fewer days or places would cost less.'
          : 'Rooms and meals are upscale already.',
      );
  }

  const { data, error } = tripRequestSchema.safeParse(request);
  if (error) throw refuse(`${error.issues[0]?.message}.`);
  return { request: data, open: isReshaped ? 'all' : open, notes };
}

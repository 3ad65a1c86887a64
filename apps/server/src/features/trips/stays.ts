import {
  distanceKm,
  isSamePlace,
  tripLimits,
  type Place,
  type Point,
  type Stay,
  type TripRequest,
} from '@visual-ai-answer/contract';
import type { Places } from '../../engine/places/places.ts';
import { gatewayOf } from './journey/links.ts';
import { leastBy } from './journey/timetable.ts';
import { doorToDoorMinutes } from './planner/order.ts';
import type { Base, Problem } from './planner/problem.ts';

export type Candidate = Omit<Base, 'destination'>;
export type ChosenStays = Pick<Problem, 'inOrder' | 'conflicts'> & { candidates: Candidate[] };
type Proposal = ReturnType<Places['basesIn']>[number];

/** Nobody tours the town that they live in. */
const HOME_KM = 30;
/** A must-see or an airport this close to a base is a reason to stay there. */
const SERVES_KM = 90;
/** A journey this long from home takes a night. */
const OVERNIGHT_MINUTES = 12 * 60;
/** A base is worth a journey of this long for each night there. */
const MINUTES_PER_NIGHT = 220;
const FEWEST_NIGHTS_PER_BASE = 2.5;

/** The best bases of a country or region that fill its nights, those that the traveller's facts point to first. */
function propose(
  area: Stay,
  proposals: Proposal[],
  nights: number,
  room: number,
  request: TripRequest,
  places: Places,
): Candidate[] {
  const away = proposals.filter(({ place }) => distanceKm(place, request.origin) > HOME_KM);
  const options = away.length > 0 ? away : proposals;
  const serving = (point?: Point) => {
    const nearest = point && leastBy(options, ({ place }) => distanceKm(place, point));
    return nearest && distanceKm(nearest.place, point) < SERVES_KM ? [nearest] : [];
  };
  const { arrivalAirport, mustSee = [], appointments = [] } = request;
  const [gateway] = options.flatMap(({ place }) => serving(gatewayOf(places, arrivalAirport, place)));
  const needed = [...appointments.flatMap(({ where }) => where ?? []), ...mustSee].flatMap((name) =>
    serving(places.named(name, area.place)),
  );

  const chosen: Proposal[] = [];
  const most = Math.min(room, Math.ceil(nights / FEWEST_NIGHTS_PER_BASE));
  for (const option of new Set([...(gateway ? [gateway] : []), ...needed, ...options])) {
    const taken = chosen.reduce((sum, each) => sum + each.nights, 0);
    if (chosen.length > 0 && (taken >= nights || chosen.length >= most)) break;
    const isWorthTheWay = ({ place }: Proposal) =>
      doorToDoorMinutes(places, place, option.place) <= option.nights * MINUTES_PER_NIGHT;
    if (
      chosen.length === 0 ||
      needed.includes(option) ||
      (taken + option.nights <= nights + 1 && chosen.some(isWorthTheWay))
    )
      chosen.push(option);
  }

  const route = chosen.splice(0, 1);
  while (chosen.length > 0) {
    const next = leastBy(chosen, ({ place }) => distanceKm(place, (route.at(-1) as Proposal).place));
    route.push(...chosen.splice(chosen.indexOf(next), 1));
  }
  const scale = nights / route.reduce((sum, each) => sum + each.nights, 0);
  return route.map(({ place: { name, lat, lon, osmId }, nights: usual }, at) => ({
    asked: {
      ...(at === 0 && area),
      place: { name, lat, lon, osmId },
      nights: route.length === 1 ? area.nights : undefined,
    },
    usualNights: usual * scale,
    isProposed: at > 0,
  }));
}

/** The places that a trip sleeps in. A country or region becomes a route through it, without those `passedOver`. */
export function chooseStays(request: TripRequest, places: Places, passedOver: Place[]): ChosenStays {
  const { destination, stays: listed = [] } = request;
  const isListed =
    listed.some(({ place }) => distanceKm(place, destination) < 1) ||
    (listed.length > 0 && places.basesIn(destination).length > 0);
  const stays = (isListed ? listed : [{ place: destination }, ...listed]).map((asked: Stay) => ({
    asked,
    proposals: places
      .basesIn(asked.place)
      .filter(({ place }) => !passedOver.some((other) => isSamePlace(other, place))),
    usualNights: places.usualNights(asked.place),
  }));

  const areas = stays.filter(({ proposals }) => proposals.length > 0);
  const open = areas.filter(({ asked }) => !asked.nights);
  const overnight = open.length > 0 && doorToDoorMinutes(places, request.origin, destination) > OVERNIGHT_MINUTES;
  const spare = stays
    .filter((stay) => !open.includes(stay))
    .reduce(
      (left, { asked, usualNights }) => left - (asked.nights ?? usualNights),
      request.days - 1 - Number(overnight),
    );
  const room = 1 + Math.floor((tripLimits.stays - stays.length) / areas.length);
  const candidates = stays.flatMap(({ asked, proposals, usualNights }) =>
    proposals.length > 0
      ? propose(asked, proposals, asked.nights ?? Math.max(1, spare / open.length), room, request, places)
      : { asked, usualNights },
  );

  const comesBack = listed.some(({ place }, at) =>
    listed.slice(0, at).some((other) => isSamePlace(other.place, place)),
  );
  const isFixed = request.keepOrder ?? (listed.length > 1 && listed.every(({ nights }) => nights));
  if (isFixed || comesBack || listed.some(({ journeyTime }) => journeyTime))
    return { candidates, inOrder: candidates.length };
  const mayStartAnywhere = stays[0] === areas[0] && !request.arrivalAirport && !request.arrivalTime;
  return { candidates, inOrder: mayStartAnywhere ? 0 : 1 };
}

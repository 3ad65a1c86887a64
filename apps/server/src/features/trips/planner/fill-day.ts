import { distanceKm } from '@visual-ai-answer/contract';
import { ticketOf, type Destination, type Sight, type Spot } from '../destination/types.ts';
import { daytimeOf, type Frame, type Setting } from './frame.ts';
import { openingOf, visitMinutes } from './opening.ts';
import { fitsDay } from './schedule.ts';
import { worthOf } from './worth.ts';

interface DayToFill {
  frame: Frame;
  /** The sights that no day has yet. */
  left: Sight[];
  /** The later days that have room for sights. */
  later: Frame[];
  /** The visiting time to aim for. */
  minutes: number;
  eatenAt: string[];
  /** What the traveller has put on this day. */
  seeds: Sight[];
  /** What it held before an edit. */
  favoured: Sight[];
}

/** How far apart the sights of one area may be. */
const areaKm = { transit: 2, taxi: 2.5, car: 5 };
/** A second area has to be within this many times that. */
const NEXT_AREA = 3;
/** A look at a square or a view counts as this share of a sight. */
const SHORT_STOP = { minutes: 30, share: 0.5 };
const NEXT_DOOR_KM = 0.3;
const ARRIVAL_SHARE = 0.75;
export const FULL_DAY_MINUTES = 6 * 60;
const FAVOUR = 8;
const MOST_MISSES = 12;
/** How far from the base a day without transport goes. */
const ON_FOOT_KM = 3;
const isLongOuting = ({ category, minutes }: Sight) => minutes >= 150 && ['nature', 'viewpoint'].includes(category);
const isCollection = ({ category }: Sight) => category === 'museum' || category === 'gallery';
const isObservationDeck = ({ category, fee, hours }: Sight) =>
  category === 'viewpoint' && hours !== undefined && fee !== 0;

/** What a sight is worth on this day rather than on another. */
function worthToday(sight: Sight, { frame, left, later, favoured }: DayToFill, { request }: Setting): number {
  const isOpenLater = (other: Sight) => later.some((day) => openingOf(other, day));
  const isBetterComingBackFor = (other: Sight) =>
    other.rank < sight.rank / 2 && distanceKm(other, sight) < 1 && !openingOf(other, frame) && isOpenLater(other);
  const lastChance = later.length > 0 && !isOpenLater(sight) ? 1.5 : 1;
  const mayBeShut = frame.holiday && sight.indoor && later.some((day) => !day.holiday) ? 0.5 : 1;
  const favour = favoured.includes(sight) ? FAVOUR : 1;
  return worthOf(sight, request) * favour * lastChance * mayBeShut * (left.some(isBetterComingBackFor) ? 0.35 : 1);
}

/** A day is better for variety, and for using up a ticket. */
function fitWith(sight: Sight, chosen: Sight[], left: Sight[]): number {
  const alike = chosen.filter(
    (other) => other.category === sight.category || (isCollection(other) && isCollection(sight)),
  );
  const sharesTicket = chosen.some((other) => ticketOf(other) === ticketOf(sight));
  const lacksTicket = left.some(({ id }) => id === sight.ticketWith);
  return (
    (isCollection(sight) ? 0.6 : sight.minutes >= 120 ? 0.4 : 0.85) ** alike.length *
    (sharesTicket ? 6 : lacksTicket ? 0.3 : 1)
  );
}

/** A sight is best seen on the day of another that shares its ticket, or of a better one next door. */
function belongsWith(sight: Sight, other: Sight): boolean {
  if (other === sight) return false;
  return ticketOf(other) === ticketOf(sight) || (other.rank < sight.rank && distanceKm(other, sight) < NEXT_DOOR_KM);
}

/** Piers are not in the data, so the boat to an island is taken to leave from the last sight on the way to it. */
function shoreOf(island: Sight, { base, sights }: Destination): Spot {
  const effort = (shore: Spot) => distanceKm(base, shore) / 2 + distanceKm(shore, island);
  return [base, ...sights.filter(({ ferry }) => !ferry)].reduce((best, next) =>
    effort(next) < effort(best) ? next : best,
  );
}

/** Starts from the best sight that is left, and adds the best of those around it for as long as the day holds. */
export function fillDay(day: DayToFill, setting: Setting): Sight[] {
  const { frame, left, later, eatenAt } = day;
  const { destination } = setting;
  const { rhythm } = frame;
  const isInReach = (sight: Sight) => !frame.isOnFoot || distanceKm(destination.base, sight) <= ON_FOOT_KM;
  const open = left.filter((sight) => isInReach(sight) && openingOf(sight, frame));
  const worth = new Map(open.map((sight) => [sight, worthToday(sight, day, setting)]));
  const isFull = (other: Frame) => !other.isTired && daytimeOf(other) >= FULL_DAY_MINUTES;
  const hasFullDayLater = later.some(isFull);
  const nearKm = areaKm[destination.getAround];
  const chosen: Sight[] = [];
  let [spent, areas, count] = [0, 1, 0];

  const shores = new Map(open.filter(({ ferry }) => ferry).map((island) => [island, shoreOf(island, destination)]));
  const kmBetween = (from: Sight, to: Sight) =>
    Math.min(distanceKm(from, to), distanceKm(shores.get(from) ?? from, to));
  const kmTo = (sight: Sight) => Math.min(...chosen.map((other) => kmBetween(other, sight)));
  const kmOut = (sight: Sight) => distanceKm(destination.base, sight);
  const detourTo = (sight: Sight) => kmTo(sight) + kmOut(sight) - Math.min(...chosen.map(kmOut));

  function score(sight: Sight): number {
    const value = (worth.get(sight) ?? 0) * fitWith(sight, chosen, left);
    const minutes = visitMinutes(sight, rhythm);
    const isWhole = (other: Frame) => isFull(other) && !other.leaves && openingOf(sight, other);
    if (minutes >= FULL_DAY_MINUTES && frame.arrives && later.some(isWhole)) return 0;
    if (chosen.length === 0) {
      // A short day stays near the base, and leaves the long visits to a full one.
      if ((!isFull(frame) || (minutes >= FULL_DAY_MINUTES && frame.arrives)) && hasFullDayLater)
        return value / (1 + (frame.leg(destination.base, sight).minutes / 12) ** 2 + minutes / 90);
      return sight.best === 'evening' ? value * 0.6 : value;
    }
    const mayRunOver = sight.best === 'evening' || chosen.some((other) => ticketOf(other) === ticketOf(sight));
    if (spent + minutes > day.minutes * 1.1 && !mayRunOver) return 0;
    if (sight.best === 'evening' && chosen.some(({ best }) => best === 'evening')) return 0;
    if ([isObservationDeck, isLongOuting].some((isOnePerDay) => isOnePerDay(sight) && chosen.some(isOnePerDay)))
      return 0;
    const km = kmTo(sight);
    if (km > nearKm) {
      const isWorthMoving = hasFullDayLater ? isFull(frame) && spent < day.minutes * 0.65 : true;
      const isBetterLater = later.length > 0 && left.some((other) => belongsWith(sight, other));
      // A day that is half empty takes in what lies on the way back.
      const kmMore = spent < day.minutes / 2 ? Math.min(km, detourTo(sight)) : km;
      if (!isWorthMoving || isBetterLater || areas > 1 || kmMore > nearKm * NEXT_AREA) return 0;
    }
    // The distance from the first sight keeps the day from creeping across town.
    const spread = (km * 2 + kmBetween(chosen[0] as Sight, sight)) / 3;
    const reluctance = hasFullDayLater ? (spread / (nearKm * 0.45)) ** 2 : spread / nearKm;
    return value / (1 + reluctance + minutes / 400);
  }

  function take(sight: Sight): void {
    if (chosen.length > 0 && kmTo(sight) > nearKm) areas++;
    if (sight.best !== 'evening') spent += visitMinutes(sight, rhythm);
    count += sight.minutes <= SHORT_STOP.minutes ? SHORT_STOP.share : 1;
    chosen.push(sight);
  }
  day.seeds.forEach(take);

  const mostSights = Math.min(
    rhythm.mostSights,
    frame.arrives ? Math.max(3, rhythm.mostSights * ARRIVAL_SHARE) : Infinity,
  );
  const untried = new Set(open);
  for (
    let misses = 0;
    count < mostSights - SHORT_STOP.share &&
    chosen.length <= rhythm.mostSights &&
    (chosen.length === 0 || misses < MOST_MISSES);
  ) {
    const [best] = [...untried].map((sight) => ({ sight, score: score(sight) })).sort((a, b) => b.score - a.score);
    if (!best?.score) break;
    const { sight } = best;
    untried.delete(sight);
    if (fitsDay([...chosen, sight], frame, eatenAt, setting)) take(sight);
    else if (chosen.length > 0) misses++;
  }
  return chosen;
}

import { leastBy } from '../journey/timetable.ts';
import type { Engagement } from './appointments.ts';
import type { Base } from './problem.ts';

/** The nights that there are to share out. */
export interface Nights {
  first: number;
  count: number;
  /** For each journey between two bases, those that it takes. */
  onTheWay: number[];
  /** For each of them, the minutes from the midnight before it sets off until it is at the next base. */
  arrivals: number[];
}

/** Each outweighs all that follow it. A night more or less than usual costs about 1. */
const costs = { fixedNight: 10_000, missedAppointment: 500, appointmentOnMovingDay: 20 };
/** An appointment this long after arriving is safe from a late train. */
const SAFE_MARGIN_MINUTES = 240;

/** Every way to give each of `parts` at least one. */
function shares(total: number, parts: number): number[][] {
  if (parts === 1) return [[total]];
  return Array.from({ length: total - parts + 1 }, (_, at) => total - parts + 1 - at).flatMap((first) =>
    shares(total - first, parts - 1).map((rest) => [first, ...rest]),
  );
}

/** The days on which the party moves on: fixed nights come first, then appointments, then what each place is worth. */
export function movingDays(bases: Base[], nights: Nights, engagements: Engagement[]) {
  const free = bases.filter(({ asked }) => asked.nights === undefined);
  const spare = bases.reduce((left, { asked }) => left - (asked.nights ?? 0), nights.count);
  const scale = Math.max(spare, free.length) / free.reduce((sum, { usualNights }) => sum + usualNights, 0);

  function unfairness({ asked, usualNights }: Base, given: number, at: number): number {
    if (asked.nights === undefined) return (given - usualNights * scale) ** 2 / (usualNights * scale);
    // A night on the way there comes off the first stay, so that the later ones keep their dates.
    return (
      Math.abs(given - asked.nights) * (costs.fixedNight - (at === 0 ? 1 : 0)) +
      (given - asked.nights) ** 2 / asked.nights
    );
  }

  const options = shares(nights.count, bases.length).map((share) => {
    let night = nights.first;
    const days = share.slice(0, -1).map((given, at) => (night += given + (nights.onTheWay[at - 1] ?? 0)));
    const isThere = ({ day, town }: Engagement) =>
      bases.some(
        ({ destination }, at) => destination.name === town && day >= (days[at - 1] ?? day) && day <= (days[at] ?? day),
      );
    const isAtRisk = ({ day, town, start }: Engagement) => {
      const at = days.indexOf(day);
      const isSettledIn =
        town === bases[at + 1]?.destination.name && start >= Number(nights.arrivals[at]) + SAFE_MARGIN_MINUTES;
      return at >= 0 && !isSettledIn;
    };
    const missed = engagements.filter((engagement) => engagement.town && !isThere(engagement)).length;
    const cost =
      bases.reduce((sum, base, at) => sum + unfairness(base, share[at] ?? 0, at), 0) +
      missed * costs.missedAppointment +
      engagements.filter(isAtRisk).length * costs.appointmentOnMovingDay;
    return { days, missed, cost };
  });
  return leastBy(options, ({ cost }) => cost);
}

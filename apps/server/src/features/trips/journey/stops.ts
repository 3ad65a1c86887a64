import { clockOf, formatDuration, type Leg, type Stop } from '@visual-ai-answer/contract';
import { dayOf, timeOfDay, type Passage, type TripMinutes } from './timetable.ts';

const verbs = { air: 'Fly', rail: 'Train', road: 'Drive', ferry: 'Ferry', walk: 'Walk' };
const LUNCHTIME = { from: 12 * 60, until: 13.75 * 60 };

function clockTimes(leaves: TripMinutes, arrives: TripMinutes) {
  return {
    start: clockOf(timeOfDay(leaves)),
    end: clockOf(timeOfDay(arrives)),
    endDayOffset: dayOf(arrives) - dayOf(leaves),
  };
}

function noteOn({
  role,
  mode,
  from,
  to,
  minutes,
  changes,
  note,
  isBooked,
  isBus,
  leavesBase,
  atBase,
}: Passage): string {
  const length = formatDuration(minutes) + changes;
  const isScheduled = isBus || (mode !== 'road' && mode !== 'walk');
  const missesLunch = timeOfDay(leavesBase) <= LUNCHTIME.from && timeOfDay(atBase) >= LUNCHTIME.until;
  return [
    from.airport && to.airport ? `${from.airport.code} to ${to.airport.code}, about ${length}.` : `About ${length}.`,
    note,
    isScheduled && !isBooked && 'This is an estimate: look for one near this time.',
    role === 'out' && mode === 'air' && `Set off by ${clockOf(timeOfDay(leavesBase))}.`,
    role === 'onward' && missesLunch && 'Have lunch on the way.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** What a journey adds to a day: its stop, and the legs that join it to the bases. Prices come later. */
export function journeyOn(
  day: number,
  passage: Passage,
  stay: number,
): { stop: Stop; before?: Leg; after?: Leg } | undefined {
  const { role, mode, isBus, from, to, leaves, arrives, exitMinutes, checkInMinutes } = passage;
  const id = role === 'onward' ? `journey-stay${stay + 1}` : `journey-${role}`;
  const common = {
    ...({ kind: 'transfer', stay, priceBase: null, endTimeZone: to.timeZone } as const),
    place: role === 'back' ? from.terminal : to.terminal,
    onward: role === 'onward' || undefined,
    booked: passage.isBooked || undefined,
  };

  if (day === dayOf(leaves)) {
    return {
      stop: {
        ...{ ...common, ...clockTimes(leaves, arrives), id },
        title: `${isBus ? 'Bus' : verbs[mode]} ${role === 'back' ? 'home' : `to ${to.name}`}`,
        timeZone: from.timeZone,
        note: noteOn(passage),
        transfer: { mode, isBus: isBus || undefined, from: from.terminal, to: to.terminal },
      },
      before: from.leg && {
        ...from.leg,
        note: checkInMinutes > 0 ? `Be there ${formatDuration(checkInMinutes)} early` : undefined,
      },
      after: to.leg && {
        ...to.leg,
        note: exitMinutes > 0 ? `${formatDuration(exitMinutes)} for the terminal first` : undefined,
      },
    };
  }
  if (role === 'back' || day !== dayOf(arrives) || day < dayOf(leaves)) return undefined;
  return {
    stop: {
      ...{ ...common, ...clockTimes(arrives, arrives + Math.max(5, exitMinutes)) },
      id: role === 'out' ? 'journey-arrival' : `${id}-arrival`,
      title: `${to.airport ? 'Land at' : 'Arrive in'} ${to.terminal.name}`,
      timeZone: to.timeZone,
      note: to.airport ? 'Time for the terminal and your bags.' : '',
    },
    after: to.leg,
  };
}

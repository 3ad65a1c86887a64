import { daysBetween, minutesOf, type Appointment, type Conflict, type TripRequest } from '@visual-ai-answer/contract';
import type { Places } from '../../../engine/places/places.ts';
import type { MealName, Spot } from '../destination/types.ts';
import { mealsWithin, type Frame, type Setting } from './frame.ts';
import { bestNamed, districtNamed } from './naming.ts';
import type { Base } from './problem.ts';
import { canTimeDay } from './schedule.ts';

/** An appointment on its day of the trip. Times are minutes since that day's midnight. */
export interface Engagement {
  id: string;
  appointment: Appointment;
  day: number;
  start: number;
  end: number;
  /** The base that it is in, and where there, if the traveller's words tell. */
  town?: string;
  spot?: Spot;
}

export type Attendance = Engagement & Spot;

const BRUNCH = 10.5 * 60;
const EVENING = 16 * 60;

export const appointmentId = (index: number) => `appointment-${index + 1}`;

export function engagementsOf({ appointments = [], startDate, days }: TripRequest, bases: Base[], places: Places) {
  const unplaced: Conflict[] = [];

  function locate({ where, title }: Appointment): Pick<Engagement, 'town' | 'spot'> {
    if (!where) return {};
    const named = bestNamed(where, bases, ({ destination }) => [destination.name]);
    for (const { destination } of named ? [named] : bases) {
      const spot = districtNamed(where, destination, places);
      if (spot) return { town: destination.name, spot };
    }
    const message = `“${where}” is not on our map of this trip, so the way to “${title}” is not timed. Give a district or a sight near it.`;
    unplaced.push({ about: 'appointments', message });
    return { town: named?.destination.name };
  }

  const engagements = appointments.flatMap((appointment, index): Engagement[] => {
    const [day, start] = [daysBetween(startDate, appointment.date), minutesOf(appointment.start)];
    if (day < 0 || day >= days) return [];
    return [
      { id: appointmentId(index), appointment, day, start, end: start + appointment.minutes, ...locate(appointment) },
    ];
  });
  return { engagements: engagements.sort((a, b) => a.day - b.day || a.start - b.start), unplaced };
}

/** The day with those of its appointments that can be reached. A meal gives way only if it cannot be had before or after. */
export function withAppointments(bare: Frame, setting: Setting): Frame {
  const { base } = setting.destination;
  const today = bare.stay ? setting.engagements.filter(({ day }) => day === bare.index) : [];
  const without = (frame: Frame, ...names: MealName[]) => ({
    ...frame,
    meals: { ...frame.meals, ...Object.fromEntries(names.map((name) => [name, undefined])) },
  });

  return today.reduce((frame, engagement) => {
    const { spot = base, start, appointment } = engagement;
    // A day ends at midnight, even if the show does not.
    const lastEnd = frame.leaves ? Infinity : frame.free.until - frame.leg(spot, base).minutes - 5;
    const attendance = { ...engagement, ...spot, end: Math.min(engagement.end, lastEnd) };
    const meals = frame === bare ? mealsWithin(frame.free, setting, 'widest') : frame.meals;
    const booked = { ...frame, meals, appointments: [...frame.appointments, attendance] };
    const [near, far]: [MealName, MealName] = start < EVENING ? ['lunch', 'dinner'] : ['dinner', 'lunch'];
    const options = [
      ...(appointment.isMeal && start >= BRUNCH
        ? [without(booked, near)]
        : [booked, without(booked, near), without(booked, far)]),
      without(booked, near, far),
    ];
    return (attendance.end > start && options.find((option) => canTimeDay([], option, [], setting))) || frame;
  }, bare);
}

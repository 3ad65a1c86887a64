import { listed, tripTitle, type TripStage } from '@visual-ai-answer/contract';
import { DAY, HOUR, MINUTE } from '../../base/time.ts';
import { AnswerFailure, type Writer } from '../../engine/writing.ts';
import { findDestination } from './destination/find.ts';
import { solve } from './planner/solve.ts';
import {
  findBases,
  lookUpMustSees,
  notBeforeFor,
  reasonFor,
  vetStartDate,
  withEveryExtra,
  type TripParts,
} from './planning.ts';
import { chooseStays } from './stays.ts';

export function tripWriter(parts: TripParts): Writer<'trip'> {
  const { platform, places } = parts;
  return {
    vet: ({ trip, timeZone }) => vetStartDate(trip.startDate, platform.now(), timeZone),

    async write({ id, trip: request }, { emit, signal, now, preferences: reader }) {
      const onStage = (stage: TripStage) => emit({ type: 'stage', stage });
      emit({ type: 'title', title: tripTitle(request) });
      try {
        onStage('finding places');
        const rates = await parts.rates.current();
        const lacking: string[] = [];
        const bases = await findBases(
          (passedOver) => chooseStays(request, places, passedOver),
          async (place) => {
            const { destination, missing } = await findDestination(place, rates, { ...parts, reader }, signal);
            lacking.push(...missing);
            return destination;
          },
        );
        const notBefore = notBeforeFor(request.startDate, now);
        const problem = { ...bases, id, request, places, rates, notBefore, onStage };
        const { lookedUp, missing } = await lookUpMustSees(problem, parts, signal);
        lacking.push(...missing);
        const { plan, settings } = await solve({ ...problem, lookedUp });
        emit({ type: 'sources', sources: plan.sources });
        emit({ type: 'trip', trip: plan.trip, days: plan.days });

        const { days, failed } = await withEveryExtra(plan.days, settings, parts, signal);
        if (days.some(({ photo, forecast }) => photo ?? forecast)) emit({ type: 'trip', trip: plan.trip, days });
        lacking.push(...failed);
        if (lacking.length > 0) {
          const message = `Made without ${listed([...new Set(lacking)])}, which could not be reached.`;
          emit({ type: 'notice', code: 'source_failed', message });
        }
        const isFleeting = lacking.length > 0 || notBefore !== undefined;
        const lifetime = isFleeting ? 10 * MINUTE : days.some(({ forecast }) => forecast) ? HOUR : 7 * DAY;
        // Once its first day has begun, the same request gets a plan for the hours that are left.
        const begins = isFleeting ? Infinity : Date.parse(request.startDate) - 14 * HOUR;
        return { status: 'complete', expiresAt: new Date(Math.min(now.getTime() + lifetime, begins)) };
      } catch (error) {
        throw new AnswerFailure('failed', reasonFor(error, id, parts));
      }
    },
  };
}

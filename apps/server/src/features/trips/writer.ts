import { localTimeAt, shortName, type Source, type TripDay, type TripStage } from '@visual-ai-answer/contract';
import { Refusal } from '../../base/http/refusal.ts';
import { DAY, HOUR, MINUTE } from '../../base/time.ts';
import { AnswerFailure, type Writer } from '../../engine/writing.ts';
import { findDestination, type Sources } from './destination/find.ts';
import { Unplannable, type Destination } from './destination/types.ts';
import { withExtras, type ExtrasParts } from './extras.ts';
import { InvalidPlan, solve } from './planner/solve.ts';
import type { RateService } from '../../engine/exact/rates.ts';

type TripParts = Sources & ExtrasParts & { rates: RateService };

/** Where the day ends last. Without the traveller's zone, a date is past only when it is past there too. */
const LAST_ZONE = 'Etc/GMT+12';
const MOST_DAYS_AHEAD = 10 * 366;

function sourcesOf(days: TripDay[], { sources }: Destination): Source[] {
  const visited = new Set(days.flatMap(({ stops }) => stops.map(({ id }) => id)));
  return sources
    .filter(({ stopIds }) => stopIds?.some((id) => visited.has(id)) ?? true)
    .map(({ source }, at) => ({ ...source, n: at + 1 }));
}

export function tripWriter(parts: TripParts): Writer<'trip'> {
  const { platform, places } = parts;
  return {
    vet({ trip, timeZone = LAST_ZONE }) {
      const now = platform.now().getTime();
      if (trip.startDate < localTimeAt(now, timeZone).date)
        throw new Refusal(400, 'bad_input', 'The start date must be today or later.');
      if (Date.parse(trip.startDate) > now + MOST_DAYS_AHEAD * DAY) {
        throw new Refusal(400, 'bad_input', 'The start date must be within ten years. Check the year.');
      }
    },

    async write({ id, trip: request }, { emit, signal, now }) {
      const onStage = (stage: TripStage) => emit({ type: 'stage', stage });
      emit({
        type: 'title',
        title: `${shortName(request.destination)}, ${request.days} ${request.days === 1 ? 'day' : 'days'}`,
      });
      try {
        onStage('finding places');
        const rates = await parts.rates.current();
        const { destination, missing } = await findDestination(request.destination, rates, parts, signal);
        const plan = await solve({ id, request, destination, places, rates, onStage });
        emit({ type: 'sources', sources: sourcesOf(plan.days, destination) });
        emit({ type: 'trip', ...plan });

        const { days, failed } = await withExtras(plan.days, destination, parts, signal);
        if (days.some(({ photo, forecast }) => photo ?? forecast)) emit({ type: 'trip', trip: plan.trip, days });
        const lacking = [...missing, ...failed];
        if (lacking.length > 0) {
          emit({
            type: 'notice',
            code: 'source_failed',
            message: `Made without ${new Intl.ListFormat('en').format(lacking)}, which could not be reached.`,
          });
        }
        const lifetime = lacking.length > 0 ? 10 * MINUTE : days.some(({ forecast }) => forecast) ? HOUR : 7 * DAY;
        return { status: 'complete', expiresAt: new Date(now.getTime() + lifetime) };
      } catch (error) {
        if (error instanceof Unplannable) throw new AnswerFailure('failed', error.message);
        if (!(error instanceof InvalidPlan)) throw error;
        platform.log.error(
          { answerId: id, rules: error.violations.map(({ rule }) => rule) },
          'A trip plan broke its rules twice',
        );
        throw new AnswerFailure('failed', 'No plan that holds together was found. Try other dates or another pace.');
      }
    },
  };
}

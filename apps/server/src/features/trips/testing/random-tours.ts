import {
  comforts,
  dateAfter,
  dayPaces,
  diets,
  interests,
  paces,
  tripRequestSchema,
  type TripRequest,
} from '@visual-ai-answer/contract';
import * as fc from 'fast-check';
import type { Places } from '../../../engine/places/places.ts';
import { placeOf } from '../planner/stops.ts';

const times = ['00:30', '01:00', '04:00', '07:15', '09:40', '11:00', '13:05', '15:30', '19:30', '21:40', '23:50'];

/** Tours of two to six towns, or of a country, each with a random mix of a traveller's facts. Some cannot be kept. */
export function randomTours(places: Places): fc.Arbitrary<{ request: TripRequest; notBefore?: number }> {
  const cities = places.guideAround({ lat: 0, lon: 0 }, Infinity);
  const cityPlace = ({ name, center }: (typeof cities)[number]) => placeOf({ name, ...center });

  return fc.noBias(fc.gen()).map((draw) => {
    const upTo = (max: number, min = 0) => draw(fc.integer, { min, max });
    const oneOf = <Item>(items: readonly Item[]) => items[upTo(items.length - 1)] as Item;
    const onceIn = <Value>(odds: number, value: () => Value) => (upTo(odds, 1) === 1 ? value() : undefined);
    const several = <Value>(most: number, value: () => Value) => Array.from({ length: upTo(most, 1) }, value);

    const first = oneOf(cities);
    const around = places.guideAround(first.center, Infinity).slice(1, onceIn(8, () => cities.length) ?? 10);
    const visited = [first, ...new Set(several(5, () => oneOf(around)))];
    const towns = places.townsAround(first.center, 300, 20_000);
    const country = onceIn(5, () =>
      places.named(new Intl.DisplayNames('en', { type: 'region' }).of(first.country) ?? ''),
    );
    const stays = visited.map((city, at) => ({
      place: (at > 0 && towns.length > 0 && onceIn(6, () => placeOf(oneOf(towns)))) || cityPlace(city),
      nights: onceIn(4, () => upTo(4, 1)),
      hotel: onceIn(5, () => `Hotel Example, ${onceIn(5, () => 'Nowhere Lane') ?? oneOf(city.foodAreas).name}`),
      hotelPaid: onceIn(8, () => true),
      journeyTime: at > 0 ? onceIn(12, () => oneOf(times)) : undefined,
    }));
    const sight = () => oneOf(oneOf(visited).sights);
    const [startDate, days, travelers] = [
      dateAfter('2030-01-01', upTo(730)),
      Math.max(upTo(14, 2), upTo(14, 2)),
      upTo(6, 1),
    ];

    const request = tripRequestSchema.parse({
      ...{ startDate, days, travelers, pace: oneOf(paces), currency: oneOf(['USD', 'EUR', 'JPY']) },
      origin: cityPlace(onceIn(2, () => oneOf([first, ...around])) ?? oneOf(cities)),
      ...(country
        ? { destination: country }
        : { destination: cityPlace(first), stays, keepOrder: onceIn(4, () => true) }),
      interests: onceIn(4, () => [oneOf(interests)]),
      childAges: travelers > 1 ? onceIn(3, () => several(travelers - 1, () => upTo(17))) : undefined,
      arrivalTime: onceIn(4, () => oneOf(times)),
      departureTime: onceIn(4, () => oneOf(times)),
      arrivalAirport: onceIn(5, () => oneOf([...first.airports, 'Nowhere Field'])),
      departureAirport: onceIn(8, () => oneOf(visited).airports[0]),
      journeyPaid: onceIn(5, () => true),
      appointments: onceIn(3, () =>
        several(3, () => ({
          ...{ date: dateAfter(startDate, upTo(days)), start: oneOf(times.slice(3)), minutes: oneOf([45, 120, 480]) },
          where: onceIn(2, () => sight().name),
          isMeal: onceIn(6, () => true),
        })).map((appointment, at) => ({ ...appointment, title: `Meeting ${at + 1}` })),
      ),
      mustSee: onceIn(2, () => several(4, () => onceIn(4, () => oneOf(oneOf(visited).dayTrips).name) ?? sight().name)),
      diets: onceIn(5, () => [oneOf(diets)]),
      littleWalking: onceIn(6, () => true),
      comfort: onceIn(6, () => oneOf(comforts)),
      budget: onceIn(3, () => ({ amount: upTo(350, 60) * days * travelers, currency: 'EUR' })),
      choices: onceIn(6, () => ({ paces: [{ day: upTo(days - 1), pace: oneOf(dayPaces) }] })),
    });
    return { request, notBefore: onceIn(8, () => Date.parse(startDate) + upTo(23 * 60) * 60_000) };
  });
}

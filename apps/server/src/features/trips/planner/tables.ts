import { distanceKm } from '@visual-ai-answer/contract';
import type { FoodArea, MealName, Sight, Spot } from '../destination/types.ts';
import { mealNote, suitsDiets } from './diet.ts';
import type { Setting } from './frame.ts';
import type { Waypoint } from './travel.ts';

export type Table = Waypoint & Spot & { title: string; note: string };

const LUNCH_DETOUR_KM = 0.9;
const EVENING_DETOUR_KM = 12;
/** One earlier meal in an area counts as this much of a detour, two as four times that, and so on. */
const REPEAT_KM = 2.5;
/** What an area that is known for the party's diet is worth going. */
const DIET_KM = 3;
/** What an area that is known for its food is worth going, against the streets around the base. */
const KNOWN_FOR_FOOD_KM = 6;
const REMOTE_KM = 2.5;
const farFromKitchens = new Set(['nature', 'ruins']);
const mealTitles = { lunch: 'Lunch', dinner: 'Dinner' };

function inArea(meal: MealName, area: FoodArea, { request }: Setting): Table {
  return { ...area, title: `${mealTitles[meal]} in ${area.name}`, note: mealNote(area.note, request.diets) };
}

/** A meal in the area of this name, if there is one. The base's own district is one. */
export function tableIn(meal: MealName, name: string | undefined, setting: Setting): Table | undefined {
  const { base, foodAreas } = setting.destination;
  const area = name && [...foodAreas, { ...base, note: '' }].find((each) => each.name === name);
  return area ? inArea(meal, area, setting) : undefined;
}

/** A meal at the sight itself, or in the streets around it. */
export function tableBeside(meal: MealName, sight: Sight, { destination, request }: Setting): Table {
  const { name, lat, lon, ferry, reach, area, category, minutes } = sight;
  const isRemote = [destination.base, ...destination.foodAreas].every((other) => distanceKm(other, sight) > REMOTE_KM);
  const note =
    isRemote && farFromKitchens.has(category)
      ? 'There may be few places to eat here, so bring something.'
      : mealNote('', request.diets);
  const word = category === 'neighbourhood' ? 'in' : minutes >= 180 ? 'at' : 'near';
  const title = category === 'excursion' ? `A break for ${meal}` : `${mealTitles[meal]} ${word} ${name}`;
  return { name, lat, lon, ferry, reach, area, note, title };
}

/** Where to eat between two sights; an absent one stands for the base. `eatenAt` lists the areas of earlier meals. */
export function tableFor(
  meal: MealName,
  between: (Sight | undefined)[],
  eatenAt: string[],
  setting: Setting,
  isReachable: (area: FoodArea) => boolean,
): Table {
  const { base, foodAreas } = setting.destination;
  const { diets = [] } = setting.request;
  const [before, after] = between;
  const [from, to] = [before ?? base, after ?? base];
  const host = before ?? after;
  if (meal === 'lunch' && before && (before.reach || before.ferry)) return tableBeside(meal, before, setting);

  const direct = distanceKm(from, to);
  const isOnTheGo = meal === 'lunch' && host !== undefined;
  let best: { area: FoodArea; cost: number } | undefined;
  const aroundBase: FoodArea = { ...base, note: '' };
  for (const area of isOnTheGo ? foodAreas : [...foodAreas, aroundBase]) {
    if ((area.only ?? meal) !== meal || area.ferry) continue;
    const [there, onward] = [distanceKm(from, area), distanceKm(area, to)];
    const detour = there + onward - direct;
    // Breaking a ride in two costs more than its distance.
    const isOffTheWay = Math.min(there, onward) > setting.rhythm.longestWalkKm;
    if (detour > (isOnTheGo ? LUNCH_DETOUR_KM : EVENING_DETOUR_KM) || (isOnTheGo && isOffTheWay)) continue;
    const repeats =
      eatenAt.filter((name) => name === area.name).length + (eatenAt.slice(-2).includes(area.name) ? 0.75 : 0);
    const draw =
      diets.length > 0 && suitsDiets(area.note, diets) ? DIET_KM : area === aroundBase ? -KNOWN_FOR_FOOD_KM : 0;
    const cost = detour + (isOffTheWay ? 1 : 0) + repeats ** 2 * REPEAT_KM + (host ? there / 20 : 0) - draw;
    if ((!best || cost < best.cost) && isReachable(area)) best = { area, cost };
  }
  if (best) return inArea(meal, best.area, setting);
  return isOnTheGo && !host.reach ? tableBeside(meal, host, setting) : inArea(meal, aroundBase, setting);
}

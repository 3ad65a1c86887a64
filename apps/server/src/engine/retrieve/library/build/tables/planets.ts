import type { Entry } from '../../entry.ts';
import { extremeOf, factsOf, grouped, inLines } from './wording.ts';

type Planet = [name: string, km: number, earths: number, gravity: number, sun: number, days: number, celsius: number];

/** Figures from NASA's Planetary Fact Sheet. The distance from the Sun is in millions of kilometres. */
const planets: Planet[] = [
  ['Mercury', 4_879, 0.055, 3.7, 57.9, 88, 167],
  ['Venus', 12_104, 0.815, 8.9, 108.2, 224.7, 464],
  ['Earth', 12_756, 1, 9.8, 149.6, 365.2, 15],
  ['Mars', 6_792, 0.107, 3.7, 227.9, 687, -65],
  ['Jupiter', 142_984, 318, 23.1, 778.6, 4_331, -110],
  ['Saturn', 120_536, 95, 9, 1_433.5, 10_747, -140],
  ['Uranus', 51_118, 14.5, 8.7, 2_872.5, 30_589, -195],
  ['Neptune', 49_528, 17.1, 11, 4_495.1, 59_800, -200],
];
const ordinals = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth', 'seventh', 'eighth'];

const extremes: [column: 1 | 4 | 6, least: string, most: string][] = [
  [1, 'smallest planet in the Solar System', 'largest planet in the Solar System'],
  [4, 'closest planet to the Sun', 'farthest planet from the Sun'],
  [6, 'coldest planet in the Solar System, on average,', 'hottest planet in the Solar System'],
];

function toEntry(planet: Planet, index: number): Entry {
  const [name, km, earths, gravity, sun, days, celsius] = planet;
  const facts = factsOf({
    Diameter: `${grouped(km)} km`,
    'Distance from the Sun': `${grouped(sun)} million km`,
    'Mean temperature': `${celsius} °C`,
    Mass: `${earths} × Earth’s`,
    Gravity: `${gravity} N/kg`,
    'Orbital period': `${grouped(days)} days`,
  });
  const columnOf = (column: 1 | 4 | 6) => planets.map((each) => each[column]);
  return {
    title: name,
    titles: [...(name === 'Mercury' ? [] : [name]), `${name} (planet)`],
    url: `https://science.nasa.gov/${name.toLowerCase()}/`,
    publisher: 'NASA',
    date: null,
    text: inLines(
      `${name} is the ${ordinals[index]} planet from the Sun.`,
      ...extremes.map(([column, ...ends]) => extremeOf(name, planet[column], columnOf(column), ends)),
      ...facts.map(({ label, value }) => `${name}'s ${label.charAt(0).toLowerCase()}${label.slice(1)} is ${value}.`),
    ),
    facts,
  };
}

export function planetEntries(): Entry[] {
  return planets.map(toEntry);
}

import type { LibraryDocument } from '../document.ts';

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

function toDocument([name, km, earths, gravity, sun, days, celsius]: Planet, index: number): LibraryDocument {
  const facts = [
    { label: 'Diameter', value: `${km.toLocaleString('en')} km` },
    { label: 'Distance from the Sun', value: `${sun.toLocaleString('en')} million km` },
    { label: 'Mean temperature', value: `${celsius} °C` },
    { label: 'Mass', value: `${earths} × Earth’s` },
    { label: 'Gravity', value: `${gravity} N/kg` },
    { label: 'Orbital period', value: `${days.toLocaleString('en')} days` },
  ];
  return {
    title: name,
    aliases: [`${name} planet`, `planet ${name}`],
    url: `https://nssdc.gsfc.nasa.gov/planetary/factsheet/${name.toLowerCase()}fact.html`,
    publisher: 'NASA',
    date: null,
    lead: [
      `${name} is the ${ordinals[index]} planet from the Sun.`,
      ...facts.map(({ label, value }) => `${name}'s ${label.charAt(0).toLowerCase()}${label.slice(1)} is ${value}.`),
    ].join('\n'),
    importance: 0.5,
    kind: 'other',
    form: 'record',
    facts,
    marks: ['planet'],
  };
}

export function planetDocuments(): LibraryDocument[] {
  return planets.map(toDocument);
}

import { createRequire } from 'node:module';
import type { LibraryDocument } from '../document.ts';

/** An unknown value is an empty string. Temperatures are in kelvins. */
interface Element {
  atomicNumber: number;
  symbol: string;
  name: string;
  atomicMass: string | number[];
  standardState: string;
  meltingPoint: number | '';
  boilingPoint: number | '';
  density: number | '';
  groupBlock: string;
  yearDiscovered: number | string;
}

const otherSpellings: Record<string, string[]> = { Aluminum: ['Aluminium'], Cesium: ['Caesium'], Sulfur: ['Sulphur'] };

function temperature(kelvins: number | ''): string {
  return kelvins === '' ? '' : `${Math.round(kelvins - 273.15).toLocaleString('en')} °C`;
}

function toDocument(element: Element): LibraryDocument {
  const { name, symbol, atomicNumber, standardState, yearDiscovered } = element;
  const measures = [
    { label: 'Atomic mass', value: `${String(element.atomicMass).replace(/\(\d+\)/, '')} u` },
    { label: 'Melting point', value: temperature(element.meltingPoint) },
    { label: 'Boiling point', value: temperature(element.boilingPoint) },
    { label: 'Density', value: element.density === '' ? '' : `${element.density} g/cm³` },
  ].filter(({ value }) => value);
  const sentences = [
    `${name} is a chemical element with the symbol ${symbol} and atomic number ${atomicNumber}.`,
    standardState && `${name} is a ${standardState} at room temperature.`,
    ...measures.map(({ label, value }) => `The ${label.toLowerCase()} of ${name.toLowerCase()} is ${value}.`),
    typeof yearDiscovered === 'number' && `${name} was discovered in ${yearDiscovered}.`,
  ];
  return {
    title: name,
    aliases: [`${name} element`, `element ${name}`, `element ${atomicNumber}`, ...(otherSpellings[name] ?? [])],
    url: `https://github.com/andrejewski/periodic-table/blob/master/data.json#${symbol}`,
    publisher: 'Periodic Table',
    date: '2017',
    lead: sentences.filter(Boolean).join('\n'),
    importance: 0.45,
    kind: 'element',
    form: 'record',
    facts: [{ label: 'Symbol', value: symbol }, { label: 'Atomic number', value: String(atomicNumber) }, ...measures],
    marks: ['element'],
  };
}

export function elementDocuments(): LibraryDocument[] {
  return (createRequire(import.meta.url)('periodic-table/data.json') as Element[]).map(toDocument);
}

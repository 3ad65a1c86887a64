import { lifetimes } from '../lifetimes.ts';
import { Ambiguous, formatAmount, NoCard, regionOf, resultBlock, type Asker, type Card } from './card.ts';
import { loadMath } from './math.ts';
import { sizesOf, unitNamed, type Unit } from './unit-names.ts';

export interface Conversion {
  amount: number;
  from: string;
  to: string;
  /** The 10 of "5 ft 10", with its unit if that is given. */
  rest?: { amount: number; unit?: string };
}

/** Whose pints, cups and tons a region means, first choice first. */
const systemsByRegion: Partial<Record<string, string[]>> = {
  US: ['US', 'short'],
  GB: ['UK', 'US'],
  IE: ['UK', 'US'],
  AU: ['Australian', 'metric'],
  NZ: ['metric'],
  CA: ['metric'],
};
/** Names of two units: always, or `beside` a unit that the usual one is seldom turned into. */
const sharedNames = [
  { name: /^nm$/i, meanings: ['nanometers', 'nautical miles'] },
  { name: /^gr$/i, meanings: ['grams', 'grains'] },
  { name: /^cal(?:ories?)?$/i, beside: /^j(?:oules?)?$/i, meanings: ['kcal', 'gram calories'] },
];
/** The unit in which people give the rest: 5 ft 10, 11 stone 4. */
const smallerUnits: Partial<Record<string, string>> = {
  ft: 'in',
  st: 'lb',
  lb: 'oz',
  hour: 'minute',
  minute: 'second',
};

function areAlike(...units: [Unit, Pick<Unit, 'base'>]): boolean {
  try {
    return loadMath().unit(units[0].base).equalBase(loadMath().unit(units[1].base));
  } catch {
    return false;
  }
}

const isCalendarUnit = ({ base }: Unit) => /month|year|decade|centur|millenni/.test(base);
const isTemperature = (unit: Unit) => areAlike(unit, { base: 'K' });
const readingsOf = (name: string) => [...(sizesOf(name)?.values() ?? [unitNamed(name) ?? []].flat())];

function converted(amount: number, from: Unit, to: Unit): number {
  const value =
    loadMath()
      .unit(amount * from.factor, from.base)
      .toNumber(to.base) / to.factor;
  // An offset leaves binary error behind, which would keep 32 °F from being 0 °C.
  return isTemperature(to) ? Number(value.toFixed(9)) : Number(value.toPrecision(14));
}

function withUnit(amount: string, { symbol }: Unit): string {
  const isWord =
    /(?:^| )(?:acre|bit|byte|calorie|carat|cup|day|degree|gallon|hour|knot|mile|minute|month|pint|quart|second|ton|tonne|week|year)$/;
  return `${amount} ${symbol}${amount !== '1' && isWord.test(symbol) ? 's' : ''}`;
}

/** Both sides take one system, so that a cup has 16 tablespoons. */
function unitMeant(name: string, other: string, asker: Asker): Unit | undefined {
  const shared = sharedNames.find((each) => each.name.test(name) && (each.beside?.test(other) ?? true));
  if (shared) throw new Ambiguous(name, shared.meanings);
  const sizes = sizesOf(name);
  if (!sizes) return unitNamed(name);
  const named = unitNamed(other)?.system;
  if (named && sizes.has(named)) return sizes.get(named);
  const own = (systemsByRegion[regionOf(asker)] ?? ['US']).filter((system) => sizes.has(system));
  const system = own.find((each) => sizesOf(other)?.has(each)) ?? own[0];
  if (system) return sizes.get(system);
  throw new Ambiguous(
    name,
    readingsOf(name).map(({ symbol }) => symbol),
  );
}

/** 5.906 ft as "5 ft 10.9 in". */
function inTwoParts(value: number, unit: Unit, asker: Asker): string | undefined {
  const smaller = unitNamed(smallerUnits[unit.symbol] ?? '');
  if (!smaller) return undefined;
  const tenthsPerWhole = Math.round(converted(10, unit, smaller));
  const tenths = Math.round(value * tenthsPerWhole);
  const [whole, rest] = [Math.floor(tenths / tenthsPerWhole), (tenths % tenthsPerWhole) / 10];
  if (whole < 1 || whole > 99 || rest < 0.5) return undefined;
  return `${withUnit(String(whole), unit)} ${withUnit(formatAmount(rest, asker), smaller)}`;
}

function measureOf({ amount, rest }: Conversion, unit: Unit, { locale = 'en' }: Asker) {
  const written = (part: number, of: Unit) =>
    withUnit(part.toLocaleString(locale, { maximumSignificantDigits: String(part).length > 15 ? 4 : 15 }), of);
  if (!rest) return { amount, read: written(amount, unit) };
  const restUnit = unitNamed(rest.unit ?? smallerUnits[unit.symbol] ?? '');
  if (!restUnit || !areAlike(unit, restUnit) || isTemperature(unit) || amount < 0) {
    throw new NoCard('That is not one measure.');
  }
  const read = `${written(amount, unit)} ${written(rest.amount, restUnit)}`;
  return { amount: amount + converted(rest.amount, restUnit, unit), read };
}

/** Nothing unless both names are units. */
export function convertUnits(conversion: Conversion, asker: Asker): Card | undefined {
  const [wanted = '', wantedRest] = conversion.to.split(/ (?:and|&) /);
  // Ounces in a cup are fluid ounces.
  const beside = (other: string, name: string) =>
    unitNamed(name)?.symbol === 'oz' && readingsOf(other).some((unit) => areAlike(unit, { base: 'l' }))
      ? 'fl oz'
      : name;
  const [fromName, toName] = [beside(wanted, conversion.from), beside(conversion.from, wanted)];
  const [[anyFrom], [anyTo]] = [readingsOf(fromName), readingsOf(toName)];
  if (!anyFrom || !anyTo) return undefined;
  if (!areAlike(anyFrom, anyTo)) throw new NoCard(`${fromName} and ${toName} measure different things.`);
  if (isCalendarUnit(anyFrom) !== isCalendarUnit(anyTo)) throw new NoCard('Months and years differ in length.');

  const [from = anyFrom, to = anyTo] = [unitMeant(fromName, toName, asker), unitMeant(toName, fromName, asker)];
  if (from.symbol === to.symbol && !conversion.rest) throw new NoCard('The units are the same.');
  if (wantedRest && unitNamed(wantedRest)?.symbol !== (smallerUnits[to.symbol] ?? '')) return undefined;
  const { amount, read } = measureOf(conversion, from, asker);
  const result = converted(amount, from, to);
  const [decimal, parts] = [withUnit(formatAmount(result, asker), to), inTwoParts(result, to, asker)];
  const [value, other] = wantedRest && parts ? [parts, decimal] : [decimal, parts];
  const rate = `${withUnit('1', from)} = ${withUnit(formatAmount(converted(1, from, to), asker), to)}`;
  return {
    sentence: `${read} is **${value}**${other ? `, or ${other}` : ''}.`,
    details: [`Unrounded: ${result}`],
    blocks: [resultBlock('scale', read, value, isTemperature(to) || amount === 1 ? undefined : rate)],
    lifetimeMs: lifetimes.lasting,
  };
}

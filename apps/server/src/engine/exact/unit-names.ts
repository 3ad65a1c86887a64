import { loadMath } from './math.ts';

export interface Unit {
  /** As shown after 1. */
  symbol: string;
  /** It is `factor` of the library's unit `base`. */
  base: string;
  factor: number;
  /** Whose it is, if its size depends on the country. */
  system?: string;
}

/** What the library lacks, spells otherwise, or would misread: its "C" is a coulomb and its "mb" a millibit. */
const everyday: [symbol: string, definition: string, spellings?: string][] = [
  ['mm', 'mm', 'millimeter'],
  ['cm', 'cm', 'centimeter'],
  ['m', 'm', 'meter'],
  ['km', 'km', 'kilometer'],
  ['in', 'inch', 'inch,inches,",”,″'],
  ['ft', 'ft', "foot,feet,',’,′"],
  ['yd', 'yd', 'yard'],
  ['mi', 'mi', 'mile'],
  ['nautical mile', '1852 m', 'nmi'],
  ['acre', 'acre'],
  ['ha', 'hectare', 'hectare'],
  ['µg', 'ug', 'mcg,microgram'],
  ['mg', 'mg', 'milligram'],
  ['g', 'g', 'gram,gr,gm'],
  ['kg', 'kg', 'kilo,kilogram'],
  ['oz', 'oz', 'ounce'],
  ['lb', 'lb', 'pound'],
  ['st', 'stone', 'stone'],
  ['tonne', 'tonne'],
  ['troy oz', '31.1034768 g', 'troy ounce'],
  ['carat', '0.2 g'],
  ['ml', 'ml', 'milliliter'],
  ['l', 'l', 'liter,ltr'],
  ['°C', 'degC', 'c,degc,celsius,celcius,centigrade'],
  ['°F', 'degF', 'f,degf,fahrenheit,farenheit'],
  ['K', 'K', 'kelvin'],
  ['degree', 'deg', '°,deg'],
  ['second', 's', 's,sec'],
  ['minute', 'minute', 'min'],
  ['hour', 'h', 'h,hr'],
  ['day', 'day'],
  ['week', 'week'],
  ['month', 'month'],
  ['year', 'year', 'yr'],
  ['km/h', 'km/h', 'kph,kmh,kmph'],
  ['mph', 'mi/h'],
  ['m/s', 'm/s'],
  ['knot', '1.852 km/h', 'kt'],
  ['kcal', '4184 J', 'calorie,kilocalorie,cal'],
  ['gram calorie', '4.184 J'],
  ['kJ', 'kJ'],
  ['kWh', 'kWh'],
  ['BTU', 'BTU'],
  ['W', 'W', 'watt'],
  ['kW', 'kW'],
  ['hp', 'hp', 'horsepower,bhp'],
  ['psi', 'psi'],
  ['bar', 'bar'],
  ['kPa', 'kPa'],
  ['hPa', 'hPa'],
  ['atm', 'atm', 'atmosphere'],
  ['bit', 'b'],
  ['byte', 'B'],
  ['kB', 'kB', 'kilobyte'],
  ['MB', 'MB', 'megabyte'],
  ['GB', 'GB', 'gigabyte,gig'],
  ['TB', 'TB', 'terabyte'],
  ['kbit/s', 'kb/s', 'kbps'],
  ['Mbit/s', 'Mb/s', 'mbps'],
  ['Gbit/s', 'Gb/s', 'gbps'],
];

/** Units whose size depends on the country. */
const regional: [symbol: string, sizes: Record<string, string>, spellings?: string][] = [
  ['gallon', { US: 'gal', UK: '4.54609 l' }, 'gal'],
  ['quart', { US: 'quart', UK: '1.1365225 l' }, 'qt'],
  ['pint', { US: 'pint', UK: '568.26125 ml' }, 'pt'],
  ['fl oz', { US: 'floz', UK: '28.4130625 ml' }, 'floz,fluid ounce,fluidounce'],
  ['cup', { US: 'cup', metric: '250 ml', Australian: '250 ml' }],
  ['tbsp', { US: '0.5 floz', metric: '15 ml', UK: '15 ml', Australian: '20 ml' }, 'tablespoon,tbs'],
  ['tsp', { US: '4.92892159375 ml', metric: '5 ml', UK: '5 ml', Australian: '5 ml' }, 'teaspoon'],
  ['ton', { short: 'ton', long: '2240 lb', metric: 'tonne' }],
  ['mpg', { US: 'mi/gal', UK: `${1 / 4.54609} mi/l` }],
];

const units = new Map<string, Unit>();
const sizesByName = new Map<string, Map<string, Unit>>();
const namesOf = (symbol: string, spellings?: string) => [symbol.toLowerCase(), ...(spellings?.split(',') ?? [])];

function define(symbol: string, definition: string, names: string[], system?: string): Unit {
  const [base = '', factor = 1] = definition.split(' ').reverse();
  const unit = { symbol, base, factor: Number(factor), system };
  for (const name of names) units.set(name, unit);
  return unit;
}

for (const [symbol, definition, spellings] of everyday) define(symbol, definition, namesOf(symbol, spellings));
for (const [symbol, definitions, spellings] of regional) {
  const names = namesOf(symbol, spellings);
  const sizes = Object.entries(definitions).map(([system, definition]) => {
    const fullNames = names.map((name) => `${system.toLowerCase()} ${name}`);
    return [system, define(`${system} ${symbol}`, definition, fullNames, system)] as const;
  });
  for (const name of names) sizesByName.set(name, new Map(sizes));
}

function lookUp<Entry>(table: Map<string, Entry>, name: string): Entry | undefined {
  const key = name
    .toLowerCase()
    .replace(/^(?:degrees? |deg |[°º] ?(?=.))|\./g, '')
    .replace(/^imperial /, 'uk ')
    .replace(/(?<=met|lit)re/, 'er');
  return table.get(key) ?? table.get(key.replace(/(?<=..)s$/, ''));
}

/** For a name such as "pint": its size in each system. */
export const sizesOf = (name: string) => lookUp(sizesByName, name);

const powerWords = /^(?:square |sq\.? ?|cubic |cu )|\^?[23²³]$/i;

export const isEverydayUnit = (name: string) => Boolean(lookUp(units, name.replace(powerWords, '')) ?? sizesOf(name));

function plainUnit(name: string): Unit | undefined {
  // Only case tells a megabit from a megabyte.
  const known = /^[KMGT]b$/.test(name) ? undefined : lookUp(units, name);
  if (known || sizesOf(name)) return known;
  return /^[a-z]\w*$/i.test(name) && loadMath().Unit.isValuelessUnit(name)
    ? { symbol: name, base: name, factor: 1 }
    : undefined;
}

function poweredUnit(name: string): Unit | undefined {
  const side = name.replace(powerWords, '');
  const unit = plainUnit(side);
  if (!unit || side === name) return unit;
  const [power, sign] = /^sq|[2²]$/i.test(name) ? [2, '²'] : [3, '³'];
  return { symbol: unit.symbol + sign, base: `${unit.base}^${power}`, factor: unit.factor ** power };
}

/** The unit of a name that has one size: "lbs", "UK pint", "square feet", "kg/m3". */
export function unitNamed(written: string): Unit | undefined {
  const name = written.replace(/(?<=B)ps$/, '/s');
  const whole = poweredUnit(name);
  const sides = name.split(/ ?\/ ?| per /i);
  if (whole || sides.length !== 2) return whole;
  const [over, under] = sides.map(poweredUnit);
  if (!over || !under || `${over.base}${under.base}`.includes('/')) return undefined;
  const symbol = `${over.symbol}/${under.base.length === 1 ? under.base : under.symbol}`;
  return {
    symbol: under.factor === 1 ? symbol : `${over.symbol}/${under.symbol}`,
    base: `${over.base}/${under.base}`,
    factor: over.factor / under.factor,
  };
}

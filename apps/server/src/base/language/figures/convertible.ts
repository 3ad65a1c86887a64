import { unitNamed, type Unit } from './units.ts';

/** Units that people convert, but whose names ("bit", "bar", "st") would be misread in running text. */
const table: Record<string, [symbol: string, factor: number, spellings: string][]> = {
  length: [
    ['dm', 0.1, 'decimetre, decimeter'],
    ['m', 1, 'm, mtr'],
    ['in', 0.0254, '", ”, ″'],
    ['ft', 0.3048, "', ’, ′"],
  ],
  area: [
    ['cm²', 1e-4, 'cm2, sq cm, square centimetre, square centimeter'],
    ['sq in', 0.00064516, 'in2, square inch, square inches'],
    ['sq yd', 0.83612736, 'square yard'],
    ['sq ft', 0.09290304, 'sqft, ft2, sq feet'],
    ['m²', 1, 'sqm, square m'],
  ],
  mass: [
    ['g', 1e-3, 'g, gm, gr'],
    ['stone', 6.35029318, 'st'],
    ['US tons', 907.18474, 'ton, us ton, short ton'],
    ['UK tons', 1016.0469088, 'uk ton, long ton'],
    ['troy oz', 0.0311034768, 'troy ounce'],
    ['carats', 2e-4, 'carat'],
  ],
  volume: [
    ['l', 1, 'l, ltr'],
    ['cl', 0.01, 'centilitre, centiliter'],
    ['dl', 0.1, 'decilitre, deciliter'],
    ['cm³', 1e-3, 'cc, cm3, cubic centimetre, cubic centimeter'],
    ['cu ft', 28.316846592, 'ft3, cubic foot, cubic feet'],
    ['cu in', 0.016387064, 'cubic inch, cubic inches'],
    ['US quarts', 0.946352946, 'qt, quart, us quart'],
    ['UK quarts', 1.1365225, 'imperial quart, uk quart'],
    ['US cups', 0.2365882365, 'us cup'],
    ['US fl oz', 0.0295735295625, 'floz'],
    ['US tbsp', 0.01478676478125, 'tbs'],
  ],
  speed: [
    ['km/h', 1 / 3.6, 'kmph, km/hr, km per hour'],
    ['ft/s', 0.3048, 'feet per second'],
    ['kn', 1852 / 3600, 'kt'],
  ],
  time: [
    ['ms', 1e-3, 'millisecond'],
    ['seconds', 1, 's'],
    ['centuries', 3_155_760_000, 'century'],
  ],
  data: [
    ['bits', 0.125, 'bit'],
    ['bytes', 1, 'B, byte'],
    ...['kilo', 'mega', 'giga', 'tera', 'peta'].flatMap((prefix, at): [string, number, string][] => {
      const [letter, size] = [prefix.charAt(0).toUpperCase(), 1000 ** (at + 1)];
      return [
        [`${letter}bit`, size / 8, `${letter}b, ${prefix}bit`],
        [`${letter}B`, size, `${prefix}byte${prefix === 'giga' ? ', gig' : ''}`],
        [`${letter}iB`, 1024 ** (at + 1), `${prefix.slice(0, 2)}bibyte`],
      ];
    }),
  ],
  bandwidth: [
    ['MB/s', 8e6, 'MBps, megabytes per second'],
    ['kbit/s', 1e3, 'kbps'],
    ['Mbit/s', 1e6, 'Mb/s, Mbps, megabits per second'],
    ['Gbit/s', 1e9, 'Gb/s, gbps'],
  ],
  energy: [
    ['J', 1, 'joule'],
    ['kJ', 1e3, 'kilojoule'],
    ['MJ', 1e6, 'megajoule'],
    ['cal', 4.184, 'small calorie'],
    // The calorie of food labels.
    ['kcal', 4184, 'Cal, calorie, kilocalorie'],
    ['Wh', 3600, 'watt hour, watt-hour'],
    ['kWh', 3.6e6, 'kilowatt hour, kilowatt-hour'],
    ['BTU', 1055.05585262, 'british thermal unit'],
  ],
  power: [
    ['W', 1, 'w'],
    ['kW', 1e3, 'kw'],
    ['hp', 745.69987158227, 'bhp'],
  ],
  pressure: [
    ['Pa', 1, 'pascal'],
    ['hPa', 100, 'mbar, millibar, hectopascal'],
    ['kPa', 1e3, 'kilopascal'],
    ['bar', 1e5, 'bar'],
    ['atm', 101_325, 'atmosphere'],
    ['psi', 6894.757293168, 'pounds per square inch'],
    ['mmHg', 133.322387415, 'mm hg'],
  ],
  angle: [
    ['degrees', 1, '°, deg, degree'],
    ['radians', 180 / Math.PI, 'rad, radian'],
  ],
  frequency: [
    ['Hz', 1, 'hertz'],
    ['kHz', 1e3, 'kilohertz'],
    ['MHz', 1e6, 'megahertz'],
    ['GHz', 1e9, 'gigahertz'],
  ],
};

const temperatures: Record<string, string> = { c: '°C', f: '°F', k: 'K', celcius: '°C', farenheit: '°F' };

const asWritten = new Map<string, Unit>();
const inAnyCase = new Map<string, Unit>();
for (const [dimension, rows] of Object.entries(table)) {
  for (const [symbol, factor, spellings] of rows) {
    const unit = { symbol, dimension, factor, offset: 0 };
    for (const spelling of [symbol, ...spellings.split(', ')]) {
      asWritten.set(spelling, unit);
      // A later row wins, so "gb" is bytes and "mbps" bits.
      inAnyCase.set(spelling.toLowerCase(), unit);
      if (spelling.length > 2) inAnyCase.set(`${spelling.toLowerCase()}s`, unit);
    }
  }
}

/** The unit of a name that is known to stand for one, as on either side of "100 f to c". */
export function convertibleNamed(name: string): Unit | undefined {
  const bare = name.replace(/^(?:degrees?|deg) |\.$/gi, '').replaceAll('. ', ' ');
  const scale = bare.replace(/^[°º] ?/, '').toLowerCase();
  if (Object.hasOwn(temperatures, scale)) return unitNamed(temperatures[scale] ?? '');
  return unitNamed(bare) ?? asWritten.get(bare) ?? inAnyCase.get(bare.toLowerCase());
}

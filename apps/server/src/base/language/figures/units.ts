export interface Unit {
  symbol: string;
  dimension: string;
  /** base value = (value + offset) × factor */
  factor: number;
  offset: number;
}

/** A unit's symbol, its size in the dimension's base unit, and its other spellings (plurals in -s are implied). */
type Row = [symbol: string, factor: number, spellings: string, offset?: number];

const table: Record<string, Row[]> = {
  length: [
    ['nm', 1e-9, 'nanometre, nanometer'],
    ['µm', 1e-6, 'μm, micrometre, micrometer, micron'],
    ['mm', 1e-3, 'millimetre, millimeter'],
    ['cm', 0.01, 'centimetre, centimeter, centímetro, centimètre, zentimeter'],
    ['m', 1, 'metre, meter, metro, mètre, metri, metern'],
    ['km', 1e3, 'kilometre, kilometer, kilómetro, kilomètre, quilômetro, chilometri, kilometern'],
    ['in', 0.0254, 'inch, inches, pulgada, pouce'],
    ['ft', 0.3048, 'foot, feet, pies, pieds, pés, fuß'],
    ['yd', 0.9144, 'yard'],
    ['mi', 1609.344, 'mile, milla, milha, meilen'],
    ['nmi', 1852, 'nautical mile'],
    ['AU', 149_597_870_700, 'astronomical unit'],
    ['ly', 9.4607304725808e15, 'light-year, light year'],
  ],
  area: [
    ['m²', 1, 'm2, sq m, square metre, square meter, metros cuadrados'],
    ['km²', 1e6, 'km2, sq km, square km, square kilometre, square kilometer, kilómetros cuadrados'],
    ['sq ft', 0.09290304, 'ft², square foot, square feet'],
    ['sq mi', 2_589_988.110336, 'mi², square mile'],
    ['ha', 1e4, 'hectare, hectárea'],
    ['acres', 4046.8564224, 'acre'],
  ],
  mass: [
    ['µg', 1e-9, 'μg, mcg, microgram'],
    ['mg', 1e-6, 'milligram, miligramo'],
    ['g', 1e-3, 'gram, gramme, gramo'],
    ['kg', 1, 'kilo, kilogram, kilogramme, kilogramo'],
    ['t', 1e3, 'tonne, metric ton, tonelada, tonnen'],
    ['oz', 0.028349523125, 'ounce'],
    ['lb', 0.45359237, 'lbs, pound, libra'],
    ['stone', 6.35029318, 'stone'],
  ],
  volume: [
    ['ml', 1e-3, 'mL, millilitre, milliliter'],
    ['l', 1, 'L, litre, liter, litro'],
    ['m³', 1e3, 'm3, cubic metre, cubic meter'],
    ['km³', 1e12, 'km3, cubic kilometre, cubic kilometer'],
    ['US tsp', 0.00492892159375, 'tsp, teaspoon'],
    ['US tbsp', 0.01478676478125, 'tbsp, tablespoon'],
    ['US fl oz', 0.0295735295625, 'fl oz, fluid ounce'],
    ['US cups', 0.2365882365, 'cup'],
    ['US pints', 0.473176473, 'pint, us pint'],
    ['US quarts', 0.946352946, 'qt, quart'],
    ['US gal', 3.785411784, 'gal, gallon, us gallon'],
    ['UK fl oz', 0.0284130625, 'imperial fl oz, imperial fluid ounce'],
    ['UK pints', 0.56826125, 'imperial pint, uk pint'],
    ['UK gal', 4.54609, 'imperial gal, imperial gallon, uk gallon'],
  ],
  speed: [
    ['m/s', 1, 'metres per second, meters per second'],
    ['km/s', 1e3, 'kilometres per second, kilometers per second'],
    ['km/h', 1 / 3.6, 'kph, kmh, kilometres per hour, kilometers per hour'],
    ['mph', 0.44704, 'miles per hour, miles an hour'],
    ['mi/s', 1609.344, 'miles per second'],
    ['kn', 1852 / 3600, 'knot'],
  ],
  acceleration: [['m/s²', 1, 'm/s2, N/kg']],
  temperature: [
    ['°C', 1, 'ºC, ° C, celsius, degrees celsius, degrees c, centigrade', 273.15],
    ['°F', 5 / 9, 'ºF, ° F, fahrenheit, degrees fahrenheit, degrees f', 459.67],
    ['K', 1, 'kelvin'],
  ],
  time: [
    ['seconds', 1, 'sec, second, segundo'],
    ['minutes', 60, 'min, minute, minuto'],
    ['hours', 3600, 'h, hr, hour, hora, heure, stunden'],
    ['days', 86_400, 'day, día, jour, tage'],
    ['weeks', 604_800, 'week, semana'],
    ['months', 2_629_800, 'month, meses, mois'],
    ['years', 31_557_600, 'year, año, ans, anos, jahre'],
    ['decades', 315_576_000, 'decade'],
    ['centuries', 3_155_760_000, 'centuries'],
  ],
  power: [
    ['mW', 1e-3, 'milliwatt'],
    ['W', 1, 'watt'],
    ['kW', 1e3, 'kilowatt'],
    ['MW', 1e6, 'megawatt'],
    ['GW', 1e9, 'gigawatt'],
    ['hp', 745.69987158227, 'horsepower'],
  ],
  share: [['%', 1, 'percent, per cent, por ciento, pour cent, prozent']],
};

const bySymbol = new Map<string, Unit>();
const byName = new Map<string, Unit>();
for (const [dimension, rows] of Object.entries(table)) {
  for (const [symbol, factor, spellings, offset = 0] of rows) {
    const unit = { symbol, dimension, factor, offset };
    for (const spelling of [symbol, ...spellings.split(', ')]) {
      bySymbol.set(spelling, unit);
      if (spelling.length > 1 && dimension !== 'power') byName.set(spelling.toLowerCase(), unit);
      if (spelling.length > 2) byName.set(spelling.toLowerCase(), unit).set(`${spelling.toLowerCase()}s`, unit);
    }
  }
}

/** Case is ignored, except where it tells units apart (mW and MW, m and M). */
export function unitNamed(spelling: string): Unit | undefined {
  return bySymbol.get(spelling) ?? byName.get(spelling.toLowerCase());
}

export function convert(value: number, from: Unit, to: Unit): number {
  return ((value + from.offset) * from.factor) / to.factor - to.offset;
}

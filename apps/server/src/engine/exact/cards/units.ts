import { convertibleNamed } from '../../../base/language/figures/convertible.ts';
import { convert, type Unit } from '../../../base/language/figures/units.ts';
import { lifetimes } from '../../lifetimes.ts';
import { regionOf, resultBlock, type Card } from './card.ts';
import { formatAmount, readConversions } from './conversion.ts';

/** The unit in which people give the rest: 5 ft 10, 11 stone 4. */
const smallerUnits: Record<string, string> = { ft: 'in', stone: 'lb', lb: 'oz', hours: 'minutes', minutes: 'seconds' };

function unitOf(name: string, locale?: string): Unit | undefined {
  const isImperial = ['GB', 'IE'].includes(regionOf(locale) ?? '');
  return (isImperial ? convertibleNamed(`imperial ${name}`) : undefined) ?? convertibleNamed(name);
}

function withUnit(amount: string, { symbol }: Unit): string {
  return `${amount} ${amount === '1' ? symbol.replace(/(?<=[a-z]{3})s$/, '').replace(/(?<=r)ie$/, 'y') : symbol}`;
}

function measureOf(amount: number, from: string, locale?: string) {
  const [, first = from, rest, second] = /^(\D+?),? ?(?:and )?(\d+(?:\.\d+)?) ?(\D*)$/.exec(from) ?? [];
  const whole = unitOf(from, locale);
  const unit = whole ?? unitOf(first, locale);
  if (!unit) return undefined;
  const shown = withUnit(
    amount.toLocaleString(locale ?? 'en', { maximumSignificantDigits: String(amount).length > 15 ? 4 : 15 }),
    unit,
  );
  if (whole) return { value: amount, unit, shown };
  const restUnit = unitOf(second || (smallerUnits[unit.symbol] ?? ''), locale);
  if (!rest || restUnit?.dimension !== unit.dimension) return undefined;
  return { value: amount + convert(Number(rest), restUnit, unit), unit, shown: `${shown} ${withUnit(rest, restUnit)}` };
}

/** 5.906 ft as "5 ft 10.9 in". */
function inTwoParts(value: number, unit: Unit, locale?: string): string | undefined {
  const smaller = convertibleNamed(smallerUnits[unit.symbol] ?? '');
  if (!smaller) return undefined;
  const perWhole = Math.round(convert(1, unit, smaller));
  const tenths = Math.round(value * perWhole * 10);
  const [whole, rest] = [Math.floor(tenths / (perWhole * 10)), (tenths % (perWhole * 10)) / 10];
  if (whole < 1 || whole > 99 || rest < 0.5) return undefined;
  return `${withUnit(String(whole), unit)} ${withUnit(formatAmount(rest, locale), smaller)}`;
}

function noteOn(from: Unit, to: Unit, locale?: string): string | undefined {
  if (to.dimension === 'temperature') return undefined;
  const rate = `${withUnit('1', from)} = ${withUnit(formatAmount(convert(1, from, to), locale), to)}`;
  const isDecimalData = to.dimension === 'data' && [from, to].every(({ symbol }) => /^(?:.B|bytes)$/.test(symbol));
  return isDecimalData ? `${rate} · Memory and Windows count in steps of 1,024 instead` : rate;
}

export const unitsCard: Card = ({ text, request: { locale } }) => {
  for (const { amount, from, to: wanted } of readConversions(text, locale)) {
    const [to = '', andRest] = wanted.split(/ (?:and|&) /);
    // Ounces in a cup are fluid ounces.
    const fluid = (name: string, other?: Unit) =>
      other?.dimension === 'volume' && unitOf(name)?.symbol === 'oz' ? 'fl oz' : name;
    const measure = measureOf(amount, fluid(from, unitOf(to)), locale);
    const unit = unitOf(fluid(to, measure?.unit), locale);
    if (!measure || !unit || unit.dimension !== measure.unit.dimension) continue;
    if (unit.symbol === measure.unit.symbol && measure.value === amount) continue;

    const converted = Number(convert(measure.value, measure.unit, unit).toFixed(unit.offset ? 9 : 30));
    const [decimal, parts] = [withUnit(formatAmount(converted, locale), unit), inTwoParts(converted, unit, locale)];
    const [value, other] = andRest && parts ? [parts, decimal] : [decimal, parts];
    return {
      sentence: `${measure.shown} is **${value}**${other ? `, or ${other}` : ''}.`,
      blocks: [resultBlock('scale', measure.shown, value, noteOn(measure.unit, unit, locale))],
      lifetimeMs: lifetimes.lasting,
    };
  }
  return undefined;
};

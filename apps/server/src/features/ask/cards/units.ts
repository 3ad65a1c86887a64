import { convert, unitNamed, type Unit } from '../../../quantities/units.ts';
import { lifetimes } from '../freshness.ts';
import { resultBlock, type Card } from './card.ts';
import { formatAmount, readConversions } from './conversion.ts';

/** Too short to be read as units in running text, but clear in "100 f to c". */
const letters: Record<string, string> = { c: '°C', f: '°F', k: 'K', m: 'm', g: 'g', s: 'sec', l: 'l' };

function unitOf(name: string, locale = ''): Unit | undefined {
  const bare = name.replace(/^degrees? /i, '');
  const imperial = /-(?:GB|IE)\b/i.test(locale) ? unitNamed(`imperial ${bare}`) : undefined;
  return imperial ?? unitNamed(bare) ?? unitNamed(letters[bare.toLowerCase()] ?? '');
}

function symbolFor(amount: number, { symbol }: Unit): string {
  return amount === 1 ? symbol.replace(/(?<=[a-z]{3})s$/, '').replace(/ie$/, 'y') : symbol;
}

/** "5 ft 10" and "5 feet 10 inches" carry a second, smaller part. */
function measureOf(
  amount: number,
  from: string,
  locale?: string,
): { value: number; unit: Unit; shown?: string } | undefined {
  const [, inches] = /^(?:ft|feet|foot|['’]) ?(\d+) ?(?:in|inch|inches|["”])?$/i.exec(from) ?? [];
  const unit = unitOf(inches ? 'in' : from, locale);
  if (!unit) return undefined;
  return inches
    ? { value: amount * 12 + Number(inches), unit, shown: `${amount} ft ${inches} in` }
    : { value: amount, unit };
}

export const unitsCard: Card = ({ text, request: { locale } }) => {
  for (const { amount, from, to } of readConversions(text, locale)) {
    const target = unitOf(to);
    // Ounces in a cup are fluid ounces.
    const fluid = (name: string, other?: Unit) =>
      other?.dimension === 'volume' && unitOf(name)?.symbol === 'oz' ? 'fl oz' : name;
    const measure = measureOf(amount, fluid(from, target), locale);
    const unit = unitOf(fluid(to, measure?.unit), locale);
    if (!measure || !unit || unit.dimension !== measure.unit.dimension || unit === measure.unit) continue;

    const given =
      measure.shown ??
      `${amount.toLocaleString(locale ?? 'en', { maximumSignificantDigits: 15 })} ${symbolFor(amount, measure.unit)}`;
    const converted = Number(convert(measure.value, measure.unit, unit).toFixed(unit.offset ? 9 : 30));
    const value = `${formatAmount(converted, locale)} ${symbolFor(converted, unit)}`;
    const detail =
      unit.dimension === 'temperature'
        ? undefined
        : `1 ${symbolFor(1, measure.unit)} = ${formatAmount(convert(1, measure.unit, unit), locale)} ${unit.symbol}`;
    return {
      sentence: `${given} is **${value}**.`,
      block: resultBlock('scale', given, value, detail),
      lifetimeMs: lifetimes.lasting,
    };
  }
  return undefined;
};

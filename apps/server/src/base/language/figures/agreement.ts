import type { Figure, Reading } from './figures.ts';
import { convert } from './units.ts';

/** How far a round number may be from the source's: "300 m" does not stand for 330 m, but "about 300 m" does. */
const PLAIN_ERROR = 0.025;
const CONVERTED_ERROR = 0.05;
const HEDGED_ERROR = 0.2;
/** "Two-thirds" stands for 64% too. */
const FRACTION_ERROR = 0.035;

/** Cooks convert to the nearest mark on the dial: 220 °C is 425 °F. */
const COOKING_FROM = 140;

const shareOf = ({ unit }: Figure, value: number) => (unit?.dimension === 'share' ? value / 100 : value);

function roundsTo({ value, step }: Reading, actual: number, hedge: Figure['hedge'], converted: boolean): boolean {
  const gap = Math.abs(actual - value);
  const error = gap / Math.abs(actual);
  if (gap < 1e-9 || error < 1e-9) return true;
  if (hedge === 'over') return actual > value && gap < step && error <= HEDGED_ERROR * 2;
  if (hedge === 'under') return actual < value && gap < Math.max(step, value * PLAIN_ERROR) && error <= HEDGED_ERROR;
  if (hedge === 'about') return (gap <= step / 2 && error <= HEDGED_ERROR) || (step > 1 && error <= PLAIN_ERROR);
  // 8,848.86 is given as 8,848 as often as 8,849.
  const cutOff = step <= 1 && actual > value && gap < step - 1e-9 && error <= PLAIN_ERROR;
  if (cutOff) return true;
  if (gap > step / 2 + 1e-9) return false;
  return step <= 1 || error <= (converted ? CONVERTED_ERROR : PLAIN_ERROR);
}

function readingAgrees(claimed: Figure, reading: Reading, stated: Figure, actual: number): boolean {
  const { value } = reading;
  if (claimed.form === 'century') {
    if (stated.form === 'year' || stated.form === 'decade') return Math.floor(actual / 100) + 1 === value;
    return actual === value;
  }
  if (claimed.form === 'decade') {
    // The short reading, as in the 80s, serves only to bear out others.
    if (value < 100) return false;
    if (stated.form === 'century') return (actual - 1) * 100 === value;
    return actual >= value && actual < value + (value % 100 === 0 ? 100 : 10);
  }
  if (claimed.form === 'year' || stated.form === 'year') {
    return actual === value || (claimed.hedge === 'about' && reading.step > 1 && Math.abs(actual - value) <= 5);
  }
  // In Britain, 8:30 is written 8.30.
  const dotted = Math.floor(value) + (value % 1) * 0.6;
  if (claimed.form === 'clock' && stated.form === 'amount' && !stated.unit && Math.abs(actual - dotted) < 1e-9)
    return true;
  if (claimed.form === 'clock' || stated.form === 'clock') return Math.abs(actual - value) < 1e-9;
  if (claimed.form === 'fraction' || stated.form === 'fraction') {
    const gap = Math.abs(shareOf(claimed, value) - shareOf(stated, actual));
    return gap < (claimed.form === 'fraction' ? FRACTION_ERROR : 0.01);
  }
  // "One of the longest" is not 1%.
  if (claimed.unit && !stated.unit && stated.vague) return false;
  if (!claimed.unit || !stated.unit || claimed.unit === stated.unit)
    return roundsTo(reading, actual, claimed.hedge, false);
  if (claimed.unit.dimension !== stated.unit.dimension) return false;
  const converted = convert(actual, stated.unit, claimed.unit);
  const isDialMark = claimed.unit.dimension === 'temperature' && value >= COOKING_FROM && value % 5 === 0;
  return (
    (isDialMark && Math.abs(converted - value) <= value * PLAIN_ERROR) ||
    roundsTo(reading, converted, claimed.hedge, true)
  );
}

/** Whether `claimed` says what `stated` says, allowing for rounding and a change of unit. */
export function agrees(claimed: Figure, stated: Figure): boolean {
  return claimed.readings.some((reading) =>
    stated.readings.some(({ value }) => readingAgrees(claimed, reading, stated, value)),
  );
}

/** Two years, two lengths or two plain counts. */
export function sameKind(a: Figure, b: Figure): boolean {
  const kindOf = ({ form, unit }: Figure) => (form === 'fraction' ? 'share' : (unit?.dimension ?? form));
  return kindOf(a) === kindOf(b);
}

// The labels of a timeline's lines and of a chart's rows. They are told by their shape, so that any language does.
import { monthNumberInAnyLanguage } from '../../base/language/months.ts';

const clock = /(?<![\d:])([012]?\d)(?:[:h]([0-5]\d)(?!\d)(?: ?([ap])\.?m\b)?| ?([ap])\.?m\b)/i;
const numericDate = /^\d{4}-\d\d(?:-\d\d)?$|^\d\d?[./]\d\d?[./]\d{4}$/;
const eastAsianDate = /\d ?(?:年|月|世紀|世纪|년|월|세기)/;
/** "44 BC", and dotted eras such as "a. C.", "v. Chr.", "av. J.-C." and "до н. э.". */
const era = /\b(?:BCE?|CE|AD|AH|century|ago)\b|\d (?:\p{L}{1,2} )?\p{L}{1,3}\. ?\p{L}{1,3}\.|\d{3} \p{L}\./u;
const beforeEra = /\bB\.?C|\d (?:av?|v)\. ?[CJ]|до н|[元원][前전]/u;
const years =
  /^(?:[\p{L}.]{1,10}[ -](?=\d{4})|\p{L}{1,2}\. ?|~ ?)?(?:\d{3}|1\d{3}|2[01]\d\d)(?:'?s|er)?(?: ?[–—/-] ?[\p{L}\d]+| \p{L}{1,3} \d+s?)?$/u;

function monthIn(label: string): number | undefined {
  return label
    .match(/[\p{L}\p{M}]{3,}/gu)
    ?.map((word) => monthNumberInAnyLanguage(word))
    .find(Boolean);
}

export function isDate(label: string): boolean {
  const wordCount = label.match(/\p{L}{3,}/gu)?.length ?? 0;
  if (wordCount <= 3 && era.test(label)) return true;
  if (wordCount > 2) return false;
  return [clock, numericDate, eastAsianDate, years].some((shape) => shape.test(label)) || monthIn(label) !== undefined;
}

export interface Moment {
  /** Moments lie on one axis only if they have the same scale. */
  scale: string;
  at: number;
  /** After this much the scale starts again, as hours and months do. */
  cycle?: number;
}

const inYears = (year: number, month = 1, day = 1) => ({ scale: 'year', at: year + (month - 1 + (day - 1) / 31) / 12 });

/** Where a label lies in time. A range lies at its start. */
export function momentOf(label: string): Moment | undefined {
  const [, hour, minute = 0, half, bareHalf = half] = clock.exec(label) ?? [];
  if (hour) {
    const hours = bareHalf ? (Number(hour) % 12) + (/p/i.test(bareHalf) ? 12 : 0) : Number(hour);
    return { scale: 'hour', at: hours + Number(minute) / 60, cycle: 24 };
  }
  const [first = NaN, second] = label.match(/\d+/g)?.map(Number) ?? [];
  if (beforeEra.test(label)) return second === undefined ? inYears(-first) : undefined;
  if (/^(?:AD )?\d+(?: AD| CE)?$/.test(label)) return inYears(first);

  const [, year, month, day] =
    /(?<!\d)([12]\d{3})(?!\d)(?:[-/年년] ?(\d\d?)(?!\d)(?:[-/月월] ?(\d\d?))?)?/.exec(label) ?? [];
  const namedMonth = monthIn(label);
  const others =
    label
      .replace(year ?? '', '')
      .match(/\d+/g)
      ?.map(Number) ?? [];
  if (!year) return namedMonth ? { ...inYears(0, namedMonth, others[0]), scale: 'month', cycle: 1 } : undefined;
  const isSeason = !day && Number(month) > 12;
  if (month) return isSeason ? inYears(Number(year)) : inYears(Number(year), Number(month), Number(day ?? 1));
  const [, part, count] = /\b([QTH])([1-4])\b/.exec(label) ?? [];
  if (part) return inYears(Number(year), (Number(count) - 1) * (part === 'H' ? 6 : 3) + 1);
  return namedMonth || others.length === 0 || first === Number(year)
    ? inYears(Number(year), namedMonth, namedMonth && others[0])
    : undefined;
}

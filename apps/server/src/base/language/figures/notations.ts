import type { Figure, Reading } from './figures.ts';

type Meaning = Pick<Figure, 'readings'> & Partial<Pick<Figure, 'form' | 'vague'>>;

const exactly = (...values: number[]): Reading[] => values.map((value) => ({ value, step: 0.01 }));

/** In hours. Without "am" or "pm", 3:30 may be either, but 03:30 may not. */
function clockTime(hour = '', minute = '0', half = ''): Meaning {
  const time = Number(hour) + Number(minute) / 60;
  if (half) return { form: 'clock', readings: exactly((time % 12) + (/p/i.test(half) ? 12 : 0)) };
  return { form: 'clock', readings: time < 12 && !hour.startsWith('0') ? exactly(time, time + 12) : exactly(time) };
}

const counts: Record<string, number> = { a: 1, one: 1, two: 2, three: 3, four: 4, nine: 9 };
const parts: Record<string, number> = { third: 3, quarter: 4, fourth: 4, fifth: 5, tenth: 10 };
const anyOf = (words: object) => Object.keys(words).join('|');

/** Figures that are not written as one plain number. Where two overlap, the one listed first counts. */
export const notations: [pattern: RegExp, read: (match: string[]) => Meaning][] = [
  [/\b(\d\d?)(?:[:.]([0-5]\d))? ?([ap])\.?m\b/gi, ([, hour, minute, half]) => clockTime(hour, minute, half)],
  [
    /(?<![\d:])([01]?\d|2[0-3])(?:[:時点]|\.(?=\d\d Uhr))([0-5]\d)(?!\d)/g,
    ([, hour, minute]) => clockTime(hour, minute),
  ],
  [
    /\b(\d+(?:\.\d+)?) ?[×x] ?10(?:\^([-−]?\d\d?)|(⁻?[⁰¹²³⁴-⁹]{1,2}))/g,
    ([, digits = '', plain, raised = '']) => {
      const power = 10 ** Number((plain ?? raised).normalize('NFKC').replace('−', '-'));
      return { readings: [{ value: Number(digits) * power, step: power / 10 ** (digits.split('.')[1]?.length ?? 0) }] };
    },
  ],
  // The day and month of 2026-03-14, 2026-03 or 14.03.2026. 2011-12 is a season.
  [
    /(?<=\b\d{4}-)(?:0\d|1[0-2](?=-\d\d))(?!\d)|(?<=\b\d{4}-\d\d-)\d\d(?!\d)|\b\d\d?(?=[./]\d\d?[./]\d{4}\b)|(?<=\b\d\d?[./])\d\d?(?=[./]\d{4}\b)/g,
    ([written]) => ({ readings: exactly(Number(written)), form: 'date' }),
  ],
  [/(?<=\b\d\d?\.\d\d?\.)\d{4}\b/g, ([written]) => ({ readings: exactly(Number(written)), form: 'year' })],
  // A number that is dialled: 9-1-1.
  [/\b\d(?:-\d){2,5}\b/g, ([written = '']) => ({ readings: exactly(Number(written.replaceAll('-', ''))) })],
  [/\b24\/7\b/g, () => ({ readings: exactly(24), vague: true })],
  [
    /(?:\b(\d{1,3}) ?)?([¼-¾⅓-⅞])|(?<![\d/.])(?:(\d{1,3}) )?([1-7]\/[2348])(?![\d/])/g,
    ([, whole, sign, spacedWhole = '0', slashed = '']) => {
      const [above = 0, below = 1] = (sign ?? slashed).normalize('NFKC').split(/[/⁄]/).map(Number);
      return { readings: exactly(Number(whole ?? spacedWhole) + above / below) };
    },
  ],
  [
    new RegExp(String.raw`\b(${anyOf(counts)})[ -](${anyOf(parts)})s?\b`, 'gi'),
    ([, count = '', part = '']) => ({
      readings: exactly((counts[count.toLowerCase()] ?? 1) / (parts[part.toLowerCase()] ?? 1)),
      form: 'fraction',
      // "A third" is as often the one after the second.
      vague: count.length === 1,
    }),
  ],
  [/\bhalf(?: an?)?\b/gi, () => ({ readings: exactly(0.5), form: 'fraction', vague: true })],
  [/\ba(?= (?:hundred|thousand|[mb]illion)\b)/gi, () => ({ readings: [{ value: 1, step: 1 }], vague: true })],
];

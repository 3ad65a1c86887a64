import { scaleNamed } from '../../../base/language/figures/figures.ts';
import { NoCard, type Asker } from '../card.ts';

const inThousands = /^[1-9]\d{0,2}(?:(\D)\d{3}(?:\1\d{3})*|(?:,\d\d)+,\d{3})$/;
const number = /\b\d{1,3}(?:[ '’]\d{3})+(?![\d/])(?:[.,]\d+)?|\d+(?:[.,]\d+)+/g;
const scaled = /(?<![\d./])([\d.]+) ?(thousand|lakh|million|crore|billion)s?\b|(?<=\p{Sc})([\d.]+)(k)\b/giu;

/** Whether the mark of 1,500 is a decimal one. The locale tells, unless the text itself speaks against it. */
function roleOf(mark: string, written: string, text: string, locale: string): 'decimal' | 'group' | undefined {
  const role = new Intl.NumberFormat(locale).formatToParts(1234567.5).find(({ value }) => value === mark)?.type;
  // A third decimal is seldom a zero, and nobody uses one mark both ways.
  if (role === 'decimal') return written.endsWith('0') ? undefined : role;
  return role === 'group' && !new RegExp(String.raw`\d[${mark}]\d\d?(?![\d.,])`).test(text) ? role : undefined;
}

function plainDigits(written: string, text: string, locale: string): string {
  const [, whole = written, mark, decimals] = /^(.*)([.,])(\d+)$/.exec(written) ?? [];
  const asWhole = inThousands.test(written) && written.replace(/\D/g, '');
  const isDecimal = mark && !whole.includes(mark) && (/^\d+$/.test(whole) || inThousands.test(whole));
  const asDecimal = isDecimal && `${whole.replace(/\D/g, '')}.${decimals}`;
  const role = mark && roleOf(mark, written, text, locale);
  const plain = asWhole && asDecimal ? role && (role === 'decimal' ? asDecimal : asWhole) : asWhole || asDecimal;
  if (!plain) throw new NoCard('A number has no one reading.');
  return plain;
}

/** Writes 1,200 as 1200, 1,5 as 1.5, 1½ as 1 1/2 and 2 million as 2000000. Throws if a number has no one reading. */
export function withPlainNumbers(text: string, { locale = 'en' }: Pick<Asker, 'locale'>): string {
  return text
    .replace(/[−–]/g, '-')
    .replace(number, (written) => plainDigits(written, text, locale))
    .replace(/(?<=\d)(?=[¼-¾⅐-⅞])/g, ' ')
    .replace(/[¼-¾⅐-⅞]/g, (fraction) => fraction.normalize('NFKC').replace('⁄', '/'))
    .replace(scaled, (_, ...groups: (string | undefined)[]) => {
      const [digits, scale = ''] = groups.slice(0, 4).filter(Boolean);
      return String(Number(`${digits}e${Math.log10(scaleNamed(scale.toLowerCase()))}`));
    });
}

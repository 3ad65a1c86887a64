/** "15:30" for "1530", "15.30", "15h30" or "3:30 pm". Anything else is left for the schema to refuse. */
export function readTime(typed: string): string | undefined {
  const text = typed.normalize('NFKC').toLowerCase().replace(/\s/g, '');
  const [, hour, minutes = '00', half] = /^(\d{1,2})[:.,h]?(\d\d)?(?:([ap])\.?m?\.?)?$/.exec(text) ?? [];
  if (!hour || (half && Number(hour) > 12)) return text || undefined;
  const hours = half ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : Number(hour);
  return `${String(hours).padStart(2, '0')}:${minutes}`;
}

export const readCount = (typed: string) => Number(typed.normalize('NFKC'));

/** 4000 for "4,000", "4.000", "€4 000" or "4k". A mark before the last one or two digits is the decimal one. */
export function readAmount(typed: string): number {
  const text = typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s'’\p{Sc}]/gu, '');
  const [, whole, fraction = '0', thousands] = /^(\d[\d.,]*?)(?:[.,](\d{1,2}))?(k)?$/.exec(text) ?? [];
  return whole ? Number(`${whole.replace(/[.,]/g, '')}.${fraction}`) * (thousands ? 1000 : 1) : NaN;
}

export function readList(typed: string): string[] {
  return typed
    .normalize('NFKC')
    .split(/[,;、\n]/)
    .map((item) => item.trim())
    .filter(Boolean);
}

/** The zones that feeds name beside the American ones, which `Date` knows. */
const offsets: Record<string, string> = {
  BST: '+0100',
  CET: '+0100',
  CEST: '+0200',
  EET: '+0200',
  EEST: '+0300',
  MSK: '+0300',
  IST: '+0530',
  SGT: '+0800',
  HKT: '+0800',
  JST: '+0900',
  KST: '+0900',
  AEST: '+1000',
  AEDT: '+1100',
  NZST: '+1200',
  NZDT: '+1300',
};

const zone = /(?:z|ut|utc|gmt|[ecmp][sd]t|:\d\d(?:\.\d+)? ?[+-]\d\d:?\d\d|\))$|(?:gmt|utc)[+-]/i;

/** An RFC 822 or ISO 8601 time in milliseconds. One without a zone is taken as UTC, wherever the server stands. */
export function instantIn(written: string | undefined): number | undefined {
  const date = (written ?? '')
    .trim()
    .slice(0, 80)
    .replace(/(?<= )[A-Z]{3,4}$/, (name) => offsets[name] ?? name);
  if (!/\d{4}|\d \p{L}{3} \d\d /u.test(date)) return undefined;
  const instant = Date.parse(zone.test(date) ? date : `${date.replace(/(?<=\d)T(?=\d)/, ' ')} UTC`);
  return Number.isNaN(instant) ? undefined : instant;
}

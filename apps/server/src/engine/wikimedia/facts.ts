import { z } from 'zod';
import type { Wikimedia } from './client.ts';
import { inGroupsOf } from './pages.ts';

export interface Fact {
  label: string;
  value: string;
}

/** A country's statements take about a megabyte. */
const ENTITIES_AT_ONCE = 5;

const time = z.object({ time: z.string(), precision: z.number() });
const quantity = z.object({ amount: z.string(), unit: z.string() });
const snak = z.object({
  datavalue: z
    .object({ value: z.union([time, quantity]) })
    .optional()
    .catch(undefined),
});
const statement = z.object({
  rank: z.string(),
  mainsnak: snak,
  qualifiers: z
    .object({ P585: z.array(snak).optional(), P518: z.unknown().optional() })
    .optional()
    .catch(undefined),
});
type Statement = z.infer<typeof statement>;

/** In the order in which they are shown. */
const labels = {
  P569: 'Born',
  P570: 'Died',
  P1082: 'Population',
  P2048: 'Height',
  P2044: 'Elevation',
  P2043: 'Length',
  P2386: 'Diameter',
  P2046: 'Area',
  P571: 'Dates from',
  P577: 'Published',
  P580: 'Began',
  P582: 'Ended',
};
const units: Partial<Record<string, string>> = {
  1: '',
  Q11573: ' m',
  Q828224: ' km',
  Q174728: ' cm',
  Q3710: ' ft',
  Q253276: ' mi',
  Q712226: ' km²',
  Q25343: ' m²',
  Q35852: ' ha',
  Q232291: ' sq mi',
};
const precisions = { year: 9, day: 11 };

function formatTime({ time: written, precision }: z.infer<typeof time>): string | undefined {
  const [, sign, year, month, day] = /^([+-])(\d+)(?:-(\d\d)-(\d\d))?/.exec(written) ?? [];
  if (!year || precision < precisions.year) return undefined;
  if (sign === '-') return `${Number(year)} BC`;
  // A day may be 00, or one that no Gregorian month has, such as 30 February.
  if (precision < precisions.day || !Number(month) || !Number(day)) return String(Number(year));
  const monthName = new Date(`2000-${month}`).toLocaleDateString('en', { month: 'short', timeZone: 'UTC' });
  return `${Number(day)} ${monthName} ${Number(year)}`;
}

function yearCounted({ qualifiers }: Statement): number {
  const value = qualifiers?.P585?.[0]?.datavalue?.value;
  return value && 'time' in value ? parseInt(value.time) : 0;
}

function valueOf(statements: Statement[]): string | undefined {
  const [best] = statements
    .filter(({ rank, mainsnak }) => rank !== 'deprecated' && mainsnak.datavalue)
    // P518 says that the value is only that of a part, such as a tower's top floor.
    .filter(({ rank, qualifiers }) => rank === 'preferred' || !qualifiers?.P518)
    .sort((a, b) => Number(b.rank === 'preferred') - Number(a.rank === 'preferred') || yearCounted(b) - yearCounted(a));
  const value = best?.mainsnak.datavalue?.value;
  if (!value) return undefined;
  if ('time' in value) return formatTime(value);
  const unit = units[value.unit.split('/').at(-1) ?? ''];
  const counted = yearCounted(best) ? ` (${yearCounted(best)})` : '';
  return unit === undefined ? undefined : `${Number(value.amount).toLocaleString('en')}${unit}${counted}`;
}

const claims = z.object(Object.fromEntries(Object.keys(labels).map((id) => [id, z.array(statement).catch([])])));
// An entity without statements has an empty list in place of the object.
export const entitiesReply = z.object({ entities: z.record(z.string(), z.object({ claims: claims.catch({}) })) });

export function factsIn(entity: { claims: z.infer<typeof claims> }): Fact[] {
  return Object.entries(labels).flatMap(([property, label]) => {
    const value = valueOf(entity.claims[property] ?? []);
    return value ? [{ label, value }] : [];
  });
}

/** By the Wikidata ids given. */
export async function wikidataFacts(wikimedia: Wikimedia, ids: string[]): Promise<Map<string, Fact[]>> {
  const facts = new Map<string, Fact[]>();
  for (const group of wikimedia.has('wikidata') ? inGroupsOf(ENTITIES_AT_ONCE, ids) : []) {
    const params = { action: 'wbgetentities', ids: group.join('|'), props: 'claims' };
    const { entities } = await wikimedia.request({ site: 'wikidata' }, params, entitiesReply);
    for (const [id, entity] of Object.entries(entities)) facts.set(id, factsIn(entity));
  }
  return facts;
}

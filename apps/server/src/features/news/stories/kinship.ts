import type { IndexEntry } from '../../../engine/feeds/index-entry.ts';
import { splitList, type Report } from '../../../engine/feeds/report.ts';

export type Named = IndexEntry & Pick<Report, 'language' | 'publisher'>;

/** Two articles of one outlet share its turns of phrase, whatever they are about. */
const ONE_OUTLET = 0.7;

const isCountry = (name: string) => /^[A-Z]{2}$/.test(name);

/** Its headlines have such names, and the other side mentions none of them. */
function namesOthers(own: Named[], other: Named[], counts: (name: string) => boolean): boolean {
  const names = own.flatMap((article) => splitList(article.names)).filter(counts);
  const mentions = ` ${other.map((each) => `${each.titleTerms} ${each.summaryTerms} ${each.countries}`).join(' ')} `;
  return names.length > 0 && !names.some((name) => mentions.includes(` ${name} `));
}

/** How much of two groups' likeness in words counts. None does between languages, countries, places or people. */
export function kinshipOf(a: Named[], b: Named[]): number {
  const areApart = [isCountry, Boolean].some((counts) => namesOthers(a, b, counts) && namesOthers(b, a, counts));
  if (areApart || a[0]?.language !== b[0]?.language) return 0;
  return a.length + b.length === 2 && a[0]?.publisher === b[0]?.publisher ? ONE_OUTLET : 1;
}

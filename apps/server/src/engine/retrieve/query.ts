import { domainToASCII } from 'node:url';
import { matchesIn } from '../../base/matches.ts';
import { onOneLine } from '../../base/language/sentences.ts';
import { withoutContactDetails } from './contact-details.ts';
import type { Query } from './providers/provider.ts';

export type Sites = Query['sites'];

const QUERY_CHARS = 400;
const siteOperator = /(?:\bOR )?(?<![^\s(])(-?)site:"?(?:https?:\/\/)?([\p{L}\d*.-]+)[^\s)]*/giu;
/** Only a cue for how long the answer may be cached. The results' dates and the model tell the rest. */
const nowWord =
  /(?<!\p{L})(?:today|tonight|tomorrow|yesterday|now|latest|currently|the current|news|this (?:week|month|year)|hoy|hoje|heute|oggi|aujourd|сегодня)(?!\p{L})|今日|今天|最新|오늘/iu;

const hostOf = (site: string) => domainToASCII(site.replace(/^(?:www|\*)?\.|\.$/gi, ''));
const isWithin = (host: string, sites: string[]) => sites.some((site) => `.${host}`.endsWith(`.${site}`));

export function isAllowed(url: string, { only, blocked }: Sites): boolean {
  if (only.length + blocked.length === 0) return true;
  const host = URL.parse(url)?.hostname.replace(/\.$/, '') ?? '';
  return !isWithin(host, blocked) && (only.length === 0 || isWithin(host, only));
}

/** What providers are asked. A `site:` can narrow the sites that the user chose, and never widen them. */
export function queryOf(written: string, { locale, sites }: { locale?: string; sites?: Partial<Sites> } = {}): Query {
  const safe = onOneLine(withoutContactDetails(written.slice(0, 2 * QUERY_CHARS)))
    .slice(0, QUERY_CHARS)
    .toWellFormed();
  const operators = matchesIn(safe, siteOperator);
  const named = (sign: string) => operators.flatMap(([, given, site = '']) => (given === sign && hostOf(site)) || []);
  const text = operators.length > 0 ? onOneLine(safe.replace(siteOperator, ' ').replace(/\( +\)/g, '')) : safe;

  const chosen = sites?.only?.map(hostOf) ?? [];
  const typed = named('');
  const keepsTyped = chosen.length === 0 || (typed.length > 0 && typed.every((host) => isWithin(host, chosen)));
  return {
    text,
    withOperators: keepsTyped ? safe : `${text} ${chosen.map((host) => `site:${host}`).join(' OR ')}`,
    locale,
    sites: { only: keepsTyped ? typed : chosen, blocked: [...(sites?.blocked?.map(hostOf) ?? []), ...named('-')] },
    aboutNow: nowWord.test(text),
  };
}

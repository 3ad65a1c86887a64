import { z } from 'zod';
import { limits } from './limits.ts';
import { newsChangeSchema, newsPreferencesSchema, withNewsChange } from './news-preferences.ts';
import { instant } from './primitives.ts';

/** A host name, however it was typed or pasted. It stands for its subdomains too. */
export const siteSchema = z
  .string()
  .max(2_000)
  .trim()
  .toLowerCase()
  .overwrite((typed) => typed.replace(/^(?:site:)?(?:https?:\/\/)?(?:www\.|\*\.)?|\.?(?:[:/?#].*)?$/g, ''))
  .regex(/^[\p{L}\d-]+(?:\.[\p{L}\d-]+)+$/u, 'Name a site such as example.com');

/** The site that a page is on, as it would be blocked or chosen. */
export function siteOf(url: string): string | undefined {
  return siteSchema.safeParse(url).data;
}

const aboutMe = {
  language: z.string().regex(/^[a-z]{2,3}(?:-[a-z]{4})?(?:-(?:[a-z]{2}|\d{3}))?$/i, 'Use a BCP 47 tag such as pt-BR'),
  units: z.enum(['metric', 'imperial']),
  homeTown: z.string().trim().max(limits.townChars, `A town's name can be up to ${limits.townChars} characters long`),
  /** How they like answers, in their own words. */
  style: z.string().trim().max(limits.styleChars, `Say how you like answers in up to ${limits.styleChars} characters`),
};
const blockedSites = z.array(siteSchema).max(limits.blockedSites, `You can block up to ${limits.blockedSites} sites`);

/** What a user has set. `changedAt` ends their cached answers, so a change to `news` alone leaves it be. */
export const preferencesSchema = z
  .object({ ...aboutMe, blockedSites, news: newsPreferencesSchema, changedAt: instant })
  .partial();
export type Preferences = z.infer<typeof preferencesSchema>;

/** What is left out stays as it is. Null or an empty text clears a field. */
export const preferenceChangeSchema = z
  .strictObject({
    language: aboutMe.language.nullable(),
    units: aboutMe.units.nullable(),
    homeTown: aboutMe.homeTown.nullable(),
    style: aboutMe.style.nullable(),
    block: blockedSites,
    unblock: blockedSites,
    news: newsChangeSchema,
  })
  .partial();
export type PreferenceChange = z.infer<typeof preferenceChangeSchema>;

function withAnswerChange(
  before: Omit<Preferences, 'news'>,
  change: Omit<PreferenceChange, 'news'>,
  now: Date,
): Preferences {
  const { block = [], unblock = [], ...fields } = change;
  const given = Object.entries(fields).filter(([, value]) => value !== undefined);
  const after = {
    ...before,
    ...Object.fromEntries(given),
    blockedSites: [...new Set([...(before.blockedSites ?? []), ...block])].filter((site) => !unblock.includes(site)),
    changedAt: now.toISOString(),
  };
  return Object.fromEntries(Object.entries(after).filter(([, value]) => value?.length));
}

export function withPreferenceChange(before: Preferences, change: PreferenceChange, now: Date): Preferences {
  const { news: newsBefore, ...others } = before;
  const { news: newsChange, ...otherChange } = change;
  const news = newsChange ? withNewsChange(newsBefore ?? {}, newsChange, now) : newsBefore;
  const after = Object.keys(otherChange).length > 0 ? withAnswerChange(others, otherChange, now) : others;
  return news ? { ...after, news } : after;
}

/** Of the server's preferences and a device's, the ones changed last. News choices are compared by themselves. */
export function laterPreferences(stored: Preferences, sent: Preferences, now: Date): Preferences {
  const timeOf = (part?: { changedAt?: string }) => (part?.changedAt ? Date.parse(part.changedAt) : 0);
  const later = <Part extends { changedAt?: string } | undefined>(own: Part, other: Part): Part =>
    timeOf(other) > timeOf(own)
      ? { ...other, changedAt: new Date(Math.min(timeOf(other), now.getTime())).toISOString() }
      : own;
  return { ...later(stored, sent), news: later(stored.news, sent.news) };
}

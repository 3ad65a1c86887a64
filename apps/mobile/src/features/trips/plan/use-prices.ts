import {
  formatMoney,
  priceTrip,
  ratesSchema,
  type Trip,
  type TripDay,
  type TripPrices,
} from '@visual-ai-answer/contract';
import { getLocales } from 'expo-localization';
import { useDeferredValue, useMemo } from 'react';
import { Platform } from 'react-native';
import { useResource, useStoredValue } from '../../../data';
import { useNow } from '../../../ui';

const HOUR_MS = 3_600_000;
// The web's fonts lack ≈, and the browser stalls to find a system font for it at each size and weight.
const ABOUT = Platform.OS === 'web' ? '~' : '≈\u00a0';

export interface Prices extends TripPrices {
  /** The currency that was picked, which differs from `currency` when there is no rate for it. */
  wanted: string;
  pick: (currency: string) => void;
  /** An amount that is already in `currency`. */
  about: (amount: number) => string;
  /** A row's price, from the base currency. */
  tag: (priceBase: number | null, included?: boolean) => string | undefined;
}

/** Re-prices on the device, from the trip's own rates or newer ones, so it needs no network. */
export function usePrices(trip: Trip, days: TripDay[]): Prices {
  const [picked, pick] = useStoredValue(`draft:trip-currency:${trip.id}`, trip.currency);
  const wanted = useDeferredValue(picked);
  const latest = useDeferredValue(useResource('/rates', ratesSchema, { maxAgeMs: HOUR_MS }).data);
  const now = useNow(HOUR_MS);
  const prices = useMemo(() => priceTrip(trip, days, wanted, new Date(now), latest), [trip, days, wanted, now, latest]);
  const locale = getLocales()[0].languageTag;
  const about = (amount: number) => ABOUT + formatMoney(amount, prices.currency, locale);
  const tag = (priceBase: number | null, included?: boolean) => {
    if (priceBase === null) return undefined;
    if (priceBase === 0) return included ? 'incl.' : 'Free';
    return about(prices.convert(priceBase));
  };
  return { ...prices, wanted, pick, about, tag };
}

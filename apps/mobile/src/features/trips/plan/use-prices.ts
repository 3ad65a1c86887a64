import {
  formatMoney,
  priceTrip,
  ratesSchema,
  type Stop,
  type Trip,
  type TripDay,
  type TripPrices,
} from '@visual-ai-answer/contract';
import { useDeferredValue, useMemo } from 'react';
import { Platform } from 'react-native';
import { useResource } from '../../../data';
import { deviceLocale } from '../../../platform/region';
import { useNow } from '../../../ui';
import { useCurrency } from './use-currency';

const HOUR_MS = 3_600_000;
// The web's fonts lack ≈, and the browser stalls to find a system font for it at each size and weight.
const ABOUT = Platform.OS === 'web' ? '~' : '≈\u00a0';

export interface Prices extends TripPrices {
  /** The currency that was picked, which differs from `currency` when there is no rate for it. */
  wanted: string;
  pick: (currency: string) => void;
  /** An amount that is already in `currency`. */
  about: (amount: number) => string;
  /** Without the sign of an estimate, and in any currency. */
  exactly: (amount: number, currency?: string) => string;
  /** A row's price, from the base currency. */
  tag: (priceBase: number | null, cost?: Stop['cost']) => string | undefined;
}

/** Re-prices on the device, from the trip's own rates or newer ones, so it needs no network. */
export function usePrices(trip: Trip, days: TripDay[], isFinished: boolean): Prices {
  const [picked, pick] = useCurrency(trip, isFinished);
  const wanted = useDeferredValue(picked);
  const latest = useDeferredValue(useResource('/rates', ratesSchema, { maxAgeMs: HOUR_MS }).data);
  const now = useNow(HOUR_MS);
  const prices = useMemo(() => priceTrip(trip, days, wanted, new Date(now), latest), [trip, days, wanted, now, latest]);
  const locale = deviceLocale();
  const exactly = (amount: number, currency = prices.currency) => formatMoney(amount, currency, locale);
  const about = (amount: number) => ABOUT + exactly(amount);
  const tag = (priceBase: number | null, cost?: Stop['cost']) => {
    if (priceBase === null) return undefined;
    if (priceBase === 0) return cost?.paid ? 'Paid' : cost?.included ? 'incl.' : 'Free';
    return about(prices.convert(priceBase));
  };
  return { ...prices, wanted, pick, about, exactly, tag };
}

import { getLocales } from 'expo-localization';
import { useUser } from '../../../data';

const KM_PER_MILE = 1.609;

const figure = (amount: number) => (amount < 20 ? Math.max(0.1, amount).toFixed(1) : Math.round(amount));
const inKm = (km: number) => (km < 1 ? `${Math.max(10, Math.round(km * 100) * 10)} m` : `${figure(km)} km`);
const inMiles = (km: number) => `${figure(km / KM_PER_MILE)} mi`;

/** Those of About me. Without any, temperatures follow the phone. */
export function useUnits() {
  const units = useUser().preferences?.units;
  return {
    distance: units === 'imperial' ? inMiles : inKm,
    fahrenheit: units ? units === 'imperial' : getLocales()[0].temperatureUnit === 'fahrenheit',
  };
}

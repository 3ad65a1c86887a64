import { getCountries, getCountryCallingCode, phoneSchema, type CountryCode } from '@visual-ai-answer/contract/phone';
import countryNames from 'countries-list/minimal/countries.en.min.json';
import { getLocales } from 'expo-localization';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Button, Field, PickerSheet } from '../../ui';
import { useSendCode } from './use-send-code';

const names: Record<string, string> = countryNames;
const nameOf = (country: CountryCode) => names[country] ?? country;
const prefixOf = (country: CountryCode) => `+${getCountryCallingCode(country)}`;

const collator = new Intl.Collator();
const countries = getCountries()
  .map((value) => ({ value, label: nameOf(value), detail: prefixOf(value) }))
  .sort((a, b) => collator.compare(a.label, b.label));

function deviceCountry(): CountryCode {
  const region = getLocales()[0]?.regionCode;
  return countries.find(({ value }) => value === region)?.value ?? 'US';
}

export default function PhoneForm() {
  const [country, setCountry] = useState(deviceCountry);
  const [picking, setPicking] = useState(false);
  const { field, button, skipButton } = useSendCode(phoneSchema(country), (phone) => ({ phone }));
  const chosen = `${nameOf(country)} ${prefixOf(country)}`;
  return (
    <>
      <Button
        variant="secondary"
        label={chosen}
        aria-label={`Country: ${chosen}`}
        trailingIcon={ChevronDown}
        onPress={() => setPicking(true)}
        style={{ alignSelf: 'flex-start' }}
      />
      <Field label="Phone number" inputMode="tel" autoComplete="tel" {...field} />
      <Button {...button} />
      {skipButton && <Button variant="secondary" {...skipButton} />}
      <PickerSheet
        title="Country"
        visible={picking}
        onClose={() => setPicking(false)}
        options={countries}
        selected={country}
        onSelect={setCountry}
      />
    </>
  );
}

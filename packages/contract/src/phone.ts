// An export of its own, so that the numbering plans stay out of the web app's first bundle.
import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/min';
import { z } from 'zod';
import { asTyped } from './auth.ts';

export { getCountries, getCountryCallingCode, type CountryCode } from 'libphonenumber-js/min';

/** Reads a number as people write it and gives E.164. Without `country` it needs its country code. */
export function phoneSchema(country?: CountryCode) {
  const message = country
    ? 'Enter a whole phone number, with its area code'
    : 'Enter a phone number with its country code, such as +44 20 7946 0958';
  return z
    .string(message)
    .max(64, message)
    .transform((text, context) => {
      const written = asTyped(text).replace(/^\(\+/, '+(');
      const read = (digits: string) => parsePhoneNumberFromString(digits, { defaultCountry: country, extract: false });
      const number = [read(written), read(written.replace(/^00/, '+'))].find((found) => found?.isPossible());
      if (number) return number.number as string;
      context.addIssue(message);
      return z.NEVER;
    });
}

import { z } from 'zod';

/** Remembers the last good value, as Intl is slow and a device sends the same one every time. */
function accepts(check: (value: string) => unknown) {
  let accepted: string | undefined;
  return (value: string) => {
    try {
      if (value !== accepted) check(value);
      accepted = value;
      return true;
    } catch {
      return false;
    }
  };
}

/** "GMT+1", "UTC−05:30" or "+0100" as Intl writes it: "+01:00". Unlike in IANA's "Etc/GMT+1", plus is east. */
export function offsetZone(written: string): string | undefined {
  const [, sign, hours = '', minutes = '00'] =
    /^(?:(?:GMT|UTC?) ?)?([+−-]) ?([01]?\d|2[0-3])(?::?([0-5]\d)(?::00)?)?$/i.exec(written) ?? [];
  return sign && `${sign === '+' ? '+' : '-'}${hours.padStart(2, '0')}:${minutes}`;
}

export const timeZoneSchema = z
  .string()
  .trim()
  .max(64)
  .overwrite((name) => offsetZone(name) ?? name)
  .refine(
    // Only the server computes with an offset, so a phone's Intl need not know it.
    accepts((name) => offsetZone(name) ?? new Intl.DateTimeFormat('en', { timeZone: name })),
    'Use an IANA time zone such as Europe/Lisbon, or an offset such as GMT+1',
  );

/** Also as POSIX, Apple and Java write it: "en_US.UTF-8", "en_US@rg=gbzzzz", "sr_RS_#Latn". */
export const localeSchema = z
  .string()
  .trim()
  .max(100)
  .overwrite((tag) => tag.replaceAll('_', '-').replace(/-?[.@#].*/, ''))
  .refine(
    accepts((tag) => Intl.getCanonicalLocales(tag)),
    'Use a BCP 47 tag such as en-GB',
  );

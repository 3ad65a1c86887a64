import type { ExactParts } from '../parts.ts';
import { placeMeant, type Wording } from './place-meant.ts';

export interface Zone {
  name: string;
  /** An IANA name or an offset. */
  timeZone: string;
  /** Set when the zone stands for a whole country. */
  country?: string;
}

/** People say PST all year, so an abbreviation means its region's clocks, summer time included. */
const regions: [name: string, timeZone: string, spellings: string][] = [
  ['UTC', 'UTC', 'utc gmt zulu'],
  ['Pacific Time', 'America/Los_Angeles', 'pt pst pdt pacific'],
  ['Mountain Time', 'America/Denver', 'mt mst mdt mountain'],
  ['US Central Time', 'America/Chicago', 'ct cst cdt central'],
  ['Eastern Time', 'America/New_York', 'et est edt eastern'],
  ['UK time', 'Europe/London', 'bst'],
  ['Central European Time', 'Europe/Paris', 'cet cest centraleuropean mez'],
  ['Eastern European Time', 'Europe/Athens', 'eet eest'],
  ['Moscow Time', 'Europe/Moscow', 'msk'],
  ['India Standard Time', 'Asia/Kolkata', 'ist'],
  ['Singapore Time', 'Asia/Singapore', 'sgt'],
  ['Hong Kong Time', 'Asia/Hong_Kong', 'hkt'],
  ['Japan Standard Time', 'Asia/Tokyo', 'jst'],
  ['Korea Standard Time', 'Asia/Seoul', 'kst'],
  ['Australian Eastern Time', 'Australia/Sydney', 'aet aest aedt'],
  ['New Zealand Time', 'Pacific/Auckland', 'nzt nzst nzdt'],
  ['Brasília Time', 'America/Sao_Paulo', 'brt'],
];

export function ownZone(timeZone?: string): Zone {
  return timeZone && timeZone !== 'UTC' ? { name: 'your time zone', timeZone } : { name: 'UTC', timeZone: 'UTC' };
}

/** "Tokyo", "PST", "UTC+5:30" or "my time". */
export async function zoneNamed(
  written: string,
  wording: Wording,
  own: Zone,
  parts: ExactParts,
): Promise<Zone | undefined> {
  const name = written.replace(/(?: (?:local|standard|daylight))? time(?: ?zone)?$/i, '');
  if (/^(?:here|my|mine|local|me)$/i.test(name)) return own;
  const [, sign, hours = '', minutes = '00'] = /^(?:utc|gmt) ?([+-])(1[0-4]|0?\d)(?::?(00|30|45))?$/i.exec(name) ?? [];
  const offset = `${sign}${hours.padStart(2, '0')}:${minutes}`;
  if (sign) return { name: `UTC${offset}`, timeZone: offset };
  const region = regions.find(([, , spellings]) =>
    spellings.split(' ').includes(name.toLowerCase().replaceAll(' ', '')),
  );
  if (region) return { name: region[0], timeZone: region[1] };

  const place = await placeMeant(name, wording, parts);
  return (
    place && {
      name: place.name,
      timeZone: place.timeZone,
      country: place.kind === 'country' ? place.country : undefined,
    }
  );
}

import { offsetZone, utcOffsetMinutes } from '@visual-ai-answer/contract';
import type { Places } from '../places/places.ts';
import { NoCard, type Asker } from './card.ts';
import { placeMeant, type PlaceName } from './place-meant.ts';

export interface Zone {
  name: string;
  /** An IANA name or an offset. */
  timeZone: string;
}

/**
 * People say PST all year, so an abbreviation means its region's clocks, summer time included.
 * A shared one means its first region, except to those who are in another.
 */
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
  ['Irish time', 'Europe/Dublin', 'ist'],
  ['Israel time', 'Asia/Jerusalem', 'ist'],
  ['China Standard Time', 'Asia/Shanghai', 'cst'],
  ['Singapore Time', 'Asia/Singapore', 'sgt'],
  ['Hong Kong Time', 'Asia/Hong_Kong', 'hkt'],
  ['Japan Standard Time', 'Asia/Tokyo', 'jst'],
  ['Korea Standard Time', 'Asia/Seoul', 'kst'],
  ['Australian Eastern Time', 'Australia/Sydney', 'aet aest aedt'],
  ['Queensland time', 'Australia/Brisbane', 'aest'],
  ['New Zealand Time', 'Pacific/Auckland', 'nzt nzst nzdt'],
  ['Brasília Time', 'America/Sao_Paulo', 'brt'],
];

export const spelled = (timeZone: string) => timeZone.replaceAll('_', ' ');

export function ownZone({ timeZone = 'UTC' }: Asker): Zone {
  return { name: timeZone === 'UTC' ? 'UTC' : 'your time zone', timeZone };
}

function ianaZone(timeZone: string): Zone {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return { name: spelled(timeZone), timeZone };
  } catch {
    throw new NoCard('No time zone has that name.');
  }
}

function zoneOfPlace(named: PlaceName, asker: Asker, places: Places): Zone {
  const { name, kind, country, timeZone } = placeMeant(named, asker, places, (a, b) => a.timeZone === b.timeZone);
  const zones = kind === 'country' ? (new Intl.Locale('und', { region: country }).getTimeZones() ?? []) : [];
  const isSplit = new Set(zones.map((zone) => utcOffsetMinutes(asker.now.getTime(), zone))).size > 1;
  const city = spelled(timeZone).replace(/.*\//, '');
  return { name: isSplit ? `${name} (${city} time, one of several zones)` : name, timeZone };
}

/** "Tokyo", "PST", "UTC+5:30" or "Asia/Tokyo". With no name, or "my time", it is the asker's. */
export function zoneMeant(named: PlaceName | undefined, asker: Asker, places: Places): Zone {
  const name = named?.name.replace(/(?: (?:local|standard|daylight))? time(?: ?zone)?$/i, '') ?? '';
  if (!named || /^(?:here|my|mine|local)$/i.test(name)) return ownZone(asker);
  if (name.includes('/')) return ianaZone(name);
  const offset = offsetZone(name);
  if (offset) return { name: `UTC${offset}`, timeZone: offset };

  const spelling = name.toLowerCase().replaceAll(' ', '');
  const sharing = regions.filter(([, , spellings]) => spellings.split(' ').includes(spelling));
  const region = sharing.find(([, timeZone]) => timeZone === asker.timeZone) ?? sharing[0];
  return region ? { name: region[0], timeZone: region[1] } : zoneOfPlace({ ...named, name }, asker, places);
}

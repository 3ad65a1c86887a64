// docs/help.md names the source of each number.

/** The numbers for an ambulance. Mobile phones pass 112 on in most other places. */
const emergencyNumbers: [phone: string, countries: string][] = [
  ['112', 'AT BE BG CH CZ DE DK ES FI FR GR HR HU ID IE IN IT NL PL PT RO RU SE SK TR UA ZA'],
  ['911', 'US CA MX AR PH EC UY CR DO JO SA'],
  ['999', 'GB HK MY KE BD'],
  ['000', 'AU'],
  ['111', 'NZ'],
  ['113', 'NO'],
  ['119', 'JP KR TW'],
  ['120', 'CN'],
  ['123', 'CO EG'],
  ['131', 'CL'],
  ['192', 'BR'],
  ['995', 'SG'],
  ['998', 'AE'],
];

interface Line {
  label: string;
  phone: string;
}

const crisisLines: Record<string, Line> = {
  US: { label: 'Suicide & Crisis Lifeline', phone: '988' },
  CA: { label: 'Suicide Crisis Helpline', phone: '988' },
  GB: { label: 'Samaritans', phone: '116 123' },
  IE: { label: 'Samaritans', phone: '116 123' },
  AU: { label: 'Lifeline', phone: '13 11 14' },
  NZ: { label: 'Need to talk?', phone: '1737' },
  SG: { label: 'Samaritans of Singapore', phone: '1767' },
  IN: { label: 'Tele MANAS', phone: '14416' },
  ES: { label: 'Línea 024', phone: '024' },
  MX: { label: 'Línea de la Vida', phone: '800 911 2000' },
  FR: { label: 'Numéro national de prévention du suicide', phone: '3114' },
  DE: { label: 'TelefonSeelsorge', phone: '0800 111 0 111' },
  AT: { label: 'TelefonSeelsorge', phone: '142' },
  CH: { label: 'Die Dargebotene Hand', phone: '143' },
  NL: { label: '113 Zelfmoordpreventie', phone: '113' },
  BR: { label: 'CVV', phone: '188' },
  JP: { label: 'よりそいホットライン', phone: '0120 279 338' },
  KR: { label: '자살예방 상담전화', phone: '109' },
  TW: { label: '安心專線', phone: '1925' },
};

const poisonLines: Record<string, Line[]> = {
  US: [{ label: 'Poison Control', phone: '1 800 222 1222' }],
  CA: [
    { label: 'Poison centres, outside Quebec', phone: '1 844 764 7669' },
    { label: 'Centre antipoison du Québec', phone: '1 800 463 5060' },
  ],
  GB: [{ label: 'NHS, in England, Scotland and Wales', phone: '111' }],
  IE: [{ label: 'Poisons line, 8 am to 10 pm', phone: '01 809 2166' }],
  AU: [{ label: 'Poisons Information Centre', phone: '13 11 26' }],
  NZ: [{ label: 'National Poisons Centre', phone: '0800 764 766' }],
  AT: [{ label: 'Vergiftungsinformationszentrale', phone: '01 406 43 43' }],
  CH: [{ label: 'Tox Info Suisse', phone: '145' }],
  ES: [{ label: 'Servicio de Información Toxicológica', phone: '91 562 04 20' }],
  FI: [{ label: 'Myrkytystietokeskus', phone: '0800 147 111' }],
};

const emergencyIn = new Map(
  emergencyNumbers.flatMap(([phone, countries]) => countries.split(' ').map((country) => [country, phone])),
);

/** The time zone says where the phone is, unless it is a bare offset. The locale says only where its owner is from. */
export function countryOf(locale = '', timeZone = 'UTC'): string | undefined {
  const zone = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  if (!zone.includes('/') || zone.startsWith('Etc/')) return /-([A-Z]{2})\b/.exec(locale.toUpperCase())?.[1];
  return [...emergencyIn.keys()].find((region) => new Intl.Locale('und', { region }).getTimeZones()?.includes(zone));
}

/** Each is left out where it is not known. */
export function numbersFor(locale?: string, timeZone?: string) {
  const country = countryOf(locale, timeZone) ?? '';
  return { emergency: emergencyIn.get(country), crisisLine: crisisLines[country], poisonLines: poisonLines[country] };
}

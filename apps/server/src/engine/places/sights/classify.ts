import type { SightCategory } from '@visual-ai-answer/contract';
import { fold } from '../../../base/language/words.ts';
import { withoutQualifier } from '../names.ts';

const anyOf = (words: string) =>
  new RegExp(
    `(?:^|[^\\p{L}])(?:${words
      .trim()
      .split(/\s*[,\n]\s*/)
      .join('|')})(?![\\p{L}])`,
    'u',
  );

/** The first that a name holds decides, so "Castle Museum" is a museum and "Museum Park" too. */
const categoryWords: [SightCategory, RegExp][] = [
  ['gallery', anyOf('gallery, art museum, museum of (?:fine|modern|contemporary) arts?, kunsthalle, pinacoteca')],
  [
    'museum',
    anyOf('museums?, musee, museo, museu, muzeum, \\p{L}+museum, \\p{L}+museet, planetarium, science cent(?:er|re)'),
  ],
  ['aquarium', anyOf('aquarium, oceanarium')],
  ['zoo', anyOf('zoo, zoological gardens?, safari park, wildlife park')],
  ['amusement', anyOf('theme park, amusement park')],
  ['garden', anyOf('botanic(?:al)?, gardens?$, arboretum, jardin, jardim, giardino')],
  [
    'nature',
    anyOf('(?:national|state|provincial) park, nature reserve, falls$, waterfalls?, caves?$, gorge$, canyon$'),
  ],
  ['park', anyOf('park$, ^parc, ^parque, ^parco')],
  [
    'ruins',
    anyOf(
      'ruins, archaeological, amphitheat(?:re|er), (?:roman|ancient|greek) theat(?:re|er), necropolis, acropolis, roman (?:baths|villa|forum), ^baths of',
    ),
  ],
  [
    'landmark',
    anyOf(
      'bridge$, ^pont, ^ponte, ^puente, lighthouse, fountain, aqueduct, (?:clock|bell) tower, belfry, city walls?, gate$',
    ),
  ],
  [
    'castle',
    anyOf(
      'castle$, ^castle of, fortress, ^fort, fort$, citadel, ^chateau, ^castello, ^castillo, ^castelo, alcazar, alcazaba, kremlin',
    ),
  ],
  ['palace', anyOf('palace$, palace of, ^palais, ^palazzo, ^palacio, ^schloss, mahal$, residenz')],
  [
    'worship',
    anyOf(`cathedral, basilica, minster$, abbey$, ^abbey of, priory$, monastery, convent, church$, church of, chapel$, mosque, masjid
      synagogue, temple$, ^temple of, shrine, pagoda, ^wat, \\p{L}+kirche, \\p{L}+kerk, ^eglise, ^iglesia, ^igreja, ^chiesa, duomo, \\p{L}+-(?:ji|dera), taisha, jingu`),
  ],
  ['market', anyOf('market$, market hall, bazaar, souk, souq, ^mercado, ^mercato')],
  ['square', anyOf('square$, ^piazza, ^plaza, ^praca, ^place, \\p{L}+platz')],
  ['neighbourhood', anyOf('old (?:town|city)$, ^old (?:town|city) of, ^vieux, ^medina of, altstadt')],
  ['beach', anyOf('beach$, ^praia, ^playa')],
  ['viewpoint', anyOf('viewpoint, lookout, ^mirador, ^miradouro, observation (?:deck|tower)')],
  [
    'landmark',
    anyOf('monument, memorial$, mausoleum, ^tomb of, triumphal arch, town hall$, ^hotel de ville, state capitol'),
  ],
  ['theatre', anyOf('opera house, national theat(?:re|er), ^teatro')],
];

/** Too common to make a sight, unless a travel guide lists the place as well. */
const buildingWords = anyOf(
  'house$, \\p{L}+haus$, tower$, library$, mansion$, city hall$, statue, old port, harbou?r$, promenade, rooms$, guildhall, windmill, pier$',
);

/** Words of a name that show it to be something else than its sight word suggests. */
const notASight = anyOf(`
  hotel(?! de ville), resort, casino, restaurant, inn, pub, nightclub, cinema, mall, shopping, retail, outlet, supermarket
  school, college, university, academy, institute, seminary, hospital, clinic, prison, barracks, cemetery, crematorium
  station, airport, depot, terminal, metro, railway, motorway, highway, interchange, junction, viaduct, road, avenue, street bridge
  stadium, arena, ballpark, racecourse, speedway, raceway, sports?, golf, football, cricket, athletic, ground, club
  business, industrial park, science park, technology, research, office, company, corporation, bank, headquarters, embassy
  court, courthouse, justice, ministry, congress (?:palace|cent(?:er|re)|hall), presidential palace, apartments, housing, estate, district, ward, constituency
  diocese, archdiocese, parish of, congregation, baptist, methodist, presbyterian, adventist, scientist, latter-day, lutheran
  ^(?:one|two|three|\\d+) .* (?:square|place|plaza)$, battle, siege, massacre, attacks?, bombings?, shooting, fire, riots?, collapse, disaster, festival, treaty, list of, history of`);

const gone = anyOf(`
  demolished, destroyed, defunct, former, formerly, closed, lost, razed, dismantled, proposed, planned, under construction, unbuilt
  company, firm, manufacturer, organi[sz]ation, agency, skyscraper, office, hotel, stadium, school, university, station
  suburb, neighbou?rhood of, village, commune, municipality, (?:human )?settlement, painting, sculpture by, artwork, film`);

const event = anyOf(
  'annual, festival, fair$, carnival, christmas market, \\p{L}*(?:weihnachts|christkindl\\p{L}*)markt, event$',
);

const categoryOf = (text: string) => categoryWords.find(([, words]) => words.test(text))?.[0];
/** "Museum in a former prison" is a museum. */
const headOf = (description: string) =>
  fold(description).split(/,? (?:in|at|near|on|located|situated|built|held|that|which|with|dedicated) /, 1)[0] ?? '';

/** It is there only at some time of year, which its name does not give. */
export function isEvent(name: string, description = ''): boolean {
  return event.test(fold(name)) || event.test(headOf(description));
}

/** False where a title or its short description shows a firm, a lost building or another place that no one visits. */
export function mayBeSight(title: string, description = ''): boolean {
  const name = fold(withoutQualifier(title));
  const qualifier = fold(/\(([^()]*)\)$/.exec(title)?.[1] ?? '');
  if (/^\d{4}\b/.test(name) || /\d{4}/.test(qualifier) || gone.test(qualifier) || notASight.test(qualifier))
    return false;
  if (/demolished|destroyed/.test(fold(description))) return false;
  const what = headOf(description);
  if (!notASight.test(name) && !gone.test(what)) return true;
  // A railway museum is a museum, and a former palace that is now one can be visited.
  const category = categoryOf(name) ?? categoryOf(what);
  return (category === 'museum' || category === 'gallery') && !/defunct|closed|former(?: \p{L}+)? museum/u.test(what);
}

/**
 * What kind of sight a title names, if it says so in itself or in its short description. It errs towards nothing.
 */
export function classifySight(title: string, description = '', isInTravelGuide = false): SightCategory | undefined {
  const name = fold(withoutQualifier(title));
  if (!mayBeSight(title, description) || isEvent(name, description)) return undefined;
  return (
    categoryOf(name) ??
    categoryOf(headOf(description)) ??
    (isInTravelGuide && buildingWords.test(name) ? 'landmark' : undefined)
  );
}

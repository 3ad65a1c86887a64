import { distanceKm, shortName, type Block, type FoundPlace, type Point } from '@visual-ai-answer/contract';
import { bareTitle } from '../../../evidence/library/classify.ts';
import type { Subject } from '../../../evidence/types.ts';
import { splitSentences } from '../../../text/sentences.ts';
import { countryNamed } from '../../../text/vocabulary.ts';
import { nameKey } from '../../../text/words.ts';
import type { Places } from '../../places/places.ts';
import { guidePublisher } from '../../trips/guide/source.ts';
import { nameInSentence } from '../names.ts';
import type { Scene } from './scene.ts';

export interface Pin extends Point {
  label: string;
  isCountry: boolean;
  /** The address of the source that speaks of it. */
  url?: string;
}

const EQUATOR_KM = 40_075;
const MOST_PINS = 10;
const CITY_KM = 15;
const METROPOLIS = 1_000_000;
const NAME = String.raw`\p{Lu}[\p{L}'’-]+(?: (?:de |del |of |am |upon )?\p{Lu}[\p{L}'’-]+){0,3}`;
const anyName = new RegExp(NAME, 'gu');
const nameOfPlace = new RegExp(
  String.raw`\b(?:in|at|near) (?:(?:the )?\p{Ll}+ (?:of )?|the )?(?=(${NAME})(?:, (${NAME}))?)`,
  'gu',
);
const lifeEvents: [asked: RegExp, told: RegExp][] = [
  [/\b(?:born|birthplace)\b/i, /\bborn\b/i],
  [/\bdied?\b/i, /\bdied\b/i],
  [/\bburied\b/i, /\b(?:buried|interred|entombed)\b/i],
];
const ofRelative = /\b(?:father|mother|parents|son|daughter|child|children|wife|husband|brother|sister)s?\b/;

const isPlace = ({ kind }: Subject) => kind === 'place' || kind === 'country';

export function pinAt(place: FoundPlace, url?: string): Pin {
  return { label: shortName(place), lat: place.lat, lon: place.lon, isCountry: place.kind === 'country', url };
}

/** The gazetteer's place of exactly this name, if the text around it names the same region or country. */
function placeIn(text: string, name: string, places: Places): FoundPlace | undefined {
  const found = places.named(name);
  const [own = '', ...areas] = found?.name.split(', ') ?? [];
  if (found?.kind === 'country') return found;
  const isInArea = () =>
    areas.some((area) => text.includes(area)) ||
    text.match(anyName)?.some((other) => countryNamed(other.replace(/-born$/, '')) === found?.country);
  return nameKey(own) === nameKey(bareTitle(name)) && isInArea() ? found : undefined;
}

function ownPin(subject: Subject, places: Places): Pin[] {
  const label = bareTitle(subject.title);
  const point = subject.point ?? placeIn(subject.lead, subject.title, places);
  return point
    ? [{ label, lat: point.lat, lon: point.lon, isCountry: subject.kind === 'country', url: subject.url }]
    : [];
}

/** The first place that a sentence puts something in. Only a metropolis needs nothing to bear it out. */
function pinSaidIn(sentence: string, context: string, url: string, places: Places): Pin[] {
  for (const [, name = '', area] of sentence.matchAll(nameOfPlace)) {
    const likeliest = area ? undefined : places.named(name);
    const town = likeliest && places.townAt(likeliest, CITY_KM);
    const isMetropolis = town?.name === name && town.population >= METROPOLIS;
    const place =
      (area && placeIn(context, `${name}, ${area}`, places)) ||
      placeIn(context, name, places) ||
      (isMetropolis && likeliest) ||
      (area && placeIn(context, area, places));
    if (place) return [pinAt(place, url)];
  }
  return [];
}

/** A person has no point, but the place of a birth, death or grave has. */
function pinOfLife({ findings }: Scene, person: Subject, places: Places): Pin[] {
  const [, told] = lifeEvents.find(([asked]) => asked.test(findings.question.text)) ?? [];
  const passages = findings.passages.filter(({ title }) => title === person.title);
  const nationality = person.description?.replace(/English|Scottish|Welsh/, 'British');
  const pins = [...passages, { ...person.citation, text: person.lead }].flatMap(({ url, text }) =>
    splitSentences(text).flatMap((sentence) => {
      const [before = '', after] = told ? sentence.split(told) : [];
      if (after === undefined || ofRelative.test(before)) return [];
      const clause = /, where \w+ (?:was )?$/.test(before)
        ? before.replace(/.*\b(?:to|of) (?=\p{Lu})/u, 'in ')
        : after.split(/[;)]| and (?:later|then|died|moved)| but /)[0];
      return pinSaidIn(clause ?? '', `${sentence} ${nationality}`, url, places);
    }),
  );
  return pins.sort((a, b) => Number(a.isCountry) - Number(b.isCountry)).slice(0, 1);
}

/** A country's capital or neighbours, when they are what is asked. */
function pinsAround({ findings }: Scene, country: Subject, places: Places): Pin[] {
  const valueOf = (label: string) => country.facts.find((fact) => fact.label === label)?.value.split(', ') ?? [];
  const { text } = findings.question;
  const names = /\b(?:capitale?|hauptstadt)\b/i.test(text)
    ? valueOf('Capital').map((capital) => `${capital}, ${country.title}`)
    : /\b(?:border|neighbou?r|next to|surround)/i.test(text)
      ? valueOf('Borders')
      : [];
  return names.flatMap((name) => places.named(name) ?? []).map((place) => pinAt(place, country.factsFrom?.url));
}

/** The guide's sights of a city that the lead quote lists. */
function sightsInLead({ findings: { lead } }: Scene, { point }: Subject, places: Places): Pin[] {
  if (!point || lead?.passage.publisher !== guidePublisher) return [];
  return (places.guideAround(point, CITY_KM)[0]?.sights ?? [])
    .filter(({ name }) => lead.sentence.includes(name))
    .map(({ name, at }) => ({ label: name, ...at, isCountry: false, url: lead.passage.url }));
}

/** The places that an answer is about, or that it gives as where its subject is. */
export function pinsOf(scene: Scene, places: Places): Pin[] {
  const { subjects, shape, findings } = scene;
  const [main] = subjects;
  const placed = () => subjects.filter(isPlace).flatMap((subject) => ownPin(subject, places));
  const sights = main ? sightsInLead(scene, main, places) : [];
  if (sights.length > 1) return sights;
  if (shape !== 'map') return main && isPlace(main) && (shape === 'plain' || shape === 'comparison') ? placed() : [];

  if (main?.kind === 'person') return pinOfLife(scene, main, places);
  const around = main?.kind === 'country' ? pinsAround(scene, main, places) : [];
  // Beside a capital, a pin in the middle of its country would pass for another city.
  const pins = around.some(({ isCountry }) => !isCountry) ? around : [...around, ...placed()];
  if (pins.length > 0) return pins.slice(0, MOST_PINS);
  const own = main?.point && /^\p{Lu}/u.test(main.title) ? ownPin(main, places) : [];
  if (own.length > 0) return own;
  const { lead } = findings;
  const said = lead ? pinSaidIn(lead.sentence, lead.passage.text, lead.passage.url, places) : [];
  return said.length === 0 && main && /^\p{Lu}/u.test(nameInSentence(main).replace(/^the /, ''))
    ? pinSaidIn(main.description ?? '', main.lead, main.url, places)
    : said;
}

export function mapOf(pins: Pin[], sourceRefs: number[] = []): Block | undefined {
  const [first] = pins;
  if (!first) return undefined;
  const spreadKm = Math.max(...pins.map((pin) => distanceKm(first, pin)));
  const closest = pins.some(({ isCountry }) => isCountry) ? 3 : pins.length > 2 ? 13 : 6;
  const zoom = Math.max(0, Math.min(closest, Math.floor(Math.log2(EQUATOR_KM / (spreadKm * 3)))));
  const markers = pins.map(({ label, lat, lon }) => ({ label, lat, lon }));
  return {
    type: 'map',
    id: 'map',
    icon: 'map-pin',
    title: 'On the map',
    payload: { center: [first.lon, first.lat], zoom, markers },
    sourceRefs,
  };
}

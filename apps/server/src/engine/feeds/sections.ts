import { newsTopicSchema, type NewsRegion, type NewsTopic } from '@visual-ai-answer/contract';
import { readCountries } from '../../base/language/vocabulary.ts';
import { words } from '../../base/language/words.ts';

export type Section = NewsTopic | NewsRegion;

/** What publishers call their sections, in the languages of the default feeds. */
const sectionNames: Record<Section, string> = {
  world: 'world international internacional monde mondo ausland',
  politics: 'politics politica politique politik',
  business: 'business economy finance markets money economia negocios economie wirtschaft',
  technology: 'technology tech tecnologia technologie pixels netzwelt digital',
  science: 'science sciences environment climate ciencia scienza planete wissen wissenschaft',
  health: 'health salud sante saude salute gesundheit',
  sport: 'sport sports football soccer cricket tennis deportes esporte esportes',
  culture: 'culture arts entertainment movies film music books cultura kultur',
  africa: 'africa afrique afrika',
  asia: 'asia asie asien',
  europe: 'europe europa uk',
  'latin-america': 'latinamerica americalatina southamerica americas',
  'middle-east': 'middleeast orientemedio moyenorient nahost',
  'north-america': 'northamerica us canada',
  oceania: 'oceania australia',
};
const sectionsByName = new Map(
  Object.entries(sectionNames).flatMap(([section, names]) =>
    names.split(' ').map((name) => [name, section as Section] as const),
  ),
);

/** The section that a whole text names: "Tech", "Middle East", "economía". */
export function sectionNamed(text: string): Section | undefined {
  return sectionsByName.get(words(text).join(''));
}

/** The UN's subregions that are not filed under their continent. */
const subregions: Partial<Record<string, NewsRegion>> = {
  'Western Asia': 'middle-east',
  'North America': 'north-america',
};
const filedElsewhere: Partial<Record<string, NewsRegion>> = { IR: 'middle-east', MX: 'latin-america' };
let regions: Map<string, Section | undefined> | undefined;

function regionOf(country: string): Section | undefined {
  regions ??= new Map(
    readCountries().map(({ cca2, region, subregion }) => [
      cca2,
      filedElsewhere[cca2] ?? subregions[subregion] ?? sectionNamed(region),
    ]),
  );
  return regions.get(country);
}

const LABEL_WORDS = 4;

/** "science_and_environment", "us-news", "Business.xml". A longer one is a headline. */
function sectionsInLabel(label: string): (Section | undefined)[] {
  const parts = words(label);
  return parts.length > LABEL_WORDS ? [] : [label, ...parts].map(sectionNamed);
}

/** The sections that a feed's address or title gives to all of its articles. */
export function sectionsOfFeed(url: string, title: string): Section[] {
  const inPath = new URL(url).pathname.split('/').flatMap(sectionsInLabel);
  return [...inPath, ...title.split(/[-–—|>»:]/).map(sectionNamed)].filter((section) => section !== undefined);
}

interface Filing {
  ofFeed: Section[];
  url: string;
  categories: string[];
  countries: string[];
}

/** Topics are as the publisher filed the article; regions also follow from its countries. With no topic it is world news. */
export function sectionsOf({ ofFeed, url, categories, countries }: Filing): Section[] {
  const folders = new URL(url).pathname.split('/').filter(Boolean).slice(0, -1);
  const sections = new Set([
    ...ofFeed,
    ...folders.flatMap(sectionsInLabel),
    ...categories.flatMap((category) => category.split(/[>/]/).map(sectionNamed)),
    ...countries.map(regionOf),
  ]);
  if (!newsTopicSchema.options.some((topic) => sections.has(topic))) sections.add('world');
  return [...sections].filter((section) => section !== undefined).sort();
}

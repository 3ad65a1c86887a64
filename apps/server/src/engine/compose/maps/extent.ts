import type { Subject } from '../../retrieve/subjects.ts';
import { predicateOf } from '../description.ts';

/** Geotags call a desert a landmark, as they do a statue. Its article tells them apart. */
const usualKm = {
  'ocean|continent': 6000,
  'desert|rainforest|sea|mountain range|plateau': 1200,
  'river|gulf|peninsula|archipelago|country': 800,
  'reef|region|state|province': 400,
  'national park|canyon|valley|strait|fjord|delta': 80,
  'lake|loch|island|bay|glacier|volcano|mountain': 40,
};
const kinds = Object.entries(usualKm).map(([nouns, km]) => ({
  shape: new RegExp(`(?:\\b|strato)(?:${nouns})(?: system)?(?: \\w+(?:ed|ing))?$`, 'i'),
  km,
}));
const endOfKind = /,| (?:in|on|of|at|by|off|near|over|across|between|that|which|with) /;
const statedArea = /(\d[\d,]*(?:\.\d+)?)\s(?:km2|km²|square kilomet)/;
const OPENING_CHARS = 600;
/** Few places are square. */
const LENGTH_PER_SIDE = 1.5;

/** About how far across a place is. */
export function extentKmOf(subject: Subject): number | undefined {
  const [phrase = ''] = predicateOf(subject).split(endOfKind);
  const kind = kinds.find(({ shape }) => shape.test(phrase));
  if (!kind || subject.facts) return subject.extentKm;
  const area = statedArea.exec(subject.document?.text.slice(0, OPENING_CHARS) ?? '')?.[1];
  return area ? LENGTH_PER_SIDE * Math.sqrt(Number(area.replaceAll(',', ''))) : kind.km;
}

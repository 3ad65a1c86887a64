import { distanceBetween } from '../distance.ts';
import { ObscurePlace, placeMeant } from '../place-meant.ts';
import { WHAT_IS, wholeText, type Reader } from './reader.ts';

const UNIT = String.raw`(?:km|kilomet\w+|miles)`;
const question = wholeText(
  ...[
    `(?:how far(?: is it)?|how many ${UNIT}(?: is it)?|${WHAT_IS}(?:the )?distance) (?:from |between )?(?<from>(?!is ).+?) (?:to|and) (?<to>.+?)`,
    'how far (?:away )?is (?<to>.+?) (?:away )?from (?<from>.+?)',
    'how far apart are (?<from>.+?) and (?<to>.+?)',
  ].map((source) => `${source}(?: in ${UNIT})?`),
);

export const readDistance: Reader = (text, asker, { places }) => {
  const { from, to } = question(text) ?? {};
  if (!from || !to || !places.named(from) || !places.named(to)) return undefined;
  const unit = new RegExp(String.raw`\b${UNIT}\b`).exec(text.toLowerCase())?.[0];
  const units = unit ? (unit === 'miles' ? 'imperial' : 'metric') : asker.units;
  const placeOf = (name: string) => placeMeant({ name, isPlace: 'likely' }, asker, places);
  try {
    return distanceBetween(placeOf(from), placeOf(to), { ...asker, units });
  } catch (error) {
    // From Earth to Mars is no drive from Texas to Pennsylvania.
    if (error instanceof ObscurePlace) return undefined;
    throw error;
  }
};

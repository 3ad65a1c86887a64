import type { SectionIcon } from '@visual-ai-answer/contract';

/** The first row that has the start of a word of the heading wins. */
const wordsByIcon: [SectionIcon, string][] = [
  ['triangle-alert', 'warn risk danger caution safety avoid mistake side.effect limitation riesg gefahr'],
  ['clock', 'histor histoi geschich timeline chronolog cronolog origin unfold when dates early.life so.far'],
  ['scale', 'pros cons\\b advantage trade.?off law legal verdict debate'],
  ['columns-2', 'compar vs versus differ side.by.side vergleich'],
  ['list-ordered', 'steps? how.to instruction method procedure pasos étapes schritt'],
  ['lightbulb', 'tips? advice idea why takeaway consejo conseil'],
  ['coins', 'cost price money econom financ budget fees? trade precio prix preis'],
  ['heart-pulse', 'health symptom treatment medic dos[ea] disease nutrition salud santé'],
  ['utensils', 'food ingredient recipe cuisine dish cook eat'],
  ['cloud-sun', 'weather climat clima season'],
  ['route', 'getting route travel transport journey'],
  ['map-pin', 'where locat geograph place region'],
  ['leaf', 'nature habitat wildlife plant environment ecolog species'],
  ['flask-conical', 'scien research chemi physic experiment how.it.works mechanism'],
  ['users', 'people who\\b population family member cast\\b society'],
  ['landmark', 'government politic architect cultur legacy heritage'],
  ['calculator', 'calculat formula numbers figures statistic'],
  ['newspaper', 'news latest recent update'],
  ['book-open', 'background defin meaning context plot example'],
  ['list', 'key facts features types points'],
];

const patterns = wordsByIcon.map(
  ([icon, words]) => [icon, new RegExp(`(?<!\\p{L})(?:${words.replaceAll(' ', '|')})`, 'iu')] as const,
);

export function iconOfHeading(heading: string): SectionIcon | undefined {
  return patterns.find(([, pattern]) => pattern.test(heading))?.[0];
}

import { expect, it } from 'vitest';
import type { Article } from '../article.ts';
import { differencesIn } from './differences.ts';

/** Each report is "publisher: headline", oldest first. */
function differences(...reports: string[]): string[] {
  const articles = reports.map((report) => {
    const [publisher, title] = report.split(': ');
    return { publisher, title, summary: '' } as Article;
  });
  return differencesIn(articles).map(
    (difference) =>
      `${difference[0]?.label}: ${difference.map(({ article, written }) => `${article.publisher} ${written}`).join(', ')}`,
  );
}

it.each([
  ['A: Twelve people were hurt in a crash', 'B: Crash injures at least 20', 'Injured: A twelve, B at least 20'],
  ['A: Death toll from the quake rises to 181', 'B: Quake leaves 200 dead', 'Killed: A 181, B 200'],
  ['A: Fire kills two, injures 9', 'B: Three dead and 9 wounded in fire', 'Killed: A two, B three'],
  ['A: Fire leaves 3 dead 9 injured', 'B: 14 injured in fire', 'Injured: A 9, B 14'],
  ['A: 12 ferry passengers hurt', 'B: Ferry crash hurts 20 on Monday', 'Injured: A 12, B 20'],
  ['A: Quake, the worst since 1999, kills 50', 'B: 70 dead', 'Killed: A 50, B 70'],
  ['A: At least 20 dead', 'B: 25 killed', 'Killed: A at least 20, B 25'],
  ['A: Magnitude 6.8 quake strikes', 'B: A 7.1-magnitude quake', 'Magnitude: A 6.8, B 7.1'],
  ['A: 300 homes flooded', 'B: River floods 450 homes', 'Homes: A 300, B 450'],
  ['A: Club sold in $5bn deal', 'B: Owners agree $7 billion deal', 'Deal: A $5bn, B $7 billion'],
])('sets "%s" against "%s"', (first, second, found) => expect(differences(first, second)).toEqual([found]));

it.each([
  ['the same figure in words', 'A: Twelve hurt', 'B: 12 injured'],
  ['a round figure', 'A: More than 40 dead', 'B: At least 44 die'],
  ['different tolls', 'A: 3 killed', 'B: 20 injured'],
  ['ages', 'A: Crash kills 32-year-old', 'B: Crash kills 4'],
  ['durations', 'A: Woman rescued 36 hours after quake', 'B: 90 rescued'],
  ['a part of the toll', 'A: 4 children killed', 'B: 12 killed'],
  ['an earlier disaster', 'A: Quake kills 181', 'B: In 2019, a quake there killed 50'],
  ['last year’s toll', 'A: Storm kills 5', 'B: Last year a storm killed 200'],
  ['unrelated counts', 'A: 300 homes flooded', 'B: Council plans 40 homes'],
  ['one outlet’s own update', 'A: 12 hurt', 'A: 20 hurt'],
])('sees no difference in %s', (_, first, second) => expect(differences(first, second)).toEqual([]));

it('goes by each outlet’s latest figure', () => {
  expect(differences('A: 12 hurt', 'B: 20 hurt', 'A: 20 now hurt')).toEqual([]);
});

it('keeps the odd figure out when many outlets agree', () => {
  const agreeing = [...'BCDEFGHI'].map((publisher) => `${publisher}: 12 hurt`);
  expect(differences('A: 20 hurt', ...agreeing)).toEqual(['Injured: A 20, E 12, F 12, G 12, H 12, I 12']);
});

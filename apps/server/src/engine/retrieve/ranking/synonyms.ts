import { terms } from '../../../base/language/words.ts';

// How questions put a relation, and how reference works state it.
const groups = `tall high height elevation altitude|tallest highest|big large size area|biggest largest|closest nearest|farthest furthest|eat diet feed|person human|first 1st|capital capitol|old age|long length|
deep depth|wide width|heavy weigh weight mass|far distance|fast speed|mountain peak mount summit|world earth|
population inhabitants residents|money currency|speak language|timezone zone|born birth birthplace|die death dead|
kill assassinate assassination murder shot|bury burial tomb interred|marry wife husband spouse marriage wed|
child son daughter kid|father dad|mother mom|write author writer|invent inventor invention devise|discover discovery|
founded founder establish|start begin commence|end finish conclude|build construct erect|create creator|
paint painter|compose composer|direct director|sing singer|movie film|college university|study educate graduate attend|
border neighbour neighbor bound surround|lead leader head|cost price|religion religious faith|job occupation profession|
car automobile|colour color|centre center|metre meter|2 ii|3 iii|4 iv|us usa america american|uk britain british`;

const synonyms = new Map<string, string[]>();
for (const group of groups.split('|').map(terms)) {
  for (const term of group)
    synonyms.set(
      term,
      [...new Set(group)].filter((other) => other !== term),
    );
}

/** Terms that can stand for this one in an answer. */
export function synonymsOf(term: string): string[] {
  return synonyms.get(term) ?? [];
}

export function formsOf(term: string): string[] {
  return [term, ...synonymsOf(term)];
}

/** Words that frame a question and that its answer need not repeat. */
export const framingTerms = new Set(
  terms(`name called kind type sort located location situated use main tell explain describe define definition mean
  meaning know famous exactly please get go take place find wikipedia wiki map list info information facts people like
  today now currently current really part come give show one timeline chronology biography overview summary stand`),
);

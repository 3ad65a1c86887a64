/** What sort of thing would answer a question. */
export type Wanted = 'date' | 'quantity' | 'person' | 'place' | 'explanation' | 'thing';

const wantedBy: [Wanted, RegExp][] = [
  ['date', /^(?:since |until )?when\b|\b(?:what|which) (?:year|date|day|month|century|decade)s?\b/],
  [
    'quantity',
    /\bhow (?:many|much|tall|high|long|far|big|large|old|deep|wide|heavy|fast|hot|cold|often)\b|\b(?:what|whats|what's) (?:is |was )?the (?:population|height|length|area|size|distance|depth|speed|temperature|elevation|mass|weight|(?:melting|boiling|freezing) point)\b|^(?:population|height) of\b|\bwhat (?:percent|age|temperature)/,
  ],
  ['explanation', /^(?:why|how|explain|describe)\b|\bwhat (?:causes|caused|happen)/],
  ['person', /\bwho(?:m|se|'s)?\b/],
  [
    'place',
    /\bwhere\b|\b(?:what|which) (?:country|countries|city|state|states|continent|county|town|region|island|part)\b/,
  ],
];

export function wantedAnswer(question: string): Wanted {
  const text = question.toLowerCase();
  const first = /\b(?:what|which|who|when|where|why|how)\b/.exec(text)?.[0];
  if (first === 'where') return 'place';
  return (
    wantedBy.find(([wanted, pattern]) => (wanted !== 'person' || first !== 'what') && pattern.test(text))?.[0] ??
    'thing'
  );
}

const present =
  /\b(?:now|nowadays|today|tonight|tomorrow|yesterday|current(?:ly)?|latest|newest|recent(?:ly)?|news|headlines|going on|happening|still|upcoming|next|so far|these days|(?:this|last) (?:week|month|year|season|night)|ranked|prices?|costs?|worth|stock|exchange rate|weather|forecast|score|hoy|ahora|actual|aujourd|actuel(?:le)?|heute|aktuelle?r?|hoje|atual|oggi|attuale)\b/;
const office =
  /\b(?:presidente?|prime minister|minister|chancellor|premier|king|queen|monarch|emperor|pope|mayor|governor|senators?|ceo|chair(?:man|woman)?|leader|head|chief|secretary|speaker|coach|manager|captain|owner|champions?|ruler|richest)\b/;
const changingRole =
  /\bwho (?:leads|runs|rules|governs|owns|heads|holds|coaches|manages|represents)\b|\b(?:plays?|playing) for\b|\b(?:is|are)\b.*\b(?:married|dating|alive|in charge)\b|\bhow old is (?!the )|\bwhere does (?!an? |the ).*\blive\b|\bwon the last\b/;
const changingFigure =
  /\b(?:population|inhabitants|how many people|gdp|record|(?:tall|high|larg|bigg|fast|long|old|young|small|deep|best-sell)(?:est|ing)|most)\b/;
const pastTense = /\b(?:was|were|did|had|first)\b/;

/**
 * `volatile`: an old source is probably wrong (office holders, prices, news).
 * `drifting`: an old source may be out of date (records, populations).
 */
export function timeliness(question: string, thisYear: number): 'volatile' | 'drifting' | 'lasting' {
  const text = question.toLowerCase();
  const years = (text.match(/\b(?:1\d|20)\d\d\b/g) ?? []).map(Number);
  if (present.test(text) || years.some((year) => year >= thisYear - 1)) return 'volatile';
  if (years.length > 0 || pastTense.test(text)) return 'lasting';
  const asksForHolder =
    office.test(text) && (/\bwho\b/.test(text) || (/^(?:the )?[a-z ]+ of\b/.test(text) && !/^(?:wh|how)/.test(text)));
  if (asksForHolder || changingRole.test(text)) return 'volatile';
  return changingFigure.test(text) ? 'drifting' : 'lasting';
}

const medicine =
  /\b(?:dos(?:e|es|age|ing)|overdose|\d* ?mg|medicines?|medications?|tablets?|pills?|side effects?|symptoms?|treat(?:ment)?|vaccines?|pregnan\w+|breastfeeding|fever|allerg\w+|infection|antibiotics?|ibuprofen|paracetamol|acetaminophen|aspirin|tylenol|advil|insulin|melatonin|\w{3,}(?:cillin|mycin|statin|azole|profen|azepam|oxetine|formin))\b/i;

export function isMedical(question: string): boolean {
  return medicine.test(question);
}

export function isComparison(question: string): boolean {
  return /\b(?:or|vs|versus|compared?|comparison|differences?|differ|than)\b/i.test(question);
}

const sightseeing =
  /^(?:what(?:'?s| is| are)? (?:there |some |the )?(?:(?:fun|good|best|top|main) )?(?:things |places |activities |sights |attractions )?(?:are there )?|what (?:should|can) (?:i|we|you) |where |(?:(?:fun|best|top) )?(?:things|places) )(?:to )?(?:see|do|visit|see and do)(?: for fun| today| tonight| this weekend)? in /i;
const unscopedRecord =
  /(?:^|\bthe )(?:tall|high|larg|bigg|long|deep|small|fast|old|heavi|hott|cold|dri|wett)est (?!planet|star|moon|galaxy|number)\p{L}+(?: ever)?\W*$/iu;

/** Sightseeing is worded as guides word it, and "the tallest mountain" means the tallest in the world. */
export function inUsualWording(asked: string): string {
  const question = asked
    .replace(/\b(?:ww ?(?:2|ii)|world war two)\b/gi, 'World War II')
    .replace(/\b(?:ww ?[1i]|world war (?:i|one))\b/gi, 'World War 1');
  if (unscopedRecord.test(question)) return `${question.replace(/\W+$/, '')} in the world`;
  return question.replace(sightseeing, 'things to do in ').replace(/^compare (.+?) (?:and|with|to) /i, '$1 or ');
}

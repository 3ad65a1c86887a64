import { terms } from '../../../base/language/words.ts';
import type { Query } from './query.ts';

/** Something that people often ask about a subject X, and the way a reference work words the answer. */
interface Relation {
  /** Tested on the question with X for the subject. */
  asks: RegExp;
  /** The other words that the question may have. Any further word makes it a different question. */
  allows: string;
  states: RegExp;
}

/** In `states`, NAME is the start of a proper name and … is up to 60 characters of one clause. */
function pattern(source: string): RegExp {
  return new RegExp(source.replaceAll('NAME', '(?:the )?\\p{Lu}').replaceAll('…', '[^.;]{0,60}'), 'u');
}

const r = String.raw;
const notMonth = r`(?!(?:\p{Lu}\p{Ll}+ \d))`;

const ofPeople: Relation[] = [
  {
    asks: /^(?:when|what year) (?:was|did) X (?:born|die)$|\b(?:birthday|date of birth)$/,
    allows: 'year born die birthday date birth',
    states: /^[^()]*\([^()]*\d{4}[^()]*[-–][^()]*\d{4}\)/,
  },
  {
    asks: /^(?:when|what year) was X born$|\bbirthday$/,
    allows: 'year born birthday',
    states: /\bborn\b[^()]*\d{4}\)/,
  },
  {
    asks: /^(?:where|(?:what|which) (?:city|town|state))\b.*\b(?:born|from|raised|grow up|grew up)\b|\b(?:birthplace|hometown)$/,
    allows: 'born raised grow originally city town state birthplace hometown',
    states: pattern(r`(?:^Born|\bwas born)(?: and (?:raised|brought up))?(?: [^,]{0,40}?)? in ${notMonth}\p{Lu}`),
  },
  {
    asks: /\b(?:nationality|job|occupation|profession)\b|^(?:what|which) country .*\bfrom$/,
    allows: 'nationality job occupation profession country',
    states: pattern(r`\),? (?:is|was) an? \p{Lu}`),
  },
  {
    asks: /^(?:where|what(?! did)|which)\b.*\b(?:school|college|universit\w+|educat\w+)\b/,
    allows: 'school college university education educated attend graduate study play',
    states: pattern(
      r`\b(?:attended|[Gg]raduat\w+ (?:from|of)|stud\w+ (?:[a-z ]+ )?at|educated at|(?:degrees?|earned an?) [^.;]{0,40}(?:from|at)|college \w+ (?:at|for)) (?:the )?(?:\p{Lu}\p{L}+ ){0,3}(?:University|College)`,
    ),
  },
  {
    asks: /^how (?:did|was) X (?:die|killed)|^what\b.*\b(?:died? (?:of|from)|killed X|cause of)/,
    allows: 'die killed cause death disease illness',
    states: pattern(
      r`\b(?:died (?:… )?(?:of|from) [a-z]|was (?:assassinated|executed|shot and killed)|committed suicide)`,
    ),
  },
  {
    asks: /^where (?:did|was) X (?:die|killed|assassinated)/,
    allows: 'die killed assassinated',
    states: pattern(r`\b(?:(?:[Hh]e|[Ss]he|and) died|was assassinated) (?:[^.]{0,30} )?(?:in|at) ${notMonth}\p{Lu}`),
  },
  {
    asks: /^(?:who|what)\b.*\b(?:marry|married|wife|husband)\b/,
    allows: 'marry wife husband',
    states: pattern(r`\b(?:[Hh]e|[Ss]he) (?:was )?married (?:to )?(?:[a-z]+ ){0,3}\p{Lu}`),
  },
  {
    asks: /^(?:what|which)\b.*\bparty\b/,
    allows: 'political party belong affiliated member affiliation represent',
    states: pattern(r`\b(?:[Mm]ember|[Ll]eader) of the (?:\p{Lu}[\p{L}-]+ ){1,3}Party`),
  },
  {
    asks: /^what\b.*\b(?:invent\w*|discover\w*|develop)\b/,
    allows: 'else invent invention discover discovery develop make thing some',
    states: pattern(
      r`\b(?:known|famous|remembered|credited) (?:for|with) (?:his |her |the )?(?:invent|discover|develop|formulat)|\b(?:[Hh]e|[Ss]he|who) (?:invented|discovered)\b|\binventor, he is known for|\b(?:inventions|discoveries),? (?:which )?includ`,
    ),
  },
  {
    asks: /^what\b.*\b(?:contribut\w+|accomplish\w*|achieve\w*|legacy|known for|famous for|remembered for)/,
    allows: 'contribution accomplish accomplishment achieve achievement legacy remembered best major important',
    states: /\b(?:is|was|are) (?:\w+ )?(?:known|famous|remembered|credited) (?:today )?(?:for|with)\b/,
  },
  {
    asks: /^(?:what|which)\b.*\b(?:books?|novels?|plays|poems?|write|wrote|written)\b/,
    allows: 'book novel play poem work write other some first',
    states: pattern(
      r`\b(?:known|famous) for (?:his |her |the )(?:\S+ ){0,2}(?:novel|book|play|poem|work)s?,? \p{Lu}|\b(?:novels|works|books|plays|poems),? (?:includ\w+|such as|are) \p{Lu}|\b(?:his|her) (?:\d{4} )?(?:book|novel),? \p{Lu}`,
    ),
  },
  {
    asks: /^(?:what|which)\b.*\b(?:movies|films|acted|starred|shows)\b/,
    allows: 'movie film tv show act star play appear other some else',
    states: pattern(
      r`\b(?:known|recognition|fame|prominence) (?:for|as|with) …(?:roles?|playing|starring|star|portray\w+)\b…\bin\b… \p{Lu}|\b(?:[Hh]e|[Ss]he) (?:\w+ ){0,2}starred in …\p{Lu}|\bfilms,? (?:includ\w+|such as) \p{Lu}`,
    ),
  },
  {
    asks: /^(?:what|which)\b.*\bsongs?\b/,
    allows: 'song sing write all some',
    states: pattern(r`\b(?:songs|hits|singles),? (?:includ\w+|such as) ["“]?\s?\p{Lu}`),
  },
  {
    asks: /^(?:what|which)\b.*\b(?:paintings?|works? of art|artworks?)\b|^what did X paint$/,
    allows: 'painting paint work art artwork produce create make some',
    states: pattern(r`\b(?:known|famous) (?:works?|paintings?),? (?:are|is|include)\b…\p{Lu}|\bmagnum opus, NAME`),
  },
  {
    asks: /^(?:what|which)\b.*\b(?:kind|type|style|genre|form|movement)s?\b/,
    allows: 'style genre form movement music art artist painter composer writer poetry sing play write make belong',
    states: pattern(
      r`\b(?:is|was) an? [^.]*\b(?:jazz|rock|pop|country music|blues|rapper|Baroque|Romantic|[Ii]mpressionist|Renaissance|[Ss]urrealist|abstract)\b`,
    ),
  },
  {
    asks: /^(?:what|which) instruments?\b/,
    allows: 'instrument play',
    states: /\b(?:is|was) an? [^.]*\b(?:trumpeter|(?:pian|guitar|violin|cell|saxophon|bass|organ)ist|drummer)\b/,
  },
  {
    asks: /^who drafted X$|\b(?:drafted by|first team)$/,
    allows: 'draft first team',
    states: pattern(r`\b(?:was (?:drafted|selected)… by|joined) the \p{Lu}\p{Ll}+ \p{Lu}[^.]*\b(?:draft|pick)\b`),
  },
  {
    asks: /^(?:what|which) position\b/,
    allows: 'position play',
    states:
      /\b(?:is|was) an? [^.]*\b(?:quarterback|pitcher|forward|midfielder|guard|shortstop|outfielder|baseman|striker|running back|goalkeeper)\b/,
  },
  {
    asks: /^(?:what|which) (?:\w+ )?(?:teams?|clubs?) (?:did|was|has)\b|^who (?:did|has) X play(?:ed)? for$/,
    allows: 'team club play football baseball basketball hockey soccer nba nfl',
    states: pattern(
      r`\b(?:played|spent) (?:(?!college)[^.;]){0,70}\b(?:for|with) the \p{Lu}\p{Ll}+ \p{Lu}|\b[Hh]e played for \p{Lu}`,
    ),
  },
  {
    asks: /^(?:what|which) (?:country|office|offices|position)\b.*\b(?:did|was)\b|^what was X (?:the )?(?:leader|president|king|queen) of$/,
    allows: 'country office position hold lead leader rule ruler control charge president king queen',
    states: pattern(
      r`\bwho (?:led|ruled) NAME|\b(?:served as|was) (?:the )?(?:\w+ )?(?:[Pp]resident|[Pp]rime [Mm]inister|King|Queen|Emperor|dictator) of NAME`,
    ),
  },
  {
    asks: /^(?:what|which) wars?\b/,
    allows: 'war fight serve lead',
    states: pattern(r`\b(?:command\w+|general|served|fought|led)\b…\b(?:in|during) the (?:\p{Lu}\p{L}+ ){1,3}War\b`),
  },
];

const ofPlaces: Relation[] = [
  {
    asks: /^(?:things|X) to do in X$/,
    allows: 'things',
    states: pattern(r`\b(?:sights|attractions|landmarks)\b[^.;]{0,80}\b(?:are|include) NAME`),
  },
  {
    asks: /^(?:what|which)\b.*\b(?:government|political system|democracy|monarchy)\b/,
    allows: 'government political system form style democracy monarchy run follow practice under',
    states: pattern(
      r`(?:\b(?:is|(?:governed|organi[sz]ed) as|has maintained) an?|^An?) (?:[a-z-]+,? ){1,6}(?:republic|monarchy|democracy|federation)\b|\bis an? (?:[a-z-]+,? ){0,4}(?:one-party|unitary|socialist) state\b`,
    ),
  },
  {
    asks: /^(?:what|which) country\b.*\b(?:belongs? to|part of|owns X)$/,
    allows: 'country belong own',
    states: pattern(
      r`\bis an? (?:[a-z-]+ ){0,3}(?:territory|region|island|province|country) (?:of|within) (?:the )?(?:Kingdom|United|Republic|\p{Lu}\p{Ll}+[,.])`,
    ),
  },
  {
    asks: /^(?:in )?(?:what|which) (?:province|state) (?:is|does) X\b(?!.*\b(?:from|born|live)\b)/,
    allows: 'province state belong',
    states: pattern(
      r`\bis (?:an?|the) [^.;]{0,40}\b(?:city|town|capital)\b[^.;]{0,30} (?:state|province) of \p{Lu}|\bis the (?:provincial|state) capital of \p{Lu}`,
    ),
  },
  {
    asks: /^(?:in )?(?:what|which) county\b/,
    allows: 'county belong',
    states: pattern(r`\b(?:seat of|city in|town in|located in) (?:\p{Lu}[\p{L}.]+ ){1,3}County\b`),
  },
  {
    asks: /^(?:what|which|where)\b.*\bcapit[ao]l\b/,
    allows: 'capital capitol city state',
    states: pattern(
      r`\bcapital(?: city)?(?: and [a-z ]+ city)? is \p{Lu}|^\p{Lu}[\p{L} ]+ is (?:its|the state(?:'s)?) capital\b`,
    ),
  },
  {
    asks: /^(?:what|which|who)\b.*\b(?:borders?|bordering|surrounds?|neighbou?r\w*|next to)\b/,
    allows: 'country state border surround neighbour neighbor share next',
    states: pattern(
      r`\b(?:bordered by|borders|shares (?:\w+ )?borders with) …\p{Lu}.* to (?:the|its) (?:north|south|east|west)`,
    ),
  },
  {
    asks: /^(?:what|which)\b.*\b(?:countries|states|nations)\b.*\b(?:in|of|make up|makes up|includes?|comprise|belong to)\b/,
    allows: 'country state nation make include comprise consist belong member involved',
    states: pattern(
      r`\b(?:consists of|comprises|is made up of|signed by|countries:) (?:[a-z]+:? ){0,4}NAME[^,.]{2,25}, NAME[^,.]{2,25},? `,
    ),
  },
  {
    asks: /^where\b.*\b(?:start|begin|originate|source)s?\b/,
    allows: 'river start begin originate source',
    states: pattern(r`\b(?:[Rr]ises|Rising|originates|Originating|source (?:is|of)) …\p{Lu}[^.]*\b(?:flow|empt|drain)`),
  },
  {
    asks: /^(?:where|what)\b.*\b(?:ends?|empty|empties|flows?|mouth|drains?)\b/,
    allows: 'river end empty flow mouth drain ocean sea',
    states: pattern(
      r`\bflows\b[^.]*\b(?:into|entering|to) the (?:\p{Lu}\p{L}+ ){0,2}(?:River|Sea|Ocean|Gulf)\b|\b(?:empties|emptying|drains) into NAME`,
    ),
  },
  {
    asks: /^(?:where|(?:in )?(?:what|which) countr\w+)\b.*\b(?:speak|speaks|spoken)\b.*\bX\b|^where is X spoken/,
    allows: 'country speak language world official mostly',
    states: pattern(
      r`\b(?:spoken|speakers)\b…\b(?:mainly|mostly|primarily|principally|chiefly) in NAME|\blanguage spoken in NAME|\bofficial language (?:of|in) …\p{Lu}\p{L}+, `,
    ),
  },
  {
    asks: /^(?:what|which)\b.*\breligions?\b/,
    allows: 'religion major practice practise follow predominant official dominant common',
    states:
      /\b(?:Islam|Christianity|Catholicism|Buddhism|Hinduism|Judaism) (?:is|remains) the (?:\w+ ){1,3}religion|\b(?:official|state|predominant|dominant|largest) religion (?:\w+ ){0,3}is \p{Lu}/u,
  },
];

const ofEventsAndGroups: Relation[] = [
  {
    asks: /^who (?:founded|started|(?:is|was|are|were) the founders? of) (?:the )?X$/,
    allows: 'founded founder start',
    states: pattern(r`\b(?:[Ff]ounded|established) (?:(?:in|on) [^;]{4,30} )?by \p{Lu}`),
  },
  {
    asks: /^what\b.*\b(?:first|debut) album\b/,
    allows: 'first debut album',
    states: pattern(r`\bdebut (?:studio )?album,? \p{Lu}`),
  },
  {
    asks: /^(?:what|which) (?:industry|business)\b/,
    allows: 'industry business operate',
    states: /^[^.]*(?:Inc\.)?[^.]* is an? [^.]*\b(?:corporation|company|manufacturer) (?:that|which|of)\b/,
  },
  {
    asks: /^(?:where|(?:in )?(?:what|which) (?:country|state|city))\b.*\b(?:take place|occur|happen|fought)/,
    allows: 'occur happen fought country state city',
    states: pattern(r`\b(?:fought|took place|occurred)\b…\b(?:in|near|at) ${notMonth}NAME|\bwas a conflict in \p{Lu}`),
  },
  {
    asks: /^(?:when|what years?) (?:did|was|were) (?:the )?X(?: take place| occur| happen| fought| start| begin| end)?$/,
    allows: 'year occur happen fought start begin end',
    states:
      /\b(?:from|between|began) [^.]{0,25}\d{4},? (?:to|and|until) [^.]{0,25}\d{4}|^(?:The |[^:]+: the )[^()]*\(\d{4}[-–]\d+\)/,
  },
  {
    asks: /^where\b.*\b(?:headquarter\w+|based)\b/,
    allows: 'headquarters headquartered based corporate',
    states: pattern(r`\b(?:headquartered|based|headquarters(?: is| are)?(?: located)?) in \p{Lu}`),
  },
  {
    asks: /^where do(?:es)? (?:the )?X play|^(?:what|where)\b.*\b(?:stadium|arena)\b/,
    allows: 'play home game stadium arena field',
    states: pattern(r`\bplay(?:s|ed)? (?:their|its) home (?:games|matches) (?:at|in) NAME`),
  },
  {
    asks: /^(?:what|which) (?:league|division|conference)\b/,
    allows: 'league division conference play',
    states: pattern(r`\bcompetes? in (?:the )?(?:\p{Lu}\p{L}+ ){1,3}(?:League|Association|Baseball)`),
  },
];

const ofWorks: Relation[] = [
  {
    asks: /^who (?:wrote|composed|is the (?:author|composer) of) (?:the )?(?:\w+ )?X$/,
    allows: 'write compose author composer book novel play poem opera',
    states: pattern(
      r`^(?!.*\bfilm\b).*\b(?:novel(?: of \w+)?|novella|book|play|tragedy|comedy|poem|opera|ballet|symphony|written|composed(?: and \w+)?) by (?:the )?(?:(?:\p{Lu}\p{Ll}+ )?[a-z]+ )?\p{Lu}`,
    ),
  },
  {
    asks: /^who (?:directed|is the director of) (?:the )?(?:\w+ )?X$/,
    allows: 'direct director film movie',
    states: pattern(r`\bdirected(?:(?:,| and|, and) [a-z-]+){0,3} by \p{Lu}`),
  },
];

const ofThings: Relation[] = [
  {
    asks: /^what (?:does|do) (?:the )?X stands? for$/,
    allows: 'stand',
    states: /^(?:The )?\p{Lu}\p{Ll}+(?: [\p{L}-]+){1,7} \((?:also (?:[^()]*, )?)?\p{Lu}{2,7}[);,]/u,
  },
  {
    asks: /^how long (?:do|does|can) (?:an? |the )?X live(?: for)?$|\blife ?span\b/,
    allows: 'long live lifespan life span average',
    states: pattern(r`\b(?:live|lifespan|life span|life expectancy)\b…\b\d+ years\b(?! ago)`),
  },
  {
    asks: /^what (?:do|does) (?:an? |the )?X eat$/,
    allows: 'eat',
    states:
      /\b(?:[Ii]ts|[Tt]heir|'s) diet (?:is|consists)\b|^(?:It|\w+s) (?:feeds?|eats?) (?:mainly|mostly|primarily)\b/,
  },
];

const relations = [...ofPeople, ...ofPlaces, ...ofEventsAndGroups, ...ofWorks, ...ofThings].map((relation) => ({
  ...relation,
  allowed: new Set(terms(relation.allows)),
}));

/** The wordings that would answer the question, best first. `frame` is the question with X for its subject. */
export function answerWordings(query: Query, frame: string, subjectTerms: number[]): RegExp[] {
  const asked = query.terms.filter(({ frames }, index) => !frames && !subjectTerms.includes(index));
  return relations
    .filter(({ asks, allowed }) => asks.test(frame) && asked.every(({ stem }) => allowed.has(stem)))
    .map(({ states }) => states);
}

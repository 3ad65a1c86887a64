const KIND = '(?:what|which) (?:(?:kind|type|form|sort|style|system|genre)s? (?:of )?)';

/** Common questions about X, each with the way an introduction words its answer. */
export const stockQuestions: [asked: RegExp, stated: RegExp][] = [
  [
    /^(?:when|what year) (?:was|did) X (?:born|die)$|^(?:what|when) is X (?:birthday|date of birth)$/,
    /^[^()]*\([^()]*\d{4}[^()]*[-–][^()]*\d{4}\)/,
  ],
  [/^(?:when|what year) was X born$|^(?:what|when) is X (?:birthday|date of birth)$/, /\bborn\b[^()]*\d{4}\)/],
  [
    /^where (?:was|is) X (?:born|from|raised)$|^where did X (?:grow up|come from)$/,
    /^(?:Born|(?:He|She|\p{Lu}\p{Ll}+) was born)(?: and raised)?(?: [^,]{0,40}?)? in \p{Lu}/u,
  ],
  [
    new RegExp(
      `^(?:${KIND}?(?:government|political system) (?:does|is|do they have in|do we have in) |what is the (?:type of )?(?:government|political system) (?:of|in) )(?:the )?X(?: have| use| run| under)?$`,
    ),
    /\bis (?:an?|governed as an?) [^,.;]{0,60}(?:republic|monarchy|democracy|federation)\b/,
  ],
  [
    /^where (?:did|was) (?:the )?X (?:take place|occur|happen|fought)$/,
    /\b(?:fought|took place|occurred)\b[^.]{0,60}\b(?:in|near|at) (?:the )?\p{Lu}/u,
  ],
  [
    /^(?:when|what years?) (?:did|was|were) (?:the )?X(?: take place| occur| happen| fought| start| begin| end)?$/,
    /\b(?:from|between) [^.]{0,25}\d{4},? (?:to|and|until) [^.]{0,25}\d{4}|^The [^()]*\(\d{4}[-–]\d+\)/,
  ],
  [
    new RegExp(`^${KIND}(?:music|art|artist|writer|poetry|books) (?:does|did|is|was) X(?: \\w+)?$`),
    /\b(?:is|was) an? [^.]*\b(?:jazz|rock|pop|country|blues|rapper|Baroque|Romantic|[Ii]mpressionist|Renaissance|surrealist|abstract)\b/,
  ],
  [
    /^what (?:was|is) X (?:job|occupation|profession|nationality)$|^what nationality (?:is|was) X$|^what country (?:is|was) X from$/,
    /\) (?:is|was) an? \p{Lu}/u,
  ],
  [
    /^what (?:sport|position) (?:does|did) X play$/,
    /\) (?:is|was) an? [^.]*\b(?:quarterback|pitcher|forward|midfielder|guard|shortstop|outfielder|baseman|striker)\b/,
  ],
  [
    /^what (?:else |inventions )?did X (?:invent|discover|develop)$/,
    /\b(?:known|famous) for (?:invent|discover|develop|the invention|the discovery)|\b(?:[Hh]e|[Ss]he|who) (?:invented|discovered)\b/,
  ],
  [
    /^what (?:books? |novels? )?did X write$/,
    /\b(?:known|famous) for (?:his |her |the )(?:\w+ ){0,2}(?:novel|book|play|work)s?,? \p{Lu}|\b(?:novels|works|books) includ\w+ \p{Lu}/u,
  ],
  [
    /^(?:what|which) county is X(?: in| located in)?$/,
    /\b(?:seat of|city in|town in|located in) (?:\p{Lu}[\p{L}.]+ ){1,3}County\b/u,
  ],
  [
    /^where (?:is|are) (?:the )?X (?:headquarters|headquartered|based)(?: located)?$|^where (?:is|are) the headquarters of (?:the )?X$/,
    /\b(?:headquartered|based) in \p{Lu}/u,
  ],
  [
    /^where does (?:the )?X (?:start|begin|originate|end|flow|run)$/,
    /\b(?:rises|Rising|originates|source is) [^.]*\b(?:flow|empt|drain)/,
  ],
  [
    /^(?:where did X go to (?:school|college|university)|what (?:college|university) did X (?:go to|attend|graduate from|play for))$/,
    /\b(?:attended|graduated from|graduating from|studied \w+ at|educated at|college \w+ (?:at|for)) (?:the )?(?:\p{Lu}\p{L}+ ){0,3}(?:University|College)/u,
  ],
  [
    /^(?:how did X die|what did X died? (?:of|from))$/,
    /\b(?:died (?:of|from)|was assassinated|committed suicide|was executed)\b/,
  ],
  [/^where did X die$/, /\b(?:[Hh]e|and) died (?:[^.]{0,30} )?(?:in|at) (?!\p{Lu}\p{Ll}+ \d)\p{Lu}/u],
];

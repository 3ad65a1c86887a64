export const stopWords = new Set(
  `a about after again all also am an and any are arent as at be because been before being between both but by can cant
  could did didnt do does doesnt doing dont during each for from had has have having he her here hers herself him
  himself his how i if im in into is isnt it its itself ive just many me might much must my no nor not of off on once
  only onto or other our ours out over own same shall she should so some such than that the their theirs them
  themselves then there these they this those through to too under until up upon very was wasnt we were what whats when
  where which while who whom whos whose why will with within would you your yours`.split(/\s+/),
);

const irregular = `bear bore, become became, begin began begun, break broke broken, bring brought, build built,
  buy bought, catch caught, child children, choose chose chosen, come came, die dying, draw drew drawn,
  drink drank drunk, drive drove driven, eat ate eaten, fall fell fallen, fight fought, fly flew flown, foot feet,
  freeze froze frozen, get got gotten, give gave given, go went gone goes, grow grew grown, hold held, keep kept,
  know knew known, lead led, lose lost, make made, man men, mean meant, meet met, mouse mice, pay paid, run ran,
  say said, see seen, sell sold, send sent, shoot shot, sing sang sung, sink sank sunk, speak spoke spoken,
  spend spent, stand stood, steal stole stolen, take took taken, teach taught, tell told, think thought,
  throw threw thrown, tooth teeth, wear wore worn, wife wives, win won, woman women, write wrote written`;

/** From a form that no suffix rule reaches to its base form. */
export const irregularForms = new Map(
  irregular.split(/,\s*/).flatMap((group) => {
    const [base = '', ...forms] = group.split(' ');
    return forms.map((form) => [form, base] as const);
  }),
);

const lookAlikes = `university universities, universal universally, organization organizations organisation organisations,
  organism organisms, organic, animation animations animated, anime, experiment experiments, engineer engineers engineering,
  capitalism, socialism, nationalism, modernism, international, empirical, liberation, civilization civilizations civilisation,
  publication publications, personality, reformation, relativity, emergency emergencies, authority authorities, physics,
  equator, electronic electronics, memorial memorials, severe, informal, positive, officer officers, conservative conservatives`;

/** Words that a stemmer would confuse with unrelated ones, such as "university" with "universe". Each is its own stem. */
export const ownStems = new Map(
  lookAlikes.split(/,\s*/).flatMap((group) => group.split(' ').map((form, _, [base = '']) => [form, base] as const)),
);

import { words } from './words.ts';

const scripts: [language: string, letters: RegExp][] = [
  ['ja', /[\p{sc=Hiragana}\p{sc=Katakana}]/gu],
  ['ko', /\p{sc=Hangul}/gu],
  ['zh', /\p{sc=Han}/gu],
  ['uk', /[іїєґ]/giu],
  ['ru', /\p{sc=Cyrillic}/gu],
  ['fa', /[پچژگکی]/gu],
  ['ar', /\p{sc=Arabic}/gu],
  ['hi', /\p{sc=Devanagari}/gu],
  ['bn', /\p{sc=Bengali}/gu],
  ['ta', /\p{sc=Tamil}/gu],
  ['th', /\p{sc=Thai}/gu],
  ['he', /\p{sc=Hebrew}/gu],
  ['el', /\p{sc=Greek}/gu],
];

// Questions are too short for letter statistics, but nearly all hold a question word, which counts double, as "the" does.
const smallWords: Record<string, [asking: string, other: string]> = {
  en: [
    'what whats who when where why how which does did the',
    'is are was were of in to a an and or do has have for on with it i me my about can',
  ],
  es: [
    'que quien quienes cuando donde cual cuales cuanto cuanta cuantos cuantas como',
    'el la los las es son fue esta de del en un una y o por para con se mas tiene hay',
  ],
  fr: [
    'quel quelle quels quelles qui quand pourquoi comment combien quoi quest',
    'le la les est sont de du des en un une et ou que ce se dans pour avec plus au trouve',
  ],
  de: [
    'wer wann wo warum wie welche welcher welches wieviel woher',
    'was der die das ist sind war von im in ein eine und oder hat den dem des liegt viele mit',
  ],
  pt: [
    'qual quais quem quando onde quanto quantos quantas como que',
    'o a os as e sao foi fica de do da dos das em no na um uma ou por para com mais tem',
  ],
  it: [
    'qual quale quali chi quando dove perche quanto quanti quanta cosa che',
    'come il lo la gli le e sono di del della in un una o per con piu si ha trova',
  ],
  nl: ['wat wie wanneer waar waarom hoe welke hoeveel', 'de het is zijn was van in een en of ligt heeft met'],
  sv: ['vad vem nar varfor hur vilken vilket', 'var ar i av en ett och eller ligger har det'],
  pl: ['kto kiedy gdzie dlaczego jak jaka jaki jakie ile czym', 'co to jest sa w z i czy ma na sie'],
  tr: ['nedir kimdir nerede neden nasil hangi kac neresi neresidir', 'ne kim ve bir mi en zaman'],
  id: ['apa siapa kapan dimana mengapa bagaimana berapa', 'di mana yang dan itu adalah dari ke'],
  vi: ['gi nao nhieu', 'la cua o dau bao ai khi va co'],
};

const lexicons = new Map(
  Object.entries(smallWords).map(([language, [asking, other]]) => {
    const weights = [
      ...other.split(' ').map((word) => [word, 1] as const),
      ...asking.split(' ').map((word) => [word, 2] as const),
    ];
    return [language, new Map<string, number>(weights)];
  }),
);

export function isSmallWord(plain: string, language: string): boolean {
  return lexicons.get(language)?.has(plain) ?? false;
}

/** The ISO 639-1 code of a question's language. A bare name such as "Rio de Janeiro" takes `usual`. */
export function detectLanguage(text: string, usual = 'en'): string {
  const plainWords = words(text);
  const scoreOf = (language: string) =>
    plainWords.reduce((sum, word) => sum + (lexicons.get(language)?.get(word) ?? 0), 0);
  const latinLetters = text.match(/[a-z]/gi)?.length ?? 0;
  const otherLetters = (text.match(/\p{L}/gu)?.length ?? 0) - latinLetters;
  if (otherLetters * 2 > latinLetters && scoreOf('en') < 2) {
    const written = scripts.find(([, letters]) => text.match(letters))?.[0];
    const sharesScript = { ru: ['bg', 'sr', 'uk'], zh: ['ja'], fa: ['ur'], hi: ['mr', 'ne'] }[written ?? ''];
    if (written) return sharesScript?.includes(usual) ? usual : written;
  }
  if (/[¿¡]/.test(text)) return 'es';
  let best = { language: usual, score: 0 };
  for (const language of lexicons.keys()) {
    const score = scoreOf(language);
    const bias = language === usual ? 0.5 : language === 'en' ? 0.25 : 0;
    const suffices = score >= (language === 'en' ? 2 : 3) || language === usual;
    if (suffices && score > 0 && score + bias > best.score) best = { language, score: score + bias };
  }
  return best.language;
}

import { describe, expect, test } from 'vitest';
import { createJudge } from './judge.ts';

const passages = {
  'Edda Lorne':
    'Edda Lorne (12 October 1871 – 3 March 1940) was a chemist from Geneva. She won the Halden Medal in 1903. She won another in 1911. Tom Aske wrote her biography and Rita Vane reviewed it. She married Piet Moss in 1895. She drove an ambulance in World War I.',
  'Salt War':
    'The Salt War began in 1702 and ended in 1714. Tessia invaded Morland. The treaty was drafted by Ana Reyes. The siege came before the flood.',
  Crossings:
    'The ferry costs €12 and takes 90 minutes. The train costs €30 and takes 40 minutes. The train is faster than the ferry.',
  'Varn Bridge': 'The bridge is 1,991 m long and 35 m wide. It links the town of Orla with the Grey Islands in Sweden.',
  Earth: 'Earth has a diameter of 12,756 km. Owls hunt mice.',
  Mars: 'Mars has a diameter of 6,792 km.',
  Spires: 'Keel Spire is the tallest building in Tessia, and the seventh-tallest in the world.',
  Needles: 'Orm Needle, which was opened in 2010, is the tallest building in the world.',
};
const sources = Object.entries(passages).map(([title, passage], at) => ({
  n: at + 1,
  title,
  passage,
  url: '',
  publisher: '',
  date: null,
}));

async function verdictOn(text: string, language = 'en') {
  const judge = createJudge({ sources, question: '', language }, async () => undefined);
  return judge({ text, cited: Array.from(text.matchAll(/\[(\d)\]/g), ([, n]) => Number(n)) });
}
const cited = expect.arrayContaining([expect.objectContaining({ n: expect.any(Number) })]);

describe('a claim made of a passage’s own words', () => {
  test.each([
    'Morland invaded Tessia [2].',
    'Tessia was invaded by Morland [2].',
    'Mice hunt owls [5].',
    'Rita Vane wrote her biography [1].',
    'The flood came before the siege [2].',
    'The siege came after the flood [2].',
    'The ferry is faster than the train [3].',
    'The train is slower than the ferry [3].',
    'The ferry costs €30 [3].',
    'The ferry takes 40 minutes [3].',
    'The ferry costs €30 and the train costs €12 [3].',
    'The bridge is 35 m long [4].',
    'The Salt War ended in 1702 [2].',
  ])('loses its citation: %s', async (text) => {
    expect(await verdictOn(text)).toEqual([]);
  });

  test.each([
    'Morland was invaded by Tessia [2].',
    'Ana Reyes drafted the treaty [2].',
    'Tom Aske wrote her biography [1].',
    'Piet Moss married Edda Lorne in 1895 [1].',
    'Lorne won the Halden Medal in 1911 [1].',
    'The ferry is slower than the train [3].',
    'The train takes 40 minutes and the ferry 90 minutes [3].',
    'The bridge is 35 m wide [4].',
    'She drove an ambulance during WWI [1].',
    'She drove an ambulance during WW1 [1].',
    'The Salt War lasted from 1702 to 1714 [2].',
  ])('keeps it: %s', async (text) => {
    expect(await verdictOn(text)).toEqual(cited);
  });
});

describe('a figure that is worked out', () => {
  test.each([
    'Lorne died aged 68 [1].',
    'She was 68 years old when she died [1].',
    'She married Piet Moss at the age of 23 [1].',
    'The Salt War lasted 12 years [2].',
    'The train costs €18 more than the ferry [3].',
    'The ferry takes 50 minutes longer than the train [3].',
    'Together the ferry and the train cost €42 [3].',
    'Earth is about 6,000 km wider than Mars [5][6].',
    'Earth is about 1.9 times as wide as Mars [5][6].',
    'Earth is nearly twice as wide as Mars [5][6].',
    'Mars is about half the size of Earth [5][6].',
    'Earth is 88% wider than Mars [5][6].',
    'Mars is 47% smaller than Earth [5][6].',
  ])('stands: %s', async (text) => {
    expect(await verdictOn(text)).toContainEqual(
      expect.objectContaining({ found: expect.arrayContaining(['calculation']) }),
    );
  });

  test.each([
    'Lorne died aged 69 [1].',
    'Lorne died aged 32 [1].',
    'Lorne had 68 students [1].',
    'The Salt War lasted 15 years [2].',
    'The ferry costs €18 more than the train [3].',
    'The train costs €42 [3].',
    'Mars is 5,964 km wider than Earth [5][6].',
    'Mars is 1.9 times as wide as Earth [5][6].',
    'Earth is 1.9 times as heavy as Mars [5][6].',
    'Earth is 12 times as wide as Mars [5][6].',
    'Earth is 47% wider than Mars [5][6].',
  ])('is withdrawn: %s', async (text) => {
    expect(await verdictOn(text)).toBe('withdrawn');
  });
});

describe('names in another language', () => {
  test.each([
    ['es', 'Edda Lorne fue una química de Ginebra [1].'],
    ['es', 'La Guerra de la Sal terminó en 1714 [2].'],
    ['fr', 'Le pont relie Orla aux Îles Grises, en Suède [4].'],
    ['de', 'Ihre Biografie wurde von Tom Aske geschrieben [1].'],
    ['de', 'Die Brücke verbindet die Stadt Orla mit den Grauen Inseln in Schweden [4].'],
    ['ru', 'Эдда Лорн была химиком из Женевы [1].'],
  ])('may be translated (%s): %s', async (language, text) => {
    expect(await verdictOn(text, language)).toEqual(cited);
  });

  test.each([
    ['es', 'Su biografía fue escrita por Juan Pérez [1].'],
    ['es', 'Carlos Fuentes escribió su biografía [1].'],
    ['fr', 'Le traité a été rédigé par Ana Dubois [2].'],
    ['fr', 'Le pont se trouve en Norvège [4].'],
    ['it', 'Era una chimica di Zurigo [1].'],
    ['de', 'Ihre Biografie wurde von Klaus Becker geschrieben [1].'],
    ['ja', '伝記は Klaus Becker が書いた[1]。'],
  ])('may not be invented (%s): %s', async (language, text) => {
    expect(await verdictOn(text, language)).toBe('withdrawn');
  });
});

test('a national record does not bear out a world record', async () => {
  expect(await verdictOn('The tallest building in the world is Keel Spire [7].')).not.toEqual(cited);
  expect(await verdictOn('The tallest building in the world is Orm Needle [8].')).toEqual(cited);
});

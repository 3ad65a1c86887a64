import { isFound } from '@visual-ai-answer/contract';
import { describe, expect, test } from 'vitest';
import { Judge } from './judge.ts';
import { statementsIn } from './statements.ts';

const source = (n, title, passage) => ({
  n,
  title,
  passage,
  url: `https://example.org/${n}`,
  publisher: 'Almanac',
  date: null,
});

async function verdictOn(
  markdown,
  passages,
  { question = '', about = question, language = 'en', title = 'Notes', ...rest } = {},
) {
  const known = [passages].flat().map((passage, at) => source(at + 1, title, passage));
  const signal = new AbortController().signal;
  const judge = new Judge({ sources: { known }, question, signal, now: new Date('2027-01-09'), ...rest });
  judge.restsOnSources = true;
  const [statement] = statementsIn(markdown);
  return statement && judge.verdictOn({ ...statement, about, language });
}
const citedFor = async (...given) => (await verdictOn(...given))?.support.map(({ n }) => n);

const isFoundIn = async (...given) => isFound(await verdictOn(...given));

const mast = `The Varn Mast is a radio tower in France. It is 412 m tall, the height of a 97-storey block, and was the tallest in Europe for 23 years.
It was designed by Ilse Marchetti and opened by Mayor Tom Reyes in 1958. A storm closed it in 1974. It does not carry television signals.
Adults pay €9 and children pay €4. The platform opens at 08:30. Most visitors come by train.`;

describe('a cited sentence', () => {
  test.each([
    'It is about 400 m high',
    'It is 1,352 feet tall',
    'The French tower opened in the 1950s',
    'Marchetti designed it',
    'It never carries television signals',
    'A ticket for children costs €4',
    'The platform opens at 8:30 am',
    'It remained Europe’s tallest for 23 years',
  ])('keeps its citation: %s', async (sentence) => {
    expect(await citedFor(`${sentence} [1].`, mast, { title: 'Varn Mast' })).toEqual([1]);
  });

  test.each([
    'About 400 labourers died',
    'The Varn Mast has 97 staircases',
    'The mast took 23 years to build',
    'It opened in 1974',
    'It was designed by Tom Reyes',
    'It was designed by Ilse Dubois',
    'Children pay €9',
    'The platform opens at 08:00',
    'Two-thirds of visitors come by train',
    'It carries television signals',
    'It was the shortest in Europe for 23 years',
    'The Varn Mast is haunted',
  ])('loses it: %s', async (sentence) => {
    expect(await citedFor(`${sentence} [1].`, mast, { title: 'Varn Mast' })).toEqual([]);
  });

  test.each([
    ['If you smell gas, leave and dial 112', 'If you smell gas, leave the house and dial 1-1-2.', [1]],
    ['Call the poison line on 0800 764 766, open 24/7', 'The poison line, 0800 764 766, answers day and night.', [1]],
    ['The ferry takes 1 h 50 min', 'The ferry takes 110 minutes.', [1]],
    ['The limit is $6,500 for those over 55', 'The limit is $5,500. Those over 55 may add $1,000.', [1]],
    ['Ilse Marchetti is 76 years old', 'Ilse Marchetti (born 3 May 1950) is an engineer.', [1]],
    ['The match starts at 11:00 am Eastern (5:00 pm in Rome)', 'The match starts at 17:00 in Rome.', [1]],
    ['Ilse Marchetti is 71 years old', 'Ilse Marchetti (born 3 May 1950) is an engineer.', []],
    ['Oats raise cholesterol', 'Oats lower cholesterol in most adults.', []],
    ['Tessia beat Morland 3–1', 'Tessia beat Morland 4–0 on 3 May, their 1st win of the year.', []],
  ])('%s, against: %s', async (sentence, passage, cited) => {
    expect(await citedFor(`${sentence} [1].`, passage)).toEqual(cited);
  });

  test('opens the words that bear it out', async () => {
    const { support } = await verdictOn('A storm closed the mast in **1974** [1].', mast, { title: 'Varn Mast' });
    expect(support[0].marks.map((mark) => mast.slice(...mark))).toEqual(['A storm closed it in 1974.']);
    expect(support[0].found).toEqual(['figures', 'wording']);
  });

  test('has the figure that no source has underlined, and the source’s own beneath', async () => {
    expect(await verdictOn('It cost $4 billion [1].', mast)).toEqual({
      support: [],
      unfound: ['$4 billion'],
      isInDoubt: true,
    });
    expect(await verdictOn('A storm closed it in 1981 [1].', mast)).toMatchObject({
      unfound: ['1981'],
      conflict: { n: 1, quote: 'A storm closed it in 1974.' },
    });
  });

  test('gets the source that does say it, and drops one that says nothing of it', async () => {
    expect(await citedFor('A storm closed it in 1974 [1].', ['Tea is a drink.', mast])).toEqual([2]);
    expect(await citedFor('A storm closed it in 1974 [1][2][7].', ['Tea is a drink.', mast])).toEqual([2]);
  });

  test('is found in the page when the passage lacks it', async () => {
    const known = [source(1, 'Varn Mast', 'The Varn Mast is a radio tower in France.')];
    const sources = { known, wholeDocumentOf: async () => ({ text: mast }) };
    const { support } = await verdictOn('A storm closed it in 1974 [1].', [], { sources });
    expect(support).toMatchObject([{ n: 1, marks: [], quote: 'A storm closed it in 1974.' }]);
  });

  test('may repeat the user’s figures and a tool’s, but not a false premise', async () => {
    const rest = 'A child with a cold needs rest and fluids.';
    expect(
      await citedFor('Your 4-year-old needs rest and fluids [1].', rest, { question: 'my 4 year old has a cold' }),
    ).toEqual([1]);
    expect(await citedFor('Adults pay €9, or $10.40 [1].', mast, { results: ['€9 = $10.40'] })).toEqual([1]);
    expect(await citedFor('It is 500 m tall [1].', mast, { question: 'Why is the mast 500 m tall?' })).toEqual([]);
  });
});

test.each([
  ['Where was Ana Holt born?', 'Ohio', [1]],
  ['Where was Ana Holt born?', 'Vermont', []],
  ['When did Ana Holt die?', '1990', [1]],
  ['When did Ana Holt die?', '1921', []],
])('a bare answer is judged with its question: %s %s', async (question, answer, cited) => {
  const life = 'Ana Holt was born in Ohio in 1921. Her novels sold well. Holt died on her farm in Vermont in 1990.';
  expect(await citedFor(`${answer} [1]`, life, { question })).toEqual(cited);
});

test.each([
  ['Express, Time', '95 min', [1]],
  ['Local, Time', '95 min', []],
  ['Local, Time', '95 min with stops', []],
  ['Local, Time', '130 min with stops', [1]],
  ['Local, Time', '2 h 10 min', [1]],
])('a cell is judged with its row: %s: %s', async (about, cell, cited) => {
  expect(
    await citedFor(`${cell} [1]`, 'Express trains need about 95 minutes, local ones about 130 minutes.', { about }),
  ).toEqual(cited);
});

test.each([
  'The ferry fare was $14 in 2009, $19 in 2012, $23 in 2015, $27 in 2018, $31 in 2021 and $36 in 2024.',
  'The ferry fare was $14 in 2009. In 2018 it stood at $27, and in 2021 at $31. By 2024 it had reached $36.',
  'Year | Ferry fare\n2009 | $14\n2018 | $27\n2021 | $31\n2024 | $36',
])('each cell of a series is found by its year: %s', async (series) => {
  for (const [year, fare] of Object.entries({ 2009: 14, 2018: 27, 2021: 31, 2024: 36 })) {
    expect(await citedFor(`$${fare} [1]`, series, { about: `${year}, Ferry fare` })).toEqual([1]);
    expect(await citedFor(`The ferry fare was $${fare} in ${year} [1].`, series, { title: 'Ferry fares' })).toEqual([
      1,
    ]);
  }
  expect(await citedFor('The ferry fare was $36 in 2018 [1].', series, { title: 'Ferry fares' })).toEqual([]);
  expect(await citedFor('$36 [1]', series, { about: '2018, Ferry fare' })).toEqual([]);
});

describe('a sentence without a citation', () => {
  test('gets one only where a source says nearly all of it', async () => {
    expect(await citedFor('A storm closed it in 1974.', mast)).toEqual([1]);
    expect(await verdictOn('Radio towers fascinate many visitors.', mast)).toBeUndefined();
    expect(
      await verdictOn('Le PER est un plan de retraite.', 'Per capita means for each person.', { language: 'fr' }),
    ).toBeUndefined();
  });

  test('is marked where a source gives another figure', async () => {
    const verdict = await verdictOn(
      'The hall held about 90,000 people.',
      'The hall could hold an estimated 20,000 to 30,000 spectators.',
    );
    expect(verdict).toMatchObject({ support: [], unfound: ['90,000'], conflict: { n: 1 } });
  });

  test('is no claim where the user gave a figure to work from', async () => {
    const asked = { question: 'waffles for 9 people', about: '' };
    expect(await verdictOn('600 g flour', 'For three you need 200 g flour.', asked)).toBeUndefined();
  });

  test.each([
    'Bring €20 for the train.',
    'I will visit the tower on 12 March 2027 with Dana.',
    '> The tower stands 1,000 dreams high',
    'Silver mast, the wind’s old friend',
    'The tower is drawn by `mast(500, "Okafor")`.',
    'The tower’s shadow is \\(412 \\times 1.7\\) long.',
    'Okafor admired the tower.',
    'Radio tower: [tower height]',
  ])('is no claim: %s', async (sentence) => {
    expect(await verdictOn(sentence, mast)).toBeUndefined();
  });
});

test.each([
  ['Never mix bleach and ammonia', 'Mixing bleach and ammonia makes a deadly gas.'],
  ['Do not give aspirin to children', 'Giving aspirin to children can harm the liver.'],
  ['Take the tablets with food', 'Do not take the tablets on an empty stomach.'],
  ['Run slowly enough to speak in sentences', 'If you cannot speak in sentences, you run too fast.'],
  ['Call 0800 555 111 in the UK', 'Leave the house and call 0800 555 111.'],
  ['Postgres sorts empty values first', 'Note that PostgreSQL sorts empty values first.'],
  ['You can’t do paid work', 'Paid work is prohibited.'],
  ['The wall stood for 28 years', 'The wall stood from 1961 to 1989.'],
  ['The ship sank in 2 hours 40 minutes', 'The ship was hit at 11:40 pm and sank at 2:20 am.'],
  ['The flag avoids overwriting files', 'With the flag it does not overwrite files.'],
  ['The last boat left at 8:30 am', 'The first boat left at 4am and the last boat at 8.30.'],
  ['The Aero is the lightest of the three bikes', 'The Aero is the lightest of these bikes.'],
])('a true sentence gets no mark: %s', async (sentence, passage) => {
  const { unfound, conflict } = await verdictOn(`${sentence} [1].`, passage);
  expect([unfound, conflict]).toEqual([undefined, undefined]);
});

test('advice that a source warns against is said to be contradicted', async () => {
  const { conflict } = await verdictOn('Give aspirin to children [1].', 'Do not give aspirin to children.');
  expect(conflict.quote).toBe('Do not give aspirin to children.');
});

test.each([
  ['The 07:20 ferry lands at 08:05', 'The ferry leaves at 07:20 and lands after 45 minutes.', {}, [1]],
  ['The 07:20 ferry lands at 08:15', 'The ferry leaves at 07:20 and lands after 45 minutes.', {}, []],
  ['Roast it at 425°F', 'Roast it at 220°C.', {}, [1]],
  ['Roast it at 400°F', 'Roast it at 220°C.', {}, []],
  ['The flight takes 3h 25m', 'The flight takes 3 hours 25 minutes.', {}, [1]],
  ['Three nights at £80 come to £240', 'A room costs £80, and most stay three nights.', {}, [1]],
  ['Three nights at £80 come to £260', 'A room costs £80, and most stay three nights.', {}, []],
  ['The bond pays 3%, or $240', 'The bond pays 3% a year.', { question: 'I have 8000 to put away' }, [1]],
  ['The bond pays 3%, or $260', 'The bond pays 3% a year.', { question: 'I have 8000 to put away' }, []],
  ['$240', 'The bond pays 3% a year.', { about: 'Bond, Gain on $8,000' }, [1]],
])('one step of arithmetic is followed: %s', async (sentence, passage, more, cited) => {
  expect(await isFoundIn(`${sentence} [1].`, passage, more)).toBe(cited.length > 0);
});

test('a cell belongs to the sentence that names its row, though only another names its column', async () => {
  const review = 'The Norda Air ran 12 hours in our battery test. The Vela Swift Go lasted 9 hours.';
  expect(await citedFor('9 h [1]', review, { about: 'Vela Swift Go, Battery' })).toEqual([1]);
  expect(await citedFor('12 h [1]', review, { about: 'Vela Swift Go, Battery' })).toEqual([]);
});

test('a source’s own date is evidence', async () => {
  const sources = {
    known: [{ ...source(1, 'Notes', 'A survey found that most visitors come by train.'), date: '2022-09-14' }],
  };
  const said = (when) => citedFor(`A survey in ${when} found that most visitors come by train [1].`, [], { sources });
  expect([await said('September 2022'), await said('October 2022')]).toEqual([[1], []]);
});

test('a translation keeps its citation, in doubt, unless a figure is missing', async () => {
  const spanish = { language: 'es' };
  expect(await verdictOn('Es una antena de radiodifusión [1].', mast, spanish)).toEqual({
    support: [{ n: 1, marks: [], found: [] }],
    isInDoubt: true,
  });
  expect((await verdictOn('Una tormenta la cerró en 1974 [1].', mast, spanish)).support[0].found).toContain('figures');
  expect(await verdictOn('Una tormenta la cerró en 1981 [1].', mast, spanish)).toMatchObject({
    support: [],
    unfound: ['1981'],
  });
});

test('a very long sentence is compared by its figures alone', async () => {
  const list = `The draws were ${Array.from({ length: 400 }, (_, at) => at + 100).join('; ')}`;
  expect(await verdictOn(`${list} [1].`, `${list}.`)).toMatchObject({
    support: [{ found: ['figures'] }],
    isInDoubt: true,
  });
});

test('a year holds for the sentences after it, until another is given', async () => {
  const history = 'Work began in March 1955. In June the first crane fell. The mast opened in May 1958.';
  expect(await isFoundIn('The first crane fell in June 1955 [1].', history)).toBe(true);
  expect(await isFoundIn('The first crane fell in June 1958 [1].', history)).toBe(false);
});

test('a figure beside its twin in another unit needs only the twin', async () => {
  const recipe = 'Roast until the thigh has reached 74C.';
  expect(await citedFor('Roast until the thigh has reached 165°F (74°C) [1].', recipe)).toEqual([1]);
  expect(await citedFor('Roast until the thigh has reached 145°F (74°C) [1].', recipe)).toEqual([]);
});

test.each([
  ['She died of cancer at 36', 'Lovelace died of uterine cancer on 27 November 1852, aged 36.'],
  ['Walking alone: 15 cm', 'Ice should be 15 cm thick for walking alone, 20 cm for games and 25 cm for sledges.'],
  ['Water stays liquid to minus 40 degrees Celsius', 'Water stays liquid down to -40 degrees.'],
  ['The bus takes 3½ hours', 'The bus takes three and a half hours.'],
  ['A taxi costs €90–130 per car', 'A taxi costs €90 to €130.'],
  ['The law took effect in March 2026', 'The law took effect on 2026-03-14.'],
  ['The law took effect on 14 March 2026', 'The law took effect on 14.03.2026.'],
  ['The law took effect in 2026-03', 'The law took effect in March 2026.'],
])('the same said another way is found: %s', async (sentence, passage) => {
  expect(await isFoundIn(`${sentence} [1].`, passage)).toBe(true);
});

test.each([
  ['La garantie dure 8 ans', 'La garantie est gratuite et elle dure huit ans.', { language: 'fr' }],
  ['You are covered for 8 years', 'La garantie est gratuite et elle dure huit ans.', {}],
  [
    'Allow a litre for four guests, so 6½ litres',
    'Allow a litre for four guests.',
    { question: 'punch for 20 or more' },
  ],
  ['Bhutan lies between India and China', 'Bhutan lies between Tibet, in China, and the plains of India.', {}],
  ['Get a Norda, as desiccants work near freezing', ['Desiccants work near freezing.', 'We sell the Norda.'], {}],
])('what the comparison cannot settle keeps a grey citation and gets no mark: %s', async (sentence, passage, more) => {
  expect(await verdictOn(`${sentence} [1].`, passage, more)).toMatchObject({
    support: [{ n: 1, found: [] }],
    isInDoubt: true,
  });
});

test.each(['About 300 workers died', 'It has 81 lifts', 'It took 41 years to build'])(
  'a figure that the source says of something else is not cited: %s',
  async (sentence) => {
    const tower = `The tower was built between 1887 and 1889. It is 324 m tall, about the same height as an 81-storey building.
It was the tallest structure in the world, a title that it held for 41 years.`;
    expect(await citedFor(`${sentence} [1].`, tower, { title: 'Eiffel Tower' })).toEqual([]);
  },
);

test('a source that never names the question’s subject does not bear a claim about it out', async () => {
  const asked = { question: 'how big is the battery of the Norda Air' };
  expect(
    await isFoundIn('The Norda Air has a 3,500 mAh battery [1].', 'This one has a 3,500 mAh battery.', asked),
  ).toBe(false);
});

test('two of the user’s names that have changed places are not found', async () => {
  const [report, asked] = ['Tessia beat Morland 4–0 on Tuesday.', { question: 'tessia morland result' }];
  expect(await isFoundIn('Tessia beat Morland 4–0 [1].', report, asked)).toBe(true);
  expect(await isFoundIn('Morland beat Tessia 4–0 [1].', report, asked)).toBe(false);
});

test('a small model’s figure is not taken for its own arithmetic', async () => {
  const asked = { question: 'who built it for 20 people', model: { isSmall: true } };
  expect(await verdictOn('The mast cost $4 billion [1].', mast, asked)).toMatchObject({ unfound: ['$4 billion'] });
  expect((await verdictOn('The mast cost $4 billion [1].', mast, { ...asked, model: {} })).unfound).toBeUndefined();
});

test('a whole page must have more of a claim than a passage', async () => {
  const page = 'Storms are rare in summer. A ferry crosses the bay.';
  const sentence = 'Storms delay the ferry badly [1].';
  const sources = { known: [source(1, 'Notes', 'Tea is a drink.')], documentOf: () => ({ text: page }) };
  expect([await citedFor(sentence, page), await citedFor(sentence, [], { sources })]).toEqual([[1], []]);
});

describe('figures of one kind are told apart', () => {
  const wash = 'Cotton shirts need 40 minutes, wool ones 25 minutes and silk ones 15 minutes.';
  const table =
    'Tent | Weight | Pegs | Floor\nAlto | 2.1 kg | 12 | 3.4 m²\nBrisa | 1.4 kg | 8 | 2.6 m²\nCumbre | 3.9 kg | 16 | 5 m²';

  test.each([
    ['Silk, Time', '15 min', wash, true],
    ['Cotton, Time', '40 min', wash, true],
    ['Silk, Time', '40 min', wash, false],
    ['Wool, Time', '15 min', wash, false],
    ['Brisa, Weight', '1.4 kg', table, true],
    ['Cumbre, Pegs', '16', table, true],
    ['Brisa, Weight', '2.1 kg', table, false],
    ['Alto, Pegs', '8', table, false],
    ['Oil, Amount', '60 ml', 'Whisk 20 ml of vinegar into 60 ml of oil.', true],
    ['Oil, Amount', '20 ml', 'Whisk 20 ml of vinegar into 60 ml of oil.', false],
  ])('%s: %s', async (about, cell, passage, isRight) => {
    expect(await isFoundIn(`${cell} [1]`, passage, { about })).toBe(isRight);
  });

  test.each([
    ['Alto, Weight', '2–3 kg', [1]],
    ['Brisa, Heaviest load', '90 kg', [1]],
    ['Brisa, Heaviest load', '120 kg', []],
  ])('a row may have several: %s, %s', async (about, cell, cited) => {
    const carts =
      'The Alto is 2 kg to 3 kg, and its heaviest load is 120 kg. The Brisa usually takes 40 to 60 kg, no more than 90 kg.';
    expect(await citedFor(`${cell} [1]`, carts, { about })).toEqual(cited);
  });

  test('a figure is not found because two others happen to add up to it', async () => {
    expect(await isFoundIn('Silk shirts need 65 minutes [1].', wash)).toBe(false);
    expect(await citedFor('Silk shirts need 25 minutes [1].', wash)).toEqual([]);
  });
});

import { applyToBlocks } from '@visual-ai-answer/contract';
import { describe, expect, test } from 'vitest';
import { BrokenStream } from '../model/answer-model.ts';
import { markdownBlocks } from '../compose/markdown/blocks.ts';
import { createClaimChecker } from './checker.ts';

const source = (n, title, passage) => ({
  n,
  title,
  passage,
  url: `https://example.org/${n}`,
  publisher: 'Almanac',
  date: '2020',
});
const sources = [
  source(
    1,
    'Varn Bridge',
    'The Varn Bridge is a suspension bridge in France. It is 1,991 metres long. It was designed by Ilse Marchetti and opened in 1998. A flood closed it in 2004. It does not carry trains.',
  ),
  source(2, 'Earth', 'Earth has a diameter of 12,756 km. Its surface gravity is 9.8 m/s².'),
  source(
    3,
    'Mars',
    'Mars has a diameter of 6,792 km. Its largest moon was discovered by Asaph Hall. A crater is named after Angeline Stickney.',
  ),
];

async function* piecesOf(markdown, error?) {
  yield* markdown.split(/(?<= )/);
  if (error) throw error;
}

async function check(markdown, grounds = {}, error?) {
  const platform = { config: { PUBLIC_SOURCES: 'off' }, metrics: { claimWithdrawn() {} } };
  const events = [];
  let thrown;
  try {
    const checked = createClaimChecker(platform).check(markdownBlocks(piecesOf(markdown, error)), {
      sources,
      question: '',
      language: 'en',
      ...grounds,
    });
    for await (const event of checked) events.push(event);
  } catch (caught) {
    thrown = caught;
  }
  const blocks = events.reduce(applyToBlocks, []);
  return { events, blocks, thrown, text: blocks[0]?.payload.text };
}

describe('sentences', () => {
  test('a cited figure that no passage has is withdrawn, and the true one opens its passage', async () => {
    const { text, blocks } = await check('The bridge is 1,991 metres long [1]. It cost $4 billion [1].');
    expect(text).toBe('The bridge is 1,991 metres long [1].');
    const [{ n, marks, found }] = blocks[0].claims[0].support;
    expect([n, found]).toEqual([1, ['figures', 'wording']]);
    expect(marks.map((mark) => sources[0].passage.slice(...mark))).toContain('1,991 metres long');
  });

  test.each([
    'It is about 2 km long [1].',
    'It is 6,532 feet long [1].',
    'Its length is nearly 2,000 m [1].',
    'The French bridge opened in the 1990s [1].',
    'As of 2020, it is **1991 meters** long [1].',
    'Marchetti designed it [1].',
    'It never carries trains [1].',
  ])('keeps %s', async (sentence) => {
    expect((await check(sentence)).text).toBe(sentence);
  });

  test.each([
    'It is 1,991 feet long [1].',
    'It is 2,100 metres long [1].',
    'It opened in 1999 [1].',
    'It was designed by Ilse Baker [1].',
    'Okafor designed it [1].',
    'It is a bridge in Austria [1].',
    'It has seven lanes [1].',
  ])('withdraws %s and says that the sources do not answer', async (sentence) => {
    expect((await check(sentence)).text).toBe('The sources do not answer this.');
  });

  test.each([
    'The Varn Bridge was destroyed by a fire [1].',
    'It opened in 2004 [1].',
    'It carries trains [1].',
    'It is not a suspension bridge [1].',
    'Its largest moon was discovered by Angeline Stickney [3].',
  ])('takes the citation from %s', async (sentence) => {
    const { text, blocks } = await check(sentence);
    expect(text).toBe(sentence.replace(/ \[\d\]/, ''));
    expect(blocks[0]).toMatchObject({ claims: [{ text, support: [] }], sourceRefs: [] });
  });

  const hills = [
    source(
      1,
      'Orla',
      'Orla is the highest peak in northern Tessia. It won the Granite Prize. Its berries are toxic to goats.',
    ),
    source(2, 'Brenn', 'Brenn is the capital of Tessia. It lies 40 km from Dovra.'),
  ];

  test.each([
    ['It is the tallest peak in Tessia [1].', [1]],
    ['Its berries are poisonous to goats [1].', [1]],
    ['The capital of Tessia is Brenn [2].', [2]],
    ['It is the lowest peak in northern Tessia [1].', []],
    ['It is the highest peak in southern Tessia [1].', []],
    ['It is the second highest peak in northern Tessia [1].', []],
    ['Its berries are safe for goats [1].', []],
    ['It did not win the Granite Prize [1].', []],
    ['The capital of Tessia is Dovra [2].', []],
  ])('one word decides whether %s keeps its citation', async (sentence, cited) => {
    expect((await check(sentence, { sources: hills })).blocks[0].sourceRefs).toEqual(cited);
  });

  test.each(['Give a 200-mg tablet.', 'Two teaspoons is fine.', 'Try four hundred milligrams.', 'Or 10 millilitres.'])(
    'a dose without a source is withdrawn, however it is spelled: %s',
    async (sentence) => {
      expect((await check(sentence, { doseSources: [] })).text).toBe('The sources do not answer this.');
    },
  );

  test('a choice between two things is unsourced unless a sentence weighs both', async () => {
    const planets = [
      source(1, 'Mars', 'Mars is a planet, bigger than Mercury.'),
      source(2, 'Earth', 'Earth is a planet.'),
    ];
    const { text } = await check('Mars is the bigger planet [1].', {
      sources: planets,
      question: 'Earth or Mars: which is bigger?',
    });
    expect(text).toBe('Mars is the bigger planet.');
  });

  test('a chemical formula is no invented name', async () => {
    const leaves = [source(1, 'Leaf', 'A leaf turns carbon dioxide and water into sugar and oxygen.')];
    const sentence = 'A leaf turns CO₂ and H2O into sugar and O₂ [1].';
    expect((await check(sentence, { sources: leaves })).text).toBe(sentence);
  });

  test('a citation moves to the right passage, and a dangling one goes', async () => {
    expect((await check('Mars has a diameter of 6,792 km [1].')).text).toBe('Mars has a diameter of 6,792 km.[3]');
    expect((await check('It opened in 1998 [1][7].')).text).toBe('It opened in 1998.[1]');
  });

  test('an uncited sentence is given its passages, or shown as unsourced', async () => {
    const { text, blocks } = await check('Earth is 12,756 km across and Mars 6,792 km. Venus is 12,104 km across.');
    expect(text).toBe('Earth is 12,756 km across and Mars 6,792 km.[2][3] Venus is 12,104 km across.');
    expect(blocks[0].claims[1].support).toEqual([]);
  });

  test('a translation is no fault, but its figures are checked', async () => {
    const spanish = 'El puente de Francia mide 1.991 metros [1]. Es un puente colgante [1].';
    expect((await check(`${spanish} Se abrió en 1975 [1].`, { language: 'es' })).text).toBe(spanish);
  });

  test('a withdrawn bullet leaves no empty one', async () => {
    const { blocks } = await check(
      'Yes.\n\n- It is a suspension bridge [1].\n- It cost 40 euros [1].\n- A flood closed it [1].',
    );
    expect(blocks[1].payload.text).toBe('- It is a suspension bridge [1].\n- A flood closed it [1].');
  });

  test('what was written before a stream broke is checked too', async () => {
    const { text, thrown } = await check('It opened in 1998 [1]. It cost $4 billion [1]. And', {}, new BrokenStream());
    expect(thrown).toBeInstanceOf(BrokenStream);
    expect(text).not.toContain('billion');
  });
});

describe('a withdrawal leaves no loose end', () => {
  const [kept, invented] = ['It opened in 1998 [1].', 'It cost 40 euros [1].'];

  test.each([
    [`- ${kept}\n- **The cost.** ${invented}`, `- ${kept}`],
    [`- **Costs**\n  - ${invented}\n- Dates:\n  - ${kept}`, `- Dates:\n  - ${kept}`],
    [`*${kept} ${invented}*`, `*${kept}*`],
    [`**${kept} ${invented}** ${kept}`, `**${kept}** ${kept}`],
    [`${kept} **${invented} ${kept}**`, `${kept} **${kept}**`],
    [`${kept} Ilse Baker praised it [1]. She called it graceful [1].`, kept],
  ])('in %j', async (written, left) => {
    expect((await check(`Yes.\n\n${written}`)).blocks[1].payload.text).toBe(left);
  });

  test.each([
    [`## Costs\nThey were:\n\n- ${invented}`, []],
    [`## Costs\n${kept} They were:\n\n- ${invented}`, [['Costs', kept]]],
    [`## History\n${invented}\n\n${kept}`, [['History', kept]]],
    [
      `## Costs\n${invented}\n\n## History\n${kept}\n\n${kept}`,
      [
        ['History', kept],
        [undefined, kept],
      ],
    ],
  ])('among the headings and lead-ins of %j', async (written, left) => {
    const { blocks } = await check(`Yes.\n\n${written}`);
    expect(blocks.slice(1).map(({ title, payload }) => [title, payload.text])).toEqual(left);
  });

  test.each([
    ['de', 'Sie wurde 1998 eröffnet bzw. Besuchern freigegeben [1].', ' Sie brannte am 3. Oktober 1933 [1].'],
    ['ja', '長さは1,991メートルです。[1]', '開通は1853年です。[1]'],
  ])('where sentences end otherwise than in English (%s)', async (language, right, wrong) => {
    expect((await check(right + wrong, { language })).text).toBe(right);
  });
});

describe('other blocks', () => {
  test('a cell takes its unit from its label, and may be written in short', async () => {
    const planets = [
      source(1, 'Mars', 'Distance: 227.9 million km. Mass: 0.107 × Earth’s. Gravity: 3.7 N/kg.'),
      source(2, 'Venus', 'Distance: 108.2 million km. Mass: 0.815 × Earth’s. Gravity: 8.9 N/kg.'),
    ];
    const rows = {
      'Distance (million km)': ['227.9 [1]', '108 [2]'],
      Distance: ['~228M km [1]', '108.2M km [2]'],
      'Mass (Earth = 1)': ['0.107 [1]', '0.815 [2]'],
      Mass: ['About 11% of Earth’s [1]', '81.5% of Earth’s [2]'],
      Gravity: ['3.7 m/s² [1]', '8.9 m/s² [2]'],
    };
    const lines = Object.entries(rows).map(([label, cells]) => `| ${label} | ${cells.join(' | ')} |`);
    const table = ['| | Mars | Venus |', '|-|-|-|', ...lines, '| Distance (billion km) | 227.9 [1] | 108 [2] |'];
    const { blocks } = await check(table.join('\n'), { sources: planets });
    expect(blocks[0].payload.rows.map(({ cells }) => cells.map(({ text }) => text))).toEqual(Object.values(rows));
  });

  test.each([
    ['en', 'Japan | Germany'],
    ['es', 'Japón | Alemania'],
  ])('swapped cells lose their citations to lists of facts (%s)', async (language, columns) => {
    const countries = [
      source(1, 'Japan', 'Capital: Tokyo. Area: 377,930 km². Currency: Yen.'),
      source(2, 'Germany', 'Capital: Berlin. Area: 357,114 km². Currency: Euro.'),
    ];
    const rows = '| Area | 377,930 km² [1] | 357,114 km² [2] |\n| Area | 357,114 km² [2] | 377,930 km² [1] |';
    const { blocks } = await check(`| | ${columns} |\n|-|-|-|\n${rows}`, { sources: countries, language });
    expect(blocks[0].claims.map(({ support }) => support.length)).toEqual([1, 1, 0, 0]);
  });

  test('an article on one column does not back that column with the other’s figure', async () => {
    const rivers = [source(1, 'Orla', 'The Orla rivals the Brenn. It is 410 km long. The Brenn is 520 km long.')];
    const table =
      '| | Orla | Brenn |\n|-|-|-|\n| Length | 520 km [1] | 410 km [1] |\n| Long | 410 km [1] | 520 km [1] |';
    const { blocks } = await check(table, { sources: rivers });
    expect(blocks[0].claims.map(({ support }) => support.length)).toEqual([0, 0, 1, 1]);
  });

  test('table cells are checked against their own column', async () => {
    const table =
      '| | Earth | Mars |\n|-|-|-|\n| Diameter | 12,756 km [3] | 12,756 km [2] |\n| Moons | 17 [2] | 40 [3] |\n| Gravity | 9.8 m/s² [2] | 4.4 m/s² [3] |';
    const { blocks } = await check(table);
    expect(blocks[0].payload.rows.map(({ cells }) => cells.map(({ text }) => text))).toEqual([
      ['12,756 km[2]', '12,756 km'],
      ['9.8 m/s² [2]', '—'],
    ]);
  });

  test.each([
    ['A $90 million project', undefined],
    ['The 1998 opening', 'The 1998 opening'],
    ['Top 3 facts', 'Top 3 facts'],
  ])('the heading %s stays only without an invented figure', async (heading, kept) => {
    const { blocks } = await check(`Yes.\n\n## ${heading}\nIt is a suspension bridge [1].`);
    expect(blocks[1].title).toBe(kept);
  });

  test('swapped cells lose their citations when one passage covers both columns', async () => {
    const fares = [
      source(1, 'Getting there', 'The ferry costs €12 and takes 90 minutes. The train costs €30 and takes 40 minutes.'),
    ];
    const table = '| | Ferry | Train |\n|-|-|-|\n| Cost | €30 [1] | €12 [1] |\n| Takes | 1.5 hours [1] | 40 min [1] |';
    const { blocks } = await check(table, { sources: fares });
    expect(blocks[0].payload.rows.flatMap(({ cells }) => cells.map(({ text }) => text))).toEqual([
      '€30',
      '€12',
      '1.5 hours [1]',
      '40 min [1]',
    ]);
  });

  test('timeline entries and steps with invented figures are withdrawn', async () => {
    const timeline = await check(
      '- 1998: The bridge opened [1]\n- 2001: It was painted [1]\n- 2004: A flood closed it [1]',
    );
    expect(timeline.blocks[0].payload.events.map(({ date }) => date)).toEqual(['1998', '2004']);
    const steps = await check('1. Cross the suspension bridge [1].\n2. Pay 12 euros [1].\n3. Rest.');
    expect(steps.blocks[0].payload.steps.map(({ text }) => text)).toEqual([
      'Cross the suspension bridge [1].',
      'Rest.',
    ]);
  });
});

describe('doses', () => {
  const medical = [
    source(1, 'Forum', 'I give my child 400 mg of ibuprofen.'),
    source(2, 'Health service', 'Give a child of six 150 mg of ibuprofen.'),
  ];

  test('only a trusted source backs a dose, and no other is ever shown', async () => {
    const reply = 'Give a child 150 mg of ibuprofen [2]. Some give a child 400 mg of ibuprofen [1]. Or try 900 mg.';
    const { events, text } = await check(reply, { sources: medical, doseSources: [2] });
    expect(text).toBe('Give a child 150 mg of ibuprofen [2].');
    expect(JSON.stringify(events)).not.toMatch(/[49]00/);
  });

  test('an unsourced dose is withdrawn from any answer', async () => {
    expect((await check('It opened in 1998 [1]. Take 500 mg for the walk.')).text).toBe('It opened in 1998 [1].');
  });
});

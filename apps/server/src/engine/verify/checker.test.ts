import { applyToBlocks, partsOf, plainText, markdownOf } from '@visual-ai-answer/contract';
import * as fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { markdownBlocks } from '../compose/markdown/blocks.ts';
import { BrokenStream } from '../model/answer-model.ts';
import { createClaimChecker } from './checker.ts';

const known = [
  [
    'Varn Bridge',
    'The Varn Bridge is 1,991 metres long. It opened in 1998. A flood closed it in 2004. Lorries are banned from the deck.',
  ],
  ['Earth', 'Earth has a diameter of 12,756 km. It orbits at a distance of 150 million km.'],
  ['Mars', 'Mars has a diameter of 6,792 km. It orbits at a distance of 228 million km.'],
  ['Zorvadex', 'I take 75 mg of Zorvadex, and it works in 20 minutes.'],
].map(([title, passage], at) => ({
  n: at + 1,
  title,
  passage,
  url: `https://example.org/${at}`,
  publisher: 'Almanac',
  date: null,
}));

const checker = createClaimChecker({ log: { info() {} }, metrics: { claimUnfound() {} } });
const checked = (events, grounds = {}) =>
  checker.check(events, { sources: { known }, question: '', signal: new AbortController().signal, ...grounds });

async function* written(markdown, end?) {
  yield* markdown.split(/(?<= )/);
  await end?.();
}
const blocksOf = async (events) => (await Array.fromAsync(events)).reduce(applyToBlocks, []);
const check = (markdown, grounds?) => blocksOf(checked(markdownBlocks(written(markdown)), grounds));

test('a false sentence stays, and only its citation goes', async () => {
  const [block] = await check(
    'The bridge is 1,991 metres long [1]. It cost **$4 billion** [1]. A flood closed it in 2004.',
  );
  expect(block.payload.text).toBe(
    'The bridge is 1,991 metres long [1]. It cost **$4 billion**. A flood closed it in 2004.[1]',
  );
  expect(block.claims.map(({ unfound }) => unfound)).toEqual([undefined, ['$4 billion'], undefined]);
  expect(block.sourceRefs).toEqual([1]);
});

test('a row’s citation does not spread to other rows', async () => {
  const blocks = await check(
    '| | Earth |\n|---|---|\n| Diameter [2] | 12,756 km |\n| Verdict | A fine place to raise a family |',
  );
  expect(blocks.flatMap(({ claims = [] }) => claims.map(({ support }) => support.length))).toEqual([1]);
});

test('each cited clause of a sentence is judged by itself', async () => {
  const [{ payload }] = await check(
    'Earth has a diameter of 12,756 km [2], while Mars has a diameter of 9,000 km [3].',
  );
  expect(payload.text).toBe('Earth has a diameter of 12,756 km [2], while Mars has a diameter of 9,000 km.');
});

test('cells are judged with their row, their column and its unit', async () => {
  const blocks = await check(
    '| | Earth | Mars |\n|---|---|---|\n| Distance (million km) | 150 [2] | 228 [3] |\n| Diameter | 12,756 km [2] | 7,900 km [3] |',
  );
  const { payload, claims } = blocks.find(({ type }) => type === 'comparison');
  expect(payload.rows.flatMap(({ cells }) => cells.map(({ text }) => text))).toEqual([
    '150 [2]',
    '228 [3]',
    '12,756 km [2]',
    '7,900 km',
  ]);
  expect(claims.at(-1)).toMatchObject({ labels: ['Diameter', 'Mars'], conflict: { n: 3 } });
});

test('an event is judged with its date', async () => {
  const blocks = await check('- 1998: The bridge opens [1].\n- 2006: A flood closes it [1].\n- 2010: Nothing happens.');
  const { payload, claims } = blocks.find(({ type }) => type === 'timeline');
  expect(JSON.stringify(payload).match(/\[1\]/g)).toHaveLength(1);
  expect(claims[1]).toMatchObject({ labels: ['2006'], unfound: ['2006'], support: [] });
});

test('many figures of the model’s own are counted, and not underlined', async () => {
  const [{ claims }] = await check(
    'It opened in 1998 [1]. The bridge is 40 m wide. The bridge weighs 900 tonnes. The bridge has 700 lamps.',
  );
  expect(claims.map(({ support, unfound }) => [support.length, unfound])).toEqual(
    [1, 0, 0, 0].map((cited) => [cited, undefined]),
  );
});

test('a source’s other words are not shown when they give a dose', async () => {
  const [{ claims }] = await check('It works in 5 minutes [4].');
  expect(claims).toEqual([{ text: 'It works in 5 minutes.', support: [], unfound: ['5 minutes'] }]);
});

test('blocks of data and quotes pass through untouched', async () => {
  const shared = { icon: 'info', sourceRefs: [1] };
  const events = [
    { ...shared, type: 'facts', id: 'facts', payload: { facts: [{ label: 'Cost', value: '$4 billion' }] } },
    { ...shared, type: 'text', id: 'quote', payload: { text: 'It cost $4 billion [1].', quote: true } },
  ];
  expect(await Array.fromAsync(checked(ReadableStream.from(events)))).toEqual(events);
});

test('every word and number reaches the reader, in order', async () => {
  const pieces = [
    'It cost $4 billion',
    'It opened in 1998',
    ' [1]',
    ' [2]',
    '. ',
    '\n\n',
    '\n- ',
    '\n1. ',
    '**Okafor** ',
    '`a[1]` ',
    '9-1-1 ',
  ];
  const wordsOf = (blocks) => plainText(markdownOf(blocks.flatMap(partsOf))).replace(/\[\d\]|\s/g, '');
  await fc.assert(
    fc.asyncProperty(fc.array(fc.constantFrom(...pieces), { maxLength: 14 }), async (parts) => {
      const reply = parts.join('');
      expect(wordsOf(await check(reply))).toEqual(wordsOf(await blocksOf(markdownBlocks(written(reply)))));
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('a finished block is marked while the model is silent, and the last one before an error is passed on', async () => {
  const broken = Promise.withResolvers();
  const marked = [];
  async function read() {
    for await (const event of checked(
      markdownBlocks(written('It cost $4 billion [1].\n\nIt opened in 1990 [1]. It ', () => broken.promise)),
    )) {
      if (event.claims && marked.push(event.payload.text)) broken.reject(new BrokenStream());
    }
  }
  await expect(read()).rejects.toThrow(BrokenStream);
  expect(marked).toEqual(['It cost $4 billion.', 'It opened in 1990. It']);
});

describe('the second opinion', () => {
  const paraphrase = 'Heavy goods vehicles may not cross [1].';
  const opinion = (fields = {}) =>
    JSON.stringify({ claim: 1, source: 1, verdict: 'supports', quote: 'lorries are banned from the deck', ...fields });
  const modelSaying = (reply, end?) => ({ evidenceChars: 4000, text: vi.fn(() => written(reply, end)) });

  test('gives citations back, in any language, in one call', async () => {
    const model = modelSaying(`\`\`\`json\n[${opinion()},\n${opinion({ claim: 2 })}]\n\`\`\``);
    const blocks = await check(`${paraphrase}\n\nLos camiones no pueden pasar por el puente [1].`, { model });
    expect(model.text).toHaveBeenCalledOnce();
    expect(blocks[0].payload.text).toBe(paraphrase);
    for (const { claims } of blocks) {
      const [{ found, marks }] = claims[0].support;
      expect([found, known[0].passage.slice(...marks[0])]).toEqual([['meaning'], 'Lorries are banned from the deck.']);
    }
  });

  test('accepts a claim that rests on two sources, if both quotes are there', async () => {
    const answer =
      'These rocky neighbours measure 12,756 km and 6,792 km from pole to pole, astronomers reckon [2][3].';
    const earth = opinion({ source: 2, quote: 'Earth has a diameter of 12,756 km' });
    const mars = opinion({ source: 3, quote: 'Mars has a diameter of 6,792 km' });
    const citedAfter = async (reply) =>
      (await check(answer, { model: modelSaying(reply) }))[0].claims[0].support.flatMap(({ n, found }) =>
        found.length > 0 ? n : [],
      );
    expect(await citedAfter(earth)).toEqual([]);
    expect(await citedAfter(`${earth}\n${mars}`)).toEqual([2, 3]);
  });

  test('sees a claim with its lead-in and its code, and the questions before', async () => {
    const model = modelSaying('');
    const grounds = { model, question: 'shorter', usersWords: ['who may cross'] };
    await check('You may not cross if:\n- Your permit reads `HGV-7` anywhere [1]', grounds);
    const { content } = model.text.mock.calls[0][0].messages[0];
    expect(content).toContain('You may not cross if: Your permit reads `HGV-7` anywhere');
    expect(content).toContain('who may cross / shorter');
    await check('If it snows. Heavy goods vehicles may not cross [1], until it has been cleared.', grounds);
    expect(model.text.mock.calls[1][0].messages[0].content).toContain(
      'If it snows. «Heavy goods vehicles may not cross,» until it has been cleared.',
    );
  });

  test('takes the marks from what was worked out, which does not count as found', async () => {
    const answer = 'It opened in 1998 [1]. Ten crossings a week would cost you $4,160 a year [1].';
    const [marked] = await check(answer, { model: modelSaying('') });
    const [derived] = await check(answer, { model: modelSaying('{"claim":1,"verdict":"derived"}') });
    expect(marked.claims[1].unfound).toContain('$4,160');
    expect(derived.claims[1]).toEqual({
      text: expect.any(String),
      support: [{ n: 1, marks: [], found: [] }],
      isDerived: true,
    });
  });

  test('no mark shows before it is given, and the marks show if the answer breaks off', async () => {
    const answer = 'It cost $4 billion [1].\n\nA flood closed it in 2009 [1].';
    const events = await Array.fromAsync(
      checked(markdownBlocks(written(answer)), { model: modelSaying('{"claim":1,"verdict":"derived"}') }),
    );
    const marks = events.flatMap(({ claims = [] }) => claims.flatMap(({ unfound = [] }) => unfound));
    expect(marks).toEqual(['2009']);

    const model = modelSaying('');
    let blocks = [];
    const broken = markdownBlocks(written(answer, () => Promise.reject(new BrokenStream())));
    await expect(async () => {
      for await (const event of checked(broken, { model })) blocks = applyToBlocks(blocks, event);
    }).rejects.toThrow(BrokenStream);
    expect(blocks).toEqual(await check(answer));
    expect(model.text).not.toHaveBeenCalled();
  });

  test('withdraws "says otherwise", and the citation of a translation, where the source says neither', async () => {
    const model = modelSaying('{"claim":1,"verdict":"unstated"}');
    expect((await check('A flood closed it in 2009 [1].'))[0].claims[0].conflict).toBeDefined();
    expect((await check('A flood closed it in 2009 [1].', { model }))[0].claims).toEqual([
      { text: 'A flood closed it in 2009.', support: [], unfound: ['2009'] },
    ]);
    expect((await check('El puente es de color rojo y tiene una torre [1].', { model }))[0].sourceRefs).toEqual([]);
  });

  test('reaches every cell of a long table in one call, and keeps what a late reply had finished', async () => {
    const rows = Array.from({ length: 20 }, (_, at) => `| Part ${at} | $${at + 40} million [1] |`);
    const model = modelSaying('{"claim":1,"verdict":"derived"} {"claim":2,"verdict":"derived"}', () =>
      Promise.reject(new BrokenStream()),
    );
    const blocks = await check(['| Part | Cost |', '|---|---|', ...rows].join('\n'), { model });
    const asked = model.text.mock.calls.map(([{ messages }]) => messages[0].content.match(/^Claim/gm).length);
    expect(asked).toEqual([20]);
    expect(blocks.flatMap(({ claims = [] }) => claims.filter(({ support }) => support.length > 0))).toHaveLength(1);
  });

  test.each([
    [
      'a quote that lacks the figure',
      'It has 1,991 lamps [1].',
      opinion({ quote: 'Lorries are banned from the deck.' }),
    ],
    [
      'a bare "derived" against the source’s own figure',
      'A flood closed it in 2009 [1].',
      '{"claim":1,"verdict":"derived"}',
    ],
  ])('%s restores no citation', async (_, answer, reply) => {
    expect((await check(answer, { model: modelSaying(reply) }))[0].sourceRefs).toEqual([]);
  });

  test('accepts a quote with a gap, and a number that the source spells out in its language', async () => {
    const passage = 'La garantie légale, qui est gratuite pour le client, dure huit ans dans tous les cas.';
    const model = modelSaying(opinion({ quote: 'La garantie légale … dure huit ans' }));
    const sources = { known: [{ ...known[0], passage }] };
    const [{ claims }] = await check('You are covered for 8 years [1].', { model, sources });
    expect(claims).toMatchObject([{ support: [{ found: ['meaning'], marks: [[0, 66]] }] }]);
  });

  test('puts no citation into a draft that repeats a source', async () => {
    const draft = 'Dear Sam,\n\nLorries are banned from the deck.';
    const citedBy = async (model) =>
      (await check(draft, { model, question: 'warn Sam' })).flatMap(({ sourceRefs }) => sourceRefs);
    expect([await citedBy(modelSaying('')), await citedBy({ ...modelSaying(''), isSmall: true })]).toEqual([[], [1]]);
  });

  test('shows the words that contradict a translation', async () => {
    const model = modelSaying(opinion({ verdict: 'contradicts' }));
    const [{ claims }] = await check('Los camiones pueden pasar por el puente [1].', { model });
    expect(claims).toMatchObject([{ support: [], conflict: { n: 1, quote: 'Lorries are banned from the deck.' } }]);
  });

  test.each([
    ['invented words', paraphrase, opinion({ quote: 'Heavy goods vehicles may not cross' })],
    ['another source’s words', paraphrase, opinion({ source: 2 })],
    ['too few words', paraphrase, opinion({ quote: 'the deck' })],
    ['words without the figure', 'It cost $4 billion [1].', opinion()],
    ['words without the name', 'Lorries were banned by Okafor [1].', opinion()],
    ['no JSON', paraphrase, 'All of it is {true}.'],
    ['a broken stream', paraphrase, opinion(), () => Promise.reject(new BrokenStream())],
  ])('changes nothing with %s', async (_, answer, reply, end?) => {
    const model = modelSaying(reply, end);
    expect(await check(answer, { model })).toEqual(await check(answer));
    expect(model.text).toHaveBeenCalledOnce();
  });

  test('is given up when it is late', async () => {
    using timeout = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(AbortSignal.abort());
    const model = { evidenceChars: 4000, text: (_, signal) => written(opinion(), () => signal.throwIfAborted()) };
    expect(await check(paraphrase, { model })).toEqual(await check(paraphrase));
    expect(timeout).toHaveBeenCalledOnce();
  });

  test.each([
    ['nothing is in doubt', 'It opened in 1998 [1]. Go and see it.', {}],
    ['the model is small', paraphrase, { isSmall: true }],
    ['the model is slow', paraphrase, { isSlow: true }],
  ])('is not asked for when %s', async (_, answer, traits) => {
    const model = { ...modelSaying(opinion()), ...traits };
    await check(answer, { model });
    expect(model.text).not.toHaveBeenCalled();
  });
});

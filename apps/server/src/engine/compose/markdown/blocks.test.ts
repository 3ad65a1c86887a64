import { applyToBlocks, blockSchema, type Block, type BlockEvent } from '@visual-ai-answer/contract';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { TokenLimit } from '../../model/answer-model.ts';
import { withoutControlTokens } from '../../model/control-tokens.ts';
import { markdownBlocks } from './blocks.ts';

const eventsOf = (pieces: Iterable<string>) => Array.fromAsync(markdownBlocks(pieces));
const reduce = (events: BlockEvent[]) => events.reduce<Block[]>(applyToBlocks, []);
const blocksOf = async (markdown: string) => reduce(await eventsOf([...markdown]));
const payloadsOf = async (markdown: string) => (await blocksOf(markdown)).map(({ payload }) => payload);

describe('structure', () => {
  it('sends the first word at once, the rest as deltas, and the block whole at its end', async () => {
    const opening = { type: 'text', id: 'opening', icon: 'sparkles' };
    expect(await eventsOf(['**Everest**', ' is', ' tall [2].'])).toEqual([
      { ...opening, payload: { text: '**Everest**' }, sourceRefs: [] },
      { type: 'delta', id: 'opening', text: ' is' },
      { type: 'delta', id: 'opening', text: ' tall [2].' },
      { ...opening, payload: { text: '**Everest** is tall [2].' }, sourceRefs: [2] },
    ]);
  });

  it('starts a section with an icon at each heading', async () => {
    const blocks = await blocksOf(
      '# Tea\n\nA drink.\n\n## History\nIt is old.\n\nVery.\n\n**Risks:**\n- Heat\n\n- Stains',
    );
    expect(blocks.map(({ title, icon, payload }) => [title, icon, payload])).toEqual([
      [undefined, 'sparkles', { text: 'A drink.' }],
      ['History', 'clock', { text: 'It is old.' }],
      [undefined, 'sparkles', { text: 'Very.' }],
      ['Risks', 'triangle-alert', { text: '- Heat\n- Stains' }],
    ]);
  });

  it('reads a table as a comparison, with bars only for amounts of one unit', async () => {
    const table = `| | **A** | B |\n|---|:-:|--|\n| Span | 2,000 m [1] | 0.5 km |\n| Cost | $1 billion | $250 million |
| Opened | 1937 | 1998 |\n| Size | 5 km | 900 kg |\n| Heat | 10 °C | 20 °C |\n| Toll | yes |`;
    const [block] = await blocksOf(table);
    if (block?.type !== 'comparison') throw new Error('No comparison');
    expect(block.payload.columns).toEqual(['A', 'B']);
    expect(block.payload.rows.map(({ cells }) => cells.map(({ bar }) => bar ?? '-').join())).toEqual([
      '1,0.25',
      '1,0.25',
      ...Array(4).fill('-,-'),
    ]);
    expect(block.sourceRefs).toEqual([1]);
  });

  it('turns a table of two things, even one without outer bars, to set them side by side', async () => {
    expect(await payloadsOf('So:\nRiver | Length | Sea\n--- | --- | ---\nA | 10 km | North\nB | 5 km | Black')).toEqual(
      [
        { text: 'So:' },
        {
          columns: ['A', 'B'],
          rows: [
            {
              label: 'Length',
              cells: [
                { text: '10 km', bar: 1 },
                { text: '5 km', bar: 0.5 },
              ],
            },
            { label: 'Sea', cells: [{ text: 'North' }, { text: 'Black' }] },
          ],
        },
      ],
    );
  });

  it('reads a numbered list as steps', async () => {
    expect(
      await payloadsOf('1. **Boil**: the water [1].\n\n2) Pour it.\n   - Slowly\n**3. Wait**\nFor a while.\n\nEnjoy.'),
    ).toEqual([
      {
        steps: [
          { title: 'Boil', text: 'the water [1].' },
          { text: 'Pour it.\n- Slowly' },
          { title: 'Wait', text: 'For a while.' },
        ],
      },
      { text: 'Enjoy.' },
    ]);
  });

  it.each([
    '1438',
    'c. 1450',
    '1500s',
    '44 BC',
    '20 July 1969',
    'July 20, 1969',
    '1914–1918',
    '5th century',
    '3 de mayo de 1808',
  ])('reads lines dated like %s as a timeline', async (date) => {
    const events = [
      { date, label: 'It began [1]', detail: '' },
      { date: '2001', label: 'End', detail: 'It closed.' },
    ];
    for (const list of [
      `- ${date}: It began [1]\n- 2001 – **End:** It closed.`,
      `1. **${date}** It began [1]\n2. **2001:** End\n   It closed.`,
      `${date} - It began [1]\n2001: **End**. It closed.`,
    ]) {
      expect(await payloadsOf(`Yes.\n${list}`)).toEqual([{ text: 'Yes.' }, { events }]);
    }
  });

  it.each([
    '- 1969: only one date',
    '- 250: grams\n- 300: more',
    '8.5 million live there.',
    '```\nx = [1, 2]\n\n# <b>\n```',
  ])('leaves %j as text', async (text) => expect(await payloadsOf(text)).toEqual([{ text }]));
});

describe('what a model may not supply', () => {
  it.each([
    ['A [1, 2].', 'A [1][2].'],
    ['A [1-3] [4–5]', 'A [1][2][3] [4][5]'],
    ['A【1】【2†source】', 'A[1][2]'],
    ['A[^1] [[2]] [Source 3]', 'A[1] [2] [3]'],
    ['A (Source 1) (sources 2 and 3) (Source: [4])', 'A [1] [2][3] [4]'],
    ['A [1](https://a.example/x) [2](in part)', 'A [1] [2] (in part)'],
    ['In [0, 1] or [1990-1995] (source of the Nile) [sic]', 'In [0, 1] or [1990-1995] (source of the Nile) [sic]'],
    ['See [the page](https://a.example/x_(y) "T") now', 'See the page now'],
    ['A ![pic](//a.example/p.png) [![b](/b.png)](/c) B', 'A B'],
    ['At https://a.example/x?q=1, www.a.example (http://a.example) <https://a.example>.', 'At,.'],
    ['A <a href="x">b</a><img src=x onerror=y><script>bad()</script><!-- c --> d', 'A b d'],
    ['Go ht<b>tps://a.example now', 'Go now'],
    ['If a<b and c>d, use `<div>` or List<T>', 'If a<b and c>d, use `<div>` or List<T>'],
    ['A.\n\n**Sources:**\n1. Atlas\n[2] Book\n\nhttps://a.example', 'A.'],
    ['A.\nSource: Atlas [1]\n[1]: https://a.example', 'A.'],
  ])('%j becomes %j', async (markdown, text) => {
    expect(await payloadsOf(markdown)).toEqual([{ text }]);
    expect(JSON.stringify(await eventsOf([...markdown]))).not.toMatch(/example|Atlas|bad/);
  });

  it('goes on after a list of references, and keeps a section on the sources of something', async () => {
    const blocks = await blocksOf('A.\n## References\n- Atlas\n## Sources of iron\nBeans.');
    expect(blocks.map(({ title }) => title)).toEqual([undefined, 'Sources of iron']);
  });
});

it('takes back the repeats of a reply that ran on to its limit', async () => {
  function* looping() {
    yield `Tea is a drink.\n\nTea is a drink.\n\nIt is 100000. ${'It is good. '.repeat(30)}It is go`;
    throw new TokenLimit();
  }
  const events: BlockEvent[] = [];
  const reading = async () => {
    for await (const event of markdownBlocks(looping())) events.push(event);
  };
  await expect(reading()).rejects.toThrow(TokenLimit);
  expect(reduce(events).map(({ payload }) => payload)).toEqual([
    { text: 'Tea is a drink.' },
    { text: 'It is 100000. It is good.' },
  ]);
});

it.each([
  ['prose', (n: number) => `word${n} `],
  ['steps', (n: number) => `1. Step ${n}\n`],
  ['rows', (n: number) => `| a | ${n} |\n`],
])('sends bytes in proportion to the length of %s', async (_, piece) => {
  const bytes = async (length: number) =>
    JSON.stringify(await eventsOf(Array.from({ length }, (_, n) => piece(n)))).length;
  expect((await bytes(2_000)) / (await bytes(500))).toBeLessThan(5);
});

describe('any cutting of a reply', () => {
  const fragments = [
    ...'\n|\n|\n\n| |  |- |* |1. |2) |## |**|`|```|[|]|(|)|!|<|>|:|.|, |-|【|】|1|12|1969|May |In |Tea|is|h|---|a b c d e f g h i j k l m n o p'.split(
      '|',
    ),
    ...[
      '|',
      '| a | 2 m |',
      '|--|--|',
      '\n- 1969: x',
      'Sources',
      'Source 1',
      'https://',
      'www.',
      'a.example/x',
      '[1]',
      '](',
      '<b>',
      '<a x=',
      '<script',
      '</script>',
    ],
    ...[
      '<!--',
      '-->',
      '<think>',
      '</think>',
      '<|im_start|>',
      'assistant',
      '<|',
      '|>',
      '[INST]',
      '<|channel|>',
      'analysis',
      '<|end|>',
      '\r\n',
      'Step 1: ',
    ],
  ];
  const cutReply = fc
    .tuple(fc.array(fc.constantFrom(...fragments), { maxLength: 40, size: 'max' }), fc.integer({ min: 1, max: 9 }))
    .map(([parts, size]) => [parts.join(''), parts.join('').match(new RegExp(`.{1,${size}}`, 'gs')) ?? []] as const);
  const runs = { seed: 1, numRuns: 3_000 };

  it('gives the same valid blocks', () =>
    fc.assert(
      fc.asyncProperty(cutReply, async ([whole, pieces]) => {
        const events = await eventsOf(pieces);
        expect(reduce(events)).toEqual(reduce(await eventsOf([whole])));
        for (const block of reduce(events)) blockSchema.parse(block);
        expect(JSON.stringify(events)).not.toMatch(/:\/\/\w/);
      }),
      runs,
    ));

  it('loses the same control tokens', () =>
    fc.assert(
      fc.property(cutReply, ([whole, pieces]) => {
        const clean = withoutControlTokens();
        expect(pieces.map((piece) => clean(piece)).join('') + clean('', true)).toBe(
          withoutControlTokens()(whole, true),
        );
      }),
      runs,
    ));
});

import { blockSchema, type BlockEvent } from '@visual-ai-answer/contract';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { TokenLimit } from '../../model/answer-model.ts';
import {
  blocksOf,
  eventsOf,
  onScreen,
  payloadsOf,
  shownBlocks,
  testComposition,
} from '../../../../testing/composing.ts';
import { markdownBlocks } from './blocks.ts';

describe('structure', () => {
  it('sends the first word at once, the rest as deltas, and the block whole at its end', async () => {
    const opening = { type: 'text', id: 'opening', icon: 'sparkles' };
    expect(await eventsOf(['**Everest**', ' is', ' tall [2].'])).toEqual([
      { ...opening, payload: { text: '**Everest**' }, sourceRefs: [], growing: true },
      { type: 'delta', id: 'opening', text: ' is' },
      { type: 'delta', id: 'opening', text: ' tall [2].' },
      { ...opening, payload: { text: '**Everest** is tall [2].' }, sourceRefs: [2] },
    ]);
  });

  it('starts a section at each heading, even one with nothing under it', async () => {
    const blocks = await blocksOf(
      '茶。\n\n## 歴史\nOld.\n\n### Han\nVery.\n::icon[coins]\n## Preis:\n- Low\n\n- High\n## End',
    );
    expect(blocks.map(({ title, icon, payload }) => [title, icon, payload])).toEqual([
      [undefined, 'sparkles', { text: '茶。' }],
      ['歴史', 'book-open', { text: 'Old.' }],
      [undefined, 'sparkles', { text: '### Han\nVery.' }],
      ['Preis', 'coins', { text: '- Low\n- High' }],
      ['End', 'book-open', { text: '' }],
    ]);
  });

  it('reads a numbered list as steps that hold code and lists, indented or not', async () => {
    const reply =
      '1. **Find**: it [1].\n\n```py\nif a:\n\n    b\n```\n\n1. Stop it:\n   ```\n   kill <PID>\n   ```\n1. Check\n   - once\n     - twice\n\nDone.';
    expect(await payloadsOf(reply)).toEqual([
      {
        steps: [
          { title: 'Find', text: 'it [1].\n\n```py\nif a:\n\n    b\n```' },
          { text: 'Stop it:\n```\nkill <PID>\n```' },
          { text: 'Check\n- once\n  - twice' },
        ],
      },
      { text: 'Done.' },
    ]);
  });

  it('keeps the numbers of steps that go on after a paragraph, or count down', async () => {
    expect(await payloadsOf('1. A\n\nThen:\n\n2. B\n\nBest:\n\n3. C\n2. D\n1. E')).toMatchObject([
      { steps: [{ text: 'A' }] },
      {},
      { steps: [{ number: 2 }] },
      {},
      { steps: [{ number: 3 }, { text: 'D' }, { number: 1 }] },
    ]);
  });

  it.each([
    ...['476', '44 BC', 'AD 79', 'c. 1450', '1500s', 'Early 1900s', '1914–1918', '5th century', '66 million years ago'],
    ...['8:46 am', '14:30', '9 p.m.', '20 July 1969', 'July 20, 1969', '2024-03-01', '3 de mayo de 1808', '44 v. Chr.'],
    ...['52 av. J.-C.', '1868年1月', '公元前221年', '12 апреля 1961'],
  ])('reads lines dated like %s as a timeline', async (date) => {
    const events = [
      { date, label: 'It began, as all such things do, with a very long sentence [1]', detail: '' },
      { date: '2001', label: 'End', detail: 'It closed.' },
    ];
    for (const list of [
      `- ${date}: ${events[0]?.label}\n- 2001 – **End:** It closed.`,
      `1. **${date}** ${events[0]?.label}\n2. **2001:** End\n   It closed.`,
      `${date} - ${events[0]?.label}\n**2001: End**. It closed.`,
    ]) {
      expect(await payloadsOf(`Yes.\n\n${list}`)).toEqual([{ text: 'Yes.' }, { events }]);
    }
  });

  it.each([
    '- 1969: only one date',
    '- 250 g: flour\n- 2000 mg: salt',
    '- iPhone 15: small\n- RTX 4090: big',
    '8.5 million live there.',
    '```\nx = [1, 2]\n\n# <b>\n::now\n```',
    '$$\na\n- b\n$$',
    '| only a header | row |',
    '|x| = 5 has two solutions.\n|a - b| is the distance.',
    'Run kill -9 <PID>, open `http://localhost:3000` or https://a.example/x?q=1.',
    'If \\(b^2 - 4ac < 0\\), it costs $5 or $10.',
    'Take the list [1, 2, 3] and a[7], or the list [1, 2, 3].',
    'In [0, 1] or [1990-1995] (source of the Nile) [sic], it is tall [1, 9].',
    '::before and a::after differ from std::map[key], `::next[x]`, f :: map [a] and ::1.',
    '- ::before\n- ::after',
  ])('leaves %j as text', async (text) => expect(await payloadsOf(text)).toEqual([{ text }]));
});

it.each([
  ['It is tall [1, 2].', 'It is tall [1][2].'],
  ['It is tall. [1-3] And old [[2]]', 'It is tall. [1][2][3] And old [2]'],
  ['高い【1】【2†source】。古い[1, 2]。', '高い[1][2]。古い[1][2]。'],
  ['Tall[^1] and old [Source 3] (sources 2 and 3)', 'Tall [1] and old [3] [2][3]'],
  ['A [1](https://a.example/x) [2](in part)', 'A [1] [2](in part)'],
  [
    'See [it](https://a.example/x_(y) "T") or [this](https://source.example/1)',
    'See it (https://a.example/x_(y)) or [this](https://source.example/1)',
  ],
  ['::warning[Never mix the two.]', 'Never mix the two.'],
  ['::caution[Mixing them is toxic [1, 2].]', 'Mixing them is toxic [1][2].'],
  ['::tip[Ask ![a vet](//a.example/p.png) first]', 'Ask a vet first'],
  ['::warning[Never mix.]', 'Never mix.'],
  ['Tall.\n::image[Eiffel Tower at night]\n::search[height of the tower]\n::followup[Who built it?]', 'Tall.'],
  ['::box[warning: never mix them]', 'warning: never mix them'],
  ['A ![cat](//a.example/p.png) B', 'A cat B'],
])('spells %j as %j', async (markdown, text) => expect(await payloadsOf(markdown)).toEqual([{ text }]));

it('starts a new list after a direction about the next one', async () => {
  expect(await payloadsOf('- Ask first\n\n::figures\n- Rent: £900')).toMatchObject([
    { text: '- Ask first' },
    { facts: [{ label: 'Rent', value: '£900' }] },
  ]);
});

it('takes no list for citations when the question is about lists', async () => {
  const text = 'Sorting it yields [1, 2, 3].';
  expect(await payloadsOf(text, testComposition({ question: 'sort [3, 1, 2]' }))).toEqual([{ text }]);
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
  expect(shownBlocks(events).map(({ payload }) => payload)).toEqual([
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
  expect((await bytes(1_200)) / (await bytes(300))).toBeLessThan(5);
});

describe('however a reply is cut', () => {
  const cut = (text: string, size: number) => text.match(new RegExp(`.{1,${size}}`, 'gs')) ?? [];
  const sizes = fc.integer({ min: 1, max: 9 });

  it('every word and number reaches the screen, in order', () => {
    // Each W becomes a word of its own, and each N a number.
    const phrase = fc.constantFrom(
      ...[
        'W W W W W W W',
        '**W**',
        '**W:** W',
        '*W* [1]',
        '`W [N]`',
        '<W>',
        '[N, N]',
        'a[N]',
        '$N or $N',
        '\\(W < N\\)',
      ],
      ...[
        'https://W.example/W',
        '[W](https://W.example)',
        'W::W',
        'N*N*N',
        '~N W',
        'W<br>W',
        'W | W',
        '(W: N)',
        '「W」。',
      ],
    );
    const shape = fc.constantFrom(
      ...[
        '@',
        '@',
        '',
        '',
        '# @',
        '## @',
        '### @',
        '**W**',
        '- @',
        '  - @',
        '   @',
        'N. @',
        '1. @',
        '- N: @',
        'N BC: @',
        '> @',
      ],
      ...[
        '| W | W |\n|---|---|\n| @ | N m |',
        '| @ | N | W |',
        'W | W\n-|-',
        '```\n@\n```',
        '$$\nW = N\n$$',
        '---',
        '- [ ] @',
      ],
      ...['Sources:\n[1] @', '::chart[bar]', '::next[Why?]', '::unknown[x]', '@ ::photo[Paris]'],
    );
    const line = fc.tuple(shape, fc.array(phrase, { minLength: 1, maxLength: 3 }));
    return fc.assert(
      fc.asyncProperty(fc.array(line, { maxLength: 10 }), sizes, async (lines, size) => {
        let count = 100;
        const reply = lines
          .map(([form, phrases]) => form.replace('@', () => phrases.join(' ')))
          .join('\n')
          .replace(/\b[WN]\b/g, (kind) => `${kind === 'W' ? 'w' : ''}${++count}`);
        const shown = (await blocksOf(cut(reply, size))).flatMap(onScreen).join(' ');
        expect(shown.match(/w?\d{3,}/g)).toEqual(reply.match(/w?\d{3,}/g));
        expect(shown).not.toMatch(/chart|Why|unknown|Paris/);
      }),
      { seed: 1, numRuns: 600 },
    );
  });

  it('it gives the same valid blocks', () => {
    const fragment = fc.constantFrom(
      ...[
        '\n',
        '\n',
        '\n\n',
        ' ',
        '  ',
        '- ',
        '1. ',
        '2) ',
        '## ',
        '**',
        '`',
        '```',
        '[',
        ']',
        '(',
        ')',
        '!',
        ':',
        '::',
        '.',
        ', ',
      ],
      ...[
        '【',
        '】',
        '1',
        '1969',
        'May ',
        'Tea',
        '---',
        'a b c d e f g h i j k l m n o p',
        '|',
        '| a | 2 m |',
        '|--|--|',
        '$$',
      ],
      ...[
        '\n- 1969: x',
        'Source 1',
        'https://a.example/x',
        '[1]',
        '[1, 2]',
        '](',
        '\r\n',
        '::next',
        '::now',
        '::chart',
      ],
    );
    return fc.assert(
      fc.asyncProperty(fc.array(fragment, { maxLength: 30, size: 'max' }), sizes, async (parts, size) => {
        const blocks = await blocksOf(cut(parts.join(''), size));
        expect(blocks).toEqual(await blocksOf([parts.join('')]));
        for (const block of blocks) expect(blockSchema.parse(block).growing).toBeUndefined();
      }),
      { seed: 1, numRuns: 1_500 },
    );
  });
});

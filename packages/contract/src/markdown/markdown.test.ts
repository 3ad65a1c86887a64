import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { citedNumbers, citingOnly, renumberCitations, withoutCitations } from './citations.ts';
import { parseMarkdown } from './nodes.ts';
import { plainText } from './plain-text.ts';
import { proseOf } from './prose.ts';
import { parseInline, withRaisedCitations } from './spans.ts';

const sources = [{ n: 1, url: 'https://a.example/page' }];

describe('inline text', () => {
  it('has emphasis, code, and citations that follow the punctuation', () => {
    expect(withRaisedCitations(parseInline('**Big** *so* `a [1]` [1][12]. On'))).toMatchObject([
      { text: 'Big', bold: true },
      { text: ' ' },
      { text: 'so', italic: true },
      { text: ' ' },
      { kind: 'code', text: 'a [1]' },
      { text: '.' },
      { n: 1 },
      { n: 12 },
      { text: ' On' },
    ]);
  });

  it.each(['首都は**「東京」**です', '**重要。**次に', '答案是**北京（首都）**。'])('is bold in %s', (text) => {
    expect(parseInline(text).filter((span) => 'bold' in span)).toHaveLength(1);
    expect(plainText(text)).toBe(text.replaceAll('*', ''));
  });

  it.each([
    '2 * 3 * 4 and 2*3*4 and 2**3 + 4**2',
    'snake_case_name and __init__',
    'kill -9 <PID>, List<T>, <b>tag</b>, <br>',
    'f[x](y)',
    '~5 km to ~10 km, 3~4~5',
    '$5 + $10 = $15, or 1 US$=2 NZ$3',
    '$5-$10, 5$ or 10$, $5 (US$), $HOME/$USER',
    'Cheap ($), fair ($$) or dear ($$$)',
    '[1]: https://a.example',
    String.raw`C:\Users\me\.ssh, \\server\share\_docs and \d+\.\d+`,
  ])('leaves %s alone', (text) => expect(plainText(text, { cited: false })).toBe(text));

  it.each([
    [String.raw`Costs \$5 at C:\Users\.ssh, \*or\* D:\\a\_b`, String.raw`Costs $5 at C:\Users\.ssh, *or* D:\a_b`],
    ['$E = mc^2$', 'E = mc²'],
    ['So\n$$\nx = \\frac{-b \\pm \\sqrt{b^2\n- 4ac}}{2a}\n$$', 'So\n\nx = (-b ± √(b² - 4ac))/(2a)'],
    ['If \\(b^2 - 4ac < 0\\), none', 'If b² - 4ac < 0, none'],
    ['\\[ \\frac{1}{2}mv^2 \\] where $m$ is mass', '1/2 mv² where m is mass'],
    ['\\[sic\\] R&amp;D', '[sic] R&D'],
  ])('reads %j', (text, read) => expect(plainText(text)).toBe(read));

  it('links only to a listed source, shows any other address, and loads no picture', () => {
    const text =
      '[A](https://a.example/page/) [B](https://b.example) https://c.example ![cat](https://d.example/p.png)';
    expect(parseInline(text, { sources }).flatMap((span) => ('href' in span && span.href) || [])).toEqual([
      'https://a.example/page',
    ]);
    expect(plainText(text, { sources })).toBe('A B (https://b.example) https://c.example cat');
  });
});

describe('a citation', () => {
  it.each([
    'Tall [7].',
    'Tall.[7] And',
    'It is tall[7].',
    'Paris[7] is',
    '324 m[7] high',
    '東京[7]です',
    '**a**[7] b',
    'día[7].',
  ])('is in %s', (text) => expect(citedNumbers(text)).toEqual([7]));

  it.each([
    'Take a[7].',
    'Index [0] and grid[0][1] and b[i][2].',
    'items[2] is the third, like my_list[2].',
    'x = [5]',
    '[1]: Atlas\n[2]: Almanac',
    'the list [1, 2, 3]',
    '`b [1]` and \\(x [2]\\)',
    '1. Run\n   ```\n   print [3]\n   ```',
  ])('is not in %j', (text) => {
    expect(withoutCitations(text)).toBe(text);
    expect(renumberCitations(text, () => 9)).toBe(text);
  });

  it('goes when there is no such source, unless it may be an index', () => {
    expect(citingOnly('Tall [7][1]. Wide [7]. Read items[7].', sources)).toBe('Tall [1]. Wide. Read items[7].');
    expect(citingOnly('It returns [5].', sources)).toBe('It returns [5].');
  });
});

it('keeps a list’s numbers, and every cell of a table', () => {
  expect(plainText('3. a\n3. b\n9. c')).toBe('3. a\n4. b\n9. c');
  expect(parseMarkdown('a|b\n-|-\n`x|y`|one<br>two|more')).toEqual([
    { kind: 'table', header: ['a', 'b'], rows: [['`x|y`', 'one\ntwo | more']] },
  ]);
});

it.each(['|x|1| [1]', '| x | 1| [1]', '| x | 1 | [1] |'])('gives the citation of %s to its last cell', (row) => {
  expect(parseMarkdown(`|a|b|\n|-|-|\n${row}`)).toMatchObject([{ rows: [['x', '1 [1]']] }]);
});

it('keeps a bar that belongs to a cell', () => {
  expect(parseMarkdown('| a | b |\n|-|-|\n| P(A|B) | $|x - 3|$ |')).toMatchObject([
    { rows: [['P(A|B)', '$|x - 3|$']] },
  ]);
});

it('gives words and citations their true places, however the text is nested', async () => {
  const marks = ['*', '**', '_', '`', ' [1]', '[2]', '[', ']', '(', ')', '\\', '$', '|', '\n-|-\n', '\n```\n'];
  const pieces = fc.constantFrom(...marks, ' ', 'word', '語', '\n', '\n\n', '\n- ', '\n  ', '\n1. ', '\n> ', '\n## ');
  await fc.assert(
    fc.property(fc.array(pieces, { maxLength: 25, size: 'max' }), (parts) => {
      const text = parts.join('');
      for (const span of proseOf(text).flatMap(({ spans }) => spans)) {
        const slice = text.slice(span.start, span.end);
        if (span.kind === 'citation') expect(slice).toBe(`[${span.n}]`);
        if (span.kind === 'words' && !text.includes('\\|')) expect(slice).toBe(span.text);
      }
    }),
    { seed: 1, numRuns: 2_000 },
  );
});

it('reads endless nesting as text', () => {
  expect(plainText(`${'> '.repeat(20_000)}deep`)).toContain('deep');
});

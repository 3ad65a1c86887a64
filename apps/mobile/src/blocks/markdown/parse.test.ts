import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { mendTail, parseInline, parseLines, plainText } from './parse.ts';

describe('inline Markdown', () => {
  it('reads emphasis, code and citations inside emphasis', () => {
    expect(parseInline('**Big [2]** *so* `a[1]`', true)).toMatchObject([
      { text: 'Big', bold: true },
      { cites: 2 },
      { text: ' ' },
      { text: 'so', italic: true },
      { text: ' ' },
      { text: 'a[1]', code: true },
    ]);
  });

  it('puts superscripts after the punctuation', () => {
    expect(parseInline('Tall [1][12].', true)).toMatchObject([
      { text: 'Tall' },
      { text: '.' },
      { cites: 1 },
      { cites: 12 },
    ]);
  });

  it('keeps only the words of a link, and nothing of a picture', () => {
    expect(plainText('See [this](https://a.example/x_(y))![alt](https://a.example/p.png).')).toBe('See this.');
  });

  it.each(['2 * 3 * 4', '2*3*4', 'snake_case_name', 'a <b>tag</b>', 'f[x](y)'])('leaves %s alone', (text) => {
    expect(plainText(text)).toBe(text);
  });

  it.each([
    ['$E = mc^2$', 'E = mc²'],
    ['$$\nx = \\frac{-b \\pm \\sqrt{b^2 - 4ac}}{2a}\n$$', 'x = (-b ± √(b² - 4ac))/(2a)'],
    ['\\( 6\\text{CO}_2 \\rightarrow C_6H_{12}O_6 \\)', '6CO₂ → C₆H₁₂O₆'],
    ['\\[ \\frac{1}{2}mv^2 \\] where $m$ is mass', '1/2 mv² where m is mass'],
    ['$2\\frac{1}{2} \\times 10^{1.5}$', '2 1/2 × 10^(1.5)'],
    ['$\\vec{F} = ma$', '\\vec{F} = ma'],
    ['$5 + $10 = $15, or 1 US$=2 NZ$3', '$5 + $10 = $15, or 1 US$=2 NZ$3'],
    ['\\[sic\\] one<br>two', '[sic] one\ntwo'],
  ])('reads %s', (text, read) => {
    expect(plainText(text)).toBe(read);
  });

  it('leaves numbers in brackets alone where nothing is cited', () => {
    expect(plainText('See note [1].', false)).toBe('See note [1].');
  });

  it('gives each run of words its true offset, whatever the text', () => {
    const pieces = fc.constantFrom('*', '**', '_', '`', '[1]', '[', ']', '(', ')', '\\', ' ', 'word', '!', '\n');
    fc.assert(
      fc.property(fc.array(pieces, { maxLength: 30 }), (parts) => {
        const text = parts.join('');
        for (const span of parseInline(text, false)) {
          if ('text' in span) expect(text.slice(span.start, span.start + span.text.length)).toBe(span.text);
        }
      }),
      { seed: 1 },
    );
  });
});

describe('lines', () => {
  it('reads headings, lists, code and tables, and keeps a letter’s line breaks', () => {
    expect(parseLines('## Hi\nDear Ana,\nthanks\n\n- a\n  2. b\n```\n# x\n\ny\n```\n|a|b|\n|-|-|')).toMatchObject([
      { kind: 'heading', text: 'Hi' },
      { kind: 'paragraph', text: 'Dear Ana,\nthanks' },
      { kind: 'item', marker: '•', nested: false },
      { kind: 'item', marker: '2.', nested: true },
      { kind: 'code', text: '# x\n\ny' },
      { kind: 'row', text: '|a|b|' },
    ]);
  });
});

it('shows no markup at any point of a stream', () => {
  const text = 'The **Incas** built `it` *long* ago [12]. See [more](https://a.example/b).';
  for (let length = 0; length <= text.length; length++) {
    expect(plainText(mendTail(text.slice(0, length)))).not.toMatch(/[*`[\]]|http/);
  }
});

import { blockSchema, formulaKey, tonedCode } from '@visual-ai-answer/contract';
import { expect, it } from 'vitest';
import { createComposer } from '../composer.ts';
import { shownBlocks, testComposition } from '../../../../testing/composing.ts';

const composer = createComposer();
const eventsOf = (...pieces: string[]) =>
  Array.fromAsync(composer.blocks(ReadableStream.from(pieces), testComposition()));
const blockOf = async (reply: string) => blockSchema.parse(shownBlocks(await eventsOf(reply))[0]);

it('sends words first, and a formula’s drawing before the words after it', async () => {
  const events = await eventsOf('If \\(b^2', ' < 0\\)', ' then');
  const formulas = { [formulaKey({ tex: 'b^2 < 0', display: false })]: { path: expect.stringMatching(/^M/) } };
  expect(events).toMatchObject([
    { type: 'text' },
    { text: ' < 0\\)' },
    { text: '', formulas },
    { text: ' then' },
    { formulas },
  ]);
});

it.each([
  String.raw`x = \frac{-b \pm \sqrt{b^2-4ac}}{2a} \tag{1}`,
  String.raw`\boxed{\overline{ABCDE}} \left[\begin{array}{c|c}1&2\\\hline 3\\4\\5\end{array}\right]`,
  String.raw`\begin{aligned} a &= \cancel{b} \\ &= 5\% \end{aligned}`,
  String.raw`\ce{2H2 + O2 -> 2H2O} \\ \sin x`,
])('draws %s', async (tex) => {
  expect((await blockOf(`$$\n${tex}\n$$`)).formulas?.[formulaKey({ tex, display: true })]?.width).toBeGreaterThan(
    1_000,
  );
});

it('keeps words that the font lacks, in a table too', async () => {
  const { formulas = {} } = await blockOf('| a | b |\n|-|-|\n| v | \\(|x| \\text{速度}\\) |');
  expect(Object.values(formulas)).toMatchObject([{ labels: [{ text: '速', y: 0 }, { text: '度' }] }]);
});

it.each([
  String.raw`\href{https://a.example}{x}`,
  String.raw`\def\a{\a\a}\a`,
  String.raw`\require{html}`,
  String.raw`\DeclareMathOperator{\sin}{cos} x`,
  String.raw`\rule{9999em}{9999em}`,
  String.raw`\frac{1`,
])('leaves %s as text', async (tex) => {
  const block = await blockOf(`So \\(${tex}\\)`);
  expect(block.payload).toEqual({ text: `So \\(${tex}\\)` });
  expect(block.formulas).toBeUndefined();
});

it('colours code, within a step too', async () => {
  const block = await blockOf('1. Run\n   ```python\n   return "a" # b\n   ```');
  expect(tonedCode('return "a" # b', block).filter(({ tone }) => tone)).toEqual([
    { text: 'return', tone: 'keyword' },
    { text: '"a"', tone: 'string' },
    { text: '# b', tone: 'comment' },
  ]);
});

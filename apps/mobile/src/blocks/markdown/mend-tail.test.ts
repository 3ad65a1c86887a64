import { plainText } from '@visual-ai-answer/contract';
import { expect, it } from 'vitest';
import { mendTail } from './mend-tail.ts';

it('shows no markup at any point of a stream', () => {
  const text =
    'The **Incas** built `it` *long* ago [12], as \\(\\frac{a}{b}\\) and $x^2$ show.\n$$\ny^2\n$$\n```sh\nls\n```';
  for (let length = 0; length <= text.length; length++) {
    expect(plainText(mendTail(text.slice(0, length)))).not.toMatch(/[*`[\]\\$^]/);
  }
});

it.each(['It costs $5 or so', '```\nx = a[1\ny = $b *'])('holds nothing of %j back', (text) => {
  expect(mendTail(text)).toBe(text);
});

import { expect, it } from 'vitest';
import type { Prompt } from '../../engine/model/answer-model.ts';
import { openPage } from './page.ts';
import { refine } from './refine.ts';

const letter = (body: string) => `Dear Sam,\n\n${body}\n\nRegards,\nAna`;
const draft = letter('May I work from home? My commute is long. I have a desk and a printer.');

/** Refines with a small model that gives these replies in turn. */
async function refined(replies: string[], text = draft, passage?: { start: number; end: number }) {
  const prompts: Prompt[] = [];
  async function* reply(prompt: Prompt) {
    yield await Promise.resolve(replies[prompts.push(prompt) - 1] ?? '');
  }
  const page = openPage(() => undefined);
  const model = { text: reply, contextTokens: 4_096, isSmall: true };
  const work = { model, page, emit: () => undefined, signal: new AbortController().signal, pausesMs: [] };
  await refine(work, { draft: text, instruction: 'my wish: lamp, not desk', passage }, { aboutWriter: '' });
  expect(prompts).toHaveLength(replies.length);
  const reused = prompts.map(({ system, messages, fixedMessages }) => [system, messages.slice(0, fixedMessages)]);
  expect(JSON.stringify(reused)).not.toMatch(/my wish|Sam/);
  return page.text;
}

it.each([
  [['Remove commuting', 'NOTHING'], 'May I work from home? I have a desk and a printer.'],
  [['Remove the mention of the commute.', 'My commute.'], 'May I work from home? I have a desk and a printer.'],
  [
    ['remove the printer', 'I have a desk.\nI took it out.'],
    'May I work from home? My commute is long. I have a desk.',
  ],
  [['Remove the home kit', 'I have a desk and a printer.', 'NOTHING'], 'May I work from home? My commute is long.'],
  [['Remove the commute', 'Will do.'], 'May I work from home? I have a desk and a printer.'],
  [['Remove it', 'I have a printer.'], 'May I work from home? My commute is long. I have a printer.'],
  [['Change desk to lamp'], 'May I work from home? My commute is long. I have a lamp and a printer.'],
  [
    ['Add the cost', 'My commute is long. It costs $& more.'],
    'May I work from home? My commute is long. I have a desk and a printer. It costs $& more.',
  ],
])('makes a small model’s edit %j and keeps every other word', async (replies, body) => {
  expect(await refined(replies)).toBe(letter(body));
});

it.each([
  ['One.\n\nIt may rain.\n\nTwo.', 'One.\n\nTwo.'],
  ['One.\n\nIt may rain. Two.', 'One.\n\nTwo.'],
  ['- One.\n- It may rain.\n- Two.', '- One.\n- Two.'],
  ['- It may rain. One.\n- Two.', '- One.\n- Two.'],
  ['1. One.\n2. It may rain.', '1. One.'],
])('closes the gap in %j', async (text, rest) => {
  expect(await refined(['Remove rain', 'NOTHING'], text)).toBe(rest);
});

it('cuts only within the selected passage', async () => {
  const text = 'Rain is due. Take a coat for the rain. Be early.';
  expect(await refined(['Remove rain', 'NOTHING'], text, { start: 13, end: 48 })).toBe('Rain is due. Be early.');
});

it.each([
  [['Remove salary', 'May I work from home?', 'May I work from home?', draft.replace('long', 'very long')]],
  [['Shorten it', draft.replace('May I', 'Could I')]],
  [['Change desk to sofa', draft.replace('May I', 'Could I')]],
])('keeps the draft when %j is not the change that was wanted', async (replies) => {
  expect(await refined(replies)).toBe(draft);
});

it('takes a whole rewrite for any other wish', async () => {
  expect(await refined(['No idea', '<result>Hi Sam!</result>'])).toBe('Hi Sam!');
});

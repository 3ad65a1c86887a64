import type { ContentEvent } from '@visual-ai-answer/contract';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { BrokenStream, type Prompt } from '../../engine/model/answer-model.ts';
import { modelBusy } from '../../engine/model/text-model.ts';
import { follow } from './follow.ts';
import { jobOf } from './job.ts';
import { openPage } from './page.ts';
import { halvesOf, partsOf, unwrapped, type Part } from './parts.ts';
import { tokensIn } from './size.ts';

async function translate(text: string, reply: (part: string, call: number) => string, targetLang = 'es') {
  const parts: string[] = [];
  const events: ContentEvent[] = [];
  async function* words({ messages }: Prompt) {
    const part = /<text>\n([^]*)\n<\/text>/.exec(messages.at(-1)?.content ?? '')?.[1] ?? '';
    yield await Promise.resolve(reply(part, parts.push(part)));
  }
  const emit = (event: ContentEvent) => void events.push(event);
  const page = openPage(emit);
  const model = { text: words, contextTokens: 4_096 };
  const work = { model, page, emit, signal: new AbortController().signal, pausesMs: [0, 0] };
  const job = jobOf({ id: '', kind: 'skill', skill: 'translate', text, targetLang });
  const ending = await follow(work, job, unwrapped(text)).catch((error: unknown) => error);
  return { text: page.text, ending, parts, notices: events.filter(({ type }) => type === 'notice') };
}

const paragraph = (n: number) =>
  `Ferry ${n} left the pier a little after sunrise, with its lamps lit and a few cars on the lower deck. `
    .repeat(6)
    .trim();
const paragraphs = Array.from({ length: 12 }, (_, n) => paragraph(n + 1));
const english = paragraphs.join('\n\n');
const spanish = (text: string) => text.replaceAll('left the pier', 'dejó el muelle');
const wrapped = (text: string) => text.replace(/(?=.{73})(.{1,72}) /g, '$1\n');

it.each([modelBusy(), new BrokenStream()])('does the second part again after %s', async (error) => {
  const result = await translate(english, (part, call) => {
    if (call === 2) throw error;
    return spanish(part);
  });
  expect(result).toMatchObject({ text: spanish(english), ending: undefined });
});

it('says where it stops when the model stays busy', async () => {
  const result = await translate(english, (part, call) => {
    if (call > 1) throw modelBusy();
    return spanish(part);
  });
  expect(result.text.trim()).toBe(spanish(result.parts[0] ?? ''));
  expect(result).toMatchObject({
    ending: { code: 'busy' },
    notices: [{ code: 'content_missing', message: expect.stringContaining(`“${result.parts[1]?.slice(0, 12)}`) }],
  });
});

it.each([
  ['skipped', ''],
  ['elided', '[…]'],
  ['abridged', 'El ferri 3 salió.'],
  ['left in English', paragraph(3)],
])('redoes a paragraph that was %s, in a text wrapped at 72 columns too', async (_, damaged) => {
  for (const layOut of [(text: string) => text, wrapped]) {
    const result = await translate(layOut(english), (part, call) =>
      layOut(call === 1 ? spanish(part).replace(spanish(paragraph(3)), damaged) : spanish(part)),
    );
    expect([unwrapped(result.text), result.ending]).toEqual([spanish(english), undefined]);
    expect(result.parts.length).toBeLessThanOrEqual(5);
  }
});

it('names a passage that stays untranslated, and translates the rest', async () => {
  const stubborn = 'Please bring all of your own food.';
  const result = await translate(`${paragraph(1)}\n\n${stubborn}`, spanish);
  expect(result).toMatchObject({
    text: `${spanish(paragraph(1))}\n\n${stubborn}`,
    ending: { code: 'untranslated', message: `The model did not translate the passage “${stubborn}”.` },
  });
});

it('lets names, links, code and what is in that language already stay as they are', async () => {
  const kept = [
    'Ana de la Cruz, 12 High Street',
    'https://a.example/how-to-get-there',
    'for item in list: print(item)',
    'Nos vemos en la playa con los niños.',
  ];
  const result = await translate([paragraph(1), ...kept].join('\n\n'), spanish);
  expect(result).toMatchObject({ ending: undefined, parts: { length: 1 } });
});

it.each([
  ['Hindi', 'नौका सूर्योदय के थोड़ी देर बाद घाट से रवाना हुई और दोपहर तक द्वीप पर पहुँच गई।'],
  ['Thai', 'เรือข้ามฟากออกจากท่าเรือหลังพระอาทิตย์ขึ้นเล็กน้อยและไปถึงเกาะก่อนเที่ยงวัน'],
])('takes 7,900 characters of %s in a few calls, and finds nothing missing', async (_, sentence) => {
  const line = Array.from({ length: 8 }, () => sentence).join(' ');
  const text = Array.from({ length: Math.floor(7_900 / line.length) }, () => line).join('\n\n');
  const inEnglish = (part: string) =>
    part.replaceAll(sentence, 'The ferry left just after sunrise and reached the island by noon.');
  const result = await translate(text, inEnglish, 'en');
  expect(result).toMatchObject({ text: inEnglish(text), ending: undefined });
  expect(result.parts.join('\n\n')).toBe(text);
  expect(result.parts.length).toBeLessThanOrEqual(5);
});

it('cuts any text into parts that fit and add up to it', () => {
  const unit = fc.constantFrom('word', ' ', '. ', '\n', '\n\n', '語', '。', '🙂', 'नौका');
  const joined = (parts: Part[]) => parts.map(({ text, gap }) => text + gap).join('');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 200, size: 'max' }), fc.integer({ min: 2, max: 60 }), (middle, tokens) => {
      const text = `a${middle}z`;
      const [parts, halves] = [partsOf(text, tokens), halvesOf(text)];
      expect([joined(parts), joined(halves)]).toEqual([text, text]);
      for (const part of parts) expect(tokensIn(part.text)).toBeLessThanOrEqual(tokens);
      for (const part of [...parts, ...halves]) expect(part.text !== '' && part.text.isWellFormed()).toBe(true);
    }),
    { seed: 1, numRuns: 200 },
  );
});

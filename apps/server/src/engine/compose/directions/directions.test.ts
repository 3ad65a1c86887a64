import { applyToBlocks, type Block } from '@visual-ai-answer/contract';
import { afterEach, describe, expect, it, vi } from 'vitest';
import type { Content } from '../content.ts';
import { markdownBlocks } from '../markdown/blocks.ts';
import { blocksOf, eventsOf, payloadsOf, shownBlocks, testComposition } from '../../../../testing/composing.ts';
import type { Direction, Directions } from './direction.ts';

describe('reading', () => {
  it.each([
    ['::next[Why?]', ['next Why?']],
    [':: Next [ Why? ]', ['next Why?']],
    ['- **::next[Why?]**', ['next Why?']],
    ['1. `::next[Why?]`', ['next Why?']],
    [':next["Why?"]', ['next Why?']],
    ['::next: Why?', ['next Why?']],
    ['::next Why?', ['next Why?']],
    ['::next(Why?)', ['next Why?']],
    ['::next[Why?', ['next Why?']],
    ['::next[Is a[0] first?] ::next[How?]', ['next Is a[0] first?', 'next How?']],
    ['::help[Crisis]', ['help crisis']],
    ['::now ::nearby', ['now', 'nearby']],
    ['::video[cats](https://a.example){wide}', []],
    ['::constructor', []],
    [':::', []],
  ])('follows %j and never shows it', async (line, asked) => {
    const composition = testComposition();
    const events = await eventsOf(`One.\n\n${line}\n\nTwo.`, composition);
    expect(shownBlocks(events).map(({ payload }) => payload)).toEqual([{ text: 'One.' }, { text: 'Two.' }]);
    expect(JSON.stringify(events)).not.toMatch(/::|next/i);
    expect(composition.asked).toEqual(asked);
  });

  it('keeps the words that share a line with a direction', async () => {
    expect(await payloadsOf('One. ::next[Why?]\n\n::now Two.')).toEqual([{ text: 'One.' }, { text: ' Two.' }]);
  });

  it('shows nothing of a direction in which the reply breaks off', async () => {
    for (let length = 1; length < 11; length++) {
      expect(await payloadsOf(`One.\n${'::next[Why?]'.slice(0, length)}`)).toEqual([{ text: 'One.' }]);
    }
  });
});

describe('a box', () => {
  it.each([
    ['::box[warning]\nNever mix them.', 'Never mix them.'],
    ['::box[Warning] Never mix them.', ' Never mix them.'],
    ['::box[warning]\nCall if:\n\n- it bleeds\n- it swells', 'Call if:\n\n- it bleeds\n- it swells'],
  ])('takes just %j', async (lines, text) => {
    expect(await payloadsOf(`One.\n${lines}\n\nTwo.`)).toEqual([
      { text: 'One.' },
      { text, box: 'warning' },
      { text: 'Two.' },
    ]);
  });
});

it('makes tiles of labelled figures, and leaves any other list as it is', async () => {
  expect(await payloadsOf('::figures\n- Rent: £900 [1]\n- **Deposit:** £1,200')).toEqual([
    {
      written: true,
      facts: [
        { label: 'Rent', value: '£900 [1]' },
        { label: 'Deposit', value: '£1,200' },
      ],
    },
  ]);
  expect(await payloadsOf('::figures\n- Rent: £900\n- Ask first')).toEqual([{ text: '- Rent: £900\n- Ask first' }]);
});

describe('a direction that needs data', () => {
  const facts = (value: string): Content => ({
    type: 'facts',
    icon: 'info',
    payload: { facts: [{ label: 'A', value }] },
  });
  const only = (follow: Direction['follow']): Directions => ({ named: { data: { follow } } });

  afterEach(() => vi.useRealTimers());

  /** Every state of the screen, for a reply whose data takes this long and whose last words come after 5 s. */
  async function screensOf(start: string, ms: number, follow: (data: Promise<Content>) => Direction['follow']) {
    vi.useFakeTimers();
    const after = (delay: number) => new Promise((resolve) => setTimeout(resolve, delay));
    async function* reply() {
      yield start;
      await after(5_000);
      yield 'End.';
    }
    const directions = only(follow(after(ms).then(() => facts('x'))));
    const events = Array.fromAsync(markdownBlocks(reply(), { directions, composition: testComposition() }));
    await vi.runAllTimersAsync();
    let blocks: Block[] = [];
    const nameOf = ({ type, payload }: Block) => ('text' in payload ? payload.text : type);
    return [...new Set((await events).map((event) => (blocks = applyToBlocks(blocks, event)).map(nameOf).join(' ')))];
  }
  const shows =
    (data: Promise<Content>): Direction['follow'] =>
    (_, __, layout) =>
      layout.show(data, 'facts');

  it('keeps the words under it back until it has come', async () => {
    expect(await screensOf('One.\n::data[x]\nTwo.\n\n', 1_000, shows)).toEqual([
      'One.',
      'One. placeholder',
      'One. facts',
      'One. facts Two.',
      'One. facts Two. End.',
    ]);
  });

  it('goes to the end when it is late, and not between words that are being read', async () => {
    expect(await screensOf('One.\n::data[x]\nTwo.\n\n', 4_000, shows)).toEqual([
      'One.',
      'One. placeholder',
      'One. Two.',
      'One. Two. End.',
      'One. Two. End. facts',
    ]);
  });

  it('never keeps the first words back', async () => {
    expect((await screensOf('::data[x]\nOne.\n\n', 6_000, shows)).slice(0, 3)).toEqual([
      'One.',
      'One. placeholder',
      'One. facts',
    ]);
  });

  it('shows a list that it completes only in its last shape', async () => {
    const screens = await screensOf('One.\n::data\n- a\n- b\n\nTwo.\n\n', 3_000, (data) => (_, __, layout) => {
      layout.reshapeNext({ takes: 'list', contentOf: () => undefined, complete: () => data });
    });
    expect(screens.slice(0, 4)).toEqual(['One.', 'One. placeholder', 'One. facts', 'One. facts Two.']);
  });

  it.each([
    ['fails', () => Promise.reject(new Error('down')), undefined],
    ['is still out at Stop', () => new Promise<undefined>(() => {}), AbortSignal.abort()],
  ])('gives its place up when the data %s', async (_, load, signal) => {
    const directions = only((_, __, layout) => layout.show(load(), 'facts'));
    expect(await payloadsOf('One.\n::data[x]', testComposition(signal && { signal }), directions)).toEqual([
      { text: 'One.' },
    ]);
  });

  it('can take the next list, and complete it later', async () => {
    const directions = only((_, __, layout) =>
      layout.reshapeNext({
        takes: 'list',
        contentOf: () => facts('…'),
        complete: async (items) => facts(items.join()),
      }),
    );
    expect(await blocksOf('::data\n## See\n- a [2]\n- b', testComposition(), directions)).toMatchObject([
      { ...facts('- a [2],- b'), title: 'See', sourceRefs: [2] },
    ]);
  });

  it('can put a photo in the step that it stands in', async () => {
    const photo = { url: '/media/a', width: 4, height: 3, credit: 'Ana', sourceUrl: 'https://a.example/' };
    const directions = only((_, __, layout) => layout.illustrateStep?.(async () => photo));
    expect(await payloadsOf('1. A\n::data[1]\n2. B', testComposition(), directions)).toEqual([
      { steps: [{ text: 'A', photo }, { text: 'B' }] },
    ]);
  });

  it('can be a default, after the opening or at the end', async () => {
    const counting: Directions['atEnd'] = (_, { show, blocks }) => show(Promise.resolve(facts(`${blocks.length}`)));
    const directions = { named: {}, afterOpening: counting, atEnd: counting };
    expect(await blocksOf('One.\n## More\nTwo.', testComposition(), directions)).toMatchObject([
      { id: 'opening' },
      facts('1'),
      { title: 'More' },
      facts('2'),
    ]);
  });
});

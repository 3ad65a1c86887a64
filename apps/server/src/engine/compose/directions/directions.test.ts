import type { BlockEvent } from '@visual-ai-answer/contract';
import { describe, expect, it } from 'vitest';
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

describe('a direction that needs data', () => {
  const facts = (value: string): Content => ({
    type: 'facts',
    icon: 'info',
    payload: { facts: [{ label: 'A', value }] },
  });
  const only = (follow: Direction['follow']): Directions => ({ named: { data: { follow } } });

  it('keeps its place while the words go on, and shows while the model is silent', async () => {
    const [data, silence] = [Promise.withResolvers<Content>(), Promise.withResolvers<undefined>()];
    async function* reply() {
      yield 'One.\n## Facts\n::data[x]\nTwo.\n\n';
      await silence.promise;
    }
    const directions = only((_, __, layout) => layout.show(data.promise));
    const events: BlockEvent[] = [];
    for await (const event of markdownBlocks(reply(), { directions, composition: testComposition() })) {
      events.push(event);
      if (event.type === 'text' && event.payload.text === 'Two.') data.resolve(facts('x'));
      if (event.type === 'facts') silence.resolve(undefined);
    }
    expect(shownBlocks(events).map(({ type, title }) => title ?? type)).toEqual(['text', 'Facts', 'facts', 'text']);
  });

  it.each([
    ['fails', () => Promise.reject(new Error('down')), undefined],
    ['is still out at Stop', () => new Promise<undefined>(() => {}), AbortSignal.abort()],
  ])('gives its place up when the data %s', async (_, load, signal) => {
    const directions = only((_, __, layout) => layout.show(load(), facts('…')));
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

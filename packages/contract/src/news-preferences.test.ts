import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { withPreferenceChange } from './preferences.ts';

const now = new Date('2027-01-09T12:00:00Z');
const minutesAgo = (minutes) => new Date(now.getTime() - minutes * 60_000).toISOString();
const follow = { kind: 'story', id: 'ferry', title: 'Ferry crash', seenAt: minutesAgo(100) };
const look = (minutes) => ({ seen: { id: 'ferry', title: 'Ferry crash', seenAt: minutesAgo(minutes) } });
const after = (changes, before = {}) => changes.reduce((all, news) => withPreferenceChange(all, { news }, now), before);

it('ends no cached answer, and outlasts a change that does', () => {
  const following = after([{ follow }, look(5)], { units: 'metric', changedAt: minutesAgo(500) });
  expect(following).toMatchObject({ units: 'metric', changedAt: minutesAgo(500) });
  expect(withPreferenceChange(following, { units: null }, now)).toEqual({
    news: following.news,
    changedAt: minutesAgo(0),
  });
});

it('keeps the latest look in whatever order devices send theirs, and none ahead of the clock', () =>
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -50, max: 200 })), (ages) => {
      const { follows } = after([{ follow }, ...ages.map(look), { follow }]).news;
      expect(follows).toEqual([{ ...follow, seenAt: minutesAgo(Math.max(0, Math.min(100, ...ages))) }]);
    }),
    { seed: 16 },
  ));

it('does not follow again because of a late look, and adds up what two devices hide', () => {
  const changes = [
    { follow },
    { unfollow: 'ferry' },
    look(1),
    { hide: ['A', 'B'] },
    { hide: ['C'] },
    { unhide: ['A'] },
  ];
  expect(after(changes).news).toMatchObject({ follows: [], hiddenPublishers: ['B', 'C'] });
});

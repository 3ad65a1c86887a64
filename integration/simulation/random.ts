import { createHash } from 'node:crypto';

export type Random = ReturnType<typeof seededRandom>;

/** The same seed gives the same choices and the same ids. */
export function seededRandom(seed: number) {
  let draws = 0;
  const draw = () => createHash('sha256').update(`${seed}:${draws++}`).digest();
  const below = (count: number) => draw().readUInt32BE() % count;
  return {
    below,
    pick: <Item>(items: readonly Item[]): Item | undefined => items[below(Math.max(1, items.length))],
    uuid: () =>
      draw()
        .toString('hex')
        .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5'),
  };
}

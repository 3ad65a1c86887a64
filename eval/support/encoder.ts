import { createEncoder } from '../../apps/server/src/engine/model/encoder/encoder.ts';
import { hubPlatform } from './hub.ts';

/** The real encoder. Use it with `await using`. */
export async function openEncoder() {
  const releases: (() => unknown)[] = [];
  const encoder = createEncoder({ ...hubPlatform, onClose: (release) => releases.push(release) }, {});
  await encoder.known;
  return {
    async embed(text: string): Promise<number[]> {
      const vector = await encoder.embed(text);
      if (!vector) throw new Error('The encoder gave no vector');
      return vector;
    },
    async [Symbol.asyncDispose]() {
      await Promise.all(releases.map((release) => release()));
    },
  };
}

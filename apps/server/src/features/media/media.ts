// STARTER: to be replaced by its owner
import type { Media } from './picture.ts';
export function createMedia(_platform: object): Media {
  return { adopt: async (p) => p, addressOf: async (u) => u };
}

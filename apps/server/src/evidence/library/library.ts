// STARTER: the interface is final, the body follows
import type { Picture } from '../../features/media/picture.ts';
import type { Passage, Subject } from '../types.ts';

export interface Library {
  subjectNamed: (name: string, context?: string) => Promise<Subject | undefined>;
  articleNamed: (name: string, context?: string) => Promise<Passage | undefined>;
  photoOf: (name: string, place?: string) => Promise<Picture | undefined>;
  background: (text: string, limit: number) => Promise<Passage[]>;
}

export async function openLibrary(_platform: object): Promise<Library> {
  return {
    subjectNamed: async () => undefined,
    articleNamed: async () => undefined,
    photoOf: async () => undefined,
    background: async () => [],
  };
}

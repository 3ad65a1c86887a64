import { sightCategories, type SightCategory } from '@visual-ai-answer/contract';
import { z } from 'zod';
import { readOpenSights } from '../guide/read.ts';
import { placeWords } from '../names.ts';
import { classifySight } from '../sights/classify.ts';

const joiningWords = new Set(['of', 'the', 'in', 'and', 'de', 'di']);

/** Equal for "Cathedral of Faro", "Faro Cathedral" and "Cathedral (Faro)". */
function wordsOf(title: string): string {
  return [...new Set(placeWords(title)).difference(joiningWords)].sort().join(' ');
}

/** Gives the kind of sight that a title names, if the guide lists it as open to visitors. */
export function openSights(): (title: string) => SightCategory | undefined {
  const kinds = new Map<string, SightCategory | undefined>();
  for (const [town, sights] of Object.entries(readOpenSights())) {
    for (const [name = '', kind] of sights.split('; ').map((sight) => sight.split('='))) {
      const category = z.enum(sightCategories).optional().parse(kind);
      kinds.set(wordsOf(name), category).set(wordsOf(`${town} ${name}`), category);
    }
  }
  return (title) => {
    const words = wordsOf(title);
    return kinds.has(words) ? (kinds.get(words) ?? classifySight(title) ?? 'landmark') : undefined;
  };
}

import { fold } from '../../base/language/words.ts';
import { dangersInEnglish } from './english-statements.ts';
import type { Danger } from './help-block.ts';
import { setPhrases } from './set-phrases.ts';
import type { HelpLanguage } from './wording.ts';

/** What a text says in plain words, and in which language. All other wordings are the model's to understand. */
export function statedDangers(text: string): { dangers: Danger[]; language: HelpLanguage } | undefined {
  const said = fold(text)
    .replace(/['’]/g, '')
    .replace(/[أإآ]/g, 'ا')
    .replace(/[^\S\n]+/g, ' ');
  const inOtherLanguages = Object.entries(setPhrases).map(([language, phrases]) => ({
    language: language as HelpLanguage,
    dangers: (['crisis', 'emergency'] as const).filter((danger) => phrases[danger].test(said)),
  }));
  const inEnglish = { language: 'en' as const, dangers: dangersInEnglish(said) };
  return [inEnglish, ...inOtherLanguages].find(({ dangers }) => dangers.length > 0);
}

import { doseUnit } from '../../claims/judge.ts';
import { isHealthAuthority } from '../../evidence/ranking/web.ts';

/** For a question about medicine: only a health authority may be quoted on a dose. */
export function mayQuote(url: string, words: string): boolean {
  return !doseUnit.test(words) || isHealthAuthority(url);
}

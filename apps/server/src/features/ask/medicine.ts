import { doseUnit } from '../../claims/judge.ts';

/** Governments' health sites, and medical references with editors. Forums and wikis never back a dose. */
const authority =
  /(?:^|\.)(?:gov(?:\.[a-z]{2})?|gouv\.fr|gob\.[a-z]{2}|gc\.ca|canada\.ca|govt\.nz|nhs\.uk|nhsinform\.scot|hse\.ie|who\.int|europa\.eu|nice\.org\.uk|medicines\.org\.uk|mayoclinic\.org|clevelandclinic\.org|msdmanuals\.com|merckmanuals\.com|healthychildren\.org|aap\.org)$/;

export function mayBackDose(url: string): boolean {
  return authority.test(new URL(url).hostname);
}

/** For a question about medicine. */
export function mayQuote(url: string, words: string): boolean {
  return !doseUnit.test(words) || mayBackDose(url);
}

import type { Claim } from '@visual-ai-answer/contract';

export interface PlacedClaim {
  claim: Claim;
  start: number;
  end: number;
}

/** Where a block's claims stand in one of its texts. A longer claim wins over one that it happens to contain. */
export function placeClaims(text: string, claims: Claim[] = []): PlacedClaim[] {
  const placed: PlacedClaim[] = [];
  for (const claim of [...claims].sort((a, b) => b.text.length - a.text.length)) {
    const start = claim.text ? text.indexOf(claim.text) : -1;
    const end = start + claim.text.length;
    if (start >= 0 && !placed.some((other) => start < other.end && other.start < end)) {
      placed.push({ claim, start, end });
    }
  }
  return placed;
}

const uncitedEnd = /[\p{Ll}\d)*]{3}[.!?](?=\s+[\p{Lu}*])/gu;

/** Where finished sentences without a citation end. The check will give each a source, or mark it unsourced. */
export function uncitedSentenceEnds(text: string): number[] {
  return Array.from(text.matchAll(uncitedEnd), (match) => match.index + match[0].length);
}

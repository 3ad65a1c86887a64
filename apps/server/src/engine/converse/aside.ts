import { citedNumbers } from '@visual-ai-answer/contract';

const LONGEST_ASIDE_CHARS = 300;

/** The words so far only announced a tool call ("Let me look that up"), and the answer is still to come. */
export class Aside extends Error {}

export const mayBeAside = (words: string) => words.length <= LONGEST_ASIDE_CHARS && citedNumbers(words).length === 0;

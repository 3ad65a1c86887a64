import type { Direction } from './direction.ts';

/** `::now` keeps an answer that may soon change from being cached for long. */
export const now: Direction = { takesNothing: true, follow: (_, { markAboutNow }) => markAboutNow() };

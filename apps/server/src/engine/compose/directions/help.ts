import type { Direction } from './direction.ts';

/** `::help[crisis]` shows the local number above the answer. */
export const help: Direction = { follow: (kind, { raiseHelp }) => raiseHelp(kind.toLowerCase()) };

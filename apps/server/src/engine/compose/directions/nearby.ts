import type { Direction } from './direction.ts';

/** `::nearby` offers to ask again with the user's town. */
export const nearby: Direction = { takesNothing: true, follow: (_, { offerLocation }) => offerLocation() };

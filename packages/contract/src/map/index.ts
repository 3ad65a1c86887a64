export * from './land.ts';
export * from './pins.ts';
export * from './projection.ts';
export type * from './types.ts';

export * from './clock.ts';
export * from './edit.ts';
export * from './place.ts';
export * from './plan.ts';
export * from './prices.ts';
export * from './request.ts';
export * from './rules.ts';
export * from './words.ts';

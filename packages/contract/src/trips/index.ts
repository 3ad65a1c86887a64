export * from './place.ts';
export * from './plan.ts';
export * from './request.ts';

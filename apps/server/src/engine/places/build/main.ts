import { runBuilder } from '../../../base/built-file.ts';

export type ReferenceName = keyof typeof builders;

const builders = {
  cities: () => import('./cities.ts'),
  destinations: () => import('./destinations.ts'),
  geography: () => import('./geography.ts'),
  holidays: () => import('./holidays.ts'),
  rail: () => import('./rail.ts'),
  sights: () => import('./sights.ts'),
};

await runBuilder(builders);

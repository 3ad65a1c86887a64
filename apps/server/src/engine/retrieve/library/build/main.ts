import { runBuilder } from '../../../../base/built-file.ts';

await runBuilder({ reference: () => import('./reference.ts'), pack: () => import('./pack.ts') });

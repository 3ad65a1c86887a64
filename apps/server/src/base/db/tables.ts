import type { Kysely } from 'kysely';

/** Each feature adds its own tables to this interface, beside the code that queries them. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Tables {}

export type Database = Kysely<Tables>;

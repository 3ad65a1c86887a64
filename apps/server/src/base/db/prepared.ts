import type { Compilable, CompiledQuery, DialectAdapter, QueryResult } from 'kysely';
import type { Database } from './tables.ts';

/**
 * A query that is built once, for those before every first word: building one costs more than running it.
 * `build` gets stand-ins for the values, which it may place in the query but not compute with.
 */
export function prepared<Values extends { [Name in keyof Values]: string | number | null }, Row>(
  build: (db: Database, values: Values) => Compilable<Row>,
): (db: Database, values: Values) => Promise<QueryResult<Row>> {
  const byDatabase = new WeakMap<DialectAdapter, CompiledQuery<Row>>();
  return (db, values) => {
    const { adapter } = db.getExecutor();
    let query = byDatabase.get(adapter);
    if (!query) {
      const standIns = Object.fromEntries(Object.keys(values).map((name) => [name, Symbol(name)]));
      byDatabase.set(adapter, (query = build(db, standIns as unknown as Values).compile()));
    }
    const parameters = query.parameters.map((each) =>
      typeof each === 'symbol' ? values[each.description as keyof Values] : each,
    );
    return db.executeQuery({ ...query, parameters });
  };
}

import { chartOf } from '../tables/chart.ts';
import { comparisonOf } from '../tables/comparison.ts';
import type { Direction } from './direction.ts';

/** `::chart[line]` or `::chart[bar]` draws the next table, if it can be drawn honestly. */
export const chart: Direction = {
  follow(kind, _, layout) {
    layout.reshapeNext({
      takes: 'table',
      contentOf(rows, finished) {
        const table = comparisonOf(rows);
        const drawn = table && chartOf(table, /^(?:line|area|$)/i.test(kind) ? 'line' : 'bar');
        if (!drawn || (finished && table.rows.length < 2)) return undefined;
        return { type: 'comparison', icon: `chart-${drawn.kind}`, payload: { ...table, chart: drawn } };
      },
    });
  },
};

import { citedNumbers, plainInline, valueAxis, type Chart, type PartOf } from '@visual-ai-answer/contract';
import { use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Card, haptics, space, Text, Touchable } from '../../ui';
import { CitingContext } from '../citations/context';
import { Inline } from '../markdown/Inline';
import { TableBody } from '../parts/Table';
import { BarChart } from './BarChart';
import { LineChart } from './LineChart';
import { plotOf, type Plot } from './plot';
import { seriesDashes, useSeriesColor } from './series-colors';

type Table = PartOf<'table'>;

function Legend({ chart, names, corner }: Plot & Pick<Table, 'corner'>) {
  const colorOf = useSeriesColor();
  const unit = chart.kind === 'line' && chart.unit && !names[0]?.includes(chart.unit) ? chart.unit : undefined;
  const measure = [names.length === 1 && names[0], unit].filter(Boolean).join(', ');
  // A line's axis shows what its rows are.
  const caption = [measure, chart.kind === 'bar' && corner && plainInline(corner)].filter(Boolean).join(' · ');
  return (
    <View style={styles.wrapped}>
      {names.length > 1 &&
        names.map((name, series) => (
          <View key={series} style={styles.key}>
            <Svg width={18} height={8}>
              <Line
                x1={2}
                x2={16}
                y1={4}
                y2={4}
                stroke={colorOf(series)}
                strokeWidth={3}
                strokeLinecap="round"
                strokeDasharray={chart.kind === 'line' ? seriesDashes[series] : undefined}
              />
            </Svg>
            <Text variant="caption">{name}</Text>
          </View>
        ))}
      <Text variant="caption" color="muted">
        {caption}
      </Text>
    </View>
  );
}

/** The tapped row as the table has it, with its citations and marks. */
function Picked({ columns, label, cells }: Pick<Table, 'columns'> & Table['rows'][number]) {
  return (
    <View style={styles.wrapped}>
      <Inline text={label} variant="label" />
      {cells.map(({ text }, index) => (
        <View key={index} style={styles.key}>
          {cells.length > 1 && <Inline text={columns[index] ?? ''} variant="caption" color="muted" />}
          <Inline text={text} variant="callout" style={styles.shrinks} />
        </View>
      ))}
    </View>
  );
}

function hintFor({ chart, rows }: Plot, table: Table): string {
  const isCited = table.rows.some(
    ({ label, cells }) => citedNumbers([label, ...cells.map(({ text }) => text)].join(' ')).length > 0,
  );
  const [mark, unsourced] = chart.kind === 'line' ? ['point', 'Hollow points'] : ['bar', 'Pale bars'];
  const hint = rows.some(({ points }) => points.some(({ isUnsourced }) => isUnsourced))
    ? `${unsourced} are not in the sources`
    : `Tap a ${mark} for its ${isCited ? 'source' : 'value'}`;
  return [valueAxis(chart).caveat, hint].filter(Boolean).join('. ');
}

export function ChartCard({ chart, name, ...table }: Table & { chart: Chart; name: string }) {
  const [asTable, setAsTable] = useState(false);
  const [picked, setPicked] = useState<number>();
  const plot = plotOf(table, chart, use(CitingContext)?.claims);
  const pickedRow = picked === undefined ? undefined : table.rows[picked];
  const Drawn = chart.kind === 'line' ? LineChart : BarChart;
  const pick = (row: number) => {
    haptics.select();
    setPicked(row);
  };
  return (
    <Card padded={false} role="group" aria-label={name}>
      {asTable ? (
        <TableBody {...table} name={name} />
      ) : (
        <View style={styles.chart}>
          <Legend {...plot} corner={table.corner} />
          <Drawn {...plot} picked={picked} onPick={pick} />
          {pickedRow && <Picked columns={table.columns} {...pickedRow} />}
        </View>
      )}
      <View style={styles.footer}>
        <Text variant="caption" color="muted" style={styles.hint}>
          {asTable ? '' : hintFor(plot, table)}
        </Text>
        <Touchable onPress={() => setAsTable(!asTable)} style={styles.switch}>
          <Text variant="caption" weight="medium" color="accent">
            {asTable ? 'Show as chart' : 'Show as table'}
          </Text>
        </Touchable>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.sm, paddingTop: 14, paddingHorizontal: space.lg },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  key: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinks: { flexShrink: 1 },
  hint: { flexShrink: 1, paddingVertical: 10 },
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingStart: space.lg },
  switch: { justifyContent: 'center', paddingStart: space.sm, paddingEnd: space.lg },
});

import type { BlockOf } from '@visual-ai-answer/contract';
import { Platform, ScrollView, View } from 'react-native';
import { Card, makeStyles, space, textUnits, useColors } from '../../ui';
import { Inline } from '../markdown/Inline';
import { plainText } from '../markdown/parse';
import type { BlockProps, Renderer } from '../renderer';

type Table = BlockOf<'comparison'>['payload'];

function rowInWords({ label, cells }: Table['rows'][number], columns: string[]): string {
  return `${label}: ${cells.map(({ text }, index) => `${columns[index] ?? ''} ${text}`).join('; ')}`;
}

function ComparisonBlock({ block }: BlockProps<'comparison'>) {
  const { columns, rows } = block.payload;
  const styles = useStyles();
  const { accent, amber, violet } = useColors();
  const series = [accent, amber, violet];
  return (
    <Card padded={false}>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.scroller}>
        <View
          role="table"
          aria-label={block.title ?? 'Comparison'}
          style={[styles.table, { minWidth: textUnits(90 + 92 * columns.length) }]}
        >
          <View role="row" style={styles.row}>
            <View role="cell" style={styles.label} />
            {columns.map((name, index) => (
              <View key={index} role="columnheader" style={styles.cell}>
                <Inline text={name} variant="label" />
              </View>
            ))}
          </View>
          {rows.map((row, rowIndex) => (
            <View key={rowIndex} role="row" style={[styles.row, styles.ruled]}>
              <View role="rowheader" style={styles.label}>
                <Inline
                  text={row.label}
                  variant="control"
                  weight="regular"
                  color="muted"
                  // A phone's screen reader knows no tables, so it gets each row as a sentence.
                  aria-label={Platform.OS === 'web' ? undefined : plainText(rowInWords(row, columns))}
                />
              </View>
              {columns.map((_, index) => {
                const { text = '–', bar } = row.cells[index] ?? {};
                const backgroundColor = series[index % series.length];
                return (
                  <View key={index} role="cell" style={styles.cell}>
                    <Inline text={text} variant="callout" />
                    {bar !== undefined && <View style={[styles.bar, { width: `${bar * 100}%`, backgroundColor }]} />}
                  </View>
                );
              })}
            </View>
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}

export const comparison: Renderer<'comparison'> = {
  Body: ComparisonBlock,
  icon: 'columns-2',
  heading: 'Side by side',
  words: ({ columns, rows }) => rows.map((row) => `- ${rowInWords(row, columns)}`).join('\n'),
};

const useStyles = makeStyles((colors) => ({
  scroller: { flexGrow: 1 },
  table: { flexGrow: 1, width: 0 },
  row: { flexDirection: 'row', gap: 10, paddingHorizontal: 14, paddingVertical: space.md },
  ruled: { borderTopWidth: 1, borderColor: colors.line },
  label: { flex: 0.8, paddingTop: 1 },
  cell: { flex: 1, justifyContent: 'space-between', gap: 5 },
  bar: { minWidth: 5, height: 5, borderRadius: 3 },
}));

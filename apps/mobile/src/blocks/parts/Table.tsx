import { linesOf, plainInline, withoutCitations, type PartOf } from '@visual-ai-answer/contract';
import { use } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { Card, column, isRightToLeft, makeStyles, space, Text, useTextScale } from '../../ui';
import { useSeriesColor } from '../chart/series-colors';
import { citeColumns, citeRows } from '../citations/cite-columns';
import { CitingContext } from '../citations/context';
import { Inline } from '../markdown/Inline';
import { Sideways } from '../markdown/Sideways';
import { columnWidths, isBetterStacked, overflows } from './table-fit';

type Props = PartOf<'table'> & { name: string };

const GAP = 10;
const INSET = 14;

/** The width that is left for the cells of a row. */
function useRoom(columns: number): number {
  return Math.min(useWindowDimensions().width, column.maxWidth) - 2 * (space.gutter + INSET + 2) - columns * GAP;
}

/** It lies in the row's padding, so that no row moves when its bars come or go. */
function Bar({ share, index, track = 1 }: { share?: number; index: number; track?: number }) {
  const styles = useStyles();
  const backgroundColor = useSeriesColor()(index);
  return share === undefined ? null : (
    <View style={[styles.bar, { width: `${share * track * 100}%`, backgroundColor }]} />
  );
}

function Grid({ name, ...table }: Props) {
  const styles = useStyles();
  const { corner, columns, rows } = table;
  const room = useRoom(columns.length);
  const widths = columnWidths(table, room, useTextScale());
  // Bars in columns of different widths need one scale, which is that of the narrowest.
  const barred = widths.slice(1).filter((_, index) => rows.some(({ cells }) => cells[index]?.bar !== undefined));
  const trackOf = (index: number) => Math.min(...barred) / (widths[index + 1] ?? 1);
  const sized = (index: number) => ({ width: widths[index], flexGrow: widths[index] });
  const cutOff = columns
    .filter((_, index) => overflows(widths.slice(0, index + 2), room + INSET))
    .map((heading) => plainInline(withoutCitations(heading)));
  // A phone's screen reader knows no tables, so it gets each row as a sentence.
  const sentences = Platform.OS === 'web' ? [] : linesOf(table).map((line) => plainInline(line));
  return (
    <>
      <Sideways startsAtRight={isRightToLeft(sentences.join(' '))}>
        <View role="table" aria-label={name} style={styles.grid}>
          <View role="row" style={styles.row}>
            {[corner ?? '', ...columns].map((heading, index) => (
              <View key={index} role={heading ? 'columnheader' : 'cell'} style={sized(index)}>
                <Inline text={heading} variant="control" weight="semibold" />
              </View>
            ))}
          </View>
          {rows.map(({ label, cells }, row) => (
            <View key={row} role="row" style={[styles.row, styles.ruled]}>
              <View role="rowheader" style={[styles.label, sized(0)]}>
                <Inline text={label} variant="control" weight="regular" color="muted" aria-label={sentences[row]} />
              </View>
              {columns.map((_, index) => (
                <View key={index} role="cell" style={sized(index + 1)}>
                  <Inline text={cells[index]?.text ?? '–'} variant="callout" />
                  <Bar share={cells[index]?.bar} index={index} track={trackOf(index)} />
                </View>
              ))}
            </View>
          ))}
        </View>
      </Sideways>
      {cutOff.length > 0 && (
        <Text variant="caption" color="muted" style={styles.hint}>
          Scroll sideways for {cutOff.filter(Boolean).join(', ') || 'more'}
        </Text>
      )}
    </>
  );
}

function CitedGrid(props: Props) {
  const citing = use(CitingContext);
  if (!citing) return <Grid {...props} />;
  const byRow = citeRows(props, citing.claims);
  const { claims, ...table } = citeColumns(byRow, byRow.claims);
  return (
    <CitingContext value={{ ...citing, claims }}>
      <Grid {...props} {...table} />
    </CitingContext>
  );
}

/** Each row as a group, with its cells under one another. */
function Stack({ name, corner, columns, rows }: Props) {
  const styles = useStyles();
  const colorOf = useSeriesColor();
  return (
    <View role="table" aria-label={name}>
      {rows.map(({ label, cells }, row) => (
        <View key={row} role="row" style={[styles.group, row > 0 && styles.ruled]}>
          <View role="rowheader">
            {corner && row === 0 ? <Inline text={corner} variant="micro" color="muted" /> : null}
            <Inline text={label} variant="label" />
          </View>
          {columns.map((heading, index) => (
            <View key={index} role="cell" style={[styles.entry, { borderColor: colorOf(index) }]}>
              <View style={styles.pair}>
                <Inline text={heading} variant="callout" weight="medium" color="muted" style={styles.words} />
                <Inline text={cells[index]?.text ?? '–'} variant="callout" style={styles.words} />
                <Bar share={cells[index]?.bar} index={index} />
              </View>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

export function TableBody(props: Props) {
  const stacked = isBetterStacked(props, useRoom(props.columns.length), useTextScale());
  return stacked ? <Stack {...props} /> : <CitedGrid {...props} />;
}

export function Table(props: Props) {
  return (
    <Card padded={false}>
      <TableBody {...props} />
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  grid: { flexGrow: 1 },
  row: { flexDirection: 'row', gap: GAP, paddingHorizontal: INSET, paddingTop: 11, paddingBottom: 14 },
  ruled: { borderTopWidth: 1, borderColor: colors.line },
  hint: { paddingHorizontal: INSET, paddingBottom: space.md },
  label: { paddingTop: 1 },
  bar: { position: 'absolute', bottom: -6, minWidth: 4, height: 4, borderRadius: 2 },
  group: { gap: space.md, padding: space.lg, paddingTop: space.md },
  pair: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
  words: { maxWidth: '100%' },
  entry: { paddingStart: space.md, borderStartWidth: 3 },
}));

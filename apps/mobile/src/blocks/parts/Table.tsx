import { linesOf, type PartOf } from '@visual-ai-answer/contract';
import { use } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { Card, column, makeStyles, space, useColors, useTextScale } from '../../ui';
import { citeColumns } from '../citations/cite-columns';
import { CitingContext } from '../citations/context';
import { Inline } from '../markdown/Inline';
import { plainText } from '../markdown/parse';

type Props = PartOf<'table'> & { name: string };

// A cell that is narrower or longer than this is easier to read across the whole card.
const LEAST_CHARS = 12;
const MOST_LINES = 4;
const CHAR_WIDTH = 8;
const LABEL_SHARE = 0.8;

function useSeries(): (index: number) => string | undefined {
  const { accent, amber, violet } = useColors();
  return (index) => [accent, amber, violet][index % 3];
}

function Bar({ share, index }: { share?: number; index: number }) {
  const styles = useStyles();
  const backgroundColor = useSeries()(index);
  return share === undefined ? null : <View style={[styles.bar, { width: `${share * 100}%`, backgroundColor }]} />;
}

function Grid({ name, ...table }: Props) {
  const styles = useStyles();
  const { columns, rows } = table;
  // A phone's screen reader knows no tables, so it gets each row as a sentence.
  const sentences = Platform.OS === 'web' ? [] : linesOf(table).map((line) => plainText(line));
  return (
    <View role="table" aria-label={name}>
      <View role="row" style={styles.row}>
        <View role="cell" style={styles.label} />
        {columns.map((heading, index) => (
          <View key={index} role="columnheader" style={styles.cell}>
            <Inline text={heading} variant="label" />
          </View>
        ))}
      </View>
      {rows.map(({ label, cells }, row) => (
        <View key={row} role="row" style={[styles.row, styles.ruled]}>
          <View role="rowheader" style={styles.label}>
            <Inline text={label} variant="control" weight="regular" color="muted" aria-label={sentences[row]} />
          </View>
          {columns.map((_, index) => (
            <View key={index} role="cell" style={styles.cell}>
              <Inline text={cells[index]?.text ?? '–'} variant="callout" />
              <Bar share={cells[index]?.bar} index={index} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

function CitedGrid(props: Props) {
  const citing = use(CitingContext);
  if (!citing) return <Grid {...props} />;
  const { claims, ...table } = citeColumns(props, citing.claims);
  return (
    <CitingContext value={{ ...citing, claims }}>
      <Grid {...props} {...table} />
    </CitingContext>
  );
}

/** Each row as a group, with its cells under one another. */
function Stack({ name, columns, rows }: Props) {
  const styles = useStyles();
  const colorOf = useSeries();
  return (
    <View role="table" aria-label={name}>
      {rows.map(({ label, cells }, row) => (
        <View key={row} role="row" style={[styles.group, row > 0 && styles.ruled]}>
          <View role="rowheader">
            <Inline text={label} variant="control" color="muted" />
          </View>
          {columns.map((heading, index) => (
            <View key={index} role="cell" style={[styles.entry, { borderColor: colorOf(index) }]}>
              <View style={styles.pair}>
                <Inline text={heading} variant="label" style={styles.words} />
                <Inline text={cells[index]?.text ?? '–'} variant="callout" style={styles.words} />
              </View>
              <Bar share={cells[index]?.bar} index={index} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

export function Table(props: Props) {
  const width = Math.min(useWindowDimensions().width, column.maxWidth) - 4 * space.gutter;
  const cellChars = width / (props.columns.length + LABEL_SHARE) / (CHAR_WIDTH * useTextScale());
  const longest = Math.max(...props.rows.flatMap(({ cells }) => cells.map(({ text }) => plainText(text).length)));
  const breaksLabel = props.rows.some(({ label }) => label.split(' ').some((word) => word.length > cellChars - 2));
  const cramped = cellChars < LEAST_CHARS || breaksLabel || longest > MOST_LINES * cellChars;
  return <Card padded={false}>{cramped ? <Stack {...props} /> : <CitedGrid {...props} />}</Card>;
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', gap: 10, paddingHorizontal: 14, paddingVertical: space.md },
  ruled: { borderTopWidth: 1, borderColor: colors.line },
  label: { flex: LABEL_SHARE, paddingTop: 1 },
  cell: { flex: 1, justifyContent: 'space-between', gap: 5 },
  bar: { minWidth: 5, height: 5, borderRadius: 3 },
  group: { gap: 10, padding: space.lg, paddingTop: space.md },
  pair: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
  words: { maxWidth: '100%' },
  entry: { gap: 2, paddingStart: space.md, borderStartWidth: 3 },
}));

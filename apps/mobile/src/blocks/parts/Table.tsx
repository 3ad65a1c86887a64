import {
  citeOnce,
  escapeMarkdown,
  linesOf,
  plainInline,
  TABLE_GAP,
  tableLayout,
  type CitedTable,
  type PartOf,
  type TableLayout,
} from '@visual-ai-answer/contract';
import { use, useState } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { Card, makeStyles, space, useTextScale } from '../../ui';
import { useSeriesColor } from '../chart/series-colors';
import { CitingContext } from '../citations/context';
import { BlockContext } from '../context';
import { Inline } from '../markdown/Inline';
import { useColumnWidth } from '../photos/Photos';

type Props = PartOf<'table'> & { name: string };
type Laid = CitedTable & TableLayout & { room: number };

const INSET = 14;
const BORDERS = 2;
/** In a card, headings wider than this share stand over their cells and not beside them. */
const MOST_FOR_HEADINGS = 0.38;

/** It lies in the row's padding. */
function Bar({ share, index, track = 1 }: { share?: number; index: number; track?: number }) {
  const styles = useStyles();
  const backgroundColor = useSeriesColor()(index);
  return share === undefined ? null : (
    <View style={[styles.bar, { width: `${share * track * 100}%`, backgroundColor }]} />
  );
}

/** Where rows have their labels on a line of their own, the first of them says what they are. */
function Corner({ text }: { text?: string }) {
  const styles = useStyles();
  return text ? <Inline text={text} variant="micro" color="muted" style={styles.shrinks} /> : null;
}

/** The tinted line of a table's headings, or of a card's name. */
function Head({ style, ...props }: ViewProps) {
  return (
    <BlockContext value={{ ...use(BlockContext), isTinted: true }}>
      <View {...props} style={[style, useStyles().head]} />
    </BlockContext>
  );
}

/** A grid, or bands. */
function Columns({ form, fontSize, widths, cited, ...table }: Laid) {
  const styles = useStyles();
  const { corner = '', columns, rows } = table;
  const isBanded = form === 'bands';
  const variant = fontSize === 15 ? 'callout' : 'caption';
  const cellWidths = widths.slice(isBanded ? 0 : 1);
  const sized = (width = 0) => ({ flexBasis: 0, flexGrow: width });
  const labelStyle = isBanded ? [styles.title, styles.band] : sized(widths[0]);
  // Bars in columns of different widths need one scale, which is that of the narrowest.
  const barred = cellWidths.filter((_, index) => rows.some(({ cells }) => cells[index]?.bar !== undefined));
  const trackOf = (index: number) => Math.min(...barred) / (cellWidths[index] ?? 1);
  // Colours tell things apart, and bars that run down a column are all of one measure.
  const runsDown = rows.some(
    ({ cells }) => cells.some(({ bar }) => bar !== undefined) && cells.every(({ bar }) => bar !== 1),
  );
  // A phone's screen reader knows no tables, so it gets each row as a sentence.
  const sentences = Platform.OS === 'web' ? [] : linesOf({ type: 'table', ...table }).map((line) => plainInline(line));
  return (
    <>
      <Head role="row" style={[styles.row, isBanded && styles.wrapping]}>
        <View role={corner && !isBanded ? 'columnheader' : 'cell'} style={labelStyle}>
          {!isBanded && <Inline text={corner} variant={variant} weight="semibold" color="accent" />}
        </View>
        {columns.map((heading, index) => (
          <View key={index} role={heading ? 'columnheader' : 'cell'} style={sized(cellWidths[index])}>
            <Inline text={heading} cites={cited.columns[index]} variant={variant} weight="semibold" color="accent" />
          </View>
        ))}
      </Head>
      {rows.map(({ label, cells }, row) => (
        <View key={row} role="row" style={[styles.row, isBanded && styles.wrapping, row > 0 && styles.ruled]}>
          <View role="rowheader" style={labelStyle}>
            <Inline
              text={label}
              cites={cited.rows[row]}
              variant={variant}
              weight={isBanded ? 'semibold' : 'medium'}
              aria-label={sentences[row]}
              style={styles.shrinks}
            />
            {isBanded && row === 0 && <Corner text={corner} />}
          </View>
          {columns.map((_, index) => (
            <View key={index} role="cell" style={sized(cellWidths[index])}>
              <Inline text={cells[index]?.text ?? '–'} variant={variant} />
              <Bar share={cells[index]?.bar} index={runsDown ? 0 : index} track={trackOf(index)} />
            </View>
          ))}
        </View>
      ))}
    </>
  );
}

function RowCards({ corner, columns, rows, cited, widths: [width = 0], room }: Laid) {
  const styles = useStyles();
  const isBeside = width <= room * MOST_FOR_HEADINGS;
  return rows.map(({ label, cells }, row) => (
    <View key={row} role="row" style={styles.card}>
      <Head role="rowheader" style={[styles.title, styles.entry]}>
        <Inline text={label} cites={cited.rows[row]} variant="label" color="accent" style={styles.shrinks} />
        {row === 0 && <Corner text={corner} />}
      </Head>
      {columns.map((heading, index) => (
        <View key={index} role="cell" style={[styles.entry, isBeside && styles.beside]}>
          <Inline text={heading} variant="caption" color="muted" style={isBeside && { width, flexShrink: 0 }} />
          <Inline text={cells[index]?.text ?? '–'} variant="callout" style={styles.shrinks} />
        </View>
      ))}
    </View>
  ));
}

/** All of a table, with no scrolling sideways. */
export function TableBody({ name, ...table }: Props) {
  const styles = useStyles();
  const citing = use(CitingContext);
  // One within a step or a list has less than the column, which only its layout tells.
  const [measured, setMeasured] = useState(0);
  const columnWidth = useColumnWidth();
  const room = (measured || columnWidth - BORDERS) - 2 * INSET;
  const layout = tableLayout(table, room, useTextScale());
  const uncited: CitedTable = { ...table, claims: [], cited: { table: [], rows: [], columns: [] }, credit: 'From' };
  const shown = citing ? citeOnce(table, citing.claims, layout.form) : uncited;
  const Form = layout.form === 'cards' ? RowCards : Columns;
  const cites = shown.cited.table;
  return (
    <CitingContext value={citing && { ...citing, claims: shown.claims }}>
      <View role="table" aria-label={name} onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout.width)}>
        <Form {...shown} {...layout} room={room} />
      </View>
      {cites.length > 0 && (
        <View style={[styles.foot, styles.ruled]}>
          {cites.map((cite, index) => {
            const { publisher = '' } = citing?.sources.find(({ n }) => n === cite.n) ?? {};
            const lead = index > 0 ? '' : `${shown.credit} `;
            return (
              <Inline
                key={cite.n}
                text={lead + escapeMarkdown(publisher)}
                cites={[cite]}
                variant="caption"
                color="muted"
              />
            );
          })}
        </View>
      )}
    </CitingContext>
  );
}

export function Table(props: Props) {
  return (
    <Card padded={false}>
      <TableBody {...props} />
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    columnGap: TABLE_GAP,
    paddingHorizontal: INSET,
    paddingTop: 10,
    paddingBottom: 12,
  },
  head: { paddingTop: 11, paddingBottom: 10, backgroundColor: colors.tint },
  wrapping: { flexWrap: 'wrap', rowGap: 2 },
  band: { width: '100%' },
  ruled: { borderTopWidth: 1, borderColor: colors.line },
  bar: { position: 'absolute', bottom: -5, minWidth: 4, height: 4, borderRadius: 2 },
  card: { gap: space.sm, paddingBottom: space.md },
  title: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: TABLE_GAP,
  },
  entry: { paddingHorizontal: INSET },
  beside: { flexDirection: 'row', alignItems: 'baseline', gap: TABLE_GAP },
  shrinks: { flexShrink: 1 },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingHorizontal: INSET,
    paddingVertical: 10,
  },
}));

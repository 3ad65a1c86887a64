import { lineLayout } from '@visual-ai-answer/contract';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text as Label } from 'react-native-svg';
import { faces, leftToRight, makeStyles, radius, Text, textUnits, useColors, useTextScale } from '../../ui';
import type { PlotProps } from './plot';
import { seriesDashes, useSeriesColor } from './series-colors';

const HEIGHT = 184;
const LABEL_SIZE = 11.5;
const MOST_TEXT_SCALE = 1.4;
/** Over a single line there is room for a tip above its highest point. */
const TIP = { room: 24, gap: 10, charWidth: 7.6, padding: 20 };

type Layout = ReturnType<typeof lineLayout>;

function Drawing({ layout, rows, picked }: Pick<PlotProps, 'rows' | 'picked'> & { layout: Layout }) {
  const colors = useColors();
  const colorOf = useSeriesColor();
  const { width, left, right, fontSize, gridLines, rowLabels, lines } = layout;
  const type = { ...faces.regular, fontSize, fill: colors.muted };
  return (
    <Svg width={width} height={HEIGHT}>
      {gridLines.map(({ y }) => (
        <Line key={y} x1={left} x2={right} y1={y} y2={y} stroke={colors.line} />
      ))}
      {[...gridLines.map(({ label }) => label), ...rowLabels].map(({ text, x, y, anchor }, index) => (
        <Label key={index} {...type} x={x} y={y} textAnchor={anchor}>
          {text}
        </Label>
      ))}
      {lines.map(({ line, area, points }, series) => (
        <G key={series} stroke={colorOf(series)}>
          {area ? <Path d={area} fill={colorOf(series)} fillOpacity={0.13} stroke="none" /> : null}
          <Path
            d={line}
            fill="none"
            strokeWidth={2.25}
            strokeLinecap="round"
            strokeLinejoin="round"
            strokeDasharray={seriesDashes[series]}
          />
          {points.map(({ row, x, y }) => {
            const isHollow = rows[row]?.points[series]?.isUnsourced;
            const size = row === picked ? 5 : isHollow ? 3.5 : 2.5;
            return (
              <Circle
                key={row}
                cx={x}
                cy={y}
                r={size}
                strokeWidth={1.5}
                fill={isHollow ? colors.card : colorOf(series)}
              />
            );
          })}
        </G>
      ))}
    </Svg>
  );
}

type Spot = Layout['lines'][number]['points'][number];

/** The value of one point, above all the points that it spans, with a stem down to its own. */
function Tip({ text, at, points, width }: { text: string; at: Spot; points: Spot[]; width: number }) {
  const styles = useStyles();
  const span = Math.min(width, text.length * TIP.charWidth * useTextScale() + TIP.padding);
  const left = Math.max(0, Math.min(width - span, at.x - span / 2));
  // The line also crosses its edges, on the way to the next points.
  const isUnder = (_: Spot, index: number) =>
    (points[index + 1]?.x ?? width) >= left && (points[index - 1]?.x ?? 0) <= left + span;
  const foot = Math.min(...points.filter(isUnder).map(({ y }) => y)) - TIP.gap;
  return (
    <>
      <View style={[styles.stem, { left: at.x - 0.5, bottom: HEIGHT - at.y + 5, height: at.y - foot }]} />
      <View aria-hidden style={[styles.tip, { left, width: span, bottom: HEIGHT - foot }]}>
        <Text variant="caption" weight="semibold" color="background" numberOfLines={1}>
          {text}
        </Text>
      </View>
    </>
  );
}

export function LineChart({ chart, rows, picked, onPick }: PlotProps) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const fontSize = LABEL_SIZE * Math.min(useTextScale(), MOST_TEXT_SCALE);
  const labels = rows.map(({ label }) => label);
  const layout = lineLayout(chart, labels, { width, height: HEIGHT, fontSize });
  const [only, another] = layout.lines;
  const tipped = another ? undefined : (only?.points.find(({ row }) => row === picked) ?? only?.points.at(-1));
  return (
    <View
      {...leftToRight}
      style={[leftToRight.style, styles.frame, !another && styles.underTip]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <>
          <View aria-hidden>
            <Drawing layout={layout} rows={rows} picked={picked} />
          </View>
          {only && tipped && (
            <Tip
              at={tipped}
              points={only.points}
              width={width}
              text={`${labels[tipped.row]}: ${rows[tipped.row]?.points[0]?.text}`}
            />
          )}
          {layout.places.map(({ row, x }, index, places) => {
            // Each point takes the taps that are nearest to it.
            const from = ((places[index - 1]?.x ?? -x) + x) / 2;
            const to = ((places[index + 1]?.x ?? 2 * width - x) + x) / 2;
            const strip = [styles.strip, { left: from, width: to - from }];
            return (
              <Pressable
                key={row}
                role="button"
                aria-label={rows[row]?.spoken}
                onPress={() => onPick(row)}
                style={strip}
              />
            );
          })}
        </>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { height: HEIGHT },
  underTip: { marginTop: textUnits(TIP.room) },
  stem: { position: 'absolute', width: 1, backgroundColor: colors.border },
  strip: { position: 'absolute', top: 0, bottom: 0 },
  tip: {
    position: 'absolute',
    alignItems: 'center',
    paddingVertical: 4,
    borderRadius: radius.sm,
    backgroundColor: colors.ink,
  },
}));

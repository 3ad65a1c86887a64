import { barSpanner } from '@visual-ai-answer/contract';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { makeStyles, radius, space, Text, textUnits, Touchable } from '../../ui';
import type { PlotProps } from './plot';
import { useSeriesColor } from './series-colors';

const THICKNESS = 14;
const CHAR_WIDTH = 8.5;

/** Bars lie on their sides, so that long labels fit a phone. Each has its value beside it. */
export function BarChart({ chart, rows, picked, onPick }: PlotProps) {
  const styles = useStyles();
  const colorOf = useSeriesColor();
  const spanOf = barSpanner(chart);
  const longest = Math.max(...rows.flatMap(({ points }) => points.map(({ text }) => text.length)));
  return (
    <View>
      {rows.map(({ label, points, spoken }, row) => (
        <Touchable
          key={row}
          aria-label={spoken}
          onPress={() => onPick(row)}
          style={[styles.row, row === picked && styles.picked]}
        >
          <Text variant="control">{label}</Text>
          {points.map(({ value, text, isUnsourced }, series) => (
            <View key={series} style={styles.point}>
              <View style={styles.track}>
                {value !== undefined && (
                  <Svg width="100%" height={THICKNESS}>
                    <Rect
                      {...spanOf(value)}
                      height={THICKNESS}
                      rx={4}
                      fill={colorOf(series)}
                      fillOpacity={isUnsourced ? 0.35 : 1}
                    />
                  </Svg>
                )}
              </View>
              <Text
                variant="caption"
                weight="medium"
                style={[styles.value, { width: textUnits((longest + 1) * CHAR_WIDTH) }]}
              >
                {text}
              </Text>
            </View>
          ))}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { marginHorizontal: -space.sm, paddingHorizontal: space.sm, paddingVertical: 5, borderRadius: radius.sm },
  picked: { backgroundColor: colors.tint },
  point: { flexDirection: 'row', alignItems: 'center' },
  track: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right', fontVariant: ['tabular-nums'] },
}));

import type { TripDay } from '@visual-ai-answer/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapCard } from '../../../blocks/map/MapCard';
import { Divider, NumberBadge, space, Text, Touchable } from '../../../ui';
import { counted, dotted, formatDay } from '../wording';
import { pinsOfTrip, sightsOf } from './route';
import { useGrowing } from './use-growing';
import type { Prices } from './use-prices';

interface Props {
  days: TripDay[];
  prices: Prices;
  onPick: (day: number) => void;
  /** What follows the days. It is drawn last, so that it never moves. */
  ending: ReactNode;
}

/** The whole trip: a map of its main sights, and its days at a glance. */
export function Overview({ days, prices, onPick, ending }: Props) {
  const pins = pinsOfTrip(days);
  const drawn = useGrowing(days.length);
  return (
    <View style={styles.overview}>
      {pins.length > 0 && (
        <>
          <MapCard label="Map of the whole trip" markers={pins} height={320} />
          <Text variant="caption" color="muted">
            The main sights in town, each with the number of its day.
          </Text>
        </>
      )}
      <View role="list" aria-label="Days">
        {days.slice(0, drawn).map((day) => (
          <View key={day.index} role="listitem">
            <Divider />
            <Touchable onPress={() => onPick(day.index)} style={styles.day}>
              <NumberBadge number={day.index + 1} />
              <View style={styles.words}>
                <Text variant="label">{day.title}</Text>
                <Text variant="caption" color="muted">
                  {dotted(formatDay(day.date), sightsOf(day).length > 0 && counted(sightsOf(day).length, 'sight'))}
                </Text>
              </View>
              <Text variant="control">{prices.about(prices.dayTotals[day.index] ?? 0)}</Text>
            </Touchable>
          </View>
        ))}
      </View>
      {drawn === Infinity && ending}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: space.md },
  day: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  words: { flex: 1 },
});

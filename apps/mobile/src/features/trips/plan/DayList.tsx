import { counted, type TripDay } from '@visual-ai-answer/contract';
import { StyleSheet, View } from 'react-native';
import { Divider, NumberBadge, space, Text, Touchable } from '../../../ui';
import { dotted, formatDay } from '../wording';
import { sightsOf } from './route';
import type { Prices } from './use-prices';

interface Props {
  days: TripDay[];
  prices?: Prices;
  disabled?: boolean;
  onPick: (day: number) => void;
}

export function DayList({ days, prices, disabled, onPick }: Props) {
  return (
    <View role="list" aria-label="Days">
      {days.map((day) => (
        <View key={day.index} role="listitem">
          <Divider />
          <Touchable disabled={disabled} onPress={() => onPick(day.index)} style={styles.day}>
            <NumberBadge number={day.index + 1} />
            <View style={styles.words}>
              <Text variant="label">{day.title}</Text>
              <Text variant="caption" color="muted">
                {dotted(formatDay(day.date), sightsOf(day).length > 0 && counted(sightsOf(day).length, 'sight'))}
              </Text>
            </View>
            {prices && <Text variant="control">{prices.about(prices.dayTotals[day.index] ?? 0)}</Text>}
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  words: { flex: 1 },
});

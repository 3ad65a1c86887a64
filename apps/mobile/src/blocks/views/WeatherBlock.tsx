import { forecastInWords, forecastDayName } from '@visual-ai-answer/contract';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';
import { Card, Icon, makeStyles, space, Text, textUnits } from '../../ui';
import type { BlockProps } from './props';
import { skies } from '../skies';

const degrees = (value: number) => `${Math.round(value)}°`;

export function WeatherBlock({ block }: BlockProps<'weather'>) {
  const { place, localTime, unit, now, days } = block.payload;
  const styles = useStyles();
  const coldest = Math.min(...days.map(({ low }) => low));
  const spread = Math.max(...days.map(({ high }) => high)) - coldest || 1;
  const share = (temperatures: number) => `${(temperatures / spread) * 100}%` as const;
  return (
    <Card padded={false}>
      <View style={styles.now}>
        <View style={styles.fill}>
          <Text variant="label">{place}</Text>
          <Text variant="display">{degrees(now.temperature) + unit}</Text>
          <Text variant="callout">
            {skies[now.sky].name}
            {now.feelsLike !== null && `, feels like ${degrees(now.feelsLike)}`}
          </Text>
          <Text variant="caption" color="muted">
            At {format(parseISO(localTime), 'HH:mm')} local time, {format(parseISO(localTime), 'EEE d MMM')}
          </Text>
        </View>
        <Icon icon={skies[now.sky].icon} size={56} color="accent" />
      </View>
      {days.map((day) => (
        <View
          key={day.date}
          accessible
          role="img"
          aria-label={`${forecastDayName(day)}: ${forecastInWords(day)}`}
          style={styles.day}
        >
          <Text variant="control" style={styles.figure}>
            {format(parseISO(day.date), 'EEE')}
          </Text>
          <Icon icon={skies[day.sky].icon} color="muted" />
          <Text variant="caption" color="accent" style={styles.figure}>
            {day.rainChance ? `${day.rainChance}%` : ''}
          </Text>
          <Text variant="control" color="muted">
            {degrees(day.low)}
          </Text>
          <View style={styles.track}>
            <View style={[styles.range, { left: share(day.low - coldest), width: share(day.high - day.low) }]} />
          </View>
          <Text variant="control">{degrees(day.high)}</Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  now: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg, backgroundColor: colors.tint },
  fill: { flex: 1, gap: 2 },
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  figure: { minWidth: textUnits(36) },
  track: { flex: 1, minWidth: 24, height: 5, borderRadius: 3, backgroundColor: colors.skeleton },
  range: { minWidth: 5, height: 5, borderRadius: 3, backgroundColor: colors.accent },
}));

import type { ForecastDay, Photo, Stop, TripDay } from '@visual-ai-answer/contract';
import Plane from 'lucide-react-native/icons/plane';
import Plus from 'lucide-react-native/icons/plus';
import Sunset from 'lucide-react-native/icons/sunset';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MapCard } from '../../../blocks/map/MapCard';
import { skies } from '../../../blocks/skies';
import { usePictureUrl } from '../../../data';
import { Chip, column, Icon, Notice, PhotoCard, space, Text, useTextScale, type Glyph } from '../../../ui';
import { dotted, formatDay } from '../wording';
import { mapOfDay } from './route';
import { RouteArt } from './RouteArt';
import { Timeline } from './Timeline';
import { Tips } from './Tips';
import { useGrowing } from './use-growing';
import type { Prices } from './use-prices';
import { useUnits } from './use-units';

/** Each costs about as much to draw as this many stops. */
const HEADER_ROWS = 2;
const MAP_ROWS = 4;
const ENDING_ROWS = 3;
const HEADER_PX = 150;
const WALK_WORTH_TELLING_KM = 0.5;

function forecastInWords({ sky, low, high, rainChance }: ForecastDay, fahrenheit: boolean): string {
  const degrees = (celsius: number) => Math.round(fahrenheit ? celsius * 1.8 + 32 : celsius);
  const rain = rainChance ? `, ${rainChance}% rain` : '';
  return `${skies[sky].name}, ${degrees(low)} to ${degrees(high)} °${fahrenheit ? 'F' : 'C'}${rain}`;
}

function Fact({ icon, words }: { icon: Glyph; words: string }) {
  return (
    <View style={styles.fact}>
      <Icon icon={icon} size={15} color="accent" />
      <Text variant="caption" color="muted" style={styles.shrink}>
        {words}
      </Text>
    </View>
  );
}

function CreditedCard({ photo, ...card }: ComponentProps<typeof PhotoCard> & { photo: Photo }) {
  return <PhotoCard {...card} uri={usePictureUrl(photo.url)} credit={photo.credit} />;
}

interface Props {
  day: TripDay;
  prices: Prices;
  onOpen: (stop: Stop) => void;
  onAdd?: () => void;
  /** What follows the day. It is drawn last, so that it never moves. */
  ending: ReactNode;
}

export function DayCard({ day, prices, onOpen, onAdd, ending }: Props) {
  const { index, title, walkKm, stops, forecast, daylight, warnings, tips } = day;
  const { distance, fahrenheit } = useUnits();
  const name = `Day ${index + 1}`;
  const total = prices.dayTotals[index] ?? 0;
  const caption = dotted(
    name,
    walkKm >= WALK_WORTH_TELLING_KM && `${distance(walkKm)} on foot`,
    total > 0 && prices.about(total),
  );
  const width = Math.min(useWindowDimensions().width, column.maxWidth);
  const textScale = useTextScale();
  // A photo is not cut to a strip on a wide screen, nor covered by large text.
  const height = Math.round(Math.max(HEADER_PX, day.photo ? width * 0.38 : 0) * textScale);
  const header = { title, caption, artwork: <RouteArt day={day} />, height };
  const map = mapOfDay(day);
  const drawn = useGrowing(HEADER_ROWS + stops.length + MAP_ROWS + ENDING_ROWS) - HEADER_ROWS;
  const afterStops = drawn - stops.length;
  return (
    <View role="group" aria-label={`${name}, ${formatDay(day.date, 'EEEE d MMMM')}`} style={styles.card}>
      {day.photo ? <CreditedCard photo={day.photo} {...header} /> : <PhotoCard {...header} />}
      {forecast && (
        <View style={styles.facts}>
          <Fact icon={skies[forecast.sky].icon} words={forecastInWords(forecast, fahrenheit)} />
          {daylight && <Fact icon={Sunset} words={`Sunset ${daylight.sunset}`} />}
        </View>
      )}
      {warnings.map((warning) => (
        <Notice key={warning} tone="warning" icon={TriangleAlert} message={warning} />
      ))}
      {stops.length > 0 ? (
        <Timeline day={day} drawn={drawn} prices={prices} onOpen={onOpen} />
      ) : (
        <Notice
          tone="info"
          icon={Plane}
          message={index === 0 ? 'The plan begins on the next day.' : 'This day is spent on the way.'}
        />
      )}
      {stops.length > 0 && afterStops > 0 && (
        <View style={styles.total}>
          {onAdd && day.kind !== 'travel' ? <Chip icon={Plus} label="Add a stop" onPress={onAdd} /> : <View />}
          <Text variant="control" color="muted">
            Day total <Text variant="label">{prices.about(total)}</Text>
          </Text>
        </View>
      )}
      {tips.length > 0 && afterStops > 0 && <Tips tips={tips} />}
      {map.markers.length > 1 && afterStops >= MAP_ROWS && (
        <MapCard label={`Route of day ${index + 1}`} height={240} {...map} />
      )}
      {drawn === Infinity && ending}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
    rowGap: space.xs,
  },
  fact: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrink: { flexShrink: 1 },
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});

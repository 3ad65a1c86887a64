import type { TripBase, TripDay } from '@visual-ai-answer/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapCard } from '../../../blocks/map/MapCard';
import { space, Text } from '../../../ui';
import { DayList } from './DayList';
import { pinsOfTrip } from './route';
import { TourRoute } from './TourRoute';
import { useGrowing } from './use-growing';
import type { Prices } from './use-prices';

interface Props {
  /** Only for a tour. */
  route?: TripBase[];
  days: TripDay[];
  prices: Prices;
  onPick: (day: number) => void;
  /** What stands between the map and the days. */
  children: ReactNode;
  /** What follows the days. It is drawn last, so that it never moves. */
  ending: ReactNode;
}

/** The whole trip: its route or a map of its main sights, and its days at a glance. */
export function Overview({ route, days, prices, onPick, children, ending }: Props) {
  const pins = route ? [] : pinsOfTrip(days);
  const drawn = useGrowing(days.length);
  return (
    <View style={styles.overview}>
      {route && <TourRoute {...{ route, days, prices, onPick }} />}
      {pins.length > 0 && (
        <>
          <MapCard label="Map of the whole trip" markers={pins} height={320} />
          <Text variant="caption" color="muted">
            The main sights in town, each with the number of its day.
          </Text>
        </>
      )}
      {children}
      {route && (
        <Text heading={2} variant="subtitle" style={styles.heading}>
          Day by day
        </Text>
      )}
      <DayList days={days.slice(0, drawn)} prices={prices} onPick={onPick} />
      {drawn === Infinity && ending}
    </View>
  );
}

const styles = StyleSheet.create({ overview: { gap: space.md }, heading: { marginTop: space.md } });

import { counted, formatDuration, listed, wayInWords, type TripBase, type TripDay } from '@visual-ai-answer/contract';
import { View } from 'react-native';
import { MapCard } from '../../../blocks/map/MapCard';
import { Icon, makeStyles, NumberBadge, space, Text, textUnits, Touchable } from '../../../ui';
import { dotted } from '../wording';
import { iconOf } from './mode-icons';
import type { Prices } from './use-prices';

function aboutBase(
  { place, asked, area, firstDay, lastDay, leaves }: TripBase,
  days: TripDay[],
  isLast: boolean,
): string {
  const outings = days.slice(firstDay + 1, lastDay).flatMap(({ kind, title }) => (kind === 'excursion' ? title : []));
  const facts = dotted(
    asked.hotel && (asked.hotel.includes(area) ? `Your hotel in ${area}` : asked.hotel),
    outings.length > 0 && `${outings.length === 1 ? 'A day out' : 'Days out'} to ${listed(outings)}`,
    isLast && leaves && (leaves.mode === 'air' ? `Fly home from ${place.name}` : `Home ${wayInWords(leaves)}`),
  );
  return facts || `Stay in ${area}`;
}

interface Props {
  route: TripBase[];
  days: TripDay[];
  prices: Prices;
  onPick: (day: number) => void;
}

/** A tour's bases on a map and in order. Their prices add up to the trip's total. */
export function TourRoute({ route, days, prices, onPick }: Props) {
  const styles = useStyles();
  const markers = route.map(({ place: { lat, lon, name } }, index) => ({ lat, lon, label: name, number: index + 1 }));
  return (
    <>
      <MapCard label="Map of the route" markers={markers} route={markers} height={218} named isListedBelow />
      <View role="list" aria-label="Route">
        {route.map((base, index) => {
          const onward = index < route.length - 1 && base.leaves;
          return (
            <View key={index} role="listitem">
              <Touchable onPress={() => onPick(base.firstDay)} style={styles.row}>
                <NumberBadge number={index + 1} />
                <View style={styles.heading}>
                  <View style={styles.words}>
                    <Text variant="label">{dotted(base.place.name, counted(base.nights, 'night'))}</Text>
                    <Text variant="caption" color="muted">
                      {aboutBase(base, days, index === route.length - 1)}
                    </Text>
                  </View>
                  <Text variant="control">{prices.about(prices.baseTotals[index] ?? 0)}</Text>
                </View>
              </Touchable>
              {onward && (
                <View style={styles.row}>
                  <View style={styles.rail}>
                    <View style={styles.dots} />
                  </View>
                  <View style={styles.journey}>
                    <Icon icon={iconOf(onward)} size={15} color="muted" />
                    <Text variant="caption" color="muted" style={styles.fill}>
                      About {formatDuration(onward.minutes)} {wayInWords(onward)}
                    </Text>
                  </View>
                </View>
              )}
            </View>
          );
        })}
      </View>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  heading: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: textUnits(140) },
  rail: { width: textUnits(23), alignSelf: 'stretch', alignItems: 'center' },
  // A border on all sides: iOS draws no dots for a single one.
  dots: { flex: 1, width: 0, borderWidth: 1, borderStyle: 'dotted', borderColor: colors.border },
  journey: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 7, paddingVertical: 6 },
  fill: { flex: 1 },
}));

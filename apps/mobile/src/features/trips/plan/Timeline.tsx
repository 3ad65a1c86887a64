import type { Leg, Stop, TripDay } from '@visual-ai-answer/contract';
import BedDouble from 'lucide-react-native/icons/bed-double';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Luggage from 'lucide-react-native/icons/luggage';
import Utensils from 'lucide-react-native/icons/utensils';
import { View } from 'react-native';
import { Icon, makeStyles, NumberBadge, radius, space, Text, textUnits, Touchable, useTextScale } from '../../../ui';
import { dotted } from '../wording';
import { iconOf } from './mode-icons';
import { numberOf } from './route';
import { hoursInWords, legInWords } from './stop-words';
import { StopTimes } from './StopTimes';
import type { Prices } from './use-prices';

const STACKED_FROM_SCALE = 1.4;

const kindIcons = { sight: CalendarClock, meal: Utensils, lodging: BedDouble, transfer: Luggage };

function Badge({ stop, number }: { stop: Stop; number?: number }) {
  const styles = useStyles();
  if (number) return <NumberBadge number={number} />;
  const isFilled = stop.kind === 'meal' || stop.appointment;
  return (
    <View style={[styles.badge, isFilled && styles.filled]}>
      <Icon
        icon={stop.transfer ? iconOf(stop.transfer) : kindIcons[stop.kind]}
        size={13}
        color={isFilled ? 'onAccent' : 'accent'}
      />
    </View>
  );
}

function LegLine({ leg }: { leg: Leg }) {
  const styles = useStyles();
  return (
    <View style={styles.leg}>
      <View style={styles.legIcon}>
        <Icon icon={iconOf(leg)} size={15} color="muted" />
      </View>
      <Text variant="caption" color="muted" style={styles.fill}>
        {dotted(legInWords(leg), leg.note)}
      </Text>
    </View>
  );
}

interface RowProps {
  stop: Stop;
  number?: number;
  /** The way on to the next stop. */
  leg?: Leg;
  price?: string;
  onOpen: (stop: Stop) => void;
}

function StopRow({ stop, number, leg, price, onOpen }: RowProps) {
  const styles = useStyles();
  // Beside large text, a column of times would leave the words a few letters a line.
  const isStacked = useTextScale() >= STACKED_FROM_SCALE;
  const times = <StopTimes stop={stop} inLine={isStacked} />;
  // A ticket or a meal needs no explaining, unlike a room, the day's fares or a missing price.
  const basis = stop.kind === 'lodging' || !price ? stop.cost?.basis : undefined;
  const details = [stop.note, dotted(hoursInWords(stop), basis)].filter(Boolean);
  return (
    <Touchable onPress={() => onOpen(stop)} style={styles.row}>
      {!isStacked && times}
      <View style={styles.rail}>
        <Badge stop={stop} number={number} />
        {leg && <View style={styles.dots} />}
      </View>
      <View style={styles.words}>
        {isStacked && times}
        <View style={styles.heading}>
          <Text variant="label" style={styles.title}>
            {stop.title}
          </Text>
          {price ? <Text variant="control">{price}</Text> : null}
        </View>
        {stop.sight?.unconfirmed && (
          <Text variant="caption" weight="medium" color="warning">
            Unconfirmed: suggested by AI, so check before you go.
          </Text>
        )}
        {details.length > 0 && (
          <Text variant="caption" color="muted">
            {details.join('\n')}
          </Text>
        )}
        {leg && <LegLine leg={leg} />}
      </View>
    </Touchable>
  );
}

interface Props {
  day: TripDay;
  /** How many of its stops to draw. */
  drawn: number;
  prices: Prices;
  onOpen: (stop: Stop) => void;
}

export function Timeline({ day, drawn, prices, onOpen }: Props) {
  return (
    <View role="list" aria-label="Stops">
      {day.stops.slice(0, drawn).map((stop, index) => (
        <View key={stop.id} role="listitem">
          <StopRow
            stop={stop}
            number={numberOf(day, stop)}
            leg={day.legs[index]}
            price={prices.tag(stop.priceBase, stop.cost)}
            onOpen={onOpen}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row' },
  rail: { alignItems: 'center' },
  badge: {
    width: textUnits(23),
    height: textUnits(23),
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  filled: { backgroundColor: colors.accent },
  // A border on all sides: iOS draws no dots for a single one.
  dots: {
    flex: 1,
    width: 0,
    marginVertical: space.xs,
    borderWidth: 1,
    borderStyle: 'dotted',
    borderColor: colors.border,
  },
  words: { flex: 1, gap: 1, paddingTop: 1, paddingLeft: 10 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  title: { flexGrow: 1, flexBasis: textUnits(110) },
  leg: { flexDirection: 'row', gap: 7, paddingTop: space.sm, paddingBottom: space.md },
  legIcon: { height: textUnits(19), justifyContent: 'center' },
  fill: { flex: 1 },
}));

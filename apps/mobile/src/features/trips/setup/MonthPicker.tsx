import { dateAfter, daysBetween } from '@visual-ai-answer/contract';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { getCalendars } from 'expo-localization';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton, makeStyles, radius, space, Text, Touchable } from '../../../ui';
import { formatDay } from '../wording';

const upTo = (length: number) => Array.from({ length }, (_, index) => index);

/** Always six weeks, so that the arrows stay under the thumb from month to month. */
function weeksOf(month: string): string[][] {
  const first = `${month}-01`;
  const weekStart = (getCalendars()[0].firstWeekday ?? 2) - 1;
  const lead = (new Date(first).getUTCDay() - weekStart + 7) % 7;
  return upTo(6).map((week) => upTo(7).map((day) => dateAfter(first, week * 7 + day - lead)));
}

interface Props {
  today: string;
  start: string;
  /** The trip's length, which is shaded from its start. */
  days: number;
  onPick: (date: string) => void;
}

export function MonthPicker({ today, start, days, onPick }: Props) {
  const styles = useStyles();
  const [month, setMonth] = useState(start.slice(0, 7));
  const weeks = weeksOf(month);
  const turn = (by: number) => setMonth(format(addMonths(parseISO(month), by), 'yyyy-MM'));

  function cell(date: string) {
    if (!date.startsWith(month)) return <View key={date} style={styles.cell} />;
    const offset = daysBetween(start, date);
    const shaded = offset >= 0 && offset < days;
    return (
      <Touchable
        key={date}
        aria-label={formatDay(date, 'EEEE d MMMM yyyy') + (offset === 0 ? ', selected' : '')}
        disabled={date < today}
        onPress={() => onPick(date)}
        style={[styles.cell, shaded && styles.shaded, offset === 0 && styles.first, offset === days - 1 && styles.last]}
      >
        <View style={[styles.disc, date === today && styles.today, offset === 0 && styles.start]}>
          <Text
            snug
            weight={shaded ? 'semibold' : undefined}
            color={offset === 0 ? 'onAccent' : date < today ? 'muted' : 'ink'}
          >
            {Number(date.slice(8))}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.picker}>
      <View style={styles.week}>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          disabled={today.startsWith(month)}
          onPress={() => turn(-1)}
        />
        <Text variant="heading" aria-live="polite" style={styles.centred}>
          {formatDay(month, 'MMMM yyyy')}
        </Text>
        <IconButton icon={ChevronRight} label="Next month" onPress={() => turn(1)} />
      </View>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <Text snug key={date} variant="caption" color="muted" style={styles.centred}>
            {formatDay(date, 'EEEEEE')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map(cell)}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  // Seven 44 px targets need nearly all of a 320 px screen.
  picker: { gap: space.xs, marginHorizontal: -14 },
  week: { flexDirection: 'row', alignItems: 'center' },
  centred: { flex: 1, textAlign: 'center' },
  cell: { flex: 1, minHeight: 44 },
  shaded: { backgroundColor: colors.tint },
  first: { borderTopLeftRadius: radius.md, borderBottomLeftRadius: radius.md },
  last: { borderTopRightRadius: radius.md, borderBottomRightRadius: radius.md },
  disc: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
  today: { borderWidth: 1, borderColor: colors.accent },
  start: { backgroundColor: colors.accent },
}));

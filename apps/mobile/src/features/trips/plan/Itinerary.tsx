import { shortName, type Stop, type Trip, type TripDay } from '@visual-ai-answer/contract';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Pencil from 'lucide-react-native/icons/pencil';
import { startTransition, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocalAnswer } from '../../../data';
import { openFile } from '../../../platform/sharing';
import { Button, Chip, Header, Notice, Screen, space, Text, toast, useTextScale, type ScrollHandle } from '../../../ui';
import { AnswerStatus } from '../../answer/AnswerStatus';
import { SourcesButton } from '../../answer/sources/SourcesButton';
import { ReportButton } from '../../privacy/ReportButton';
import { BookmarkButton } from '../../saved/BookmarkButton';
import { CurrencyPicker } from '../../settings/CurrencyPicker';
import { ShareButton } from '../../share/ShareButton';
import { formatDay } from '../wording';
import { calendarFileName, calendarOf } from './calendar';
import { DayCard } from './DayCard';
import { DayChips, type Page } from './DayChips';
import { Overview } from './Overview';
import { StopSheet } from './StopSheet';
import { Total } from './Total';
import { useGrowing } from './use-growing';
import { usePrices } from './use-prices';

interface Props {
  answer: LocalAnswer;
  trip: Trip;
  days: TripDay[];
  onReplaced: (newId: string) => void;
  onChangeTrip: () => void;
}

function exportCalendar(title: string, trip: Trip, days: TripDay[]) {
  const name = calendarFileName(shortName(trip.destination), trip.startDate);
  openFile({ name, type: 'text/calendar', text: calendarOf(title, trip, days, Date.now()) }).catch(() =>
    toast('The calendar file could not be saved. Try again.', { tone: 'error' }),
  );
}

/** Draws one day at a time, so that a fortnight costs no more than a weekend. */
export function Itinerary({ answer, trip, days, onReplaced, onChangeTrip }: Props) {
  const prices = usePrices(trip, days);
  const largeText = useTextScale() > 1.3;
  const scroller = useRef<ScrollHandle>(null);
  const [page, setPage] = useState<Page>(0);
  const [picking, setPicking] = useState(false);
  // The sheet keeps its stop while it slides away, and starts afresh at each opening.
  const [sheet, setSheet] = useState<{ opening: number; visible: boolean; day: number; stop?: Stop }>();
  const day = page === 'map' ? undefined : days[page];
  const next = day && days[day.index + 1];
  // Text is slowest to lay out the first time, so the total, the chips and the page each get a frame.
  const drawn = useGrowing(3, 1);
  const editable = answer.status === 'complete';

  const openSheet = (day: number, stop?: Stop) =>
    setSheet({ opening: (sheet?.opening ?? 0) + 1, visible: true, day, stop });
  const turnTo = (to: Page) => startTransition(() => setPage(to));
  useEffect(() => void scroller.current?.scrollTo({ y: 0, animated: false }), [page]);

  const ending = (
    <>
      {next && (
        <Button
          variant="secondary"
          label={`Next: ${formatDay(next.date, 'EEEE d')}`}
          trailingIcon={ArrowRight}
          onPress={() => turnTo(next.index)}
        />
      )}
      <Text variant="caption" color="muted">
        {trip.priceNotes.join(' ')}
      </Text>
      <View style={styles.more}>
        <Chip icon={Pencil} label="Change trip" onPress={onChangeTrip} />
        <SourcesButton answer={answer} />
        <ReportButton answerId={answer.id} />
      </View>
      <AnswerStatus answer={answer} onReplaced={onReplaced} />
    </>
  );

  return (
    <Screen
      header={
        <Header title={answer.title}>
          <Chip
            label={prices.wanted}
            aria-label={`Currency: ${prices.wanted}`}
            trailingIcon={ChevronDown}
            onPress={() => startTransition(() => setPicking(true))}
          />
        </Header>
      }
      footer={
        <>
          <Button
            variant="secondary"
            icon={CalendarPlus}
            label={largeText ? 'Calendar' : 'Add to calendar'}
            onPress={() => exportCalendar(answer.title, trip, days)}
            style={styles.fill}
          />
          <View style={styles.keep}>
            <BookmarkButton answerId={answer.id} />
            <ShareButton answerId={answer.id} />
          </View>
        </>
      }
      scrollProps={{ ref: scroller }}
      contentStyle={styles.content}
    >
      <Total trip={trip} prices={prices} />
      {drawn > 1 && <DayChips days={days} page={page} onPick={turnTo} />}
      {drawn > 2 && (
        <View style={styles.page}>
          {(page === 0 || page === 'map') && trip.warnings.map((warning) => <Notice key={warning} message={warning} />)}
          {day ? (
            <DayCard
              key={day.index}
              day={day}
              prices={prices}
              onOpen={(stop) => openSheet(day.index, stop)}
              onAdd={editable ? () => openSheet(day.index) : undefined}
              ending={ending}
            />
          ) : (
            <Overview days={days} prices={prices} onPick={turnTo} ending={ending} />
          )}
        </View>
      )}

      <CurrencyPicker
        visible={picking}
        onClose={() => startTransition(() => setPicking(false))}
        selected={prices.wanted}
        onSelect={prices.pick}
      />
      {sheet && (
        <StopSheet
          key={sheet.opening}
          {...sheet}
          onClose={() => setSheet((shown) => shown && { ...shown, visible: false })}
          answerId={answer.id}
          editable={editable}
          prices={prices}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.xs },
  page: { gap: 14, marginTop: space.xs },
  fill: { flex: 1, paddingHorizontal: space.md },
  keep: { flexDirection: 'row', marginBottom: 2, marginLeft: space.xs, marginRight: -space.xs },
  more: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});

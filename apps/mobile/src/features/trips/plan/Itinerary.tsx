import { shortName, type Stop, type Trip, type TripDay } from '@visual-ai-answer/contract';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import { startTransition, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThread, type LocalAnswer } from '../../../data';
import { useAppNavigation } from '../../../navigation/routes';
import { openFile } from '../../../platform/sharing';
import { Button, Chip, Header, Screen, space, Text, toast, useTextRoom, type ScrollHandle } from '../../../ui';
import { AnswerStatus } from '../../answer/AnswerStatus';
import { SourcesButton } from '../../answer/sources/SourcesButton';
import { ReportButton } from '../../privacy/ReportButton';
import { CurrencyPicker } from '../../settings/CurrencyPicker';
import { formatDay } from '../wording';
import { calendarFileName, calendarOf } from './calendar';
import { ChangeBar } from './ChangeBar';
import { DayCard } from './DayCard';
import { DayChips, type Page } from './DayChips';
import { Overview } from './Overview';
import { Conflicts, LastChange, Warnings } from './Remarks';
import { StopSheet } from './StopSheet';
import { Total } from './Total';
import { useGrowing } from './use-growing';
import { usePrices } from './use-prices';

/** With more bases than this, or on a shorter screen, what stands under the route is out of sight. */
const BASES_IN_VIEW = 3;
const TALL_SCREEN = 800;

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

function Questions({ answerId }: { answerId: string }) {
  const navigation = useAppNavigation();
  const id = useThread(answerId).at(-1);
  if (!id || id === answerId) return null;
  return <Chip icon={MessageCircle} label="Your questions" onPress={() => navigation.navigate('Answer', { id })} />;
}

/** Draws one day at a time, so that a fortnight costs no more than a weekend. */
export function Itinerary({ answer, trip, days, onReplaced, onChangeTrip }: Props) {
  const editable = answer.status !== 'streaming';
  const prices = usePrices(trip, days, editable);
  const route = trip.route && trip.route.length > 1 ? trip.route : undefined;
  const scroller = useRef<ScrollHandle>(null);
  const [picked, setPage] = useState<Page>(route ? 'map' : 0);
  // A change may have shortened the trip.
  const page = picked === 'map' || picked < days.length ? picked : 'map';
  const [isJustChanged, setJustChanged] = useState(false);
  const [picking, setPicking] = useState(false);
  // The sheet keeps its stop while it slides away, and starts afresh at each opening.
  const [sheet, setSheet] = useState<{ opening: number; visible: boolean; day: number; stop?: Stop }>();
  const day = page === 'map' ? undefined : days[page];
  const next = day && days[day.index + 1];
  // Text is slowest to lay out the first time, so the total, the chips and the page each get a frame.
  const drawn = useGrowing(3, 1);
  const isTall = useTextRoom().height >= TALL_SCREEN;
  const changeLeads = isJustChanged && (page !== 'map' || !route || route.length > BASES_IN_VIEW || !isTall);

  const openSheet = (day: number, stop?: Stop) =>
    setSheet({ opening: (sheet?.opening ?? 0) + 1, visible: true, day, stop });
  const turnTo = (to: Page) =>
    startTransition(() => {
      setPage(to);
      setJustChanged(false);
    });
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
      <Button
        variant="secondary"
        icon={CalendarPlus}
        label="Add to calendar"
        onPress={() => exportCalendar(answer.title, trip, days)}
      />
      <Text variant="caption" color="muted">
        {trip.priceNotes.join(' ')}
      </Text>
      <View style={styles.more}>
        <Chip icon={Pencil} label="Change trip" onPress={onChangeTrip} />
        <Questions answerId={answer.id} />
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
        <ChangeBar
          answerId={answer.id}
          day={day?.index}
          onChanged={() => {
            setJustChanged(true);
            scroller.current?.scrollTo({ y: 0, animated: false });
          }}
        />
      }
      scrollProps={{ ref: scroller }}
      contentStyle={styles.content}
    >
      <Total trip={trip} prices={prices} />
      {drawn > 1 && <DayChips days={days} isTour={Boolean(route)} page={page} onPick={turnTo} />}
      {drawn > 2 && (
        <View style={styles.page}>
          {changeLeads && <LastChange trip={trip} isNew />}
          {(page === 'map' || (page === 0 && !route)) && (
            <Conflicts trip={trip} said={isJustChanged ? trip.lastChange?.summary : ''} />
          )}
          {page === 0 && !route && <Warnings trip={trip} />}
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
            <Overview route={route} days={days} prices={prices} onPick={turnTo} ending={ending}>
              {!changeLeads && <LastChange trip={trip} isNew={isJustChanged} />}
              <Warnings trip={trip} />
            </Overview>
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
          days={days}
          sources={answer.sources}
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
  more: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});

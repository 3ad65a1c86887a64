import type { Source, Stop, TripDay, TripEdit } from '@visual-ai-answer/contract';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Navigation from 'lucide-react-native/icons/navigation';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConnection } from '../../../data';
import { openInMaps } from '../../../platform/maps-app';
import { Button, Notice, Sheet, space, Text, textUnits } from '../../../ui';
import { Alternatives } from './Alternatives';
import { DayList } from './DayList';
import { StopFacts } from './StopFacts';
import { useEdits } from './use-edits';
import type { Prices } from './use-prices';

interface Props {
  visible: boolean;
  onClose: () => void;
  answerId: string;
  day: number;
  days: TripDay[];
  sources: Source[];
  /** Without one, the sheet offers sights to add to the day. */
  stop?: Stop;
  editable: boolean;
  prices: Prices;
}

/** The other days in the same town. A sight in town cannot join a day out. */
function daysOpenTo({ stay }: Stop, from: number, days: TripDay[]): TripDay[] {
  const isDayOut = days[from]?.kind === 'excursion';
  return days.filter(
    ({ index, kind, stops }) =>
      index !== from &&
      (isDayOut || kind !== 'excursion') &&
      stops.filter((other) => other.stay === stay && other.kind === 'lodging').length > 1,
  );
}

export function StopSheet({ visible, onClose, answerId, day, days, sources, stop, editable, prices }: Props) {
  const { byHand } = useEdits(answerId);
  const offline = useConnection() === 'offline';
  const [choosing, setChoosing] = useState<'Instead of' | 'Move'>();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function make(edit: TripEdit) {
    setBusy(true);
    const failure = await byHand(edit);
    setProblem(failure?.message);
    if (failure) setBusy(false);
    else onClose();
  }

  const title = stop ? (choosing ? `${choosing} ${stop.title}` : stop.title) : `Add to day ${day + 1}`;
  const otherDays = stop ? daysOpenTo(stop, day, days) : [];
  return (
    <Sheet visible={visible} onClose={onClose} title={title}>
      {problem ? <Notice role="alert" tone="danger" message={problem} /> : null}
      {stop && choosing === 'Move' ? (
        <DayList days={otherDays} disabled={busy} onPick={(to) => make({ type: 'move', stopId: stop.id, day: to })} />
      ) : stop && !choosing ? (
        <>
          <StopFacts stop={stop} prices={prices} sources={sources} />
          <View style={styles.actions}>
            <Button
              icon={Navigation}
              label="Open in Maps"
              onPress={() =>
                openInMaps(stop.transfer?.from ?? stop.place).catch(() => setProblem('No maps app could be opened.'))
              }
              style={styles.wide}
            />
            {editable && stop.kind === 'sight' && !stop.appointment && (
              <>
                {otherDays.length > 0 && (
                  <Button
                    variant="secondary"
                    icon={CalendarDays}
                    label="Move to another day"
                    disabled={offline || busy}
                    onPress={() => setChoosing('Move')}
                    style={styles.wide}
                  />
                )}
                <Button
                  variant="secondary"
                  icon={ArrowLeftRight}
                  label="Swap"
                  disabled={offline || busy}
                  onPress={() => setChoosing('Instead of')}
                  style={styles.half}
                />
                <Button
                  variant="danger"
                  icon={Trash}
                  label="Remove"
                  disabled={offline}
                  busy={busy}
                  onPress={() => make({ type: 'remove', stopId: stop.id })}
                  style={styles.half}
                />
                {offline && (
                  <Text variant="caption" color="muted">
                    Changing the plan needs a connection.
                  </Text>
                )}
              </>
            )}
          </View>
        </>
      ) : (
        <Alternatives
          answerId={answerId}
          day={day}
          replacing={stop?.id}
          prices={prices}
          disabled={busy}
          onPick={({ sightId }) =>
            make(stop ? { type: 'swap', stopId: stop.id, sightId } : { type: 'add', day, sightId })
          }
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  wide: { width: '100%' },
  half: { flexGrow: 1, flexBasis: textUnits(130) },
});

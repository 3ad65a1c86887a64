import { dateAfter } from '@visual-ai-answer/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Pencil from 'lucide-react-native/icons/pencil';
import Sun from 'lucide-react-native/icons/sun';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useConnection } from '../../../data';
import type { ScreenProps } from '../../../navigation/routes';
import {
  Button,
  Card,
  Divider,
  Header,
  IconButton,
  Notice,
  radius,
  Screen,
  Sheet,
  type ScrollHandle,
} from '../../../ui';
import { CurrencyPicker } from '../../settings/CurrencyPicker';
import { formatDay } from '../wording';
import { Bookings } from './Bookings';
import { MonthPicker } from './MonthPicker';
import { PlaceField } from './PlaceField';
import { Preferences, Wishes } from './Preferences';
import { ChoiceRow, CountRow } from './Rows';
import { Stays } from './Stays';
import { readCount } from './typed';
import { useTripForm } from './use-trip-form';

export function TripSetup(props: ScreenProps<'TripSetup'>) {
  const [scroller, setScroller] = useState<ScrollHandle | null>(null);
  const [sheet, setSheet] = useState<'date' | 'currency'>();
  const offline = useConnection() === 'offline';
  const { draft, today, change, problems, blocked, locationNote, busy, locate, build } = useTripForm(props, () =>
    scroller?.scrollTo({ y: 0 }),
  );
  const form = { draft, change, problems };
  const days = problems.days ? 1 : readCount(draft.days);
  const close = () => setSheet(undefined);

  return (
    <Screen
      header={<Header title="Plan a trip" />}
      footer={
        <Button label="Build plan" disabled={blocked} busy={busy === 'building'} onPress={build} style={styles.build} />
      }
      scrollProps={{ ref: setScroller }}
    >
      {offline && <Notice icon={WifiOff} message="You're offline. What you enter here is kept for later." />}
      {Object.values(draft.choices ?? {}).some((choices) => choices?.length) && (
        <Notice
          tone="info"
          icon={Pencil}
          message="Your changes to the plan are kept where they still fit."
          action={{ label: 'Discard', onPress: () => change({ choices: undefined }) }}
        />
      )}
      <PlaceField
        label="Origin"
        placeholder={busy === 'locating' ? 'Finding you…' : 'Where from?'}
        icon={CircleDot}
        entry={draft.origin}
        onChange={(origin) => change({ origin })}
        error={problems.origin}
        hint={locationNote}
        whenEmpty={
          <IconButton
            icon={LocateFixed}
            label="Use my location"
            color="accent"
            disabled={busy === 'locating'}
            onPress={locate}
          />
        }
      />
      <Stays {...form} />
      <Card padded={false} style={styles.card}>
        <ChoiceRow
          icon={CalendarDays}
          label="Start date"
          value={formatDay(draft.startDate)}
          onPress={() => setSheet('date')}
        />
        <Divider />
        <CountRow
          icon={Sun}
          label="Days"
          value={draft.days}
          onChange={(typed) => change({ days: typed })}
          hint={days > 1 ? `To ${formatDay(dateAfter(draft.startDate, days - 1))}` : undefined}
          error={problems.days}
        />
        <Divider />
        <CountRow
          icon={Users}
          label="Travelers"
          value={draft.travelers}
          onChange={(travelers) => change({ travelers })}
          error={problems.travelers}
        />
        <Divider />
        <ChoiceRow icon={Wallet} label="Currency" value={draft.currency} onPress={() => setSheet('currency')} />
      </Card>
      <Preferences {...form} />
      <Wishes {...form} />
      <Bookings {...form} days={days} />

      <Sheet visible={sheet === 'date'} onClose={close} title="Start date">
        <MonthPicker
          today={today}
          start={draft.startDate}
          days={days}
          onPick={(startDate) => {
            change({ startDate });
            close();
          }}
        />
      </Sheet>
      <CurrencyPicker
        visible={sheet === 'currency'}
        onClose={close}
        selected={draft.currency}
        onSelect={(currency) => change({ currency })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ build: { flex: 1 }, card: { borderRadius: radius.md } });

import { dateAfter, tripLimits } from '@visual-ai-answer/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Ticket from 'lucide-react-native/icons/ticket';
import Trash from 'lucide-react-native/icons/trash';
import Utensils from 'lucide-react-native/icons/utensils';
import { Fragment, useState, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, Divider, Field, space, Text } from '../../../ui';
import { formatDay } from '../wording';
import { withChange, type AppointmentDraft, type FormProps, type StayDraft } from './draft';
import { Chips, Group, More, Pair } from './Group';
import { nameOf } from './Stays';

const TimeField = (field: ComponentProps<typeof Field>) => (
  <Field keyboardType="numbers-and-punctuation" maxLength={10} {...field} />
);
const NameField = (field: ComponentProps<typeof Field>) => (
  <Field autoCapitalize="words" autoCorrect={false} maxLength={tripLimits.nameChars} {...field} />
);

function Paid({ label, paid, onChange }: { label: string; paid: boolean; onChange: (paid: boolean) => void }) {
  return (
    <Chip
      icon={paid ? Check : undefined}
      label="Paid"
      aria-label={`Paid: ${label}`}
      selected={paid}
      onPress={() => onChange(!paid)}
      style={styles.paid}
    />
  );
}

const ends = [
  { time: 'arrivalTime', airport: 'arrivalAirport', name: 'Arrival', example: '15:30' },
  { time: 'departureTime', airport: 'departureAirport', name: 'Departure', example: '11:00' },
] as const;

function StayBookings({ draft: { stays }, change, problems }: FormProps) {
  return stays.map((stay, index) => {
    const set = (changes: Partial<StayDraft>) => change({ stays: withChange(stays, index, changes) });
    const [journey, hotel] = [
      `Leaving for ${nameOf(stay, index)} at`,
      `Hotel or district${stay.entry.text && ` in ${nameOf(stay, index)}`}`,
    ];
    return (
      <Fragment key={index}>
        {index > 0 && (
          <TimeField
            label={journey}
            placeholder="e.g. 09:40"
            value={stay.journeyTime}
            error={problems[`stays.${index}.journeyTime`]}
            onChangeText={(journeyTime) => set({ journeyTime })}
            trailing={<Paid label={journey} paid={stay.journeyPaid} onChange={(journeyPaid) => set({ journeyPaid })} />}
          />
        )}
        <NameField
          label={hotel}
          placeholder="Hotel name, district"
          value={stay.hotel}
          onChangeText={(name) => set({ hotel: name })}
          trailing={<Paid label={hotel} paid={stay.hotelPaid} onChange={(hotelPaid) => set({ hotelPaid })} />}
        />
      </Fragment>
    );
  });
}

function Appointment({
  index,
  days,
  draft: { appointments, startDate },
  change,
  problems,
}: FormProps & { index: number; days: number }) {
  const appointment = appointments[index] as AppointmentDraft;
  const set = (changes: Partial<AppointmentDraft>) =>
    change({ appointments: withChange(appointments, index, changes) });
  const field = (name: 'title' | 'start' | 'minutes' | 'where') => ({
    value: appointment[name],
    error: problems[`appointments.${index}.${name}`],
    onChangeText: (text: string) => set({ [name]: text }),
  });
  const dates = new Set([...Array.from({ length: days }, (_, day) => dateAfter(startDate, day)), appointment.date]);
  return (
    <View role="group" aria-label={`Appointment ${index + 1}`} style={styles.section}>
      <Divider />
      <NameField label="Appointment" placeholder="e.g. Opera tickets" autoCapitalize="sentences" {...field('title')} />
      <Group label="Day">
        {[...dates].map((date) => (
          <Chip key={date} label={formatDay(date)} selected={date === appointment.date} onPress={() => set({ date })} />
        ))}
      </Group>
      <Pair>
        <TimeField label="Starts at" placeholder="e.g. 19:30" {...field('start')} />
        <Field label="Minutes" inputMode="numeric" maxLength={3} {...field('minutes')} />
      </Pair>
      <NameField label="Where" placeholder="A sight, district or town" {...field('where')} />
      <Chips>
        <Chip
          icon={Utensils}
          label="It is a meal"
          selected={appointment.isMeal}
          onPress={() => set({ isMeal: !appointment.isMeal })}
        />
        <Chip
          icon={Trash}
          label="Remove"
          onPress={() => change({ appointments: appointments.filter((other) => other !== appointment) })}
        />
      </Chips>
    </View>
  );
}

/** What the traveller has settled already: journeys, hotels and appointments. */
export function Bookings({ days, ...form }: FormProps & { days: number }) {
  const { draft, change, problems } = form;
  const { stays, appointments, journeyPaid } = draft;
  const [open, setOpen] = useState(false);
  const hasAny =
    journeyPaid ||
    appointments.length > 0 ||
    ends.some(({ time, airport }) => draft[time] || draft[airport]) ||
    stays.some((stay) => stay.hotel || stay.hotelPaid || stay.journeyTime || stay.journeyPaid);
  if (!open && hasAny) setOpen(true);
  if (!open) return <More icon={Ticket} label="Already booked? Add it" onPress={() => setOpen(true)} />;

  const blank = { title: '', date: draft.startDate, start: '', minutes: '90', where: '', isMeal: false };
  return (
    <View style={styles.section}>
      <Text heading={2} variant="subtitle">
        Already booked
      </Text>
      {ends.map(({ time, airport, name, example }) => (
        <Pair key={name}>
          <TimeField
            label={`${name} time`}
            placeholder={`e.g. ${example}`}
            value={draft[time]}
            error={problems[time]}
            onChangeText={(text) => change({ [time]: text })}
          />
          <NameField
            label={`${name} airport`}
            placeholder="Name or code"
            value={draft[airport]}
            onChangeText={(text) => change({ [airport]: text })}
          />
        </Pair>
      ))}
      <View>
        <Chips>
          <Chip
            icon={journeyPaid ? Check : undefined}
            label="There and back is paid"
            selected={journeyPaid}
            onPress={() => change({ journeyPaid: !journeyPaid })}
          />
        </Chips>
        <Text variant="caption" color="muted">
          Times are local at the destination. What is paid stays out of the total.
        </Text>
      </View>
      <StayBookings {...form} />
      {appointments.map((_, index) => (
        <Appointment key={index} {...{ ...form, index, days }} />
      ))}
      {appointments.length < tripLimits.appointments && (
        <More
          icon={CalendarClock}
          label="Add an appointment"
          onPress={() => change({ appointments: [...appointments, blank] })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.lg }, paid: { marginRight: -space.sm } });

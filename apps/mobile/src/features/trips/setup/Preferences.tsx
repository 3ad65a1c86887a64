import { interests, paces, type Interest, type Pace } from '@visual-ai-answer/contract';
import Baby from 'lucide-react-native/icons/baby';
import Binoculars from 'lucide-react-native/icons/binoculars';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import Palette from 'lucide-react-native/icons/palette';
import Store from 'lucide-react-native/icons/store';
import Ticket from 'lucide-react-native/icons/ticket';
import Trees from 'lucide-react-native/icons/trees';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, Field, space, Text, textUnits, type Glyph } from '../../../ui';
import { capitalized } from '../wording';
import type { Draft, Problems } from './draft';

const paceHints: Record<Pace, string> = {
  relaxed: 'Later starts, a few sights and time to linger.',
  balanced: 'The main sights, with room to breathe.',
  packed: 'Early starts and as much as the day holds.',
};

const interestIcons: Record<Interest, Glyph> = {
  history: Landmark,
  art: Palette,
  nature: Trees,
  views: Binoculars,
  markets: Store,
  neighbourhoods: House,
};

function Group({ label, hint, children }: { label: string; hint?: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      <Text variant="control" color="muted">
        {label}
      </Text>
      <View style={styles.wrap}>{children}</View>
      {hint ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface Props {
  draft: Draft;
  change: (changes: Partial<Draft>) => void;
}

export function Preferences({ draft, change }: Props) {
  const toggle = (interest: Interest) =>
    change({ interests: interests.filter((each) => draft.interests.includes(each) !== (each === interest)) });
  return (
    <>
      <Group label="Pace" hint={paceHints[draft.pace]}>
        {paces.map((pace) => (
          <Chip
            key={pace}
            label={capitalized(pace)}
            selected={pace === draft.pace}
            onPress={() => change({ pace })}
            style={styles.pace}
          />
        ))}
      </Group>
      <Group label="Interests (optional)">
        {interests.map((interest) => (
          <Chip
            key={interest}
            icon={interestIcons[interest]}
            label={capitalized(interest)}
            selected={draft.interests.includes(interest)}
            onPress={() => toggle(interest)}
          />
        ))}
        <Chip
          icon={Baby}
          label="With children"
          selected={draft.withChildren}
          onPress={() => change({ withChildren: !draft.withChildren })}
        />
      </Group>
    </>
  );
}

const bookedTimes = [
  { field: 'arrivalTime', label: 'Arrival time', placeholder: 'e.g. 15:30' },
  { field: 'departureTime', label: 'Departure time', placeholder: 'e.g. 11:00' },
] as const;

export function BookedTimes({ draft, change, problems }: Props & { problems: Problems }) {
  const [open, setOpen] = useState(false);
  if (!open && (draft.arrivalTime || draft.departureTime)) setOpen(true);
  if (!open) {
    return (
      <Button
        variant="plain"
        icon={Ticket}
        label="Already booked? Add your times"
        onPress={() => setOpen(true)}
        style={styles.reveal}
      />
    );
  }
  return (
    <View style={styles.group}>
      <View style={styles.wrap}>
        {bookedTimes.map(({ field, ...words }) => (
          <View key={field} style={styles.time}>
            <Field
              {...words}
              keyboardType="numbers-and-punctuation"
              maxLength={10}
              value={draft[field]}
              error={problems[field]}
              onChangeText={(text) => change({ [field]: text })}
            />
          </View>
        ))}
      </View>
      <Text variant="caption" color="muted">
        At the destination, in its local time.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, rowGap: 2 },
  pace: { flexGrow: 1 },
  reveal: { alignSelf: 'flex-start', marginLeft: -space.md, marginTop: -space.sm },
  time: { flexGrow: 1, flexBasis: textUnits(120) },
});

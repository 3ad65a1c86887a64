import { counted, limits, shortName, tripLimits } from '@visual-ai-answer/contract';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MapPin from 'lucide-react-native/icons/map-pin';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { Chip, IconButton, space, Text, textUnits } from '../../../ui';
import { stayDraft, unbooked, withChange, type FormProps, type PlaceEntry, type StayDraft } from './draft';
import { Chips } from './Group';
import { PlaceField } from './PlaceField';
import { nearOf } from './places';

export const nameOf = ({ entry }: StayDraft, index: number) => shortName({ name: entry.text }) || `place ${index + 1}`;

function Nights({ nights, name, onChange }: { nights: number; name: string; onChange: (nights: number) => void }) {
  return (
    <View style={styles.nights}>
      <IconButton
        icon={Minus}
        label={`Fewer nights in ${name}`}
        color="accent"
        disabled={nights === 0}
        onPress={() => onChange(nights - 1)}
      />
      <Text variant="control" color={nights ? 'ink' : 'muted'} style={styles.count}>
        {nights ? counted(nights, 'night') : 'Any nights'}
      </Text>
      <IconButton
        icon={Plus}
        label={`More nights in ${name}`}
        color="accent"
        disabled={nights >= limits.tripDays - 1}
        onPress={() => onChange(nights + 1)}
      />
    </View>
  );
}

/** The destination, and for a tour each further place with its nights. */
export function Stays({ draft, change, problems }: FormProps) {
  const { stays, keepOrder } = draft;
  const isTour = stays.length > 1;

  function goTo(index: number, entry: PlaceEntry) {
    const stay = stays[index];
    if (!stay?.entry.place) return change({ stays: withChange(stays, index, { entry }) });
    change({
      ...(!isTour && unbooked),
      area: undefined,
      stays: withChange(stays, index, { ...stayDraft(entry), nights: stay.nights }),
    });
  }

  return (
    <View style={styles.stays}>
      {stays.map((stay, index) => (
        <View key={index}>
          <PlaceField
            label={index === 0 ? 'Destination' : `Place ${index + 1}`}
            hideLabel={index > 0}
            placeholder={index === 0 ? 'A city, region or country' : 'Where else?'}
            icon={MapPin}
            entry={stay.entry}
            near={nearOf(draft)}
            onChange={(entry) => goTo(index, entry)}
            error={problems[`stays.${index}.place`]}
          />
          {isTour && (
            <View style={styles.row}>
              <Nights
                nights={stay.nights}
                name={nameOf(stay, index)}
                onChange={(nights) => change({ stays: withChange(stays, index, { nights }) })}
              />
              <IconButton
                icon={Trash}
                label={`Remove ${nameOf(stay, index)}`}
                color="muted"
                onPress={() => change({ stays: stays.filter((other) => other !== stay) })}
              />
            </View>
          )}
        </View>
      ))}
      <Chips>
        {stays.length < tripLimits.stays && (
          <Chip icon={Plus} label="Add a place" onPress={() => change({ stays: [...stays, stayDraft()] })} />
        )}
        {isTour && (
          <Chip
            icon={ListOrdered}
            label="Keep this order"
            selected={keepOrder}
            onPress={() => change({ keepOrder: !keepOrder })}
          />
        )}
      </Chips>
      {problems.stays ? (
        <Text role="alert" variant="caption" color="danger">
          {problems.stays}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  stays: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingHorizontal: space.xs },
  nights: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  count: { flexShrink: 1, minWidth: textUnits(72), textAlign: 'center' },
});

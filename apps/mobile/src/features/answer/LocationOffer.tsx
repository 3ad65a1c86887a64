import { limits, shortName } from '@visual-ai-answer/contract';
import House from 'lucide-react-native/icons/house';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useData, useUser } from '../../data';
import { nearestTown } from '../../data/nearest-town';
import { Button, Card, Chip, Field, SectionHeading, space, Text } from '../../ui';

/** Finds or takes a town's name, and shows it before anything is asked with it. */
export function LocationOffer({ onChosen }: { onChosen: (town: string) => void }) {
  const { api } = useData();
  const homeTown = useUser().preferences?.homeTown;
  const [typed, setTyped] = useState('');
  const [locating, setLocating] = useState(false);
  const [problem, setProblem] = useState<string>();
  const town = typed.trim();

  function enter(name: string) {
    setTyped(name);
    setProblem(undefined);
  }

  async function locate() {
    setLocating(true);
    const nearest = await nearestTown(api, 'Type your town instead.');
    setLocating(false);
    if (nearest.ok) enter(nearest.value.name);
    else setProblem(nearest.failure.message);
  }

  return (
    <Card style={styles.offer}>
      <SectionHeading icon={MapPin} title="Where are you?" />
      <Text variant="control" weight="regular" color="muted">
        Only the town’s name goes with your question, never your position.
      </Text>
      <View style={styles.choices}>
        <Chip
          icon={LocateFixed}
          label={locating ? 'Finding your town…' : 'Use my location'}
          disabled={locating}
          onPress={() => void locate()}
        />
        {homeTown ? <Chip icon={House} label={homeTown} onPress={() => enter(homeTown)} /> : null}
      </View>
      <Field
        hideLabel
        label="Your town"
        placeholder="Or type a town"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="send"
        maxLength={limits.townChars}
        value={typed}
        error={problem}
        onChangeText={enter}
        onSubmitEditing={() => town && onChosen(town)}
      />
      {town ? <Button label={`Ask near ${shortName({ name: town })}`} onPress={() => onChosen(town)} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  offer: { gap: space.sm },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});

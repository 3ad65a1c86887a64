import { comforts, diets, interests, paces, type Interest, type Pace } from '@visual-ai-answer/contract';
import Baby from 'lucide-react-native/icons/baby';
import Binoculars from 'lucide-react-native/icons/binoculars';
import Footprints from 'lucide-react-native/icons/footprints';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import Palette from 'lucide-react-native/icons/palette';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Store from 'lucide-react-native/icons/store';
import Trees from 'lucide-react-native/icons/trees';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, Field, type Glyph } from '../../../ui';
import { capitalized } from '../wording';
import type { FormProps } from './draft';
import { Group, More } from './Group';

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

function toggled<Item>(all: readonly Item[], chosen: Item[], item: Item): Item[] {
  return all.filter((each) => chosen.includes(each) !== (each === item));
}

export function Preferences({ draft, change, problems }: FormProps) {
  return (
    <>
      <Group label="Pace" hint={paceHints[draft.pace]}>
        {paces.map((pace) => (
          <Chip
            key={pace}
            label={capitalized(pace)}
            selected={pace === draft.pace}
            onPress={() => change({ pace })}
            style={styles.fill}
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
            onPress={() => change({ interests: toggled(interests, draft.interests, interest) })}
          />
        ))}
      </Group>
      <Group label="Who is going (optional)">
        <Chip
          icon={Baby}
          label="With children"
          selected={draft.withChildren}
          onPress={() => change({ withChildren: !draft.withChildren })}
        />
        <Chip
          icon={Footprints}
          label="Little walking"
          selected={draft.littleWalking}
          onPress={() => change({ littleWalking: !draft.littleWalking })}
        />
      </Group>
      {draft.withChildren && (
        <Field
          label="Children’s ages"
          placeholder="e.g. 6, 9"
          hint="They count among the travelers."
          keyboardType="numbers-and-punctuation"
          maxLength={40}
          value={draft.childAges}
          error={problems.childAges}
          onChangeText={(childAges) => change({ childAges })}
        />
      )}
    </>
  );
}

export function Wishes({ draft, change, problems }: FormProps) {
  const [open, setOpen] = useState(false);
  if (!open && (draft.budget || draft.mustSee || draft.diets.length > 0 || draft.comfort !== 'mid-range'))
    setOpen(true);
  if (!open)
    return <More icon={SlidersHorizontal} label="Add a budget, must-sees or diet" onPress={() => setOpen(true)} />;
  return (
    <>
      <Group label="Diet (optional)">
        {diets.map((diet) => (
          <Chip
            key={diet}
            label={capitalized(diet)}
            selected={draft.diets.includes(diet)}
            onPress={() => change({ diets: toggled(diets, draft.diets, diet) })}
          />
        ))}
      </Group>
      <Field
        label="Must-sees"
        placeholder="Sights or days out, with commas"
        autoCapitalize="words"
        maxLength={1_000}
        value={draft.mustSee}
        error={problems.mustSee}
        onChangeText={(mustSee) => change({ mustSee })}
      />
      <Field
        label={`Budget in ${draft.budgetCurrency ?? draft.currency}`}
        placeholder="For everyone, journeys included"
        inputMode="decimal"
        maxLength={16}
        value={draft.budget}
        error={problems.budget}
        onChangeText={(budget) => change({ budget, ...(!budget && { budgetCurrency: undefined }) })}
      />
      <Group label="Rooms and meals">
        {comforts.map((comfort) => (
          <Chip
            key={comfort}
            label={capitalized(comfort)}
            selected={comfort === draft.comfort}
            onPress={() => change({ comfort })}
          />
        ))}
      </Group>
    </>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });

import { StyleSheet, View } from 'react-native';
import { Chip, Icon, space, Text, type Glyph } from '../../ui';

interface Props<Choice extends string> {
  icon: Glyph;
  label: string;
  choices: Record<Choice, string>;
  chosen: Choice;
  onChoose: (choice: Choice) => void;
}

/** A setting with so few choices that all are shown. */
export function ChoiceRow<Choice extends string>({ icon, label, choices, chosen, onChoose }: Props<Choice>) {
  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <Icon icon={icon} size={20} color="accent" />
        <Text>{label}</Text>
      </View>
      <View role="group" aria-label={label} style={styles.choices}>
        {(Object.keys(choices) as Choice[]).map((choice) => (
          <Chip
            key={choice}
            label={choices[choice]}
            selected={choice === chosen}
            onPress={() => choice !== chosen && onChoose(choice)}
            style={styles.choice}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: 14, paddingBottom: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  choice: { flexGrow: 1 },
});

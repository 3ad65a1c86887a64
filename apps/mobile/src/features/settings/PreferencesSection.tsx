import Coins from 'lucide-react-native/icons/coins';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance, useData, useUser, type Appearance } from '../../data';
import { Chip, Icon, space, Text } from '../../ui';
import { storing } from '../history/storing';
import { CurrencyPicker } from './CurrencyPicker';
import { Row, Section } from './Section';

const appearances: Record<Appearance, string> = { system: 'System', light: 'Light', dark: 'Dark' };

function AppearanceRow() {
  const [appearance, setAppearance] = useAppearance();
  return (
    <View style={styles.appearance}>
      <View style={styles.line}>
        <Icon icon={SunMoon} size={20} color="accent" />
        <Text>Appearance</Text>
      </View>
      <View role="group" aria-label="Appearance" style={styles.choices}>
        {(Object.keys(appearances) as Appearance[]).map((choice) => (
          <Chip
            key={choice}
            label={appearances[choice]}
            selected={choice === appearance}
            onPress={() => setAppearance(choice)}
            style={styles.choice}
          />
        ))}
      </View>
    </View>
  );
}

export function PreferencesSection() {
  const { session } = useData();
  const { currency } = useUser();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Section title="Preferences">
        <Row icon={Coins} label="Default currency" value={currency} onPress={() => setPicking(true)} />
        <AppearanceRow />
      </Section>
      <CurrencyPicker
        visible={picking}
        onClose={() => setPicking(false)}
        selected={currency}
        onSelect={(code) => storing(session.setCurrency(code))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  appearance: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: 14, paddingBottom: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  choice: { flexGrow: 1 },
});

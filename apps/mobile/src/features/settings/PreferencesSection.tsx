import { limits } from '@visual-ai-answer/contract';
import Ban from 'lucide-react-native/icons/ban';
import Coins from 'lucide-react-native/icons/coins';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Volume from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { useAppearance, useData, useUser, type Appearance } from '../../data';
import { canListen } from '../../platform/recogniser';
import { storing } from '../history/storing';
import { SitesSheet } from '../sites/SitesSheet';
import { useSpokenAnswers } from '../voice/use-read-answer';
import { ChoiceRow } from './ChoiceRow';
import { CurrencyPicker } from './CurrencyPicker';
import { Row, Section } from './Section';
import { usePreferences } from './use-preferences';

const appearances: Record<Appearance, string> = { system: 'System', light: 'Light', dark: 'Dark' };

export function PreferencesSection() {
  const { session } = useData();
  const { currency } = useUser();
  const [appearance, setAppearance] = useAppearance();
  const [spokenAnswers, setSpokenAnswers] = useSpokenAnswers();
  const [{ blockedSites = [] }, change] = usePreferences();
  const [sheet, setSheet] = useState<'currency' | 'sites'>();
  const close = () => setSheet(undefined);
  return (
    <>
      <Section title="Preferences">
        <Row icon={Coins} label="Default currency" value={currency} onPress={() => setSheet('currency')} />
        <Row
          icon={Ban}
          label="Blocked sites"
          value={String(blockedSites.length || 'None')}
          onPress={() => setSheet('sites')}
        />
        <ChoiceRow
          icon={SunMoon}
          label="Appearance"
          choices={appearances}
          chosen={appearance}
          onChoose={setAppearance}
        />
        {canListen() && (
          <ChoiceRow
            icon={Volume}
            label="Answer spoken questions"
            choices={{ aloud: 'Aloud', silently: 'Silently' }}
            chosen={spokenAnswers}
            onChoose={setSpokenAnswers}
          />
        )}
      </Section>
      <CurrencyPicker
        visible={sheet === 'currency'}
        onClose={close}
        selected={currency}
        onSelect={(code) => storing(session.setCurrency(code))}
      />
      <SitesSheet
        visible={sheet === 'sites'}
        onClose={close}
        title="Blocked sites"
        purpose="Searches for your answers leave out these sites and their subdomains."
        sites={blockedSites}
        limit={limits.blockedSites}
        onAdd={(block) => change({ block })}
        onRemove={(site) => change({ unblock: [site] })}
      />
    </>
  );
}

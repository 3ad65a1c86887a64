import { languages, limits } from '@visual-ai-answer/contract';
import House from 'lucide-react-native/icons/house';
import Languages from 'lucide-react-native/icons/languages';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState } from 'react';
import { PickerSheet } from '../../ui';
import { ChoiceRow } from './ChoiceRow';
import { Row, Section } from './Section';
import { TextRow } from './TextRow';
import { usePreferences } from './use-preferences';

const asAsked = { value: '', label: 'As I ask' };
const languageOptions = [asAsked, ...languages.map(({ tag, name, own }) => ({ value: tag, label: name, detail: own }))];
const unitChoices = { automatic: 'Auto', metric: 'Metric', imperial: 'Imperial' };

export function AboutMeSection() {
  const [{ language = '', units = 'automatic', homeTown, style }, change] = usePreferences();
  const [picking, setPicking] = useState(false);
  const languageName = languageOptions.find(({ value }) => value === language)?.label ?? language;
  return (
    <>
      <Section title="About me" note="The model that writes your answers gets this. It is not searched for or shared.">
        <Row icon={Languages} label="Answer language" value={languageName} onPress={() => setPicking(true)} />
        <TextRow
          icon={House}
          label="Home town"
          placeholder="Town and country"
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          maxLength={limits.townChars}
          value={homeTown}
          onChange={(text) => change({ homeTown: text })}
        />
        <TextRow
          multiline
          icon={MessageSquareText}
          label="How I like answers"
          placeholder="Short and plain. I’m vegetarian, and I code in Python."
          hint={`Up to ${limits.styleChars} characters`}
          maxLength={limits.styleChars}
          value={style}
          onChange={(text) => change({ style: text })}
        />
        <ChoiceRow
          icon={Ruler}
          label="Units"
          choices={unitChoices}
          chosen={units}
          onChoose={(choice) => change({ units: choice === 'automatic' ? null : choice })}
        />
      </Section>
      <PickerSheet
        visible={picking}
        onClose={() => setPicking(false)}
        title="Answer language"
        options={languageOptions}
        selected={language}
        onSelect={(tag) => change({ language: tag || null })}
      />
    </>
  );
}

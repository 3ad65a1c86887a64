import { languages, type Skill } from '@visual-ai-answer/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow, haptics, PickerSheet, Text } from '../../ui';
import type { SkillForm } from './use-skill-form';

const languageOptions = languages.map(({ tag, name, own }) => ({
  value: tag,
  label: name,
  detail: own === name ? undefined : own,
}));

function Choice({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={label}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <ChipRow>{children}</ChipRow>
    </View>
  );
}

function LanguageChoice({ tag, onPick }: { tag: string; onPick: (tag: string) => void }) {
  const [picking, setPicking] = useState(false);
  const name = languages.find((language) => language.tag === tag)?.name ?? tag;
  return (
    <Choice label="Translate into">
      <Chip
        label={name}
        aria-label={`Target language: ${name}`}
        trailingIcon={ChevronDown}
        onPress={() => setPicking(true)}
      />
      <PickerSheet
        visible={picking}
        onClose={() => setPicking(false)}
        title="Translate into"
        options={languageOptions}
        selected={tag}
        onSelect={onPick}
      />
    </Choice>
  );
}

interface Props {
  skill: Skill;
  form: SkillForm;
  onChange: (changes: Partial<SkillForm>) => void;
}

export function Choices({ skill, form, onChange }: Props) {
  if (!skill.translates && !skill.options) return null;
  return (
    <View style={styles.choices}>
      {skill.translates && <LanguageChoice tag={form.targetLang} onPick={(targetLang) => onChange({ targetLang })} />}
      {Object.entries(skill.options ?? {}).map(([name, { label, choices }]) => (
        <Choice key={name} label={label}>
          {Object.keys(choices).map((choice) => (
            <Chip
              key={choice}
              label={choice.charAt(0).toUpperCase() + choice.slice(1)}
              selected={form.options[name] === choice}
              onPress={() => {
                haptics.select();
                onChange({ options: { ...form.options, [name]: choice } });
              }}
            />
          ))}
        </Choice>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ choices: { gap: 6 } });

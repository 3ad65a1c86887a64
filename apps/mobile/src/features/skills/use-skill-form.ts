import { skills, type SkillInput, type SkillName } from '@visual-ai-answer/contract';
import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { useStoredValue } from '../../data';
import { useDraftFiles } from '../composer/use-draft-files';

export interface SkillForm {
  text: string;
  options: Record<string, string>;
  targetLang: string;
  /** Those of the result on screen, which serve again until others are attached. */
  attachments?: string[];
}

export type SkillFields = ReturnType<typeof useSkillForm>;
type Input = SkillInput & Pick<SkillForm, 'attachments'>;

const NO_CHOICES: SkillForm['options'] = {};

/** Every option of the skill with its choice, or its default. */
function choicesOf(skill: SkillName, given: SkillForm['options'] = {}): SkillForm['options'] {
  const entries = Object.entries(skills[skill].options ?? {}).map(([name, { choices }]) => {
    const names = Object.keys(choices);
    return [name, names.find((choice) => choice === given[name]) ?? names[0]];
  });
  return Object.fromEntries(entries);
}

function inputOf(skill: SkillName, { text, options, targetLang, attachments }: Omit<Input, 'skill'>): Input {
  return {
    skill,
    text,
    attachments,
    options: choicesOf(skill, options),
    ...(skills[skill].translates && { targetLang }),
  };
}

/**
 * What the screen's fields hold. The text, the choices and the language are kept on the device. A stored answer
 * shows its own request instead, and leaves the draft alone unless its text is edited.
 */
export function useSkillForm(skill: SkillName, shown: Input | undefined) {
  const [draft, setDraft] = useStoredValue(`draft:skill:${skill}`, '');
  const [choices, setChoices] = useStoredValue(`skill-options:${skill}`, NO_CHOICES);
  const [language, setLanguage] = useStoredValue(
    'skill-language',
    getLocales()[0]?.languageCode === 'en' ? 'es' : 'en',
  );
  const files = useDraftFiles(`draft:skill:${skill}`, 'skill');
  const [edited, setEdited] = useState<Partial<SkillForm>>({});

  const form: SkillForm = {
    text: shown?.text ?? draft,
    options: choicesOf(skill, shown?.options ?? choices),
    targetLang: shown?.targetLang ?? language,
    attachments: shown?.attachments,
    ...edited,
  };
  const input = inputOf(skill, form);

  return {
    form,
    input,
    files,
    /** The answer on screen is for exactly what the fields hold. */
    answered:
      shown !== undefined &&
      files.items.length === 0 &&
      JSON.stringify(input) === JSON.stringify(inputOf(skill, shown)),
    /** Keeps the fields as they are while another answer loads. */
    hold(attachments: SkillForm['attachments']) {
      setEdited({ ...form, attachments });
      files.release();
    },
    change(changes: Partial<SkillForm>) {
      setEdited({ ...edited, ...changes });
      if (changes.text !== undefined) setDraft(changes.text);
      if (changes.options) setChoices(changes.options);
      if (changes.targetLang) setLanguage(changes.targetLang);
    },
  };
}

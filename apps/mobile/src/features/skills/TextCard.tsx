import { limits, skillDraftSchema, type Skill } from '@visual-ai-answer/contract';
import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { Button, Text, toast, useTextScale } from '../../ui';
import { Composer } from '../composer/Composer';
import type { SkillFields } from './use-skill-form';

interface Props {
  skill: Skill;
  fields: SkillFields;
  /** Gives way to a result. */
  compact: boolean;
}

/** A text over the limit is kept whole and marked, so that nothing pasted is cut unnoticed. */
export function TextCard({ skill, fields: { form, files, change }, compact }: Props) {
  const { text, attachments } = form;
  const scale = useTextScale();

  async function paste() {
    const pasted = await getStringAsync().catch(() => '');
    if (pasted) change({ text: pasted });
    else toast('There is no text to paste');
  }

  function clear() {
    change({ text: '', attachments: undefined });
    toast('Cleared', { action: { label: 'Undo', onPress: () => change({ text, attachments }) } });
  }

  return (
    <View style={styles.group}>
      <Composer
        form="card"
        label="Your text"
        placeholder={
          (attachments || files.items.length > 0) && !skill.translates ? 'Anything to focus on?' : skill.placeholder
        }
        maxChars={limits.skillChars}
        text={text}
        onChangeText={(typed) => change({ text: typed })}
        files={skill.reads ? files : undefined}
        inputStyle={{ minHeight: 0, height: compact ? 48 * scale : 180 }}
        tools={
          text || attachments ? (
            <Button variant="plain" icon={X} label="Clear" onPress={clear} />
          ) : (
            <Button variant="plain" icon={ClipboardPaste} label="Paste" onPress={() => void paste()} />
          )
        }
      />
      {text.length > limits.skillChars && (
        <Text role="alert" variant="caption" color="danger">
          {skillDraftSchema.safeParse(text).error?.issues[0]?.message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: 6 } });

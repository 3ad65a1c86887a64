import { limits, skillTextSchema } from '@visual-ai-answer/contract';
import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Card, Input, makeStyles, space, Text, toast, useTextScale } from '../../ui';

interface Props {
  text: string;
  onChange: (text: string) => void;
  placeholder: string;
  /** Gives way to a result. */
  compact: boolean;
}

/** A text over the limit is kept whole and marked, so that nothing pasted is cut unnoticed. */
export function TextCard({ text, onChange, placeholder, compact }: Props) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const scale = useTextScale();
  const height = compact ? 72 * scale : 190;
  const tooLong = text.length > limits.skillChars;

  async function paste() {
    const pasted = await getStringAsync().catch(() => '');
    if (pasted) onChange(pasted);
    else toast('There is no text to paste');
  }

  function clear() {
    onChange('');
    toast('Text cleared', { action: { label: 'Undo', onPress: () => onChange(text) } });
  }

  return (
    <View style={styles.group}>
      <Card padded={false} style={[focused && styles.focused, tooLong && styles.invalid]}>
        <Input
          multiline
          aria-label="Your text"
          aria-invalid={tooLong}
          placeholder={placeholder}
          value={text}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, { height }]}
        />
        <View style={styles.tools}>
          <Text variant="caption" color={tooLong ? 'danger' : 'muted'}>
            {text.length.toLocaleString()} / {limits.skillChars.toLocaleString()}
          </Text>
          {text ? (
            <Button variant="plain" icon={X} label="Clear" onPress={clear} />
          ) : (
            <Button variant="plain" icon={ClipboardPaste} label="Paste" onPress={() => void paste()} />
          )}
        </View>
      </Card>
      {tooLong && (
        <Text role="alert" variant="caption" color="danger">
          {skillTextSchema.safeParse(text).error?.issues[0]?.message}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  group: { gap: 6 },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: { marginTop: space.lg, paddingHorizontal: space.lg, textAlignVertical: 'top' },
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
}));

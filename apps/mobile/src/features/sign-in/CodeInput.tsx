import { asTyped, limits } from '@visual-ai-answer/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Input, makeStyles, radius, space, Text } from '../../ui';

interface Props {
  code: string;
  invalid: boolean;
  editable: boolean;
  onChange: (code: string) => void;
}

/** One real input lies unseen over the boxes, so that pasting, autofill and screen readers all work. */
export function CodeInput({ code, invalid, editable, onChange }: Props) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: limits.codeDigits }, (_, index) => (
          <View
            key={index}
            style={[styles.box, invalid && styles.invalid, focused && index === code.length && styles.next]}
          >
            <Text variant="subtitle">{code[index] ?? ' '}</Text>
          </View>
        ))}
      </View>
      <Input
        aria-label={`${limits.codeDigits}-digit code`}
        aria-invalid={invalid}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        readOnly={!editable}
        value={code}
        onChangeText={(typed) => onChange(asTyped(typed).replace(/\D/g, '').slice(0, limits.codeDigits))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  boxes: { flexDirection: 'row', gap: space.sm },
  box: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.lg,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  next: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // Android takes `transparent` for no colour at all, and draws black digits over the boxes.
  input: { color: 'rgba(255, 255, 255, 0)' },
}));

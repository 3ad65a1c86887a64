import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Input, type InputProps } from './Input';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

interface Props extends InputProps {
  label: string;
  /** Leaves the label to screen readers, where a placeholder or an icon already says it. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Field({ label, hideLabel, error, hint, leading, trailing, onFocus, onBlur, style, ...input }: Props) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="control" color="muted">
          {label}
        </Text>
      )}
      <View style={[styles.frame, focused && styles.focused, Boolean(error) && styles.invalid]}>
        {leading}
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
        />
        {trailing}
      </View>
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: { flex: 1, minHeight: 50, paddingVertical: space.md },
  multiline: { minHeight: 140, textAlignVertical: 'top' },
}));

import type { ComponentRef, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, type TextStyle } from 'react-native';
import { typography, type TextProps } from './Text';
import { useColors, useScheme } from './theme';

export type InputHandle = ComponentRef<typeof TextInput>;

export interface InputProps extends TextInputProps, Pick<TextProps, 'variant' | 'snug'> {
  ref?: Ref<InputHandle>;
}

/** A text input without a frame. Whatever frames it shows the focus. */
export function Input({ variant = 'body', snug, style, ...props }: InputProps) {
  const colors = useColors();
  const type = typography(variant, snug);
  return (
    <TextInput
      maxFontSizeMultiplier={type.maxFontSizeMultiplier}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      keyboardAppearance={useScheme()}
      {...props}
      style={[
        type.style,
        styles.input,
        props.multiline ? styles.growing : styles.oneLine,
        { color: colors.ink },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
  // A phone's input grows with its text by itself.
  growing: Platform.select({ web: { fieldSizing: 'content' } as TextStyle, default: {} }),
  // iOS adds a line's extra height above the text, which sets it low in its frame.
  oneLine: Platform.select({
    ios: { lineHeight: undefined },
    web: { textOverflow: 'ellipsis' } as TextStyle,
    default: {},
  }),
});

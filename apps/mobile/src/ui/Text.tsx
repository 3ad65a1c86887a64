import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useLiveRole } from './announce';
import { faces, fontUnits } from './fonts';
import { makeStyles } from './theme';
import type { ColorName } from './tokens';

/** Titles grow less than other text, as in the phones' own apps, or they would push it off the screen. */
const mostScale: Record<string, number | undefined> = { display: 1.4, title: 1.5, subtitle: 1.65 };

function font(face: keyof typeof faces, size: number, lineHeight: number, letterSpacing = 0, most?: number) {
  return { ...faces[face], fontSize: fontUnits(size, most), lineHeight: fontUnits(lineHeight, most), letterSpacing };
}

export const typography = StyleSheet.create({
  display: font('serifBold', 32, 37, -0.4, mostScale.display),
  title: font('serifBold', 27, 32, -0.3, mostScale.title),
  subtitle: font('serifBold', 22, 27, -0.2, mostScale.subtitle),
  passage: font('serif', 17, 26),
  lead: font('regular', 18, 27),
  heading: font('semibold', 17, 23),
  body: font('regular', 16, 24),
  label: font('semibold', 15, 21),
  callout: font('regular', 15, 22),
  control: font('medium', 14, 20),
  caption: font('regular', 13, 19),
  micro: font('medium', 11, 15),
});

const weights = StyleSheet.create({ regular: faces.regular, medium: faces.medium, semibold: faces.semibold });

const useInks = makeStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

export type TextVariant = keyof typeof typography;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: keyof typeof weights;
  /** Makes it a heading for screen readers. Each screen has one of level 1. */
  heading?: 1 | 2 | 3;
}

export function Text({ variant = 'body', color = 'ink', weight, heading, style, ...props }: TextProps) {
  const inks = useInks();
  useLiveRole(props.role, props.children);
  return (
    <NativeText
      maxFontSizeMultiplier={mostScale[variant] ?? 2}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...props}
      style={[typography[variant], weight && weights[weight], inks[color], style]}
    />
  );
}

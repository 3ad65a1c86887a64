import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useLiveRole } from './announce';
import { faces, fontUnits } from './fonts';
import { makeStyles } from './theme';
import type { ColorName } from './tokens';

interface Font {
  face: keyof typeof faces;
  size: number;
  line: number;
  tracking?: number;
  /** Titles grow less than other text, as in the phones' own apps, or they would push it off the screen. */
  mostScale?: number;
}

const fonts = {
  display: { face: 'serifBold', size: 32, line: 37, tracking: -0.4, mostScale: 1.4 },
  title: { face: 'serifBold', size: 27, line: 32, tracking: -0.3, mostScale: 1.5 },
  subtitle: { face: 'serifBold', size: 22, line: 27, tracking: -0.2, mostScale: 1.65 },
  passage: { face: 'serif', size: 17, line: 26 },
  lead: { face: 'regular', size: 18, line: 27 },
  heading: { face: 'semibold', size: 17, line: 23 },
  body: { face: 'regular', size: 16, line: 24 },
  label: { face: 'semibold', size: 15, line: 21 },
  callout: { face: 'regular', size: 15, line: 22 },
  control: { face: 'medium', size: 14, line: 20 },
  caption: { face: 'regular', size: 13, line: 19 },
  micro: { face: 'medium', size: 11, line: 15 },
} satisfies Record<string, Font>;

export type TextVariant = keyof typeof fonts;

const SNUG_SCALE = 1.5;

function typeOf({ face, size, line, tracking = 0, mostScale }: Font) {
  const sizes = { fontSize: fontUnits(size, mostScale), lineHeight: fontUnits(line, mostScale) };
  const { style } = StyleSheet.create({ style: { ...faces[face], ...sizes, letterSpacing: tracking } });
  return { style, maxFontSizeMultiplier: mostScale ?? 2 };
}

const types = Object.fromEntries(
  Object.entries(fonts).map(([variant, font]) => [
    variant,
    { free: typeOf(font), snug: typeOf({ mostScale: SNUG_SCALE, ...font }) },
  ]),
) as Record<TextVariant, Record<'free' | 'snug', ReturnType<typeof typeOf>>>;

export const typography = (variant: TextVariant, snug?: boolean) => types[variant][snug ? 'snug' : 'free'];

const weights = StyleSheet.create({ regular: faces.regular, medium: faces.medium, semibold: faces.semibold });

const useInks = makeStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: keyof typeof weights;
  /** Makes it a heading for screen readers. Each screen has one of level 1. */
  heading?: 1 | 2 | 3;
  /** It grows less with the user's text size, since it stands in a bar or a grid. */
  snug?: boolean;
}

export function Text({ variant = 'body', color = 'ink', weight, heading, snug, style, ...props }: TextProps) {
  const inks = useInks();
  const type = typography(variant, snug);
  useLiveRole(props.role, props.children);
  return (
    <NativeText
      maxFontSizeMultiplier={type.maxFontSizeMultiplier}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...props}
      style={[type.style, weight && weights[weight], inks[color], style]}
    />
  );
}

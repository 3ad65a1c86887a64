import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { palettes, type Colors, type Scheme } from './tokens';

const SchemeContext = createContext<Scheme>('light');

export function ThemeProvider({ appearance, children }: { appearance: Scheme | 'system'; children: ReactNode }) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <SchemeContext value={appearance === 'system' ? system : appearance}>{children}</SchemeContext>;
}

export function useScheme(): Scheme {
  return use(SchemeContext);
}

export function useColors(): Colors {
  return palettes[useScheme()];
}

/** `const useStyles = makeStyles((colors) => ({ row: { borderColor: colors.line } }))`, built once for each scheme. */
export function makeStyles<Styles extends Parameters<typeof StyleSheet.create>[0]>(build: (colors: Colors) => Styles) {
  const sheets = { light: StyleSheet.create(build(palettes.light)), dark: StyleSheet.create(build(palettes.dark)) };
  return function useStyles() {
    return sheets[useScheme()];
  };
}

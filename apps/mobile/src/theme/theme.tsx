import { createContext, use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { palettes } from './palettes';
import { radius, sizes, space } from './tokens';
import { inksOf, tintsOf } from './tones';
import { useColorScheme } from './useColorScheme';

type Scheme = keyof typeof palettes;

const themeFor = (scheme: Scheme) => ({
  scheme,
  colors: palettes[scheme],
  inks: inksOf(palettes[scheme]),
  tints: tintsOf(palettes[scheme]),
  shadows: { low: '0 1px 3px rgba(14, 17, 22, 0.16)', high: '0 6px 20px rgba(14, 17, 22, 0.24)' },
  space,
  radius,
  sizes,
});

export type Theme = ReturnType<typeof themeFor>;

const themes = { light: themeFor('light'), dark: themeFor('dark') };

const DarkContext = createContext(false);

/** Draws its children in the dark theme, whatever the system's is. */
export const AlwaysDark = ({ children }: { children: ReactNode }) => (
  <DarkContext value>{children}</DarkContext>
);

export const useTheme = (): Theme => {
  const system = useColorScheme();
  return use(DarkContext) || system === 'dark' ? themes.dark : themes.light;
};

/** Makes a hook for a file's styles, which are built once for each theme. */
export const makeStyles = <T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T) => {
  const built: Partial<Record<Scheme, T>> = {};
  const stylesFor = (theme: Theme) => (built[theme.scheme] ??= StyleSheet.create(build(theme)));
  return function useStyles(): T {
    return stylesFor(useTheme());
  };
};

import { StyleSheet, useColorScheme } from 'react-native';
import { DARK, LIGHT, type Palette } from './palette';

export interface Theme extends Palette {
  isDark: boolean;
}

const LIGHT_THEME: Theme = { ...LIGHT, isDark: false };
const DARK_THEME: Theme = { ...DARK, isDark: true };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Makes a hook for a style sheet that is built once for each theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const sheets = new Map<Theme, Styles>();
  const sheetFor = (theme: Theme): Styles => {
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
  return function useStyles(): Styles {
    return sheetFor(useTheme());
  };
}

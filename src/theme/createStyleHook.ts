import { StyleSheet } from 'react-native';
import { useTheme } from './ThemeProvider';
import type { Theme } from './themes';

/** Returns a hook for the current theme's styles. `buildStyles` runs once a theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<Theme['scheme'], Styles>> = {};
  return function useStyles(): Styles {
    const theme = useTheme();
    return (stylesByScheme[theme.scheme] ??= StyleSheet.create(
      buildStyles(theme),
    ));
  };
}

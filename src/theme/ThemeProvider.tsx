import { createContext, type ReactNode, useContext } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { DARK_THEME, LIGHT_THEME, type Theme } from './themes';
import { MAX_FONT_SCALE } from './typography';

const ThemeContext = createContext(LIGHT_THEME);
const FontScaleContext = createContext(1);

interface ThemeProviderProps {
  /** Overrides the system setting for this subtree. */
  scheme?: Theme['scheme'];
  children: ReactNode;
}

export function ThemeProvider({
  scheme,
  children,
}: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme();
  const theme = (scheme ?? systemScheme) === 'dark' ? DARK_THEME : LIGHT_THEME;
  const { fontScale } = useWindowDimensions();
  return (
    <ThemeContext value={theme}>
      <FontScaleContext value={fontScale}>{children}</FontScaleContext>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns the system's text size as a multiplier, up to `maxScale`. */
export function useFontScale(maxScale?: number | null): number {
  return Math.min(useContext(FontScaleContext), maxScale ?? MAX_FONT_SCALE);
}

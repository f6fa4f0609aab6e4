import { createContext, type ReactNode, useContext } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { FontScaleContext } from './fontScale';
import { DARK_THEME, LIGHT_THEME, type Theme } from './themes';

const ThemeContext = createContext(LIGHT_THEME);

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

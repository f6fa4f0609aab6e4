import { createContext, type ReactNode, useContext } from 'react';
import { useColorScheme } from 'react-native';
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
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { COLORS, type Colors, type ColorScheme } from './colors';

const SchemeContext = createContext<ColorScheme>('light');

export function useThemeScheme(): ColorScheme {
  return useContext(SchemeContext);
}

export function useColors(): Colors {
  return COLORS[useThemeScheme()];
}

interface ThemeProviderProps {
  scheme: ColorScheme;
  children: ReactNode;
}

/** The app's root passes the system's scheme, and Live Mode overrides it. */
export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactElement {
  return <SchemeContext value={scheme}>{children}</SchemeContext>;
}

interface InvertedThemeProps {
  isInverted?: boolean;
  children: ReactNode;
}

/** Swaps foreground and background for its children, which marks a selection or a warning. */
export function InvertedTheme({ isInverted = true, children }: InvertedThemeProps): ReactElement {
  const scheme = useThemeScheme();
  const oppositeScheme = scheme === 'dark' ? 'light' : 'dark';
  return <ThemeProvider scheme={isInverted ? oppositeScheme : scheme}>{children}</ThemeProvider>;
}

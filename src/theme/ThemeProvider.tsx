import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { COLORS, type Colors, type ColorScheme } from './colors';

const ForcedSchemeContext = createContext<ColorScheme | null>(null);

/** Returns the scheme of the nearest `ThemeProvider`, or the system's when there is none. */
export function useThemeScheme(): ColorScheme {
  const forcedScheme = useContext(ForcedSchemeContext);
  const systemScheme = useColorScheme();
  return forcedScheme ?? (systemScheme === 'dark' ? 'dark' : 'light');
}

export function useColors(): Colors {
  return COLORS[useThemeScheme()];
}

interface ThemeProviderProps {
  scheme: ColorScheme;
  children: ReactNode;
}

/** Forces `scheme` on its children, whatever the system setting. */
export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactElement {
  return <ForcedSchemeContext value={scheme}>{children}</ForcedSchemeContext>;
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

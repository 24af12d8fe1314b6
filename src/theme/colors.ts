export type ColorScheme = 'light' | 'dark';

export interface Colors {
  readonly background: string;
  /** Content and actions. */
  readonly textPrimary: string;
  /** Labels and hints. No text has less contrast than this. */
  readonly textSecondary: string;
  /** Control outlines and disabled controls. */
  readonly border: string;
  /** Decorative rules. */
  readonly divider: string;
  /** Covers the screen behind a dialog. */
  readonly scrim: string;
}

export const COLORS: Record<ColorScheme, Colors> = {
  light: {
    background: '#FFFFFF',
    textPrimary: '#000000',
    textSecondary: '#666666',
    border: '#8C8C8C',
    divider: '#D4D4D4',
    scrim: '#FFFFFFD9',
  },
  dark: {
    background: '#000000',
    textPrimary: '#FFFFFF',
    textSecondary: '#999999',
    border: '#666666',
    divider: '#333333',
    scrim: '#000000D9',
  },
};

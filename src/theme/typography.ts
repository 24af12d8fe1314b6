import { Platform, type TextStyle } from 'react-native';

/** The bundled files are named by PostScript name, so one family name serves both platforms. */
export const fontFamilies = {
  display: 'CMUSerif-Roman',
  text: 'Spectral-Regular',
  monospace: Platform.select({ ios: 'Menlo', default: 'monospace' }),
} as const;

const label = { fontFamily: fontFamilies.monospace, textTransform: 'uppercase' } as const;

export const typography = {
  display: { fontFamily: fontFamilies.display, fontSize: 40, lineHeight: 48 },
  title: { fontFamily: fontFamilies.display, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: fontFamilies.display, fontSize: 22, lineHeight: 28 },
  subheading: { fontFamily: fontFamilies.display, fontSize: 20, lineHeight: 26 },
  tileTitle: { fontFamily: fontFamilies.display, fontSize: 16, lineHeight: 20 },
  body: { fontFamily: fontFamilies.text, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.text, fontSize: 13, lineHeight: 18 },
  label: { ...label, fontSize: 11, lineHeight: 16, letterSpacing: 1.4 },
  stageLabel: { ...label, fontSize: 13, lineHeight: 18, letterSpacing: 1.4 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** As in the systems' own text styles, large type grows less, so that a word still fits a line. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  display: 1.25,
  title: 1.4,
  heading: 1.5,
  subheading: 1.6,
  tileTitle: 1.6,
  body: 2,
  caption: 2,
  label: 1.8,
  // The bars of Live Mode have a fixed height, so that nothing moves the tiles.
  stageLabel: 1.3,
};

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatSpokenNoteName, getNoteName } from '../midi/noteNames';
import { AppText, type TextTone } from './AppText';
import { Icon } from './Icon';

interface NoteNameProps {
  /** An integer MIDI note number. */
  note: number;
  fontSize?: number;
  /** How a black key is spelled. */
  accidental?: 'sharp' | 'flat';
  hasOctave?: boolean;
  tone?: TextTone;
}

/** The accidental is drawn, because neither bundled font has a sharp or a flat. */
export function NoteName({
  note,
  fontSize = 22,
  accidental = 'sharp',
  hasOctave = true,
  tone,
}: NoteNameProps): ReactElement {
  const { isSharp: isBlackKey } = getNoteName(note);
  const isFlat = isBlackKey && accidental === 'flat';
  const { letter, octave } = getNoteName(isFlat ? note + 1 : note);
  const spokenName = isFlat ? `${letter} flat ${octave}` : formatSpokenNoteName(note);
  const lineHeight = fontSize * 1.2;
  const suffixSize = Math.round(Math.max(12, fontSize * 0.4));
  const textProps = { variant: 'display', tone, allowFontScaling: false } as const;
  return (
    <View accessible role="img" aria-label={spokenName} style={styles.row}>
      <AppText {...textProps} style={{ fontSize, lineHeight }}>
        {letter}
      </AppText>
      <View
        style={[
          styles.suffix,
          { height: lineHeight, paddingVertical: Math.max(0, lineHeight / 2 - suffixSize * 1.1) },
        ]}
      >
        <View style={{ marginHorizontal: -suffixSize * 0.15 }}>
          {isBlackKey && <Icon name={accidental} size={suffixSize} tone={tone} />}
        </View>
        {hasOctave && (
          <AppText {...textProps} style={{ fontSize: suffixSize, lineHeight: suffixSize * 1.2 }}>
            {octave}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  suffix: { alignItems: 'center', justifyContent: 'space-between' },
});

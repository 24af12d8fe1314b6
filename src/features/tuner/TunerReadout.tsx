import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, NoteName } from '../../components';
import { formatCents, getNoteName } from '../../midi/noteNames';
import { useRuntime } from '../../runtime/RuntimeContext';
import { InvertedTheme, spacing, useColors } from '../../theme';
import { getWrittenNote, type TunerReading } from '../../tuner/tunerReading';

/** Players call these black keys E flat and B flat, and the others by their sharps. */
function chooseAccidental(note: number): 'sharp' | 'flat' {
  return ['D', 'A'].includes(getNoteName(note).letter) ? 'flat' : 'sharp';
}

function describeTuning({ frequencyHz, cents, isInTune }: TunerReading): string {
  const direction = cents > 0 ? 'Sharp' : 'Flat';
  return `${frequencyHz.toFixed(1)} Hz · ${isInTune ? 'In tune' : direction}`;
}

/** The note inverts when it is in tune. */
function NoteDisplay({ fontSize }: { fontSize: number }): ReactElement {
  const { tuner, settings } = useRuntime();
  const colors = useColors();
  const concertNote = useStore(tuner.store, state => state.reading?.note);
  const isInTune = useStore(tuner.store, state => state.reading?.isInTune ?? false);
  const tunerKey = useStore(settings.store, state => state.tunerKey);
  const note = concertNote === undefined ? null : getWrittenNote(concertNote, tunerKey);
  const frameStyle = { width: fontSize * 1.5, height: fontSize * 1.2 };

  return (
    <View style={[styles.note, frameStyle, isInTune && { backgroundColor: colors.textPrimary }]}>
      <InvertedTheme isInverted={isInTune}>
        {note === null ? (
          <AppText
            variant="display"
            tone="secondary"
            aria-label="No note"
            allowFontScaling={false}
            style={{ fontSize: fontSize / 2, lineHeight: fontSize }}
          >
            —
          </AppText>
        ) : (
          <NoteName note={note} fontSize={fontSize} accidental={chooseAccidental(note)} />
        )}
      </InvertedTheme>
    </View>
  );
}

/** Selects formatted text, so that it renders only when a displayed digit changes. */
function Deviation(): ReactElement {
  const { tuner } = useRuntime();
  const centsText = useStore(tuner.store, ({ reading }) => reading && formatCents(reading.cents));
  const tuningText = useStore(tuner.store, ({ reading }) => reading && describeTuning(reading));
  const isListening = useStore(tuner.store, state => state.status === 'listening');
  return (
    <View accessible style={styles.deviation}>
      <AppText variant="title">{centsText ?? 'Play a note'}</AppText>
      <AppText variant="label" tone="secondary">
        {tuningText ?? (isListening ? 'Listening' : 'Starting the microphone')}
      </AppText>
    </View>
  );
}

export function TunerReadout({ noteFontSize }: { noteFontSize: number }): ReactElement {
  return (
    <View style={styles.readout}>
      <NoteDisplay fontSize={noteFontSize} />
      <Deviation />
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: 'center', gap: spacing.sm },
  note: { alignItems: 'center', justifyContent: 'center' },
  deviation: { alignItems: 'center', gap: spacing.xs },
});

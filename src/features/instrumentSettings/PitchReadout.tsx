import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components';
import { formatCents, formatSpokenNoteName } from '../../midi/noteNames';
import { spacing } from '../../theme';
import { usePitchSummary, type PitchSummary } from '../connect/usePitchSummary';
import { PITCH_CANVAS_HEIGHT, PitchCanvas } from './PitchCanvas';
import { useSharedPitch } from './useSharedPitch';

const SCALE_LABELS = ['−50', '0', '+50'];

function describePitch(summary: PitchSummary | null): string {
  return summary ? `${formatSpokenNoteName(summary.note)}, ${formatCents(summary.cents)}` : 'none';
}

export function PitchReadout({ isConnected }: { isConnected: boolean }): ReactElement {
  const [width, setWidth] = useState(0);
  const display = useSharedPitch(isConnected);
  const lastSummary = usePitchSummary();
  const summary = isConnected ? lastSummary : null;

  return (
    <View style={styles.readout}>
      <View
        accessible
        role="img"
        aria-label={`Pitch: ${describePitch(summary)}`}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.canvas}
      >
        {width > 0 && <PitchCanvas display={display} width={width} />}
      </View>
      {summary === null && (
        <AppText tone="secondary" style={styles.prompt}>
          {isConnected ? 'Play a note' : 'No signal'}
        </AppText>
      )}
      <View aria-hidden style={styles.scaleLabels}>
        {SCALE_LABELS.map(label => (
          <AppText key={label} variant="label" tone="secondary">
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { paddingBottom: spacing.sm },
  canvas: { height: PITCH_CANVAS_HEIGHT, overflow: 'hidden' },
  prompt: { position: 'absolute', top: spacing.lg, right: 0 },
  scaleLabels: { flexDirection: 'row', justifyContent: 'space-between' },
});

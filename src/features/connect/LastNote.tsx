import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, NoteName } from '../../components';
import { formatCents } from '../../midi/noteNames';
import { spacing } from '../../theme';
import { usePitchSummary } from './usePitchSummary';

export function LastNote(): ReactElement {
  const summary = usePitchSummary();
  if (summary === null) {
    return <AppText tone="secondary">Play a note</AppText>;
  }
  const { note, cents, midiChannel, isHeld } = summary;
  const tone = isHeld ? 'primary' : 'secondary';
  return (
    <View style={styles.row}>
      <NoteName note={note} tone={tone} />
      <AppText tone={tone} style={styles.cents}>
        {cents === 0 ? '' : formatCents(cents)}
      </AppText>
      <AppText variant="label" tone="secondary" aria-label={`Channel ${midiChannel}`}>
        Ch {midiChannel}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  cents: { flex: 1 },
});

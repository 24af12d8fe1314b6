import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, IconButton, TextAction } from '../../components';
import { BINDING_TARGETS, type BindingTarget } from '../../live/controllerBindings';
import { useRuntime } from '../../runtime/RuntimeContext';
import { InvertedTheme, layout, spacing, useColors } from '../../theme';
import { TARGET_LABELS } from './targetLabels';

interface BindingRowProps {
  deviceId: string | undefined;
  target: BindingTarget;
}

function BindingRow({ deviceId, target }: BindingRowProps): ReactElement {
  const { midiLearn } = useRuntime();
  const colors = useColors();
  const isLearning = useStore(midiLearn.store, state => state.learningTarget === target);
  const binding = useStore(midiLearn.store, state =>
    state.bindings.find(
      candidate => candidate.deviceId === deviceId && candidate.target === target,
    ),
  );
  const label = TARGET_LABELS[target];
  const bindingText = binding ? `CC ${binding.controller}` : 'Not set';
  return (
    <View
      style={[
        styles.row,
        { borderColor: colors.divider },
        isLearning && { backgroundColor: colors.textPrimary },
      ]}
    >
      <InvertedTheme isInverted={isLearning}>
        <View accessible aria-live="polite" style={styles.text}>
          <AppText variant="subheading">{label}</AppText>
          <AppText variant="stageLabel" tone="secondary">
            {isLearning ? 'Move a control' : bindingText}
          </AppText>
        </View>
        {isLearning ? (
          <TextAction
            variant="stageLabel"
            label="Cancel"
            onPress={() => midiLearn.cancelLearning()}
          />
        ) : (
          <>
            {binding && (
              <IconButton
                icon="close"
                label={`Clear ${label}`}
                onPress={() => midiLearn.removeBinding(binding)}
              />
            )}
            <TextAction
              variant="stageLabel"
              label="Learn"
              aria-label={`Learn ${label}`}
              isDisabled={deviceId === undefined}
              onPress={() => midiLearn.startLearning(target)}
            />
          </>
        )}
      </InvertedTheme>
    </View>
  );
}

export function MidiLearnPanel(): ReactElement {
  const { connection, midiLearn } = useRuntime();
  const device = useStore(connection.store, state =>
    state.status === 'connected' ? state.device : null,
  );
  const hasSaveFailed = useStore(midiLearn.store, state => state.hasSaveFailed);
  useEffect(() => () => midiLearn.cancelLearning(), [midiLearn]);

  const instructions = device
    ? `Tap Learn, then press a pedal or turn a knob on ${device.name}.`
    : 'Connect an instrument to assign its pedals and knobs.';
  return (
    <ScrollView style={styles.panel}>
      <AppText
        role={hasSaveFailed ? 'alert' : undefined}
        tone={hasSaveFailed ? 'primary' : 'secondary'}
        style={styles.instructions}
      >
        {hasSaveFailed ? 'That change was not saved. Try again.' : instructions}
      </AppText>
      {BINDING_TARGETS.map(target => (
        <BindingRow key={target} deviceId={device?.id} target={target} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, marginHorizontal: -spacing.sm },
  instructions: { padding: spacing.sm, paddingBottom: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderTopWidth: layout.ruleWidth,
  },
  text: { flex: 1, gap: 2 },
});

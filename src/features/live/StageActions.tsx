import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, Touchable } from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';
import { COLORS, InvertedTheme, layout, spacing } from '../../theme';

interface StageButtonProps {
  label: string;
  accessibleName: string;
  /** Makes the button a switch. */
  isOn?: boolean;
  onPress: () => void;
}

function StageButton({ label, accessibleName, isOn, onPress }: StageButtonProps): ReactElement {
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={accessibleName}
      aria-checked={isOn}
      onPress={onPress}
    >
      <View style={[styles.chip, isOn && styles.activeChip]}>
        <InvertedTheme isInverted={isOn === true}>
          <AppText variant="stageLabel" allowFontScaling={false}>
            {label}
          </AppText>
        </InvertedTheme>
      </View>
    </Touchable>
  );
}

interface StageActionsProps {
  isKeyboardVisible: boolean;
  isLearnPanelVisible: boolean;
  onToggleKeyboard: () => void;
  onToggleLearnPanel: () => void;
}

export function StageActions(props: StageActionsProps): ReactElement {
  const { metronome, midiRouter, settings } = useRuntime();
  const isClickRunning = useStore(metronome.store, state => state.isRunning);
  const bpm = useStore(settings.store, state => state.metronomeBpm);

  function silenceEverything(): void {
    midiRouter.silenceAll();
    metronome.stop();
  }

  return (
    <View style={styles.rule}>
      <View style={styles.actions}>
        <StageButton
          label="Keys"
          accessibleName="Keys"
          isOn={props.isKeyboardVisible}
          onPress={props.onToggleKeyboard}
        />
        <StageButton
          label={`Click ${bpm}`}
          accessibleName={`Click ${bpm} BPM`}
          isOn={isClickRunning}
          onPress={() => metronome.toggle()}
        />
        <StageButton
          label="MIDI"
          accessibleName="MIDI learn"
          isOn={props.isLearnPanelVisible}
          onPress={props.onToggleLearnPanel}
        />
        <StageButton label="Silence" accessibleName="Silence" onPress={silenceEverything} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { borderTopWidth: layout.ruleWidth, borderColor: COLORS.dark.divider },
  actions: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -6 },
  chip: { paddingHorizontal: 6, paddingVertical: spacing.xs },
  activeChip: { backgroundColor: COLORS.dark.textPrimary },
});

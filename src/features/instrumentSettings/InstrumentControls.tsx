import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  FormRow,
  FormSection,
  formatCount,
  ParameterSlider,
  SegmentedControl,
  Stepper,
  type SegmentOption,
} from '../../components';
import {
  BEND_RANGE_LIMITS,
  MIDI_CHANNEL_LIMITS,
  SMOOTHING_LIMITS,
  type InstrumentSettings,
} from '../../devices/instrumentSettings';
import { useRuntime } from '../../runtime/RuntimeContext';
import { spacing } from '../../theme';

type Curve = InstrumentSettings['curve'];

const CURVE_OPTIONS: SegmentOption<Curve>[] = [
  { value: 'soft', label: 'Soft' },
  { value: 'linear', label: 'Linear' },
  { value: 'hard', label: 'Hard' },
];

const CURVE_HINTS: Record<Curve, string> = {
  soft: 'A light touch plays loudly.',
  linear: 'Loudness follows your touch evenly.',
  hard: 'Loud notes take a firm touch.',
};

function Hint({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="caption" tone="secondary" style={styles.hint}>
      {children}
    </AppText>
  );
}

interface InstrumentControlsProps {
  deviceId: string;
  settings: InstrumentSettings;
  isMpeEnabled: boolean;
}

export function InstrumentControls({
  deviceId,
  settings,
  isMpeEnabled,
}: InstrumentControlsProps): ReactElement {
  const { savedDevices } = useRuntime();

  function updateSettings(changes: Partial<InstrumentSettings>): void {
    savedDevices.updateSettings(deviceId, changes);
  }

  return (
    <FormSection>
      <FormRow label="Bend range">
        <Stepper
          label="bend range"
          {...BEND_RANGE_LIMITS}
          value={settings.bendRange}
          formatValue={value => formatCount(value, 'semitone')}
          onChange={bendRange => updateSettings({ bendRange })}
        />
      </FormRow>
      <FormRow label="Smoothing">
        <ParameterSlider
          label="Smoothing"
          {...SMOOTHING_LIMITS}
          step={1}
          value={settings.smoothing}
          formatValue={value => `${value} %`}
          onCommit={smoothing => updateSettings({ smoothing })}
        />
        <Hint>More steadies the pitch; less follows every movement.</Hint>
      </FormRow>
      <FormRow label="Sensitivity">
        <SegmentedControl
          label="Sensitivity curve"
          options={CURVE_OPTIONS}
          value={settings.curve}
          onChange={curve => updateSettings({ curve })}
        />
        <Hint>{CURVE_HINTS[settings.curve]}</Hint>
      </FormRow>
      <FormRow label="Channel">
        <Stepper
          label="MIDI channel"
          {...MIDI_CHANNEL_LIMITS}
          value={settings.midiChannel}
          onChange={midiChannel => updateSettings({ midiChannel })}
        />
        {isMpeEnabled && <Hint>MPE is on, so Versine hears every channel.</Hint>}
      </FormRow>
    </FormSection>
  );
}

const styles = StyleSheet.create({
  hint: { marginBottom: spacing.sm },
});

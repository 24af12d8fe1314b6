import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import {
  FormRow,
  FormSection,
  getParameterSliderProps,
  ParameterSlider,
  SegmentedControl,
  Stepper,
} from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';
import { SETTING_RANGES } from '../../settings/appSettings';
import { spacing } from '../../theme';
import { clamp } from '../../utilities/clamp';
import { TempoDial } from './TempoDial';

/** The height of the safe areas, tabs, settings and footer. The dial takes what remains. */
const FIXED_CONTENT_HEIGHT = 544;
const DIAL_SIZE_RANGE = [208, 320] as const;
const ACCENT_OPTIONS = [
  { value: true, label: 'Beat 1' },
  { value: false, label: 'None' },
];

export function MetronomePanel({ isFocused }: { isFocused: boolean }): ReactElement {
  const { settings } = useRuntime();
  const { metronomeBpm, beatsPerBar, isAccentEnabled, metronomeVolume } = useStore(settings.store);
  const dialSize = clamp(useWindowDimensions().height - FIXED_CONTENT_HEIGHT, ...DIAL_SIZE_RANGE);

  return (
    <>
      <View style={styles.display}>
        <TempoDial size={dialSize} isVisible={isFocused} />
      </View>
      <FormSection>
        <FormRow label="Tempo">
          <ParameterSlider
            label="Tempo"
            value={metronomeBpm}
            minimum={SETTING_RANGES.metronomeBpm.minimum}
            maximum={SETTING_RANGES.metronomeBpm.maximum}
            step={1}
            formatValue={value => `${value} BPM`}
            onChange={value => settings.update({ metronomeBpm: value })}
          />
        </FormRow>
        <FormRow label="Beats">
          <Stepper
            label="beats in a bar"
            value={beatsPerBar}
            minimum={SETTING_RANGES.beatsPerBar.minimum}
            maximum={SETTING_RANGES.beatsPerBar.maximum}
            formatValue={value => `${value} in a bar`}
            onChange={value => settings.update({ beatsPerBar: value })}
          />
        </FormRow>
        <FormRow label="Accent">
          <SegmentedControl
            label="Accent"
            options={ACCENT_OPTIONS}
            value={isAccentEnabled}
            onChange={value => settings.update({ isAccentEnabled: value })}
          />
        </FormRow>
        <FormRow label="Volume">
          <ParameterSlider
            label="Volume"
            value={metronomeVolume}
            {...getParameterSliderProps(SETTING_RANGES.metronomeVolume)}
            onChange={value => settings.update({ metronomeVolume: value })}
          />
        </FormRow>
      </FormSection>
    </>
  );
}

const styles = StyleSheet.create({
  display: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});

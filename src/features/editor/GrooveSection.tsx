import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { FormRow, FormSection, SegmentedControl, Stepper } from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';
import { PARAMETERS } from '../../synth/parameters';
import { ARPEGGIATOR_RATES, type SoundSettings } from '../../synth/soundSettings';
import { ParameterRows, type SettingsChangeHandler } from './ParameterRows';

const MODE_OPTIONS = [
  { value: 'off', label: 'Off' },
  { value: 'up', label: 'Up' },
  { value: 'down', label: 'Down' },
  { value: 'random', label: 'Random' },
] as const;

interface GrooveSectionProps {
  groove: SoundSettings['groove'];
  onChange: SettingsChangeHandler;
}

function formatRate(rateIndex: number): string {
  return ARPEGGIATOR_RATES[rateIndex].replace('T', ' triplet');
}

export const GrooveSection = memo(function GrooveSectionView({
  groove,
  onChange,
}: GrooveSectionProps): ReactElement {
  const bpm = useStore(useRuntime().settings.store, state => state.metronomeBpm);
  const isOff = groove.arpeggiatorMode === 'off';
  return (
    <>
      <FormSection>
        <FormRow label="Arpeggio">
          <SegmentedControl
            label="Arpeggiator"
            options={MODE_OPTIONS}
            value={groove.arpeggiatorMode}
            onChange={arpeggiatorMode => onChange({ groove: { ...groove, arpeggiatorMode } })}
          />
        </FormRow>
        <FormRow label="Rate">
          <Stepper
            label="Rate"
            value={ARPEGGIATOR_RATES.indexOf(groove.rate)}
            minimum={0}
            maximum={ARPEGGIATOR_RATES.length - 1}
            formatValue={formatRate}
            onChange={rateIndex =>
              onChange({ groove: { ...groove, rate: ARPEGGIATOR_RATES[rateIndex] } })
            }
            isDisabled={isOff}
          />
        </FormRow>
        <ParameterRows
          definitions={PARAMETERS.groove}
          values={groove}
          onChange={values => onChange({ groove: values })}
          isDisabled={isOff}
        />
      </FormSection>
      <FormSection>
        <FormRow label="Tempo">
          {isOff
            ? 'Choose a direction, and the notes you hold play one after another.'
            : `Held notes follow the metronome, now at ${bpm} BPM.`}
        </FormRow>
      </FormSection>
    </>
  );
});

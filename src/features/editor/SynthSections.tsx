import { memo, type ReactElement } from 'react';
import {
  formatDuration,
  formatFrequency,
  formatPercent,
  FormRow,
  FormSection,
  SegmentedControl,
} from '../../components';
import { PARAMETERS } from '../../synth/parameters';
import type { SoundSettings } from '../../synth/soundSettings';
import { createEnvelopeChart, createFilterChart } from './charts';
import { ChartView } from './ChartView';
import { ParameterRows, type SettingsChangeHandler } from './ParameterRows';

const FILTER_OPTIONS = [
  { value: 'lowpass', label: 'Low' },
  { value: 'highpass', label: 'High' },
  { value: 'bandpass', label: 'Band' },
] as const;
const FILTER_NAMES = { lowpass: 'Low-pass', highpass: 'High-pass', bandpass: 'Band-pass' };
const VOICE_OPTIONS = [
  { value: 'poly', label: 'Poly' },
  { value: 'mono', label: 'Mono' },
] as const;

type SectionProps<Field extends keyof SoundSettings> = Pick<SoundSettings, Field> & {
  onChange: SettingsChangeHandler;
};

function describeEnvelope(envelope: SoundSettings['envelope']): string {
  return [
    `Envelope: rises in ${formatDuration(envelope.attackSeconds)}`,
    `falls to ${formatPercent(envelope.sustainLevel)} in ${formatDuration(envelope.decaySeconds)}`,
    `and releases in ${formatDuration(envelope.releaseSeconds)}`,
  ].join(', ');
}

export const EnvelopeSection = memo(function EnvelopeSectionView({
  envelope,
  onChange,
}: SectionProps<'envelope'>): ReactElement {
  return (
    <FormSection>
      <FormRow label="Envelope">
        <ChartView chart={createEnvelopeChart(envelope)} label={describeEnvelope(envelope)} />
      </FormRow>
      <ParameterRows
        definitions={PARAMETERS.envelope}
        values={envelope}
        onChange={values => onChange({ envelope: values })}
      />
    </FormSection>
  );
});

export const FilterSection = memo(function FilterSectionView({
  filter,
  onChange,
}: SectionProps<'filter'>): ReactElement {
  return (
    <FormSection>
      <FormRow label="Filter">
        <ChartView
          chart={createFilterChart(filter)}
          label={`${FILTER_NAMES[filter.type]} filter at ${formatFrequency(filter.cutoffHz)}`}
        />
      </FormRow>
      <FormRow label="Type">
        <SegmentedControl
          label="Filter type"
          options={FILTER_OPTIONS}
          value={filter.type}
          onChange={type => onChange({ filter: { ...filter, type } })}
        />
      </FormRow>
      <ParameterRows
        definitions={PARAMETERS.filter}
        values={filter}
        onChange={values => onChange({ filter: values })}
      />
    </FormSection>
  );
});

export const VoiceSection = memo(function VoiceSectionView({
  voiceMode,
  glideSeconds,
  onChange,
}: SectionProps<'voiceMode' | 'glideSeconds'>): ReactElement {
  return (
    <FormSection>
      <FormRow label="Voices">
        <SegmentedControl
          label="Voice mode"
          options={VOICE_OPTIONS}
          value={voiceMode}
          onChange={value => onChange({ voiceMode: value })}
        />
      </FormRow>
      <ParameterRows definitions={PARAMETERS.voice} values={{ glideSeconds }} onChange={onChange} />
    </FormSection>
  );
});

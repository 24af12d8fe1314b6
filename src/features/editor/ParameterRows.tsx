import { memo, type ReactElement } from 'react';
import { FormRow, getParameterSliderProps, ParameterSlider } from '../../components';
import { useStableCallback } from '../../components/useStableCallback';
import type { ParameterDefinition } from '../../synth/parameters';
import type { SoundSettings } from '../../synth/soundSettings';

/** Must keep its identity across renders, so that a drag renders only the section that it changes. */
export type SettingsChangeHandler = (changes: Partial<SoundSettings>) => void;

const PARAMETER_LABELS = {
  attackSeconds: 'Attack',
  decaySeconds: 'Decay',
  sustainLevel: 'Sustain',
  releaseSeconds: 'Release',
  cutoffHz: 'Cutoff',
  resonance: 'Resonance',
  glideSeconds: 'Glide',
  swing: 'Swing',
  wet: 'Wet',
  dampingHz: 'Damping',
  preDelaySeconds: 'Pre-delay',
  timeSeconds: 'Time',
  feedback: 'Feedback',
  toneHz: 'Tone',
  rateHz: 'Rate',
  depth: 'Depth',
  drive: 'Drive',
  thresholdDb: 'Threshold',
  ratio: 'Ratio',
  makeupDb: 'Make-up',
};

export type ParameterName = keyof typeof PARAMETER_LABELS;

interface ParameterRowProps {
  name: ParameterName;
  definition: ParameterDefinition;
  value: number;
  onChange: (changes: Partial<Record<ParameterName, number>>) => void;
  groupName?: string;
  isDisabled?: boolean;
}

const ParameterRow = memo(function ParameterRowView({
  name,
  definition,
  onChange,
  groupName,
  ...sliderProps
}: ParameterRowProps): ReactElement {
  const label = PARAMETER_LABELS[name];
  return (
    <FormRow label={label}>
      <ParameterSlider
        {...getParameterSliderProps(definition)}
        {...sliderProps}
        hasRoundSteps={definition.unit === 'hertz'}
        label={groupName ? `${groupName} ${label.toLowerCase()}` : label}
        onChange={value => onChange({ [name]: value })}
      />
    </FormRow>
  );
});

interface ParameterRowsProps<Values> {
  definitions: Partial<Record<ParameterName, ParameterDefinition>>;
  values: Values;
  onChange: (values: Values) => void;
  /** Begins each accessible name, where labels repeat on one page. */
  groupName?: string;
  isDisabled?: boolean;
}

/** One slider for each entry of a group in the parameter table. */
export function ParameterRows<Values extends Partial<Record<ParameterName, number>>>({
  definitions,
  values,
  onChange,
  ...rowProps
}: ParameterRowsProps<Values>): ReactElement {
  const entries = Object.entries(definitions) as [ParameterName, ParameterDefinition][];
  const changeValues = useStableCallback((changes: Partial<Record<ParameterName, number>>) =>
    onChange({ ...values, ...changes }),
  );
  return (
    <>
      {entries.map(([name, definition]) => (
        <ParameterRow
          key={name}
          {...rowProps}
          name={name}
          definition={definition}
          value={values[name] ?? definition.defaultValue}
          onChange={changeValues}
        />
      ))}
    </>
  );
}

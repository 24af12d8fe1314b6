import type { ReactElement } from 'react';
import { FormRow, getParameterSliderProps, ParameterSlider } from '../../components';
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
  groupName,
  isDisabled,
}: ParameterRowsProps<Values>): ReactElement {
  const entries = Object.entries(definitions) as [ParameterName, ParameterDefinition][];
  return (
    <>
      {entries.map(([name, definition]) => {
        const label = PARAMETER_LABELS[name];
        return (
          <FormRow key={name} label={label}>
            <ParameterSlider
              {...getParameterSliderProps(definition)}
              hasRoundSteps={definition.unit === 'hertz'}
              label={groupName ? `${groupName} ${label.toLowerCase()}` : label}
              value={values[name] ?? definition.defaultValue}
              onChange={value => onChange({ ...values, [name]: value })}
              isDisabled={isDisabled}
            />
          </FormRow>
        );
      })}
    </>
  );
}

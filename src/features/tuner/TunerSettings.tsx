import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { FormRow, FormSection, SegmentedControl, Stepper } from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';
import { SETTING_RANGES, TUNER_KEYS } from '../../settings/appSettings';

const KEY_OPTIONS = TUNER_KEYS.map(value => ({ value, label: value.replace('b', '-flat') }));

export function TunerSettings(): ReactElement {
  const { settings } = useRuntime();
  const { a4Hz, tunerKey } = useStore(settings.store);
  return (
    <FormSection>
      <FormRow label="Reference">
        <Stepper
          label="reference pitch"
          value={a4Hz}
          minimum={SETTING_RANGES.a4Hz.minimum}
          maximum={SETTING_RANGES.a4Hz.maximum}
          formatValue={value => `A4 = ${value} Hz`}
          onChange={value => settings.update({ a4Hz: value })}
        />
      </FormRow>
      <FormRow label="Instrument">
        <SegmentedControl
          label="Instrument key"
          options={KEY_OPTIONS}
          value={tunerKey}
          onChange={value => settings.update({ tunerKey: value })}
        />
      </FormRow>
    </FormSection>
  );
}

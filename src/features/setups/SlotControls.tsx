import type { ReactElement } from 'react';
import {
  ActionGroup,
  FormRow,
  FormSection,
  getParameterSliderProps,
  ParameterSlider,
  TextAction,
} from '../../components';
import type { LiveSlot } from '../../setups/liveSetup';
import { PARAMETERS } from '../../synth/parameters';

export interface SlotControlsProps {
  slot: LiveSlot;
  onChange: (changes: Partial<LiveSlot>) => void;
  onEditSound: () => void;
  onChooseSound: () => void;
  onRemove: () => void;
}

export function SlotControls({
  slot,
  onChange,
  onEditSound,
  onChooseSound,
  onRemove,
}: SlotControlsProps): ReactElement {
  return (
    <FormSection hasGap={false}>
      <FormRow label="Volume">
        <ParameterSlider
          label="Volume"
          {...getParameterSliderProps(PARAMETERS.slot.volume)}
          value={slot.volume}
          onCommit={volume => onChange({ volume })}
        />
      </FormRow>
      <FormRow label="Transpose">
        <ParameterSlider
          label="Transpose"
          {...getParameterSliderProps(PARAMETERS.slot.transpose)}
          value={slot.transpose}
          onCommit={transpose => onChange({ transpose })}
        />
      </FormRow>
      <FormRow>
        <ActionGroup>
          <TextAction label="Edit" aria-label="Edit sound" onPress={onEditSound} />
          <TextAction label="Change" onPress={onChooseSound} />
          <TextAction label="Remove" onPress={onRemove} />
        </ActionGroup>
      </FormRow>
    </FormSection>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useState } from 'react';
import type { Action } from '../../components';
import type { RootStackParamList } from '../../navigation/routes';
import { isPreset, type ResolvedSound, type SoundOrPreset } from '../../presets/soundInventory';
import type { SelectionState } from '../../presets/SoundSelection';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { SlotTarget } from '../../setups/liveSetup';
import type { SoundSettings } from '../../synth/soundSettings';

export interface SelectionContext {
  /** The setup slot for which the user is choosing a sound. */
  slotTarget?: SlotTarget;
  /** The pack whose page is open, and which therefore needs no link. */
  openPackId?: string;
}

interface SelectionAction {
  action: Action | null;
  errorMessage: string | null;
}

/** Returns the next step for the selected sound. */
export function useSelectionAction(
  item: SoundOrPreset,
  { availability, pack, engineParams }: ResolvedSound,
  status: SelectionState['status'],
  { slotTarget, openPackId }: SelectionContext,
): SelectionAction {
  const { presetLibrary, setupLibrary, soundSelection } = useRuntime();
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const [fillStatus, setFillStatus] = useState<'idle' | 'saving' | 'failed'>('idle');

  async function fillSlot(target: SlotTarget, settings: SoundSettings): Promise<void> {
    setFillStatus('saving');
    try {
      const preset = isPreset(item) ? item : await presetLibrary.findOrCreatePreset(item, settings);
      await setupLibrary.fillSlot(target, preset.id);
      navigation.popTo('SetupEditor', { setupId: target.setupId });
    } catch {
      setFillStatus('failed');
    }
  }

  function getAction(): Action | null {
    if (status === 'offline' || status === 'failed') {
      return { label: 'Try again', onPress: () => soundSelection.selectSound(item) };
    }
    if (availability !== 'available') {
      const label = availability === 'notOwned' ? 'Unlock' : 'Get pack';
      return pack && pack.id !== openPackId
        ? { label, onPress: () => navigation.navigate('Pack', { packId: pack.id, slotTarget }) }
        : null;
    }
    if (slotTarget) {
      return {
        label: `Use in slot ${slotTarget.slotIndex + 1}`,
        onPress: () => fillSlot(slotTarget, engineParams),
        isDisabled: fillStatus === 'saving',
      };
    }
    if (!isPreset(item)) {
      return {
        label: 'Add to library',
        onPress: () => navigation.navigate('SoundEditor', { soundId: item.id }),
      };
    }
    return {
      label: 'Edit',
      onPress: () => navigation.navigate('SoundEditor', { presetId: item.id }),
    };
  }

  return {
    action: getAction(),
    errorMessage: fillStatus === 'failed' ? 'The slot could not be saved. Try again.' : null,
  };
}

import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { isPreset, type ResolvedSound, type SoundOrPreset } from '../../presets/soundInventory';
import { useRuntime } from '../../runtime/RuntimeContext';

interface SoundPress {
  isSelected: boolean;
  /** A catalogue sound can always be previewed; a preset plays only when it is available. */
  isPlayable: boolean;
  /** Plays the sound, or opens the pack that a disabled preset needs. Undefined when neither is possible. */
  onPress: (() => void) | undefined;
}

/** Each cell subscribes on its own, so that a new selection renders two cells and not the list. */
export function useSoundPress(
  item: SoundOrPreset,
  { availability, pack }: ResolvedSound,
): SoundPress {
  const { soundSelection } = useRuntime();
  const navigation = useNavigation();
  const isSelected = useStore(soundSelection.store, state => state.selected?.id === item.id);
  const isPlayable = isPreset(item) ? availability === 'available' : pack !== null;

  if (!pack) {
    return { isSelected, isPlayable, onPress: undefined };
  }
  return {
    isSelected,
    isPlayable,
    onPress() {
      Keyboard.dismiss();
      if (isPlayable) {
        void soundSelection.selectSound(item);
      } else {
        navigation.navigate('Pack', { packId: pack.id });
      }
    },
  };
}

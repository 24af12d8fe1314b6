import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../haptics';
import type { KeepAwake } from '../keepAwake';

export const nativeHaptics: Haptics = {
  triggerImpact: () => trigger('impactLight'),
};

export const nativeKeepAwake: KeepAwake = {
  setEnabled: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
};

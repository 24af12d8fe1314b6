import type { BindingTarget } from '../../live/controllerBindings';

export const TARGET_LABELS: Record<BindingTarget, string> = {
  nextSlot: 'Next slot',
  previousSlot: 'Previous slot',
  cutoffHz: 'Cutoff',
  reverbWet: 'Reverb',
  volume: 'Volume',
};

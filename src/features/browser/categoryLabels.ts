import type { Category } from '../../catalog/catalogTypes';

export const CATEGORY_LABELS: Record<Category, string> = {
  keys: 'Keys',
  synth: 'Synth',
  strings: 'Strings',
  pads: 'Pads',
  drums: 'Drums',
  fx: 'FX',
};

import type { WithTimingConfig } from 'react-native-reanimated';

export function applySmootherstep(progress: number): number {
  'worklet';
  return progress ** 3 * (progress * (progress * 6 - 15) + 10);
}

/** Configurations for `withTiming`, which skips to the end value under reduced motion. */
export const motion = {
  control: { duration: 220, easing: applySmootherstep },
  drawing: { duration: 900, easing: applySmootherstep },
} as const satisfies Record<string, WithTimingConfig>;

import BackgroundTimer from 'react-native-background-timer';
import type { Timer } from '../timer';

export const nativeTimer: Timer = {
  getTimeMs: () => Date.now(),
  setTimeout(callback, delayMs) {
    const timeoutId = BackgroundTimer.setTimeout(callback, delayMs);
    return () => BackgroundTimer.clearTimeout(timeoutId);
  },
};

import { AppState, Platform } from 'react-native';
import {
  AudioContext,
  AudioManager,
  PlaybackNotificationManager,
  type SessionOptions,
} from 'react-native-audio-api';
import NativeAudioOutput from '../../specs/NativeAudioOutput';
import {
  OUTPUT_ROUTES,
  type AudioPlatform,
  type AudioSession,
  type OutputRoute,
  type SessionCategory,
} from '../audio';
import { startLoopClock } from './loopClock';

const BUFFER_DURATION_SECONDS = 0.005;
const SUPPORTED_SAMPLE_RATES = [44100, 48000];
const FALLBACK_SAMPLE_RATE = 48000;
const LAST_API_LEVEL_WITH_BACKGROUND_START = 30;

// mixWithOthers lets a player practise over another app's backing track.
const SESSION_OPTIONS: Record<SessionCategory, SessionOptions> = {
  playback: { iosCategory: 'playback', iosMode: 'default', iosOptions: ['mixWithOthers'] },
  playAndRecord: {
    iosCategory: 'playAndRecord',
    iosMode: 'default',
    iosOptions: ['mixWithOthers', 'defaultToSpeaker', 'allowBluetoothA2DP'],
    iosAllowHaptics: true,
  },
};

function parseOutputRoute(route: string): OutputRoute {
  return OUTPUT_ROUTES.find(candidate => candidate === route) ?? 'other';
}

/** The library tries to start the service only once for a notification, even if Android refuses. */
function canStartForegroundService(): boolean {
  return (
    AppState.currentState !== 'background' ||
    Number(Platform.Version) <= LAST_API_LEVEL_WITH_BACKGROUND_START
  );
}

function createAudioSession(): AudioSession {
  return {
    async activate(category) {
      AudioManager.setAudioSessionOptions(SESSION_OPTIONS[category]);
      await AudioManager.setAudioSessionActivity(true);
      // On Android this call is also the audio focus request.
      AudioManager.observeAudioInterruptions(true);
      NativeAudioOutput.requestBufferDuration(BUFFER_DURATION_SECONDS);
    },
    async deactivate() {
      AudioManager.observeAudioInterruptions(false);
      await AudioManager.setAudioSessionActivity(false);
    },
    subscribeToInterruption(listener) {
      const subscription = AudioManager.addSystemEventListener('interruption', event =>
        listener(event.type),
      );
      return () => subscription.remove();
    },
    getOutputRoute: () => parseOutputRoute(NativeAudioOutput.getOutputRoute()),
    subscribeToOutputRoute(listener) {
      const subscription = NativeAudioOutput.onOutputRouteChange(route =>
        listener(parseOutputRoute(route)),
      );
      return () => subscription.remove();
    },
    // iOS needs only its background modes. Android's foreground service follows this notification.
    async setBackgroundPlayback(isEnabled) {
      if (Platform.OS !== 'android') {
        return;
      }
      if (!isEnabled) {
        await PlaybackNotificationManager.hide();
      } else if (canStartForegroundService()) {
        await PlaybackNotificationManager.show({
          title: 'Versine',
          artist: 'Sound stays on while the screen is locked',
          state: 'playing',
        });
      }
    },
  };
}

/** A headset in call mode reports 8 to 24 kHz, and a context keeps its rate after the call. */
function chooseSampleRate(): number {
  const preferredRate = AudioManager.getDevicePreferredSampleRate();
  return SUPPORTED_SAMPLE_RATES.includes(preferredRate) ? preferredRate : FALLBACK_SAMPLE_RATE;
}

export function createNativeAudio(): AudioPlatform {
  return {
    session: createAudioSession(),
    createContext: () => new AudioContext({ sampleRate: chooseSampleRate() }),
    startClock: startLoopClock,
  };
}

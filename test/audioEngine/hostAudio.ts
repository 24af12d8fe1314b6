import {
  createSimulatedAudioSession,
  type SimulatedAudioSession,
} from '../../dev/standIns/simulatedAudioSession';
import type { AudioPlatform } from '../../src/platform/audio';
import { startLoopClock } from '../../src/platform/native/loopClock';
import { DEFAULT_SAMPLE_RATE, createHostContext } from './hostContext';

export interface HostAudio extends AudioPlatform {
  readonly session: SimulatedAudioSession;
}

/** The audio capability for tests and tools: the phone's engine and clock, a simulated session. */
export function createHostAudio(sampleRate = DEFAULT_SAMPLE_RATE): HostAudio {
  return {
    createContext: () => createHostContext(sampleRate),
    startClock: startLoopClock,
    session: createSimulatedAudioSession(),
  };
}

import type { AudioContext as PhoneAudioContext } from 'react-native-audio-api';
import { CLOCK_INTERVAL_SECONDS, type AudioPlatform } from '../../src/platform/audio';
import {
  createSimulatedAudioSession,
  type SimulatedAudioSession,
} from '../standIns/simulatedAudioSession';

const SAMPLE_RATE = 48000;
const TAP_FRAME_COUNT = 16384;
const CLOCK_LEAD_SECONDS = 0.025;
const GESTURE_EVENTS = ['pointerdown', 'pointerup', 'keydown'];

export interface BrowserAudio extends AudioPlatform {
  readonly session: SimulatedAudioSession;
  /** Returns the latest 341 ms of output, mixed to mono, in a form that Playwright can serialise. */
  readOutput(): { samples: number[]; sampleRate: number };
}

/** The phone's source nodes name their callback `onEnded`. */
function defineOnEndedAlias(): void {
  Object.defineProperty(AudioScheduledSourceNode.prototype, 'onEnded', {
    configurable: true,
    set(this: AudioScheduledSourceNode, callback: (() => void) | null) {
      this.onended = callback;
    },
  });
}

/** The phone's panner always has a stereo input. Chromium's is 3 dB quieter for a mono one. */
function forceStereoPannerInput(context: AudioContext): void {
  context.createStereoPanner = () =>
    new StereoPannerNode(context, { channelCountMode: 'explicit' });
}

/**
 * The phone's engine evaluates a late automation event from its scheduled time. Chromium moves every
 * late event to one instant, which collapses an envelope into silence or full scale. A clock that
 * runs ahead keeps a note's events in the future.
 */
function advanceClock(context: AudioContext): void {
  Object.defineProperty(context, 'currentTime', {
    get: () => Reflect.get(BaseAudioContext.prototype, 'currentTime', context) + CLOCK_LEAD_SECONDS,
  });
  // As in the phone's library, an envelope segment starts no earlier than the clock.
  const { setTargetAtTime } = AudioParam.prototype;
  AudioParam.prototype.setTargetAtTime = function setClampedTarget(target, time, timeConstant) {
    return setTargetAtTime.call(this, target, Math.max(time, context.currentTime), timeConstant);
  };
}

/**
 * Chromium leaves `resume()` pending until the user interacts with the page. The replacement
 * resolves at once, as on a phone, and the next gesture completes the request.
 */
function deferResumeToGesture(context: AudioContext): void {
  const resume = context.resume.bind(context);
  const suspend = context.suspend.bind(context);
  let isResumeRequested = false;

  context.resume = async () => {
    isResumeRequested = true;
    void resume();
  };
  context.suspend = () => {
    isResumeRequested = false;
    return suspend();
  };
  const resumeIfRequested = (): void => {
    if (isResumeRequested && context.state === 'suspended') {
      void resume();
    }
  };
  for (const eventName of GESTURE_EVENTS) {
    window.addEventListener(eventName, resumeIfRequested, { capture: true });
    window.parent.addEventListener(eventName, resumeIfRequested, { capture: true });
  }
}

/** The audio capability of the preview: Chromium's Web Audio, with a tap on the output. */
export function createBrowserAudio(): BrowserAudio {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE, latencyHint: 'interactive' });
  const outputTap = new AnalyserNode(context, { fftSize: TAP_FRAME_COUNT });
  outputTap.connect(context.destination);
  Object.defineProperty(context, 'destination', { value: outputTap });
  advanceClock(context);
  deferResumeToGesture(context);
  defineOnEndedAlias();
  forceStereoPannerInput(context);

  return {
    session: createSimulatedAudioSession(),
    createContext: () => context as unknown as PhoneAudioContext,
    startClock(_context, onTick) {
      const timer = setInterval(() => {
        if (context.state === 'running') {
          onTick();
        }
      }, CLOCK_INTERVAL_SECONDS * 1000);
      return () => clearInterval(timer);
    },
    readOutput() {
      const samples = new Float32Array(TAP_FRAME_COUNT);
      if (context.state === 'running') {
        outputTap.getFloatTimeDomainData(samples);
      }
      return { samples: Array.from(samples), sampleRate: SAMPLE_RATE };
    },
  };
}

import { AudioRecorder } from 'react-native-audio-api';
import type { Microphone } from '../microphone';

/** 20 ms a buffer. The recorder converts the hardware's format to this one. */
const BUFFER_OPTIONS = { sampleRate: 48000, bufferLength: 960, channelCount: 1 };

export function createNativeMicrophone(): Microphone {
  let recorder: AudioRecorder | null = null;
  return {
    async start(listener) {
      recorder ??= new AudioRecorder();
      recorder.onError(({ message }) => listener.onError(new Error(message)));
      const subscription = recorder.onAudioReady(BUFFER_OPTIONS, ({ buffer }) =>
        listener.onSamples(buffer.getChannelData(0), buffer.sampleRate),
      );
      // The library reports a failure in its result, not by throwing.
      const result = subscription.status === 'error' ? subscription : await recorder.start();
      if (result.status === 'error') {
        throw new Error(`AudioRecorder failed to start: ${result.message}`);
      }
    },
    async stop() {
      recorder?.clearOnAudioReady();
      recorder?.clearOnError();
      // Its result is an error only when the recorder is already stopped or writes a file.
      await recorder?.stop();
    },
  };
}

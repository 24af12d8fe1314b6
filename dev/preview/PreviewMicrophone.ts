import type { MicrophoneListener } from '../../src/platform/microphone';
import { SimulatedMicrophone } from '../standIns/SimulatedMicrophone';

const UNPROCESSED_INPUT = {
  autoGainControl: false,
  echoCancellation: false,
  noiseSuppression: false,
};

const CAPTURE_PROCESSOR_SOURCE = `registerProcessor('capture', class extends AudioWorkletProcessor {
  process([[samples]]) {
    if (samples) this.port.postMessage(samples);
    return true;
  }
});`;

/** Resolves to a function that releases the browser's microphone. */
async function captureBrowserInput(
  onSamples: MicrophoneListener['onSamples'],
): Promise<() => void> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED_INPUT });
  const context = new AudioContext();
  await context.audioWorklet.addModule(
    `data:text/javascript,${encodeURIComponent(CAPTURE_PROCESSOR_SOURCE)}`,
  );
  const captureNode = new AudioWorkletNode(context, 'capture', { numberOfOutputs: 0 });
  captureNode.port.onmessage = ({ data }) => onSamples(data, context.sampleRate);
  context.createMediaStreamSource(stream).connect(captureNode);
  return () => {
    captureNode.port.close();
    stream.getTracks().forEach(track => track.stop());
    void context.close();
  };
}

/** Hears the browser's microphone while there is one and no `toneHz` is set. */
export class PreviewMicrophone extends SimulatedMicrophone {
  private releaseBrowserInput: (() => void) | null = null;

  override async start(listener: MicrophoneListener): Promise<void> {
    await super.start(listener);
    this.releaseBrowserInput = await captureBrowserInput((samples, sampleRate) => {
      if (this.toneHz === null) {
        listener.onSamples(samples, sampleRate);
      }
    }).catch(error => {
      console.info('getUserMedia failed, so the tuner hears only the simulated tone', error);
      return null;
    });
  }

  override async stop(): Promise<void> {
    this.releaseBrowserInput?.();
    this.releaseBrowserInput = null;
    await super.stop();
  }

  override emitInput(durationSeconds: number): void {
    if (this.toneHz !== null || this.releaseBrowserInput === null) {
      super.emitInput(durationSeconds);
    }
  }
}

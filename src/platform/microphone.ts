export interface MicrophoneListener {
  /** `samples` is mono and valid only during the call. `sampleRate` can change between calls. */
  onSamples(samples: Float32Array, sampleRate: number): void;
  /** Input has failed after it started. The caller must still call `stop`. */
  onError(error: Error): void;
}

/** The caller obtains the permission first, and never overlaps two calls. */
export interface Microphone {
  start(listener: MicrophoneListener): Promise<void>;
  /** Releases the microphone. It is safe after a failed `start`. */
  stop(): Promise<void>;
}

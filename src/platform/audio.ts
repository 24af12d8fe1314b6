export type OutputRoute = 'speaker' | 'wired' | 'bluetooth' | 'other';

/** A tick about every 25 ms of rendered audio. It keeps running with the screen locked. */
export interface AudioClock {
  subscribe(listener: () => void): () => void;
}

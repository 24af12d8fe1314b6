/** A timer that also fires while the app is in the background. */
export interface Timer {
  /** Milliseconds since the Unix epoch. */
  getTimeMs(): number;
  /** Returns a function that cancels the timeout. */
  setTimeout(callback: () => void, delayMs: number): () => void;
}

/** Lets pending MIDI packets and touches run between the batches of a long job. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

import type { AudioEngine } from '../audio/AudioEngine';
import type { Connection } from './Connection';

/**
 * Keeps playback alive with the screen locked while an instrument is connected. The hold lasts
 * through a reconnection, because the system refuses a new one from the background.
 * Returns a function that stops following `connection`.
 */
export function holdBackgroundPlayback(
  connection: Connection,
  audioEngine: Pick<AudioEngine, 'acquireBackgroundPlayback'>,
): () => void {
  let releasePlayback: (() => void) | null = null;
  return connection.store.subscribe(({ status }) => {
    if (status === 'connected') {
      releasePlayback ??= audioEngine.acquireBackgroundPlayback();
    } else if (status === 'disconnected') {
      releasePlayback?.();
      releasePlayback = null;
    }
  });
}

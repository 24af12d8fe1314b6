import type { Platform } from '../platform/Platform';

/** Calls `listener` when the app returns to the foreground or the network returns. */
export function subscribeToResumption(
  { lifecycle, network }: Pick<Platform, 'lifecycle' | 'network'>,
  listener: () => void,
): () => void {
  const unsubscribers = [
    lifecycle.subscribe(isInForeground => isInForeground && listener()),
    network.subscribe(isOnline => isOnline && listener()),
  ];
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}

import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/RuntimeContext';

/** Returns the whole seconds until `deadlineMs`, rounded up, and renders when they change. */
function useRemainingSeconds(deadlineMs: number | null): number {
  const { timer } = useRuntime().platform;
  const [tickCount, setTickCount] = useState(0);
  const remainingMs = deadlineMs === null ? 0 : Math.max(0, deadlineMs - timer.getTimeMs());

  useEffect(() => {
    if (remainingMs > 0) {
      return timer.setTimeout(() => setTickCount(tickCount + 1), remainingMs % 1000 || 1000);
    }
  }, [timer, remainingMs, tickCount]);
  return Math.ceil(remainingMs / 1000);
}

/** Returns the connection state in the user's words, such as "Reconnecting · 24 s". */
export function useConnectionLabel(): string {
  const { status, device, reconnectDeadlineMs } = useStore(useRuntime().connection.store);
  const remainingSeconds = useRemainingSeconds(reconnectDeadlineMs);
  switch (status) {
    case 'connected':
      return 'Connected';
    case 'connecting':
      return 'Connecting';
    case 'reconnecting':
      return remainingSeconds > 0 ? `Reconnecting · ${remainingSeconds} s` : 'Reconnecting';
    case 'disconnected':
      return device === null ? 'Not connected' : 'Disconnected';
  }
}

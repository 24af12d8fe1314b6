import { useEffect, useState, type ReactElement } from 'react';
import { AppText } from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';

const MS_PER_SECOND = 1000;

/** Counts whole seconds down to `deadlineMs`. */
export function PreviewCountdown({ deadlineMs }: { deadlineMs: number }): ReactElement {
  const { timer } = useRuntime().platform;
  const [tickCount, setTickCount] = useState(0);

  useEffect(() => {
    const remainingMs = deadlineMs - timer.getTimeMs();
    if (remainingMs > 0) {
      const delayMs = remainingMs % MS_PER_SECOND || MS_PER_SECOND;
      return timer.setTimeout(() => setTickCount(tickCount + 1), delayMs);
    }
  }, [deadlineMs, tickCount, timer]);

  const remainingSeconds = Math.max(0, Math.ceil((deadlineMs - timer.getTimeMs()) / MS_PER_SECOND));
  return (
    <AppText role="timer" variant="label" numberOfLines={1}>
      {`Preview · ${remainingSeconds} s`}
    </AppText>
  );
}

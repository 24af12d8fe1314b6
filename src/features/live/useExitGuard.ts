import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

export const EXIT_CONFIRMATION_TIMEOUT_MS = 4000;

export interface ExitGuard {
  /** True while the second, confirming control is offered. */
  readonly isConfirming: boolean;
  readonly requestExit: () => void;
  readonly cancelExit: () => void;
  readonly exit: () => void;
}

/** Makes leaving take two touches in different places. The system's back action is only the first. */
export function useExitGuard(isEnabled: boolean): ExitGuard {
  const navigation = useNavigation();
  const [status, setStatus] = useState<'idle' | 'confirming' | 'exiting'>('idle');
  usePreventRemove(isEnabled && status !== 'exiting', () => setStatus('confirming'));

  useEffect(() => {
    if (status === 'exiting') {
      navigation.goBack();
    } else if (status === 'confirming') {
      const timeout = setTimeout(() => setStatus('idle'), EXIT_CONFIRMATION_TIMEOUT_MS);
      return () => clearTimeout(timeout);
    }
  }, [navigation, status]);

  return {
    isConfirming: status === 'confirming',
    requestExit: () => setStatus(isEnabled ? 'confirming' : 'exiting'),
    cancelExit: () => setStatus('idle'),
    exit: () => setStatus('exiting'),
  };
}

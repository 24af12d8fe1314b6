import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useRuntime } from '../../runtime/RuntimeContext';

export function useScanWhileFocused(): void {
  const { bluetoothStatus, scanner } = useRuntime();
  useFocusEffect(
    useCallback(() => {
      void bluetoothStatus.refresh();
      scanner.setListVisible(true);
      return () => scanner.setListVisible(false);
    }, [bluetoothStatus, scanner]),
  );
}

import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../components';
import type { ConnectionFailure } from '../../devices/Connection';
import { useRuntime } from '../../runtime/RuntimeContext';

const FAILURE_TEXTS: Record<ConnectionFailure, { title: string; message: string }> = {
  connectionLost: {
    title: 'Connection lost',
    message: 'Check that the instrument is on and close by.',
  },
  unreachable: {
    title: 'Couldn’t connect',
    message: 'Check that the instrument is on, close by and not connected to another device.',
  },
  pairingRemoved: {
    title: 'Pair it again',
    message: 'Forget the instrument in your phone’s Bluetooth settings, then try again.',
  },
  notMidiDevice: {
    title: 'No MIDI from this device',
    message: 'Switch the instrument to its Bluetooth MIDI mode, then try again.',
  },
};

export function ConnectionFailureBanner(): ReactElement | null {
  const { bluetoothStatus, connection } = useRuntime();
  const { device, failure } = useStore(connection.store);
  // Otherwise BluetoothBanner names the cause.
  const isBluetoothReady = useStore(bluetoothStatus.store, state => state.availability === 'ready');
  if (device === null || failure === null || !isBluetoothReady) {
    return null;
  }
  return (
    <Banner
      {...FAILURE_TEXTS[failure]}
      action={
        failure === 'connectionLost'
          ? { label: 'Reconnect', onPress: () => connection.reconnect() }
          : { label: 'Try again', onPress: () => connection.connect(device) }
      }
      secondaryAction={{ label: 'Dismiss', onPress: () => connection.dismissFailure() }}
    />
  );
}

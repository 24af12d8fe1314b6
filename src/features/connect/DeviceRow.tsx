import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, FormRow, SignalStrength, Spinner, TextAction, Touchable } from '../../components';
import type { Device } from '../../devices/device';
import { useRuntime } from '../../runtime/RuntimeContext';
import { layout, spacing, typography } from '../../theme';
import { ForgetAction } from './ForgetAction';
import { useSavedDevice } from './useSavedDevice';

interface DeviceRowProps {
  /** The label of the list, on its first row. */
  label?: string;
  device: Device;
  isNearby: boolean;
  description: string;
  signalBarCount?: number;
}

export function DeviceRow({
  label,
  device,
  isNearby,
  description,
  signalBarCount,
}: DeviceRowProps): ReactElement {
  const { bluetoothStatus, connection } = useRuntime();
  const isBluetoothReady = useStore(bluetoothStatus.store, state => state.availability === 'ready');
  const status = useStore(connection.store, state =>
    state.device?.id === device.id ? state.status : 'disconnected',
  );
  const isPending = status === 'connecting' || status === 'reconnecting';
  const isSaved = useSavedDevice(device.id) !== undefined;
  const spokenSignal = signalBarCount ? `, signal ${signalBarCount} of 4` : '';

  return (
    <FormRow label={label}>
      <View style={styles.row}>
        <Touchable
          aria-label={`Connect to ${device.name}, ${description}${spokenSignal}`}
          aria-busy={isPending}
          disabled={isPending || !isBluetoothReady}
          onPress={() => connection.connect(device)}
          style={styles.target}
        >
          <View style={styles.nameLine}>
            <AppText
              variant="subheading"
              tone={isNearby || isPending ? 'primary' : 'secondary'}
              numberOfLines={1}
              style={styles.name}
            >
              {device.name}
            </AppText>
            {signalBarCount && !isPending ? <SignalStrength barCount={signalBarCount} /> : null}
          </View>
          {isPending ? (
            <Spinner label={isBluetoothReady ? 'Connecting…' : 'Waiting…'} />
          ) : (
            <AppText variant={isNearby ? 'label' : 'caption'} tone="secondary">
              {description}
            </AppText>
          )}
        </Touchable>
        {isPending && <TextAction label="Cancel" onPress={() => connection.disconnect()} />}
        {!isPending && isSaved && <ForgetAction device={device} />}
      </View>
    </FormRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  // The name is centred on the row's label.
  target: {
    flex: 1,
    paddingTop: (layout.touchTarget - typography.subheading.lineHeight) / 2,
    paddingBottom: spacing.md,
  },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});

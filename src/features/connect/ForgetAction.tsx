import { useState, type ReactElement } from 'react';
import { ConfirmDialog, TextAction } from '../../components';
import type { Device } from '../../devices/device';
import { useRuntime } from '../../runtime/RuntimeContext';

export function ForgetAction({ device }: { device: Device }): ReactElement {
  const { connection } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <TextAction
        label="Forget"
        aria-label={`Forget ${device.name}`}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Forget ${device.name}?`}
          message="Its settings and pedal assignments are removed from this phone. You can connect it again at any time."
          confirmLabel="Forget"
          onConfirm={() => {
            setIsConfirming(false);
            connection.forgetDevice(device.id);
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { PageHeader } from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';
import { ConnectionIndicator } from './ConnectionIndicator';
import { SignalRings } from './SignalRings';

export function ConnectHeader(): ReactElement {
  const { status, device } = useStore(useRuntime().connection.store);
  return (
    <PageHeader
      renderDrawing={size => <SignalRings size={size} isConnected={status === 'connected'} />}
      overline="Connect"
      title={device?.name ?? 'No instrument'}
      status={<ConnectionIndicator />}
    />
  );
}

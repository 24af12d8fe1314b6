import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner, EmptyState, FormRow, FormSection, Page, PageHeader } from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';
import { ConnectionIndicator } from '../connect/ConnectionIndicator';
import { SaveFailureBanner } from '../connect/SaveFailureBanner';
import { SignalRings } from '../connect/SignalRings';
import { useSavedDevice } from '../connect/useSavedDevice';
import { InstrumentControls } from './InstrumentControls';
import { PitchReadout } from './PitchReadout';

interface InstrumentSettingsFormProps {
  deviceId: string;
  onBack: () => void;
}

export function InstrumentSettingsForm({
  deviceId,
  onBack,
}: InstrumentSettingsFormProps): ReactElement {
  const { connection } = useRuntime();
  const device = useSavedDevice(deviceId);
  const status = useStore(connection.store, state =>
    state.device?.id === deviceId ? state.status : null,
  );
  const isConnected = status === 'connected';
  const header = (
    <PageHeader
      renderDrawing={size => <SignalRings size={size} isConnected={isConnected} />}
      overline="Instrument"
      title={device?.name ?? 'No instrument'}
      status={status === null ? 'Not connected' : <ConnectionIndicator />}
      onBack={onBack}
    />
  );

  if (!device?.settings) {
    return (
      <Page header={header}>
        <EmptyState
          title="These settings are for smart instruments"
          action={{ label: 'Connect one', onPress: onBack }}
        />
      </Page>
    );
  }
  return (
    <Page header={header}>
      <SaveFailureBanner />
      {status === 'disconnected' && (
        <Banner
          title="Connection lost"
          message="Changes are saved, and sent when it connects again."
          action={{ label: 'Reconnect', onPress: () => connection.reconnect() }}
        />
      )}
      <FormSection>
        <FormRow label="Pitch">
          <PitchReadout isConnected={isConnected} />
        </FormRow>
      </FormSection>
      <InstrumentControls
        deviceId={deviceId}
        settings={device.settings}
        isMpeEnabled={device.isMpeEnabled}
      />
    </Page>
  );
}

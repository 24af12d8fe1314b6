import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import {
  ActionGroup,
  FormRow,
  FormSection,
  LinkRow,
  SegmentedControl,
  TextAction,
} from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';
import { usePlayingSound } from '../library/usePlayingSound';
import { ForgetAction } from './ForgetAction';
import { LastNote } from './LastNote';
import { useSavedDevice } from './useSavedDevice';

const MPE_OPTIONS = [
  { value: false, label: 'Off' },
  { value: true, label: 'On' },
];

interface ConnectedSectionProps {
  onOpenSounds: () => void;
  onOpenSettings: (deviceId: string) => void;
}

export function ConnectedSection({
  onOpenSounds,
  onOpenSettings,
}: ConnectedSectionProps): ReactElement | null {
  const { connection, savedDevices } = useRuntime();
  const { status, device: currentDevice } = useStore(connection.store);
  const device = useSavedDevice(currentDevice?.id);
  const playingSound = usePlayingSound();
  if (status !== 'connected' || device === undefined) {
    return null;
  }
  return (
    <FormSection>
      <FormRow label="Playing">
        <LastNote />
      </FormRow>
      <LinkRow label="Sound" text={playingSound?.name ?? 'Choose a sound'} onPress={onOpenSounds} />
      {device.isSmartInstrument && (
        <LinkRow
          label="Instrument"
          text="Bend, smoothing, touch"
          onPress={() => onOpenSettings(device.id)}
        />
      )}
      <FormRow label="MPE">
        <SegmentedControl
          label="MPE"
          options={MPE_OPTIONS}
          value={device.isMpeEnabled}
          onChange={isEnabled => savedDevices.setMpeEnabled(device.id, isEnabled)}
        />
      </FormRow>
      <FormRow>
        <ActionGroup>
          <TextAction label="Disconnect" onPress={() => connection.disconnect()} />
          <ForgetAction device={device} />
        </ActionGroup>
      </FormRow>
    </FormSection>
  );
}

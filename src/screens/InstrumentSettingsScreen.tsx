import type { ReactElement } from 'react';
import { InstrumentSettingsForm } from '../features/instrumentSettings/InstrumentSettingsForm';
import type { RootScreenProps } from '../navigation/routes';

export function InstrumentSettingsScreen({
  navigation,
  route,
}: RootScreenProps<'InstrumentSettings'>): ReactElement {
  return (
    <InstrumentSettingsForm deviceId={route.params.deviceId} onBack={() => navigation.goBack()} />
  );
}

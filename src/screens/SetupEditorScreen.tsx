import type { ReactElement } from 'react';
import { SetupEditor } from '../features/setups/SetupEditor';
import type { RootScreenProps } from '../navigation/routes';

export function SetupEditorScreen({
  navigation,
  route,
}: RootScreenProps<'SetupEditor'>): ReactElement {
  const { setupId } = route.params;
  return (
    <SetupEditor
      setupId={setupId}
      onBack={() => navigation.goBack()}
      onEditSound={(presetId, slotTarget) =>
        navigation.navigate('SoundEditor', { presetId, slotTarget })
      }
      onChooseSound={slotTarget => navigation.navigate('SoundPicker', { slotTarget })}
      onPlay={() => navigation.navigate('LiveMode', { setupId })}
    />
  );
}

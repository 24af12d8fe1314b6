import { useState, type ReactElement } from 'react';
import { EmptyState, Page } from '../components';
import { SoundEditor, type EditorSource } from '../features/editor/SoundEditor';
import { EmptyStateDrawing } from '../features/soundDrawing';
import type { RootScreenProps, RootStackParamList } from '../navigation/routes';
import { isPreset, resolveSound } from '../presets/soundInventory';
import type { Runtime } from '../runtime/createRuntime';
import { useRuntime } from '../runtime/RuntimeContext';

function findEditorSource(
  { inventory, presetCollection }: Runtime,
  params: RootStackParamList['SoundEditor'],
): EditorSource | null {
  const item =
    'presetId' in params
      ? presetCollection.store.getState().documents.get(params.presetId)
      : inventory.getState().sounds.get(params.soundId);
  if (!item) {
    return null;
  }
  const { baseSound, engineParams } = resolveSound(inventory.getState(), item);
  return baseSound && { baseSound, engineParams, original: isPreset(item) ? item : null };
}

export function SoundEditorScreen({
  navigation,
  route,
}: RootScreenProps<'SoundEditor'>): ReactElement {
  const runtime = useRuntime();
  const [source] = useState(() => findEditorSource(runtime, route.params));
  if (!source) {
    return (
      <Page>
        <EmptyState
          drawing={<EmptyStateDrawing />}
          title="This sound is no longer available"
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </Page>
    );
  }
  return <SoundEditor {...source} slotTarget={route.params.slotTarget} />;
}

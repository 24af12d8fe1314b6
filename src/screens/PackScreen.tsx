import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { EmptyState, Page } from '../components';
import { PackPage } from '../features/packs/PackPage';
import { EmptyStateDrawing } from '../features/soundDrawing';
import type { RootScreenProps } from '../navigation/routes';
import { useRuntime } from '../runtime/RuntimeContext';

export function PackScreen({ navigation, route }: RootScreenProps<'Pack'>): ReactElement {
  const pack = useStore(useRuntime().inventory, state => state.packs.get(route.params.packId));
  if (!pack) {
    return (
      <Page>
        <EmptyState
          drawing={<EmptyStateDrawing />}
          title="This pack is no longer available"
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </Page>
    );
  }
  return <PackPage pack={pack} slotTarget={route.params.slotTarget} onBack={navigation.goBack} />;
}

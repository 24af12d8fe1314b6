import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import {
  DeferredMount,
  EmptyState,
  LoadingState,
  NameDialog,
  Page,
  PageFooter,
  PageHeader,
} from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';
import { MAX_SLOT_COUNT, type SlotTarget } from '../../setups/liveSetup';
import { EmptyStateDrawing } from '../soundDrawing';
import { SlotList } from './SlotList';
import { SlotMap } from './SlotMap';
import { UNPLAYABLE_SETUP_MESSAGE, useIsSetupPlayable, useSetupPresets } from './useSetupPresets';

interface SetupEditorProps {
  setupId: string;
  onBack: () => void;
  onEditSound: (presetId: string, slotTarget: SlotTarget) => void;
  onChooseSound: (slotTarget: SlotTarget) => void;
  onPlay: () => void;
}

export function SetupEditor({
  setupId,
  onBack,
  onEditSound,
  onChooseSound,
  onPlay,
}: SetupEditorProps): ReactElement {
  const { setupCollection, setupLibrary } = useRuntime();
  const isLoading = useStore(setupCollection.store, state => state.status === 'loading');
  const setup = useStore(setupCollection.store, state => state.documents.get(setupId));
  const filledSlots = useSetupPresets(setup).map(Boolean);
  const isPlayable = useIsSetupPlayable(setup);
  const [isRenaming, setIsRenaming] = useState(false);

  if (!setup) {
    return (
      <Page>
        {isLoading ? (
          <LoadingState label="Loading setup" />
        ) : (
          <EmptyState
            drawing={<EmptyStateDrawing />}
            title="This setup is no longer here"
            message="It may have been deleted on another phone."
            action={{ label: 'Back to setups', onPress: onBack }}
          />
        )}
      </Page>
    );
  }

  const hasSlots = setup.slots.length > 0;
  return (
    <Page
      isScrollable={!hasSlots}
      hasMargins={!hasSlots}
      header={
        <PageHeader
          renderDrawing={size => <SlotMap filledSlots={filledSlots} size={Math.min(size, 64)} />}
          overline="Setup"
          title={setup.name}
          status={`${setup.slots.length} of ${MAX_SLOT_COUNT} slots`}
          backLabel="Live"
          onBack={onBack}
        />
      }
      footer={
        <PageFooter
          message={hasSlots && !isPlayable ? UNPLAYABLE_SETUP_MESSAGE : null}
          primaryAction={{
            label: 'Play live',
            onPress: onPlay,
            isDisabled: !isPlayable,
          }}
          secondaryAction={{ label: 'Rename', onPress: () => setIsRenaming(true) }}
        />
      }
    >
      {hasSlots ? (
        <DeferredMount>
          <SlotList setup={setup} onEditSound={onEditSound} onChooseSound={onChooseSound} />
        </DeferredMount>
      ) : (
        <EmptyState
          drawing={<EmptyStateDrawing />}
          title="Choose the first sound"
          message="Each slot holds a sound with its own volume and transpose."
          action={{
            label: 'Add slot',
            onPress: () => onChooseSound({ setupId, slotIndex: 0, replacedPresetId: null }),
          }}
        />
      )}
      {isRenaming && (
        <NameDialog
          title="Rename setup"
          initialName={setup.name}
          onConfirm={name =>
            setupLibrary.renameSetup(setupId, name).then(() => setIsRenaming(false))
          }
          onCancel={() => setIsRenaming(false)}
        />
      )}
    </Page>
  );
}

import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import {
  DeferredMount,
  EmptyState,
  formatCount,
  LoadingState,
  NameDialog,
  Page,
  PageFooter,
  PageHeader,
} from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';
import { sortSetups, type LiveSetup } from '../../setups/liveSetup';
import { layout, useIsCompactLayout } from '../../theme';
import { CurveImage, LOGO_CURVE } from '../soundDrawing';
import { ResumeBanner } from './ResumeBanner';
import { SaveFailureDialog } from './SaveFailureDialog';
import { SetupRow } from './SetupRow';
import { SlotMap } from './SlotMap';
import { useSetupMenu } from './useSetupMenu';
import { useIsSetupPlayable } from './useSetupPresets';

interface SetupListProps {
  onEdit: (setupId: string) => void;
  onPlay: (setupId: string, slotIndex?: number) => void;
}

function SetupListPlaceholder({ onCreate }: { onCreate: () => void }): ReactElement {
  const { setupCollection } = useRuntime();
  const status = useStore(setupCollection.store, state => state.status);
  const drawing = <SlotMap filledSlots={[false]} size={useIsCompactLayout() ? 84 : 124} />;
  if (status === 'loading') {
    return <LoadingState label="Loading setups" />;
  }
  if (status === 'failed') {
    return (
      <EmptyState
        drawing={drawing}
        title="Your setups could not be read"
        message="Nothing has been deleted."
        action={{ label: 'Try again', onPress: () => setupCollection.load() }}
      />
    );
  }
  return (
    <EmptyState
      drawing={drawing}
      title="No setups yet"
      message="Line up the sounds for a gig, then switch between them by hand or foot."
      action={{ label: 'Create a setup', onPress: onCreate }}
    />
  );
}

export function SetupList({ onEdit, onPlay }: SetupListProps): ReactElement {
  const { settings, setupCollection, setupLibrary } = useRuntime();
  const documents = useStore(setupCollection.store, state => state.documents);
  const isLoaded = useStore(setupCollection.store, state => state.status === 'ready');
  const lastSetupId = useStore(settings.store, state => state.lastSetupId);
  const [isNaming, setIsNaming] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const { showMenu, dialog } = useSetupMenu({ onPlay, onFailure: () => setHasSaveFailed(true) });
  const setups = useMemo(() => sortSetups(documents), [documents]);
  const lastSetup = lastSetupId === null ? undefined : documents.get(lastSetupId);
  const isLastSetupPlayable = useIsSetupPlayable(lastSetup);
  const openSetup = useCallback((setup: LiveSetup) => onEdit(setup.id), [onEdit]);

  async function createSetup(name: string): Promise<void> {
    const setup = await setupLibrary.createSetup(name);
    setIsNaming(false);
    onEdit(setup.id);
  }

  const createAction = { label: 'New setup', onPress: () => setIsNaming(true) };
  const footer =
    lastSetup && isLastSetupPlayable ? (
      <PageFooter
        primaryAction={{ label: 'Play last setup', onPress: () => onPlay(lastSetup.id) }}
        secondaryAction={createAction}
      />
    ) : (
      <PageFooter primaryAction={createAction} />
    );

  return (
    <Page
      variant="tab"
      isScrollable={false}
      hasMargins={false}
      header={
        <PageHeader
          renderDrawing={size => <CurveImage curve={LOGO_CURVE} size={size} />}
          overline="Live"
          title="Setups"
          status={isLoaded ? formatCount(setups.length, 'setup') : undefined}
        />
      }
      footer={setups.length > 0 && footer}
    >
      <DeferredMount>
        <FlatList
          data={setups}
          extraData={lastSetupId}
          // The defaults mount 21 screens of rows, 10 rows a task.
          windowSize={5}
          maxToRenderPerBatch={2}
          contentContainerStyle={styles.list}
          renderItem={({ item }) => (
            <SetupRow
              setup={item}
              isLastPlayed={item.id === lastSetupId}
              onOpen={openSetup}
              onPlay={onPlay}
              onShowMenu={showMenu}
            />
          )}
          ListHeaderComponent={<ResumeBanner onResume={onPlay} />}
          ListEmptyComponent={<SetupListPlaceholder onCreate={createAction.onPress} />}
        />
      </DeferredMount>
      {hasSaveFailed && <SaveFailureDialog onDismiss={() => setHasSaveFailed(false)} />}
      {isNaming && (
        <NameDialog
          title="New setup"
          confirmLabel="Create"
          onConfirm={createSetup}
          onCancel={() => setIsNaming(false)}
        />
      )}
      {dialog}
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: layout.pageMargin },
});

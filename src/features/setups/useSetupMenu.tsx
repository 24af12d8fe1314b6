import { useCallback, useState, type ReactElement } from 'react';
import { ActionMenu, ConfirmDialog, NameDialog } from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { LiveSetup } from '../../setups/liveSetup';
import { UNPLAYABLE_SETUP_MESSAGE, useIsSetupPlayable } from './useSetupPresets';

type MenuStep = 'closed' | 'menu' | 'rename' | 'delete';

interface SetupMenuOptions {
  onPlay: (setupId: string) => void;
  onFailure: () => void;
}

interface SetupMenu {
  showMenu: (setup: LiveSetup) => void;
  dialog: ReactElement | null;
}

/** The action menu of a setup, and the dialogs that it leads to. */
export function useSetupMenu({ onPlay, onFailure }: SetupMenuOptions): SetupMenu {
  const { setupLibrary } = useRuntime();
  const [step, setStep] = useState<MenuStep>('closed');
  const [setup, setSetup] = useState<LiveSetup>();
  const isPlayable = useIsSetupPlayable(setup);
  const close = (): void => setStep('closed');

  const showMenu = useCallback((selectedSetup: LiveSetup) => {
    setSetup(selectedSetup);
    setStep('menu');
  }, []);

  function renderDialog(): ReactElement | null {
    if (!setup || step === 'closed') {
      return null;
    }
    if (step === 'rename') {
      return (
        <NameDialog
          title="Rename setup"
          initialName={setup.name}
          onConfirm={name => setupLibrary.renameSetup(setup.id, name).then(close)}
          onCancel={close}
        />
      );
    }
    if (step === 'delete') {
      return (
        <ConfirmDialog
          title={`Delete “${setup.name}”?`}
          message="Its sounds stay in your library."
          confirmLabel="Delete"
          onConfirm={() => setupLibrary.deleteSetup(setup.id).catch(onFailure).finally(close)}
          onCancel={close}
        />
      );
    }
    return (
      <ActionMenu
        title={setup.name}
        message={isPlayable ? undefined : UNPLAYABLE_SETUP_MESSAGE}
        onClose={close}
        actions={[
          {
            label: 'Play live',
            onPress: () => onPlay(setup.id),
            isDisabled: !isPlayable,
          },
          { label: 'Rename', onPress: () => setStep('rename') },
          {
            label: 'Duplicate',
            onPress: () => setupLibrary.duplicateSetup(setup).catch(onFailure),
          },
          { label: 'Delete', onPress: () => setStep('delete') },
        ]}
      />
    );
  }

  return { showMenu, dialog: renderDialog() };
}

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ActionMenu, ConfirmDialog, Dialog, formatCount, NameDialog } from '../../components';
import type { Preset } from '../../presets/preset';
import { getUnavailableReason } from '../../presets/soundInventory';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { SlotTarget } from '../../setups/liveSetup';
import { useResolvedSound } from '../browser/useResolvedSound';

const MAX_LISTED_SETUP_COUNT = 3;

export type PresetDialogName = 'menu' | 'rename' | 'delete' | 'duplicateFailed';

interface PresetDialogProps {
  preset: Preset;
  onClose: () => void;
}

function describeDeletion(setupNames: readonly string[]): string {
  if (setupNames.length === 0) {
    return 'This cannot be undone.';
  }
  const setups =
    setupNames.length > MAX_LISTED_SETUP_COUNT
      ? formatCount(setupNames.length, 'live setup')
      : setupNames.map(name => `“${name}”`).join(', ');
  return `It is used in ${setups}. Its slots there will be emptied. This cannot be undone.`;
}

function DeletePresetDialog({ preset, onClose }: PresetDialogProps): ReactElement {
  const { setupLibrary } = useRuntime();
  const [setupNames] = useState(() =>
    setupLibrary.findSetupsUsingPreset(preset.id).map(setup => setup.name),
  );
  const [status, setStatus] = useState<'asking' | 'deleting' | 'failed'>('asking');

  function deletePreset(): void {
    setStatus('deleting');
    setupLibrary.deletePreset(preset.id).then(onClose, () => setStatus('failed'));
  }

  return (
    <ConfirmDialog
      title={`Delete “${preset.name}”?`}
      message={describeDeletion(setupNames)}
      confirmLabel="Delete"
      onConfirm={deletePreset}
      onCancel={onClose}
      isBusy={status === 'deleting'}
      error={status === 'failed' ? 'That could not be deleted. Try again.' : null}
    />
  );
}

interface PresetMenuProps extends PresetDialogProps {
  dialogName: PresetDialogName;
  onOpenDialog: (dialogName: PresetDialogName) => void;
  slotTarget?: SlotTarget;
}

/** A preset's actions, and the dialogs to which they lead. */
export function PresetMenu({
  preset,
  dialogName,
  onOpenDialog,
  onClose,
  slotTarget,
}: PresetMenuProps): ReactElement {
  const { presetLibrary } = useRuntime();
  const navigation = useNavigation();
  const resolved = useResolvedSound(preset);
  const isDisabled = resolved.availability !== 'available';

  switch (dialogName) {
    case 'menu':
      return (
        <ActionMenu
          title={preset.name}
          message={getUnavailableReason(resolved) ?? undefined}
          onClose={onClose}
          actions={[
            {
              label: 'Edit',
              isDisabled,
              onPress: () =>
                navigation.navigate('SoundEditor', { presetId: preset.id, slotTarget }),
            },
            { label: 'Rename', onPress: () => onOpenDialog('rename') },
            {
              label: 'Duplicate',
              isDisabled,
              onPress: () =>
                presetLibrary.duplicatePreset(preset).catch(() => onOpenDialog('duplicateFailed')),
            },
            { label: 'Delete', onPress: () => onOpenDialog('delete') },
          ]}
        />
      );
    case 'rename':
      return (
        <NameDialog
          title="Rename sound"
          initialName={preset.name}
          onConfirm={name => presetLibrary.renamePreset(preset.id, name).then(onClose)}
          onCancel={onClose}
        />
      );
    case 'delete':
      return <DeletePresetDialog preset={preset} onClose={onClose} />;
    case 'duplicateFailed':
      return (
        <Dialog
          title="The copy could not be saved"
          message="Check that your phone has free space, then try again."
          onDismiss={onClose}
          footer={{ primaryAction: { label: 'Close', onPress: onClose } }}
        />
      );
  }
}

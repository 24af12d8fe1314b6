import { CommonActions, StackActions, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog, Dialog, NameDialog, PageFooter } from '../../components';
import type { Preset } from '../../presets/preset';
import type { PresetDraft } from '../../presets/PresetLibrary';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { SlotTarget } from '../../setups/liveSetup';
import { getNameError } from '../../utilities/documentName';
import { useLeaveGuard } from './useLeaveGuard';
import type { SoundDraft } from './useSoundDraft';

interface EditorFooterProps {
  draft: SoundDraft;
  baseSoundId: string;
  /** The preset as it was when the editor opened; null for a catalogue sound. */
  original: Preset | null;
  isLocked: boolean;
  slotTarget?: SlotTarget;
}

function getExitAction(original: Preset | null, slotTarget?: SlotTarget): NavigationAction {
  if (slotTarget) {
    return StackActions.popTo('SetupEditor', { setupId: slotTarget.setupId });
  }
  return original
    ? CommonActions.goBack()
    : StackActions.popTo('Tabs', { screen: 'Sounds', params: { section: 'library' } });
}

/** Save and Save as new, and the questions that saving or leaving can raise. */
export function EditorFooter({
  draft,
  baseSoundId,
  original,
  isLocked,
  slotTarget,
}: EditorFooterProps): ReactElement {
  const { presetLibrary, setupLibrary, soundSelection } = useRuntime();
  const guard = useLeaveGuard(draft.isEdited);
  const [status, setStatus] = useState<'editing' | 'naming' | 'saving' | 'failed'>('editing');
  const [notice, setNotice] = useState<{ title: string; message: string } | null>(null);
  const hasNameError = getNameError(draft.name) !== null;
  const getPresetDraft = (): PresetDraft => ({
    ...draft.settingsStore.getState(),
    name: draft.name,
    baseSoundId,
  });
  const leaveEditor = (): void => guard.leaveScreen(getExitAction(original, slotTarget));

  /** The preset is already stored, so nothing here may look like a failed save. */
  async function finishSaving(preset: Preset, isConflictCopy: boolean): Promise<void> {
    setStatus('saving');
    void soundSelection.selectSound(preset);
    try {
      if (slotTarget) {
        await setupLibrary.fillSlot(slotTarget, preset.id);
      }
    } catch {
      setNotice({
        title: 'The slot could not be filled',
        message: `“${preset.name}” is saved in My Library.`,
      });
      return;
    }
    if (isConflictCopy) {
      setNotice({
        title: `Saved as “${preset.name}”`,
        message:
          'This sound was changed on another phone while you edited it. Both versions are in My Library.',
      });
    } else {
      leaveEditor();
    }
  }

  function savePreset(): void {
    setStatus('saving');
    (original
      ? presetLibrary.saveEdit(original, getPresetDraft())
      : presetLibrary.createPreset(getPresetDraft())
    ).then(
      preset => finishSaving(preset, original !== null && preset.id !== original.id),
      () => setStatus('failed'),
    );
  }

  async function saveAsNewPreset(name: string): Promise<void> {
    await finishSaving(await presetLibrary.createPreset({ ...getPresetDraft(), name }), false);
  }

  function getMessage(): string | null {
    if (hasNameError) {
      return 'Change the name to save.';
    }
    return status === 'failed'
      ? 'That could not be saved. Your edits are still here: try again.'
      : null;
  }

  const isDisabled = hasNameError || isLocked;
  return (
    <>
      <PageFooter
        primaryAction={{ label: 'Save', onPress: savePreset, isDisabled }}
        secondaryAction={
          original
            ? { label: 'Save as new', onPress: () => setStatus('naming'), isDisabled }
            : undefined
        }
        isBusy={status === 'saving'}
        message={getMessage()}
      />
      {status === 'naming' && (
        <NameDialog
          title="Save as a new sound"
          initialName={presetLibrary.suggestName(draft.name)}
          onConfirm={saveAsNewPreset}
          onCancel={() => setStatus('editing')}
        />
      )}
      {notice && (
        <Dialog
          {...notice}
          onDismiss={leaveEditor}
          footer={{ primaryAction: { label: 'Done', onPress: leaveEditor } }}
        />
      )}
      {guard.isAsking && (
        <ConfirmDialog
          title="Discard your changes?"
          message="This sound has edits that are not saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={guard.confirmLeaving}
          onCancel={guard.cancelLeaving}
        />
      )}
    </>
  );
}

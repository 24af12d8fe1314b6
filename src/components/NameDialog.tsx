import { useState, type ReactElement } from 'react';
import { getNameError, normalizeName } from '../utilities/documentName';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

interface NameDialogProps {
  title: string;
  initialName?: string;
  confirmLabel?: string;
  /** Receives the normalised name. If it rejects, the dialog reports that and keeps the text. */
  onConfirm: (name: string) => void | Promise<void>;
  onCancel: () => void;
}

/** Asks for the name of a preset or setup. The parent unmounts it once `onConfirm` succeeds. */
export function NameDialog({
  title,
  initialName = '',
  confirmLabel = 'Save',
  onConfirm,
  onCancel,
}: NameDialogProps): ReactElement {
  const [name, setName] = useState(initialName);
  const [status, setStatus] = useState<'editing' | 'saving' | 'failed'>('editing');
  const nameError = getNameError(name);
  const isEdited = name !== initialName;

  async function submitName(): Promise<void> {
    if (nameError || status === 'saving') {
      return;
    }
    setStatus('saving');
    try {
      await onConfirm(normalizeName(name));
      setStatus('editing');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <Dialog
      title={title}
      onDismiss={onCancel}
      isBackdropDismissible={!isEdited}
      footer={{
        primaryAction: { label: confirmLabel, onPress: submitName, isDisabled: nameError !== null },
        secondaryAction: { label: 'Cancel', onPress: onCancel },
        isBusy: status === 'saving',
        message: status === 'failed' ? 'That could not be saved. Try again.' : null,
      }}
    >
      <TextField
        label="Name"
        labelPosition="above"
        variant="subheading"
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitName}
        error={isEdited ? nameError : null}
        autoFocus
        selectTextOnFocus
        autoCorrect={false}
        returnKeyType="done"
      />
    </Dialog>
  );
}

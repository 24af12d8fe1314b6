import type { ReactElement } from 'react';
import { Dialog } from '../../components';

export function SaveFailureDialog({ onDismiss }: { onDismiss: () => void }): ReactElement {
  return (
    <Dialog
      title="That change was not saved"
      message="Check that the phone has free space, then try again."
      onDismiss={onDismiss}
      footer={{ primaryAction: { label: 'OK', onPress: onDismiss } }}
    />
  );
}

import { useState, type ReactElement } from 'react';
import { ConfirmDialog, FormRow, FormSection, Page, PageFooter } from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';
import { AccountHeader } from './AccountHeader';
import { useAccountRequest } from './useAccountRequest';

export function AccountDeletion({ onClose }: { onClose: () => void }): ReactElement {
  const { accountService, session } = useRuntime();
  const [email] = useState(session.store.getState().account?.email);
  const [isConfirming, setIsConfirming] = useState(false);
  const { isBusy, failure, runRequest } = useAccountRequest();

  function deleteAccount(): void {
    setIsConfirming(false);
    void runRequest(async () => {
      await accountService.deleteAccount();
      onClose();
    });
  }

  return (
    <Page
      header={<AccountHeader title="Delete account" status="Cannot be undone" onBack={onClose} />}
      footer={
        <PageFooter
          primaryAction={{ label: 'Delete account', onPress: () => setIsConfirming(true) }}
          isBusy={isBusy}
          message={failure?.message}
        />
      }
    >
      <FormSection>
        <FormRow label="Account">{email}</FormRow>
        <FormRow label="Deleted">
          Your email address, and every sound and live setup you have saved, here and on our server.
        </FormRow>
        <FormRow label="Kept">
          Packs you have bought. Restore purchases brings them to a new account.
        </FormRow>
      </FormSection>
      {isConfirming && (
        <ConfirmDialog
          title="Delete your account for good?"
          message="Your saved sounds and setups cannot be brought back."
          confirmLabel="Delete for good"
          onConfirm={deleteAccount}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Page>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { Account } from '../../account/session';
import {
  Banner,
  ConfirmDialog,
  FormRow,
  FormSection,
  LinkRow,
  Page,
  PageFooter,
  StatusLabel,
} from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';
import { AccountHeader } from './AccountHeader';
import { LibrarySummary } from './LibrarySummary';
import { SyncStatusRow } from './SyncStatusRow';
import { useAccountRequest } from './useAccountRequest';

function SignOutDialog({ onCancel }: { onCancel: () => void }): ReactElement {
  const { accountService } = useRuntime();
  const { isBusy, failure, runRequest } = useAccountRequest();
  return (
    <ConfirmDialog
      title="Sign out?"
      message="Your sounds, setups and packs are hidden on this phone until you sign in again. Changes that have not synced are kept."
      confirmLabel="Sign out"
      onConfirm={() => runRequest(() => accountService.signOut())}
      onCancel={onCancel}
      isBusy={isBusy}
      error={failure?.message}
    />
  );
}

interface SignedInAccountProps {
  account: Account;
  isExpired: boolean;
}

export function SignedInAccount({ account, isExpired }: SignedInAccountProps): ReactElement {
  const navigation = useNavigation();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const status = (
    <StatusLabel label={isExpired ? 'Sync paused' : 'Signed in'} isActive={!isExpired} />
  );
  return (
    <Page
      variant="tab"
      header={<AccountHeader title="Your account" status={status} />}
      footer={
        <PageFooter
          primaryAction={{ label: 'Sign out', onPress: () => setIsConfirmingSignOut(true) }}
        />
      }
    >
      {isExpired && (
        <Banner
          title="Sign in again to sync"
          message="Everything on this phone still plays."
          action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
        />
      )}
      <FormSection>
        <FormRow label="Email">{account.email}</FormRow>
        {!isExpired && <SyncStatusRow />}
      </FormSection>
      <LibrarySummary />
      {!isExpired && (
        <FormSection>
          <LinkRow
            label="Leave"
            text="Delete account"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </FormSection>
      )}
      {isConfirmingSignOut && <SignOutDialog onCancel={() => setIsConfirmingSignOut(false)} />}
    </Page>
  );
}

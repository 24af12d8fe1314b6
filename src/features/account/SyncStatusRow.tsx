import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { FormRow, formatCount, Spinner, TextAction } from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { SyncState } from '../../sync/librarySync';

/** Returns null when everything is synced. */
function describeProblem({ status, rejectedRecords }: SyncState): string | null {
  if (status === 'offline') {
    return "You're offline. Changes are saved on this phone, and sync later.";
  }
  if (status === 'failed') {
    return 'Sync did not finish. Changes are saved on this phone.';
  }
  if (rejectedRecords.length === 0) {
    return null;
  }
  const [{ name, errorCode }] = rejectedRecords;
  const subject =
    rejectedRecords.length === 1 && name
      ? `“${name}”`
      : formatCount(rejectedRecords.length, 'change');
  const advice =
    errorCode === 'quota_exceeded'
      ? 'Your account is full: delete a sound or setup to make room.'
      : 'Nothing is lost on this phone.';
  return `${subject} could not be synced. ${advice}`;
}

export function SyncStatusRow(): ReactElement {
  const { librarySync } = useRuntime();
  const state = useStore(librarySync.store);
  if (state.status === 'idle' || state.status === 'syncing') {
    return (
      <FormRow label="Sync">
        <Spinner label="Syncing" />
      </FormRow>
    );
  }
  const problem = describeProblem(state);
  return (
    <>
      <FormRow label="Sync">{problem ?? 'Up to date'}</FormRow>
      {problem && (
        <FormRow>
          <TextAction label="Retry" onPress={librarySync.synchronize} />
        </FormRow>
      )}
    </>
  );
}

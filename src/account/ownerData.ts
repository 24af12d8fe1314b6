import type { Transaction } from '../database/Database';
import { DOCUMENT_TABLE_NAMES } from '../sync/documentRows';
import { GUEST_OWNER_ID } from './session';

/** Moves the guest's presets and setups to `ownerId`. They have never been uploaded, so they are dirty. */
export async function attachGuestData(transaction: Transaction, ownerId: string): Promise<void> {
  for (const tableName of DOCUMENT_TABLE_NAMES) {
    await transaction.execute(`DELETE FROM ${tableName} WHERE owner_id = ? AND is_deleted = 1`, [
      GUEST_OWNER_ID,
    ]);
    await transaction.execute(`UPDATE ${tableName} SET owner_id = ? WHERE owner_id = ?`, [
      ownerId,
      GUEST_OWNER_ID,
    ]);
  }
}

export async function deleteOwnerData(transaction: Transaction, ownerId: string): Promise<void> {
  for (const tableName of [...DOCUMENT_TABLE_NAMES, 'sync_cursors', 'entitlements']) {
    await transaction.execute(`DELETE FROM ${tableName} WHERE owner_id = ?`, [ownerId]);
  }
}

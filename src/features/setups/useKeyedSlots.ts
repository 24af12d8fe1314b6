import { useState } from 'react';
import type { LiveSlot } from '../../setups/liveSetup';

/** A stored slot has no identity, but a sortable row needs a key that moves with it. */
export interface KeyedSlot {
  readonly key: string;
  readonly slot: LiveSlot;
}

let nextKey = 0;

/** Reuses the key at each index, so a row keeps its identity when its slot is edited or stored. */
function assignKeys(slots: readonly LiveSlot[], previousRows: readonly KeyedSlot[]): KeyedSlot[] {
  return slots.map((slot, index) => ({
    slot,
    key: previousRows[index]?.key ?? `slot-${nextKey++}`,
  }));
}

interface KeyedSlots {
  rows: KeyedSlot[];
  /** Shows `rows` at once while `write` stores the same edit, and reverts them if it fails. */
  applyEdit: (rows: KeyedSlot[], write: Promise<void>) => void;
}

export function useKeyedSlots(slots: readonly LiveSlot[], onFailure: () => void): KeyedSlots {
  const [rows, setRows] = useState(() => assignKeys(slots, []));
  const [shownSlots, setShownSlots] = useState<readonly LiveSlot[] | null>(slots);
  const [pendingWriteCount, setPendingWriteCount] = useState(0);

  if (slots !== shownSlots && pendingWriteCount === 0) {
    setShownSlots(slots);
    setRows(assignKeys(slots, rows));
  }

  function applyEdit(editedRows: KeyedSlot[], write: Promise<void>): void {
    setRows(editedRows);
    setShownSlots(null);
    setPendingWriteCount(count => count + 1);
    write.catch(onFailure).finally(() => setPendingWriteCount(count => count - 1));
  }

  return { rows, applyEdit };
}

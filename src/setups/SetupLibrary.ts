import { v4 as createUuid } from 'uuid';
import type { Database } from '../database/Database';
import type { Preset } from '../presets/preset';
import type { DocumentCollection } from '../sync/DocumentCollection';
import { appendNameSuffix } from '../utilities/documentName';
import {
  EMPTY_SLOT,
  moveItem,
  sortSetups,
  type LiveSetup,
  type LiveSlot,
  type SlotTarget,
} from './liveSetup';

interface SetupLibraryDependencies {
  readonly database: Database;
  readonly presetCollection: DocumentCollection<Preset>;
  readonly setupCollection: DocumentCollection<LiveSetup>;
}

/** The edits that a player makes to setups. Each one is atomic, and rejects if it cannot be stored. */
export class SetupLibrary {
  constructor(private readonly dependencies: SetupLibraryDependencies) {}

  createSetup(name: string, slots: LiveSlot[] = []): Promise<LiveSetup> {
    const createdAt = new Date().toISOString();
    return this.dependencies.setupCollection.save({ id: createUuid(), name, slots, createdAt });
  }

  duplicateSetup(setup: LiveSetup): Promise<LiveSetup> {
    return this.createSetup(appendNameSuffix(setup.name, ' copy'), setup.slots);
  }

  renameSetup(setupId: string, name: string): Promise<void> {
    return this.updateSetup(setupId, setup => ({ ...setup, name }));
  }

  deleteSetup(setupId: string): Promise<void> {
    return this.dependencies.setupCollection.remove(setupId);
  }

  /**
   * Keeps the volume and transpose of an existing slot. Appends one if `slotIndex` is past the last,
   * or if sync has put another preset there since the user began to choose.
   */
  fillSlot({ setupId, slotIndex, replacedPresetId }: SlotTarget, presetId: string): Promise<void> {
    return this.updateSlots(setupId, slots => {
      const canReplace =
        slotIndex < slots.length && [null, replacedPresetId].includes(slots[slotIndex].presetId);
      return canReplace
        ? slots.map((slot, index) => (index === slotIndex ? { ...slot, presetId } : slot))
        : [...slots, { ...EMPTY_SLOT, presetId }];
    });
  }

  updateSlot(setupId: string, slotIndex: number, changes: Partial<LiveSlot>): Promise<void> {
    return this.updateSlots(setupId, slots =>
      slots.map((slot, index) => (index === slotIndex ? { ...slot, ...changes } : slot)),
    );
  }

  moveSlot(setupId: string, fromIndex: number, toIndex: number): Promise<void> {
    return this.updateSlots(setupId, slots => moveItem(slots, fromIndex, toIndex));
  }

  removeSlot(setupId: string, slotIndex: number): Promise<void> {
    return this.updateSlots(setupId, slots => slots.filter((_, index) => index !== slotIndex));
  }

  findSetupsUsingPreset(presetId: string): LiveSetup[] {
    const { documents } = this.dependencies.setupCollection.store.getState();
    return sortSetups(documents).filter(setup =>
      setup.slots.some(slot => slot.presetId === presetId),
    );
  }

  /** Deletes the preset and empties the slots that hold it, in one transaction. */
  deletePreset(presetId: string): Promise<void> {
    const { database, presetCollection, setupCollection } = this.dependencies;
    const clearSlots = (setup: LiveSetup): LiveSetup => ({
      ...setup,
      slots: setup.slots.map(slot =>
        slot.presetId === presetId ? { ...slot, presetId: null } : slot,
      ),
    });
    return database.runTransaction(async transaction => {
      for (const { id } of this.findSetupsUsingPreset(presetId)) {
        await setupCollection.update(id, clearSlots, transaction);
      }
      await presetCollection.remove(presetId, transaction);
    });
  }

  private updateSlots(setupId: string, change: (slots: LiveSlot[]) => LiveSlot[]): Promise<void> {
    return this.updateSetup(setupId, setup => ({ ...setup, slots: change(setup.slots) }));
  }

  private async updateSetup(
    setupId: string,
    change: (setup: LiveSetup) => LiveSetup,
  ): Promise<void> {
    if (!(await this.dependencies.setupCollection.update(setupId, change))) {
      throw new Error(`setupId must be an existing setup, got ${setupId}`);
    }
  }
}

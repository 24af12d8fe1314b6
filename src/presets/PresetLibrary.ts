import { v4 as createUuid } from 'uuid';
import type { StoreApi } from 'zustand/vanilla';
import type { CatalogSound } from '../catalog/catalogTypes';
import type { Database, Transaction } from '../database/Database';
import type { DocumentCollection } from '../sync/DocumentCollection';
import type { SoundSettings } from '../synth/soundSettings';
import { appendNameSuffix, normalizeName } from '../utilities/documentName';
import { areSettingsEqual, pickSoundSettings, type Preset } from './preset';
import { resolveSound, type SoundInventory } from './soundInventory';

export interface PresetDraft extends SoundSettings {
  readonly name: string;
  readonly baseSoundId: string;
}

export interface PresetLibraryDependencies {
  readonly database: Database;
  readonly presetCollection: DocumentCollection<Preset>;
  readonly inventory: StoreApi<SoundInventory>;
}

/** The rules for writing presets. Deletion belongs to the setups, whose slots it empties. */
export class PresetLibrary {
  constructor(private readonly dependencies: PresetLibraryDependencies) {}

  async createPreset(draft: PresetDraft, transaction?: Transaction): Promise<Preset> {
    return this.writePreset(createUuid(), draft, transaction);
  }

  /** Returns the preset that is an unedited copy of `sound`, which it creates if there is none. */
  async findOrCreatePreset(sound: CatalogSound, settings: SoundSettings): Promise<Preset> {
    const uneditedCopy = [...this.getPresets().values()].find(
      preset =>
        preset.baseSoundId === sound.id &&
        preset.name.startsWith(sound.name) &&
        areSettingsEqual(preset, settings),
    );
    const name = this.suggestName(sound.name);
    return uneditedCopy ?? this.createPreset({ ...settings, name, baseSoundId: sound.id });
  }

  /**
   * Saves an edit that began from `original`. If sync has changed the preset since, both versions
   * are kept: the edit becomes a copy, and the result has a new id. An edit restores a deleted preset.
   */
  saveEdit(original: Preset, draft: PresetDraft): Promise<Preset> {
    // Inside a transaction the store is current, and sync cannot write between the check and the save.
    return this.dependencies.database.runTransaction(async transaction => {
      const current = this.getPresets().get(original.id);
      if (!current || (current.name === original.name && areSettingsEqual(current, original))) {
        return this.writePreset(original.id, draft, transaction);
      }
      return this.createPreset({ ...draft, name: this.suggestName(draft.name) }, transaction);
    });
  }

  async renamePreset(id: string, name: string): Promise<void> {
    await this.dependencies.presetCollection.update(id, preset => ({ ...preset, name }));
  }

  duplicatePreset(preset: Preset): Promise<Preset> {
    return this.createPreset({ ...preset, name: this.suggestName(preset.name) });
  }

  /** Returns `name` if no preset has it, and otherwise "name copy", "name copy 2" and so on. */
  suggestName(name: string): string {
    const usedNames = new Set([...this.getPresets().values()].map(preset => preset.name));
    let candidate = normalizeName(name);
    const stem = candidate.replace(/ copy( \d+)?$/, '');
    for (let copyNumber = 1; usedNames.has(candidate); copyNumber++) {
      candidate = appendNameSuffix(stem, copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`);
    }
    return candidate;
  }

  private getPresets(): ReadonlyMap<string, Preset> {
    return this.dependencies.presetCollection.store.getState().documents;
  }

  private async writePreset(
    id: string,
    draft: PresetDraft,
    transaction?: Transaction,
  ): Promise<Preset> {
    const { name, baseSoundId } = draft;
    const inventory = this.dependencies.inventory.getState();
    const baseSound = inventory.sounds.get(baseSoundId);
    if (!baseSound || resolveSound(inventory, baseSound).availability === 'notOwned') {
      throw new Error(`baseSoundId must name a sound in an owned pack, got ${baseSoundId}`);
    }
    const preset = { id, name, baseSoundId, ...pickSoundSettings(draft) };
    return this.dependencies.presetCollection.save(preset, transaction);
  }
}

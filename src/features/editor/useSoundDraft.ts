import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { CatalogSound } from '../../catalog/catalogTypes';
import { areSettingsEqual, pickSoundSettings } from '../../presets/preset';
import type { Availability } from '../../presets/soundInventory';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { SoundSettings } from '../../synth/soundSettings';
import { normalizeName } from '../../utilities/documentName';
import type { SettingsChangeHandler } from './ParameterRows';

export interface SoundDraft {
  name: string;
  /** A store, so that a drag renders its subscribers and not the whole editor. */
  settingsStore: StoreApi<SoundSettings>;
  isEdited: boolean;
  setName: (name: string) => void;
  changeSettings: SettingsChangeHandler;
}

interface DraftSource {
  baseSound: CatalogSound;
  availability: Availability;
  initialName: string;
  initialSettings: SoundSettings;
}

/** Holds the unsaved name and settings, and makes the instrument play them while the editor is open. */
export function useSoundDraft({
  baseSound,
  availability,
  initialName,
  initialSettings,
}: DraftSource): SoundDraft {
  const { soundSelection } = useRuntime();
  const [name, setName] = useState(initialName);
  const [settingsStore] = useState(() => createStore(() => pickSoundSettings(initialSettings)));
  const areSettingsEdited = useStore(
    settingsStore,
    settings => !areSettingsEqual(settings, initialSettings),
  );

  // A screen opened over the editor can select another sound.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && availability === 'available') {
      void soundSelection.selectSound(baseSound, settingsStore.getState());
    }
  }, [availability, baseSound, isFocused, settingsStore, soundSelection]);

  useEffect(
    () => () => {
      void soundSelection.discardDraft();
    },
    [soundSelection],
  );

  const changeSettings = useCallback<SettingsChangeHandler>(
    changes => {
      settingsStore.setState(changes);
      // The sound changes before React renders.
      soundSelection.updateDraft(settingsStore.getState());
    },
    [settingsStore, soundSelection],
  );

  const isEdited = normalizeName(name) !== initialName || areSettingsEdited;
  return { name, settingsStore, isEdited, setName, changeSettings };
}

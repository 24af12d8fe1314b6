import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { CatalogSound } from '../../catalog/catalogTypes';
import { areSettingsEqual, pickSoundSettings } from '../../presets/preset';
import type { Availability } from '../../presets/soundInventory';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { SoundSettings } from '../../synth/soundSettings';
import { normalizeName } from '../../utilities/documentName';
import type { SettingsChangeHandler } from './ParameterRows';

export interface SoundDraft {
  name: string;
  settings: SoundSettings;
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
  const [settings, setSettings] = useState(() => pickSoundSettings(initialSettings));
  const settingsRef = useRef(settings);

  // A screen opened over the editor can select another sound.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && availability === 'available') {
      void soundSelection.selectSound(baseSound, settingsRef.current);
    }
  }, [availability, baseSound, isFocused, soundSelection]);

  useEffect(
    () => () => {
      void soundSelection.discardDraft();
    },
    [soundSelection],
  );

  const changeSettings = useCallback<SettingsChangeHandler>(
    changes => {
      settingsRef.current = { ...settingsRef.current, ...changes };
      // The sound changes before React renders.
      soundSelection.updateDraft(settingsRef.current);
      setSettings(settingsRef.current);
    },
    [soundSelection],
  );

  const isEdited =
    normalizeName(name) !== initialName || !areSettingsEqual(settings, initialSettings);
  return { name, settings, isEdited, setName, changeSettings };
}

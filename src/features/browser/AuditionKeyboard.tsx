import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { getBaseSound } from '../../presets/soundInventory';
import { useRuntime } from '../../runtime/RuntimeContext';
import { OnScreenKeyboard } from '../keyboard/OnScreenKeyboard';
import { usePlayingSound } from '../library/usePlayingSound';

/** The kick drum of the General MIDI map. */
const FIRST_DRUM_NOTE = 36;

/** The on-screen keyboard, which starts at the kick drum for a drum kit. */
export function AuditionKeyboard(): ReactElement {
  const playingSound = usePlayingSound();
  const isDrumKit = useStore(
    useRuntime().inventory,
    ({ sounds }) =>
      playingSound !== null && getBaseSound(sounds, playingSound)?.category === 'drums',
  );
  return (
    <OnScreenKeyboard
      key={String(isDrumKit)}
      initialFirstNote={isDrumKit ? FIRST_DRUM_NOTE : undefined}
    />
  );
}

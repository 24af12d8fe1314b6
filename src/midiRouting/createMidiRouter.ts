import type { AudioEngine } from '../audio/AudioEngine';
import { CHANNEL_COUNT, MAX_DATA_VALUE } from '../midi/constants';
import { ExpressionSource } from '../synth/ExpressionSource';
import { Synth } from '../synth/Synth';
import { computeExpression, createControllerValues } from './controllerValues';
import { DeviceInput } from './DeviceInput';
import type { MidiRouter } from './MidiRouter';
import { NoteTracker } from './NoteTracker';
import { SlotBank } from './SlotBank';

/** The on-screen keyboard is beyond the device's channels, so no controller or pedal reaches it. */
const SCREEN_CHANNEL_INDEX = CHANNEL_COUNT;

export function createMidiRouter(engine: AudioEngine): MidiRouter {
  const synth = new Synth(engine);
  const slots = new SlotBank(synth);
  const device = new DeviceInput(synth, slots);
  const screenKeys = new NoteTracker({ synth, slots, isSustained: () => false });
  const screenExpression = new ExpressionSource(
    engine,
    computeExpression(createControllerValues(), null, 0),
  );

  function clearNotes(): void {
    device.clearNotes();
    screenKeys.clear();
  }

  const unsubscribe = engine.subscribeToInterruption(() => {
    synth.disconnect();
    clearNotes();
  });

  return {
    receiveMessage: message => device.receiveMessage(message),
    setInputProfile: profile => device.setProfile(profile),
    resetInput: () => device.reset(),
    setControllerInterceptor(interceptor) {
      device.interceptor = interceptor;
    },
    getPitchReading: () => device.getPitchReading(),

    pressKey(note, velocity) {
      screenKeys.pressKey(SCREEN_CHANNEL_INDEX, note, velocity / MAX_DATA_VALUE, screenExpression);
    },
    releaseKey: note => screenKeys.releaseKey(SCREEN_CHANNEL_INDEX, note),
    silenceAll() {
      synth.silence();
      clearNotes();
    },

    selectSound: sound => slots.selectSound(sound),
    updateSettings: settings => slots.updateSettings(settings),
    loadSlots: (slotSounds, activeIndex) => slots.loadSlots(slotSounds, activeIndex),
    unloadSlots: () => slots.unloadSlots(),
    prepareSounds: onProgress => synth.prepareParts(onProgress),
    prepareNoise: () => synth.environment.buffers.prepareNoise(),
    selectSlot: index => slots.selectSlot(index),
    subscribeToSlotChange: slots.slotChangeListeners.subscribe,
    getQuickControls: () => slots.getQuickControls(),
    setQuickControl: (name, value) => slots.setQuickControl(name, value),

    setReferencePitch(a4Hz) {
      synth.environment.a4Hz = a4Hz;
    },
    setTempo(bpm, beatTime) {
      synth.environment.tempo = { bpm, beatTime };
    },
    dispose() {
      unsubscribe();
      synth.dispose();
    },
  };
}

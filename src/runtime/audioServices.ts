import type { AudioEngine } from '../audio/AudioEngine';
import { createAudioEngine } from '../audio/createAudioEngine';
import { createMidiRouter } from '../midiRouting/createMidiRouter';
import type { MidiRouter } from '../midiRouting/MidiRouter';
import type { CoreServices } from './coreServices';
import type { ServiceGroup } from './ServiceGroup';

export interface AudioServices {
  readonly audioEngine: AudioEngine;
  readonly midiRouter: MidiRouter;
}

export async function createAudioServices({
  platform,
  settings,
}: CoreServices): Promise<ServiceGroup<AudioServices>> {
  const audioEngine = createAudioEngine(platform.audio);
  const midiRouter = createMidiRouter(audioEngine);
  midiRouter.setReferencePitch(settings.store.getState().a4Hz);
  const subscriptions = [
    settings.store.subscribe(({ a4Hz }) => midiRouter.setReferencePitch(a4Hz)),
    platform.lifecycle.subscribe(audioEngine.setForeground),
  ];
  return {
    services: { audioEngine, midiRouter },
    start() {
      void audioEngine.start();
    },
    async dispose() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      midiRouter.dispose();
      await audioEngine.dispose();
    },
  };
}

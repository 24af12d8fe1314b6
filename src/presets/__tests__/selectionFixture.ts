import { buildPack, buildSampledSound, buildSound } from '../../../test/support/catalogBuilders';
import {
  createTestPhone,
  DEFAULT_SETTINGS,
  getSound,
} from '../../../test/support/createTestLibrary';

export const DARK_SETTINGS = {
  ...DEFAULT_SETTINGS,
  filter: { ...DEFAULT_SETTINGS.filter, cutoffHz: 500 },
};
const LOCKED_PARAMS = { schemaVersion: 1, sources: [{ type: 'wave', shape: 'square' }] };

/** The catalogue has "lead" (free), "locked" (paid) and "piano" (not downloaded). */
export async function launchLibrary() {
  const phone = createTestPhone();
  phone.server.publishSampledPack({ piano: 'pack audio' }, { id: 'pianos' });
  phone.server.publish({
    packs: [buildPack(), buildPack({ id: 'paid', free: false })],
    sounds: [
      buildSound({ id: 'lead' }),
      buildSound({ id: 'locked', packId: 'paid', engineParams: LOCKED_PARAMS }),
      buildSampledSound('piano', { packId: 'pianos' }),
    ],
  });
  const library = await phone.launch();
  return {
    ...library,
    phone,
    getState: () => library.soundSelection.store.getState(),
    selectSound: (id: string) => library.soundSelection.selectSound(getSound(library, id)),
    createPreset: () =>
      library.presetLibrary.createPreset({ ...DARK_SETTINGS, name: 'Dark', baseSoundId: 'lead' }),
  };
}

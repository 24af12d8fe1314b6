import { renderSeconds } from '../../../test/audioEngine/hostContext';
import { measureFrequency } from '../../../test/audioEngine/spectrum';
import { createTestPlatform } from '../../../test/support/createTestPlatform';
import { buildSound } from '../../../test/support/synthHarness';
import { createAudioServices } from '../audioServices';
import { createCoreServices } from '../coreServices';

test("the synth follows the settings' A4 reference", async () => {
  const core = await createCoreServices(await createTestPlatform());
  const audio = await createAudioServices(core.services);
  const { audioEngine, midiRouter } = audio.services;
  await audioEngine.start();
  midiRouter.selectSound(buildSound());

  await core.services.settings.update({ a4Hz: 432 });
  midiRouter.pressKey(69, 100);

  const { left, sampleRate } = renderSeconds(audioEngine.context, 0.5);
  await audio.dispose();
  await core.dispose();
  expect(measureFrequency(left, sampleRate)).toBeCloseTo(432, 1);
});

import { getRms } from '../../../test/audioEngine/analysis';
import { renderSeconds } from '../../../test/audioEngine/hostContext';
import { computeSpectrum, getAmplitudeAt } from '../../../test/audioEngine/spectrum';
import { DEFAULT_SETTINGS, flushTasks } from '../../../test/support/createTestLibrary';
import { createTestPlatform } from '../../../test/support/createTestPlatform';
import { createRuntime, type Runtime } from '../../runtime/createRuntime';

const A4 = 69;
const E5 = 76;
const E5_HZ = 659.26;

let runtime: Runtime;

function renderLeft(seconds: number) {
  return renderSeconds(runtime.audioEngine.context, seconds).left;
}

function getSine() {
  return runtime.catalog.store.getState().sounds.get('sine')!;
}

beforeEach(async () => {
  runtime = await createRuntime(createTestPlatform());
  await runtime.audioEngine.start();
  await flushTasks();
});

afterEach(() => runtime.dispose());

test('sounds the default selection at first launch', () => {
  runtime.midiRouter.pressKey(A4, 100);

  expect(getRms(renderLeft(0.3))).toBeGreaterThan(0.005);
});

test('drops neither a held note nor one played during a selection', async () => {
  const { midiRouter, presetLibrary, soundSelection, audioEngine } = runtime;
  const preset = await presetLibrary.createPreset({
    ...DEFAULT_SETTINGS,
    name: 'Sine',
    baseSoundId: 'sine',
  });
  await soundSelection.selectSound(getSine());
  midiRouter.pressKey(A4, 100);
  renderLeft(0.2);

  const selection = soundSelection.selectSound(preset);
  midiRouter.pressKey(E5, 100);
  await selection;

  const spectrum = computeSpectrum(renderLeft(0.5), audioEngine.context.sampleRate);
  expect(getAmplitudeAt(spectrum, 440)).toBeGreaterThan(0.01);
  expect(getAmplitudeAt(spectrum, E5_HZ)).toBeGreaterThan(0.01);
});

test('applies an edit to a held note', async () => {
  await runtime.soundSelection.selectSound(getSine(), DEFAULT_SETTINGS);
  runtime.midiRouter.pressKey(A4, 100);
  const openRms = getRms(renderLeft(0.3));

  runtime.soundSelection.updateDraft({
    ...DEFAULT_SETTINGS,
    filter: { ...DEFAULT_SETTINGS.filter, cutoffHz: 60 },
  });
  renderLeft(0.3);

  expect(getRms(renderLeft(0.1))).toBeLessThan(openRms / 10);
});

import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { createAudioHarness } from '../../../test/audioEngine/harness';
import { createMidiRouter } from '../../midiRouting/createMidiRouter';
import { loadAppSettings } from '../../settings/appSettings';
import { engineParamsSchema } from '../../synth/engineParams';
import { Metronome } from '../Metronome';
import { createOnsetRecorder } from './onsets';

const STACCATO_ARPEGGIO = {
  engineParams: engineParamsSchema.parse({
    schemaVersion: 1,
    sources: [{ type: 'wave', shape: 'sine' }],
    envelope: { attackSeconds: 0.001, decaySeconds: 0.05, sustainLevel: 0, releaseSeconds: 0.02 },
    groove: { arpeggiatorMode: 'up', rate: '1/4' },
  }),
  sampleZones: [],
};

let harness;
let settings;
let midiRouter;
let metronome;
let recordOnsets;

beforeEach(async () => {
  harness = await createAudioHarness();
  settings = await loadAppSettings(createMemoryStorage());
  midiRouter = createMidiRouter(harness.engine);
  metronome = new Metronome({ audioEngine: harness.engine, midiRouter, settings });
  recordOnsets = createOnsetRecorder(harness);
  midiRouter.selectSound(STACCATO_ARPEGGIO);
  await settings.update({ metronomeBpm: 137 });
});

afterEach(async () => {
  metronome.dispose();
  midiRouter.dispose();
  await harness.dispose();
});

/** Renders the click alone and then the arpeggio alone, and returns each note's distance from a beat. */
async function measureOffsetsFromClick(bpm) {
  const lastClick = recordOnsets(1).at(-1);
  await settings.update({ metronomeVolume: 0 });
  midiRouter.pressKey(84, 100);
  recordOnsets(0.6);
  return recordOnsets(5).map(({ time }) => {
    const beatCount = ((time - lastClick.time) * bpm) / 60;
    return (Math.abs(beatCount - Math.round(beatCount)) * 60) / bpm;
  });
}

test('the arpeggio plays on the click', async () => {
  await metronome.start();

  const offsets = await measureOffsetsFromClick(137);

  expect(offsets.length).toBeGreaterThanOrEqual(11);
  expect(Math.max(...offsets)).toBeLessThan(0.001);
});

test('the arpeggio stays on the click after a tempo change', async () => {
  await metronome.start();
  recordOnsets(0.7);
  await settings.update({ metronomeBpm: 173 });

  const offsets = await measureOffsetsFromClick(173);

  expect(offsets.length).toBeGreaterThanOrEqual(14);
  expect(Math.max(...offsets)).toBeLessThan(0.001);
});

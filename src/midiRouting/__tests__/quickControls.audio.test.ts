import {
  buildSlot,
  createHarnessFactory,
  findSoundingNotes,
  measureLevel,
} from '../../../test/support/synthHarness';
import { createNoteOff, createNoteOn, createProgramChange } from '../../midi/messages';

const createHarness = createHarnessFactory();

async function holdNote(slot = buildSlot()) {
  const harness = await createHarness();
  harness.router.loadSlots([slot, buildSlot()], 0);
  harness.send(createNoteOn(69, 127));
  harness.render(0.1);
  return harness;
}

test("quick controls start at the slot's own values", async () => {
  const options = { filter: { cutoffHz: 900 }, effects: [{ type: 'reverb', wet: 0.4 }] };

  const harness = await holdNote(buildSlot(options, { volume: 0.7 }));

  expect(harness.router.getQuickControls()).toEqual({
    cutoffHz: 900,
    reverbWet: 0.4,
    volume: 0.7,
  });
});

test.each([
  ['cutoffHz', 110, 1 / 16],
  ['volume', 0.5, 0.5],
  ['volume', 7, 1],
])('%s at %d acts on a sounding note', async (name, value, expectedLevel) => {
  const harness = await holdNote();

  harness.router.setQuickControl(name, value);

  expect(measureLevel(harness.renderSettled())).toBeCloseTo(expectedLevel, 2);
});

test('reverb works when the preset has four other effects', async () => {
  const effects = ['chorus', 'compressor', 'distortion', 'delay'].map(type => ({ type, wet: 0 }));
  const harness = await holdNote(buildSlot({ effects }));

  harness.router.setQuickControl('reverbWet', 0.6);
  harness.render(0.5);
  harness.send(createNoteOff(69));

  expect(measureLevel(harness.renderSettled())).toBeGreaterThan(0.02);
});

test('quick controls leave the preset unchanged', async () => {
  const slot = buildSlot({ effects: [{ type: 'reverb' }] });
  const savedJson = JSON.stringify(slot);
  const harness = await holdNote(slot);

  harness.router.setQuickControl('reverbWet', 1);
  harness.router.setQuickControl('cutoffHz', 100);

  expect(JSON.stringify(slot)).toBe(savedJson);
});

test('quick controls belong to one slot', async () => {
  const harness = await holdNote();
  harness.router.setQuickControl('volume', 0);

  harness.send(createProgramChange(1), createNoteOn(72, 127));

  expect(findSoundingNotes(harness.renderSettled())).toEqual([72]);
});

test('quick controls reject a value that is not a number', async () => {
  const harness = await holdNote();

  expect(() => harness.router.setQuickControl('cutoffHz', NaN)).toThrow(/cutoffHz.*NaN/);
});

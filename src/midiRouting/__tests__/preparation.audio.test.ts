import {
  buildSlot,
  buildSound,
  createHarnessFactory,
  findSoundingNotes,
} from '../../../test/support/synthHarness';
import { RPN_BEND_RANGE } from '../../midi/constants';
import { createNoteOn, createProgramChange, createRpnMessages } from '../../midi/messages';
import { runAllSteps } from '../../utilities/steps';

const createHarness = createHarnessFactory();

const EFFECTS = [{ type: 'delay' }, { type: 'reverb' }];
const LAYERED = {
  sources: [
    { type: 'wave', shape: 'pulse' },
    { type: 'noise', color: 'pink' },
  ],
  effects: EFFECTS,
};

/** Returns a function that counts the buffers, waves and delay lines created from now on. */
function trackConstruction({ engine: { context } }) {
  const spies = ['createBuffer', 'createPeriodicWave', 'createDelay'].map(name =>
    jest.spyOn(context, name),
  );
  return () => spies.reduce((sum, spy) => sum + spy.mock.calls.length, 0);
}

test('loadSlots leaves the long work to the steps', async () => {
  const harness = await createHarness();
  const getConstructionCount = trackConstruction(harness);

  harness.router.loadSlots([buildSlot(LAYERED)], 0);

  expect(getConstructionCount()).toBe(0);
});

test.each([2, 24])('a prepared slot builds nothing for notes at bend range %i', async bendRange => {
  const harness = await createHarness();
  harness.router.loadSlots([buildSlot(), buildSlot(LAYERED)], 0);
  runAllSteps(harness.router.prepareSounds());
  const getConstructionCount = trackConstruction(harness);

  harness.send(...createRpnMessages(RPN_BEND_RANGE, bendRange, 0), createProgramChange(1));
  harness.send(...[21, 60, 108].map(note => createNoteOn(note, 127)));

  expect(getConstructionCount()).toBe(0);
});

test('a switch finishes a slot that is partly built', async () => {
  const harness = await createHarness();
  harness.router.loadSlots([buildSlot(), buildSlot({ effects: EFFECTS }, { transpose: 2 })], 0);
  const getConstructionCount = trackConstruction(harness);
  const steps = harness.router.prepareSounds();
  // The first buffer is the table of slot 0, and the next object is a delay line of slot 1.
  while (getConstructionCount() < 2) {
    steps.next();
  }

  harness.send(createProgramChange(1), createNoteOn(60, 127));

  expect(findSoundingNotes(harness.renderSettled())).toEqual([62]);
});

test('preparation builds nothing while the engine is stopped', async () => {
  const harness = await createHarness();
  harness.session.beginInterruption();
  harness.router.loadSlots([buildSlot(LAYERED)], 0);
  const getConstructionCount = trackConstruction(harness);

  runAllSteps(harness.router.prepareSounds());

  expect(getConstructionCount()).toBe(0);
});

test('after prepareNoise, the first hit of a new kit computes no buffer', async () => {
  const harness = await createHarness();
  runAllSteps(harness.router.prepareNoise());
  const getConstructionCount = trackConstruction(harness);

  harness.router.selectSound(buildSound({ sources: [{ type: 'drums' }] }));
  harness.send(createNoteOn(42, 127));

  expect(getConstructionCount()).toBe(0);
});

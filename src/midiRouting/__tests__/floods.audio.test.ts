// Each flood arrives between two quanta, as it does after the audio thread has stalled.
import {
  buildSound,
  createHarnessFactory,
  findSoundingNotes,
  isSilent,
  measureLevel,
} from '../../../test/support/synthHarness';
import { CC_ALL_NOTES_OFF, CC_ALL_SOUND_OFF, RPN_BEND_RANGE } from '../../midi/constants';
import {
  createControlChange,
  createNoteOff,
  createNoteOn,
  createRpnMessages,
} from '../../midi/messages';

const createHarness = createHarnessFactory();

/** Sixteen voices stay below the limiter's knee. */
const QUIET = { level: 0.25 };
const KEYS = Array.from({ length: 110 }, (_, index) => index);

function pressKeys(harness) {
  harness.send(...KEYS.map(key => createNoteOn(key, 127)));
}

function tapKeys(harness, count) {
  for (let index = 0; index < count; index++) {
    harness.send(createNoteOn(index % 48, 127), createNoteOff(index % 48));
  }
}

test('the newest 16 notes sound', async () => {
  const harness = await createHarness(QUIET);

  pressKeys(harness);

  expect(findSoundingNotes(harness.renderSettled())).toEqual(KEYS.slice(-16));
});

test('a mono sound plays the newest note', async () => {
  const harness = await createHarness({ voiceMode: 'mono' });

  pressKeys(harness);

  expect(findSoundingNotes(harness.renderSettled())).toEqual([109]);
});

test('a held note outlasts 2,000 short ones', async () => {
  const harness = await createHarness();

  tapKeys(harness, 1000);
  harness.send(createNoteOn(69, 127));
  tapKeys(harness, 1000);

  expect(findSoundingNotes(harness.renderSettled())).toEqual([69]);
});

test('a deferred note that is already released is still heard', async () => {
  const harness = await createHarness();

  tapKeys(harness, 100);
  harness.send(createNoteOn(100, 127), createNoteOff(100));

  expect(findSoundingNotes(harness.render(0.1))).toContain(100);
});

test('a deferred note outlives the selection of its sound', async () => {
  const harness = await createHarness();
  tapKeys(harness, 100);

  harness.router.selectSound(buildSound({ level: 0.5 }));
  harness.send(createNoteOn(69, 127));
  harness.router.selectSound(buildSound());

  expect(measureLevel(harness.renderSettled())).toBeCloseTo(0.5, 2);
});

test.each([
  ['note-offs', harness => harness.send(...KEYS.map(key => createNoteOff(key)))],
  ['CC120', harness => harness.send(createControlChange(CC_ALL_SOUND_OFF, 0))],
  ['CC123', harness => harness.send(createControlChange(CC_ALL_NOTES_OFF, 0))],
  ['a lost link', harness => harness.router.resetInput()],
  ['silenceAll', harness => harness.router.silenceAll()],
])('no deferred note is stuck after %s', async (_, endNotes) => {
  const harness = await createHarness();
  pressKeys(harness);

  endNotes(harness);

  expect(isSilent(harness.renderSettled())).toBe(true);
});

test('the largest sound does not overflow the engine', async () => {
  const layer = { type: 'wave', shape: 'sawtooth', unison: { voiceCount: 7, stereoSpread: 1 } };
  const harness = await createHarness({ sources: Array(6).fill(layer) });
  // A wide bend range needs oscillators, which have the most nodes.
  harness.send(...createRpnMessages(RPN_BEND_RANGE, 24, 0));

  pressKeys(harness);

  expect(measureLevel(harness.render(0.05))).toBeGreaterThan(1);
});

test('notes that alternate with CC120 do not overflow the engine', async () => {
  const effects = ['compressor', 'chorus', 'delay', 'reverb'].map(type => ({ type }));
  const harness = await createHarness({ effects });

  for (let index = 0; index < 200; index++) {
    harness.send(createNoteOn(60, 127), createControlChange(CC_ALL_SOUND_OFF, 0));
  }
  harness.send(createNoteOn(69, 127));

  expect(findSoundingNotes(harness.renderSettled())).toEqual([69]);
});

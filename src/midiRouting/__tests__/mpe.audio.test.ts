import {
  createHarnessFactory,
  findSoundingNotes,
  isSilent,
  measurePartial,
} from '../../../test/support/synthHarness';
import {
  BEND_CENTER,
  CC_SOSTENUTO,
  CC_SUSTAIN,
  CC_TIMBRE,
  CHANNEL_PRESSURE,
  RPN_BEND_RANGE,
  RPN_MPE_CONFIGURATION,
} from '../../midi/constants';
import {
  createControlChange,
  createNoteOff,
  createNoteOn,
  createPitchBend,
  createRpnMessages,
} from '../../midi/messages';
import { convertPitchToFrequency } from '../../midi/pitch';
import { GENERIC_PROFILE } from '../DeviceInput';

const createHarness = createHarnessFactory();

/** A quarter of the range down: an octave on a member channel. */
const QUARTER_DOWN = BEND_CENTER - 2048;

async function createMpeHarness(options = {}) {
  const harness = await createHarness(options);
  harness.send(...createRpnMessages(RPN_MPE_CONFIGURATION, 7, 0));
  harness.send(createNoteOn(72, 127, 1), createNoteOn(79, 127, 2));
  harness.render(0.05);
  return harness;
}

test('a member channel bends its own note over 48 semitones', async () => {
  const harness = await createMpeHarness();

  harness.send(createPitchBend(QUARTER_DOWN, 1));

  expect(findSoundingNotes(harness.renderSettled())).toEqual([60, 79]);
});

test('the manager bend adds to every note once', async () => {
  const harness = await createMpeHarness();

  harness.send(createPitchBend(QUARTER_DOWN, 1), createPitchBend(0, 0), createNoteOn(90, 127, 0));

  expect(findSoundingNotes(harness.renderSettled())).toEqual([58, 77, 88]);
});

test('a channel outside the zone keeps the ordinary bend range', async () => {
  const harness = await createMpeHarness();

  harness.send(createNoteOn(62, 127, 8), createPitchBend(0, 8));

  expect(findSoundingNotes(harness.renderSettled())).toEqual([60, 72, 79]);
});

test('RPN 0 on one member sets the range of all members', async () => {
  const harness = await createMpeHarness();

  harness.send(...createRpnMessages(RPN_BEND_RANGE, 24, 1), createPitchBend(QUARTER_DOWN, 2));

  expect(findSoundingNotes(harness.renderSettled())).toEqual([72, 73]);
});

test('pressure sets the level of its own note', async () => {
  const harness = await createMpeHarness();

  harness.send([CHANNEL_PRESSURE | 1, 0], [CHANNEL_PRESSURE | 2, 127]);

  const audio = harness.renderSettled();
  expect(measurePartial(audio, convertPitchToFrequency(72))).toBeCloseTo(0.35, 2);
  expect(measurePartial(audio, convertPitchToFrequency(79))).toBeCloseTo(1.25, 2);
});

test('CC74 moves the cutoff of its own note', async () => {
  const harness = await createMpeHarness({ filter: { cutoffHz: 2093 } });

  harness.send(createControlChange(CC_TIMBRE, 0, 1));

  const audio = harness.renderSettled();
  expect(measurePartial(audio, convertPitchToFrequency(72))).toBeCloseTo(Math.SQRT1_2, 1);
  expect(measurePartial(audio, convertPitchToFrequency(79))).toBeCloseTo(1, 1);
});

test.each([CC_SUSTAIN, CC_SOSTENUTO])("the manager's CC%i holds the zone", async pedal => {
  const harness = await createMpeHarness();

  harness.send(createControlChange(pedal, 127, 0), createNoteOff(72, 1), createNoteOff(79, 2));

  expect(findSoundingNotes(harness.renderSettled())).toEqual([72, 79]);
  harness.send(createControlChange(pedal, 0, 0));
  expect(isSilent(harness.renderSettled())).toBe(true);
});

test('a released voice keeps its bend when its channel is reused', async () => {
  const harness = await createMpeHarness({ envelope: { releaseSeconds: 10 } });
  harness.send(createPitchBend(QUARTER_DOWN, 1), createNoteOff(72, 1));

  harness.send(createPitchBend(BEND_CENTER, 1), createNoteOn(86, 127, 1));

  expect(findSoundingNotes(harness.renderSettled())).toEqual([60, 79, 86]);
});

test('a released voice still follows the manager', async () => {
  const harness = await createMpeHarness({ envelope: { releaseSeconds: 10 } });
  harness.send(createNoteOff(72, 1));

  harness.send(createPitchBend(0, 0));

  expect(findSoundingNotes(harness.renderSettled())).toEqual([70, 77]);
});

test('channel 16 manages an upper zone', async () => {
  const harness = await createHarness();

  harness.send(...createRpnMessages(RPN_MPE_CONFIGURATION, 3, 15), createNoteOn(74, 127, 12));
  harness.send(createPitchBend(QUARTER_DOWN, 12), createPitchBend(0, 15));

  expect(findSoundingNotes(harness.renderSettled())).toEqual([60]);
});

test.each([0, 3])("an upper zone of %i keeps the lower zone's notes and range", async count => {
  const harness = await createMpeHarness();
  harness.send(...createRpnMessages(RPN_BEND_RANGE, 24, 1));

  harness.send(...createRpnMessages(RPN_MPE_CONFIGURATION, count, 15));
  harness.send(createPitchBend(QUARTER_DOWN, 1));

  expect(findSoundingNotes(harness.renderSettled())).toEqual([66, 79]);
});

test('a zone of no members turns MPE off', async () => {
  const harness = await createMpeHarness();

  harness.send(...createRpnMessages(RPN_MPE_CONFIGURATION, 0, 0));
  harness.send(createNoteOn(62, 127, 1), createPitchBend(0, 1));

  expect(findSoundingNotes(harness.renderSettled())).toEqual([60]);
});

test('the MPE switch makes a zone without RPN 6', async () => {
  const harness = await createHarness();

  harness.router.setInputProfile({ ...GENERIC_PROFILE, isMpeEnabled: true });
  harness.send(createNoteOn(72, 127, 15), createPitchBend(QUARTER_DOWN, 15));

  expect(findSoundingNotes(harness.renderSettled())).toEqual([60]);
});

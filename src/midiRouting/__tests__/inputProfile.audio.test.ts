import { sliceAudio } from '../../../test/audioEngine/analysis';
import {
  createHarnessFactory,
  findSoundingNotes,
  isSilent,
  measureLevel,
  measurePartial,
  measurePitch,
} from '../../../test/support/synthHarness';
import { CC_BREATH, CC_SUSTAIN, MAX_BEND, RPN_BEND_RANGE } from '../../midi/constants';
import {
  createControlChange,
  createNoteOff,
  createNoteOn,
  createPitchBend,
  createRpnMessages,
} from '../../midi/messages';
import { GENERIC_PROFILE } from '../DeviceInput';

const createHarness = createHarnessFactory();

async function createProfileHarness(profile, options = {}) {
  const harness = await createHarness(options);
  const setProfile = changes =>
    harness.router.setInputProfile({ ...GENERIC_PROFILE, deviceId: 'a', ...profile, ...changes });
  setProfile({});
  return { ...harness, setProfile };
}

describe('smoothing', () => {
  test('100 % is a time constant of 100 ms', async () => {
    const harness = await createProfileHarness({ smoothing: 100 });
    harness.send(createNoteOn(81, 127));
    harness.render(0.05);

    harness.send(createPitchBend(0));

    const pitch = measurePitch(sliceAudio(harness.render(0.2), 0.09, 0.11));
    expect(pitch).toBeCloseTo(79 + 2 / Math.E, 1);
  });

  test('a note starts at its bent pitch while an older note is still moving', async () => {
    const harness = await createProfileHarness({ smoothing: 100 });
    harness.send(createNoteOn(48, 1));
    harness.render(0.05);

    harness.send(createPitchBend(0), createNoteOn(81, 127));

    expect(measurePitch(harness.render(0.05))).toBeCloseTo(79, 2);
  });
});

test.each([
  ['soft', 0.6],
  ['linear', 1],
  ['hard', 1.7],
])('the %s curve raises the velocity to the power %d', async (curve, exponent) => {
  const harness = await createProfileHarness({ curve }, { modulation: { velocityToLevel: 0.5 } });

  harness.send(createNoteOn(69, 64));

  expect(measureLevel(harness.renderSettled())).toBeCloseTo((64 / 127) ** exponent, 2);
});

test('a changed bend range replaces the one from RPN 0', async () => {
  const harness = await createProfileHarness({});
  harness.send(...createRpnMessages(RPN_BEND_RANGE, 12), createNoteOn(69, 127), createPitchBend(0));

  harness.setProfile({ bendRange: 5 });

  expect(measurePitch(harness.renderSettled())).toBeCloseTo(64, 2);
});

describe('the MIDI channel', () => {
  test('excludes the others once a message has arrived on it', async () => {
    const harness = await createProfileHarness({ midiChannel: 3 });

    harness.send(createNoteOn(60, 127, 0), createNoteOn(64, 127, 2), createNoteOn(67, 127, 0));

    expect(findSoundingNotes(harness.renderSettled())).toEqual([64]);
  });

  test('a change releases held notes, and hears the old channel until the new one is used', async () => {
    const harness = await createProfileHarness({ midiChannel: 1 });
    harness.send(createNoteOn(60, 127, 0));

    harness.setProfile({ midiChannel: 2 });
    harness.send(createNoteOn(64, 127, 0));

    expect(findSoundingNotes(harness.renderSettled())).toEqual([64]);
  });
});

describe('a lost link', () => {
  test.each([
    ['pedalled notes', {}],
    ['an arpeggio', { groove: { arpeggiatorMode: 'up' } }],
  ])('releases %s', async (_, options) => {
    const harness = await createProfileHarness({}, options);
    harness.send(createControlChange(CC_SUSTAIN, 127), createNoteOn(60, 127));
    harness.render(0.1);

    harness.router.resetInput();

    harness.render(0.2);
    expect(isSilent(harness.renderSettled())).toBe(true);
  });

  test('centres the bend and restores full breath for the next note', async () => {
    const harness = await createProfileHarness({});
    harness.send(createPitchBend(0), createControlChange(CC_BREATH, 0));

    harness.router.resetInput();
    harness.send(createNoteOn(69, 127));

    expect(measurePartial(harness.renderSettled(), 440)).toBeCloseTo(1, 2);
  });

  test('does not make a note at zero breath audible', async () => {
    const harness = await createProfileHarness({});
    harness.send(createControlChange(CC_BREATH, 0), createNoteOn(69, 127));
    harness.render(0.1);

    harness.router.resetInput();

    expect(isSilent(harness.render(0.3))).toBe(true);
  });

  test('leaves the on-screen keyboard', async () => {
    const harness = await createProfileHarness({});
    harness.router.pressKey(60, 127);

    harness.router.resetInput();

    expect(findSoundingNotes(harness.renderSettled())).toEqual([60]);
  });

  test.each([
    ['the same device keeps', 'a', 57],
    ['another device discards', 'b', 67],
  ])('%s the bend range from RPN 0', async (_, deviceId, expectedPitch) => {
    const harness = await createProfileHarness({});
    harness.send(...createRpnMessages(RPN_BEND_RANGE, 12));

    harness.router.resetInput();
    harness.setProfile({ deviceId });
    harness.send(createNoteOn(69, 127), createPitchBend(0));

    expect(measurePitch(harness.renderSettled())).toBeCloseTo(expectedPitch, 2);
  });
});

describe('the pitch reading', () => {
  test('is the target of the bend, while smoothing is still under way', async () => {
    const harness = await createProfileHarness({ smoothing: 100 });

    harness.send(createNoteOn(69, 127, 4), createPitchBend(MAX_BEND, 4));

    expect(harness.router.getPitchReading()).toEqual({
      pitch: expect.closeTo(71, 3),
      midiChannel: 5,
      isHeld: true,
    });
  });

  test('keeps the last note after its release', async () => {
    const harness = await createProfileHarness({});

    harness.send(createNoteOn(69, 127), createNoteOff(69));

    expect(harness.router.getPitchReading()).toMatchObject({ pitch: 69, isHeld: false });
  });

  test('is null for another device', async () => {
    const harness = await createProfileHarness({});
    harness.send(createNoteOn(69, 127));

    harness.setProfile({ deviceId: 'b' });

    expect(harness.router.getPitchReading()).toBeNull();
  });
});

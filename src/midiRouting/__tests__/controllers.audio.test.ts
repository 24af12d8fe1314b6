import { concatenateAudio, getLargestStep, sliceAudio } from '../../../test/audioEngine/analysis';
import {
  createHarnessFactory,
  isSilent,
  measureLevel,
  measurePartial,
  measurePitch,
} from '../../../test/support/synthHarness';
import {
  BEND_CENTER,
  CC_ALL_NOTES_OFF,
  CC_BREATH,
  CC_DATA_ENTRY_LSB,
  CC_DATA_ENTRY_MSB,
  CC_EXPRESSION,
  CC_MODULATION,
  CC_NRPN_MSB,
  CC_RESET_ALL_CONTROLLERS,
  CC_RPN_LSB,
  CC_RPN_MSB,
  CC_SOSTENUTO,
  CC_SUSTAIN,
  CC_TIMBRE,
  CC_VOLUME,
  CHANNEL_PRESSURE,
  MAX_BEND,
  POLY_PRESSURE,
} from '../../midi/constants';
import {
  createControlChange,
  createNoteOff,
  createNoteOn,
  createPitchBend,
} from '../../midi/messages';

const createHarness = createHarnessFactory();

const RESET = createControlChange(CC_RESET_ALL_CONTROLLERS, 0);
const DARK_SAWTOOTH = {
  sources: [{ type: 'wave', shape: 'sawtooth' }],
  filter: { cutoffHz: 1500 },
};

/** Holds A4 at full velocity, sends `messages`, and returns the settled audio. */
async function renderHeldNote(messages, options = {}) {
  const harness = await createHarness(options);
  harness.send(createNoteOn(69, 127));
  harness.render(0.05);
  harness.send(...messages);
  return harness.renderSettled();
}

async function measureBrightness(messages) {
  const audio = await renderHeldNote(messages, DARK_SAWTOOTH);
  return measurePartial(audio, 8 * 440) / measurePartial(audio, 440);
}

describe('pitch bend', () => {
  test.each([
    [MAX_BEND, 71],
    [0, 67],
    [BEND_CENTER + 2048, 69.5],
  ])('%i moves a held A4 to pitch %d', async (bend, expectedPitch) => {
    const audio = await renderHeldNote([createPitchBend(bend)]);

    expect(measurePitch(audio)).toBeCloseTo(expectedPitch, 2);
  });

  test.each(['fm', 'wave'])('moves a source of type %s', async type => {
    const source = type === 'fm' ? { type, index: 0.5, ratio: 2 } : { type, shape: 'sawtooth' };

    const audio = await renderHeldNote([createPitchBend(0)], { sources: [source] });

    expect(measurePitch(audio)).toBeCloseTo(67, 2);
  });

  test('leaves the other channels', async () => {
    expect(measurePitch(await renderHeldNote([createPitchBend(0, 1)]))).toBeCloseTo(69, 2);
  });

  test('ends at the last of 2,000 messages between two quanta', async () => {
    const bends = Array.from({ length: 2000 }, (_, index) => createPitchBend(1999 - index));

    expect(measurePitch(await renderHeldNote(bends))).toBeCloseTo(67, 2);
  });
});

describe('RPN 0', () => {
  const selectBendRange = [createControlChange(CC_RPN_MSB, 0), createControlChange(CC_RPN_LSB, 0)];
  const enterTwelve = createControlChange(CC_DATA_ENTRY_MSB, 12);

  test('sets the bend range in semitones and cents', async () => {
    const cents = createControlChange(CC_DATA_ENTRY_LSB, 50);

    const audio = await renderHeldNote([
      ...selectBendRange,
      enterTwelve,
      cents,
      createPitchBend(0),
    ]);

    expect(measurePitch(audio)).toBeCloseTo(56.5, 2);
  });

  test.each([
    ['an NRPN', createControlChange(CC_NRPN_MSB, 0)],
    ['CC121', RESET],
  ])('is deselected by %s', async (_, message) => {
    const messages = [...selectBendRange, message, enterTwelve, createPitchBend(0)];

    expect(measurePitch(await renderHeldNote(messages))).toBeCloseTo(67, 2);
  });

  test('keeps its range after CC121', async () => {
    const messages = [...selectBendRange, enterTwelve, RESET, createPitchBend(0)];

    expect(measurePitch(await renderHeldNote(messages))).toBeCloseTo(57, 2);
  });
});

describe('level', () => {
  const HALF = 64 / 127;
  const volume = createControlChange(CC_VOLUME, 64);
  const expression = createControlChange(CC_EXPRESSION, 64);
  const breath = createControlChange(CC_BREATH, 64);

  test.each([
    ['volume', [volume], HALF ** 2],
    ['expression', [expression], HALF ** 2],
    ['volume times expression', [volume, expression], HALF ** 4],
    ['breath', [breath], HALF ** 1.5],
    ['zero breath', [createControlChange(CC_BREATH, 0)], 0],
    ['breath alone among three', [breath, expression, [CHANNEL_PRESSURE, 64]], HALF ** 1.5],
    ['full pressure', [[CHANNEL_PRESSURE, 127]], 1.25],
    ['pressure at rest', [[CHANNEL_PRESSURE, 0]], 1],
    ['key pressure', [[POLY_PRESSURE, 69, 127]], 1.25],
    ['the volume that CC121 keeps', [volume, expression, RESET], HALF ** 2],
  ])('follows %s', async (_, messages, expectedLevel) => {
    expect(measureLevel(await renderHeldNote(messages))).toBeCloseTo(expectedLevel, 2);
  });

  test('moves without a click', async () => {
    const harness = await createHarness();
    harness.send(createNoteOn(45, 127));
    const before = harness.renderQuanta(35);

    harness.send(createControlChange(CC_VOLUME, 0));

    const audio = concatenateAudio([before, harness.render(0.1)]);
    expect(getLargestStep(audio.left)).toBeLessThan(1.1 * getLargestStep(before.left));
  });

  test('follows the last value of a packet without waiting for a clock tick', async () => {
    const harness = await createHarness();
    harness.send(createControlChange(CC_BREATH, 0), createNoteOn(96, 127));
    harness.render(0.1);

    harness.send(...[5, 40, 127].map(value => createControlChange(CC_BREATH, value)));

    expect(measureLevel(harness.renderQuanta(3))).toBeGreaterThan(0.55);
  });

  const keyPressure = [POLY_PRESSURE, 60, 127];
  test.each([
    ['CC123 has released its key', [keyPressure, createControlChange(CC_ALL_NOTES_OFF, 0)]],
    ['it arrives after its note-off', [createNoteOff(60), keyPressure]],
  ])('keeps no key pressure when %s', async (_, messages) => {
    const harness = await createHarness();

    harness.send(createNoteOn(60, 127), ...messages, createNoteOn(69, 127));

    expect(measureLevel(harness.renderSettled())).toBeCloseTo(1, 2);
  });

  test('a note starts at the level that was set before it', async () => {
    const harness = await createHarness();

    harness.send(createControlChange(CC_BREATH, 0), createNoteOn(69, 127));

    expect(isSilent(harness.render(0.1))).toBe(true);
  });
});

describe('brightness', () => {
  test.each([
    ['low breath', createControlChange(CC_BREATH, 40)],
    ['low CC74', createControlChange(CC_TIMBRE, 20)],
  ])('falls with %s', async (_, message) => {
    expect(await measureBrightness([message])).toBeLessThan(0.5 * (await measureBrightness([])));
  });

  test('rises with pressure', async () => {
    expect(await measureBrightness([[CHANNEL_PRESSURE, 127]])).toBeGreaterThan(
      2 * (await measureBrightness([])),
    );
  });
});

describe('the modulation wheel', () => {
  const fullWheel = createControlChange(CC_MODULATION, 127);

  test('adds a vibrato of 50 cents', async () => {
    const audio = await renderHeldNote([fullWheel]);

    const pitches = Array.from({ length: 40 }, (_, index) =>
      measurePitch(sliceAudio(audio, index * 0.01, index * 0.01 + 0.03)),
    );
    expect(Math.max(...pitches)).toBeCloseTo(69.5, 1);
    expect(Math.min(...pitches)).toBeCloseTo(68.5, 1);
  });

  test('is reset, with the bend, by CC121', async () => {
    const audio = await renderHeldNote([fullWheel, createPitchBend(0), RESET]);

    expect(measurePartial(audio, 440)).toBeCloseTo(1, 2);
  });
});

describe('a controller that the interceptor consumes', () => {
  test('does not reach the synth', async () => {
    const harness = await createHarness();
    harness.router.setControllerInterceptor(controller => controller === CC_VOLUME);

    harness.send(createControlChange(CC_VOLUME, 0), createNoteOn(69, 127));

    expect(measureLevel(harness.renderSettled())).toBeCloseTo(1, 2);
  });

  test.each([CC_BREATH, CC_VOLUME, CC_EXPRESSION])('CC%i stops muting notes', async controller => {
    const harness = await createHarness();
    harness.send(createControlChange(controller, 0));
    harness.router.setControllerInterceptor(() => true);

    harness.send(createControlChange(controller, 1), createNoteOn(69, 127));

    expect(measureLevel(harness.renderSettled())).toBeCloseTo(1, 2);
  });

  test.each([CC_SUSTAIN, CC_SOSTENUTO])('CC%i stops holding notes', async pedal => {
    const harness = await createHarness();
    harness.send(createNoteOn(69, 127), createControlChange(pedal, 127), createNoteOff(69));
    harness.router.setControllerInterceptor(() => true);

    harness.send(createControlChange(pedal, 0));

    expect(isSilent(harness.renderSettled())).toBe(true);
  });
});

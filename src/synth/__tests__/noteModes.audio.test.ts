import { sliceAudio } from '../../../test/audioEngine/analysis';
import {
  buildSlot,
  buildSound,
  createHarnessFactory,
  findSoundingNotes,
  isSilent,
  measureLevel,
  measurePitch,
} from '../../../test/support/synthHarness';
import { BEND_CENTER, CC_SUSTAIN, MAX_BEND } from '../../midi/constants';
import {
  createControlChange,
  createNoteOff,
  createNoteOn,
  createPitchBend,
} from '../../midi/messages';
import { GENERIC_PROFILE } from '../../midiRouting/DeviceInput';

const createHarness = createHarnessFactory();

describe('mono legato', () => {
  const MONO = { voiceMode: 'mono' };

  test('plays only the newest held note', async () => {
    const harness = await createHarness(MONO);

    harness.send(createNoteOn(60, 127), createNoteOn(67, 127), createNoteOn(64, 127));

    expect(findSoundingNotes(harness.renderSettled())).toEqual([64]);
  });

  test('returns to the previous held note', async () => {
    const harness = await createHarness(MONO);
    harness.send(createNoteOn(60, 127), createNoteOn(67, 127));
    harness.render(0.1);

    harness.send(createNoteOff(67));

    expect(findSoundingNotes(harness.renderSettled())).toEqual([60]);
  });

  test('keeps its pitch when a slide hands its bend over to the next note', async () => {
    const harness = await createHarness(MONO);
    harness.router.setInputProfile({ ...GENERIC_PROFILE, smoothing: 100 });
    harness.send(createPitchBend(MAX_BEND), createNoteOn(79, 127));
    harness.render(0.1);

    harness.send(createPitchBend(BEND_CENTER), createNoteOn(81, 127), createNoteOff(79));

    expect(measurePitch(harness.render(0.05))).toBeCloseTo(81, 1);
  });

  test('sounds after a note that is transposed above the audible range', async () => {
    const harness = await createHarness();
    harness.router.loadSlots([buildSlot(MONO, { transpose: 24 })], 0);

    harness.send(createNoteOn(120, 127), createNoteOn(45, 127));

    expect(findSoundingNotes(harness.renderSettled())).toEqual([69]);
  });

  test('does not restart the envelope on an overlapping note', async () => {
    const envelope = { decaySeconds: 0.1, sustainLevel: 0.5 };
    const harness = await createHarness({ ...MONO, envelope });
    harness.send(createNoteOn(60, 127));
    harness.render(0.3);

    harness.send(createNoteOn(67, 127));

    expect(measureLevel(harness.render(0.1))).toBeCloseTo(0.5, 2);
  });

  test('restarts the envelope of a sound without sustain', async () => {
    const envelope = { decaySeconds: 0.5, sustainLevel: 0 };
    const harness = await createHarness({ ...MONO, envelope });
    harness.send(createNoteOn(60, 127));
    harness.render(0.4);

    harness.send(createNoteOn(81, 127));

    expect(measureLevel(harness.render(0.1))).toBeGreaterThan(0.9);
  });

  test.each(['sine', 'sawtooth'])('glides a %s through 95 %% in the glide time', async shape => {
    const sources = [{ type: 'wave', shape }];
    const harness = await createHarness({ ...MONO, sources, glideSeconds: 0.6 });
    harness.send(createNoteOn(69, 127));
    harness.render(0.1);

    harness.send(createNoteOn(81, 127));

    const audio = harness.render(2.5);
    expect(measurePitch(sliceAudio(audio, 0.12, 0.16))).toBeCloseTo(75, 0);
    expect(measurePitch(sliceAudio(audio, 0.57, 0.63))).toBeCloseTo(80.4, 1);
    expect(measurePitch(sliceAudio(audio, 2))).toBeCloseTo(81, 2);
  });

  test('does not glide between detached notes', async () => {
    const harness = await createHarness({ ...MONO, glideSeconds: 1 });
    harness.send(createNoteOn(60, 127));
    harness.render(0.1);

    harness.send(createNoteOff(60), createNoteOn(72, 127));

    expect(measurePitch(harness.render(0.2))).toBeCloseTo(72, 2);
  });

  test('takes over a held chord when the voice mode is edited', async () => {
    const harness = await createHarness();
    harness.send(createNoteOn(60, 127), createNoteOn(64, 127));
    harness.render(0.1);

    harness.router.updateSettings(buildSound(MONO).engineParams);

    expect(findSoundingNotes(harness.renderSettled())).toEqual([64]);
  });
});

describe('the arpeggiator', () => {
  const STEP_SECONDS = 0.25;

  async function startArpeggio(groove, keys = [72, 76, 79]) {
    const harness = await createHarness({ groove, envelope: { releaseSeconds: 0.005 } });
    harness.send(...keys.map(key => createNoteOn(key, 127)));
    return harness;
  }

  function measureStepNotes(harness, stepCount) {
    const audio = harness.render(stepCount * STEP_SECONDS);
    return Array.from({ length: stepCount }, (_, index) =>
      Math.round(measurePitch(sliceAudio(audio, index * STEP_SECONDS, (index + 1) * STEP_SECONDS))),
    );
  }

  /** Returns the time of each sound that follows 5 ms of silence, rounded to milliseconds. */
  function findOnsetsMs({ left, sampleRate }) {
    const onsetsMs = [];
    let lastLoudFrame = -Infinity;
    left.forEach((sample, frame) => {
      if (Math.abs(sample) > 1e-4) {
        if (frame - lastLoudFrame > 0.005 * sampleRate) {
          onsetsMs.push(Math.round((1000 * frame) / sampleRate));
        }
        lastLoudFrame = frame;
      }
    });
    return onsetsMs;
  }

  test('plays its first note at once', async () => {
    const harness = await startArpeggio({ arpeggiatorMode: 'up' });

    expect(findOnsetsMs(harness.render(0.1))).toEqual([0]);
  });

  test.each([
    ['up', [72, 76, 79, 72, 76]],
    ['down', [72, 79, 76, 72, 79]],
  ])('plays %s from the first key', async (arpeggiatorMode, expectedNotes) => {
    const harness = await startArpeggio({ arpeggiatorMode });

    expect(measureStepNotes(harness, 5)).toEqual(expectedNotes);
  });

  test('plays every held note in random mode, and none twice in a row', async () => {
    const harness = await startArpeggio({ arpeggiatorMode: 'random' });

    const notes = measureStepNotes(harness, 24);

    expect(new Set(notes)).toEqual(new Set([72, 76, 79]));
    expect(notes.slice(1).every((note, index) => note !== notes[index])).toBe(true);
    expect(notes.slice(3)).not.toEqual(notes.slice(0, -3));
  });

  test.each([
    ['1/4', [0, 500]],
    ['1/8T', [0, 167, 333, 500]],
    ['1/16', [0, 125, 250, 375, 500]],
  ])('steps in %s notes of the tempo', async (rate, expectedOnsetsMs) => {
    const harness = await startArpeggio({ arpeggiatorMode: 'up', rate });

    expect(findOnsetsMs(harness.render(0.55))).toEqual(expectedOnsetsMs);
  });

  test('follows a change of tempo', async () => {
    const harness = await startArpeggio({ arpeggiatorMode: 'up' });

    harness.router.setTempo(100, null);

    expect(findOnsetsMs(harness.render(1))).toEqual([0, 300, 600, 900]);
  });

  test('swing delays every second step', async () => {
    const harness = await startArpeggio({ arpeggiatorMode: 'up', swing: 0.6 });

    expect(findOnsetsMs(harness.render(1.1))).toEqual([0, 400, 500, 900, 1000]);
  });

  test("follows the running metronome's beat after the first note", async () => {
    const harness = await createHarness({
      groove: { arpeggiatorMode: 'up' },
      envelope: { releaseSeconds: 0.005 },
    });
    harness.router.setTempo(120, harness.engine.context.currentTime - 0.04);

    harness.send(createNoteOn(72, 127));

    expect(findOnsetsMs(harness.render(0.8))).toEqual([0, 210, 460, 710]);
  });

  test('does not drift in a minute', async () => {
    const harness = await startArpeggio({ arpeggiatorMode: 'up', rate: '1/16T' });

    expect(findOnsetsMs(harness.render(60.02)).slice(-2)).toEqual([59917, 60000]);
  });

  test('cancels a scheduled step when the last key is released', async () => {
    const harness = await startArpeggio({ arpeggiatorMode: 'up' }, [72]);
    harness.render(0.23);

    harness.send(createNoteOff(72));

    expect(measureLevel(harness.render(1))).toBeLessThan(0.01);
  });

  test('ends a long step when the last key is released', async () => {
    const harness = await createHarness({ groove: { arpeggiatorMode: 'up', rate: '1/4' } });
    harness.router.setTempo(20, null);
    harness.send(createNoteOn(72, 127));
    harness.render(0.1);

    harness.send(createNoteOff(72));

    expect(isSilent(harness.renderSettled())).toBe(true);
  });

  test('goes on while the sustain pedal holds its notes', async () => {
    const harness = await startArpeggio({ arpeggiatorMode: 'up' }, [72, 76]);

    harness.send(createControlChange(CC_SUSTAIN, 127), createNoteOff(72), createNoteOff(76));

    expect(measureStepNotes(harness, 4)).toEqual([72, 76, 72, 76]);
  });
});

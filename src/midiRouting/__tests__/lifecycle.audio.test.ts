import { sliceAudio } from '../../../test/audioEngine/analysis';
import { createHostAudio } from '../../../test/audioEngine/hostAudio';
import { renderSeconds } from '../../../test/audioEngine/hostContext';
import {
  buildSlot,
  buildSound,
  createHarnessFactory,
  findSoundingNotes,
  isSilent,
  measureLevel,
  measurePartial,
} from '../../../test/support/synthHarness';
import { createAudioEngine } from '../../audio/createAudioEngine';
import { CC_SUSTAIN } from '../../midi/constants';
import {
  createControlChange,
  createNoteOn,
  createPitchBend,
  createProgramChange,
} from '../../midi/messages';
import { createMidiRouter } from '../createMidiRouter';

const createHarness = createHarnessFactory();

const OCTAVE_UP = { sources: [{ type: 'wave', shape: 'sine', semitones: 12 }] };

async function endInterruption(harness) {
  harness.session.endInterruption();
  await harness.engine.start();
}

test('a sound selected and edited before the engine starts plays afterwards', async () => {
  const engine = createAudioEngine(createHostAudio());
  const router = createMidiRouter(engine);
  router.selectSound(buildSound());
  router.updateSettings(buildSound({ envelope: { sustainLevel: 0.5 } }).engineParams);

  await engine.start();
  router.pressKey(69, 127);

  const audio = sliceAudio(renderSeconds(engine.context, 1), 0.5);
  router.dispose();
  await engine.dispose();
  expect(measureLevel(audio)).toBeCloseTo(0.5, 2);
});

describe('an interruption', () => {
  test.each([
    ['voices and tails', { effects: [{ type: 'reverb', wet: 0.5 }] }],
    ['an arpeggio', { groove: { arpeggiatorMode: 'up' } }],
  ])('stops %s', async (_, options) => {
    const harness = await createHarness(options);
    harness.send(createControlChange(CC_SUSTAIN, 127), createNoteOn(60, 127));
    harness.render(0.3);

    harness.session.beginInterruption();
    await endInterruption(harness);

    expect(isSilent(harness.render(1))).toBe(true);
  });

  test('ignores notes, however many arrive', async () => {
    const harness = await createHarness();
    harness.session.beginInterruption();

    for (let index = 0; index < 20000; index++) {
      harness.router.receiveMessage(createNoteOn(index % 128, 127));
    }
    await endInterruption(harness);
    harness.send(createNoteOn(69, 127));

    expect(findSoundingNotes(harness.renderSettled())).toEqual([69]);
  });

  test('remembers slots, quick controls and controllers', async () => {
    const harness = await createHarness();
    harness.session.beginInterruption();

    harness.router.loadSlots([buildSlot(), buildSlot(OCTAVE_UP)], 0);
    harness.send(createProgramChange(1), createPitchBend(0));
    harness.router.setQuickControl('volume', 0.5);
    await endInterruption(harness);
    harness.send(createNoteOn(59, 127));

    expect(measurePartial(harness.renderSettled(), 440)).toBeCloseTo(0.5, 2);
  });

  test('remembers an edit of the selected sound', async () => {
    const harness = await createHarness();
    harness.session.beginInterruption();

    harness.router.updateSettings(buildSound({ filter: { cutoffHz: 110 } }).engineParams);
    await endInterruption(harness);
    harness.send(createNoteOn(69, 127));

    expect(measureLevel(harness.renderSettled())).toBeCloseTo(1 / 16, 2);
  });
});

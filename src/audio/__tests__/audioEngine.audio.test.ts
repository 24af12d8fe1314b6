import { getLargestStep, getPeak, sliceAudio } from '../../../test/audioEngine/analysis';
import { createAudioHarness, type AudioHarness } from '../../../test/audioEngine/harness';
import { playSine } from '../../../test/audioEngine/testSignals';
import type { AudioEngineState } from '../AudioEngine';
import { LIMITER_CEILING, LIMITER_KNEE } from '../masterBus';

let harness: AudioHarness;

beforeEach(async () => {
  harness = await createAudioHarness();
});

afterEach(() => harness.dispose());

function playTone(amplitude: number) {
  return playSine(harness.engine.context, harness.engine.input, { amplitude });
}

function getStatus() {
  return harness.engine.store.getState().status;
}

function waitForStatus(expectedStatus: AudioEngineState['status']) {
  return new Promise<void>(resolve => {
    harness.engine.store.subscribe(({ status }) => status === expectedStatus && resolve());
  });
}

/** Resolves after every session call that the engine has queued. */
function waitForSession() {
  return harness.engine.setRecordingEnabled(false);
}

describe('master bus', () => {
  test('passes a signal at the knee unchanged', () => {
    playTone(LIMITER_KNEE);
    expect(getPeak(harness.render(0.1).left)).toBeCloseTo(LIMITER_KNEE, 3);
  });

  test.each([1, 4, 50])('limits an amplitude of %d to the ceiling', amplitude => {
    playTone(amplitude);
    const peak = getPeak(harness.render(0.1).left);
    expect(peak).toBeGreaterThan(0.9);
    expect(peak).toBeLessThanOrEqual(Math.fround(LIMITER_CEILING));
  });

  test('reports the output peak', () => {
    playTone(0.5);
    harness.render(0.1);
    expect(harness.engine.readOutputLevel()).toBeCloseTo(0.5, 2);
  });

  test('reports zero after the last source ends', () => {
    playTone(0.5).stop(0.05);
    harness.render(0.2);
    expect(harness.engine.readOutputLevel()).toBe(0);
  });
});

test('ticks 40 times in a second of rendered audio', () => {
  const listener = jest.fn();
  harness.engine.clock.subscribe(listener);
  harness.render(1.01);
  expect(listener).toHaveBeenCalledTimes(40);
});

describe('interruption', () => {
  test('notifies listeners while the engine is still running', () => {
    const runningStates: boolean[] = [];
    harness.engine.subscribeToInterruption(() => runningStates.push(harness.engine.isRunning()));
    harness.session.beginInterruption();
    expect(runningStates).toEqual([true]);
  });

  test('silences the output at once', () => {
    playTone(0.5);
    harness.render(0.05);
    harness.session.beginInterruption();
    expect(getPeak(harness.render(0.05).left)).toBe(0);
  });

  test('fades the output back in when it ends', async () => {
    playTone(0.5);
    const steadyStep = getLargestStep(harness.render(0.051).left);
    harness.session.beginInterruption();
    harness.session.endInterruption();
    await waitForStatus('running');
    const resumed = harness.render(0.2);
    expect(resumed.left[0]).toBe(0);
    expect(getLargestStep(resumed.left)).toBeLessThan(steadyStep * 1.05);
    expect(getPeak(sliceAudio(resumed, 0.1).left)).toBeCloseTo(0.5, 2);
  });

  test('stays interrupted when a start is refused during the call', async () => {
    harness.session.beginInterruption();
    await harness.engine.start();
    expect(getStatus()).toBe('interrupted');
  });

  test('stays interrupted when a second call begins before the resume completes', async () => {
    harness.session.beginInterruption();
    harness.session.endInterruption();
    harness.session.beginInterruption();
    await waitForSession();
    expect(getStatus()).toBe('interrupted');
  });

  test('resumes on return to the foreground when the end is not reported', async () => {
    harness.session.beginInterruption();
    harness.session.endInterruption({ isReported: false });
    harness.engine.setForeground(true);
    await waitForSession();
    expect(getStatus()).toBe('running');
  });
});

test('keeps playing on the speaker when headphones are removed', () => {
  harness.session.setOutputRoute('wired');
  playTone(0.5);
  harness.session.setOutputRoute('speaker');
  expect(harness.engine.store.getState()).toEqual({ status: 'running', outputRoute: 'speaker' });
  expect(getPeak(harness.render(0.05).left)).toBeCloseTo(0.5, 2);
});

describe('background', () => {
  test('keeps playing while background playback is held', async () => {
    playTone(0.5);
    harness.engine.acquireBackgroundPlayback();
    harness.engine.setForeground(false);
    await waitForSession();
    expect(getPeak(harness.render(0.05).left)).toBeCloseTo(0.5, 2);
  });

  test('keeps the foreground service until every holder releases it', async () => {
    const releaseFirst = harness.engine.acquireBackgroundPlayback();
    harness.engine.acquireBackgroundPlayback();
    releaseFirst();
    releaseFirst();
    await waitForSession();
    expect(harness.session.isBackgroundPlaybackEnabled).toBe(true);
  });

  test('releases the session when the last holder lets go in the background', async () => {
    const release = harness.engine.acquireBackgroundPlayback();
    harness.engine.setForeground(false);
    release();
    await waitForSession();
    expect(getStatus()).toBe('suspended');
    expect(harness.session).toMatchObject({ category: null, isBackgroundPlaybackEnabled: false });
  });

  test('resumes a suspended engine on return to the foreground', async () => {
    harness.engine.setForeground(false);
    harness.engine.setForeground(true);
    await waitForSession();
    playTone(0.5);
    expect(getPeak(harness.render(0.1).left)).toBeCloseTo(0.5, 2);
  });
});

test('restores the recording category after an interruption', async () => {
  await harness.engine.setRecordingEnabled(true);
  harness.session.beginInterruption();
  harness.session.endInterruption();
  await waitForStatus('running');
  expect(harness.session.category).toBe('playAndRecord');
});

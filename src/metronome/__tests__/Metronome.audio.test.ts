import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { createAudioHarness } from '../../../test/audioEngine/harness';
import { collectGarbage } from '../../../test/audioEngine/hostContext';
import { loadAppSettings } from '../../settings/appSettings';
import { Metronome } from '../Metronome';
import { createOnsetRecorder, getIntervals } from './onsets';

const TOLERANCE_SECONDS = 0.001;

let harness;
let settings;
let metronome;
let setTempo;
let recordOnsets;
let isStalled;

beforeEach(async () => {
  harness = await createAudioHarness();
  settings = await loadAppSettings(createMemoryStorage());
  setTempo = jest.fn();
  isStalled = false;
  const clock = {
    subscribe: listener => harness.engine.clock.subscribe(() => isStalled || listener()),
  };
  metronome = new Metronome({
    audioEngine: { ...harness.engine, clock },
    midiRouter: { setTempo },
    settings,
  });
  recordOnsets = createOnsetRecorder(harness);
});

afterEach(async () => {
  metronome.dispose();
  await harness.dispose();
});

async function startWith(changes) {
  await settings.update(changes);
  await metronome.start();
}

/** The engine keeps rendering, but no metronome code runs. */
function recordOnsetsDuringStall(seconds) {
  isStalled = true;
  const onsets = recordOnsets(seconds);
  isStalled = false;
  return onsets;
}

function getLargestTimingError(onsets, bpm) {
  return Math.max(
    ...onsets.map(({ time }, index) => Math.abs(time - onsets[0].time - (index * 60) / bpm)),
  );
}

/** Returns "A" for each accented click and "." for each other. */
function getAccentPattern(onsets) {
  return onsets.map(({ peak }) => (peak > 0.5 ? 'A' : '.')).join('');
}

describe('timing', () => {
  test('keeps every click of 10 minutes at 137 BPM within 1 ms, with a 2 s stall every 20 s', async () => {
    await startWith({ metronomeBpm: 137 });

    const onsets = [];
    for (let segment = 0; segment < 30; segment++) {
      onsets.push(...recordOnsets(18), ...recordOnsetsDuringStall(2));
      await collectGarbage();
    }

    expect(onsets).toHaveLength(1370);
    expect(getLargestTimingError(onsets, 137)).toBeLessThan(TOLERANCE_SECONDS);
  });

  test.each([
    [20, 4],
    [300, 50],
  ])(
    'keeps time at %i BPM through a stall right after the start',
    async (metronomeBpm, clickCount) => {
      await startWith({ metronomeBpm });

      const onsets = [...recordOnsetsDuringStall(2), ...recordOnsets(8)];

      expect(onsets).toHaveLength(clickCount);
      expect(getLargestTimingError(onsets, metronomeBpm)).toBeLessThan(TOLERANCE_SECONDS);
    },
  );

  test('rejoins its beat and bar after a stall longer than the look-ahead', async () => {
    await startWith({ metronomeBpm: 120, beatsPerBar: 4 });
    const [first] = recordOnsetsDuringStall(6.8);

    const onsets = recordOnsets(1.5);

    expect(onsets.map(({ time }) => time - first.time)).toEqual(
      [7, 7.5, 8].map(time => expect.closeTo(time, 3)),
    );
    expect(getAccentPattern(onsets)).toBe('..A');
  });
});

describe('tempo changes', () => {
  const CHANGE_TIMES = [0.9, 0.96, 0.99, 1.02, 1.05, 1.1, 1.3];
  const TEMPO_PAIRS = [
    [120, 200],
    [120, 60],
  ];

  test.each(TEMPO_PAIRS.flatMap(pair => CHANGE_TIMES.map(time => [...pair, time])))(
    'neither doubles nor drops a beat from %i to %i BPM at %f s',
    async (fromBpm, toBpm, changeTime) => {
      await startWith({ metronomeBpm: fromBpm });
      const earlierOnsets = recordOnsets(changeTime);

      await settings.update({ metronomeBpm: toBpm });
      const onsets = [...earlierOnsets, ...recordOnsets(4)];

      const intervals = getIntervals(onsets);
      expect(Math.min(...intervals)).toBeGreaterThan(
        60 / Math.max(fromBpm, toBpm) - TOLERANCE_SECONDS,
      );
      expect(Math.max(...intervals)).toBeLessThan(
        60 / Math.min(fromBpm, toBpm) + TOLERANCE_SECONDS,
      );
      expect(intervals.at(-1)).toBeCloseTo(60 / toBpm, 3);
    },
  );

  test('accelerates smoothly while the slider is dragged', async () => {
    await startWith({ metronomeBpm: 60 });

    const onsets = [];
    for (let metronomeBpm = 61; metronomeBpm <= 300; metronomeBpm++) {
      void settings.update({ metronomeBpm });
      onsets.push(...recordOnsets(0.016));
    }
    const intervals = getIntervals([...onsets, ...recordOnsets(1)]);

    const increases = intervals.slice(1).map((interval, index) => interval - intervals[index]);
    expect(Math.max(...increases)).toBeLessThan(TOLERANCE_SECONDS);
    expect(intervals.at(-1)).toBeCloseTo(0.2, 3);
  });

  test('keeps its beat index in the bar', async () => {
    await startWith({ metronomeBpm: 120, beatsPerBar: 4 });
    const earlierOnsets = recordOnsets(0.8);

    await settings.update({ metronomeBpm: 240 });

    expect(getAccentPattern([...earlierOnsets, ...recordOnsets(2)])).toMatch(/^A\.\.\.A\.\.\.A/);
  });
});

describe('bars and volume', () => {
  test.each([
    [{ beatsPerBar: 1 }, 'AAAAAAAAAAAAA'],
    [{ beatsPerBar: 3 }, 'A..A..A..A..A'],
    [{ beatsPerBar: 12 }, 'A...........A'],
    [{ isAccentEnabled: false }, '.............'],
  ])('accents %o as %s', async (changes, expectedPattern) => {
    await startWith({ metronomeBpm: 300, ...changes });

    expect(getAccentPattern(recordOnsets(2.6))).toBe(expectedPattern);
  });

  test('starts a new bar when the current one is already longer than the new length', async () => {
    await startWith({ metronomeBpm: 120, beatsPerBar: 6 });
    const earlierOnsets = recordOnsets(1.8);

    await settings.update({ beatsPerBar: 2 });

    expect(getAccentPattern([...earlierOnsets, ...recordOnsets(2)])).toBe('A...A.A.');
  });

  test('applies a volume change to the clicks already queued', async () => {
    await startWith({ beatsPerBar: 1, metronomeVolume: 0.8 });
    const [loudOnset] = recordOnsets(0.2);

    await settings.update({ metronomeVolume: 0.2 });
    const [quietOnset] = recordOnsets(0.5);

    expect(quietOnset.peak / loudOnset.peak).toBeCloseTo(0.25);
  });
});

describe('beat display', () => {
  test('follows the audio clock', async () => {
    await startWith({ metronomeBpm: 120, beatsPerBar: 3 });

    const [first] = recordOnsets(2.3);

    const elapsedBeats = (harness.engine.context.currentTime - first.time) * 2;
    expect(metronome.getBarPosition()).toBeCloseTo(elapsedBeats % 3);
  });

  test('has no position while stopped', () => {
    expect(metronome.getBarPosition()).toBeNull();
  });
});

describe('starting and stopping', () => {
  test('plays none of the queued clicks after a stop', async () => {
    await metronome.start();
    recordOnsets(0.8);

    metronome.stop();

    expect(recordOnsets(4)).toEqual([]);
  });

  test('restarts on beat 1', async () => {
    await metronome.start();
    recordOnsets(0.8);
    metronome.stop();

    await metronome.start();

    expect(getAccentPattern(recordOnsets(2.4))).toBe('A...A');
  });

  test('ignores a second start', async () => {
    await metronome.start();
    const earlierOnsets = recordOnsets(0.2);

    await metronome.start();

    expect([...earlierOnsets, ...recordOnsets(1.8)]).toHaveLength(4);
  });

  test('keeps playing with the screen locked', async () => {
    await metronome.start();

    harness.engine.setForeground(false);
    await collectGarbage();

    expect(recordOnsets(5)).toHaveLength(10);
    expect(harness.session.isBackgroundPlaybackEnabled).toBe(true);
  });

  test('releases background playback when it stops', async () => {
    await metronome.start();

    metronome.stop();
    await harness.engine.start();

    expect(harness.session.isBackgroundPlaybackEnabled).toBe(false);
  });

  test('stays stopped and silent after a call', async () => {
    await metronome.start();
    recordOnsets(0.8);

    harness.session.beginInterruption();
    harness.session.endInterruption();
    await harness.engine.start();

    expect(recordOnsets(4)).toEqual([]);
    expect(metronome.store.getState()).toEqual({ isRunning: false, failure: 'interrupted' });
  });

  test('reports that it cannot start during a call', async () => {
    harness.session.beginInterruption();

    await metronome.start();

    expect(metronome.store.getState()).toEqual({ isRunning: false, failure: 'audioUnavailable' });
  });

  test('gives the arpeggiator its tempo while stopped', async () => {
    await settings.update({ metronomeBpm: 90 });

    expect(setTempo).toHaveBeenLastCalledWith(90, null);
  });
});

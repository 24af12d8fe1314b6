import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { WaveFile } from 'wavefile';
import {
  concatenateAudio,
  findOnsetFrame,
  getCents,
  getPeak,
  sliceAudio,
} from '../../../../test/audioEngine/analysis';
import type { RenderedAudio } from '../../../../test/audioEngine/hostContext';
import { measureFrequency } from '../../../../test/audioEngine/spectrum';
import { buildSound, measurePitch } from '../../../../test/support/synthHarness';
import { parsePacketLog } from '../parsePacketLog';
import { renderPerformance } from '../renderPerformance';

const A4_LOG = '250 80 80 90 45 64\n1000 80 80 80 45 00\n';

describe('npm run render', () => {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'render-'));
  let wave: WaveFile;
  let audio: RenderedAudio;

  function runRender(sound: string, output: string) {
    const options = ['--sound', sound, '--input', 'take.txt', '--output', output];
    return spawnSync(process.execPath, ['--import', 'tsx', 'dev/tools/render.ts', ...options], {
      env: { ...process.env, INIT_CWD: directory },
      encoding: 'utf8',
    });
  }

  beforeAll(() => {
    fs.writeFileSync(path.join(directory, 'take.txt'), A4_LOG);
    runRender('sine', 'take.wav');
    wave = new WaveFile(fs.readFileSync(path.join(directory, 'take.wav')));
    const channels = wave.getSamples(false) as unknown as Float64Array[];
    const [left, right] = channels.map(samples =>
      Float32Array.from(samples, value => value / 32767),
    );
    audio = { left, right, sampleRate: 48000 };
  });

  afterAll(() => fs.rmSync(directory, { recursive: true }));

  test('writes 48 kHz 16-bit stereo', () => {
    expect(wave.fmt).toMatchObject({ sampleRate: 48000, bitsPerSample: 16, numChannels: 2 });
  });

  test('ends 3 s after the last event', () => {
    expect(audio.left).toHaveLength(4 * 48000);
  });

  test('sounds a note within 256 frames of its packet', () => {
    const latencyFrames = findOnsetFrame(audio.left) - 0.25 * 48000;
    expect(latencyFrames).toBeGreaterThanOrEqual(0);
    expect(latencyFrames).toBeLessThanOrEqual(256);
  });

  test('plays the note within 1 cent', () => {
    const frequencyHz = measureFrequency(sliceAudio(audio, 0.3, 1).left, 48000);
    expect(Math.abs(getCents(frequencyHz, 440))).toBeLessThan(1);
  });

  test('is silent after the release', () => {
    expect(getPeak(sliceAudio(audio, 1.3).left)).toBe(0);
  });

  test('names an unknown sound', () => {
    expect(runRender('no-such-sound', 'other.wav')).toMatchObject({
      status: 1,
      stderr: 'No sound has the id no-such-sound\n',
    });
  });

  test('refuses to overwrite its input', () => {
    expect(runRender('sine', 'take.txt').stderr).toContain('it is the input file');
    expect(fs.readFileSync(path.join(directory, 'take.txt'), 'utf8')).toBe(A4_LOG);
  });
});

test('treats several sounds as slots that a program change selects', async () => {
  const blocks: RenderedAudio[] = [];
  await renderPerformance({
    performance: parsePacketLog(Buffer.from(`0 80 80 c0 01\n${A4_LOG}`)),
    loadSounds: async () => [
      buildSound(),
      buildSound({ sources: [{ type: 'wave', shape: 'sine', semitones: 12 }] }),
    ],
    onAudio: block => blocks.push(block),
  });
  expect(measurePitch(sliceAudio(concatenateAudio(blocks), 0.3, 1))).toBeCloseTo(81, 1);
});

import { WaveFile } from 'wavefile';
import { mixSamples, synthesizeTone } from '../../../test/tuner/syntheticTones';
import { detectWavPitch } from '../wavPitch';

const EXPECTED_PITCH = {
  frequencyHz: expect.closeTo(445, 0),
  note: 'A4',
  cents: expect.closeTo(19.56, 0),
};
const NO_PITCH = { frequencyHz: null, note: null, cents: null };

function encodeWav(samples, { sampleRate = 48000, bitDepth = '16', channelCount = 1 } = {}) {
  const wav = new WaveFile();
  wav.fromScratch(channelCount, sampleRate, '32f', new Array(channelCount).fill(samples));
  wav.toBitDepth(bitDepth);
  return wav.toBuffer();
}

test.each([
  { sampleRate: 8000, bitDepth: '8', channelCount: 1 },
  { sampleRate: 44100, bitDepth: '16', channelCount: 2 },
  { sampleRate: 48000, bitDepth: '16', channelCount: 6 },
  { sampleRate: 96000, bitDepth: '24', channelCount: 1 },
  { sampleRate: 32000, bitDepth: '32', channelCount: 2 },
  { sampleRate: 48000, bitDepth: '32f', channelCount: 2 },
  { sampleRate: 22050, bitDepth: '64', channelCount: 1 },
])('reads $sampleRate Hz, depth $bitDepth, $channelCount channels', format => {
  const samples = synthesizeTone({ frequencyHz: 445, sampleRate: format.sampleRate });

  expect(detectWavPitch(encodeWav(samples, format))).toEqual(EXPECTED_PITCH);
});

test('reads a file shorter than the analysis window', () => {
  const samples = synthesizeTone({ frequencyHz: 82.4, durationSeconds: 0.15 });

  expect(detectWavPitch(encodeWav(samples)).note).toBe('E2');
});

test('reports the last note of a file that ends in silence', () => {
  const samples = new Float32Array(48000);
  samples.set(synthesizeTone({ frequencyHz: 445, durationSeconds: 0.51 }));

  expect(detectWavPitch(encodeWav(samples))).toEqual(EXPECTED_PITCH);
});

test('reports the note, not the mains hum that outlasts it', () => {
  const note = new Float32Array(48000);
  note.set(synthesizeTone({ frequencyHz: 445, durationSeconds: 0.5 }));
  const hum = synthesizeTone({
    frequencyHz: 50,
    durationSeconds: 1,
    amplitudes: [1],
    levelDbfs: -43,
  });

  expect(detectWavPitch(encodeWav(mixSamples(note, hum)))).toEqual(EXPECTED_PITCH);
});

test('reports a tone at a mains frequency when the file holds nothing else', () => {
  const samples = synthesizeTone({ frequencyHz: 60 });

  expect(detectWavPitch(encodeWav(samples)).frequencyHz).toBeCloseTo(60);
});

test('reports nulls for a file below −50 dBFS', () => {
  const samples = synthesizeTone({ frequencyHz: 445, levelDbfs: -55 });

  expect(detectWavPitch(encodeWav(samples))).toEqual(NO_PITCH);
});

test('rejects a file that is not WAV', () => {
  expect(() => detectWavPitch(Buffer.from('plain text, not audio'))).toThrow(
    'not a readable WAV file',
  );
});

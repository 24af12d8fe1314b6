import { measureLoudness } from '../loudness';

const SAMPLE_RATE = 48000;

function createSine(frequencyHz: number): Float32Array {
  return new Float32Array(SAMPLE_RATE).map((_, frame) =>
    Math.sin((2 * Math.PI * frequencyHz * frame) / SAMPLE_RATE),
  );
}

function measureLeftChannel(left: Float32Array, sampleRate = SAMPLE_RATE): number {
  return measureLoudness({ left, right: new Float32Array(left.length), sampleRate });
}

test('reads -3.01 LUFS for the calibration tone of BS.1770', () => {
  expect(measureLeftChannel(createSine(997))).toBeCloseTo(-3.01, 1);
});

test('weights treble above bass', () => {
  const difference = measureLeftChannel(createSine(8000)) - measureLeftChannel(createSine(250));
  expect(difference).toBeCloseTo(4.2, 0);
});

test('ignores the silence after a note', () => {
  expect(measureLeftChannel(createSine(997).fill(0, SAMPLE_RATE / 2))).toBeCloseTo(-3.01, 1);
});

test('refuses a sample rate that its filter is not designed for', () => {
  expect(() => measureLeftChannel(createSine(997), 44100)).toThrow('got 44100');
});

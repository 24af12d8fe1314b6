const TAPS_PER_FACTOR = 14;

/** Returns the first half of an even-length, Hamming-windowed low-pass filter with unit gain. */
function designHalfKernel(factor: number): number[] {
  const tapCount = TAPS_PER_FACTOR * factor;
  const halfKernel = Array.from({ length: tapCount / 2 }, (_, index) => {
    const offset = index - (tapCount - 1) / 2;
    const taper = 0.54 + 0.46 * Math.cos((2 * Math.PI * offset) / tapCount);
    return (taper * Math.sin((Math.PI * offset) / factor)) / offset;
  });
  const gain = 2 * halfKernel.reduce((sum, tap) => sum + tap, 0);
  return halfKernel.map(tap => tap / gain);
}

/** Low-pass filters a stream and keeps every `factor`th sample. */
export class Decimator {
  private readonly halfKernel: number[];
  /** The end of the previous block, which the filter still overlaps. */
  private overlap: Float32Array;

  constructor(private readonly factor: number) {
    this.halfKernel = designHalfKernel(factor);
    this.overlap = new Float32Array(2 * this.halfKernel.length - factor);
  }

  /** `block.length` must be a multiple of `factor`. */
  decimateBlock(block: Float32Array): Float32Array {
    const { factor, halfKernel } = this;
    const input = new Float32Array(this.overlap.length + block.length);
    input.set(this.overlap);
    input.set(block, this.overlap.length);
    this.overlap = input.subarray(block.length);

    const output = new Float32Array(block.length / factor);
    const halfLength = halfKernel.length;
    for (let outputIndex = 0; outputIndex < output.length; outputIndex++) {
      const first = outputIndex * factor;
      const last = first + 2 * halfLength - 1;
      let sum = 0;
      for (let tap = 0; tap < halfLength; tap++) {
        sum += halfKernel[tap] * (input[first + tap] + input[last - tap]);
      }
      output[outputIndex] = sum;
    }
    return output;
  }
}

import fs from 'node:fs';
import { WaveFile } from 'wavefile';
import type { RenderedAudio } from '../../../test/audioEngine/hostContext';

const CHANNEL_COUNT = 2;
const FULL_SCALE = 32767;
const RIFF_SIZE_OFFSET = 4;

/** Streams 16-bit stereo audio to a temporary file, so a failure leaves an existing output intact. */
export class WavWriter {
  private readonly temporaryPath: string;
  private readonly descriptor: number;
  private readonly header: Buffer;
  private dataByteCount = 0;

  constructor(private readonly outputPath: string, sampleRate: number) {
    const emptyFile = new WaveFile();
    emptyFile.fromScratch(CHANNEL_COUNT, sampleRate, '16', []);
    this.header = Buffer.from(emptyFile.toBuffer());
    this.temporaryPath = `${outputPath}.${process.pid}.part`;
    this.descriptor = fs.openSync(this.temporaryPath, 'w');
    fs.writeSync(this.descriptor, this.header);
  }

  append({ left, right }: RenderedAudio): void {
    const samples = new Int16Array(CHANNEL_COUNT * left.length);
    for (let frame = 0; frame < left.length; frame++) {
      if (!Number.isFinite(left[frame] + right[frame])) {
        throw new Error(`The engine rendered the samples ${left[frame]} and ${right[frame]}`);
      }
      samples[2 * frame] = Math.round(left[frame] * FULL_SCALE);
      samples[2 * frame + 1] = Math.round(right[frame] * FULL_SCALE);
    }
    fs.appendFileSync(this.descriptor, new Uint8Array(samples.buffer));
    this.dataByteCount += samples.byteLength;
  }

  finish(): void {
    const { header, dataByteCount } = this;
    header.writeUInt32LE(header.readUInt32LE(RIFF_SIZE_OFFSET) + dataByteCount, RIFF_SIZE_OFFSET);
    // The header ends with the size of the data chunk.
    header.writeUInt32LE(dataByteCount, header.length - 4);
    fs.writeSync(this.descriptor, header, 0, header.length, 0);
    fs.closeSync(this.descriptor);
    fs.renameSync(this.temporaryPath, this.outputPath);
  }

  discard(): void {
    fs.closeSync(this.descriptor);
    fs.rmSync(this.temporaryPath);
  }
}

import type { AudioBuffer } from 'react-native-audio-api';
import { z } from 'zod';
import type { SampleZone } from '../synth/playableSound';

/*
 * A pack file is the ASCII signature, a little-endian uint32 index length, the ASCII JSON index,
 * then the audio files back to back. A zone's offset counts from the end of the index.
 */
const SIGNATURE = 'VPK1';
const HEADER_BYTES = 8;
const MAX_INDEX_BYTES = 1024 * 1024;
/** Bounds the argument count of String.fromCharCode. */
const ASCII_CHUNK_BYTES = 4096;

const midiValueSchema = z.int().min(0).max(127);
const zoneSchema = z.object({
  rootNote: z.number().min(0).max(127),
  lowNote: midiValueSchema,
  highNote: midiValueSchema,
  lowVelocity: midiValueSchema,
  highVelocity: midiValueSchema,
  loop: z.object({ startSeconds: z.number().min(0), endSeconds: z.number().min(0) }).nullable(),
  offset: z.int().min(0),
  byteLength: z.int().min(1),
});
const indexSchema = z.object({
  sampleSets: z.record(z.string(), z.object({ zones: z.array(zoneSchema).min(1) })),
});

/** Reads a byte range of one pack file, and rejects when the range is past its end. */
export type ByteReader = (offset: number, byteLength: number) => Promise<ArrayBuffer>;

/** The part of an audio context that decodes FLAC and WAV at the context's sample rate. */
export interface AudioDecoder {
  decodeAudioData(bytes: ArrayBuffer): Promise<AudioBuffer>;
}

export interface PackIndex {
  /** The position in the file from which zone offsets count. */
  readonly audioOffset: number;
  readonly sampleSets: z.infer<typeof indexSchema>['sampleSets'];
}

export class PackFormatError extends Error {}

function decodeAscii(bytes: Uint8Array): string {
  let text = '';
  for (let start = 0; start < bytes.length; start += ASCII_CHUNK_BYTES) {
    text += String.fromCharCode(...bytes.subarray(start, start + ASCII_CHUNK_BYTES));
  }
  return text;
}

function parseSampleSets(indexBytes: ArrayBuffer): PackIndex['sampleSets'] {
  try {
    return indexSchema.parse(JSON.parse(decodeAscii(new Uint8Array(indexBytes)))).sampleSets;
  } catch (error) {
    throw new PackFormatError(`The pack index is invalid: ${error}`);
  }
}

export async function readPackIndex(readBytes: ByteReader): Promise<PackIndex> {
  const header = await readBytes(0, HEADER_BYTES);
  const signature = decodeAscii(new Uint8Array(header, 0, SIGNATURE.length));
  if (signature !== SIGNATURE) {
    throw new PackFormatError(`The pack signature must be ${SIGNATURE}, got ${signature}`);
  }
  const indexLength = new DataView(header).getUint32(SIGNATURE.length, true);
  if (indexLength > MAX_INDEX_BYTES) {
    throw new PackFormatError(`indexLength must be at most ${MAX_INDEX_BYTES}, got ${indexLength}`);
  }
  return {
    audioOffset: HEADER_BYTES + indexLength,
    sampleSets: parseSampleSets(await readBytes(HEADER_BYTES, indexLength)),
  };
}

/** Decodes one zone at a time, so that MIDI events are handled in between. */
export async function decodeSampleSet(
  readBytes: ByteReader,
  index: PackIndex,
  sampleSetId: string,
  decoder: AudioDecoder,
): Promise<SampleZone[]> {
  const sampleSet = index.sampleSets[sampleSetId];
  if (!sampleSet) {
    throw new PackFormatError(`The pack has no sample set with sampleSetId ${sampleSetId}`);
  }
  const zones: SampleZone[] = [];
  for (const { offset, byteLength, ...zone } of sampleSet.zones) {
    const bytes = await readBytes(index.audioOffset + offset, byteLength);
    zones.push({ ...zone, buffer: await decoder.decodeAudioData(bytes) });
  }
  return zones;
}

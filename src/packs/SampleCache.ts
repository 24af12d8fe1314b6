import type { SampleZone } from '../synth/playableSound';

type Zones = readonly SampleZone[];

interface CacheEntry {
  readonly zones: Promise<Zones>;
  /** 0 while the zones are decoding. */
  byteCount: number;
}

function countBytes(zones: Zones): number {
  const sampleCount = zones.reduce(
    (sum, { buffer }) => sum + buffer.length * buffer.numberOfChannels,
    0,
  );
  return sampleCount * Float32Array.BYTES_PER_ELEMENT;
}

/**
 * A least-recently-used cache of decoded samples. Eviction only drops the cache's reference: a
 * sound that the synth holds keeps playing.
 */
export class SampleCache {
  /** In order of use, oldest first. */
  private readonly entries = new Map<string, CacheEntry>();

  constructor(private readonly maxBytes: number) {}

  getByteCount(): number {
    return [...this.entries.values()].reduce((sum, entry) => sum + entry.byteCount, 0);
  }

  /** Concurrent calls with one `key` share one decode. A failure is not cached. */
  async loadZones(key: string, decodeZones: () => Promise<Zones>): Promise<Zones> {
    const entry = this.entries.get(key) ?? { zones: decodeZones(), byteCount: 0 };
    this.entries.delete(key);
    this.entries.set(key, entry);
    try {
      const zones = await entry.zones;
      entry.byteCount = countBytes(zones);
      this.evictOldestEntries();
      return zones;
    } catch (error) {
      this.entries.delete(key);
      throw error;
    }
  }

  private evictOldestEntries(): void {
    let byteCount = this.getByteCount();
    for (const [key, entry] of this.entries) {
      if (byteCount > this.maxBytes && entry.byteCount > 0) {
        this.entries.delete(key);
        byteCount -= entry.byteCount;
      }
    }
  }
}

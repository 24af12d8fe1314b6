import { MAX_DATA_VALUE } from '../../midi/constants';
import { CENTS_PER_SEMITONE } from '../../midi/pitch';
import type { SampleZone } from '../playableSound';
import type { SoundSource } from './SoundSource';

function getDistanceFromRange(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum - value, value - maximum, 0);
}

/** Returns the zone that contains the key and velocity, or else the nearest by key, then velocity. */
function findZone(zones: readonly SampleZone[], key: number, velocity: number): SampleZone | null {
  let nearestZone: SampleZone | null = null;
  let nearestDistance = Infinity;
  for (const zone of zones) {
    const distance =
      getDistanceFromRange(key, zone.lowNote, zone.highNote) * (MAX_DATA_VALUE + 1) +
      getDistanceFromRange(velocity, zone.lowVelocity, zone.highVelocity);
    if (distance < nearestDistance) {
      nearestZone = zone;
      nearestDistance = distance;
    }
  }
  return nearestZone;
}

export function createSampleSource(zones: readonly SampleZone[]): SoundSource {
  return {
    prepare: () => [],

    render(graph, { note, pitch }, destination) {
      const zone = findZone(zones, Math.round(pitch), Math.round(note.velocity * MAX_DATA_VALUE));
      if (zone !== null) {
        graph.addSample(zone, (pitch - zone.rootNote) * CENTS_PER_SEMITONE, destination);
      }
      return null;
    },
  };
}

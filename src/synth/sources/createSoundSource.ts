import type { AudioNode } from 'react-native-audio-api';
import { CENTS_PER_SEMITONE } from '../../midi/pitch';
import { createDrumSource } from '../drums/drumSource';
import type { LayerSource, Source } from '../engineParams';
import { scheduleEnvelope } from '../envelope';
import { getPanCompensation } from '../pan';
import type { SampleZone } from '../playableSound';
import type { SynthEnvironment } from '../SynthEnvironment';
import { getOctavesFromMiddleC, getVelocityGain } from '../tracking';
import type { VoiceGraph } from '../voices/VoiceGraph';
import { createFmSource } from './fmSource';
import { createNoiseSource } from './noiseSource';
import { createPeriodicSource } from './periodicSource';
import { createSampleSource } from './sampleSource';
import type { SoundSource, SourceRequest } from './SoundSource';

/** Adds the nodes that the layer's options need, and returns the first of them. */
function addLayerNodes(
  graph: VoiceGraph,
  layer: LayerSource,
  { note, pitch, decayScale }: SourceRequest,
  destination: AudioNode,
): AudioNode {
  const octaves = getOctavesFromMiddleC(pitch);
  const level =
    layer.level *
    getPanCompensation(layer.pan) *
    getVelocityGain(note.velocity, layer.velocityToLevel) *
    10 ** ((layer.keyToLevelDb * octaves) / 20);
  let input = graph.addPanner(layer.pan, destination);
  if (layer.envelope) {
    const gainNode = graph.addGain(input);
    scheduleEnvelope(gainNode.gain, level, layer.envelope, decayScale, graph.time);
    input = gainNode;
  } else {
    input = graph.addLevel(level, input);
  }
  if (layer.filter) {
    const filter = graph.addFilter(layer.filter, layer.filter.keyToCutoff * octaves, input);
    if (layer.filter.keyToCutoff === 1) {
      graph.followPitch(filter.node.detune, 0);
    }
    input = filter.node;
  }
  return input;
}

/** Gives `generator` the tuning, level, pan, envelope and filter of `layer`. */
function createLayer(generator: SoundSource, layer: LayerSource): SoundSource {
  const tuningSemitones = layer.semitones + layer.cents / CENTS_PER_SEMITONE;
  return {
    prepare: () => generator.prepare(),

    render(graph, request, destination) {
      const input = addLayerNodes(graph, layer, request, destination);
      return generator.render(graph, { ...request, pitch: request.pitch + tuningSemitones }, input);
    },
  };
}

export function createSoundSource(
  environment: SynthEnvironment,
  source: Source,
  sampleZones: readonly SampleZone[],
): SoundSource {
  switch (source.type) {
    case 'wave':
    case 'harmonics':
      return createLayer(createPeriodicSource(environment, source), {
        ...source,
        level: 1,
        pan: 0,
      });
    case 'fm':
      return createLayer(createFmSource(environment, source), source);
    case 'noise':
      return createLayer(createNoiseSource(environment, source), source);
    case 'sample':
      return createLayer(createSampleSource(sampleZones), source);
    case 'drums':
      return createDrumSource(environment, source);
  }
}

import type {
  AudioBufferSourceNode,
  AudioContext,
  AudioNode,
  ConstantSourceNode,
  OscillatorNode,
} from 'react-native-audio-api';

export function playSine(
  context: AudioContext,
  destination: AudioNode,
  { frequencyHz = 440, amplitude = 0.25, startTime = 0 } = {},
): OscillatorNode {
  const oscillator = context.createOscillator();
  oscillator.frequency.value = frequencyHz;
  const gain = context.createGain();
  gain.gain.value = amplitude;
  oscillator.connect(gain).connect(destination);
  oscillator.start(startTime);
  return oscillator;
}

export function playConstant(
  context: AudioContext,
  destination: AudioNode,
  offset: number,
): ConstantSourceNode {
  const source = context.createConstantSource();
  source.offset.value = offset;
  source.connect(destination);
  source.start();
  return source;
}

/** Plays one sample of `amplitude`, at the first frame of the next render. */
export function playImpulse(
  context: AudioContext,
  destination: AudioNode,
  amplitude = 0.5,
): AudioBufferSourceNode {
  const buffer = context.createBuffer(1, 2, context.sampleRate);
  buffer.getChannelData(0)[0] = amplitude;
  const source = context.createBufferSource();
  source.buffer = buffer;
  source.connect(destination);
  source.start();
  return source;
}

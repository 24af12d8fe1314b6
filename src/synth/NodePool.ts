import type {
  AudioBufferSourceNode,
  AudioContext,
  BiquadFilterNode,
  GainNode,
  OscillatorNode,
} from 'react-native-audio-api';

/** Bounds the time for which one refill holds the JavaScript thread. */
const MAX_REFILL_COUNT = 4;

class NodeReserve<Node> {
  private readonly nodes: Node[] = [];

  constructor(private readonly capacity: number, private readonly createNode: () => Node) {}

  take(): Node {
    return this.nodes.pop() ?? this.createNode();
  }

  refill(): void {
    for (let count = 0; count < MAX_REFILL_COUNT && this.nodes.length < this.capacity; count++) {
      this.nodes.push(this.createNode());
    }
  }
}

/**
 * Unused nodes, constructed between notes because construction is most of a note's JavaScript time.
 * A node is never returned to the pool, so no state passes from one note to another.
 */
export class NodePool {
  readonly bufferSources: NodeReserve<AudioBufferSourceNode>;
  readonly oscillators: NodeReserve<OscillatorNode>;
  readonly gains: NodeReserve<GainNode>;
  readonly filters: NodeReserve<BiquadFilterNode>;

  constructor(context: AudioContext) {
    this.bufferSources = new NodeReserve(32, () => context.createBufferSource());
    this.oscillators = new NodeReserve(12, () => context.createOscillator());
    this.gains = new NodeReserve(32, () => context.createGain());
    this.filters = new NodeReserve(12, () => context.createBiquadFilter());
  }

  refill(): void {
    this.bufferSources.refill();
    this.oscillators.refill();
    this.gains.refill();
    this.filters.refill();
  }
}

import type {
  AudioContext,
  AudioNode,
  AudioParam,
  ConstantSourceNode,
} from 'react-native-audio-api';
import { setInitialValue } from '../envelope';

/** A value plus modulators, added to many parameters. It has no node while it is constantly zero. */
export class ControlSignal {
  private readonly targets = new Set<AudioParam>();
  private readonly modulators: AudioNode[] = [];
  private node: ConstantSourceNode | null = null;

  constructor(private readonly context: AudioContext, private value: number) {
    if (value !== 0) {
      this.getNode();
    }
  }

  setValue(value: number, time: number, timeConstant: number): void {
    if (value !== this.value) {
      this.getNode().offset.setTargetAtTime(value, time, timeConstant);
      this.value = value;
    }
  }

  /** Changes the speed of a move that is under way. */
  setTimeConstant(timeConstant: number, time: number): void {
    this.node?.offset.setTargetAtTime(this.value, time, timeConstant);
  }

  addModulator(modulator: AudioNode): void {
    modulator.connect(this.getNode().offset);
    this.modulators.push(modulator);
  }

  addTarget(param: AudioParam): void {
    this.targets.add(param);
    this.node?.connect(param);
  }

  removeTarget(param: AudioParam): void {
    this.targets.delete(param);
    this.node?.disconnect(param);
  }

  dispose(): void {
    const { node } = this;
    if (node !== null) {
      this.modulators.forEach(modulator => modulator.disconnect(node.offset));
      this.targets.forEach(param => node.disconnect(param));
      node.stop();
    }
  }

  private getNode(): ConstantSourceNode {
    if (this.node === null) {
      const node = this.context.createConstantSource();
      setInitialValue(node.offset, this.value);
      node.start();
      this.targets.forEach(param => node.connect(param));
      this.node = node;
    }
    return this.node;
  }
}

import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from '../database/Database';
import type { Connection } from '../devices/Connection';
import type { SavedDevices } from '../devices/SavedDevices';
import {
  CC_ALL_SOUND_OFF,
  CC_SOSTENUTO,
  CC_SUSTAIN,
  MAX_DATA_VALUE,
  PEDAL_THRESHOLD,
} from '../midi/constants';
import type { MidiRouter } from '../midiRouting/MidiRouter';
import type { Timer } from '../platform/timer';
import { convertPositionToValue } from '../utilities/valueScale';
import {
  deleteBinding,
  readBindings,
  writeBinding,
  type BindingTarget,
  type ControllerBinding,
} from './controllerBindings';
import type { LiveSession } from './LiveSession';
import { PressDetector } from './PressDetector';
import { QUICK_CONTROL_PARAMETERS } from './quickControls';

export interface MidiLearnState {
  /** The bindings of every saved device. */
  readonly bindings: readonly ControllerBinding[];
  /** The target that the next controller is bound to. */
  readonly learningTarget: BindingTarget | null;
  readonly hasSaveFailed: boolean;
}

interface MidiLearnDependencies {
  readonly connection: Pick<Connection, 'store'>;
  readonly database: Database;
  readonly liveSession: LiveSession;
  readonly midiRouter: MidiRouter;
  readonly savedDevices: SavedDevices;
  readonly timer: Timer;
}

function isPedalRelease(controller: number, value: number): boolean {
  return (controller === CC_SUSTAIN || controller === CC_SOSTENUTO) && value < PEDAL_THRESHOLD;
}

/** Binds a device's controllers to Live Mode. Outside Live Mode they keep their usual meaning. */
export class MidiLearn {
  readonly store: StoreApi<MidiLearnState>;

  private readonly pressDetector = new PressDetector();
  private readonly unsubscribers: (() => void)[];
  /** True from the learned message until its binding is stored. */
  private isStoringBinding = false;

  static async load(dependencies: MidiLearnDependencies): Promise<MidiLearn> {
    return new MidiLearn(dependencies, await readBindings(dependencies.database));
  }

  private constructor(
    private readonly dependencies: MidiLearnDependencies,
    bindings: ControllerBinding[],
  ) {
    const { connection, midiRouter, savedDevices } = dependencies;
    this.store = createStore<MidiLearnState>(() => ({
      bindings,
      learningTarget: null,
      hasSaveFailed: false,
    }));
    midiRouter.setControllerInterceptor(
      // A release always reaches the synth: the pedal may have gone down before the binding applied.
      (controller, value) =>
        this.handleController(controller, value) && !isPedalRelease(controller, value),
    );
    this.unsubscribers = [
      () => midiRouter.setControllerInterceptor(null),
      connection.store.subscribe(() => {
        this.pressDetector.reset();
        this.cancelLearning();
      }),
      // SQLite deletes the rows of a forgotten device by cascade.
      savedDevices.store.subscribe(() =>
        this.store.setState(state => ({
          bindings: state.bindings.filter(binding => savedDevices.findDevice(binding.deviceId)),
        })),
      ),
    ];
  }

  startLearning(learningTarget: BindingTarget): void {
    this.store.setState({ learningTarget, hasSaveFailed: false });
  }

  cancelLearning(): void {
    this.store.setState({ learningTarget: null });
  }

  removeBinding(binding: ControllerBinding): Promise<void> {
    return this.applyChange(database => deleteBinding(database, binding));
  }

  dispose(): void {
    this.unsubscribers.forEach(unsubscribe => unsubscribe());
  }

  /** Runs in the note path. Returns true if the control change is learned or bound. */
  private handleController(controller: number, value: number): boolean {
    const { connection, liveSession } = this.dependencies;
    const deviceId = connection.store.getState().device?.id;
    // Numbers from 120 are channel mode messages, not controllers.
    if (deviceId === undefined || controller >= CC_ALL_SOUND_OFF) {
      return false;
    }
    const isPress = this.pressDetector.detectPress(controller, value);
    const { bindings, learningTarget } = this.store.getState();
    if (learningTarget !== null) {
      this.scheduleBinding({ deviceId, target: learningTarget, controller });
      return true;
    }
    const binding = bindings.find(
      candidate => candidate.controller === controller && candidate.deviceId === deviceId,
    );
    if (!binding || !liveSession.isPlaying()) {
      return false;
    }
    this.operateTarget(binding.target, value, isPress);
    return true;
  }

  private operateTarget(target: BindingTarget, value: number, isPress: boolean): void {
    const { liveSession } = this.dependencies;
    if (target === 'nextSlot' || target === 'previousSlot') {
      if (isPress) {
        liveSession.stepSlot(target === 'nextSlot' ? 1 : -1);
      }
      return;
    }
    const { minimum, maximum, unit } = QUICK_CONTROL_PARAMETERS[target];
    const scale = unit === 'hertz' ? 'logarithmic' : 'linear';
    liveSession.setQuickControl(
      target,
      convertPositionToValue(value / MAX_DATA_VALUE, { minimum, maximum, scale }),
    );
  }

  private scheduleBinding(binding: ControllerBinding): void {
    if (this.isStoringBinding) {
      return;
    }
    this.isStoringBinding = true;
    this.dependencies.timer.setTimeout(async () => {
      await this.applyChange(database => writeBinding(database, binding));
      this.isStoringBinding = false;
    }, 0);
  }

  private async applyChange(write: (database: Database) => Promise<void>): Promise<void> {
    const { database, savedDevices } = this.dependencies;
    try {
      // A binding references its device's row, which a first connection may not have written yet.
      await savedDevices.saveChanges();
      await write(database);
      this.store.setState({
        bindings: await readBindings(database),
        learningTarget: null,
        hasSaveFailed: false,
      });
    } catch {
      this.store.setState({ learningTarget: null, hasSaveFailed: true });
    }
  }
}

import { BluetoothStandIn } from './BluetoothStandIn';
import { DeviceInfoStandIn } from './DeviceInfoStandIn';
import { foregroundTimer } from './foregroundTimer';
import { SimulatedHaptics, SimulatedKeepAwake } from './simulatedFeedback';
import { createSimulatedLifecycle } from './simulatedLifecycle';
import { SimulatedMicrophone } from './SimulatedMicrophone';
import { createSimulatedNetwork } from './simulatedNetwork';
import { createSimulatedPermissions } from './simulatedPermissions';

/** Returns the stand-ins that the preview and the tests share, with their controls. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- StandIns is derived from it.
export function createStandIns() {
  return {
    network: createSimulatedNetwork(),
    lifecycle: createSimulatedLifecycle(),
    timer: foregroundTimer,
    permissions: createSimulatedPermissions(),
    bluetooth: new BluetoothStandIn(),
    deviceInfo: new DeviceInfoStandIn(),
    haptics: new SimulatedHaptics(),
    keepAwake: new SimulatedKeepAwake(),
    microphone: new SimulatedMicrophone(),
  };
}

export type StandIns = ReturnType<typeof createStandIns>;

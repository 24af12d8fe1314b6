import { useEffect, type ReactElement } from 'react';
import { BEND_CENTER, CC_BREATH, CC_MODULATION } from '../../../src/midi/constants';
import type { BluetoothStandIn } from '../../standIns/BluetoothStandIn';
import { bindComputerKeyboard } from './computerKeyboard';
import { Range, Select, Switch } from './controls';

const MAX_BEND = 16383;
const FOOTSWITCH_CONTROLLER = 80;

interface InstrumentControlsProps {
  bluetooth: BluetoothStandIn;
  phoneWindow: Window;
}

/** Both simulated instruments send everything, and the app hears the one that is connected. */
export function InstrumentControls({
  bluetooth,
  phoneWindow,
}: InstrumentControlsProps): ReactElement {
  const { instruments } = bluetooth;
  useEffect(() => {
    const unbinders = instruments.map(instrument =>
      bindComputerKeyboard([window, phoneWindow], instrument),
    );
    return () => unbinders.forEach(unbind => unbind());
  }, [instruments, phoneWindow]);

  function sendControlChange(controller: number, value: number): void {
    instruments.forEach(instrument => instrument.sendControlChange(controller, value));
  }

  return (
    <>
      <fieldset>
        <legend>Instrument</legend>
        <p>
          Tap Stage Keys 49 or Versine Violin on Connect, then play the keys A to L and W to P. Z
          and X change the octave, left Shift is the sustain pedal, and 1 to 9 send program changes.
        </p>
        <Range
          label="Pitch bend"
          maximum={MAX_BEND}
          initialValue={BEND_CENTER}
          onChange={bend => instruments.forEach(instrument => instrument.sendPitchBend(bend))}
        />
        <Range
          label="Modulation"
          maximum={127}
          initialValue={0}
          onChange={value => sendControlChange(CC_MODULATION, value)}
        />
        <Range
          label="Breath"
          maximum={127}
          initialValue={127}
          onChange={value => sendControlChange(CC_BREATH, value)}
        />
        <button
          onPointerDown={() => sendControlChange(FOOTSWITCH_CONTROLLER, 127)}
          onPointerUp={() => sendControlChange(FOOTSWITCH_CONTROLLER, 0)}
        >
          Footswitch (CC {FOOTSWITCH_CONTROLLER})
        </button>
      </fieldset>
      <fieldset>
        <legend>Bluetooth</legend>
        <Switch
          label="Bluetooth on"
          isInitiallyOn
          onChange={isOn => bluetooth.setAdapterState(isOn ? 'on' : 'off')}
        />
        <Switch
          label="Instruments in range"
          isInitiallyOn
          onChange={isOn => bluetooth.setInstrumentsInRange(isOn)}
        />
        <Select
          label="Connection attempts"
          options={['succeed', 'unreachable', 'pairingRemoved', 'notMidiDevice']}
          onChange={option => bluetooth.setConnectionFailure(option === 'succeed' ? null : option)}
        />
        <button onClick={() => bluetooth.dropLink()}>Drop the link</button>
      </fieldset>
    </>
  );
}

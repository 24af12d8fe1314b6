import { RPN_BEND_RANGE, SYSEX_END, SYSEX_START } from '../midi/constants';
import { createRpnMessages, type MidiMessage } from '../midi/messages';
import { SENSITIVITY_CURVES, type InstrumentSettings } from './instrumentSettings';

// Both ids are reserved for testing. The maker replaces them with its assigned ids before release.
const BLUETOOTH_COMPANY_ID = [0xff, 0xff];
const SYSEX_MANUFACTURER_ID = [0x7d];

/** ASCII "SI", then the protocol version. */
const PROTOCOL_SIGNATURE = [0x53, 0x49, 0x01];
const SETTINGS_COMMAND = 0x01;

const SMART_INSTRUMENT_NAME_PREFIX = 'Versine';
export const MANUFACTURER_DATA_PREFIX = [...BLUETOOTH_COMPANY_ID, ...PROTOCOL_SIGNATURE];
export const SETTINGS_SYSEX_PREFIX = [
  SYSEX_START,
  ...SYSEX_MANUFACTURER_ID,
  ...PROTOCOL_SIGNATURE,
  SETTINGS_COMMAND,
];

/** The scan filter checks the third condition, the MIDI service. */
export function isSmartInstrumentAdvertisement(
  name: string | null,
  manufacturerData: Uint8Array | null,
): boolean {
  return (
    name !== null &&
    name.startsWith(SMART_INSTRUMENT_NAME_PREFIX) &&
    MANUFACTURER_DATA_PREFIX.every((byte, index) => manufacturerData?.[index] === byte)
  );
}

/** Returns the settings SysEx, then RPN 0 on the instrument's channel. */
export function createSettingsMessages(settings: InstrumentSettings): MidiMessage[] {
  const { bendRange, smoothing, curve, midiChannel } = settings;
  const channelIndex = midiChannel - 1;
  const curveIndex = SENSITIVITY_CURVES.indexOf(curve);
  return [
    [...SETTINGS_SYSEX_PREFIX, bendRange, smoothing, curveIndex, channelIndex, SYSEX_END],
    ...createRpnMessages(RPN_BEND_RANGE, bendRange, channelIndex),
  ];
}

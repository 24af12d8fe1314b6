import {
  CC_DATA_ENTRY_LSB,
  CC_DATA_ENTRY_MSB,
  CC_RPN_LSB,
  CC_RPN_MSB,
  CONTROL_CHANGE,
  MAX_DATA_VALUE,
  NOTE_OFF,
  NOTE_ON,
  PITCH_BEND,
  PROGRAM_CHANGE,
  RPN_NULL,
} from './constants';

/** One complete MIDI message: a status byte and its data bytes. */
export type MidiMessage = readonly number[];

// `channelIndex` is the wire value, 0 to 15, in every function of this module.

export function createNoteOn(note: number, velocity: number, channelIndex = 0): MidiMessage {
  return [NOTE_ON | channelIndex, note, velocity];
}

export function createNoteOff(note: number, channelIndex = 0): MidiMessage {
  return [NOTE_OFF | channelIndex, note, 0];
}

export function createControlChange(
  controller: number,
  value: number,
  channelIndex = 0,
): MidiMessage {
  return [CONTROL_CHANGE | channelIndex, controller, value];
}

export function createProgramChange(program: number, channelIndex = 0): MidiMessage {
  return [PROGRAM_CHANGE | channelIndex, program];
}

/** `bend` is 0 to 16383. */
export function createPitchBend(bend: number, channelIndex = 0): MidiMessage {
  return [PITCH_BEND | channelIndex, bend & MAX_DATA_VALUE, bend >> 7];
}

/** Selects the registered parameter `rpn`, sets its coarse value, and deselects it. */
export function createRpnMessages(rpn: number, value: number, channelIndex = 0): MidiMessage[] {
  return [
    createControlChange(CC_RPN_MSB, 0, channelIndex),
    createControlChange(CC_RPN_LSB, rpn, channelIndex),
    createControlChange(CC_DATA_ENTRY_MSB, value, channelIndex),
    createControlChange(CC_DATA_ENTRY_LSB, 0, channelIndex),
    createControlChange(CC_RPN_MSB, RPN_NULL, channelIndex),
    createControlChange(CC_RPN_LSB, RPN_NULL, channelIndex),
  ];
}

/** Returns the 14-bit value of a pitch-bend message. */
export function readPitchBend(message: MidiMessage): number {
  return message[1] | (message[2] << 7);
}

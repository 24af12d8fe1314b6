export const MIDI_SERVICE_UUID = '03b80e5a-ede8-4b33-a751-6ce34ec4c700';
export const MIDI_CHARACTERISTIC_UUID = '7772e5db-3868-4112-a1a9-f2669d106bf3';

export const CHANNEL_COUNT = 16;
export const MAX_DATA_VALUE = 127;
export const BEND_CENTER = 8192;
export const MAX_BEND = 16383;
export const DEFAULT_BEND_RANGE = 2;
/** A pedal is down at this controller value and above. */
export const PEDAL_THRESHOLD = 64;

// A channel status byte holds the message type in its high nibble and the channel index in its low.
export const MESSAGE_TYPE_MASK = 0xf0;
export const CHANNEL_MASK = 0x0f;

export const NOTE_OFF = 0x80;
export const NOTE_ON = 0x90;
export const POLY_PRESSURE = 0xa0;
export const CONTROL_CHANGE = 0xb0;
export const PROGRAM_CHANGE = 0xc0;
export const CHANNEL_PRESSURE = 0xd0;
export const PITCH_BEND = 0xe0;

export const SYSEX_START = 0xf0;
export const TIME_CODE = 0xf1;
export const SONG_POSITION = 0xf2;
export const SONG_SELECT = 0xf3;
export const TUNE_REQUEST = 0xf6;
export const SYSEX_END = 0xf7;
/** The lowest real-time status byte. */
export const TIMING_CLOCK = 0xf8;

export const CC_MODULATION = 1;
export const CC_BREATH = 2;
export const CC_DATA_ENTRY_MSB = 6;
export const CC_VOLUME = 7;
export const CC_EXPRESSION = 11;
export const CC_DATA_ENTRY_LSB = 38;
export const CC_SUSTAIN = 64;
export const CC_SOSTENUTO = 66;
export const CC_TIMBRE = 74;
export const CC_NRPN_LSB = 98;
export const CC_NRPN_MSB = 99;
export const CC_RPN_LSB = 100;
export const CC_RPN_MSB = 101;
export const CC_ALL_SOUND_OFF = 120;
export const CC_RESET_ALL_CONTROLLERS = 121;
export const CC_ALL_NOTES_OFF = 123;

export const RPN_BEND_RANGE = 0;
export const RPN_MPE_CONFIGURATION = 6;
/** Sent as both the MSB and the LSB, it deselects the RPN. */
export const RPN_NULL = 127;

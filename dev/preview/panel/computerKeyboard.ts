import { CC_SUSTAIN } from '../../../src/midi/constants';
import { clamp } from '../../../src/utilities/clamp';
import type { SimulatedInstrument } from '../../standIns/SimulatedInstrument';

/** Physical key positions in semitone order: the home row is the white keys. */
const NOTE_KEY_CODES = [...'AWSEDFTGYHUJKOLP'].map(letter => `Key${letter}`);
const OCTAVE_SHIFTS: Record<string, number | undefined> = { KeyZ: -12, KeyX: 12 };

function isTyping(event: KeyboardEvent): boolean {
  const isInTextField = (event.target as Element).matches(
    'input:not([type=checkbox], [type=range]), textarea',
  );
  return isInTextField || event.ctrlKey || event.metaKey || event.altKey;
}

/** Plays `instrument` from the key events of `windows`. Returns a function that stops it. */
export function bindComputerKeyboard(
  windows: readonly Window[],
  instrument: SimulatedInstrument,
): () => void {
  const releaseFunctionsByCode = new Map<string, () => void>();
  const listeners = new AbortController();
  let firstNote = 60;

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.repeat || isTyping(event)) {
      return;
    }
    const semitone = NOTE_KEY_CODES.indexOf(event.code);
    const [, digit] = /^Digit([1-9])$/.exec(event.code) ?? [];
    if (semitone >= 0) {
      event.preventDefault();
      const note = firstNote + semitone;
      instrument.pressKey(note);
      releaseFunctionsByCode.set(event.code, () => instrument.releaseKey(note));
    } else if (event.code === 'ShiftLeft') {
      instrument.sendControlChange(CC_SUSTAIN, 127);
      releaseFunctionsByCode.set(event.code, () => instrument.sendControlChange(CC_SUSTAIN, 0));
    } else if (digit) {
      instrument.sendProgramChange(Number(digit) - 1);
    } else {
      firstNote = clamp(firstNote + (OCTAVE_SHIFTS[event.code] ?? 0), 12, 108);
    }
  }

  function releaseKey(code: string): void {
    releaseFunctionsByCode.get(code)?.();
    releaseFunctionsByCode.delete(code);
  }

  function releaseAllKeys(): void {
    [...releaseFunctionsByCode.keys()].forEach(releaseKey);
  }

  const options = { signal: listeners.signal, capture: true };
  for (const target of windows) {
    target.addEventListener('keydown', handleKeyDown, options);
    target.addEventListener('keyup', event => releaseKey(event.code), options);
    target.addEventListener('blur', releaseAllKeys, { signal: listeners.signal });
  }
  return () => {
    listeners.abort();
    releaseAllKeys();
  };
}

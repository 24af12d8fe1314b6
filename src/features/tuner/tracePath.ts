import { MAXIMUM_CENTS, type TunerReading } from '../../tuner/tunerReading';

const STROKE_INSET = 1;

/** Returns an SVG path of `history`, oldest at the left. It breaks at a silence or a new note. */
export function createTracePath(
  history: readonly (TunerReading | null)[],
  width: number,
  height: number,
): string {
  const commands = history.map((reading, index) => {
    if (!reading) {
      return '';
    }
    const x = (index / (history.length - 1)) * width;
    const y = height / 2 - (reading.cents / MAXIMUM_CENTS) * (height / 2 - STROKE_INSET);
    const command = history[index - 1]?.note === reading.note ? 'L' : 'M';
    return `${command}${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M0 0${commands.join('')}`;
}

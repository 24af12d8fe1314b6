import { getNoteName } from '../../midi/noteNames';

/** Horizontal positions and widths are in white-key widths. */
export interface KeyFrame {
  readonly note: number;
  readonly isBlack: boolean;
  readonly left: number;
  readonly width: number;
}

export const BLACK_KEY_HEIGHT_RATIO = 0.58;
const BLACK_KEY_WIDTH = 0.64;

/** Returns the white keys, then the black keys, which are drawn over them. `firstNote` is a white key. */
export function createKeyFrames(firstNote: number, whiteKeyCount: number): KeyFrame[] {
  const whiteKeys: KeyFrame[] = [];
  const blackKeys: KeyFrame[] = [];
  for (let note = firstNote; whiteKeys.length < whiteKeyCount; note++) {
    if (getNoteName(note).isSharp) {
      const left = whiteKeys.length - BLACK_KEY_WIDTH / 2;
      blackKeys.push({ note, isBlack: true, left, width: BLACK_KEY_WIDTH });
    } else {
      whiteKeys.push({ note, isBlack: false, left: whiteKeys.length, width: 1 });
    }
  }
  return [...whiteKeys, ...blackKeys];
}

/** `x` is in white-key widths and `y` in keyboard heights. Returns null outside the keys. */
export function findNoteAtPoint(
  keyFrames: readonly KeyFrame[],
  x: number,
  y: number,
): number | null {
  const keysAtPoint = keyFrames.filter(
    ({ isBlack, left, width }) =>
      x >= left && x < left + width && y >= 0 && y <= (isBlack ? BLACK_KEY_HEIGHT_RATIO : 1),
  );
  return keysAtPoint.at(-1)?.note ?? null;
}

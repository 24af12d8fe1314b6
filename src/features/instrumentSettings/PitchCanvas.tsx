import { Canvas, Group, Path, Rect, Text, useFont } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import displayFontSource from '../../../assets/fonts/CMUSerif-Roman.ttf';
import { ICONS } from '../../components/iconPaths';
import { useColors } from '../../theme';
import type { PitchDisplay } from './useSharedPitch';

export const PITCH_CANVAS_HEIGHT = 104;

const LETTER_FONT_SIZE = 60;
const DETAIL_FONT_SIZE = 22;
const BASELINE_Y = 52;
/** The widest letter, G, ends here. */
const SUFFIX_X = 48;
const CENTS_X = 88;
const SHARP_TRANSFORM = [{ translateX: SUFFIX_X - 5 }, { translateY: 6 }];

const MAX_CENTS = 50;
const TICK_STEP_CENTS = 2.5;
const MAJOR_TICK_STEP_CENTS = 25;
const SCALE_CENTER_Y = 86;
const NEEDLE_WIDTH = 3;
const NEEDLE_HEIGHT = 32;

/** Returns the left edge of the needle. */
function convertCentsToX(cents: number, width: number): number {
  'worklet';
  return (0.5 + cents / (2 * MAX_CENTS)) * (width - NEEDLE_WIDTH);
}

function createScalePath(width: number): string {
  let path = '';
  for (let cents = -MAX_CENTS; cents <= MAX_CENTS; cents += TICK_STEP_CENTS) {
    const height = cents % MAJOR_TICK_STEP_CENTS === 0 ? 20 : 8;
    const x = convertCentsToX(cents, width) + NEEDLE_WIDTH / 2;
    path += `M${x} ${SCALE_CENTER_Y - height / 2}v${height}`;
  }
  return path;
}

interface PitchCanvasProps {
  display: SharedValue<PitchDisplay>;
  width: number;
}

/** Draws the note, its deviation and a needle on a scale from -50 to 50 cents. */
function PitchDrawing({ display, width }: PitchCanvasProps): ReactElement {
  const { border, textPrimary, textSecondary } = useColors();
  const letterFont = useFont(displayFontSource, LETTER_FONT_SIZE);
  const detailFont = useFont(displayFontSource, DETAIL_FONT_SIZE);

  const letter = useDerivedValue(() => display.value.letter, [display]);
  const octave = useDerivedValue(() => display.value.octave, [display]);
  const centsText = useDerivedValue(() => display.value.centsText, [display]);
  const sharpOpacity = useDerivedValue(() => Number(display.value.isSharp), [display]);
  const needleOpacity = useDerivedValue(() => Number(display.value.centsText !== ''), [display]);
  const needleX = useDerivedValue(
    () => convertCentsToX(display.value.cents, width),
    [display, width],
  );
  const color = useDerivedValue(
    () => (display.value.isHeld ? textPrimary : textSecondary),
    [display, textPrimary, textSecondary],
  );

  return (
    <Canvas style={{ width, height: PITCH_CANVAS_HEIGHT }}>
      <Path path={createScalePath(width)} color={border} style="stroke" strokeWidth={1} />
      <Group color={color}>
        <Text x={0} y={BASELINE_Y} text={letter} font={letterFont} />
        <Text x={SUFFIX_X} y={BASELINE_Y + 5} text={octave} font={detailFont} />
        <Text x={CENTS_X} y={BASELINE_Y} text={centsText} font={detailFont} />
        <Group transform={SHARP_TRANSFORM} opacity={sharpOpacity}>
          <Path path={ICONS.sharp.strokePath} style="stroke" strokeWidth={1} />
          <Path path={ICONS.sharp.fillPath} />
        </Group>
        <Rect
          x={needleX}
          y={SCALE_CENTER_Y - NEEDLE_HEIGHT / 2}
          width={NEEDLE_WIDTH}
          height={NEEDLE_HEIGHT}
          opacity={needleOpacity}
        />
      </Group>
    </Canvas>
  );
}

/** Memoised, because its parent renders whenever the accessible label changes. */
export const PitchCanvas = memo(PitchDrawing);

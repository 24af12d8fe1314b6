import { memo, useMemo, type ReactElement } from 'react';
import type { Category } from '../../catalog/catalogTypes';
import type { EngineParams } from '../../synth/engineParams';
import { AnimatedCurve } from './AnimatedCurve';
import { CurveImage } from './CurveImage';
import { createSoundCurve } from './soundCurve';

interface SoundDrawingProps {
  engineParams: EngineParams;
  category: Category;
  size: number;
  isMuted?: boolean;
  /** Uses a Skia canvas, which traces on and follows edits. For a header, never for a list cell. */
  isAnimated?: boolean;
}

export const SoundDrawing = memo(function SoundDrawingView({
  engineParams,
  category,
  size,
  isMuted,
  isAnimated,
}: SoundDrawingProps): ReactElement {
  const curve = useMemo(() => createSoundCurve(engineParams, category), [engineParams, category]);
  return isAnimated ? (
    <AnimatedCurve curve={curve} size={size} />
  ) : (
    <CurveImage curve={curve} size={size} isMuted={isMuted} />
  );
});

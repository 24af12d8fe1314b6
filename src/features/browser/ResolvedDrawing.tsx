import type { ReactElement } from 'react';
import type { ResolvedSound } from '../../presets/soundInventory';
import { CurveImage, LOGO_CURVE, SoundDrawing } from '../soundDrawing';

interface ResolvedDrawingProps {
  resolved: ResolvedSound;
  size: number;
  isMuted?: boolean;
}

/** A sound whose parameters are unknown gets the app's own figure, muted. */
export function ResolvedDrawing({ resolved, size, isMuted }: ResolvedDrawingProps): ReactElement {
  if (!resolved.baseSound) {
    return <CurveImage curve={LOGO_CURVE} size={size} isMuted />;
  }
  return (
    <SoundDrawing
      engineParams={resolved.engineParams}
      category={resolved.baseSound.category}
      size={size}
      isMuted={isMuted}
    />
  );
}

import type { ReactElement } from 'react';
import { useIsCompactLayout } from '../../theme';
import { CurveImage } from './CurveImage';
import { LOGO_CURVE } from './soundCurve';

const SIZE = 156;
const COMPACT_SIZE = 96;

/** The app's figure, muted, for a state that has no sound to draw. */
export function EmptyStateDrawing(): ReactElement {
  const size = useIsCompactLayout() ? COMPACT_SIZE : SIZE;
  return <CurveImage curve={LOGO_CURVE} size={size} isMuted />;
}

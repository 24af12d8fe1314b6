export { AnimatedCurve } from './AnimatedCurve';
export type { SoundCurve } from './curveGeometry';
export { CurveImage } from './CurveImage';
export { EmptyStateDrawing } from './EmptyStateDrawing';
export { createSoundCurve, LOGO_CURVE } from './soundCurve';
export { SoundDrawing } from './SoundDrawing';
